from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, Text, func, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from duru.chat.schemas import SenderRole
from duru.core.database import Base
from duru.core.storage import STORAGE_KEY_INFO


class ChatMessageRow(Base):
    __tablename__ = "chat_messages"
    __table_args__ = (
        CheckConstraint("role IN ('user', 'planner')", name="role"),
        CheckConstraint("(attachment IS NULL) = (storage_key IS NULL)", name="attachment"),
        Index("ix_chat_messages_history", "trip_id", "sequence"),
        Index("ix_chat_messages_files", "trip_id", postgresql_where=text("attachment IS NOT NULL")),
    )

    trip_id: Mapped[UUID] = mapped_column(
        ForeignKey("trips.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    # Drawn under the trip's lock, so the messages of one trip commit in this order.
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    role: Mapped[SenderRole] = mapped_column(Text)
    text: Mapped[str] = mapped_column(server_default="")
    # A `ChatAttachment`.
    attachment: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    storage_key: Mapped[str | None] = mapped_column(info=STORAGE_KEY_INFO)
    thumbnail_key: Mapped[str | None] = mapped_column(info=STORAGE_KEY_INFO)
    sent_at: Mapped[datetime] = mapped_column(server_default=func.clock_timestamp())


class ChatReadMarkerRow(Base):
    """The newest message that a participant has seen."""

    __tablename__ = "chat_read_markers"

    trip_id: Mapped[UUID] = mapped_column(
        ForeignKey("trips.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    sequence: Mapped[int] = mapped_column(BigInteger)
