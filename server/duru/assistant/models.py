from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from duru.assistant.schemas import CallStatus
from duru.core.database import Base

CallKind = Literal["draft", "chat"]


class AiCallRow(Base):
    """A draft, or a question with its reply. Only `user_id` can read it."""

    __tablename__ = "ai_calls"
    __table_args__ = (
        CheckConstraint("kind IN ('draft', 'chat')", name="kind"),
        CheckConstraint("status IN ('pending', 'ready', 'failed')", name="status"),
        CheckConstraint("(status = 'ready') = (result IS NOT NULL)", name="result"),
        Index("ix_ai_calls_history", "user_id", "trip_id", "kind", "created_at"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    trip_id: Mapped[UUID] = mapped_column(ForeignKey("trips.id", ondelete="CASCADE"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    kind: Mapped[CallKind] = mapped_column(Text)
    # Of the latest attempt, which is the one that the daily limit counted.
    created_at: Mapped[datetime]
    status: Mapped[CallStatus] = mapped_column(Text)
    request: Mapped[dict[str, Any]] = mapped_column(JSONB)
    result: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
