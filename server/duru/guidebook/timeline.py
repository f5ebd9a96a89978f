"""Orders each day's journeys, items, local legs and reservations as the app's timeline does."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, timedelta
from itertools import count
from typing import ClassVar
from uuid import UUID

from duru.bookings.schemas import Segment
from duru.bookings.timing import TRANSPORT_TYPES
from duru.itinerary.schemas import DayItem, DayWarning, StopDay, Waypoint
from duru.routing.schemas import Leg
from duru.transit.schemas import TransitLeg
from duru.trip_details.schemas import TripDetail, TripStop


@dataclass(frozen=True)
class SegmentEntry:
    """A segment's start, or its end: an arrival on a later date or a check-out."""

    kind: ClassVar[str] = "segment"
    segment: Segment
    is_start: bool

    @property
    def time(self) -> str | None:
        return self.segment.start_time if self.is_start else self.segment.end_time

    @property
    def is_journey(self) -> bool:
        return self.segment.type in TRANSPORT_TYPES


@dataclass(frozen=True)
class LegEntry:
    """A leg of the route for which the date has no segment."""

    kind: ClassVar[str] = "leg"
    leg: Leg


@dataclass(frozen=True)
class WaypointEntry:
    kind: ClassVar[str] = "waypoint"
    waypoint: Waypoint


@dataclass(frozen=True)
class TransitEntry:
    kind: ClassVar[str] = "transit"
    transit: TransitLeg
    # One way, if an end is a day trip.
    day_trip_minutes: int | None


@dataclass(frozen=True)
class ItemEntry:
    kind: ClassVar[str] = "item"
    item: DayItem
    # Counts the date's places from 1. None for a note.
    number: int | None
    tickets: list[Segment]

    @property
    def time(self) -> str | None:
        ticket_times = (ticket.start_time for ticket in self.tickets if ticket.start_time)
        return self.item.start_time or next(ticket_times, None)


Entry = SegmentEntry | LegEntry | WaypointEntry | TransitEntry | ItemEntry


@dataclass(frozen=True)
class Day:
    number: int
    date: date
    city_ids: list[str]
    entries: list[Entry]
    warnings: list[DayWarning]
    # The booked or named stay of the night that begins on `date`.
    stay: Segment | None

    @property
    def is_stay_last_entry(self) -> bool:
        match self.entries:
            case [*_, WaypointEntry(waypoint)]:
                return waypoint.kind == "stay"
            case [*_, SegmentEntry(segment)]:
                return segment is self.stay
        return False


def build_days(trip: TripDetail) -> list[Day]:
    """One for each date of the trip, with or without a stop."""
    return [_build_day(trip, index) for index in range(trip.days)]


def _build_day(trip: TripDetail, index: int) -> Day:
    day_date = trip.start_date + timedelta(days=index)
    plan = next((day for day in trip.itinerary_days if day.date == day_date), None)
    stop_days = plan.stop_days if plan else []
    segments = [segment for segment in trip.segments if _is_on_timeline(segment)]
    events = [
        SegmentEntry(segment, is_start=segment.start_date == day_date)
        for segment in segments
        if day_date in (segment.start_date, segment.end_date)
    ]
    arrivals, *departures = _group_journeys(events, stop_days)
    entries: list[Entry] = [*arrivals] if stop_days else [*events]
    numbers = count(1)
    for stop_day, journeys in zip(stop_days, departures, strict=True):
        local_events = [
            event
            for event in events
            if not event.is_journey and _find_stop_day(event, stop_days) is stop_day
        ]
        entries += _list_stop_entries(trip, stop_day, local_events, numbers)
        entries += journeys or _list_leg_entries(trip, stop_day)
    return Day(
        number=index + 1,
        date=day_date,
        city_ids=list(dict.fromkeys(stop_day.city_id for stop_day in stop_days)),
        entries=entries,
        warnings=plan.warnings if plan else [],
        stay=_find_stay(trip.stops, segments, day_date),
    )


def _is_on_timeline(segment: Segment) -> bool:
    is_unknown_stay = segment.type == "stay" and segment.status == "todo" and not segment.title
    return not segment.is_skipped and not is_unknown_stay


