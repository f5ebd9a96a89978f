"""What a tool may read: one trip, as its caller sees it."""

from dataclasses import dataclass
from datetime import date

from duru.assistant.matching.mentions import find_mentions
from duru.assistant.wording import Wording
from duru.catalog.city import City
from duru.catalog.place import Place
from duru.catalog.snapshot import Catalog
from duru.popularity.city_names import find_city_ids
from duru.trip_details.schemas import TripDetail
from duru.trips.content import Trip


class ToolError(Exception):
    """A tool's refusal. The message is shown to the user, or returned to the model."""


@dataclass(frozen=True)
class ToolContext:
    catalog: Catalog
    trip: Trip
    detail: TripDetail
    wording: Wording
    today: date

    @property
    def city_ids(self) -> list[str]:
        return [stop.city_id for stop in self.trip.stops]

    def build_error(self, key: str, /, **values: object) -> ToolError:
        return ToolError(self.wording.translate(key, **values))

    def get_location(self, name: str) -> City | Place:
        """`name` is an id, or a name in Korean or English."""
        if name in self.catalog.places:
            return self.catalog.places[name]
        if city_ids := find_city_ids(self.catalog, name):
            return self.catalog.cities[min(city_ids, key=lambda key: key not in self.city_ids)]
        if mentions := find_mentions(self.catalog, self.city_ids, name).locations:
            return mentions[0]
        raise self.build_error("unknownName", name=name)

    def get_city(self, name: str) -> City:
        location = self.get_location(name)
        return location if isinstance(location, City) else self.catalog.cities[location.city_id]

    def get_stop_index(self, city_name: str | None) -> int:
        if city_name is None:
            raise self.build_error("whichCity")
        city = self.get_city(city_name)
        if city.id not in self.city_ids:
            raise self.build_error("notInTrip", city=city)
        return self.city_ids.index(city.id)

    def get_current_stop_index(self) -> int:
        """Today's stop during the trip, and otherwise the first."""
        stops = enumerate(self.detail.stops)
        return next((index for index, stop in stops if self.today < stop.departure_date), 0)
