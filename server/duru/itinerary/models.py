from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from duru.core.database import Base


class DayItemRow(Base):
    __tablename__ = "day_items"
    __table_args__ = (
        CheckConstraint("day_offset >= 0", name="day_offset"),
        CheckConstraint("place_id IS NULL OR own_place IS NULL", name="one_place"),
    )

    trip_id: Mapped[UUID] = mapped_column(
        ForeignKey("trips.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    # No foreign key: an item outlives its stop, as Unscheduled.
    stop_id: Mapped[UUID]
    day_offset: Mapped[int]
    order: Mapped[float]
    place_id: Mapped[str | None] = mapped_column(ForeignKey("places.id"))
    own_place: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    start_time: Mapped[str | None]
    note: Mapped[str]
