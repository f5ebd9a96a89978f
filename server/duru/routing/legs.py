"""The default leg between two cities, and the alternatives that a stop can select."""

from collections.abc import Iterator
from functools import lru_cache
from itertools import pairwise

from duru.core.geo import get_distance_km
from duru.routing.graph import TravelGraph
from duru.routing.presenters import build_empty_leg, build_leg
from duru.routing.rides import RideEdge
from duru.routing.schemas import Leg

LEG_CACHE_SIZE = 8192
# The daytime travel to and from a night train, door to door, both ends together.
MAX_FEEDER_MINUTES = 210
# A night train and its feeder rides, against the straight line between the two stops.
MAX_DETOUR_RATIO = 1.35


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
    direct_edges = graph.list_direct_edges(from_city_id, to_city_id)
    paths = [[edge] for edge in direct_edges if edge.is_overnight or not edge.is_at_night]
    # A night train that calls at both cities is boarded there, even if a day train overtakes it.
    direct_ids = {edge.connection.id for edge in direct_edges if edge.is_overnight}
    paths += [
        path
        for path in _find_overnight_paths(graph, from_city_id, to_city_id)
        if direct_ids.isdisjoint(edge.connection.id for edge in path)
    ]
    legs = [build_leg(graph, path) for path in paths]
    running_legs = [leg for leg in legs if not leg.is_out_of_season]
    return tuple(sorted(running_legs, key=lambda leg: leg.door_to_door_minutes))


def _find_overnight_paths(
    graph: TravelGraph, from_city_id: str, to_city_id: str
) -> Iterator[list[RideEdge]]:
    for edge in graph.list_nearby_overnight_edges(from_city_id, to_city_id, MAX_FEEDER_MINUTES):
        direct_km = _get_length_km(graph, from_city_id, to_city_id)
        path_km = _get_length_km(
            graph, from_city_id, edge.from_city_id, edge.to_city_id, to_city_id
        )
        if path_km <= MAX_DETOUR_RATIO * direct_km:
            yield [
                *graph.find_path(from_city_id, edge.from_city_id),
                edge,
                *graph.find_path(edge.to_city_id, to_city_id),
            ]


def _get_length_km(graph: TravelGraph, *city_ids: str) -> float:
    cities = [graph.catalog.cities[city_id] for city_id in city_ids]
    return sum(get_distance_km(*pair) for pair in pairwise(cities))
