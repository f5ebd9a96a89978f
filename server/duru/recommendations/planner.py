"""Decides the stops of a route, their order and their nights."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import groupby, pairwise

from duru.core.errors import InvalidInputError
from duru.recommendations.night_trains import (
    count_overnight_legs,
    discount_night_trains,
    replace_stays_with_night_trains,
    select_night_connections,
)
from duru.recommendations.nights import Stay, allocate_nights, build_return_stay, list_stays
from duru.recommendations.picks import Picks
from duru.recommendations.profile import TravellerProfile, get_appeals
from duru.recommendations.subset import Candidate, select_subset
from duru.routing.ordering import TravelPeriod, build_path_problem, constrain_problem
from duru.routing.schemas import RouteStopInput
from duru.routing.solver.problem import PathProblem
from duru.routing.solver.solve import solve_path

# What keeping a city is worth, in minutes of travel: once, per night, and per night and appeal.
CITY_VALUE_MINUTES = 120
NIGHT_VALUE_MINUTES = 600
APPEAL_VALUE_MINUTES = 900
# Longer minimum stays are cut to this if all picked cities then fit, and on a short trip.
SHORT_STAY_NIGHTS = 2
MAX_SHORT_TRIP_NIGHTS = 6


@dataclass(frozen=True)
class RoutePlan:
    stops: list[RouteStopInput]
    spare_nights: int
    is_optimal: bool


def plan_route(
    profile: TravellerProfile, period: TravelPeriod, picks: Picks, *, prefers_night_trains: bool
) -> RoutePlan:
    night_budget = period.night_count
    city_ids, is_optimal = _fit_cities(profile, period, picks)
    if prefers_night_trains:
        problem = discount_night_trains(build_path_problem(period, city_ids), period, city_ids)
        night_order, _ = _order_cities(problem, picks, city_ids)
        if (
            night_order != city_ids
            and _count_min_nights(profile, period, night_order) <= night_budget
        ):
            city_ids, is_optimal = night_order, False

    overnight_count = count_overnight_legs(period, city_ids)
    if max(overnight_count, len(city_ids) - 1) > night_budget:
        field = "lastCityId" if len(city_ids) == 2 and picks.is_last_fixed else "requiredCityIds"
        cause = f"{len(city_ids)} required stops do not fit in {night_budget} nights"
        raise InvalidInputError({field: cause})

    min_night_count = sum(stay.min_nights for stay in _list_stays(profile, period, city_ids, {}))
    free_night_count = max(night_budget - overnight_count - min_night_count, 0)
    connection_ids = select_night_connections(profile, period, city_ids, free_night_count)
    stay_night_count = night_budget - overnight_count - len(connection_ids)
    stays = _list_stays(profile, period, city_ids, connection_ids)
    allocation = allocate_nights(stays, stay_night_count)
    stops = [
        RouteStopInput(
            city_id=city_id, nights=nights, outbound_connection_id=connection_ids.get(index)
        )
        for index, (city_id, nights) in enumerate(zip(city_ids, allocation, strict=True))
    ]
    if prefers_night_trains:
        stops = replace_stays_with_night_trains(profile, period, stops)
    usual_night_count = round(sum(stay.usual_nights for stay in stays))
    spare_nights = max(sum(stop.nights for stop in stops) - usual_night_count, 0)
    return RoutePlan(stops, spare_nights, is_optimal)


def _fit_cities(
    profile: TravellerProfile, period: TravelPeriod, picks: Picks
) -> tuple[list[str], bool]:
    """The picks that fit in `period`, in the fastest order, and whether it is proven to be."""
    problem = build_path_problem(period, picks.city_ids)
    all_city_ids, is_optimal = _order_cities(problem, picks, picks.city_ids)

    # Overnight ferries that a subset turns out to need take nights too. Each pass leaves one more.
    city_ids = all_city_ids
    for night_count in range(period.night_count, -1, -1):
        if _count_min_nights(profile, period, city_ids) <= period.night_count:
            break
        selected_ids = _select_cities(profile, period, picks, all_city_ids, night_count)
        if sorted(selected_ids) != sorted(city_ids):
            problem = build_path_problem(period, selected_ids)
            city_ids, is_optimal = _order_cities(problem, picks, selected_ids)
    return city_ids, is_optimal


def _order_cities(
    problem: PathProblem, picks: Picks, city_ids: Sequence[str]
) -> tuple[list[str], bool]:
    """The cheapest order, and whether it is proven to be. Fixed ends stay where they are."""
    first_index = 0 if picks.is_first_fixed else None
    last_index = len(city_ids) - 1 if picks.is_last_fixed else None
    solution = solve_path(constrain_problem(problem, first_index, last_index))
    # A return to the first city with no stop in between is one stop.
    ordered_ids = [city_id for city_id, _ in groupby(city_ids[index] for index in solution.order)]
    return ordered_ids, solution.is_optimal


def _select_cities(
    profile: TravellerProfile,
    period: TravelPeriod,
    picks: Picks,
    city_ids: Sequence[str],
    night_count: int,
) -> list[str]:
    """The best subsequence whose minimum stays fit; else the required cities, or the best one."""
    appeals = get_appeals(profile)[period.graph.get_indexes(city_ids)]
    candidates = []
    for index, (city_id, appeal) in enumerate(zip(city_ids, appeals, strict=True)):
        nights = profile.get_min_nights(city_id)
        if city_id in city_ids[:index]:
            nights = build_return_stay(profile).min_nights
        elif night_count <= MAX_SHORT_TRIP_NIGHTS:
            nights = min(nights, SHORT_STAY_NIGHTS)
        value = CITY_VALUE_MINUTES + nights * (NIGHT_VALUE_MINUTES + APPEAL_VALUE_MINUTES * appeal)
        candidates.append(Candidate(nights, value, city_id in picks.required_city_ids))

    indexes = select_subset(build_path_problem(period, city_ids), candidates, night_count)
    required_indexes = [index for index, item in enumerate(candidates) if item.is_required]
    return [city_ids[index] for index in indexes or required_indexes or [int(appeals.argmax())]]


def _count_min_nights(
    profile: TravellerProfile, period: TravelPeriod, city_ids: Sequence[str]
) -> int:
    stays = _list_stays(profile, period, city_ids, night_connection_ids={})
    stay_nights = sum(min(stay.min_nights, SHORT_STAY_NIGHTS) for stay in stays)
    return max(stay_nights, len(city_ids) - 1) + count_overnight_legs(period, city_ids)


def _list_stays(
    profile: TravellerProfile,
    period: TravelPeriod,
    city_ids: Sequence[str],
    night_connection_ids: dict[int, str],
) -> list[Stay]:
    leg_minutes = [period.graph.get_minutes(*pair) for pair in pairwise(city_ids)]
    return list_stays(profile, city_ids, leg_minutes, night_connection_ids.keys())
