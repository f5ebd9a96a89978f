"""Loads the trips of the provider's earlier product, from one CSV row per stop."""

from collections.abc import Iterator

from pydantic import AliasChoices, BaseModel, Field
from sqlalchemy import text

from duru.catalog.service import get_catalog
from duru.catalog.snapshot import Catalog
from duru.core.csv_import import CsvImportError, CsvSource, read_rows
from duru.core.csv_values import CsvInteger
from duru.core.database import copy_rows, db
from duru.core.trip_limits import MAX_DAYS
from duru.popularity.city_names import find_city_ids

MAX_ID_LENGTH = 200
MAX_STOP_ORDER = 10_000

CREATE_STAGING_TABLE = text("""
    CREATE TEMPORARY TABLE staged_stops (
        line_number integer, trip_id text, auth_id text, stop_order integer, city_id text,
        nights smallint
    ) ON COMMIT DROP
""")
FIND_CONTRADICTION = text("""
    SELECT * FROM (
        SELECT line_number, trip_id, lag(line_number) OVER by_trip AS other_line_number,
            CASE WHEN auth_id <> lag(auth_id) OVER by_trip THEN 'a different auth_id'
                WHEN stop_order = lag(stop_order) OVER by_trip THEN 'the same stop_order'
            END AS cause
        FROM staged_stops
        WINDOW by_trip AS (PARTITION BY trip_id ORDER BY stop_order, line_number)
    ) AS compared WHERE cause IS NOT NULL ORDER BY line_number LIMIT 1
""")
UPSERT_STAGED_TRIPS = text("""
    WITH upserted AS (
        INSERT INTO past_trips (id, auth_id, city_ids, nights)
        SELECT trip_id, min(auth_id), array_agg(city_id ORDER BY stop_order),
            array_agg(nights ORDER BY stop_order)
        FROM staged_stops GROUP BY trip_id
        ON CONFLICT (id) DO UPDATE
        SET auth_id = excluded.auth_id, city_ids = excluded.city_ids, nights = excluded.nights
        RETURNING 1
    ) SELECT count(*) FROM upserted
""")


class PastStopRow(BaseModel):
    trip_id: str = Field(
        max_length=MAX_ID_LENGTH, validation_alias=AliasChoices("trip", "여행번호")
    )
    auth_id: str = Field(
        max_length=MAX_ID_LENGTH, validation_alias=AliasChoices("user_id", "account_id", "회원번호")
    )
    stop_order: CsvInteger = Field(
        ge=0, le=MAX_STOP_ORDER, validation_alias=AliasChoices("order", "순서")
    )
    city: str = Field(max_length=MAX_ID_LENGTH, validation_alias=AliasChoices("city_id", "도시"))
    nights: CsvInteger = Field(ge=0, le=MAX_DAYS, validation_alias=AliasChoices("숙박일수"))


def import_history(source: CsvSource) -> int:
    """Add or replace each trip by its `trip_id`, and return the number of trips."""
    db.session.execute(CREATE_STAGING_TABLE)
    copy_rows("staged_stops", _read_stops(source, get_catalog()))
    if row := db.session.execute(FIND_CONTRADICTION).first():
        cause = f"trip {row.trip_id!r} has {row.cause} on line {row.other_line_number}"
        raise CsvImportError(cause, row.line_number)
    trip_count = db.session.scalars(UPSERT_STAGED_TRIPS).one()
    # The aggregation that follows needs statistics on the new rows for its query plan.
    db.session.execute(text("ANALYZE past_trips"))
    return trip_count


def _read_stops(source: CsvSource, catalog: Catalog) -> Iterator[tuple[object, ...]]:
    for line_number, row in read_rows(source, PastStopRow):
        city_ids = find_city_ids(catalog, row.city)
        if not city_ids:
            raise CsvImportError(f"city {row.city!r} is not in the catalog", line_number)
        if len(city_ids) > 1:
            cause = f"city {row.city!r} is ambiguous; write one of {', '.join(city_ids)}"
            raise CsvImportError(cause, line_number)
        yield line_number, row.trip_id, row.auth_id, row.stop_order, city_ids[0], row.nights
