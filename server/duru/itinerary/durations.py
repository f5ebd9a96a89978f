"""The minutes that planning assumes for a visit or a local leg."""

from duru.core.geo import Located
from duru.itinerary.schemas import DayItem, OwnDayPlace
from duru.transit.schemas import TransitLeg

OWN_PLACE_VISIT_MINUTES = 60
DAY_TRIP_VISIT_MINUTES = 240
# A leg without transit data: reaching a stop and waiting, then the ride at 60 km/h.
UNKNOWN_LEG_BASE_MINUTES = 30
UNKNOWN_LEG_METERS_PER_MINUTE = 1000


def get_visit_minutes(item: DayItem) -> int:
    if item.place:
        return item.place.visit_minutes
    if item.own_place:
        is_day_trip = item.own_place.day_trip_minutes is not None
        return DAY_TRIP_VISIT_MINUTES if is_day_trip else OWN_PLACE_VISIT_MINUTES
    return 0


def estimate_leg_minutes(leg: TransitLeg, *ends: Located) -> int:
    """A leg without a duration takes a day trip's own minutes, if one is among its `ends`."""
    if leg.duration_minutes is not None:
        return leg.duration_minutes
    for end in ends:
        if isinstance(end, OwnDayPlace) and end.day_trip_minutes:
            return end.day_trip_minutes
    return UNKNOWN_LEG_BASE_MINUTES + leg.distance_meters // UNKNOWN_LEG_METERS_PER_MINUTE
