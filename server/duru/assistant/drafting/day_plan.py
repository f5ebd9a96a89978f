"""One day under construction: its limits, its cost and where a visit fits best."""

from dataclasses import dataclass, field, replace
from functools import cached_property
from itertools import accumulate
from math import hypot
from typing import NamedTuple

from duru.assistant.drafting.hours import get_meal_starts
from duru.assistant.drafting.profile import MUSEUM_KINDS, PaceLimits
from duru.assistant.drafting.visits import (
    DayWindow,
    Gap,
    PlannedVisit,
    Timetable,
    build_timetable,
    list_gaps,
)
from duru.assistant.schemas import Meal
from duru.catalog.place import Place
from duru.core.geo import Located
from duru.itinerary.day_minutes import MIDNIGHT
from duru.itinerary.travel_minutes import GetTravelMinutes

# A meal and the walk to it, before its restaurant is chosen.
MEAL_SLOT_MINUTES = 70
MAX_SAME_KIND_COUNT = 3
MAX_COUNT_BY_THEME = {"food": 1, "shop": 2}
# Of sights, on the evening after the flight from Incheon.
LANDING_DAY_VISIT_COUNT = 1
# In minutes of travel, for each minute by which a visit starts later. It fills mornings first.
DELAY_COST = 0.005
MEAL_DELAY_COST = 0.04
# The cost of a day at its limit, as a share of that limit. It spreads visits over the days.
LOAD_COST = 0.12
KM_PER_DEGREE = 111
# The length of a degree of longitude in central Europe, against one of latitude.
LONGITUDE_SCALE = 0.67
WALK_MINUTES_PER_KM = 15
RIDE_BASE_MINUTES = 10
RIDE_MINUTES_PER_KM = 3.5


class Position(NamedTuple):
    """Where a visit can be inserted, with the nearest locations before and after it."""

    gap: Gap
    before: Located | None
    after: Located | None
    direct_minutes: float


