"""The travel minutes between the points of one city, for searches that ask for many."""

from collections.abc import Callable, Sequence

from duru.core.geo import Located
from duru.itinerary.durations import estimate_leg_minutes
from duru.itinerary.visit_order import Visit, VisitProblem
from duru.transit.service import find_leg

GetTravelMinutes = Callable[[Located, Located], int]


def cache_travel_minutes(city_id: str) -> GetTravelMinutes:
    """A leg takes about as long in both directions, which halves the searches."""
    minutes_by_ends: dict[tuple[float, ...], int] = {}

    def get_travel_minutes(start: Located, end: Located) -> int:
        key = (start.lat, start.lng, end.lat, end.lng)
        minutes = minutes_by_ends.get(key)
        if minutes is None:
            is_same_point = key[:2] == key[2:]
            leg = find_leg(city_id, start, end)
            minutes = 0 if is_same_point else estimate_leg_minutes(leg, start, end)
            minutes_by_ends[key] = minutes_by_ends[key[2:] + key[:2]] = minutes
        return minutes

    return get_travel_minutes


def build_visit_problem(
    get_travel_minutes: GetTravelMinutes,
    visits: Sequence[Visit],
    locations: Sequence[Located],
    origin: Located | None,
    destination: Located | None,
) -> VisitProblem:
    """`locations[i]` is that of `visits[i]`. An unknown `origin` or `destination` costs 0."""

    def list_minutes_from(start: Located | None) -> list[int]:
        return [get_travel_minutes(start, end) if start else 0 for end in locations]

    return VisitProblem(
        visits=visits,
        travel_minutes=[list_minutes_from(location) for location in locations],
        origin_minutes=list_minutes_from(origin),
        destination_minutes=[
            get_travel_minutes(start, destination) if destination else 0 for start in locations
        ],
    )
