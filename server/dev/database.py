"""Creates and prepares the databases of development, tests and benchmarks."""

import psycopg
from flask import Flask
from flask_migrate import upgrade
from psycopg import sql
from sqlalchemy import make_url

from duru.catalog.files import DATA_DIRECTORY
from duru.catalog.service import load_catalog
from duru.core.database import db


def add_database_suffix(database_url: str, suffix: str) -> str:
    url = make_url(database_url)
    return url.set(database=f"{url.database}_{suffix}").render_as_string(hide_password=False)


def create_database(database_url: str, *, replace: bool = False) -> None:
    """Create the database at `database_url` if it is absent, or with `replace`, anew."""
    url = make_url(database_url).set(drivername="postgresql")
    name = sql.Identifier(url.database or "")
    maintenance_url = url.set(database="postgres").render_as_string(hide_password=False)
    try:
        connection = psycopg.connect(maintenance_url, autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0].rpartition("failed: ")[2]
        raise SystemExit(
            f"Cannot connect to PostgreSQL at {url} ({cause}). Start it, or set DATABASE_URL."
        ) from None
    with connection:
        if replace:
            connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if not connection.execute(query, [url.database]).fetchone():
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(name))


def prepare_database(app: Flask) -> None:
    """Migrate and load the catalog."""
    with app.app_context():
        upgrade()
        load_catalog(DATA_DIRECTORY)
        db.session.commit()
