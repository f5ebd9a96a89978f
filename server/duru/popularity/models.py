from sqlalchemy import ARRAY, CheckConstraint, SmallInteger, Text
from sqlalchemy.orm import Mapped, mapped_column

from duru.core.database import Base


class PastTripRow(Base):
    """An imported trip of the earlier product. The arrays are in travel order."""

    __tablename__ = "past_trips"
    __table_args__ = (
        CheckConstraint("cardinality(city_ids) = cardinality(nights)", name="stop_count"),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    # The account's id in the earlier product, as in `users.auth_id`.
    auth_id: Mapped[str] = mapped_column(index=True)
    city_ids: Mapped[list[str]] = mapped_column(ARRAY(Text))
    nights: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))


class PopularityRow(Base):
    """The latest aggregate, as one row. Each process keeps a parsed copy of `document`."""

    __tablename__ = "popularity"

    id: Mapped[int] = mapped_column(primary_key=True)
    document: Mapped[str]
