"""Loads the catalog into the database and serves the loaded snapshot."""

import threading
from collections.abc import Iterable
from pathlib import Path

from cachetools import LRUCache, TTLCache, cached

from duru.catalog import repository
from duru.catalog.city import City
from duru.catalog.files import compute_digest, read_catalog
from duru.catalog.place import Place
from duru.catalog.snapshot import Catalog
from duru.catalog.yaml_files import CatalogError
from duru.core.errors import NotFoundError

DIGEST_CHECK_INTERVAL_SECONDS = 30


def load_catalog(directory: Path) -> bool:
    """Store the catalog in `directory`. Return False if it is the one already stored."""
    repository.lock_release()
    if compute_digest(directory) == repository.find_digest():
        return False
    catalog = read_catalog(directory)
    _check_no_city_removed(catalog)
    repository.replace_catalog(catalog)
    get_catalog.cache_clear()
    return True


@cached(TTLCache(maxsize=1, ttl=DIGEST_CHECK_INTERVAL_SECONDS), lock=threading.Lock())
def get_catalog() -> Catalog:
    return _parse_stored_catalog(repository.find_digest())


def get_city(city_id: str) -> City:
    if city := get_catalog().cities.get(city_id):
        return city
    raise NotFoundError(f"No city has id {city_id!r}.")


def find_places(place_ids: Iterable[str]) -> dict[str, Place]:
    """Look up `place_ids`, retired places included. An unknown id is left out."""
    current_places = get_catalog().places
    requested_ids = set(place_ids)
    places = {key: current_places[key] for key in requested_ids if key in current_places}
    if missing_ids := requested_ids - places.keys():
        places |= {place.id: place for place in repository.list_places(missing_ids)}
    return places


@cached(LRUCache(maxsize=1), condition=threading.Condition())
def _parse_stored_catalog(digest: str | None) -> Catalog:
    """`digest` is only the cache key."""
    if catalog := repository.find_catalog():
        return catalog
    raise RuntimeError("The database holds no catalog. Run `flask catalog load`.")


def _check_no_city_removed(catalog: Catalog) -> None:
    if removed_ids := sorted(repository.list_city_ids() - catalog.cities.keys()):
        cause = "saved trips refer to city ids, so a loaded city cannot be removed or renamed"
        raise CatalogError([f"cities: {city_id!r} is missing: {cause}" for city_id in removed_ids])
