"""How much a city appeals to given travellers, and how long they would stay."""

import math
from dataclasses import dataclass
from functools import lru_cache

import numpy as np
from numpy.typing import NDArray

from duru.catalog.city import City
from duru.catalog.snapshot import Catalog
from duru.core.schemas import Companions
from duru.popularity.figures import Popularity, get_classic_next_stop_shares

# Fame is 1 at the top rank and one half at this rank.
HALF_FAME_RANK = 40
SEASON_APPEAL = 0.15
COMPANIONS_APPEAL = 0.15
# The weight of past trips against the catalog's rank and usual nights.
HISTORY_WEIGHT = 0.6


@dataclass(frozen=True)
class TravellerProfile:
    catalog: Catalog
    popularity: Popularity
    companions: Companions
    month: int
    is_family: bool
    flight_only_city_ids: frozenset[str] = frozenset()

    @property
    def shortest_stay_nights(self) -> int:
        """Families avoid one-night stops."""
        return 2 if self.is_family else 1

    def get_min_nights(self, city_id: str) -> int:
        """The shortest overnight stay in the city."""
        if city_id in self.flight_only_city_ids:
            return self.shortest_stay_nights
        return max(self.catalog.cities[city_id].nights.min, self.shortest_stay_nights)

    def get_usual_nights(self, city_id: str) -> float:
        nights = self.catalog.cities[city_id].nights.usual
        if figures := self.popularity.cities.get(city_id):
            nights = _blend_with_history(nights, figures.average_nights)
        return max(nights, self.get_min_nights(city_id))

    def get_max_nights(self, city_id: str) -> int:
        max_nights = self.catalog.cities[city_id].nights.max
        return max(max_nights, math.ceil(self.get_usual_nights(city_id)))

    def get_next_stop_shares(self, city_id: str) -> dict[str, float]:
        shares = self.popularity.get_next_stop_shares(city_id)
        return shares or get_classic_next_stop_shares(self.catalog, city_id)


@lru_cache(maxsize=128)
def get_appeals(profile: TravellerProfile) -> NDArray[np.float64]:
    """A score from 0 to 1.3 for each city, in the catalog's order."""
    return np.array([_get_appeal(profile, city) for city in profile.catalog.cities.values()])


def _get_appeal(profile: TravellerProfile, city: City) -> float:
    fame = HALF_FAME_RANK / (HALF_FAME_RANK + city.rank - 1)
    if figures := profile.popularity.cities.get(city.id):
        top_figures = next(iter(profile.popularity.cities.values()))
        fame = _blend_with_history(
            fame, math.sqrt(figures.traveller_count / top_figures.traveller_count)
        )
    return (
        fame
        + SEASON_APPEAL * (profile.month in city.best_months)
        + COMPANIONS_APPEAL * (profile.companions in city.suits)
    )


def _blend_with_history(catalog_value: float, history_value: float) -> float:
    return (1 - HISTORY_WEIGHT) * catalog_value + HISTORY_WEIGHT * history_value
