"""Rules for a transit file: known stations, and plausible distances and speeds."""

from collections.abc import Iterator
from itertools import pairwise
from typing import NamedTuple

from duru.catalog.city import City
from duru.catalog.transit import CityTransit, TransitLine, TransitMode
from duru.catalog.yaml_files import Source
from duru.core.geo import get_distance_km

MAX_STATION_DISTANCE_KM = 60
MAX_MAIN_STATION_DISTANCE_KM = 10


class HopLimits(NamedTuple):
    max_distance_km: float
    min_speed_kmh: float
    max_speed_kmh: float


# Between consecutive stops, over the straight line.
HOP_LIMITS: dict[TransitMode, HopLimits] = {
    "metro": HopLimits(12, 5, 90),
    "train": HopLimits(50, 5, 130),
    "tram": HopLimits(8, 2, 70),
    "bus": HopLimits(40, 2, 75),
    "ferry": HopLimits(25, 1, 45),
    "funicular": HopLimits(3, 1, 35),
    "cableCar": HopLimits(5, 2, 40),
}


def check_transit(transit: CityTransit, source: Source, city: City) -> Iterator[str]:
    if (distance_km := get_distance_km(city, transit.main_station)) > MAX_MAIN_STATION_DISTANCE_KM:
        cause = f"{distance_km:.0f} km from {city.id}, limit {MAX_MAIN_STATION_DISTANCE_KM} km"
        yield source.describe_problem(["mainStation"], cause)

    served_names = {name for line in transit.lines for name in line.stops}
    for name, point in transit.stations.items():
        if name not in served_names:
            yield source.describe_problem(["stations", name], "no line stops here")
        if (distance_km := get_distance_km(city, point)) > MAX_STATION_DISTANCE_KM:
            cause = f"{distance_km:.0f} km from {city.id}, limit {MAX_STATION_DISTANCE_KM} km"
            yield source.describe_problem(["stations", name], cause)

    for airport_name, name in transit.airports.items():
        if name not in transit.stations:
            yield source.describe_problem(["airports", airport_name], f"unknown station {name!r}")

    for name in transit.separate_fare_stations:
        if name not in transit.stations:
            yield source.describe_problem(["separateFareStations"], f"unknown station {name!r}")

    for index, line in enumerate(transit.lines):
        line_source = source.get_child(["lines", index])
        unknown_names = [name for name in line.stops if name not in transit.stations]
        for name in unknown_names:
            field_path = ["stops", line.stops.index(name)]
            yield line_source.describe_problem(field_path, f"unknown station {name!r}")
        if not unknown_names:
            yield from _check_hops(transit, line, line_source)


def _check_hops(transit: CityTransit, line: TransitLine, source: Source) -> Iterator[str]:
    limits = HOP_LIMITS[line.mode]
    hops = zip(
        pairwise(line.stops),
        transit.list_hop_distances_km(line),
        transit.list_hop_minutes(line),
        strict=True,
    )
    for index, ((origin, destination), distance_km, minutes) in enumerate(hops, start=1):
        speed = distance_km / minutes * 60
        if distance_km > limits.max_distance_km:
            cause = f"is {distance_km:.1f} km, limit {limits.max_distance_km} km"
        elif not limits.min_speed_kmh <= speed <= limits.max_speed_kmh:
            cause = (
                f"averages {speed:.0f} km/h, "
                f"expected {limits.min_speed_kmh} to {limits.max_speed_kmh}"
            )
        else:
            continue
        yield source.describe_problem(
            ["stops", index], f"{origin} to {destination} {cause} for mode {line.mode}"
        )
