"""Distances on the Earth's surface."""

from math import asin, cos, radians, sin, sqrt
from typing import Protocol

EARTH_RADIUS_KM = 6371.0


class Located(Protocol):
    @property
    def lat(self) -> float: ...

    @property
    def lng(self) -> float: ...


def get_distance_km(origin: Located, destination: Located) -> float:
    """Great-circle distance, by the haversine formula."""
    lat_term = sin(radians(destination.lat - origin.lat) / 2) ** 2
    lng_term = sin(radians(destination.lng - origin.lng) / 2) ** 2
    haversine = lat_term + cos(radians(origin.lat)) * cos(radians(destination.lat)) * lng_term
    return 2 * EARTH_RADIUS_KM * asin(sqrt(haversine))
