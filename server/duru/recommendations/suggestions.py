"""Suggests a well-connected set of cities for a few tastes, by greedy growth from seed cities."""

from collections.abc import Collection

import numpy as np
from numpy.typing import NDArray

from duru.catalog.city import City, Taste
from duru.core.trip_limits import MAX_PICKED_CITY_COUNT
from duru.recommendations.profile import TravellerProfile, get_appeals
from duru.routing.graph import TravelGraph

SEED_COUNT = 12
TASTE_WEIGHT = 1.2
# A city's first taste is what it is known for; each later one counts for this much of the last.
TASTE_DECAY = 0.85
OFF_SEASON_PENALTY = 0.25
# Outside these months and a city's best months, its beach does not match the taste.
BEACH_MONTHS = range(5, 11)
# A leg of this cost cancels a score of 1.
LEG_SCALE_MINUTES = 480
# A closer city is a day trip from the stop already chosen.
MIN_LEG_MINUTES = 115


def suggest_cities(
    profile: TravellerProfile, graph: TravelGraph, tastes: Collection[Taste], night_count: int
) -> list[str]:
    """Cities whose usual stays fit in `night_count`, or one city if none does."""
    cities = list(profile.catalog.cities.values())
    scores = get_appeals(profile) + [_score_match(city, tastes, profile.month) for city in cities]
    nights = np.array([round(profile.get_usual_nights(city.id)) for city in cities])
    seeds = np.argsort(-scores, kind="stable")[:SEED_COUNT]
    candidates = [_grow_set(graph, scores, nights, int(seed), night_count) for seed in seeds]
    _, indexes = max(candidates)
    return [graph.city_ids[index] for index in indexes]


def _score_match(city: City, tastes: Collection[Taste], month: int) -> float:
    has_beach_weather = month in BEACH_MONTHS or month in city.best_months
    matches = [
        TASTE_DECAY**index
        for index, taste in enumerate(city.tastes)
        if taste in tastes and (taste != "beach" or has_beach_weather)
    ]
    taste_score = TASTE_WEIGHT * sum(matches) / max(len(tastes), 1)
    return taste_score - OFF_SEASON_PENALTY * (month not in city.best_months)


def _grow_set(
    graph: TravelGraph,
    scores: NDArray[np.float64],
    nights: NDArray[np.int64],
    seed: int,
    night_count: int,
) -> tuple[float, list[int]]:
    """Add the best city near the set until the nights run out. Return its score and indexes."""
    indexes = [seed]
    total_score = scores[seed] * min(nights[seed], max(night_count, 1))
    while len(indexes) < MAX_PICKED_CITY_COUNT:
        leg_scores = graph.costs[indexes].min(axis=0) / LEG_SCALE_MINUTES
        is_eligible = (
            (graph.minutes[indexes].min(axis=0) >= MIN_LEG_MINUTES)
            & (nights <= night_count - nights[indexes].sum())
            & (scores > leg_scores)
        )
        if not is_eligible.any():
            break
        index = int(np.where(is_eligible, scores - leg_scores, -np.inf).argmax())
        indexes.append(index)
        total_score += scores[index] * nights[index] - leg_scores[index]
    # One night left over lengthens the stay in the seed, so it does not count against the set.
    if nights[indexes].sum() < night_count:
        total_score += scores[seed]
    return float(total_score), indexes
