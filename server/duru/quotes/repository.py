from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, select, tuple_
from sqlalchemy.orm import undefer

from duru.core.database import db
from duru.quotes.models import QuoteRow

NEWEST_FIRST = (QuoteRow.created_at.desc(), QuoteRow.id.desc())


def add_quote(row: QuoteRow) -> None:
    db.session.add(row)
    db.session.flush()


def find_quote(quote_id: UUID) -> QuoteRow | None:
    return db.session.get(QuoteRow, quote_id, options=[undefer(QuoteRow.content)])


def lock_quote(quote_id: UUID) -> QuoteRow | None:
    query = select(QuoteRow).filter_by(id=quote_id).options(undefer(QuoteRow.content))
    return db.session.scalar(_lock_rows(query))


def find_pending_quote(trip_id: UUID) -> QuoteRow | None:
    return db.session.scalar(select(QuoteRow).filter_by(trip_id=trip_id, status="pending"))


def lock_pending_quotes(created_before: datetime, trip_id: UUID | None) -> Sequence[QuoteRow]:
    query = select(QuoteRow).filter_by(status="pending").where(QuoteRow.created_at < created_before)
    if trip_id:
        query = query.filter_by(trip_id=trip_id)
    return db.session.scalars(_lock_rows(query.order_by(QuoteRow.requester_id))).all()


def find_latest_ready_quote(trip_id: UUID) -> QuoteRow | None:
    query = select(QuoteRow).filter_by(trip_id=trip_id, status="ready").order_by(*NEWEST_FIRST)
    return db.session.scalar(query.limit(1).options(undefer(QuoteRow.content)))


def list_quotes(trip_id: UUID, after_id: UUID | None, limit: int) -> Sequence[QuoteRow]:
    query = select(QuoteRow).filter_by(trip_id=trip_id).order_by(*NEWEST_FIRST).limit(limit)
    if after_id:
        position = select(QuoteRow.created_at, QuoteRow.id).filter_by(id=after_id, trip_id=trip_id)
        position = position.correlate(None).scalar_subquery()
        query = query.where(tuple_(QuoteRow.created_at, QuoteRow.id) < position)
    return db.session.scalars(query).all()


def _lock_rows(query: Select[QuoteRow]) -> Select[QuoteRow]:
    # Without `populate_existing`, a row that the session already holds would keep its old values.
    return query.with_for_update().execution_options(populate_existing=True)
