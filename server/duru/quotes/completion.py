"""Takes a pending quote to ready or failed, exactly once."""

from datetime import timedelta
from uuid import UUID

import structlog

from duru.accounts.sessions import get_user_room
from duru.billing.usage import settle_free_quote
from duru.catalog.service import get_catalog
from duru.core.clock import get_now, get_today
from duru.core.database import db
from duru.core.jobs import VISIBILITY_TIMEOUT_SECONDS
from duru.core.sockets import emit_event
from duru.currency.service import get_rates
from duru.quotes import repository
from duru.quotes.content import QuoteContent, QuoteRoute, QuoteSelection
from duru.quotes.context import PricingContext
from duru.quotes.models import QuoteRow
from duru.quotes.pricing import price_route
from duru.quotes.providers import get_price_provider
from duru.quotes.selection import build_default_selection, compute_totals
from duru.trips.access import publish_change
from duru.trips.repository import find_trip, lock_trip

QUOTE_CHANGED_EVENT = "quoteChanged"
# Leaves time for the broker to redeliver the job of a killed worker.
PENDING_TIMEOUT = timedelta(seconds=VISIBILITY_TIMEOUT_SECONDS + 60)

logger = structlog.get_logger()


def complete_quote(quote_id: UUID) -> None:
    """Safe to repeat: a quote that is deleted or no longer pending is left alone."""
    row = repository.find_quote(quote_id)
    if row is None or row.status != "pending":
        return
    trip_id, route = row.trip_id, QuoteRoute.model_validate(row.route)
    try:
        context = PricingContext(get_catalog(), route, get_rates(), get_today())
        content = price_route(context, get_price_provider())
    except Exception:
        logger.exception("quote_failed", quote_id=str(quote_id))
        db.session.rollback()
        content = None
    # Pricing holds no lock, so the quote may have timed out or been deleted meanwhile.
    lock_trip(trip_id)
    row = repository.lock_quote(quote_id)
    if row and row.status == "pending":
        _finish_quote(row, content)
        # The trip's segments show the chosen offers.
        if content and (trip := find_trip(trip_id)):
            publish_change(trip)


def fail_overdue_quotes(trip_id: UUID | None = None) -> None:
    """Fail the quotes whose job was lost, of one trip or of all."""
    for row in repository.lock_pending_quotes(get_now() - PENDING_TIMEOUT, trip_id):
        _finish_quote(row, None)


def store_selection(row: QuoteRow, content: QuoteContent, selection: QuoteSelection) -> None:
    party = QuoteRoute.model_validate(row.route).party
    row.selection = selection.model_dump(mode="json")
    row.total_krw = compute_totals(content, selection, party).total_krw


def _finish_quote(row: QuoteRow, content: QuoteContent | None) -> None:
    row.status = "ready" if content else "failed"
    if content:
        row.content = content.model_dump(mode="json")
        party = QuoteRoute.model_validate(row.route).party
        store_selection(row, content, build_default_selection(content, party))
    if row.requester_id:
        if row.is_free:
            settle_free_quote(row.requester_id, row.id, is_ready=content is not None)
        payload: dict[str, object] = {"tripId": str(row.trip_id), "quoteId": str(row.id)}
        emit_event(QUOTE_CHANGED_EVENT, payload, get_user_room(row.requester_id))
