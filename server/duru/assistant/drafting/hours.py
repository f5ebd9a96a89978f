"""When a place can be visited. The guide has no opening hours, so each kind has usual ones."""

import re
from datetime import date
from typing import NamedTuple

from duru.assistant.schemas import Meal
from duru.catalog.city import City
from duru.catalog.place import WEEKDAYS, Place
from duru.itinerary.public_holidays import find_holiday_warning


class Hours(NamedTuple):
    opens: int
    closes: int


def _build_hours(opens: float, closes: float) -> Hours:
    return Hours(round(opens * 60), round(closes * 60))


INDOOR_HOURS = _build_hours(9, 18)
OPEN_AIR_HOURS = _build_hours(8, 22)
DAYLIGHT_HOURS = _build_hours(8, 18.5)
WINTER_DAYLIGHT_HOURS = _build_hours(9, 16.5)
SHOW_HOURS = _build_hours(19, 23)
HOURS_BY_KIND = {
    "museum": _build_hours(10, 18),
    "gallery": _build_hours(9.5, 18),
    "viewpoint": _build_hours(9, 19),
    "square": OPEN_AIR_HOURS,
    "district": _build_hours(10, 22),
    "spa": _build_hours(13, 20),
    "market": _build_hours(9, 14),
    **dict.fromkeys(["cafe", "bakery", "dessert"], _build_hours(14, 18)),
    **dict.fromkeys(["shoppingStreet", "departmentStore", "store"], _build_hours(10.5, 19)),
}
# The earliest and latest start.
MEAL_STARTS: dict[Meal, Hours] = {"lunch": _build_hours(12, 14), "dinner": _build_hours(18.5, 20)}
# Where restaurants open later. These replace the entries of `MEAL_STARTS`.
LATE_MEAL_STARTS_BY_COUNTRY: dict[str, dict[Meal, Hours]] = {
    "ES": {"lunch": _build_hours(13, 14), "dinner": _build_hours(20, 21)},
    **{country: {"dinner": _build_hours(19, 20.5)} for country in ("FR", "IT", "PT", "GR")},
}
MEAL_KINDS = frozenset({"restaurant", "foodMarket", "foodStreet"})
DAYLIGHT_KINDS = frozenset({"park", "nature", "beach", "ruins"})
WINTER_MONTHS = frozenset({11, 12, 1, 2})
# A longer visit to a landmark or a viewpoint means going inside or up.
MAX_OPEN_AIR_MINUTES = 30
UNGATED_NAME_PATTERN = re.compile(r"(Bridge|Fountain|Steps|Terrace|Viewpoint)$|^(Pont|Ponte) ")
MIN_SHOW_MINUTES = 100
# Months and days on which most ticketed sights close.
SHUTDOWN_DAYS = frozenset({(12, 25), (1, 1)})
SHUTDOWN_OPEN_KINDS = frozenset({"square", "district", "park", "nature", "beach", "church"})


def get_hours(place: Place, day: date) -> Hours:
    if place.kind in DAYLIGHT_KINDS:
        return WINTER_DAYLIGHT_HOURS if day.month in WINTER_MONTHS else DAYLIGHT_HOURS
    if is_show(place):
        return SHOW_HOURS
    if _is_open_air(place) and UNGATED_NAME_PATTERN.search(place.name):
        return OPEN_AIR_HOURS
    return HOURS_BY_KIND.get(place.kind, INDOOR_HOURS)


def get_meal_starts(meal: Meal, country: str) -> Hours:
    return LATE_MEAL_STARTS_BY_COUNTRY.get(country, {}).get(meal, MEAL_STARTS[meal])


def is_closed(place: Place, day: date, city: City) -> bool:
    if WEEKDAYS[day.weekday()] in place.closed_on:
        return True
    if not find_holiday_warning(city, day):
        return False
    if (day.month, day.day) in SHUTDOWN_DAYS and place.theme == "sight":
        return place.kind not in SHUTDOWN_OPEN_KINDS and not _is_open_air(place)
    return place.theme == "shop"


def is_show(place: Place) -> bool:
    return place.kind == "theatre" and place.visit_minutes >= MIN_SHOW_MINUTES


def _is_open_air(place: Place) -> bool:
    return place.kind in ("landmark", "viewpoint") and place.visit_minutes <= MAX_OPEN_AIR_MINUTES
