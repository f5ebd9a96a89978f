from uuid import UUID

from sqlalchemy import ColumnElement, Text, and_, bindparam, cast, delete, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.dialects.postgresql import insert as upsert

from duru.bookings.models import ChecklistItemRow, SegmentRow, TicketFileRow
from duru.bookings.records import BookingRecords, SegmentRecord
from duru.bookings.schemas import ChecklistItemContent
from duru.core.database import Base, db
from duru.core.storage import delete_dependent_files, delete_files
from duru.quotes.models import QuoteRow
from duru.quotes.repository import NEWEST_FIRST


def _aggregate_rows(model: type[Base], order_column: str) -> ColumnElement:
    table = Base.metadata.tables[model.__tablename__]
    rows = func.json_agg(aggregate_order_by(table.table_valued(), table.c[order_column]))
    query = select(func.coalesce(rows, func.json_build_array())).select_from(table)
    return query.where(table.c.trip_id == bindparam("trip_id")).scalar_subquery()


QUOTE_CHOICE_QUERY = (
    select(QuoteRow.selection.concat(func.jsonb_build_object("quoteId", QuoteRow.id)))
    .where(QuoteRow.trip_id == bindparam("trip_id"), QuoteRow.status == "ready")
    .order_by(*NEWEST_FIRST)
    .limit(1)
)
RECORDS_DOCUMENT = func.json_build_object(
    *("segments", _aggregate_rows(SegmentRow, "id")),
    *("files", _aggregate_rows(TicketFileRow, "created_at")),
    *("checklistItems", _aggregate_rows(ChecklistItemRow, "created_at")),
    *("quoteChoice", QUOTE_CHOICE_QUERY.scalar_subquery()),
)
RECORDS_QUERY = select(cast(RECORDS_DOCUMENT, Text))


def get_records(trip_id: UUID) -> BookingRecords:
    """One round trip to the database, because every read of a trip makes it."""
    result = db.session.connection().execute(RECORDS_QUERY, {"trip_id": trip_id})
    return BookingRecords.model_validate_json(result.scalar_one())


def save_segment(trip_id: UUID, record: SegmentRecord) -> None:
    content = record.content.model_dump(mode="json")
    _upsert_row(SegmentRow, dict(record) | {"trip_id": trip_id, "content": content})


def delete_segment(trip_id: UUID, segment_id: UUID) -> None:
    condition = and_(SegmentRow.trip_id == trip_id, SegmentRow.id == segment_id)
    delete_dependent_files(SegmentRow, condition)
    db.session.execute(delete(SegmentRow).where(condition))


def add_file(row: TicketFileRow) -> None:
    db.session.add(row)
    db.session.flush()


def find_file(trip_id: UUID, segment_id: UUID, file_id: UUID) -> TicketFileRow | None:
    return db.session.get(TicketFileRow, (trip_id, segment_id, file_id))


def delete_file(row: TicketFileRow) -> None:
    delete_files([row.storage_key])
    db.session.delete(row)


def save_checklist_item(trip_id: UUID, item_id: UUID, item: ChecklistItemContent) -> None:
    values = {"trip_id": trip_id, "id": item_id, "text": item.text, "is_done": item.is_done}
    _upsert_row(ChecklistItemRow, values)


def delete_checklist_item(trip_id: UUID, item_id: UUID) -> None:
    db.session.execute(delete(ChecklistItemRow).filter_by(trip_id=trip_id, id=item_id))


def _upsert_row(model: type[Base], values: dict[str, object]) -> None:
    statement = upsert(model).values(values)
    db.session.execute(
        statement.on_conflict_do_update(index_elements=["trip_id", "id"], set_=values)
    )