@dataclass(frozen=True, eq=False)
class DayPlan:
    window: DayWindow
    limits: PaceLimits
    get_travel_minutes: GetTravelMinutes
    visits: tuple[PlannedVisit, ...] = ()
    cost: float = 0
    # The minutes of sightseeing and local travel.
    load: int = 0
    # The search asks an unchanged day the same questions in each iteration.
    _detours: dict[PlannedVisit, list[tuple[float, int]]] = field(default_factory=dict, init=False)

    @property
    def start_minute(self) -> int:
        return max(self.limits.start_minute, self.window.free_from or 0)

    @property
    def end_minute(self) -> int:
        free_until = self.window.free_until
        return min(self.limits.end_minute, MIDNIGHT if free_until is None else free_until)

    def build_timetable(self) -> Timetable | None:
        return build_timetable(self.visits, self.get_travel_minutes, self.limits.rest_minutes)

    def replace_visits(self, visits: tuple[PlannedVisit, ...]) -> "DayPlan | None":
        """None if `visits` cannot all start in time."""
        timetable = build_timetable(visits, self.get_travel_minutes, self.limits.rest_minutes)
        if timetable is None:
            return None
        travel_minutes = sum(timetable.travel_minutes)
        load = travel_minutes + _sum_sight_minutes(visits)
        limit = self.limits.sightseeing_minutes
        if load > limit and any(visit.value for visit in visits):
            return None
        cost = travel_minutes + LOAD_COST * load**2 / limit
        for minute, visit in zip(timetable.start_minutes, visits, strict=True):
            if visit.value:
                cost += DELAY_COST * (minute - self.limits.start_minute)
            elif visit.meal:
                cost += MEAL_DELAY_COST * (minute - visit.earliest_start)
        return DayPlan(self.window, self.limits, self.get_travel_minutes, visits, cost, load)

    @cached_property
    def _sight_categories(self) -> list[str | None]:
        """None for a travellers' own place."""
        return [
            _get_category(visit.place) if isinstance(visit.place, Place) else None
            for visit in self.visits
            if visit.place and not visit.meal
        ]

    @cached_property
    def _positions(self) -> list[Position]:
        timetable = self.build_timetable()
        if timetable is None:
            return []
        locations = [visit.location for visit in self.visits]
        befores, afters = (
            list(accumulate([None, *sequence], lambda last, location: location or last))
            for sequence in (locations, locations[::-1])
        )
        gaps = list_gaps(self.visits, timetable, self.limits.rest_minutes)
        return [
            Position(gap, before, after, _estimate_minutes(before, after))
            for gap, before, after in zip(gaps, befores, afters[::-1], strict=True)
        ]

    def _has_capacity(self, place: Place) -> bool:
        limits, categories, category = self.limits, self._sight_categories, _get_category(place)
        max_count = MAX_COUNT_BY_THEME.get(category, MAX_SAME_KIND_COUNT)
        return (
            len(categories) < limits.visit_count
            and self.load + place.visit_minutes <= limits.sightseeing_minutes
            and categories.count(category)
            < (limits.museum_count if category == "museum" else max_count)
        )

    def list_detours(self, place: Place, visit: PlannedVisit) -> list[tuple[float, int]]:
        """The estimated travel minutes that a visit to `place` adds, at each index it may fit."""
        if visit not in self._detours:
            self._detours[visit] = self._compute_detours(place, visit)
        return self._detours[visit]

    def _compute_detours(self, place: Place, visit: PlannedVisit) -> list[tuple[float, int]]:
        if not self._has_capacity(place):
            return []
        spare_minutes = self.limits.sightseeing_minutes - self.load - visit.duration_minutes
        detours = []
        for index, (gap, before, after, direct_minutes) in enumerate(self._positions):
            start = max(gap.start_minute, visit.earliest_start)
            if start > visit.latest_start or start + visit.duration_minutes > gap.end_minute:
                continue
            minutes = _estimate_minutes(before, place) + _estimate_minutes(place, after)
            if minutes - direct_minutes <= spare_minutes:
                detours.append((minutes - direct_minutes, index))
        return detours

    def insert_visit(self, index: int, visit: PlannedVisit) -> "DayPlan | None":
        return self.replace_visits((*self.visits[:index], visit, *self.visits[index:]))

    def add_meal_slot(self, meal: Meal, country: str) -> "DayPlan":
        """Unchanged if the day has that meal already, or no time for it."""
        earliest, latest = get_meal_starts(meal, country)
        earliest = max(earliest, self.start_minute)
        if self.window.free_until is not None:
            latest = min(latest, self.window.free_until - MEAL_SLOT_MINUTES)
        if earliest > latest or any(visit.meal == meal for visit in self.visits):
            return self
        slot = PlannedVisit(MEAL_SLOT_MINUTES, earliest, latest, meal=meal)
        # From the last index, so that the meal does not delay untimed items without need.
        for index in range(len(self.visits), -1, -1):
            if plan := self.insert_visit(index, slot):
                return plan
        return self


def start_day_plan(
    window: DayWindow, limits: PaceLimits, get_travel_minutes: GetTravelMinutes
) -> DayPlan:
    """A plan that holds only the fixed visits. Untimed ones wait for the arrival."""
    visits = tuple(
        replace(visit, earliest_start=min(window.free_from, visit.latest_start))
        if window.free_from and visit.duration_minutes and visit.earliest_start < window.free_from
        else visit
        for visit in window.fixed_visits
    )
    if window.is_landing_day:
        limits = limits._replace(visit_count=LANDING_DAY_VISIT_COUNT)
    plan = DayPlan(window, limits, get_travel_minutes, visits)
    return plan.replace_visits(visits) or plan


def _get_category(place: Place) -> str:
    """A day holds a limited number of places of each category."""
    if place.theme != "sight":
        return place.theme
    return "museum" if place.kind in MUSEUM_KINDS else place.kind


def _estimate_minutes(start: Located | None, end: Located | None) -> float:
    """From the straight line. It ranks positions, so that few need the transit router."""
    if start is None or end is None:
        return 0
    km = hypot(start.lat - end.lat, (start.lng - end.lng) * LONGITUDE_SCALE) * KM_PER_DEGREE
    return min(km * WALK_MINUTES_PER_KM, RIDE_BASE_MINUTES + km * RIDE_MINUTES_PER_KM)


def _sum_sight_minutes(visits: tuple[PlannedVisit, ...]) -> int:
    return sum([visit.duration_minutes for visit in visits if not visit.meal])
