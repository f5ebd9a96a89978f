"""Files under random keys, in a directory that every web and worker process mounts."""

import re
import secrets
from collections.abc import Iterable, Iterator
from functools import partial
from pathlib import Path

from sqlalchemy import ColumnElement, Table, select, tuple_

from duru.core.database import Base, db, run_after_commit
from duru.core.settings import get_settings

STORAGE_KEY = re.compile(r"[0-9a-f]{32}")
# Marks a column of keys: `mapped_column(info=STORAGE_KEY_INFO)`.
STORAGE_KEY_INFO = {"holds_storage_key": True}


def save_file(content: bytes) -> str:
    """Store `content` and return its key. The caller keeps the key, name and type in its table."""
    key = secrets.token_hex(16)
    path = get_file_path(key)
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_bytes(content)
    return key


def get_file_path(key: str) -> Path:
    if not STORAGE_KEY.fullmatch(key):
        raise ValueError(f"key must be 32 hexadecimal digits, got {key!r}")
    return get_settings().storage_directory.absolute() / key[:2] / key


def delete_files(keys: Iterable[str]) -> None:
    """Remove the files once the current transaction commits; a rollback keeps them."""
    for key in keys:
        run_after_commit(partial(get_file_path(key).unlink, missing_ok=True))


def delete_dependent_files(model: type[Base], condition: ColumnElement[bool]) -> None:
    """Call before deleting rows: removes their files, and those of every row that cascades."""
    root_table = Base.metadata.tables[model.__tablename__]
    for table, row_condition in _walk_cascades(root_table, condition, ancestors=()):
        for column in table.columns:
            if column.info.get("holds_storage_key"):
                query = select(column).where(row_condition, column.is_not(None))
                delete_files(db.session.scalars(query).all())


def _walk_cascades(
    table: Table, condition: ColumnElement[bool], ancestors: tuple[Table, ...]
) -> Iterator[tuple[Table, ColumnElement[bool]]]:
    yield table, condition
    ancestors = (*ancestors, table)
    for child in table.metadata.tables.values():
        for constraint in child.foreign_key_constraints:
            is_cascade = constraint.referred_table is table and constraint.ondelete == "CASCADE"
            if is_cascade and child not in ancestors:
                parent_keys = select(*(key.column for key in constraint.elements)).where(condition)
                child_keys = tuple_(*(key.parent for key in constraint.elements))
                yield from _walk_cascades(child, child_keys.in_(parent_keys), ancestors)
