from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Row, text, update
from sqlalchemy.dialects.postgresql import insert as upsert

from duru.core.database import db
from duru.explore.models import ReportRow
from duru.explore.schemas import ReportRequest, ResolutionRequest

# Content that is private or deleted stays out of the queue, so staff see only what is public.
QUEUE_QUERY = text("""
    SELECT trips.id AS trip_id, comments.id AS comment_id, title AS trip_title,
        comments.text AS comment_text, display_name AS author_name,
        array_agg(DISTINCT reason) AS reasons, count(*) AS report_count,
        min(reports.created_at) AS first_reported_at
    FROM reports
    JOIN trips ON trips.id = reports.trip_id
    LEFT JOIN comments ON comments.id = comment_id
    JOIN users ON users.id = CASE WHEN comment_id IS NULL THEN owner_id ELSE author_id END
    WHERE resolution IS NULL AND visibility = 'public'
    GROUP BY trips.id, comments.id, users.id
    ORDER BY first_reported_at LIMIT :limit
""")


def insert_report(reporter_id: UUID, request: ReportRequest) -> bool:
    """Return False if `reporter_id` has reported this content before."""
    statement = upsert(ReportRow).values(reporter_id=reporter_id, **dict(request))
    return bool(db.session.scalar(statement.on_conflict_do_nothing().returning(ReportRow.id)))


def list_reported_content(limit: int) -> Sequence[Row]:
    return db.session.execute(QUEUE_QUERY, {"limit": limit}).all()


def resolve_reports(request: ResolutionRequest) -> bool:
    """Return whether the content had an open report."""
    statement = (
        update(ReportRow)
        .filter_by(trip_id=request.trip_id, comment_id=request.comment_id, resolution=None)
        .values(resolution=request.resolution)
    )
    return bool(db.session.scalars(statement.returning(ReportRow.id)).all())
