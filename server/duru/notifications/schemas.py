from datetime import datetime
from typing import Literal
from uuid import UUID

from duru.core.schemas import ApiModel

NotificationKind = Literal["like", "comment", "reply", "companionJoined", "plannerMessage"]


class NotificationPath(ApiModel):
    notification_id: UUID


class InboxQuery(ApiModel):
    cursor: UUID | None = None


class Notification(ApiModel):
    id: UUID
    kind: NotificationKind
    actor_name: str
    trip_id: UUID
    trip_title: str
    # The id of the comment or the message.
    subject_id: UUID | None
    # The start of its text; null once it is deleted.
    excerpt: str | None
    created_at: datetime
    is_read: bool


class Inbox(ApiModel):
    # Newest first.
    notifications: list[Notification]
    unread_count: int
    next_cursor: UUID | None
