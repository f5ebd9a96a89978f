"""A day's visits and their timetable. Times are minutes after midnight."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import date
from typing import NamedTuple
from uuid import UUID

from duru.assistant.schemas import Meal
from duru.catalog.place import Place
from duru.core.geo import Located
from duru.itinerary.schemas import DayItem, OwnDayPlace

MIDNIGHT = 24 * 60
TIME_STEP_MINUTES = 5
# Days start and end in the centre, so a place beyond this costs the way there and back.
CENTRE_RADIUS_KM = 3.5

GetTravelMinutes = Callable[[Located, Located], int]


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
        is_fixed = visit.kept_item is not None or visit.is_ticket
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


def parse_time(local_time: str) -> int:
    hour, minute = map(int, local_time.split(":"))
    return hour * 60 + minute


def format_time(minute: int) -> str:
    hour, minute = divmod(min(max(minute, 0), MIDNIGHT - 1), 60)
    return f"{hour:02}:{minute:02}"
