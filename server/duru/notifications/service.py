"""Creates notifications, lists them and marks them read."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement

from duru.accounts.sessions import get_user_room
from duru.core.clock import get_now
from duru.core.sockets import emit_event
from duru.notifications import repository
from duru.notifications.models import NotificationRow
from duru.notifications.schemas import Inbox, Notification, NotificationKind

INBOX_CHANGED_EVENT = "inboxChanged"
MAILED_KINDS: set[NotificationKind] = {"comment", "reply", "plannerMessage"}
MAX_EXCERPT_LENGTH = 140
PAGE_SIZE = 30


def create_notification(
    kind: NotificationKind,
    *,
    user_id: UUID,
    actor_id: UUID,
    trip_id: UUID,
    trip_title: str,
    subject_id: UUID | None = None,
    text: str = "",
) -> None:
    """Notify `user_id`, unless it is `actor_id`. `subject_id` and `text` belong to the comment or
    message; `text` is empty for a message that has only an attachment.
    """
    if user_id != actor_id and repository.insert_notification(
        kind=kind,
        user_id=user_id,
        actor_id=actor_id,
        trip_id=trip_id,
        trip_title=trip_title,
        subject_id=subject_id,
        excerpt=_build_excerpt(text),
        created_at=get_now(),
        is_mail_pending=kind in MAILED_KINDS,
    ):
        _emit_inbox_change([user_id])


def get_inbox(user_id: UUID, cursor: UUID | None) -> Inbox:
    rows = repository.list_notifications(user_id, cursor, PAGE_SIZE + 1)
    return Inbox(
        notifications=[Notification.model_validate(row) for row in rows[:PAGE_SIZE]],
        unread_count=repository.count_unread(user_id),
        next_cursor=rows[PAGE_SIZE - 1].id if len(rows) > PAGE_SIZE else None,
    )


def mark_notification_read(user_id: UUID, notification_id: UUID) -> None:
    _mark_read(user_id, NotificationRow.id == notification_id)


def mark_subject_read(user_id: UUID, subject_id: UUID) -> None:
    _mark_read(user_id, NotificationRow.subject_id == subject_id)


def mark_inbox_read(user_id: UUID) -> None:
    _mark_read(user_id)


def mark_trip_notifications_read(
    user_id: UUID, trip_id: UUID, kinds: Collection[NotificationKind]
) -> None:
    """Call when `user_id` has seen the trip's messages, so that no mail follows."""
    _mark_read(user_id, NotificationRow.trip_id == trip_id, NotificationRow.kind.in_(kinds))


def erase_excerpts(subject_id: UUID) -> None:
    """Call when the comment or message `subject_id` is deleted."""
    _emit_inbox_change(
        repository.update_notifications(
            NotificationRow.subject_id == subject_id, excerpt=None, is_mail_pending=False
        )
    )


def delete_actor_notifications(
    user_id: UUID, actor_id: UUID, kinds: Collection[NotificationKind]
) -> None:
    repository.delete_notifications(
        NotificationRow.user_id == user_id,
        NotificationRow.actor_id == actor_id,
        NotificationRow.kind.in_(kinds),
    )
    _emit_inbox_change([user_id])


def _mark_read(user_id: UUID, *conditions: ColumnElement[bool]) -> None:
    is_unread = (NotificationRow.user_id == user_id) & ~NotificationRow.is_read
    _emit_inbox_change(
        repository.update_notifications(is_unread, *conditions, is_read=True, is_mail_pending=False)
    )


def _emit_inbox_change(user_ids: Collection[UUID]) -> None:
    for user_id in user_ids:
        emit_event(INBOX_CHANGED_EVENT, {}, get_user_room(user_id))


def _build_excerpt(text: str) -> str:
    line = " ".join(text.split())
    return line if len(line) <= MAX_EXCERPT_LENGTH else f"{line[: MAX_EXCERPT_LENGTH - 1]}…"
