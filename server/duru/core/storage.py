"""Files under random keys, in a directory that every web and worker process mounts."""

import re
import secrets
from collections.abc import Iterable
from functools import partial
from pathlib import Path

from duru.core.database import run_after_commit
from duru.core.settings import get_settings

STORAGE_KEY = re.compile(r"[0-9a-f]{32}")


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
