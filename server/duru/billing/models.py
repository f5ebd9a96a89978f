import datetime as dt
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from duru.billing.products import Plan
from duru.billing.stores import StoreName
from duru.core.database import Base
from duru.core.schemas import Pack


class EntitlementRow(Base):
    """One store purchase, with all its renewals."""

    __tablename__ = "entitlements"
    __table_args__ = (UniqueConstraint("store", "purchase_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    store: Mapped[StoreName] = mapped_column(Text)
    purchase_id: Mapped[str]
    product_id: Mapped[str]
    pack: Mapped[Pack] = mapped_column(Text)
    plan: Mapped[Plan] = mapped_column(Text)
    starts_at: Mapped[dt.datetime]
    ends_at: Mapped[dt.datetime] = mapped_column(index=True)
    is_cancelled: Mapped[bool]
    is_in_grace_period: Mapped[bool]
    verified_at: Mapped[dt.datetime]


class UsageCounterRow(Base):
    """A user's attempts on one date in Seoul."""

    __tablename__ = "usage_counters"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    quotes: Mapped[int] = mapped_column(server_default="0")
    ai_calls: Mapped[int] = mapped_column(server_default="0")


class FreeQuoteReservationRow(Base):
    """The free quote that is being prepared."""

    __tablename__ = "free_quote_reservations"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    quote_id: Mapped[UUID]
    expires_at: Mapped[dt.datetime]
