from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Text, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from duru.core.database import Base
from duru.core.schemas import Companions
from duru.trips.content import TripKind, Visibility
from duru.trips.permissions import Role, ShareRole


class TripRow(Base):
    """A table that references `trips` declares an ON DELETE rule: deletion relies on it."""

    __tablename__ = "trips"
    __table_args__ = (
        CheckConstraint("days >= 1", name="days"),
        CheckConstraint("visibility IN ('private', 'public')", name="visibility"),
        CheckConstraint("kind IN ('self', 'consultation')", name="kind"),
        CheckConstraint("share_role IN ('editor', 'viewer')", name="share_role"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    title: Mapped[str]
    companions: Mapped[Companions] = mapped_column(Text)
    party: Mapped[dict[str, Any]] = mapped_column(JSONB)
    start_date: Mapped[date]
    days: Mapped[int]
    visibility: Mapped[Visibility] = mapped_column(Text, server_default="private")
    kind: Mapped[TripKind] = mapped_column(Text, server_default="self")
    share_token: Mapped[str | None] = mapped_column(unique=True)
    share_role: Mapped[ShareRole] = mapped_column(Text, server_default="editor")
    share_page_shows_notes: Mapped[bool] = mapped_column(server_default="false")
    # Grows with every change of the trip or its contents.
    version: Mapped[int] = mapped_column(server_default="0")
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    updated_at: Mapped[datetime] = mapped_column(server_default=func.now())


class StopRow(Base):
    """Rewritten on every save of the route, so other tables hold stop ids without a foreign key."""

    __tablename__ = "stops"
    __table_args__ = (CheckConstraint("nights >= 0", name="nights"),)

    trip_id: Mapped[UUID] = mapped_column(
        ForeignKey("trips.id", ondelete="CASCADE"), primary_key=True
    )
    # 0, 1, 2... in travel order.
    position: Mapped[int] = mapped_column(primary_key=True)
    id: Mapped[UUID]
    city_id: Mapped[str] = mapped_column(index=True)
    nights: Mapped[int]
    outbound_connection_id: Mapped[str | None]


class MemberRow(Base):
    """Everyone with access to a trip, its owner included."""

    __tablename__ = "trip_members"
    __table_args__ = (
        CheckConstraint("role IN ('owner', 'editor', 'viewer', 'planner')", name="role"),
    )

    trip_id: Mapped[UUID] = mapped_column(
        ForeignKey("trips.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    role: Mapped[Role] = mapped_column(Text)
    joined_at: Mapped[datetime] = mapped_column(server_default=func.clock_timestamp())


class EditOutcomeRow(Base):
    """The outcome of the first request that carried an idempotency key."""

    __tablename__ = "edit_outcomes"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    idempotency_key: Mapped[str] = mapped_column(primary_key=True)
    request_line: Mapped[str]
    has_conflict: Mapped[bool] = mapped_column(default=False)
    refusal_status: Mapped[int | None]
    refusal_body: Mapped[str | None]
