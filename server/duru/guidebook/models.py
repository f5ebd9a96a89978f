from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from duru.core.database import Base
from duru.core.schemas import Language
from duru.core.storage import STORAGE_KEY_INFO
from duru.guidebook.schemas import GuidebookStatus


class GuidebookRow(Base):
    """The latest render of a trip in one language, and the file of the last one that succeeded."""

    __tablename__ = "guidebooks"
    __table_args__ = (
        CheckConstraint("status IN ('pending', 'ready', 'failed')", name="status"),
        CheckConstraint("status <> 'ready' OR storage_key IS NOT NULL", name="storage_key"),
    )

    trip_id: Mapped[UUID] = mapped_column(
        ForeignKey("trips.id", ondelete="CASCADE"), primary_key=True
    )
    language: Mapped[Language] = mapped_column(Text, primary_key=True)
    render_id: Mapped[UUID] = mapped_column(unique=True)
    requested_at: Mapped[datetime]
    status: Mapped[GuidebookStatus] = mapped_column(Text)

    storage_key: Mapped[str | None] = mapped_column(info=STORAGE_KEY_INFO)
    file_id: Mapped[UUID | None]
    file_name: Mapped[str | None]
    trip_version: Mapped[int | None]
    rendered_at: Mapped[datetime | None]
    page_count: Mapped[int | None]
    size_bytes: Mapped[int | None]
