"""Finds a catalog city by its id or any of its names."""

import unicodedata
from collections import defaultdict
from functools import lru_cache

from duru.catalog.snapshot import Catalog


@lru_cache(maxsize=8192)
def find_city_ids(catalog: Catalog, name: str) -> list[str]:
    """The cities called `name`, ignoring case, accents, spaces and punctuation. An id wins."""
    if name in catalog.cities:
        return [name]
    return _index_names(catalog).get(_normalize_name(name), [])


@lru_cache(maxsize=1)
def _index_names(catalog: Catalog) -> dict[str, list[str]]:
    ids_by_name, ids_by_alias = defaultdict(set), defaultdict(set)
    for city in catalog.cities.values():
        for name in (city.id, city.name, city.name_ko, city.local_name):
            ids_by_name[_normalize_name(name)].add(city.id)
        for alias in city.aliases:
            ids_by_alias[_normalize_name(alias)].add(city.id)
    # One city's name takes priority over another's alias.
    return {name: sorted(ids) for name, ids in (ids_by_alias | ids_by_name).items()}


def _normalize_name(name: str) -> str:
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKD", name.casefold())))
