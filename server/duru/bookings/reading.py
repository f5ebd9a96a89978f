"""Reads a trip's segments and checklist. The caller has checked access to the trip."""

from functools import lru_cache
from typing import NamedTuple
from uuid import UUID

from duru.bookings import repository
from duru.bookings.checklist import build_checklist
from duru.bookings.derivation import SegmentDeriver, get_flight_ids
from duru.bookings.offers import ChosenOffers, select_offers
from duru.bookings.records import BookingRecords, QuoteChoice
from duru.bookings.resolution import resolve_segments
from duru.bookings.schemas import ChecklistItem, Segment
from duru.catalog.service import get_catalog
from duru.catalog.snapshot import Catalog
from duru.core.settings import get_settings
from duru.quotes.content import QuoteContent, QuoteRoute
from duru.quotes.repository import find_quote
from duru.routing.schemas import RouteSchedule, StopDates
from duru.trips.content import Trip

DERIVATION_CACHE_SIZE = 512


class Bookings(NamedTuple):
    segments: list[Segment]
    checklist: list[ChecklistItem]


def get_bookings(trip: Trip, schedule: RouteSchedule) -> Bookings:
    records = repository.get_records(trip.id)
    return Bookings(list_segments(trip, schedule, records), list_checklist_items(trip, records))


def list_segments(trip: Trip, schedule: RouteSchedule, records: BookingRecords) -> list[Segment]:
    derived = list_derived_segments(trip, records)
    return resolve_segments(get_catalog(), derived, records, get_dates_by_stop(trip, schedule))


def list_checklist_items(trip: Trip, records: BookingRecords) -> list[ChecklistItem]:
    etias_start_date = get_settings().etias_start_date
    return build_checklist(get_catalog(), trip, records.checklist_items, etias_start_date)


def get_dates_by_stop(trip: Trip, schedule: RouteSchedule) -> dict[UUID, StopDates]:
    return {stop.id: dates for stop, dates in zip(trip.stops, schedule.stop_dates, strict=True)}


def list_derived_segments(trip: Trip, records: BookingRecords) -> tuple[Segment, ...]:
    booked = {
        record.id: record.content
        for record in records.segments
        if record.content.status == "booked"
    }
    outbound, inbound = map(booked.get, get_flight_ids(trip.id, trip.stops))
    airport_city_ids = (
        outbound.to_city_id if outbound else None,
        inbound.from_city_id if inbound else None,
    )
    route_json = trip.model_dump_json(include=set(QuoteRoute.model_fields))
    return _derive_segments(
        get_catalog(), trip.id, route_json, records.quote_choice, airport_city_ids
    )


@lru_cache(maxsize=DERIVATION_CACHE_SIZE)
def _derive_segments(
    catalog: Catalog,
    trip_id: UUID,
    route_json: str,
    choice: QuoteChoice | None,
    booked_airport_city_ids: tuple[str | None, str | None],
) -> tuple[Segment, ...]:
    """Safe to cache: the content of a ready quote never changes."""
    route = QuoteRoute.model_validate_json(route_json)
    offers = ChosenOffers()
    if choice and (row := find_quote(choice.quote_id)):
        quoted = QuoteRoute.model_validate(row.route)
        if quoted.party == route.party:
            offers = select_offers(quoted, QuoteContent.model_validate(row.content), choice)
    deriver = SegmentDeriver(catalog, trip_id, route, offers, booked_airport_city_ids)
    return tuple(deriver.derive_segments())
