"""Assigns a city's places to its days: a team orienteering problem with time windows.

It is solved by ruin and recreate: remove a neighbourhood's or a day's visits, insert places again
by appeal at their cheapest position, and keep the result if its score is higher.
"""

from collections.abc import Mapping, Sequence
from itertools import groupby, islice
from random import Random
from typing import NamedTuple

from duru.assistant.drafting.day_plan import DayPlan
from duru.assistant.drafting.hours import get_hours, is_closed
from duru.assistant.drafting.profile import MUST_SEE_RANK
from duru.assistant.drafting.visits import CENTRE_RADIUS_KM, PlannedVisit, find_first_location
from duru.catalog.city import City
from duru.catalog.place import Place
from duru.core.geo import get_distance_km
from duru.itinerary.travel_minutes import build_visit_problem
from duru.itinerary.visit_order import Visit, optimize_visit_order

ITERATIONS_PER_DAY = 12
MAX_ITERATION_COUNT = 45
MAX_REMOVED_COUNT = 8
# Being at a place at all is worth this many minutes there.
VISIT_BONUS_MINUTES = 30
# A must-see is worth this many minutes whatever its length, so that only its rank counts.
MUST_SEE_MINUTES = 240
# Must-sees are reinserted in any order, so that a long one can take a day before a short one.
MAX_ORDERING_APPEAL = 6
APPEAL_NOISE = 0.4
COMPARED_POSITION_COUNT = 3
# More candidates than the days hold, so that the search has a choice.
CANDIDATE_SURPLUS = 1.3

# A place's visit on each day, or None where it is closed or does not fit.
VisitsByDay = list[PlannedVisit | None]


class Insertion(NamedTuple):
    added_cost: float
    day_index: int
    plan: DayPlan


def fill_days(
    plans: Sequence[DayPlan], appeals: Mapping[Place, float], city: City, random: Random
) -> list[DayPlan]:
    usable_plans = [plan for plan in plans if plan.end_minute > plan.start_minute]
    capacity = sum(plan.limits.visit_count for plan in usable_plans)
    options = [
        (place, visits)
        for place, appeal in sorted(appeals.items(), key=lambda entry: -entry[1])
        if any(visits := [_build_visit(place, appeal, plan, city) for plan in plans])
    ][: round(capacity * CANDIDATE_SURPLUS)]

    appeal_order = [min(appeals[place], MAX_ORDERING_APPEAL) for place, _ in options]
    best = _insert_places(plans, options)
    for _ in range(min(ITERATIONS_PER_DAY * len(usable_plans), MAX_ITERATION_COUNT)):
        sort_keys = [-appeal * random.gauss(1, APPEAL_NOISE) for appeal in appeal_order]
        shuffled = [
            options[index] for index in sorted(range(len(sort_keys)), key=sort_keys.__getitem__)
        ]
        candidate = _insert_places(_remove_visits(best, random), shuffled)
        if _get_score(candidate) > _get_score(best):
            best = candidate
    return [_shorten_runs(plan) for plan in best]


def _build_visit(place: Place, appeal: float, plan: DayPlan, city: City) -> PlannedVisit | None:
    opens, closes = get_hours(place, plan.window.date)
    is_outlying = get_distance_km(city, place) > CENTRE_RADIUS_KM
    way_minutes = plan.get_travel_minutes(city, place) if is_outlying else 0
    earliest = max(opens, plan.start_minute + way_minutes)
    latest = min(closes, plan.end_minute - way_minutes) - place.visit_minutes
    if earliest > latest or is_closed(place, plan.window.date, city):
        return None
    is_must_see = place.theme == "sight" and place.rank <= MUST_SEE_RANK
    minutes = MUST_SEE_MINUTES if is_must_see else place.visit_minutes + VISIT_BONUS_MINUTES
    value = appeal * minutes
    return PlannedVisit(place.visit_minutes, earliest, latest, place, place, value=value)


def _insert_places(
    plans: Sequence[DayPlan], options: Sequence[tuple[Place, VisitsByDay]]
) -> list[DayPlan]:
    """Insert each place that is worth its detour, in the order of `options`."""
    plans = list(plans)
    planned_visits = {visit for plan in plans for visit in plan.visits}
    for place, visits in options:
        if planned_visits.isdisjoint(visits) and (found := _find_insertion(plans, place, visits)):
            plans[found.day_index] = found.plan
    return plans


def _find_insertion(
    plans: Sequence[DayPlan], place: Place, visits: VisitsByDay
) -> Insertion | None:
    """The cheapest of the first few feasible positions, taken by their detour."""
    positions = sorted(
        (detour, day_index, index, visit)
        for day_index, (plan, visit) in enumerate(zip(plans, visits, strict=True))
        if visit
        for detour, index in plan.list_detours(place, visit)
        if detour < visit.value
    )
    insertions = (
        Insertion(plan.cost - plans[day_index].cost, day_index, plan)
        for _, day_index, index, visit in positions
        if (plan := plans[day_index].insert_visit(index, visit))
    )
    return min(
        islice(insertions, COMPARED_POSITION_COUNT),
        key=lambda insertion: insertion.added_cost,
        default=None,
    )


def _remove_visits(plans: Sequence[DayPlan], random: Random) -> list[DayPlan]:
    """Remove the visits nearest to a random one, and sometimes the rest of its day."""
    movable = [
        (visit, visit.location, plan)
        for plan in plans
        for visit in plan.visits
        if visit.value and visit.location
    ]
    if not movable:
        return list(plans)
    _, centre, centre_plan = random.choice(movable)
    movable.sort(key=lambda entry: get_distance_km(centre, entry[1]))
    removed = {entry[0] for entry in movable[: random.randint(2, MAX_REMOVED_COUNT)]}
    if random.random() < 0.5:
        removed |= {visit for visit in centre_plan.visits if visit.value}
    return [
        plan
        if removed.isdisjoint(plan.visits)
        else plan.replace_visits(tuple(visit for visit in plan.visits if visit not in removed))
        or plan
        for plan in plans
    ]


def _get_score(plans: Sequence[DayPlan]) -> float:
    return sum(sum(visit.value for visit in plan.visits) - plan.cost for plan in plans)


def _shorten_runs(plan: DayPlan) -> DayPlan:
    """Reorder each run of drafted visits between meals and fixed visits, if the hours allow."""
    start = 0
    for is_drafted, group in groupby(plan.visits, key=lambda visit: visit.value > 0):
        run = list(group)
        before, after = plan.visits[:start], plan.visits[start + len(run) :]
        start += len(run)
        if is_drafted:
            problem = build_visit_problem(
                plan.get_travel_minutes,
                [Visit(visit.duration_minutes) for visit in run],
                [visit.location for visit in run if visit.location],
                find_first_location(reversed(before)),
                find_first_location(after),
            )
            order = optimize_visit_order(problem)
            shorter = plan.replace_visits((*before, *(run[index] for index in order), *after))
            plan = shorter if shorter and shorter.cost < plan.cost else plan
    return plan
