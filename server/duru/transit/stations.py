"""Finds the stations within a walk of a point."""

from math import cos, radians
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from duru.catalog.transit import Point
from duru.core.geo import EARTH_RADIUS_KM, Located
from duru.transit.walking import WalkModel

METERS_PER_DEGREE = radians(EARTH_RADIUS_KM * 1000)


class NearbyStations(NamedTuple):
    indexes: NDArray[np.intp]
    walk_meters: NDArray[np.float64]


class StationIndex:
    """A station's index is its position in `names`."""

    def __init__(self, stations: dict[str, Point], walk_model: WalkModel) -> None:
        self.names = list(stations)
        self.points = list(stations.values())
        self._walk_model = walk_model
        self._lats, self._lngs = np.array(self.points).T
        island_indexes = [walk_model.find_island_index(point) for point in self.points]
        self._masks_by_island = {
            island_index: np.array([other == island_index for other in island_indexes])
            for island_index in [None, *range(len(walk_model.islands))]
        }

    def find_nearby(self, point: Located, max_walk_meters: float) -> NearbyStations:
        # The equirectangular projection is exact to a metre at walking distances.
        degrees = np.hypot(
            self._lats - point.lat, (self._lngs - point.lng) * cos(radians(point.lat))
        )
        walk_meters = degrees * (METERS_PER_DEGREE * self._walk_model.detour_factor)
        is_same_island = self._masks_by_island[self._walk_model.find_island_index(point)]
        (indexes,) = ((walk_meters <= max_walk_meters) & is_same_island).nonzero()
        return NearbyStations(indexes, walk_meters[indexes])
