"""Reads, likes and copies public trips."""

from itertools import groupby
from uuid import UUID, uuid4

from sqlalchemy import Row, RowMapping

from duru.core.party import DEFAULT_PARTIES
from duru.explore.cursors import FeedPosition, format_cursor
from duru.explore.errors import PublicTripNotFoundError
from duru.explore.repositories import publications
from duru.explore.schemas import (
    CopyPublicTripRequest,
    Feed,
    FeedQuery,
    PublicDay,
    PublicRoute,
    PublicTrip,
    PublicTripCard,
)
from duru.itinerary.repository import save_items
from duru.itinerary.schemas import DayItem, DayItemContent
from duru.itinerary.service import list_day_items
from duru.notifications.service import create_notification
from duru.routing.schemas import RouteSchedule
from duru.routing.service import get_schedule
from duru.trips.content import Stop, Trip, TripContent
from duru.trips.edits import Edit, run_once
from duru.trips.repository import find_trip
from duru.trips.rules import check_start_date
from duru.trips.service import create_trip

PAGE_SIZE = 10


def get_feed(query: FeedQuery, viewer_id: UUID | None) -> Feed:
    rows = publications.list_cards(query, viewer_id, PAGE_SIZE + 1)
    cards = [_build_card(row) for row in rows[:PAGE_SIZE]]
    next_cursor = None
    if len(rows) > PAGE_SIZE:
        last = cards[-1]
        next_cursor = format_cursor(FeedPosition(last.like_count, last.published_at, last.id))
    return Feed(trips=cards, next_cursor=next_cursor)


def get_visible_trip(trip_id: UUID, viewer_id: UUID | None) -> Row:
    """The one access check of Explore. Returns the trip's `id`, `owner_id` and `title`."""
    row = publications.find_visible_trip(trip_id, viewer_id)
    if row is None:
        raise PublicTripNotFoundError(trip_id)
    return row


def get_public_trip(trip_id: UUID, viewer_id: UUID | None) -> PublicTrip:
    return build_public_trip(_load_visible_trip(trip_id, viewer_id), viewer_id)


def build_public_trip(trip: Trip, viewer_id: UUID | None) -> PublicTrip:
    schedule = get_schedule(trip.stops, trip.start_date)
    city_ids = {stop.id: stop.city_id for stop in trip.stops}
    items_by_day = groupby(
        _list_public_items(trip, schedule), lambda item: (item.stop_id, item.date)
    )
    itinerary = [
        PublicDay(
            day_number=(date - trip.start_date).days + 1,
            city_id=city_ids[stop_id],
            places=[item.place for item in items if item.place],
        )
        for (stop_id, date), items in items_by_day
        if date
    ]
    card = _build_card(publications.get_card(trip.id, viewer_id))
    return PublicTrip(
        **dict(card), legs=schedule.legs, total_nights=schedule.total_nights, itinerary=itinerary
    )


def like_trip(trip_id: UUID, user_id: UUID) -> None:
    trip = get_visible_trip(trip_id, user_id)
    publications.insert_like(trip_id, user_id)
    create_notification(
        "like", user_id=trip.owner_id, actor_id=user_id, trip_id=trip_id, trip_title=trip.title
    )


def unlike_trip(trip_id: UUID, user_id: UUID) -> None:
    publications.delete_likes(trip_id=trip_id, user_id=user_id)


def copy_public_trip(edit: Edit, trip_id: UUID, request: CopyPublicTripRequest) -> None:
    """Copy only what is public: the title, the party type, the route and the guide places."""

    def write_copy() -> bool:
        source = _load_visible_trip(trip_id, edit.user_id)
        schedule = get_schedule(source.stops, source.start_date)
        stops_by_source_id = _copy_stops(source, schedule)
        content = TripContent(
            title=source.title,
            companions=source.companions,
            party=DEFAULT_PARTIES[source.companions],
            start_date=request.start_date,
            days=source.days,
            stops=tuple(stops_by_source_id.values()),
        )
        check_start_date(content)
        create_trip(request.id, edit.user_id, content)
        items = {
            uuid4(): DayItemContent(
                stop_id=stops_by_source_id[item.stop_id].id,
                day_offset=item.day_offset,
                place_id=item.place_id,
                order=item.order,
            )
            for item in _list_public_items(source, schedule)
        }
        save_items(request.id, items)
        return False

    run_once(edit, write_copy)


def _load_visible_trip(trip_id: UUID, viewer_id: UUID | None) -> Trip:
    trip = find_trip(get_visible_trip(trip_id, viewer_id).id)
    if trip is None:
        raise PublicTripNotFoundError(trip_id)
    return trip


def _list_public_items(trip: Trip, schedule: RouteSchedule) -> list[DayItem]:
    return [item for item in list_day_items(trip, schedule) if item.date and item.place]


def _copy_stops(source: Trip, schedule: RouteSchedule) -> dict[UUID, Stop]:
    # A stop's connection id is unchecked text from an editor; a leg's comes from the catalog.
    connection_ids = [leg.connection_id for leg in schedule.legs] + [None]
    return {
        stop.id: Stop(
            id=uuid4(),
            city_id=stop.city_id,
            nights=stop.nights,
            outbound_connection_id=connection_id if stop.outbound_connection_id else None,
        )
        for stop, connection_id in zip(source.stops, connection_ids, strict=True)
    }


def _build_card(row: RowMapping) -> PublicTripCard:
    """A shared quote is shown only beside the route that it priced."""
    columns = dict(row)
    quoted_route = columns["quoted_route"]
    if quoted_route and any(quoted_route[name] != row[name] for name in PublicRoute.model_fields):
        columns["quote"] = None
    return PublicTripCard.model_validate(columns)
