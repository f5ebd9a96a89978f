"""The calendar dates of a route's days."""

from datetime import date, timedelta
from uuid import UUID

from duru.routing.schemas import RouteSchedule
from duru.trips.content import TripContent

# A stop id and a day offset.
Day = tuple[UUID, int]


def get_dates_by_day(trip: TripContent, schedule: RouteSchedule) -> dict[Day, date]:
    """Offsets run from 0 to a stop's nights, so a day of travel belongs to both of its stops."""
    return {
        (stop.id, day_offset): dates.arrival_date + timedelta(days=day_offset)
        for stop, dates in zip(trip.stops, schedule.stop_dates, strict=True)
        for day_offset in range(stop.nights + 1)
    }
