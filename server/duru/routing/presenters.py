"""Builds a leg, with its rides and fares, from a path through the graph."""

from collections.abc import Iterator, Sequence
from decimal import Decimal

from duru.catalog.snapshot import Catalog
from duru.core.schemas import LocalizedText
from duru.routing.graph import LOCAL_ACCESS_MINUTES, TravelGraph
from duru.routing.rides import RideEdge, get_duration_minutes, is_in_season
from duru.routing.schemas import Leg, Ride

# Fares taper with distance: half of a connection costs about 60% of the whole.
FARE_TAPER_EXPONENT = 0.75
FARE_PRECISION = Decimal("0.01")


def build_leg(graph: TravelGraph, path: Sequence[RideEdge]) -> Leg:
    main_edge = max(
        path, key=lambda edge: (edge.is_overnight, edge.connection.mode == "flight", edge.minutes)
    )
    rides = tuple(_build_ride(graph.catalog, edge) for edge in path)
    total_minutes = sum(edge.total_minutes for edge in path)
    visited_city_ids = [city_id for edge in path for city_id in _list_city_ids(edge)[1:]]
    return Leg(
        from_city_id=path[0].from_city_id,
        to_city_id=path[-1].to_city_id,
        mode=main_edge.connection.mode,
        connection_id=main_edge.connection.id,
        scheduled_minutes=total_minutes - path[0].lead_minutes - path[-1].trail_minutes,
        door_to_door_minutes=total_minutes + LOCAL_ACCESS_MINUTES,
        is_overnight=main_edge.is_overnight,
        is_approximate=any(edge.connection.is_approximate for edge in path),
        is_out_of_season=not all(
            is_in_season(edge.connection.months, graph.month) for edge in path
        ),
        change_stations=tuple(_list_change_stations(graph.catalog, path)),
        en_route_city_ids=tuple(visited_city_ids[:-1]),
        fare_eur=sum((ride.fare_eur for ride in rides), Decimal(0)),
        rides=rides,
    )


def build_empty_leg(city_id: str) -> Leg:
    return Leg(
        from_city_id=city_id,
        to_city_id=city_id,
        mode="train",
        connection_id=None,
        scheduled_minutes=0,
        door_to_door_minutes=0,
        is_overnight=False,
        is_approximate=False,
        is_out_of_season=False,
        change_stations=(),
        en_route_city_ids=(),
        fare_eur=Decimal(0),
        rides=(),
    )


def _build_ride(catalog: Catalog, edge: RideEdge) -> Ride:
    connection = edge.connection
    fare_share = (edge.minutes / get_duration_minutes(connection)) ** FARE_TAPER_EXPONENT
    return Ride(
        connection_id=connection.id,
        from_city_id=edge.from_city_id,
        to_city_id=edge.to_city_id,
        mode=connection.mode,
        operator_id=connection.operator_id,
        operator_name=catalog.operators[connection.operator_id].name,
        service=connection.service,
        minutes=edge.minutes,
        fare_eur=(connection.fare_eur * Decimal(fare_share)).quantize(FARE_PRECISION),
        is_pass_covered=connection.is_pass_covered,
        reservation_eur=connection.reservation_eur,
        is_overnight=edge.is_overnight,
    )


def _list_city_ids(edge: RideEdge) -> list[str]:
    """The city ids of the ride in travel order, both ends included."""
    first_id, *later_ids = edge.connection.calls
    city_ids = [first_id, *edge.connection.passes_through, *later_ids]
    if not _is_forward(edge):
        city_ids.reverse()
    return city_ids[city_ids.index(edge.from_city_id) : city_ids.index(edge.to_city_id) + 1]


def _is_forward(edge: RideEdge) -> bool:
    return edge.connection.calls[edge.from_city_id] < edge.connection.calls[edge.to_city_id]


def _list_change_stations(catalog: Catalog, path: Sequence[RideEdge]) -> Iterator[LocalizedText]:
    for edge in path:
        # `change_at` has no position among the calls, so it holds only for the whole connection.
        if edge.minutes == get_duration_minutes(edge.connection):
            stations = edge.connection.change_at
            for station in stations if _is_forward(edge) else reversed(stations):
                yield catalog.station_names.get(station, LocalizedText(en=station, ko=station))
        if edge is not path[-1]:
            city = catalog.cities[edge.to_city_id]
            yield LocalizedText(en=city.name, ko=city.name_ko)
