"""Proposes a faster order for a day's items."""

from collections.abc import Sequence
from itertools import combinations

from duru.core.geo import Located
from duru.itinerary.durations import estimate_leg_minutes, get_visit_minutes
from duru.itinerary.item_merging import get_day
from duru.itinerary.schemas import DayItem, DayOptimization, ItineraryDay, StopDay
from duru.itinerary.visit_order import Visit, VisitProblem, optimize_visit_order
from duru.transit.service import find_leg

# Their position in the day says which meal, or which evening, the traveller means.
PINNED_PLACE_KINDS = frozenset({"restaurant", "bar"})


def optimize_day(day: ItineraryDay, trip_items: Sequence[DayItem]) -> DayOptimization:
    optimization = DayOptimization(item_ids=[], minutes_saved=0)
    for stop_day in day.stop_days:
        items = [item for item in trip_items if get_day(item) == get_day(stop_day)]
        ordered_items, minutes_saved = _optimize_stop_day(stop_day, items)
        optimization.item_ids += [item.id for item in ordered_items]
        optimization.minutes_saved += minutes_saved
    return optimization


def build_visit_problem(
    city_id: str,
    visits: Sequence[Visit],
    locations: Sequence[Located],
    origin: Located | None = None,
    destination: Located | None = None,
) -> VisitProblem:
    """`locations[i]` is that of `visits[i]`. An unknown `origin` or `destination` costs 0."""

    def get_minutes(start: Located | None, end: Located | None) -> int:
        if start is None or end is None:
            return 0
        return estimate_leg_minutes(find_leg(city_id, start, end), start, end)

    # A leg takes about as long in both directions, which halves the searches.
    travel_minutes = [[0] * len(locations) for _ in locations]
    for first, second in combinations(range(len(locations)), 2):
        minutes = get_minutes(locations[first], locations[second])
        travel_minutes[first][second] = travel_minutes[second][first] = minutes
    return VisitProblem(
        visits=visits,
        travel_minutes=travel_minutes,
        origin_minutes=[get_minutes(origin, location) for location in locations],
        destination_minutes=[get_minutes(location, destination) for location in locations],
    )


def _optimize_stop_day(stop_day: StopDay, items: list[DayItem]) -> tuple[list[DayItem], int]:
    """A note is no visit, because the leg across it would be free."""
    located_items = [item for item in items if item.location]
    problem = build_visit_problem(
        stop_day.city_id,
        [_build_visit(item) for item in located_items],
        [item.location for item in items if item.location],
        stop_day.origin,
        stop_day.destination,
    )
    order = optimize_visit_order(problem)
    current_cost, cost = problem.get_cost(range(len(order))), problem.get_cost(order)
    ordered_items = _insert_notes([located_items[index] for index in order], items)
    return ordered_items, current_cost.travel_minutes - cost.travel_minutes


def _build_visit(item: DayItem) -> Visit:
    if item.start_time:
        hour, minute = map(int, item.start_time.split(":"))
        return Visit(get_visit_minutes(item), start_minute=hour * 60 + minute)
    is_pinned = item.place is not None and item.place.kind in PINNED_PLACE_KINDS
    return Visit(get_visit_minutes(item), is_pinned=is_pinned)


def _insert_notes(located_items: list[DayItem], items: list[DayItem]) -> list[DayItem]:
    """Each note of `items` keeps its index, as far as the order of the timed items allows."""
    ordered_items = list(located_items)
    for index, note in enumerate(items):
        if note.location:
            continue
        if note.start_time:
            indexes = {item.id: index for index, item in enumerate(ordered_items)}
            earlier = [indexes[item.id] + 1 for item in items[:index] if item.start_time]
            later = [
                indexes[item.id] for item in items[index:] if item.start_time and item.location
            ]
            ordered_items.insert(min([max([index, *earlier]), *later]), note)
        else:
            ordered_items.insert(index, note)
    return ordered_items
