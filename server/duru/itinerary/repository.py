from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert as upsert

from duru.core.database import db
from duru.itinerary.models import DayItemRow
from duru.itinerary.schemas import DayItemContent

CONTENT_COLUMNS = [DayItemRow.__table__.c[name] for name in DayItemContent.model_fields]
ITEMS_QUERY = (
    select(DayItemRow.id, *CONTENT_COLUMNS)
    .where(DayItemRow.trip_id == bindparam("trip_id"))
    .order_by(DayItemRow.day_offset, DayItemRow.order, DayItemRow.id)
)


def list_items(trip_id: UUID) -> list[dict[str, Any]]:
    """The id and content columns of each item, read without the ORM."""
    result = db.session.connection().execute(ITEMS_QUERY, {"trip_id": trip_id})
    names = list(result.keys())
    return [dict(zip(names, row, strict=True)) for row in result.all()]


def save_items(trip_id: UUID, items: Mapping[UUID, DayItemContent]) -> None:
    """Insert or replace `items`, which are keyed by id and have an `order`."""
    if not items:
        return
    names = set(DayItemContent.model_fields)
    rows = [
        item.model_dump(include=names, by_alias=False) | {"trip_id": trip_id, "id": item_id}
        for item_id, item in items.items()
    ]
    statement = upsert(DayItemRow)
    changes = {name: statement.excluded[name] for name in DayItemContent.model_fields}
    db.session.connection().execute(
        statement.on_conflict_do_update(index_elements=["trip_id", "id"], set_=changes), rows
    )


def delete_item(trip_id: UUID, item_id: UUID) -> None:
    db.session.execute(delete(DayItemRow).filter_by(trip_id=trip_id, id=item_id))
