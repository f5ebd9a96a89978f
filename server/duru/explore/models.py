from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, false, func, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from duru.core.database import Base
from duru.explore.schemas import ReportReason, Resolution


class PublicationRow(Base):
    """Kept while the trip is private, so that its likes and comments return with it."""

    __tablename__ = "publications"
    __table_args__ = (
        CheckConstraint("like_count >= 0", name="like_count"),
        Index("ix_publications_newest", "published_at", "trip_id"),
        Index("ix_publications_most_liked", "like_count", "published_at", "trip_id"),
    )

    trip_id: Mapped[UUID] = mapped_column(
        ForeignKey("trips.id", ondelete="CASCADE"), primary_key=True
    )
    published_at: Mapped[datetime]
    like_count: Mapped[int] = mapped_column(server_default="0")
    # A `SharedQuote`, and the `PublicRoute` that it priced.
    quote: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    quoted_route: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    is_removed: Mapped[bool] = mapped_column(server_default=false())


class LikeRow(Base):
    __tablename__ = "likes"

    trip_id: Mapped[UUID] = mapped_column(
        ForeignKey("publications.trip_id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class CommentRow(Base):
    """Deleting a comment erases its author and text, and keeps the row for its replies."""

    __tablename__ = "comments"
    __table_args__ = (
        CheckConstraint("(author_id IS NULL) = (text IS NULL)", name="erasure"),
        Index("ix_comments_trip_id_created_at", "trip_id", "created_at", "id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    trip_id: Mapped[UUID] = mapped_column(ForeignKey("publications.trip_id", ondelete="CASCADE"))
    author_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # Always the first comment of the thread.
    parent_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("comments.id", ondelete="CASCADE"), index=True
    )
    text: Mapped[str | None]
    created_at: Mapped[datetime]


class BlockRow(Base):
    __tablename__ = "blocks"
    __table_args__ = (CheckConstraint("blocker_id <> blocked_id", name="two_users"),)

    blocker_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    blocked_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class ReportRow(Base):
    __tablename__ = "reports"
    __table_args__ = (
        CheckConstraint("reason IN ('spam', 'abuse', 'privacy', 'other')", name="reason"),
        CheckConstraint("resolution IN ('dismissed', 'removed')", name="resolution"),
        Index(
            "uq_reports_open",
            "trip_id",
            "comment_id",
            "reporter_id",
            unique=True,
            postgresql_nulls_not_distinct=True,
            postgresql_where=text("resolution IS NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    reporter_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    trip_id: Mapped[UUID] = mapped_column(
        ForeignKey("publications.trip_id", ondelete="CASCADE"), index=True
    )
    # Null for a report of the trip itself.
    comment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("comments.id", ondelete="CASCADE"), index=True
    )
    reason: Mapped[ReportReason] = mapped_column(Text)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    resolution: Mapped[Resolution | None] = mapped_column(Text)
