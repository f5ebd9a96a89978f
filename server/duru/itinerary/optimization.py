"""Proposes a faster order for a day's items."""

from collections.abc import Sequence

from duru.itinerary.day_minutes import parse_time
from duru.itinerary.durations import get_visit_minutes
from duru.itinerary.item_merging import get_day
from duru.itinerary.schemas import DayItem, DayOptimization, ItineraryDay, StopDay
from duru.itinerary.travel_minutes import build_visit_problem, cache_travel_minutes
from duru.itinerary.visit_order import Visit, optimize_visit_order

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


def _optimize_stop_day(stop_day: StopDay, items: list[DayItem]) -> tuple[list[DayItem], int]:
    """A note is no visit, because the leg across it would be free."""
    located_items = [item for item in items if item.location]
    problem = build_visit_problem(
        cache_travel_minutes(stop_day.city_id),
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
        return Visit(get_visit_minutes(item), start_minute=parse_time(item.start_time))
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
