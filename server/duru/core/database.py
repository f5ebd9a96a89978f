"""The SQLAlchemy session, with one transaction per request."""

from collections.abc import Callable, Iterable, Sequence
from datetime import datetime
from pathlib import Path
from typing import ClassVar, cast

from flask import Flask, Response
from flask_sqlalchemy import SQLAlchemy
from psycopg import Connection, sql
from sqlalchemy import URL, DateTime, MetaData, Text, event, make_url
from sqlalchemy.orm import DeclarativeBase, Session

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
COMMIT_CALLBACKS_KEY = "commit_callbacks"
# The timeouts turn an unreachable database into a 503 before the app gives up at 20 s.
ENGINE_OPTIONS = {
    "pool_pre_ping": True,
    "pool_timeout": 10,
    "connect_args": {"connect_timeout": 5, "tcp_user_timeout": 10_000},
    "hide_parameters": True,
}


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s_%(referred_table_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar = {str: Text, datetime: DateTime(timezone=True)}


db = SQLAlchemy(metadata=Base.metadata)


def parse_database_url(database_url: str) -> URL:
    """Select psycopg 3 for `database_url`, whichever PostgreSQL scheme it uses."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def init_database(app: Flask, database_url: str) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = parse_database_url(database_url)
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = ENGINE_OPTIONS
    db.init_app(app)
    app.after_request(_end_transaction)


def init_migrations(app: Flask) -> None:
    # Imported here, so that a job worker does not load Alembic.
    from flask_migrate import Migrate

    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))


def run_after_commit(callback: Callable[[], object]) -> None:
    """Run `callback` once the current transaction commits; a rollback discards it."""
    # Without an open transaction, a rollback would fire no event to discard the callback.
    db.session.connection()
    db.session.info.setdefault(COMMIT_CALLBACKS_KEY, []).append(callback)


def copy_rows(table_name: str, rows: Iterable[Sequence[object]]) -> None:
    """Stream `rows`, with values in the table's column order, through PostgreSQL's COPY."""
    statement = sql.SQL("COPY {} FROM STDIN").format(sql.Identifier(table_name))
    connection = cast(Connection, db.session.connection().connection.driver_connection)
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            copy.write_row(row)


def _end_transaction(response: Response) -> Response:
    if response.status_code < 400:
        db.session.commit()
    else:
        db.session.rollback()
    return response


@event.listens_for(Session, "after_commit")
def _run_commit_callbacks(session: Session) -> None:
    if not session.in_nested_transaction():
        for callback in session.info.pop(COMMIT_CALLBACKS_KEY, []):
            callback()


@event.listens_for(Session, "after_rollback")
def _discard_commit_callbacks(session: Session) -> None:
    if not session.in_nested_transaction():
        session.info.pop(COMMIT_CALLBACKS_KEY, None)
