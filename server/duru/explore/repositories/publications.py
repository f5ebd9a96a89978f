from collections.abc import Sequence
from functools import cache
from uuid import UUID

from sqlalchemy import Row, RowMapping, TextClause, delete, text, update
from sqlalchemy.dialects.postgresql import insert as upsert

from duru.core.database import db
from duru.explore.cursors import parse_cursor
from duru.explore.models import LikeRow, PublicationRow
from duru.explore.repositories.conditions import IS_TRIP_VISIBLE, build_comment_condition
from duru.explore.schemas import FeedQuery, FeedSort

EXCERPT_LENGTH = 120

CARD_COLUMNS = f"""
    trips.id, title, companions, days, to_char(start_date, 'YYYY-MM') AS month, quote, quoted_route,
    coalesce(published_at, now()) AS published_at,
    coalesce(like_count, 0) AS like_count,
    owner_id IS NOT DISTINCT FROM :viewer_id AS is_own,
    (SELECT display_name FROM users WHERE id = owner_id) AS author_name,
    (SELECT count(*) > 0 FROM likes WHERE trip_id = trips.id AND user_id = :viewer_id) AS is_liked,
    (
        SELECT json_agg(json_build_object('cityId', city_id, 'nights', nights) ORDER BY position)
        FROM stops WHERE trip_id = trips.id
    ) AS stops,
    (
        SELECT count(*) FROM comments
        WHERE trip_id = trips.id AND {build_comment_condition("comments")}
    ) AS comment_count,
    (
        SELECT json_build_object(
            'author_name', (SELECT display_name FROM users WHERE id = author_id),
            'excerpt', left(text, {EXCERPT_LENGTH}),
            'reply_excerpt', (
                SELECT left(text, {EXCERPT_LENGTH}) FROM comments AS replies
                WHERE parent_id = comments.id AND author_id = owner_id
                ORDER BY created_at LIMIT 1
            )
        )
        FROM comments
        WHERE trip_id = trips.id AND parent_id IS NULL AND {build_comment_condition("comments")}
        ORDER BY created_at DESC LIMIT 1
    ) AS latest_comment
"""
CARD_QUERY = text(f"""
    SELECT {CARD_COLUMNS} FROM trips LEFT JOIN publications ON trip_id = trips.id
    WHERE trips.id = :trip_id
""")
VISIBLE_TRIP_QUERY = text(f"""
    SELECT id, owner_id, title FROM trips JOIN publications ON trip_id = trips.id
    WHERE id = :trip_id AND {IS_TRIP_VISIBLE}
""")

SORT_COLUMNS: dict[FeedSort, tuple[str, ...]] = {
    "newest": ("published_at", "trip_id"),
    "mostLiked": ("like_count", "published_at", "trip_id"),
}
CONDITION_BY_FILTER = {
    "city_id": "EXISTS (SELECT FROM stops WHERE trip_id = trips.id AND city_id = :city_id)",
    "companions": "companions = :companions",
    "min_days": "days >= :min_days",
    "max_days": "days <= :max_days",
}


def list_cards(query: FeedQuery, viewer_id: UUID | None, limit: int) -> Sequence[RowMapping]:
    filters = query.model_dump(include=set(CONDITION_BY_FILTER), exclude_none=True, by_alias=False)
    position = parse_cursor(query.cursor)._asdict() if query.cursor else {}
    statement = _build_feed_statement(query.sort, tuple(filters), bool(position), limit)
    parameters = filters | position | {"viewer_id": viewer_id}
    return db.session.connection().execute(statement, parameters).mappings().all()


def get_card(trip_id: UUID, viewer_id: UUID | None) -> RowMapping:
    """Without a visibility check, so that it also serves the preview."""
    parameters = {"trip_id": trip_id, "viewer_id": viewer_id}
    return db.session.execute(CARD_QUERY, parameters).mappings().one()


def find_visible_trip(trip_id: UUID, viewer_id: UUID | None) -> Row | None:
    parameters = {"trip_id": trip_id, "viewer_id": viewer_id}
    return db.session.execute(VISIBLE_TRIP_QUERY, parameters).first()


def find_publication(trip_id: UUID) -> PublicationRow | None:
    return db.session.get(PublicationRow, trip_id)


def add_publication(row: PublicationRow) -> None:
    db.session.add(row)
    db.session.flush()


def insert_like(trip_id: UUID, user_id: UUID) -> None:
    statement = upsert(LikeRow).values(trip_id=trip_id, user_id=user_id).on_conflict_do_nothing()
    _add_to_like_counts(db.session.scalars(statement.returning(LikeRow.trip_id)).all(), 1)


def delete_likes(**column_values: UUID) -> None:
    statement = delete(LikeRow).filter_by(**column_values).returning(LikeRow.trip_id)
    _add_to_like_counts(db.session.scalars(statement).all(), -1)


def _add_to_like_counts(trip_ids: Sequence[UUID], change: int) -> None:
    statement = update(PublicationRow).where(PublicationRow.trip_id.in_(trip_ids))
    db.session.execute(statement.values(like_count=PublicationRow.like_count + change))


@cache
def _build_feed_statement(
    sort: FeedSort, filter_names: tuple[str, ...], has_cursor: bool, limit: int
) -> TextClause:
    """Only constants are interpolated. The caller's values are bound as parameters."""
    names = SORT_COLUMNS[sort]
    columns = [f"publications.{name}" for name in names]
    conditions = [IS_TRIP_VISIBLE, *(CONDITION_BY_FILTER[name] for name in filter_names)]
    if has_cursor:
        conditions.append(f"({', '.join(columns)}) < ({', '.join(f':{name}' for name in names)})")
    return text(f"""
        SELECT {CARD_COLUMNS} FROM publications JOIN trips ON trips.id = trip_id
        WHERE {" AND ".join(conditions)}
        ORDER BY {", ".join(f"{column} DESC" for column in columns)} LIMIT {limit}
    """)
