"""Requests and reads quotes."""

from uuid import UUID, uuid4

from duru.billing.usage import reserve_quote
from duru.core.clock import get_now
from duru.core.errors import ConflictError, NotFoundError
from duru.core.jobs import enqueue_job
from duru.quotes import repository
from duru.quotes.completion import fail_overdue_quotes, store_selection
from duru.quotes.content import QuoteContent, QuoteRoute, QuoteSelection
from duru.quotes.models import QuoteRow
from duru.quotes.presenters import build_quote, build_summary
from duru.quotes.schemas import Quote, QuoteList, QuoteSelectionChange
from duru.quotes.selection import apply_change
from duru.quotes.tasks import prepare_quote
from duru.trips.access import get_trip, publish_change
from duru.trips.content import Trip
from duru.trips.repository import lock_trip
from duru.trips.rules import check_start_date

PAGE_SIZE = 20


def request_quote(trip_id: UUID, user_id: UUID) -> Quote:
    """Start a quote, or return the trip's pending one, so that a repeated request costs nothing."""
    lock_trip(trip_id)
    trip = get_trip(trip_id, user_id, "edit")
    fail_overdue_quotes(trip_id)
    if pending_row := repository.find_pending_quote(trip_id):
        return build_quote(pending_row, trip)
    check_start_date(trip)
    quote_id = uuid4()
    row = QuoteRow(
        id=quote_id,
        trip_id=trip_id,
        requester_id=user_id,
        created_at=get_now(),
        status="pending",
        is_free=reserve_quote(user_id, quote_id),
        route=QuoteRoute.model_validate(trip).model_dump(mode="json"),
    )
    repository.add_quote(row)
    enqueue_job(prepare_quote.s(str(quote_id)))
    return build_quote(row, trip)


def get_quote(trip_id: UUID, quote_id: UUID, user_id: UUID) -> Quote:
    trip = get_trip(trip_id, user_id)
    fail_overdue_quotes(trip_id)
    return build_quote(_require_quote(repository.find_quote(quote_id), trip), trip)


def list_quotes(trip_id: UUID, user_id: UUID, cursor: UUID | None) -> QuoteList:
    trip = get_trip(trip_id, user_id)
    fail_overdue_quotes(trip_id)
    rows = repository.list_quotes(trip_id, cursor, PAGE_SIZE + 1)
    return QuoteList(
        quotes=[build_summary(row, trip) for row in rows[:PAGE_SIZE]],
        next_cursor=rows[PAGE_SIZE - 1].id if len(rows) > PAGE_SIZE else None,
    )


def change_selection(
    trip_id: UUID, quote_id: UUID, user_id: UUID, change: QuoteSelectionChange
) -> Quote:
    lock_trip(trip_id)
    trip = get_trip(trip_id, user_id, "edit")
    row = _require_quote(repository.lock_quote(quote_id), trip)
    if row.status != "ready":
        raise ConflictError(f"Quote {quote_id} is {row.status}, so it has no offers to select.")
    content = QuoteContent.model_validate(row.content)
    selection = apply_change(content, QuoteSelection.model_validate(row.selection), change)
    store_selection(row, content, selection)
    publish_change(trip)
    return build_quote(row, trip)


def find_latest_quote(trip: Trip) -> Quote | None:
    """The trip's newest ready quote. The caller has checked access to `trip`."""
    row = repository.find_latest_ready_quote(trip.id)
    return build_quote(row, trip) if row else None


def _require_quote(row: QuoteRow | None, trip: Trip) -> QuoteRow:
    if row is None or row.trip_id != trip.id:
        raise NotFoundError(f"Trip {trip.id} has no such quote.")
    return row
