"""The aggregated figures in memory, and the classic routes that stand in for missing ones."""

from collections import Counter, defaultdict
from dataclasses import dataclass, field
from functools import lru_cache
from itertools import pairwise

from duru.catalog.snapshot import Catalog

# A figure from fewer accounts is neither shown nor used. An account counts once in each figure.
MIN_TRAVELLER_COUNT = 20


@dataclass(frozen=True)
class CityFigures:
    traveller_count: int
    average_nights: float
    # The travellers who continue from this city to another.
    onward_traveller_count: int
    # Next city id to traveller count, most chosen first.
    next_stop_counts: dict[str, int]


@dataclass(frozen=True, eq=False)
class Popularity:
    """`cities` holds those with at least MIN_TRAVELLER_COUNT travellers, most chosen first."""

    traveller_count: int = 0
    cities: dict[str, CityFigures] = field(default_factory=dict)

    def get_next_stop_shares(self, city_id: str) -> dict[str, float]:
        """Empty unless at least MIN_TRAVELLER_COUNT travellers continue from `city_id`."""
        figures = self.cities.get(city_id)
        if figures is None or figures.onward_traveller_count < MIN_TRAVELLER_COUNT:
            return {}
        return {
            next_city_id: count / figures.onward_traveller_count
            for next_city_id, count in figures.next_stop_counts.items()
        }


def get_classic_next_stop_shares(catalog: Catalog, city_id: str) -> dict[str, float]:
    """The neighbours of `city_id` in the classic routes, most frequent first."""
    counts = _count_classic_neighbours(catalog).get(city_id, Counter())
    return {next_city_id: count / counts.total() for next_city_id, count in counts.most_common()}


@lru_cache(maxsize=1)
def _count_classic_neighbours(catalog: Catalog) -> dict[str, Counter[str]]:
    counts = defaultdict(Counter)
    # A classic route is travelled in either direction.
    for route in catalog.classic_routes.values():
        for first, second in pairwise(route.stops):
            counts[first][second] += 1
            counts[second][first] += 1
    return dict(counts)
