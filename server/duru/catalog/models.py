from typing import Any

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from duru.core.database import Base


class CatalogRelease(Base):
    """The loaded catalog, as one row. Each process keeps a parsed copy of `document`."""

    __tablename__ = "catalog_releases"

    digest: Mapped[str] = mapped_column(primary_key=True)
    document: Mapped[str]


class PlaceRow(Base):
    """Every place ever loaded, so that a trip's reference outlives the place's guide entry."""

    __tablename__ = "places"

    id: Mapped[str] = mapped_column(primary_key=True)
    document: Mapped[dict[str, Any]] = mapped_column(JSONB)
    is_retired: Mapped[bool]
