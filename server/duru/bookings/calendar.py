"""A trip's bookings and timed day items as an iCalendar file, each in its own zone."""

from collections.abc import Iterable, Sequence
from datetime import date, datetime, timedelta
from functools import partial
from uuid import UUID

from icalendar import Calendar, Event

from duru.bookings.schemas import Segment
from duru.bookings.timing import combine_local_time, find_end, get_zone
from duru.bookings.titles import get_city_name, get_segment_title
from duru.catalog.snapshot import Catalog
from duru.core.schemas import Language
from duru.core.translations import translate_text
from duru.itinerary.schemas import DayItem
from duru.trips.content import Trip

DEFAULT_EVENT_MINUTES = 60
# The zone definitions cover this much around the trip, for a booking that kept an old date.
ZONE_MARGIN = timedelta(days=730)


def build_calendar(
    catalog: Catalog,
    trip: Trip,
    segments: Sequence[Segment],
    day_items: Sequence[DayItem],
    language: Language,
) -> bytes:
    calendar = Calendar()
    calendar.add("prodid", "-//Duru//Trip//EN")
    calendar.add("version", "2.0")
    calendar.add("x-wr-calname", trip.title)
    for segment in segments:
        if not segment.is_skipped:
            calendar.add_component(_build_segment_event(catalog, trip, segment, language))
    for item in day_items:
        if event := _build_item_event(catalog, trip, item, language):
            calendar.add_component(event)
    calendar.add_missing_timezones(trip.start_date - ZONE_MARGIN, trip.start_date + ZONE_MARGIN)
    return calendar.to_ical()


def _build_segment_event(
    catalog: Catalog, trip: Trip, segment: Segment, language: Language
) -> Event:
    translate = partial(translate_text, "bookings", language)
    title = get_segment_title(catalog, segment, language)
    if segment.to_city_id:
        title = f"{translate(segment.type)}: {title}"
    is_booked = segment.status == "booked"
    reference = segment.reference and translate("reference", reference=segment.reference)
    event = _create_event(
        trip,
        segment.id,
        title if is_booked else translate("toBook", title=title),
        _get_span(catalog, segment),
        (segment.carrier, reference, segment.note),
    )
    event.add("status", "CONFIRMED" if is_booked else "TENTATIVE")
    city_name = get_city_name(catalog, segment.from_city_id, language)
    event.add("location", segment.location.name if segment.location else city_name)
    return event


def _get_span(catalog: Catalog, segment: Segment) -> tuple[date, date]:
    """A stay and an untimed segment take whole days, whose end is exclusive."""
    if segment.type == "stay" or segment.start_time is None:
        return segment.start_date, (segment.end_date or segment.start_date) + timedelta(days=1)
    end = find_end(catalog, segment)
    return segment.depart_at, end or segment.depart_at + timedelta(minutes=DEFAULT_EVENT_MINUTES)


def _build_item_event(
    catalog: Catalog, trip: Trip, item: DayItem, language: Language
) -> Event | None:
    if item.date is None or item.start_time is None:
        return None
    city_id = next(stop.city_id for stop in trip.stops if stop.id == item.stop_id)
    start: datetime = combine_local_time(item.date, item.start_time, get_zone(catalog, city_id))
    minutes = item.place.visit_minutes if item.place else DEFAULT_EVENT_MINUTES
    place = item.place or item.own_place
    korean_name = item.place.name_ko if item.place and language == "ko" else None
    title = (korean_name or place.name) if place else item.note.partition("\n")[0]
    title = title or translate_text("bookings", language, "plan")
    span = (start, start + timedelta(minutes=minutes))
    event = _create_event(trip, item.id, title, span, [item.note])
    if place:
        event.add("location", f"{place.name}, {catalog.cities[city_id].name}")
        event.add("geo", (place.lat, place.lng))
    return event


def _create_event(
    trip: Trip, source_id: UUID, title: str, span: tuple[date, date], lines: Iterable[str]
) -> Event:
    event = Event()
    # With a stable uid and a growing sequence, a second import updates the first.
    event.add("uid", f"{trip.id}-{source_id}")
    event.add("sequence", trip.version)
    event.add("dtstamp", trip.updated_at)
    event.add("summary", title)
    event.add("dtstart", span[0])
    event.add("dtend", span[1])
    if description := "\n".join(filter(None, lines)):
        event.add("description", description)
    return event
