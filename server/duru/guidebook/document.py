"""The guidebook as HTML. Jinja escapes every value, so users' text stays text."""

from duru.catalog.service import get_catalog
from duru.core.clock import get_today
from duru.core.schemas import Language
from duru.core.translations import render_localized
from duru.guidebook import images
from duru.guidebook.formatting import Formatter
from duru.guidebook.timeline import build_days
from duru.quotes.service import find_latest_quote
from duru.trip_details.service import build_trip_detail
from duru.trips.content import Trip


def render_html(stored_trip: Trip, language: Language) -> str:
    trip = build_trip_detail(stored_trip, stored_trip.owner_id)
    catalog = get_catalog()
    city_ids = [stop.city_id for stop in trip.stops]
    segments = [segment for segment in trip.segments if not segment.is_skipped]
    payments = [
        segment for segment in segments if segment.status == "booked" and segment.price_paid
    ]
    return render_localized(
        "guidebook.html",
        language,
        trip=trip,
        quote=find_latest_quote(stored_trip),
        catalog=catalog,
        days=build_days(trip),
        night_count=(trip.stops[-1].departure_date - trip.start_date).days,
        stop_cities=[catalog.cities[city_id] for city_id in city_ids],
        cities=[catalog.cities[city_id] for city_id in dict.fromkeys(city_ids)],
        unscheduled_items=[item for item in trip.day_items if item.date is None],
        segments=segments,
        payments=payments,
        paid_krw=sum(segment.paid_krw or 0 for segment in payments),
        legs_by_ends={(leg.from_city_id, leg.to_city_id): leg for leg in trip.legs},
        today=get_today(),
        formatter=Formatter(catalog, language),
        images=images,
    )
