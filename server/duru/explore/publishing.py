"""Previews, publishes and withdraws a trip."""

from uuid import UUID

from duru.core.clock import get_now
from duru.explore.errors import NoCurrentQuoteError, PublicationRemovedError
from duru.explore.models import PublicationRow
from duru.explore.public_trips import build_public_trip
from duru.explore.repositories import publications
from duru.explore.schemas import PublicationPreview, PublicRoute, SharedQuote, VisibilityRequest
from duru.explore.word_filter import check_public_text
from duru.quotes.service import find_latest_quote
from duru.trips.access import change_trip, get_trip, publish_change
from duru.trips.content import Trip
from duru.trips.repository import find_trip, lock_trip, update_trip


def get_preview(trip_id: UUID, user_id: UUID) -> PublicationPreview:
    trip = get_trip(trip_id, user_id, "manage")
    public_trip = build_public_trip(trip, viewer_id=None)
    publication = publications.find_publication(trip_id)
    return PublicationPreview(
        trip=public_trip.model_copy(update={"quote": _find_current_quote(trip)}),
        shares_quote=public_trip.quote is not None,
        is_removed=publication is not None and publication.is_removed,
    )


def set_visibility(trip_id: UUID, user_id: UUID, request: VisibilityRequest) -> None:
    with change_trip(trip_id, user_id, "manage") as trip:
        if request.visibility == "public":
            _save_publication(trip, request.shares_quote)
        update_trip(trip_id, visibility=request.visibility)


def remove_publication(trip_id: UUID) -> None:
    """Make the trip private permanently. Its members keep it."""
    lock_trip(trip_id)
    trip, publication = find_trip(trip_id), publications.find_publication(trip_id)
    if trip and publication:
        publication.is_removed = True
        update_trip(trip_id, visibility="private")
        publish_change(trip)


def _save_publication(trip: Trip, shares_quote: bool) -> None:
    publication = publications.find_publication(trip.id) or PublicationRow(trip_id=trip.id)
    if publication.is_removed:
        raise PublicationRemovedError(f"Staff removed trip {trip.id} from Explore.")
    check_public_text(title=trip.title, displayName=trip.members[0].display_name)
    if trip.visibility == "private":
        publication.published_at = get_now()
    publication.quote = publication.quoted_route = None
    if shares_quote:
        quote = _find_current_quote(trip)
        if quote is None:
            raise NoCurrentQuoteError(f"sharesQuote is true, but no quote matches trip {trip.id}.")
        route = PublicRoute.model_validate(dict(publications.get_card(trip.id, viewer_id=None)))
        publication.quote, publication.quoted_route = quote.model_dump(), route.model_dump()
    publications.add_publication(publication)


def _find_current_quote(trip: Trip) -> SharedQuote | None:
    quote = find_latest_quote(trip)
    return SharedQuote.model_validate(quote.totals) if quote and not quote.is_outdated else None
