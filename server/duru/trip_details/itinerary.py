"""Gives the itinerary what it needs of the bookings, whose package it cannot import."""

from collections.abc import Sequence
from datetime import date, timedelta

from duru.bookings.schemas import Segment
from duru.core.errors import NotFoundError
from duru.core.trip_limits import MAX_DAYS
from duru.itinerary.optimization import optimize_day
from duru.itinerary.schemas import DayItem, DayOptimization, Waypoint
from duru.itinerary.waypoints import StaysByNight
from duru.trip_details.schemas import TripDetail


def index_stays_by_night(segments: Sequence[Segment]) -> StaysByNight:
    """Where stays overlap, a booked one takes precedence."""
    stays: dict[tuple[str, date], Waypoint] = {}
    for stay in sorted(segments, key=lambda segment: segment.status == "booked"):
        if stay.type != "stay" or stay.is_skipped or not stay.location:
            continue
        name, lat, lng = stay.title or stay.location.name, stay.location.lat, stay.location.lng
        waypoint = Waypoint(kind="stay", name=name, lat=lat, lng=lng)
        night_count = (stay.end_date - stay.start_date).days if stay.end_date else 1
        for night_index in range(min(night_count, MAX_DAYS)):
            stays[stay.from_city_id, stay.start_date + timedelta(night_index)] = waypoint
    return stays


def optimize_trip_day(trip: TripDetail, day_date: date) -> DayOptimization:
    day = next((day for day in trip.itinerary_days if day.date == day_date), None)
    if day is None:
        raise NotFoundError(f"The trip has no stop on {day_date}.")
    return optimize_day(day, _apply_ticket_times(trip.day_items, trip.segments))


def _apply_ticket_times(items: Sequence[DayItem], segments: Sequence[Segment]) -> list[DayItem]:
    """An untimed item takes the earliest time of that day's tickets and tours for its place."""
    times: dict[tuple[str | None, date | None], str] = {
        (segment.place_id, segment.start_date): segment.start_time
        for segment in reversed(segments)
        if segment.place_id and segment.start_time and not segment.is_skipped
    }
    return [
        item.model_copy(
            update={"start_time": item.start_time or times.get((item.place_id, item.date))}
        )
        for item in items
    ]
