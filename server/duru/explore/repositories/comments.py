from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Row, func, select, text, update
from sqlalchemy.dialects.postgresql import insert as upsert

from duru.core.database import db
from duru.explore.models import CommentRow
from duru.explore.repositories.conditions import build_comment_condition

VISIBLE_COMMENTS = f"""
    SELECT comments.*, display_name AS author_name, author_id = owner_id AS is_by_trip_author,
        author_id IS NOT DISTINCT FROM :viewer_id AS is_own
    FROM comments JOIN trips ON trips.id = trip_id JOIN users ON users.id = author_id
    WHERE trip_id = :trip_id AND {build_comment_condition("comments")}
"""
COMMENT_QUERY = text(f"{VISIBLE_COMMENTS} AND comments.id = :comment_id")
THREAD_COMMENTS_QUERY = text(f"""
    {VISIBLE_COMMENTS} AND (comments.id = ANY(:thread_ids) OR parent_id = ANY(:thread_ids))
    ORDER BY comments.created_at, comments.id
""")
THREAD_IDS_QUERY = text(f"""
    SELECT roots.id FROM comments AS roots JOIN trips ON trips.id = roots.trip_id
    WHERE roots.trip_id = :trip_id AND roots.parent_id IS NULL
        AND (
            CAST(:after_id AS uuid) IS NULL
            OR (roots.created_at, roots.id)
                < (SELECT created_at, id FROM comments WHERE id = :after_id)
        )
        AND (
            ({build_comment_condition("roots")})
            OR EXISTS (
                SELECT FROM comments AS replies
                WHERE replies.parent_id = roots.id AND {build_comment_condition("replies")}
            )
        )
    ORDER BY roots.created_at DESC, roots.id DESC LIMIT :limit
""")


def find_visible_comment(trip_id: UUID, comment_id: UUID, viewer_id: UUID | None) -> Row | None:
    parameters = {"trip_id": trip_id, "comment_id": comment_id, "viewer_id": viewer_id}
    return db.session.execute(COMMENT_QUERY, parameters).first()


def list_thread_ids(
    trip_id: UUID, viewer_id: UUID | None, after_id: UUID | None, limit: int
) -> Sequence[UUID]:
    """The threads that hold a visible comment, newest first."""
    parameters = {"trip_id": trip_id, "viewer_id": viewer_id, "after_id": after_id, "limit": limit}
    return db.session.scalars(THREAD_IDS_QUERY, parameters).all()


def list_thread_comments(
    trip_id: UUID, thread_ids: Sequence[UUID], viewer_id: UUID | None
) -> Sequence[Row]:
    parameters = {"trip_id": trip_id, "thread_ids": list(thread_ids), "viewer_id": viewer_id}
    return db.session.execute(THREAD_COMMENTS_QUERY, parameters).all()


def count_replies(thread_id: UUID) -> int:
    query = select(func.count(CommentRow.author_id)).where(CommentRow.parent_id == thread_id)
    return db.session.scalars(query).one()


def insert_comment(**columns: object) -> bool:
    """Return False, and insert nothing, if the id is taken."""
    statement = upsert(CommentRow).values(**columns).on_conflict_do_nothing()
    return db.session.scalar(statement.returning(CommentRow.id)) is not None


def erase_comments(**column_values: UUID) -> None:
    statement = update(CommentRow).filter_by(**column_values)
    db.session.execute(statement.values(author_id=None, text=None))
