"""Combines what the route asks for with what travellers stored, and flags the mismatches."""

from collections.abc import Iterable, Mapping, Sequence
from datetime import date, timedelta
from uuid import UUID

from duru.bookings.records import BookingRecords, SegmentRecord
from duru.bookings.schemas import Segment, SegmentContent, SegmentFlag, TicketFile
from duru.bookings.timing import TRANSPORT_TYPES, build_segment
from duru.catalog.snapshot import Catalog
from duru.routing.schemas import StopDates

NOT_IN_ROUTE = SegmentFlag(reason="notInRoute")
# A departure before this time still belongs to the previous day of the route.
NIGHT_END_TIME = "05:00"


def resolve_segments(
    catalog: Catalog,
    derived: Sequence[Segment],
    records: BookingRecords,
    dates_by_stop: Mapping[UUID, StopDates],
) -> list[Segment]:
    """Every segment of the trip, in departure order."""
    segments = {segment.id: segment for segment in derived}
    files: dict[UUID, list[TicketFile]] = {record.id: [] for record in records.segments}
    for file in records.files:
        files[file.segment_id].append(file)

    for record in records.segments:
        planned = segments.get(record.id)
        if planned:
            content, flag = _follow_route(record.content, planned)
        elif not record.is_derived:
            content, flag = _follow_stop(record, dates_by_stop)
        elif files[record.id] or _has_user_data(record.content):
            content, flag = record.content, NOT_IN_ROUTE
        else:
            continue
        fields = {
            "id": record.id,
            "is_derived": planned is not None,
            "stop_id": planned.stop_id if planned else record.stop_id,
            "sales_open_on": planned and planned.sales_open_on,
            "operator_name": planned and planned.operator_name,
            "quoted_krw": planned and planned.quoted_krw,
            "paid_krw": record.paid_krw,
            "flag": None if flag == content.dismissed_flag or content.is_skipped else flag,
            "files": files[record.id],
        }
        segments[record.id] = build_segment(catalog, content, **fields)
    return _sort_by_departure(segments.values())


def is_fully_booked(segments: Iterable[Segment]) -> bool:
    needed = [segment for segment in segments if not segment.is_skipped]
    return bool(needed) and all(
        segment.status == "booked" and segment.flag is None for segment in needed
    )


def _follow_route(
    content: SegmentContent, planned: Segment
) -> tuple[SegmentContent, SegmentFlag | None]:
    if content.status == "todo":
        changes = {"title": content.title or planned.title, "url": content.url or planned.url}
        for name in ("type", "from_city_id", "to_city_id", "start_date", "end_date"):
            changes[name] = getattr(planned, name)
        return content.model_copy(update=changes), None
    if _has_planned_dates(content, planned):
        return content, None
    flag = SegmentFlag(
        reason="dateChanged", start_date=planned.start_date, end_date=planned.end_date
    )
    return content, flag


def _has_planned_dates(content: SegmentContent, planned: Segment) -> bool:
    if content.type == "stay":
        return (content.start_date, content.end_date) == (planned.start_date, planned.end_date)
    delay_days = (content.start_date - planned.start_date).days
    is_at_night = content.start_time is not None and content.start_time < NIGHT_END_TIME
    return delay_days == 0 or (delay_days == 1 and is_at_night)


def _follow_stop(
    record: SegmentRecord, dates_by_stop: Mapping[UUID, StopDates]
) -> tuple[SegmentContent, SegmentFlag | None]:
    content = record.content
    if record.stop_id is None:
        return content, None
    dates = dates_by_stop.get(record.stop_id)
    if dates is None:
        return content, NOT_IN_ROUTE
    if content.status == "todo":
        route_date = min(dates.arrival_date + timedelta(record.day_offset), dates.departure_date)
        return _move_dates(content, route_date), None
    if dates.arrival_date <= content.start_date <= dates.departure_date:
        return content, None
    flag = SegmentFlag(
        reason="dateChanged", start_date=dates.arrival_date, end_date=dates.departure_date
    )
    return content, flag


def _move_dates(content: SegmentContent, start_date: date) -> SegmentContent:
    end_date = content.end_date and content.end_date + (start_date - content.start_date)
    return content.model_copy(update={"start_date": start_date, "end_date": end_date})


def _has_user_data(content: SegmentContent) -> bool:
    texts = (content.title, content.url, content.carrier, content.reference, content.note)
    values = (content.start_time, content.end_time, content.price_paid, content.location)
    return content.status == "booked" or any(texts) or any(values)


def _sort_by_departure(segments: Iterable[Segment]) -> list[Segment]:
    """By date. Within it, untimed transport keeps the route's order, and the stay comes last."""
    latest_by_date: dict[date, float] = {}
    keys: dict[UUID, tuple[date, bool, float]] = {}
    segments = list(segments)
    for segment in segments:
        timestamp = segment.depart_at.timestamp()
        if segment.is_derived and segment.type in TRANSPORT_TYPES:
            previous = latest_by_date.get(segment.start_date, 0)
            timestamp = latest_by_date[segment.start_date] = (
                timestamp if segment.start_time else previous
            )
        keys[segment.id] = (segment.start_date, segment.type == "stay", timestamp)
    return sorted(segments, key=lambda segment: keys[segment.id])
