"""The backup and restore commands of docs/operations.md."""

import subprocess

import psycopg
from psycopg import sql

from dev.database import add_database_suffix, create_database
from duru.core.database import db


def read_all_rows(database_url):
    with psycopg.connect(database_url) as connection:
        return {
            name: connection.execute(
                sql.SQL("SELECT md5(t::text) FROM {} t ORDER BY 1").format(sql.Identifier(name))
            ).fetchall()
            for name in [*db.metadata.tables, "alembic_version"]
        }


def test_restored_database_equals_the_original(settings, user, trip, create_day_item, tmp_path):
    create_day_item(user, trip, note="체스키크룸로프")
    dump_path = tmp_path / "duru.dump"
    restored_url = add_database_suffix(settings.database_url, "restored")
    create_database(restored_url, replace=True)

    subprocess.run(
        ["pg_dump", "--format=custom", f"--file={dump_path}", settings.database_url], check=True
    )
    subprocess.run(["pg_restore", "--no-owner", f"--dbname={restored_url}", dump_path], check=True)

    assert read_all_rows(restored_url) == read_all_rows(settings.database_url)
