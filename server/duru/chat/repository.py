from collections.abc import Collection, Sequence
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Row, ScalarSelect, func, insert, select, true, tuple_
from sqlalchemy.dialects.postgresql import insert as upsert
from sqlalchemy.orm import QueryableAttribute

from duru.accounts.models import UserRow
from duru.chat.models import ChatMessageRow, ChatReadMarkerRow
from duru.core.database import db
from duru.trips.models import MemberRow, TripRow

MAX_UNREAD_COUNT = 999
ASSIGNMENT_LOCK_NAME = "planner_assignment"
MESSAGES_QUERY = select(ChatMessageRow.__table__, UserRow.display_name.label("sender_name")).join(
    UserRow, UserRow.id == ChatMessageRow.sender_id
)


def lock_assignments() -> None:
    """Serialise changes of who plans what. Take it before any trip's lock."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(ASSIGNMENT_LOCK_NAME))))


def find_least_busy_planner_id(today: date, excluded_ids: Collection[UUID]) -> UUID | None:
    """Fewest trips that have not ended; on a tie, the one assigned longest ago."""
    query = (
        select(UserRow.id)
        .outerjoin(MemberRow, (MemberRow.user_id == UserRow.id) & (MemberRow.role == "planner"))
        .outerjoin(TripRow, TripRow.id == MemberRow.trip_id)
        .where(UserRow.is_planner, UserRow.id.not_in(excluded_ids))
        .group_by(UserRow.id)
        .order_by(
            func.count().filter(TripRow.start_date + TripRow.days > today),
            func.max(MemberRow.joined_at).nulls_first(),
        )
    )
    return db.session.scalar(query.limit(1))


def list_assigned_trip_ids(planner_id: UUID) -> Sequence[UUID]:
    query = select(MemberRow.trip_id).filter_by(user_id=planner_id, role="planner")
    return db.session.scalars(query.order_by(MemberRow.trip_id)).all()


def insert_message(sender_id: UUID, **columns: object) -> Row:
    sender_name = select(UserRow.display_name).filter_by(id=sender_id).scalar_subquery()
    statement = insert(ChatMessageRow).values(sender_id=sender_id, **columns)
    returned_columns = (*ChatMessageRow.__table__.columns, sender_name.label("sender_name"))
    return db.session.execute(statement.returning(*returned_columns)).one()


def find_message(trip_id: UUID, message_id: UUID) -> Row | None:
    query = MESSAGES_QUERY.where(ChatMessageRow.trip_id == trip_id, ChatMessageRow.id == message_id)
    return db.session.execute(query).first()


def list_messages(trip_id: UUID, before_sequence: int | None, limit: int) -> Sequence[Row]:
    query = MESSAGES_QUERY.where(ChatMessageRow.trip_id == trip_id)
    if before_sequence is not None:
        query = query.where(ChatMessageRow.sequence < before_sequence)
    return db.session.execute(query.order_by(ChatMessageRow.sequence.desc()).limit(limit)).all()


def list_messages_by_key(keys: Collection[tuple[UUID, UUID]]) -> Sequence[Row]:
    """Each key is a trip id and a message id."""
    key_columns = tuple_(ChatMessageRow.trip_id, ChatMessageRow.id)
    return db.session.execute(MESSAGES_QUERY.where(key_columns.in_(keys))).all()


def count_attachments(trip_id: UUID) -> int:
    query = select(func.count()).where(
        ChatMessageRow.trip_id == trip_id, ChatMessageRow.attachment.is_not(None)
    )
    return db.session.scalars(query).one()


def count_unread(trip_id: UUID, user_id: UUID) -> int:
    return db.session.scalars(select(_select_unread_count(trip_id, user_id))).one()


def count_planner_unread(planner_id: UUID) -> int:
    total = func.sum(_select_unread_count(MemberRow.trip_id, planner_id))
    query = select(total).select_from(MemberRow).filter_by(user_id=planner_id, role="planner")
    return int(db.session.scalar(query) or 0)


def advance_read_marker(trip_id: UUID, user_id: UUID, sequence: int) -> None:
    """The marker never moves back, nor past the trip's newest message."""
    newest_seen = select(func.coalesce(func.max(ChatMessageRow.sequence), 0)).where(
        ChatMessageRow.trip_id == trip_id, ChatMessageRow.sequence <= sequence
    )
    statement = upsert(ChatReadMarkerRow).values(
        trip_id=trip_id, user_id=user_id, sequence=newest_seen.scalar_subquery()
    )
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=["trip_id", "user_id"],
            set_={"sequence": statement.excluded.sequence},
            where=ChatReadMarkerRow.sequence < statement.excluded.sequence,
        )
    )


def list_consultations(
    planner_id: UUID, active_before: datetime | None, limit: int
) -> Sequence[Row]:
    last_message = (
        select(ChatMessageRow.id, ChatMessageRow.sent_at)
        .where(ChatMessageRow.trip_id == MemberRow.trip_id)
        .order_by(ChatMessageRow.sequence.desc())
        .limit(1)
        .lateral()
    )
    active_at = func.greatest(last_message.c.sent_at, MemberRow.joined_at)
    query = (
        select(
            MemberRow.trip_id,
            TripRow.title.label("trip_title"),
            UserRow.display_name.label("owner_name"),
            TripRow.start_date,
            TripRow.days,
            _select_unread_count(MemberRow.trip_id, planner_id).label("unread_count"),
            last_message.c.id.label("last_message_id"),
            active_at.label("active_at"),
        )
        .select_from(MemberRow)
        .join(TripRow, TripRow.id == MemberRow.trip_id)
        .join(UserRow, UserRow.id == TripRow.owner_id)
        .outerjoin(last_message, true())
        .where(MemberRow.user_id == planner_id, MemberRow.role == "planner")
    )
    if active_before is not None:
        query = query.where(active_at < active_before)
    return db.session.execute(query.order_by(active_at.desc()).limit(limit)).all()


def _select_unread_count(
    trip_id: UUID | QueryableAttribute[UUID], user_id: UUID
) -> ScalarSelect[int]:
    read_sequence = (
        select(ChatReadMarkerRow.sequence)
        .where(ChatReadMarkerRow.trip_id == trip_id, ChatReadMarkerRow.user_id == user_id)
        .correlate(MemberRow)
    )
    unread = select(ChatMessageRow.sequence).where(
        ChatMessageRow.trip_id == trip_id,
        ChatMessageRow.sequence > func.coalesce(read_sequence.scalar_subquery(), 0),
        ChatMessageRow.sender_id != user_id,
    )
    # The order and the limit make PostgreSQL use the index, whatever the length of the chat.
    unread = unread.order_by(ChatMessageRow.sequence).limit(MAX_UNREAD_COUNT).correlate(MemberRow)
    return select(func.count()).select_from(unread.subquery()).scalar_subquery()
