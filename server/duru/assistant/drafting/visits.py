"""A day's visits and their timetable. Times are minutes after midnight."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from operator import add
from typing import NamedTuple
from uuid import UUID

from duru.assistant.schemas import Meal
from duru.catalog.place import Place
from duru.core.geo import Located
from duru.itinerary.day_minutes import MIDNIGHT
from duru.itinerary.schemas import DayItem, OwnDayPlace
from duru.itinerary.travel_minutes import GetTravelMinutes

UNBOUNDED_MINUTE = 100 * MIDNIGHT
TIME_STEP_MINUTES = 5
# Days start and end in the centre, so a place beyond this costs the way there and back.
CENTRE_RADIUS_KM = 3.5


@dataclass(frozen=True, eq=False, slots=True)
class PlannedVisit:
    duration_minutes: int
    earliest_start: int
    latest_start: int
    # None for a note, or a meal wherever the travellers are.
    location: Located | None = None
    # What the day item will show.
    place: Place | OwnDayPlace | None = None
    meal: Meal | None = None
    # Above 0 for a visit that the search may add, move or drop.
    value: float = 0
    kept_item: DayItem | None = None
    is_ticket: bool = False

    @property
    def is_fixed(self) -> bool:
        return self.kept_item is not None or self.is_ticket


@dataclass(frozen=True, eq=False)
class DayWindow:
    """The free time on one date at one stop."""

    stop_id: UUID
    day_offset: int
    city_id: str
    date: date
    # Set where a journey limits the day.
    free_from: int | None
    free_until: int | None
    is_landing_day: bool
    # The travellers' own items and booked tickets, in order.
    fixed_visits: tuple[PlannedVisit, ...]

    @property
    def is_full_day(self) -> bool:
        return self.free_from is None and self.free_until is None


class Timetable(NamedTuple):
    start_minutes: list[int]
    # To each visit from the location before it.
    travel_minutes: list[int]


class Gap(NamedTuple):
    """The time for a new visit and its two ways, if the later visits start as late as they may."""

    start_minute: int
    end_minute: int


def build_timetable(
    visits: Sequence[PlannedVisit], get_travel_minutes: GetTravelMinutes, rest_minutes: int
) -> Timetable | None:
    """Start each visit as early as possible. Return None if one misses its `latest_start`."""
    timetable = Timetable([], [])
    minute, location, is_after_draft = 0, None, False
    for visit in visits:
        travel_minutes = 0
        if visit.location is not None:
            if location is not None:
                travel_minutes = get_travel_minutes(location, visit.location)
            location = visit.location
        minute = max(minute + travel_minutes, visit.earliest_start)
        is_fixed = visit.is_fixed
        if not is_fixed:
            minute += -minute % TIME_STEP_MINUTES
        if minute > visit.latest_start:
            # A clash among the travellers' own plans does not block the rest of the day.
            if is_after_draft or not is_fixed:
                return None
            minute = visit.latest_start
        timetable.start_minutes.append(minute)
        timetable.travel_minutes.append(travel_minutes)
        minute += visit.duration_minutes + (0 if is_fixed else rest_minutes)
        is_untimed = visit.earliest_start < visit.latest_start
        is_after_draft = not is_fixed or (is_after_draft and is_untimed)
    return timetable


def list_gaps(visits: Sequence[PlannedVisit], timetable: Timetable, rest_minutes: int) -> list[Gap]:
    """One for each index at which a visit can be inserted."""
    occupied_minutes = [
        visit.duration_minutes + (0 if visit.is_fixed else rest_minutes) for visit in visits
    ]
    starts = [0, *map(add, timetable.start_minutes, occupied_minutes)]
    # An insertion replaces the way to the next location, so `end` leaves that way out.
    end = end_with_way = UNBOUNDED_MINUTE
    ends = [end]
    for index in reversed(range(len(visits))):
        visit, minutes = visits[index], occupied_minutes[index]
        if visit.is_fixed and visit.earliest_start == visit.latest_start:
            # An insertion cannot delay it, so the visits after it do not matter.
            end = end_with_way = UNBOUNDED_MINUTE
        elif visit.location is not None:
            end = end_with_way
        end = min(visit.latest_start, end - minutes)
        end_with_way = min(visit.latest_start, end_with_way - minutes)
        end_with_way -= timetable.travel_minutes[index]
        ends.append(end)
    return [Gap(start, end - rest_minutes) for start, end in zip(starts, ends[::-1], strict=True)]


def find_first_location(visits: Iterable[PlannedVisit]) -> Located | None:
    return next((visit.location for visit in visits if visit.location), None)
