"""The overnight legs of a route whose dates are still open."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import combinations, pairwise

from duru.core.schemas import Companions
from duru.recommendations.profile import TravellerProfile
from duru.routing.legs import find_leg, list_leg_options
from duru.routing.ordering import TravelPeriod
from duru.routing.schemas import Leg, RouteStopInput
from duru.routing.solver.problem import PathProblem

# A night connection is clearly better than a daytime leg of at least this length.
MIN_REPLACED_LEG_MINUTES: dict[Companions, int] = {
    "solo": 450,
    "friends": 450,
    "couple": 540,
    "family": 600,
}
MAX_NIGHT_LEG_MINUTES = 960
# For a traveller who prefers night trains: the shortest daytime leg that one replaces, and its
# cost in the order, which is the evening and morning spent awake on it.
MIN_PREFERRED_LEG_MINUTES = 300
NIGHT_TRAIN_COST_MINUTES = 180


def count_overnight_legs(period: TravelPeriod, city_ids: Sequence[str]) -> int:
    """The legs that are overnight by default, in any month of `period`."""
    return sum(_is_overnight(period, *pair) for pair in pairwise(city_ids))


def select_night_connections(
    profile: TravellerProfile, period: TravelPeriod, city_ids: Sequence[str], max_count: int
) -> dict[int, str]:
    """Leg index to the night connection that replaces it, for the longest daytime legs."""
    pairs = list(pairwise(city_ids))
    leg_minutes = [period.graph.get_minutes(*pair) for pair in pairs]
    connection_ids = {}
    for index in sorted(range(len(pairs)), key=lambda index: -leg_minutes[index]):
        is_long = leg_minutes[index] >= MIN_REPLACED_LEG_MINUTES[profile.companions]
        if not is_long or len(connection_ids) == max_count:
            break
        if leg := _find_night_leg(period, *pairs[index]):
            connection_ids[index] = leg.connection_id
    return connection_ids


def discount_night_trains(
    problem: PathProblem, period: TravelPeriod, city_ids: Sequence[str]
) -> PathProblem:
    """Lower the cost between each two of `city_ids` that a direct night train joins."""
    costs = problem.costs.copy()
    for (first, from_city_id), (second, to_city_id) in combinations(enumerate(city_ids), 2):
        edges = period.graph.list_direct_edges(from_city_id, to_city_id)
        has_night_edge = any(edge.is_overnight for edge in edges)
        if has_night_edge and _find_night_train(period, from_city_id, to_city_id):
            costs[first, second] = costs[second, first] = NIGHT_TRAIN_COST_MINUTES
    return replace(problem, costs=costs)


def replace_stays_with_night_trains(
    profile: TravellerProfile, period: TravelPeriod, stops: Sequence[RouteStopInput]
) -> list[RouteStopInput]:
    """Select each suitable night train, and take its night from the longer stay at its ends."""
    result = [stop.model_copy() for stop in stops]
    for origin, destination in pairwise(result):
        longer_stop = max(destination, origin, key=lambda stop: stop.nights)
        if origin.outbound_connection_id or longer_stop.nights <= profile.shortest_stay_nights:
            continue
        if leg := _find_night_train(period, origin.city_id, destination.city_id):
            origin.outbound_connection_id = leg.connection_id
            longer_stop.nights -= 1
    return result


def _find_night_train(period: TravelPeriod, from_city_id: str, to_city_id: str) -> Leg | None:
    if period.graph.get_minutes(from_city_id, to_city_id) < MIN_PREFERRED_LEG_MINUTES:
        return None
    leg = _find_night_leg(period, from_city_id, to_city_id)
    return leg if leg and leg.mode == "nightTrain" else None


def _is_overnight(period: TravelPeriod, from_city_id: str, to_city_id: str) -> bool:
    return any(
        find_leg(graph, from_city_id, to_city_id).is_overnight for graph in period.monthly_graphs
    )


def _find_night_leg(period: TravelPeriod, from_city_id: str, to_city_id: str) -> Leg | None:
    """A night train or ferry that runs in every month of `period`, for a daytime leg."""
    if _is_overnight(period, from_city_id, to_city_id):
        return None
    for leg in list_leg_options(period.graph, from_city_id, to_city_id):
        is_suitable = (
            leg.is_overnight
            and leg.mode != "bus"
            and leg.door_to_door_minutes <= MAX_NIGHT_LEG_MINUTES
        )
        if is_suitable and all(
            find_leg(graph, from_city_id, to_city_id, leg.connection_id).is_overnight
            for graph in period.monthly_graphs
        ):
            return leg
    return None
