"""Gives whole days of a stay to excursions and nearby areas."""

from collections.abc import Mapping, Sequence
from dataclasses import replace

from duru.assistant.drafting.day_plan import DayPlan
from duru.assistant.drafting.hours import is_closed
from duru.assistant.drafting.visits import TIME_STEP_MINUTES, PlannedVisit
from duru.catalog.city import City
from duru.catalog.place import Place
from duru.core.geo import Located, get_distance_km
from duru.core.schemas import Language
from duru.itinerary.day_minutes import MIDNIGHT
from duru.itinerary.durations import DAY_TRIP_VISIT_MINUTES
from duru.itinerary.schemas import OwnDayPlace
from duru.itinerary.visit_order import DAY_START_MINUTE

DayTrip = Place | OwnDayPlace

FULL_DAYS_PER_DAY_TRIP = 4
# Each further full day admits excursions this many ranks lower.
RANKS_PER_FULL_DAY = 4
# Lower-ranked excursions come after the city's nearby areas.
MAX_PREFERRED_RANK = 20
# A destination this near to a visited one is the same outing.
SAME_AREA_KM = 3
MAX_ONE_WAY_MINUTES = 150
HALF_DAY_END_MINUTE = 14 * 60 + 30
MAX_OUTING_MINUTES = 11 * 60
# The visiting time that makes a day in the city worth keeping.
CITY_DAY_MINUTES = 300


def list_day_trips(
    city: City, excursions: Sequence[Place], visited: Sequence[Located], language: Language
) -> list[DayTrip]:
    """Best first, without those near `visited` or near a better one."""
    areas = [
        OwnDayPlace(
            name=area.name_ko if language == "ko" else area.name,
            lat=area.lat,
            lng=area.lng,
            day_trip_minutes=area.travel_minutes,
        )
        for area in city.nearby
        if area.travel_minutes <= MAX_ONE_WAY_MINUTES
    ]
    preferred = [place for place in excursions if place.rank <= MAX_PREFERRED_RANK]
    day_trips: list[DayTrip] = []
    for option in [*preferred, *areas, *(place for place in excursions if place not in preferred)]:
        others = day_trips if isinstance(option, Place) else [*day_trips, *visited]
        if all(get_distance_km(option, other) > SAME_AREA_KM for other in others):
            day_trips.append(option)
    return day_trips


def count_day_trips(
    full_day_count: int, day_trips: Sequence[DayTrip], appeals: Mapping[Place, float]
) -> int:
    """A stay gets one if it is long, if an excursion is a must-see, or if the city runs out."""
    max_rank = RANKS_PER_FULL_DAY * (full_day_count - 1) + 1
    must_see_count = sum(
        isinstance(option, Place) and option.theme == "sight" and option.rank <= max_rank
        for option in day_trips
    )
    city_minutes = sum(place.visit_minutes for place in appeals if place.theme == "sight")
    return max(
        min(must_see_count, (full_day_count + 1) // 3 or 1),
        full_day_count // FULL_DAYS_PER_DAY_TRIP,
        full_day_count - round(city_minutes / CITY_DAY_MINUTES),
    )


def add_day_trips(
    plans: Sequence[DayPlan], day_trips: Sequence[DayTrip], count: int, city: City
) -> list[DayPlan]:
    """Use free full days, alternating from the second, so that the city itself comes first."""
    plans = list(plans)
    free = [
        index for index, plan in enumerate(plans) if plan.window.is_full_day and not plan.visits
    ]
    free = free[1::2] + free[::2][::-1]
    for option in day_trips:
        if count <= 0:
            break
        for index in free:
            if plan := _plan_day_trip(plans[index], option, city):
                plans[index] = plan
                free.remove(index)
                count -= 1
                break
    return plans


def _plan_day_trip(plan: DayPlan, option: DayTrip, city: City) -> DayPlan | None:
    if isinstance(option, Place) and is_closed(option, plan.window.date, city):
        return None
    minutes = option.visit_minutes if isinstance(option, Place) else DAY_TRIP_VISIT_MINUTES
    one_way_minutes = plan.get_travel_minutes(city, option)
    if minutes + 2 * one_way_minutes > MAX_OUTING_MINUTES:
        return None
    start = max(plan.start_minute, DAY_START_MINUTE + one_way_minutes)
    outing = PlannedVisit(minutes, start, start + TIME_STEP_MINUTES, option, option)
    # The way back is a waypoint, not an item. It places dinner in the city.
    way_back = PlannedVisit(0, start + minutes, MIDNIGHT, city)
    visit_count = 3 if start + minutes + one_way_minutes <= HALF_DAY_END_MINUTE else 1
    planned = replace(plan, limits=plan.limits._replace(visit_count=visit_count))
    return planned.replace_visits((outing, way_back))
