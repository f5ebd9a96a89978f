"""Composes a trip with its contents, and copies it."""

from uuid import UUID, uuid5

from duru.bookings.reading import get_bookings
from duru.bookings.resolution import is_fully_booked
from duru.catalog.service import get_catalog
from duru.core.clock import get_now
from duru.itinerary.day_plans import build_itinerary_days
from duru.itinerary.repository import save_items
from duru.itinerary.service import get_item_contents, list_day_items
from duru.routing.service import get_flights, get_schedule
from duru.trip_details.itinerary import index_stays_by_night
from duru.trip_details.schemas import CopyTripRequest, TripDetail
from duru.trips.access import get_trip
from duru.trips.content import Trip
from duru.trips.edits import Edit, run_once
from duru.trips.rules import check_start_date
from duru.trips.service import create_trip
from duru.trips.status import get_status, get_trip_today


def get_trip_detail(trip_id: UUID, user_id: UUID) -> TripDetail:
    return build_trip_detail(get_trip(trip_id, user_id), user_id)


def build_trip_detail(trip: Trip, user_id: UUID) -> TripDetail:
    """`trip` is read before its contents, so they are never older than its `version`."""
    schedule = get_schedule(trip.stops, trip.start_date)
    return_date = schedule.stop_dates[-1].departure_date
    today = get_trip_today(trip, schedule, get_catalog().cities, get_now())
    segments, checklist = get_bookings(trip, schedule)
    flights = get_flights(
        trip.stops[0].city_id, trip.stops[-1].city_id, trip.start_date, return_date
    )
    day_items = list_day_items(trip, schedule)
    derived_fields = {
        "status": get_status(trip, schedule, today, is_fully_booked(segments)),
        "role": trip.find_role(user_id),
        "stops": [
            vars(stop) | vars(dates)
            for stop, dates in zip(trip.stops, schedule.stop_dates, strict=True)
        ],
        "legs": schedule.legs,
        "segments": segments,
        "checklist": checklist,
        "flights": flights,
        "day_items": day_items,
        "itinerary_days": build_itinerary_days(
            trip, schedule, flights, day_items, index_stays_by_night(segments)
        ),
    }
    return TripDetail.model_validate(vars(trip) | derived_fields)


def copy_trip(edit: Edit, trip_id: UUID, request: CopyTripRequest) -> None:
    """Copy the route and the day items into a private trip that the caller owns."""

    def get_copied_id(source_id: UUID) -> UUID:
        return uuid5(request.id, str(source_id))

    def write_copy() -> bool:
        source = get_trip(trip_id, edit.user_id)
        stops = tuple(
            stop.model_copy(update={"id": get_copied_id(stop.id)}) for stop in source.stops
        )
        start_date = request.start_date or source.start_date
        content = source.model_copy(
            update={"title": request.title, "start_date": start_date, "stops": stops}
        )
        if start_date != source.start_date:
            check_start_date(content)
        create_trip(request.id, edit.user_id, content)
        items = {
            get_copied_id(item_id): item.model_copy(update={"stop_id": get_copied_id(item.stop_id)})
            for item_id, item in get_item_contents(trip_id).items()
        }
        save_items(request.id, items)
        return False

    run_once(edit, write_copy)
