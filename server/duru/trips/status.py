"""A trip's status, derived from its dates and bookings."""

from collections.abc import Mapping
from datetime import date, datetime, timedelta
from typing import Literal
from zoneinfo import ZoneInfo

from duru.catalog.city import City
from duru.core.clock import SEOUL
from duru.routing.schemas import RouteSchedule
from duru.trips.content import TripContent

TripStatus = Literal["draft", "planned", "booked", "travelling", "done"]


def get_end_date(trip: TripContent) -> date:
    return trip.start_date + timedelta(days=trip.days - 1)


def get_trip_today(
    trip: TripContent, schedule: RouteSchedule, cities: Mapping[str, City], now: datetime
) -> date:
    """The date at the last stop reached by `now`; before the first, the date in Seoul."""
    for stop, dates in reversed(list(zip(trip.stops, schedule.stop_dates, strict=True))):
        local_date = now.astimezone(ZoneInfo(cities[stop.city_id].timezone)).date()
        if local_date >= dates.arrival_date:
            return local_date
    return min(now.astimezone(SEOUL).date(), trip.start_date)


def get_status(
    trip: TripContent, schedule: RouteSchedule, today: date, is_fully_booked: bool = False
) -> TripStatus:
    """A draft has nights without a stop, besides the one on the flight home."""
    if today > get_end_date(trip):
        return "done"
    if today >= trip.start_date:
        return "travelling"
    if is_fully_booked:
        return "booked"
    return "draft" if schedule.total_nights < trip.days - 2 else "planned"
