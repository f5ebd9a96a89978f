from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Row, delete, func, select, tuple_, update
from sqlalchemy.dialects.postgresql import insert as upsert

from duru.accounts.models import UserRow
from duru.core.database import db
from duru.notifications.models import NotificationRow

NOTIFICATIONS_QUERY = (
    select(NotificationRow.__table__, UserRow.display_name.label("actor_name"))
    .join(UserRow, UserRow.id == NotificationRow.actor_id)
    .order_by(NotificationRow.created_at.desc(), NotificationRow.id.desc())
)


def insert_notification(**columns: object) -> bool:
    """Return False, and insert nothing, for a repeated like."""
    statement = upsert(NotificationRow).values(**columns).on_conflict_do_nothing()
    return db.session.scalar(statement.returning(NotificationRow.id)) is not None


def list_notifications(user_id: UUID, after_id: UUID | None, limit: int) -> Sequence[Row]:
    query = NOTIFICATIONS_QUERY.where(NotificationRow.user_id == user_id).limit(limit)
    if after_id:
        sort_key = (NotificationRow.created_at, NotificationRow.id)
        position = select(*sort_key).filter_by(id=after_id, user_id=user_id)
        query = query.where(tuple_(*sort_key) < position.correlate(None).scalar_subquery())
    return db.session.execute(query).all()


def count_unread(user_id: UUID) -> int:
    query = select(func.count()).where(NotificationRow.user_id == user_id, ~NotificationRow.is_read)
    return db.session.scalars(query).one()


def update_notifications(*conditions: ColumnElement[bool], **columns: object) -> set[UUID]:
    """Return the recipients of the rows that matched."""
    statement = update(NotificationRow).where(*conditions).values(**columns)
    return set(db.session.scalars(statement.returning(NotificationRow.user_id)))


def delete_notifications(*conditions: ColumnElement[bool]) -> None:
    db.session.execute(delete(NotificationRow).where(*conditions))


def list_mail_recipient_ids(created_before: datetime) -> Sequence[UUID]:
    query = select(NotificationRow.user_id).where(
        NotificationRow.is_mail_pending, NotificationRow.created_at <= created_before
    )
    return db.session.scalars(query.distinct()).all()


def lock_pending_mail(user_id: UUID) -> Sequence[Row]:
    """Skips the rows that another worker is mailing."""
    query = NOTIFICATIONS_QUERY.where(
        NotificationRow.user_id == user_id, NotificationRow.is_mail_pending
    )
    return db.session.execute(query.with_for_update(of=NotificationRow, skip_locked=True)).all()
