from collections.abc import Mapping
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.dialects.postgresql import insert as upsert

from duru.core.database import db
from duru.itinerary.days import Day
from duru.itinerary.models import DayItemRow
from duru.itinerary.schemas import DayItemContent

CONTENT_COLUMNS = [DayItemRow.__table__.c[name] for name in DayItemContent.model_fields]
IS_IN_TRIP = DayItemRow.trip_id == bindparam("trip_id")

# Built once and run without the ORM, because every read or edit of a day executes them.
ITEMS_QUERY = (
    select(DayItemRow.id, *CONTENT_COLUMNS)
    .where(IS_IN_TRIP)
    .order_by(DayItemRow.day_offset, DayItemRow.order, DayItemRow.id)
)
ITEM_QUERY = ITEMS_QUERY.where(DayItemRow.id == bindparam("item_id"))
DAY_TOTALS_QUERY = (
    select(DayItemRow.stop_id, DayItemRow.day_offset, func.count(), func.max(DayItemRow.order))
    .where(IS_IN_TRIP, DayItemRow.id != bindparam("excluded_item_id"))
    .group_by(DayItemRow.stop_id, DayItemRow.day_offset)
)
SAVE_STATEMENT = upsert(DayItemRow).on_conflict_do_update(
    index_elements=["trip_id", "id"],
    set_={name: upsert(DayItemRow).excluded[name] for name in DayItemContent.model_fields},
)


class DayTotals(NamedTuple):
    item_count: int
    max_order: float


def list_items(trip_id: UUID) -> list[dict[str, Any]]:
    """The id and content columns of each item, read without the ORM."""
    result = db.session.connection().execute(ITEMS_QUERY, {"trip_id": trip_id})
    names = list(result.keys())
    return [dict(zip(names, row, strict=True)) for row in result.all()]


def find_item(trip_id: UUID, item_id: UUID) -> dict[str, Any] | None:
    parameters = {"trip_id": trip_id, "item_id": item_id}
    row = db.session.connection().execute(ITEM_QUERY, parameters).first()
    return row._asdict() if row else None


def get_day_totals(trip_id: UUID, excluded_item_id: UUID) -> dict[Day, DayTotals]:
    parameters = {"trip_id": trip_id, "excluded_item_id": excluded_item_id}
    rows = db.session.connection().execute(DAY_TOTALS_QUERY, parameters).all()
    return {
        (stop_id, day_offset): DayTotals(item_count, max_order)
        for stop_id, day_offset, item_count, max_order in rows
    }


def save_items(trip_id: UUID, items: Mapping[UUID, DayItemContent]) -> None:
    """Insert or replace `items`, which are keyed by id and have an `order`."""
    if not items:
        return
    names = set(DayItemContent.model_fields)
    rows = [
        item.model_dump(include=names, by_alias=False) | {"trip_id": trip_id, "id": item_id}
        for item_id, item in items.items()
    ]
    db.session.connection().execute(SAVE_STATEMENT, rows)


def delete_item(trip_id: UUID, item_id: UUID) -> None:
    db.session.execute(delete(DayItemRow).filter_by(trip_id=trip_id, id=item_id))
