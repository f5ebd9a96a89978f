"""A city's public transport, as one file under `data/transit` describes it."""

from decimal import Decimal
from itertools import pairwise
from typing import Annotated, Literal, NamedTuple

from pydantic import Field, StringConstraints

from duru.catalog.record import Latitude, Longitude, Minutes, Record
from duru.core.geo import get_distance_km
from duru.core.schemas import Slug

TransitMode = Literal["metro", "train", "tram", "bus", "ferry", "funicular", "cableCar"]


class Point(NamedTuple):
    lat: Latitude
    lng: Longitude


class RideModel(NamedTuple):
    # Dwell, braking and acceleration, per stop.
    stop_minutes: float
    # Over the straight line between two stops.
    cruise_kmh: float


RIDE_MODELS: dict[TransitMode, RideModel] = {
    "metro": RideModel(0.8, 50),
    "train": RideModel(1.2, 70),
    "tram": RideModel(0.7, 25),
    "bus": RideModel(0.7, 22),
    "ferry": RideModel(2.0, 14),
    "funicular": RideModel(1.0, 10),
    "cableCar": RideModel(1.0, 15),
}


class TransitTicket(Record):
    """An adult single ticket for the centre, at the tariff of `year`. Free transport costs 0."""

    price: Decimal = Field(ge=0)
    currency: Annotated[str, StringConstraints(pattern=r"^[A-Z]{3}$")]
    year: int = Field(ge=2020)


class MainStation(Record):
    name: str
    lat: Latitude
    lng: Longitude


class OtherStation(MainStation):
    """A terminus that takes the main station's place for the trains to and from some cities."""

    day_train_city_ids: tuple[Slug, ...] = ()
    night_train_city_ids: tuple[Slug, ...] = ()


class TransitLine(Record):
    """The stretch of a line that visitors use. Each branch is a record with the same `name`."""

    name: str
    mode: TransitMode
    colour: Annotated[str, StringConstraints(pattern=r"^#[0-9a-f]{6}$")]
    # By day, on a weekday.
    headway_minutes: Minutes
    # Station names in calling order. A ring ends with its first stop.
    stops: tuple[str, ...] = Field(min_length=2)
    # The destinations signed beyond the first and the last stop. Defaults to those two stops.
    termini: tuple[str, str] | None = None
    # From the first to the last stop. Replaces the total that the mode's RideModel gives.
    ride_minutes: Minutes | None = None
    is_one_way: bool = False
    # The city's ticket is not valid.
    has_separate_fare: bool = False
    # The stops are unconfirmed and may omit minor ones, so a ride has no stop count.
    is_approximate: bool = False

    @property
    def is_ring(self) -> bool:
        return self.stops[0] == self.stops[-1]


class CityTransit(Record):
    city_id: Slug
    ticket: TransitTicket
    main_station: MainStation
    other_stations: tuple[OtherStation, ...] = ()
    # Airport name to the name of its station.
    airports: dict[str, str] = Field(default_factory=dict)
    # The city's ticket is not valid for a ride that starts or ends at one of these stations.
    separate_fare_stations: tuple[str, ...] = ()
    # Street distance divided by straight distance, where it differs from the usual.
    detour_factor: float | None = Field(default=None, ge=1, le=2)
    # Outlines, by name, of the areas that no walk enters or leaves.
    islands: dict[str, Annotated[tuple[Point, ...], Field(min_length=3)]] = Field(
        default_factory=dict
    )
    lines: tuple[TransitLine, ...] = Field(min_length=1)
    stations: dict[str, Point]

    def get_train_station(self, other_city_id: str, is_overnight: bool) -> MainStation:
        for station in self.other_stations:
            city_ids = station.night_train_city_ids if is_overnight else station.day_train_city_ids
            if other_city_id in city_ids:
                return station
        return self.main_station

    def list_hop_distances_km(self, line: TransitLine) -> list[float]:
        return [
            get_distance_km(self.stations[origin], self.stations[destination])
            for origin, destination in pairwise(line.stops)
        ]

    def list_hop_minutes(self, line: TransitLine) -> list[float]:
        """The ride time between each two consecutive stops of `line`."""
        model = RIDE_MODELS[line.mode]
        hop_minutes = [
            model.stop_minutes + distance_km / model.cruise_kmh * 60
            for distance_km in self.list_hop_distances_km(line)
        ]
        scale = line.ride_minutes / sum(hop_minutes) if line.ride_minutes else 1
        return [minutes * scale for minutes in hop_minutes]
