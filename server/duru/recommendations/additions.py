"""Suggests cities for the spare nights of a route."""

from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray

from duru.recommendations.picks import Picks
from duru.recommendations.profile import TravellerProfile, get_appeals
from duru.recommendations.schemas import SuggestedCity
from duru.routing.graph import TravelGraph

SUGGESTED_CITY_COUNT = 3
# A detour of this length cancels an appeal of 1.
DETOUR_SCALE_MINUTES = 360
MAX_DETOUR_MINUTES = 420
MAX_DETOUR_MINUTES_PER_NIGHT = 240


def suggest_additions(
    profile: TravellerProfile,
    graph: TravelGraph,
    picks: Picks,
    city_ids: Sequence[str],
    spare_nights: int,
) -> list[SuggestedCity]:
    """Rank by appeal and by how often travellers go there next, less the detour."""
    if spare_nights == 0:
        return []
    detour_minutes = _get_detour_minutes(graph, picks, city_ids)
    next_stop_shares = np.zeros(len(graph.city_ids))
    for city_id in city_ids:
        shares = profile.get_next_stop_shares(city_id)
        np.maximum.at(next_stop_shares, graph.get_indexes(shares), list(shares.values()))
    scores = get_appeals(profile) + next_stop_shares - detour_minutes / DETOUR_SCALE_MINUTES

    suggestions = []
    max_minutes = min(MAX_DETOUR_MINUTES, MAX_DETOUR_MINUTES_PER_NIGHT * spare_nights)
    reachable_indexes = np.flatnonzero(detour_minutes <= max_minutes)
    for index in reachable_indexes[np.argsort(-scores[reachable_indexes], kind="stable")]:
        city_id = graph.city_ids[index]
        if city_id not in picks.city_ids and profile.get_min_nights(city_id) <= spare_nights:
            nights = min(round(profile.get_usual_nights(city_id)), spare_nights)
            minutes = max(int(detour_minutes[index]), 0)
            suggestions.append(
                SuggestedCity(city_id=city_id, nights=nights, detour_minutes=minutes)
            )
            if len(suggestions) == SUGGESTED_CITY_COUNT:
                break
    return suggestions


def _get_detour_minutes(
    graph: TravelGraph, picks: Picks, city_ids: Sequence[str]
) -> NDArray[np.int32]:
    """For every city, the least travel in Europe that adding it to the route costs."""
    indexes = graph.get_indexes(city_ids)
    minutes = graph.minutes[indexes]
    leg_minutes = graph.minutes[indexes[:-1], indexes[1:]]
    return np.vstack(
        [
            minutes[:-1] + minutes[1:] - leg_minutes[:, None],
            # Past a fixed end, the traveller has to come back for the flight.
            minutes[0] * (2 if picks.is_first_fixed else 1),
            minutes[-1] * (2 if picks.is_last_fixed else 1),
        ]
    ).min(axis=0)
