from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, false, text
from sqlalchemy.orm import Mapped, mapped_column

from duru.core.database import Base
from duru.notifications.schemas import NotificationKind


class NotificationRow(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        CheckConstraint(
            "kind IN ('like', 'comment', 'reply', 'companionJoined', 'plannerMessage')", name="kind"
        ),
        Index("ix_notifications_inbox", "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("NOT is_read")),
        Index("ix_notifications_mail", "created_at", postgresql_where=text("is_mail_pending")),
        # Liking a trip again does not notify again.
        Index(
            "uq_notifications_like",
            "trip_id",
            "actor_id",
            unique=True,
            postgresql_where=text("kind = 'like'"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    kind: Mapped[NotificationKind] = mapped_column(Text)
    actor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    trip_id: Mapped[UUID] = mapped_column(ForeignKey("trips.id", ondelete="CASCADE"), index=True)
    # A copy, because the recipient may lose access to the trip and its later titles.
    trip_title: Mapped[str]
    subject_id: Mapped[UUID | None] = mapped_column(index=True)
    excerpt: Mapped[str | None]
    created_at: Mapped[datetime]
    is_read: Mapped[bool] = mapped_column(server_default=false())
    is_mail_pending: Mapped[bool]
