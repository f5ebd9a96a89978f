from uuid import UUID

from sqlalchemy import select

from duru.core.database import db
from duru.core.schemas import Language
from duru.guidebook.models import GuidebookRow


def list_guidebooks(trip_id: UUID) -> list[GuidebookRow]:
    query = select(GuidebookRow).filter_by(trip_id=trip_id).order_by(GuidebookRow.language)
    return list(db.session.scalars(query))


def find_guidebook(trip_id: UUID, language: Language) -> GuidebookRow | None:
    return db.session.get(GuidebookRow, (trip_id, language))


def find_pending_guidebook(render_id: UUID) -> GuidebookRow | None:
    query = select(GuidebookRow).filter_by(render_id=render_id, status="pending")
    return db.session.scalar(query.execution_options(populate_existing=True))


def add_guidebook(row: GuidebookRow) -> None:
    db.session.add(row)
