"""A segment's zones, instants and booking window."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from duru.bookings.schemas import Segment, SegmentContent, SegmentType
from duru.catalog.snapshot import Catalog
from duru.core.clock import SEOUL

INCHEON_ID = "incheon"
TRANSPORT_TYPES = ("flight", "train", "bus", "ferry")
LEAD_DAYS: dict[SegmentType, int] = {
    "flight": 90,
    "train": 60,
    "bus": 30,
    "ferry": 45,
    "stay": 45,
    "tour": 14,
    "ticket": 14,
}


def get_zone(catalog: Catalog, city_id: str) -> ZoneInfo:
    return SEOUL if city_id == INCHEON_ID else ZoneInfo(catalog.cities[city_id].timezone)


def get_start(catalog: Catalog, content: SegmentContent) -> datetime:
    zone = get_zone(catalog, content.from_city_id)
    return combine_local_time(content.start_date, content.start_time or "00:00", zone)


def find_end(catalog: Catalog, content: SegmentContent) -> datetime | None:
    if content.end_time is None:
        return None
    zone = get_zone(catalog, content.to_city_id or content.from_city_id)
    return combine_local_time(content.end_date or content.start_date, content.end_time, zone)


def combine_local_time(day: date, local_time: str, zone: ZoneInfo) -> datetime:
    return datetime.combine(day, time.fromisoformat(local_time), zone)


def find_duration_minutes(catalog: Catalog, content: SegmentContent) -> int | None:
    end = find_end(catalog, content)
    if end is None or content.start_time is None:
        return None
    # Within one zone, Python subtracts wall-clock times and would miss a change of the clocks.
    duration = end.astimezone(UTC) - get_start(catalog, content).astimezone(UTC)
    return duration // timedelta(minutes=1)


def build_segment(catalog: Catalog, content: SegmentContent, **fields: object) -> Segment:
    """Add to `content` what follows from it. `fields` supplies the rest of the segment."""
    timing = {
        "start_timezone": get_zone(catalog, content.from_city_id).key,
        "end_timezone": get_zone(catalog, content.to_city_id or content.from_city_id).key,
        "depart_at": get_start(catalog, content),
        "duration_minutes": find_duration_minutes(catalog, content),
        "book_by": content.start_date - timedelta(days=LEAD_DAYS[content.type]),
    }
    return Segment.model_validate(vars(content) | timing | fields)
