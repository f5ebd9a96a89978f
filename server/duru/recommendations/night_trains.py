"""The overnight legs of a route whose dates are still open."""

from collections.abc import Sequence
from itertools import pairwise

from duru.core.schemas import Companions
from duru.recommendations.profile import TravellerProfile
from duru.routing.legs import find_leg, list_leg_options
from duru.routing.ordering import TravelPeriod

# A night connection is clearly better than a daytime leg of at least this length.
MIN_REPLACED_LEG_MINUTES: dict[Companions, int] = {
    "solo": 450,
    "friends": 450,
    "couple": 540,
    "family": 600,
}
MAX_NIGHT_LEG_MINUTES = 960


def count_overnight_legs(period: TravelPeriod, city_ids: Sequence[str]) -> int:
    """The legs that are overnight by default, in any month of `period`."""
    return sum(_is_overnight(period, *pair) for pair in pairwise(city_ids))


def select_night_connections(
    profile: TravellerProfile, period: TravelPeriod, city_ids: Sequence[str], max_count: int
) -> dict[int, str]:
    """Leg index to the night connection that replaces it, for the longest daytime legs."""
    pairs = list(pairwise(city_ids))
    leg_minutes = [period.graph.get_minutes(*pair) for pair in pairs]
    connection_ids = {}
    for index in sorted(range(len(pairs)), key=lambda index: -leg_minutes[index]):
        is_long = leg_minutes[index] >= MIN_REPLACED_LEG_MINUTES[profile.companions]
        if not is_long or len(connection_ids) == max_count:
            break
        if connection_id := _find_night_connection(period, *pairs[index]):
            connection_ids[index] = connection_id
    return connection_ids


def _is_overnight(period: TravelPeriod, from_city_id: str, to_city_id: str) -> bool:
    return any(
        find_leg(graph, from_city_id, to_city_id).is_overnight for graph in period.monthly_graphs
    )


def _find_night_connection(period: TravelPeriod, from_city_id: str, to_city_id: str) -> str | None:
    """A night train or ferry that runs in every month of `period`, for a daytime leg."""
    if _is_overnight(period, from_city_id, to_city_id):
        return None
    for leg in list_leg_options(period.graph, from_city_id, to_city_id):
        is_suitable = (
            leg.is_overnight
            and leg.mode != "bus"
            and leg.door_to_door_minutes <= MAX_NIGHT_LEG_MINUTES
        )
        if is_suitable and all(
            find_leg(graph, from_city_id, to_city_id, leg.connection_id).is_overnight
            for graph in period.monthly_graphs
        ):
            return leg.connection_id
    return None
