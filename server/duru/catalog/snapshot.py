"""The whole catalog in memory, with its look-up indexes."""

from collections import Counter
from functools import cached_property

from pydantic import Field

from duru.catalog.city import City
from duru.catalog.connection import Airport, Connection, Operator
from duru.catalog.curated import ClassicRoute, Photo, Region, Template
from duru.catalog.place import Place
from duru.catalog.record import Record
from duru.catalog.transit import CityTransit
from duru.core.schemas import LocalizedText

# Shared by every place, because a set for each would take as much memory as the places.
PLACE_FIELD_NAMES = set(Place.model_fields)


class Catalog(Record):
    """Immutable. Every mapping is keyed by record id, and `cities` is in rank order."""

    # The ETag of catalog responses and the key of derived caches.
    digest: str
    cities: dict[str, City]
    trunk_connections: dict[str, Connection]
    operators: dict[str, Operator]
    airports: dict[str, Airport]
    regions: dict[str, Region]
    classic_routes: dict[str, ClassicRoute]
    templates: dict[str, Template]
    photos: dict[str, Photo]
    # Keyed by the name that `change_at` uses.
    station_names: dict[str, LocalizedText] = Field(default_factory=dict)
    # Keyed by city id.
    transit: dict[str, CityTransit]

    def __hash__(self) -> int:
        return hash(self.digest)

    def __eq__(self, other: object) -> bool:
        return isinstance(other, Catalog) and other.digest == self.digest

    @cached_property
    def connections(self) -> dict[str, Connection]:
        local = {item.id: item for city in self.cities.values() for item in city.connections}
        return self.trunk_connections | local

    @cached_property
    def places_by_city(self) -> dict[str, list[Place]]:
        return {city.id: _list_places(city) for city in self.cities.values()}

    @cached_property
    def places(self) -> dict[str, Place]:
        return {place.id: place for places in self.places_by_city.values() for place in places}


def _list_places(city: City) -> list[Place]:
    count_by_theme: Counter[str] = Counter()
    places = []
    for record in city.places:
        count_by_theme[record.theme] += 1
        derived_fields = {
            "id": f"{city.id}.{record.id}",
            "city_id": city.id,
            "theme": record.theme,
            "rank": count_by_theme[record.theme],
        }
        places.append(Place.model_construct(PLACE_FIELD_NAMES, **dict(record) | derived_fields))
    return places
