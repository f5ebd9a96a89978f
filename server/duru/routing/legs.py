"""The default leg between two cities, and the alternatives that a stop can select."""

from collections.abc import Iterator
from functools import lru_cache

from duru.routing.graph import TravelGraph
from duru.routing.presenters import build_empty_leg, build_leg
from duru.routing.rides import RideEdge, is_in_season
from duru.routing.schemas import Leg

LEG_CACHE_SIZE = 8192
# The daytime travel to and from a night train, door to door, both ends together.
MAX_FEEDER_MINUTES = 210


def find_leg(
    graph: TravelGraph, from_city_id: str, to_city_id: str, connection_id: str | None = None
) -> Leg:
    """The leg on `connection_id` if it serves the two cities this month, else the default leg."""
    default_leg = _find_default_leg(graph, from_city_id, to_city_id)
    if connection_id in (None, default_leg.connection_id):
        return default_leg
    options = _list_selectable_legs(graph, from_city_id, to_city_id)
    return next((leg for leg in options if leg.connection_id == connection_id), default_leg)


def list_leg_options(graph: TravelGraph, from_city_id: str, to_city_id: str) -> list[Leg]:
    """The default leg, then the fastest leg of each other mode."""
    default_leg = _find_default_leg(graph, from_city_id, to_city_id)
    legs_by_kind = {(default_leg.mode, default_leg.is_overnight): default_leg}
    for leg in _list_selectable_legs(graph, from_city_id, to_city_id):
        legs_by_kind.setdefault((leg.mode, leg.is_overnight), leg)
    return list(legs_by_kind.values())


@lru_cache(maxsize=LEG_CACHE_SIZE)
def _find_default_leg(graph: TravelGraph, from_city_id: str, to_city_id: str) -> Leg:
    if from_city_id == to_city_id:
        return build_empty_leg(from_city_id)
    return build_leg(graph, graph.find_path(from_city_id, to_city_id))


@lru_cache(maxsize=LEG_CACHE_SIZE)
def _list_selectable_legs(
    graph: TravelGraph, from_city_id: str, to_city_id: str
) -> tuple[Leg, ...]:
    """Direct rides and overnight journeys that run this month, fastest first."""
    paths = [[edge] for edge in graph.list_direct_edges(from_city_id, to_city_id)]
    paths += _find_overnight_paths(graph, from_city_id, to_city_id)
    legs = [build_leg(graph, path) for path in paths]
    running_legs = [leg for leg in legs if not leg.is_out_of_season]
    return tuple(sorted(running_legs, key=lambda leg: leg.door_to_door_minutes))


def _find_overnight_paths(
    graph: TravelGraph, from_city_id: str, to_city_id: str
) -> Iterator[list[RideEdge]]:
    default_minutes = graph.get_minutes(from_city_id, to_city_id)
    # Feeder rides that take half as long as the daytime journey defeat the purpose.
    limit_minutes = min(MAX_FEEDER_MINUTES, default_minutes // 2)
    for edge in graph.overnight_edges:
        feeder_minutes = graph.get_minutes(from_city_id, edge.from_city_id) + graph.get_minutes(
            edge.to_city_id, to_city_id
        )
        if 0 < feeder_minutes <= limit_minutes and is_in_season(
            edge.connection.months, graph.month
        ):
            yield [
                *graph.find_path(from_city_id, edge.from_city_id),
                edge,
                *graph.find_path(edge.to_city_id, to_city_id),
            ]
