from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, ForeignKeyConstraint, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from duru.core.database import Base
from duru.core.storage import STORAGE_KEY_INFO


class SegmentRow(Base):
    """A segment that was added by hand, or a derived one that someone has edited."""

    __tablename__ = "segments"

    trip_id: Mapped[UUID] = mapped_column(
        ForeignKey("trips.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    content: Mapped[dict[str, Any]] = mapped_column(JSONB)
    is_derived: Mapped[bool]
    # The day that a hand-added segment moves with. No foreign key: a segment outlives its stop.
    stop_id: Mapped[UUID | None]
    day_offset: Mapped[int]
    paid_krw: Mapped[int | None] = mapped_column(BigInteger)


class TicketFileRow(Base):
    __tablename__ = "ticket_files"
    __table_args__ = (
        ForeignKeyConstraint(
            ["trip_id", "segment_id"], ["segments.trip_id", "segments.id"], ondelete="CASCADE"
        ),
    )

    trip_id: Mapped[UUID] = mapped_column(primary_key=True)
    segment_id: Mapped[UUID] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    uploader_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    storage_key: Mapped[str] = mapped_column(info=STORAGE_KEY_INFO)
    name: Mapped[str]
    media_type: Mapped[str]
    size_bytes: Mapped[int]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class ChecklistItemRow(Base):
    """A traveller's own item, or the tick of a derived one, whose `text` is empty."""

    __tablename__ = "checklist_items"

    trip_id: Mapped[UUID] = mapped_column(
        ForeignKey("trips.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    text: Mapped[str]
    is_done: Mapped[bool]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
