from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Row, bindparam, delete, func, insert, select, text, update
from sqlalchemy.dialects.postgresql import insert as upsert

from duru.core.database import db
from duru.core.storage import delete_dependent_files
from duru.trips.content import Stop, Trip, TripContent
from duru.trips.models import EditOutcomeRow, MemberRow, StopRow, TripRow
from duru.trips.permissions import Role

# One statement, so that the trip, its stops and its members come from one snapshot.
TRIP_QUERY = text("""
    SELECT id, owner_id, title, companions, party, start_date, days, visibility, kind, version,
        updated_at,
        (SELECT json_agg(stops ORDER BY position) FROM stops WHERE trip_id = trips.id) AS stops,
        (
            SELECT json_agg(
                json_build_object('user_id', user_id, 'role', role, 'display_name', display_name)
                ORDER BY joined_at
            )
            FROM trip_members JOIN users ON users.id = user_id
            WHERE trip_id = trips.id
        ) AS members
    FROM trips
    WHERE id = :trip_id
""").bindparams(bindparam("trip_id"))

# Built once and run without the ORM, because every edit executes them.
IS_THE_TRIP = TripRow.id == bindparam("trip_id")
LOCK_QUERY = select(TripRow.id).where(IS_THE_TRIP).with_for_update(key_share=True)
UPDATE_STATEMENT = update(TripRow).where(IS_THE_TRIP)


def find_trip(trip_id: UUID) -> Trip | None:
    row = db.session.connection().execute(TRIP_QUERY, {"trip_id": trip_id}).first()
    return Trip.model_validate(row._asdict()) if row else None


def lock_trip(trip_id: UUID) -> None:
    db.session.connection().execute(LOCK_QUERY, {"trip_id": trip_id})


def lock_member_trips(user_id: UUID) -> None:
    """In the order of their ids, so that two callers cannot deadlock."""
    query = select(TripRow.id).join(MemberRow).where(MemberRow.user_id == user_id)
    db.session.execute(query.order_by(TripRow.id).with_for_update(key_share=True, of=TripRow))


def list_shared_trip_ids(user_id: UUID) -> Sequence[UUID]:
    """The trips of `user_id` that have another member."""
    trip_ids = select(MemberRow.trip_id).where(MemberRow.user_id == user_id)
    query = select(MemberRow.trip_id).where(
        MemberRow.trip_id.in_(trip_ids), MemberRow.user_id != user_id
    )
    return db.session.scalars(query.distinct()).all()


def list_trip_versions(user_id: UUID) -> Sequence[Row[UUID, int]]:
    query = select(TripRow.id, TripRow.version).join(MemberRow).where(MemberRow.user_id == user_id)
    return db.session.execute(query.order_by(TripRow.start_date, TripRow.id)).all()


def count_owned_trips(user_id: UUID) -> int:
    return db.session.scalars(select(func.count()).where(TripRow.owner_id == user_id)).one()


def insert_trip(trip_id: UUID, owner_id: UUID, content: TripContent) -> bool:
    """Return False, and insert nothing, if `trip_id` is taken."""
    statement = upsert(TripRow).values(id=trip_id, owner_id=owner_id, **_get_columns(content))
    if not db.session.scalar(statement.on_conflict_do_nothing().returning(TripRow.id)):
        return False
    _insert_stops(trip_id, content.stops)
    save_member(trip_id, owner_id, "owner")
    return True


def replace_content(trip_id: UUID, content: TripContent) -> None:
    update_trip(trip_id, **_get_columns(content))
    db.session.execute(delete(StopRow).where(StopRow.trip_id == trip_id))
    _insert_stops(trip_id, content.stops)


def update_trip(trip_id: UUID, **columns: object) -> None:
    db.session.connection().execute(UPDATE_STATEMENT, columns | {"trip_id": trip_id})


def delete_trip(trip_id: UUID) -> None:
    _delete_trips(TripRow.id == trip_id)


def delete_owned_trips(user_id: UUID) -> None:
    _delete_trips(TripRow.owner_id == user_id)


def save_member(trip_id: UUID, user_id: UUID, role: Role) -> None:
    statement = upsert(MemberRow).values(trip_id=trip_id, user_id=user_id, role=role)
    db.session.execute(
        statement.on_conflict_do_update(index_elements=["trip_id", "user_id"], set_={"role": role})
    )


def delete_member(trip_id: UUID, user_id: UUID) -> None:
    db.session.execute(delete(MemberRow).filter_by(trip_id=trip_id, user_id=user_id))


def claim_idempotency_key(
    user_id: UUID, idempotency_key: str, request_line: str
) -> tuple[EditOutcomeRow, bool]:
    """Return the key's row, and whether it is new. Waits for a concurrent claim to end."""
    statement = upsert(EditOutcomeRow).values(
        user_id=user_id, idempotency_key=idempotency_key, request_line=request_line
    )
    if outcome := db.session.scalar(statement.on_conflict_do_nothing().returning(EditOutcomeRow)):
        return outcome, True
    return db.session.get_one(EditOutcomeRow, (user_id, idempotency_key)), False


def _delete_trips(condition: ColumnElement[bool]) -> None:
    delete_dependent_files(TripRow, condition)
    db.session.execute(delete(TripRow).where(condition))


def _get_columns(content: TripContent) -> dict[str, object]:
    return content.model_dump(include=set(TripContent.model_fields) - {"stops"}, by_alias=False)


def _insert_stops(trip_id: UUID, stops: Sequence[Stop]) -> None:
    rows = [
        dict(stop) | {"trip_id": trip_id, "position": position}
        for position, stop in enumerate(stops)
    ]
    db.session.connection().execute(insert(StopRow), rows)
