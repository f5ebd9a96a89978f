from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from duru.core.database import Base
from duru.quotes.content import QuoteStatus, StayTier


class QuoteRow(Base):
    __tablename__ = "quotes"
    __table_args__ = (
        CheckConstraint("status IN ('pending', 'ready', 'failed')", name="status"),
        CheckConstraint("(status = 'ready') = (content IS NOT NULL)", name="content"),
        Index("ix_quotes_trip_id_created_at", "trip_id", "created_at"),
        Index(
            "uq_quotes_pending", "trip_id", unique=True, postgresql_where=text("status = 'pending'")
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    trip_id: Mapped[UUID] = mapped_column(ForeignKey("trips.id", ondelete="CASCADE"))
    # A quote belongs to its trip, so it outlives the companion who asked for it.
    requester_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime]
    status: Mapped[QuoteStatus] = mapped_column(Text)
    is_free: Mapped[bool]
    route: Mapped[dict[str, Any]] = mapped_column(JSONB)
    content: Mapped[dict[str, Any] | None] = mapped_column(JSONB, deferred=True)
    selection: Mapped[dict[str, Any] | None] = mapped_column(JSONB)
    total_krw: Mapped[int | None] = mapped_column(BigInteger)


class ObservedFareRow(Base):
    """The latest price of one adult's round trip from Incheon on one site."""

    __tablename__ = "observed_fares"

    dest: Mapped[str] = mapped_column(primary_key=True)
    return_from: Mapped[str] = mapped_column(primary_key=True)
    out: Mapped[date] = mapped_column(primary_key=True)
    back: Mapped[date] = mapped_column(primary_key=True)
    airline: Mapped[str] = mapped_column(primary_key=True)
    site: Mapped[str] = mapped_column(primary_key=True)
    price_krw: Mapped[int]
    observed_on: Mapped[date]
    url: Mapped[str | None]


class ObservedRoomRateRow(Base):
    """The latest price of one room for one night on one site."""

    __tablename__ = "observed_room_rates"

    city_id: Mapped[str] = mapped_column(primary_key=True)
    night: Mapped[date] = mapped_column(primary_key=True)
    name: Mapped[str] = mapped_column(primary_key=True)
    guest_count: Mapped[int] = mapped_column(primary_key=True)
    site: Mapped[str] = mapped_column(primary_key=True)
    tier: Mapped[StayTier] = mapped_column(Text)
    price_krw: Mapped[int]
    observed_on: Mapped[date]
    url: Mapped[str | None]