def _group_journeys(
    events: list[SegmentEntry], stop_days: list[StopDay]
) -> list[list[SegmentEntry]]:
    """Index 0 holds the journeys before the first stop, and `i + 1` those that leave stop `i`."""
    groups: list[list[SegmentEntry]] = [[] for _ in range(len(stop_days) + 1)]
    city_ids = [stop_day.city_id for stop_day in stop_days]
    group_index = 0
    for event in (event for event in events if event.is_journey):
        if event.is_start and event.segment.from_city_id in city_ids[group_index:]:
            group_index = city_ids.index(event.segment.from_city_id, group_index) + 1
        groups[group_index].append(event)
    return groups


def _find_stop_day(event: SegmentEntry, stop_days: list[StopDay]) -> StopDay:
    """The stop in the event's city, or else the date's last. A check-in is at the latest match."""
    matches = [day for day in stop_days if day.city_id == event.segment.from_city_id]
    is_check_in = event.segment.type == "stay" and event.is_start
    return matches[-1 if is_check_in else 0] if matches else stop_days[-1]


def _list_stop_entries(
    trip: TripDetail, stop_day: StopDay, events: list[SegmentEntry], numbers: Iterator[int]
) -> list[Entry]:
    items = [
        item
        for item in trip.day_items
        if (item.stop_id, item.day_offset) == (stop_day.stop_id, stop_day.day_offset)
    ]
    transit_by_destination = _index_transit_entries(stop_day, items)
    place_ids = {item.place_id for item in items if item.place_id}
    remaining_events = [event for event in events if event.segment.place_id not in place_ids]
    entries: list[Entry] = []
    has_stay_event = any(event.segment.type == "stay" for event in events)
    origin = stop_day.origin
    if origin and transit_by_destination and (origin.kind == "station" or not has_stay_event):
        entries.append(WaypointEntry(origin))
    for item in items:
        tickets = [
            event.segment
            for event in events
            if item.place_id and event.segment.place_id == item.place_id
        ]
        entry = ItemEntry(item, next(numbers) if item.location else None, tickets)
        earlier_events = [event for event in remaining_events if _is_before(event, entry, origin)]
        remaining_events = [event for event in remaining_events if event not in earlier_events]
        entries += earlier_events
        if transit := transit_by_destination.get(item.id):
            entries.append(transit)
        entries.append(entry)
    entries += remaining_events
    if stop_day.destination and (transit := transit_by_destination.get(None)):
        entries += [transit, WaypointEntry(stop_day.destination)]
    return entries


def _index_transit_entries(
    stop_day: StopDay, items: list[DayItem]
) -> dict[UUID | None, TransitEntry]:
    """By the id of the item that each leads to; None is the day's destination."""
    day_trips: dict[UUID | None, int | None] = {
        item.id: item.own_place.day_trip_minutes for item in items if item.own_place
    }
    return {
        leg.to_item_id: TransitEntry(
            leg.transit, day_trips.get(leg.from_item_id) or day_trips.get(leg.to_item_id)
        )
        for leg in stop_day.local_legs
        if leg.transit.distance_meters > 0
    }


def _is_before(event: SegmentEntry, entry: ItemEntry, origin: Waypoint | None) -> bool:
    """A check-out opens the day. So does an untimed check-in, unless it starts at the station."""
    if event.segment.type == "stay" and not event.is_start:
        return True
    if event.segment.type == "stay" and not event.time:
        return origin is None or origin.kind != "station"
    return event.time is not None and entry.time is not None and event.time < entry.time


def _list_leg_entries(trip: TripDetail, stop_day: StopDay) -> list[LegEntry]:
    return [
        LegEntry(leg)
        for stop, leg in zip(trip.stops, trip.legs, strict=False)
        if (stop.id, stop.nights) == (stop_day.stop_id, stop_day.day_offset) and leg.rides
    ]


def _find_stay(stops: list[TripStop], segments: list[Segment], night: date) -> Segment | None:
    city_ids = [stop.city_id for stop in stops if stop.arrival_date <= night < stop.departure_date]
    stays = [
        stay
        for stay in segments
        if stay.type == "stay"
        and stay.from_city_id in city_ids
        and (stay.start_date == night or stay.start_date < night < (stay.end_date or night))
    ]
    return max(stays, key=lambda stay: stay.status == "booked", default=None)
