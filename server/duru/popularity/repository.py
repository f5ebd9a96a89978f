from pydantic import TypeAdapter
from sqlalchemy import delete, insert, select, text

from duru.core.database import db
from duru.popularity.figures import MIN_TRAVELLER_COUNT, CityFigures, Popularity
from duru.popularity.models import PastTripRow, PopularityRow

POPULARITY_JSON = TypeAdapter(Popularity)
STORED_NEXT_STOP_COUNT = 10

# A linked account has one key for its saved and its imported trips.
AGGREGATE_CITIES = text("""
    WITH visits AS MATERIALIZED (
        SELECT coalesce(users.auth_id, users.id::text) AS account_key, city_id, nights,
            lead(city_id) OVER (PARTITION BY trip_id ORDER BY position) AS next_city_id
        FROM stops JOIN trips ON trips.id = trip_id JOIN users ON users.id = owner_id
        UNION ALL
        SELECT auth_id, unnest(city_ids), unnest(nights), unnest(city_ids[2:]) FROM past_trips
    ), cities AS (
        SELECT city_id, count(*) AS traveller_count, avg(nights) AS average_nights,
            count(*) FILTER (WHERE has_next) AS onward_traveller_count
        FROM (
            SELECT city_id, avg(nights::float8) AS nights,
                bool_or(next_city_id <> city_id) AS has_next
            FROM visits GROUP BY city_id, account_key
        ) AS account_cities GROUP BY city_id
    ), pairs AS (
        SELECT city_id, next_city_id, count(*) AS traveller_count,
            row_number() OVER (PARTITION BY city_id ORDER BY count(*) DESC, next_city_id) AS rank
        FROM (
            SELECT DISTINCT city_id, next_city_id, account_key
            FROM visits WHERE next_city_id <> city_id
        ) AS account_pairs GROUP BY city_id, next_city_id
    ), next_stops AS (
        SELECT city_id, json_object_agg(next_city_id, traveller_count ORDER BY rank) AS counts
        FROM pairs WHERE rank <= :next_stop_count GROUP BY city_id
    )
    SELECT cities.*, coalesce(counts, '{}') AS next_stop_counts,
        (SELECT count(*) FROM (SELECT DISTINCT account_key FROM visits) AS accounts) AS total_count
    FROM cities LEFT JOIN next_stops USING (city_id)
    WHERE traveller_count >= :min_traveller_count
    ORDER BY traveller_count DESC, city_id
""")


def lock_popularity() -> None:
    """Serialise aggregations without blocking readers."""
    db.session.execute(text("LOCK TABLE popularity IN EXCLUSIVE MODE"))


def aggregate_trips() -> Popularity:
    parameters = {
        "next_stop_count": STORED_NEXT_STOP_COUNT,
        "min_traveller_count": MIN_TRAVELLER_COUNT,
    }
    rows = db.session.execute(AGGREGATE_CITIES, parameters).all()
    cities = {
        row.city_id: CityFigures(
            row.traveller_count,
            row.average_nights,
            row.onward_traveller_count,
            row.next_stop_counts,
        )
        for row in rows
    }
    return Popularity(traveller_count=rows[0].total_count if rows else 0, cities=cities)


def delete_past_trips(auth_id: str) -> None:
    db.session.execute(delete(PastTripRow).filter_by(auth_id=auth_id))


def find_popularity() -> Popularity | None:
    document = db.session.scalar(select(PopularityRow.document))
    return POPULARITY_JSON.validate_json(document) if document else None


def replace_popularity(popularity: Popularity) -> None:
    document = POPULARITY_JSON.dump_json(popularity).decode()
    db.session.execute(delete(PopularityRow))
    db.session.execute(insert(PopularityRow).values(document=document))
