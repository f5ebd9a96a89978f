"""Edits segments."""

from collections.abc import Iterable
from datetime import date
from uuid import UUID

from duru.bookings import repository
from duru.bookings.errors import EndsBeforeStartError, SegmentDeletedError, TooManySegmentsError
from duru.bookings.reading import get_dates_by_stop, list_derived_segments, list_segments
from duru.bookings.records import BookingRecords, SegmentRecord
from duru.bookings.schemas import PricePaid, SaveSegmentRequest, Segment, SegmentContent
from duru.bookings.segment_merging import merge_segment
from duru.bookings.timing import INCHEON_ID, find_duration_minutes
from duru.catalog.service import find_places, get_catalog
from duru.core.errors import InvalidInputError
from duru.currency.service import get_rates
from duru.routing.service import check_city_ids, get_schedule
from duru.trips.content import Trip
from duru.trips.edits import Edit, edit_trip

MAX_STORED_SEGMENT_COUNT = 500


def find_segment(trip: Trip, segment_id: UUID, records: BookingRecords) -> Segment | None:
    schedule = get_schedule(trip.stops, trip.start_date)
    return _find_by_id(list_segments(trip, schedule, records), segment_id)


def save_segment(edit: Edit, trip_id: UUID, segment_id: UUID, request: SaveSegmentRequest) -> bool:
    """Create, merge or replace, as `request.base_snapshot` selects. Return `hasConflict`."""

    def write_segment(trip: Trip) -> bool:
        _check_content(request)
        records = repository.get_records(trip.id)
        current = find_segment(trip, segment_id, records)
        snapshot = request.base_snapshot
        if not isinstance(snapshot, SegmentContent):
            base = current or request
        elif current or (request.status == "booked" and snapshot.status != "booked"):
            # A ticket that was bought is kept even if its segment has left the route meanwhile.
            base = snapshot
        else:
            raise SegmentDeletedError("baseSnapshot is not empty, but the segment does not exist.")
        content, has_conflict = merge_segment(base, request, current or base)
        has_left_route = current is None and base is snapshot
        store_segment(trip, segment_id, content, records, has_left_route)
        return has_conflict

    return edit_trip(edit, trip_id, write_segment)


def delete_segment(edit: Edit, trip_id: UUID, segment_id: UUID) -> None:
    """A derived segment returns to what the route asks for."""
    edit_trip(edit, trip_id, lambda trip: repository.delete_segment(trip.id, segment_id))


def store_segment(
    trip: Trip,
    segment_id: UUID,
    content: SegmentContent,
    records: BookingRecords,
    has_left_route: bool = False,
) -> None:
    previous = next((record for record in records.segments if record.id == segment_id), None)
    if previous is None and len(records.segments) >= MAX_STORED_SEGMENT_COUNT:
        cause = f"a trip holds at most {MAX_STORED_SEGMENT_COUNT} segments"
        raise TooManySegmentsError({"segmentId": cause})
    planned = _find_by_id(list_derived_segments(trip, records), segment_id)
    record = SegmentRecord(
        id=segment_id,
        content=_drop_planned_values(content, planned) if planned else content,
        is_derived=previous.is_derived if previous else has_left_route or planned is not None,
    )
    if previous and previous.content.price_paid == content.price_paid:
        record.paid_krw = previous.paid_krw
    elif content.price_paid:
        record.paid_krw = _convert_to_won(content.price_paid)
    current = find_segment(trip, segment_id, records)
    if previous and current and _get_start_day(current) == _get_start_day(content):
        record.stop_id, record.day_offset = previous.stop_id, previous.day_offset
    elif not record.is_derived:
        record.stop_id, record.day_offset = _find_route_day(trip, content)
    repository.save_segment(trip.id, record)


def _check_content(content: SegmentContent) -> None:
    city_ids = {"fromCityId": content.from_city_id, "toCityId": content.to_city_id}
    check_city_ids({key: value for key, value in city_ids.items() if value and value != INCHEON_ID})
    if content.place_id and not find_places([content.place_id]):
        raise InvalidInputError({"placeId": f"no place has id {content.place_id!r}"})
    duration_minutes = find_duration_minutes(get_catalog(), content)
    if duration_minutes is not None and duration_minutes < 0:
        raise EndsBeforeStartError({"endTime": f"{-duration_minutes} minutes before the start"})
    if duration_minutes is None and content.end_date and content.end_date < content.start_date:
        raise EndsBeforeStartError({"endDate": "before startDate"})


def _drop_planned_values(content: SegmentContent, planned: Segment) -> SegmentContent:
    """What the editor left as the route proposed it keeps following the route."""
    changes: dict[str, object] = {}
    if content.url == planned.url:
        changes["url"] = None
    if content.status == "todo" and content.title == planned.title:
        changes["title"] = ""
    return content.model_copy(update=changes)


def _find_route_day(trip: Trip, content: SegmentContent) -> tuple[UUID | None, int]:
    """The stop on the segment's date, preferably one in its city, and the day offset there."""
    dates_by_stop = get_dates_by_stop(trip, get_schedule(trip.stops, trip.start_date))
    for stop in sorted(trip.stops, key=lambda stop: stop.city_id != content.from_city_id):
        day_offset = (content.start_date - dates_by_stop[stop.id].arrival_date).days
        if 0 <= day_offset <= stop.nights:
            return stop.id, day_offset
    return None, 0


def _convert_to_won(price: PricePaid) -> int:
    rates = get_rates()
    if price.currency != "KRW" and price.currency not in rates.won_per_unit:
        raise InvalidInputError({"pricePaid.currency": f"no rate for {price.currency!r}"})
    return rates.convert_to_won(price.amount, price.currency)


def _get_start_day(content: SegmentContent) -> tuple[str, date]:
    return content.from_city_id, content.start_date


def _find_by_id(segments: Iterable[Segment], segment_id: UUID) -> Segment | None:
    return next((segment for segment in segments if segment.id == segment_id), None)
