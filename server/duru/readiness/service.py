from functools import cache

from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from redis import Redis, RedisError

from duru.catalog.repository import find_digest
from duru.catalog.service import get_catalog
from duru.core.database import MIGRATIONS_DIRECTORY, db
from duru.core.errors import UnavailableError
from duru.core.settings import get_settings
from duru.readiness.caches import build_caches

REDIS_TIMEOUT_SECONDS = 2


def check_readiness() -> None:
    """Raise UnavailableError, naming the cause, or leave the catalog's caches built."""
    _check_migrations()
    if find_digest() is None:
        raise UnavailableError("The database holds no catalog. Run `flask catalog load`.")
    _check_redis()
    build_caches(get_catalog())


def _check_migrations() -> None:
    revision = MigrationContext.configure(db.session.connection()).get_current_revision()
    # A revision that this release does not know is a later one, as during a rolling upgrade.
    if revision is None or revision in _list_outdated_revisions():
        raise UnavailableError(f"The database is at revision {revision}. Run `flask db upgrade`.")


@cache
def _list_outdated_revisions() -> set[str]:
    scripts = ScriptDirectory(str(MIGRATIONS_DIRECTORY)).walk_revisions()
    return {script.revision for script in scripts if not script.is_head}


def _check_redis() -> None:
    if redis_url := get_settings().redis_url:
        try:
            with Redis.from_url(redis_url, socket_timeout=REDIS_TIMEOUT_SECONDS) as redis:
                redis.ping()
        except RedisError as error:
            raise UnavailableError("Redis is unreachable at REDIS_URL.") from error
