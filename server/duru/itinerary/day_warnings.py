"""What may spoil a day: a closed place, a public holiday, or too much planned."""

from collections.abc import Iterable, Sequence
from datetime import date

from duru.catalog.city import City
from duru.catalog.place import WEEKDAYS
from duru.itinerary.public_holidays import find_holiday_warning
from duru.itinerary.schemas import (
    ClosedWeekdayWarning,
    DayItem,
    DayWarning,
    FullDayWarning,
)
from duru.itinerary.waypoints import StopContext
from duru.routing.schemas import Leg, RouteFlights

# 09:00 to 21:00.
ACTIVE_DAY_MINUTES = 12 * 60
# Direct flights from Incheon land from mid-afternoon on.
ARRIVAL_FLIGHT_MINUTES = 7 * 60
AIRPORT_CHECK_IN_MINUTES = 3 * 60


def get_available_minutes(
    day: date, stops: Sequence[StopContext], legs: Sequence[Leg], flights: RouteFlights
) -> int:
    """What intercity travel leaves of `day`. `legs[i]` leaves `stops[i]`."""
    minutes = ACTIVE_DAY_MINUTES - sum(
        leg.door_to_door_minutes
        for stop, leg in zip(stops, legs, strict=False)
        if stop.departure_date == day and not leg.is_overnight
    )
    arrival, departure = flights.arrival, flights.departure
    if day == stops[0].arrival_date:
        minutes -= ARRIVAL_FLIGHT_MINUTES + arrival.door_to_door_minutes - arrival.flight_minutes
    if day == stops[-1].departure_date:
        minutes -= (
            AIRPORT_CHECK_IN_MINUTES + departure.door_to_door_minutes - departure.flight_minutes
        )
    return max(minutes, 0)


def list_warnings(
    day: date,
    items: Sequence[DayItem],
    cities: Iterable[City],
    planned_minutes: int,
    available_minutes: int,
) -> list[DayWarning]:
    weekday = WEEKDAYS[day.weekday()]
    warnings: list[DayWarning] = [
        ClosedWeekdayWarning(item_id=item.id)
        for item in items
        if item.place and weekday in item.place.closed_on
    ]
    holidays = filter(None, (find_holiday_warning(city, day) for city in cities))
    warnings += {holiday.country: holiday for holiday in holidays}.values()
    if planned_minutes > available_minutes and any(item.location for item in items):
        warnings.append(
            FullDayWarning(planned_minutes=planned_minutes, available_minutes=available_minutes)
        )
    return warnings
