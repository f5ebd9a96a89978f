"""What a draft plans around: the travellers' own items and their booked tickets and tours."""

from collections.abc import Mapping, Sequence
from dataclasses import replace
from datetime import date

from duru.assistant.drafting.hours import MEAL_KINDS, MEAL_STARTS, get_hours
from duru.assistant.drafting.visits import PlannedVisit
from duru.assistant.schemas import Meal
from duru.bookings.schemas import Segment
from duru.catalog.place import Place
from duru.itinerary.day_minutes import MIDNIGHT, parse_time
from duru.itinerary.durations import get_visit_minutes
from duru.itinerary.schemas import DayItem
from duru.itinerary.visit_order import DAY_START_MINUTE

TIMED_NOTE_MINUTES = 60
TOUR_MINUTES = 180
FIRST_MEAL_MINUTE = 11 * 60
FIRST_DINNER_MINUTE = 16 * 60


def list_booked_tickets(segments: Sequence[Segment]) -> list[Segment]:
    return [
        segment
        for segment in segments
        if segment.type in ("tour", "ticket")
        and segment.status == "booked"
        and not segment.is_skipped
    ]


def build_fixed_visits(
    day: date, items: Sequence[DayItem], tickets: Sequence[Segment], places: Mapping[str, Place]
) -> tuple[PlannedVisit, ...]:
    """`items` keep their order, and a ticket without an item joins them by its time."""
    times = {ticket.place_id: ticket.start_time for ticket in tickets if ticket.place_id}
    visits: list[PlannedVisit] = []
    for item in items:
        has_lunch = any(visit.meal == "lunch" for visit in visits)
        start_time = item.start_time or times.get(item.place_id or "")
        visits.append(_build_item_visit(day, item, start_time, "dinner" if has_lunch else "lunch"))
    listed_place_ids = {item.place_id for item in items if item.place_id}
    for ticket in tickets:
        place = places.get(ticket.place_id or "")
        if ticket.place_id in listed_place_ids or not (place or ticket.start_time):
            continue
        if place:
            listed_place_ids.add(place.id)
        visit = _build_ticket_visit(day, ticket, place)
        later_indexes = (
            index
            for index, other in enumerate(visits)
            if other.earliest_start > visit.earliest_start
        )
        visits.insert(next(later_indexes, len(visits)), visit)
    return tuple(visits)


def _build_item_visit(
    day: date, item: DayItem, start_time: str | None, untimed_meal: Meal
) -> PlannedVisit:
    minutes = get_visit_minutes(item) or (TIMED_NOTE_MINUTES if start_time else 0)
    earliest, latest = _get_start_range(day, item.place, start_time, minutes)
    visit = PlannedVisit(minutes, earliest, latest, item.location, item.location, kept_item=item)
    is_restaurant = item.place is not None and item.place.kind in MEAL_KINDS
    if is_restaurant and not start_time:
        earliest, latest = MEAL_STARTS[untimed_meal]
        return replace(visit, meal=untimed_meal, earliest_start=earliest, latest_start=latest)
    if is_restaurant and earliest >= FIRST_MEAL_MINUTE:
        return replace(visit, meal="lunch" if earliest < FIRST_DINNER_MINUTE else "dinner")
    if start_time and not item.location:
        meals = (meal for meal, (first, last) in MEAL_STARTS.items() if first <= earliest <= last)
        return replace(visit, meal=next(meals, None))
    return visit


def _build_ticket_visit(day: date, ticket: Segment, place: Place | None) -> PlannedVisit:
    minutes = ticket.duration_minutes or (place.visit_minutes if place else TOUR_MINUTES)
    earliest, latest = _get_start_range(day, place, ticket.start_time, minutes)
    return PlannedVisit(minutes, earliest, latest, place or ticket.location, place, is_ticket=True)


def _get_start_range(
    day: date, place: Place | None, start_time: str | None, minutes: int
) -> tuple[int, int]:
    if start_time:
        return parse_time(start_time), parse_time(start_time)
    if place and place.theme != "food":
        opens, closes = get_hours(place, day)
        opens = max(opens, DAY_START_MINUTE)
        return opens, max(opens, closes - minutes)
    return (DAY_START_MINUTE, MIDNIGHT - 2 * 60 - minutes) if minutes else (0, 2 * MIDNIGHT)
