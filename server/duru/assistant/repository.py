from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select, tuple_

from duru.assistant.models import AiCallRow, CallKind
from duru.assistant.schemas import CallStatus
from duru.core.database import db


def add_call(row: AiCallRow) -> None:
    db.session.add(row)
    db.session.flush()


def find_call(call_id: UUID) -> AiCallRow | None:
    return db.session.get(AiCallRow, call_id)


def lock_call(call_id: UUID) -> AiCallRow | None:
    return db.session.get(AiCallRow, call_id, with_for_update=True, populate_existing=True)


def lock_pending_calls(user_id: UUID, created_before: datetime) -> list[AiCallRow]:
    query = select(AiCallRow).filter_by(user_id=user_id, status="pending")
    query = query.where(AiCallRow.created_at < created_before).with_for_update(skip_locked=True)
    return list(db.session.scalars(query))


def list_calls(
    user_id: UUID,
    trip_id: UUID,
    kind: CallKind,
    limit: int,
    status: CallStatus | None = None,
    before: AiCallRow | None = None,
) -> list[AiCallRow]:
    """Newest first."""
    query = select(AiCallRow).filter_by(user_id=user_id, trip_id=trip_id, kind=kind)
    if status:
        query = query.filter_by(status=status)
    if before:
        query = query.where(
            tuple_(AiCallRow.created_at, AiCallRow.id) < (before.created_at, before.id)
        )
    query = query.order_by(AiCallRow.created_at.desc(), AiCallRow.id.desc()).limit(limit)
    return list(db.session.scalars(query))


def delete_finished_calls(user_id: UUID, trip_id: UUID, kind: CallKind, before: datetime) -> None:
    db.session.execute(
        delete(AiCallRow)
        .filter_by(user_id=user_id, trip_id=trip_id, kind=kind)
        .where(AiCallRow.status != "pending", AiCallRow.created_at < before)
    )
