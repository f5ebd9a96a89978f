"""Rules that span records: unique ids, known references, plausible geography, reachability."""

from collections.abc import Container, Iterable, Iterator
from dataclasses import dataclass
from itertools import pairwise

from duru.catalog.city import City
from duru.catalog.connection import Airport, Connection, Operator, TravelMode
from duru.catalog.curated import ClassicRoute, Photo, Region, Template
from duru.catalog.transit import CityTransit
from duru.catalog.transit_checks import check_transit
from duru.catalog.yaml_files import FieldPath, Source, Sourced
from duru.core.geo import get_distance_km

MAX_PLACE_DISTANCE_KM = 30
MAX_EXCURSION_DISTANCE_KM = 120
MAX_NEARBY_DISTANCE_KM = 250
# Over the straight line between two calls.
SPEED_RANGE_KMH: dict[TravelMode, tuple[int, int]] = {
    "train": (5, 280),
    "nightTrain": (15, 160),
    "bus": (5, 100),
    "ferry": (5, 75),
    "flight": (80, 850),
}


@dataclass(frozen=True)
class CatalogSources:
    cities: list[Sourced[City]]
    connections: list[Sourced[Connection]]
    operators: list[Sourced[Operator]]
    airports: list[Sourced[Airport]]
    regions: list[Sourced[Region]]
    classic_routes: list[Sourced[ClassicRoute]]
    templates: list[Sourced[Template]]
    photos: list[Sourced[Photo]]
    transit: list[Sourced[CityTransit]]

    def list_connections(self) -> list[Sourced[Connection]]:
        """The trunk network and the connections in city files."""
        return self.connections + [
            Sourced(connection, city.source.get_child(["connections", index]))
            for city in self.cities
            for index, connection in enumerate(city.record.connections)
        ]


def check_sources(sources: CatalogSources) -> Iterator[str]:
    cities = {item.record.id: item.record for item in sources.cities}
    operator_ids = {item.record.id for item in sources.operators}
    photo_ids = {item.record.id for item in sources.photos}
    connections = sources.list_connections()

    # Cities and regions share one id space: both are accepted as a picked card.
    for group in (
        [*sources.cities, *sources.regions],
        connections,
        sources.operators,
        sources.airports,
        sources.classic_routes,
        sources.templates,
    ):
        yield from _check_unique_ids((item.record.id, item.source) for item in group)

    for item in sources.cities:
        yield from _check_places(item.record, item.source)
    for item in connections:
        yield from _check_references(item.source, ["calls"], item.record.calls, cities)
        yield from _check_references(
            item.source, ["passesThrough"], item.record.passes_through, cities
        )
        yield from _check_references(
            item.source, ["operatorId"], [item.record.operator_id], operator_ids
        )
        yield from _check_speeds(item.record, item.source, cities)
    for item in sources.airports:
        yield from _check_references(item.source, ["cityId"], [item.record.city_id], cities)
    for item in sources.regions:
        city_ids = [*item.record.base_city_ids, item.record.poster_city_id]
        yield from _check_references(item.source, ["baseCityIds"], city_ids, cities)
    for item in sources.classic_routes:
        yield from _check_references(item.source, ["stops"], item.record.stops, cities)
    for item in sources.templates:
        city_ids = [stop.city_id for stop in item.record.stops]
        yield from _check_references(item.source, ["stops"], city_ids, cities)
    for item in [*sources.cities, *sources.templates]:
        if item.record.photo:
            yield from _check_references(item.source, ["photo"], [item.record.photo], photo_ids)

    yield from _check_unique_ids((item.record.city_id, item.source) for item in sources.transit)
    for item in sources.transit:
        yield from _check_references(item.source, ["cityId"], [item.record.city_id], cities)
        for index, station in enumerate(item.record.other_stations):
            city_ids = [*station.day_train_city_ids, *station.night_train_city_ids]
            yield from _check_references(item.source, ["otherStations", index], city_ids, cities)
        if city := cities.get(item.record.city_id):
            yield from check_transit(item.record, item.source, city)
    yield from _check_reachability(sources, connections)


def _check_unique_ids(entries: Iterable[tuple[str, Source]]) -> Iterator[str]:
    first_sources: dict[str, Source] = {}
    for record_id, source in entries:
        first_source = first_sources.setdefault(record_id, source)
        if first_source is not source:
            yield source.describe_problem(["id"], f"{record_id!r} is also in {first_source.path}")


def _check_references(
    source: Source, field_path: FieldPath, ids: Iterable[str], known_ids: Container[str]
) -> Iterator[str]:
    for referenced_id in ids:
        if referenced_id not in known_ids:
            yield source.describe_problem(field_path, f"unknown id {referenced_id!r}")


def _check_places(city: City, source: Source) -> Iterator[str]:
    place_sources = [source.get_child(["places", index]) for index in range(len(city.places))]
    yield from _check_unique_ids(
        zip((place.id for place in city.places), place_sources, strict=True)
    )
    for place, place_source in zip(city.places, place_sources, strict=True):
        limit_km = MAX_EXCURSION_DISTANCE_KM if place.is_excursion else MAX_PLACE_DISTANCE_KM
        if (distance_km := get_distance_km(city, place)) > limit_km:
            cause = f"{distance_km:.0f} km from {city.id}, limit {limit_km} km"
            yield place_source.describe_problem(["lat"], cause)
        if place.theme == "sight" and not place.name_ko:
            yield place_source.describe_problem(["nameKo"], "required for a sight")
    for index, area in enumerate(city.nearby):
        if (distance_km := get_distance_km(city, area)) > MAX_NEARBY_DISTANCE_KM:
            cause = f"{distance_km:.0f} km from {city.id}, limit {MAX_NEARBY_DISTANCE_KM} km"
            yield source.describe_problem(["nearby", index], cause)


def _check_speeds(connection: Connection, source: Source, cities: dict[str, City]) -> Iterator[str]:
    min_speed, max_speed = SPEED_RANGE_KMH[connection.mode]
    for (origin_id, departure), (destination_id, arrival) in pairwise(connection.calls.items()):
        if origin_id in cities and destination_id in cities:
            distance_km = get_distance_km(cities[origin_id], cities[destination_id])
            speed = distance_km / (arrival - departure) * 60
            if not min_speed <= speed <= max_speed:
                cause = (
                    f"{origin_id} to {destination_id} averages {speed:.0f} km/h, "
                    f"expected {min_speed} to {max_speed} for mode {connection.mode}"
                )
                yield source.describe_problem(["calls", destination_id], cause)


def _check_reachability(
    sources: CatalogSources, connections: list[Sourced[Connection]]
) -> Iterator[str]:
    """Routing relies on a journey from Incheon to every city, and between any two."""
    flights = [flight for item in sources.airports for flight in item.record.incheon_flights]
    if all(flight.months for flight in flights):
        yield "airports.yaml: no airport has a flight from Incheon that runs all year"

    # Imported here, because it takes 10 MB in every process and only a load needs it.
    from scipy.cluster.hierarchy import DisjointSet

    networks = DisjointSet([item.record.id for item in sources.cities])
    for item in connections:
        for pair in pairwise(city_id for city_id in item.record.calls if city_id in networks):
            networks.merge(*pair)
    main_network = max(networks.subsets(), key=len, default=set())
    for item in sources.cities:
        if item.record.id not in main_network:
            cause = f"no connection joins {item.record.id!r} to the rest of the network"
            yield item.source.describe_problem(["id"], cause)
