"""Chooses between walking and riding for two points of a city."""

from functools import lru_cache, partial
from typing import NamedTuple

import numpy as np

from duru.catalog.transit import CityTransit, Point
from duru.core.geo import Located, get_distance_km
from duru.transit.graph import WALK_COST_PER_METER, TransitGraph
from duru.transit.schemas import TransitLeg, TransitStep
from duru.transit.stations import StationIndex
from duru.transit.walking import DEFAULT_DETOUR_FACTOR, WalkModel, build_walk_step

# A walk up to this length is never replaced by a ride.
SHORT_WALK_METERS = 900
# A ride replaces a longer walk only if it saves this much.
MIN_SAVED_MINUTES = 2
MAX_WALK_METERS = 3200
MAX_STATION_WALK_METERS = 2000
# A shorter walk to or from a station is not worth a step.
MIN_STEP_METERS = 30
# Ordering a day asks for the legs between all pairs of the same few points.
POINT_CACHE_SIZE = 256


class Ride(NamedTuple):
    boarding_index: int
    alighting_index: int
    access_meters: float
    egress_meters: float


class WalkRouter:
    """For a city without transit data."""

    def __init__(self, walk_model: WalkModel) -> None:
        self._walk_model = walk_model

    def find_leg(self, origin: Located, destination: Located) -> TransitLeg:
        steps = self._find_steps(origin, destination)
        has_ride = any(step.mode != "walk" for step in steps)
        return TransitLeg(
            kind="transit" if has_ride else "walk" if steps else "noData",
            duration_minutes=_sum_minutes(steps) if steps else None,
            walk_meters=sum(step.walk_meters for step in steps),
            distance_meters=round(get_distance_km(origin, destination) * 1000),
            steps=tuple(steps),
        )

    def _find_steps(self, origin: Located, destination: Located) -> list[TransitStep]:
        model = self._walk_model
        meters = model.get_meters(origin, destination)
        is_same_island = model.find_island_index(origin) == model.find_island_index(destination)
        return [build_walk_step(meters)] if is_same_island and meters <= MAX_WALK_METERS else []


class TransitRouter(WalkRouter):
    def __init__(self, transit: CityTransit) -> None:
        detour_factor = transit.detour_factor or DEFAULT_DETOUR_FACTOR
        super().__init__(WalkModel(detour_factor, tuple(transit.islands.values())))
        self._stations = StationIndex(transit.stations, self._walk_model)
        self._graph = TransitGraph(transit, self._stations, self._walk_model)
        self._find_stations = lru_cache(POINT_CACHE_SIZE)(
            partial(self._stations.find_nearby, max_walk_meters=MAX_STATION_WALK_METERS)
        )

    def _find_steps(self, origin: Located, destination: Located) -> list[TransitStep]:
        walk_steps = super()._find_steps(origin, destination)
        if walk_steps and walk_steps[0].walk_meters <= SHORT_WALK_METERS:
            return walk_steps
        ride = self._find_ride(origin, destination)
        if ride is None:
            return walk_steps
        ride_steps = self._list_ride_steps(ride)
        if walk_steps and _sum_minutes(walk_steps) < _sum_minutes(ride_steps) + MIN_SAVED_MINUTES:
            return walk_steps
        return ride_steps

    def _find_ride(self, origin: Located, destination: Located) -> Ride | None:
        """The cheapest of all pairs of a station near `origin` and one near `destination`."""
        access = self._find_stations(Point(origin.lat, origin.lng))
        egress = self._find_stations(Point(destination.lat, destination.lng))
        costs = self._graph.costs.take(access.indexes, axis=0).take(egress.indexes, axis=1)
        if not costs.size:
            return None
        costs += np.add.outer(access.walk_meters, egress.walk_meters) * WALK_COST_PER_METER
        row, column = divmod(int(costs.argmin()), len(egress.indexes))
        if costs.item(row, column) == np.inf:
            return None
        return Ride(
            boarding_index=access.indexes.item(row),
            alighting_index=egress.indexes.item(column),
            access_meters=access.walk_meters.item(row),
            egress_meters=egress.walk_meters.item(column),
        )

    def _list_ride_steps(self, ride: Ride) -> list[TransitStep]:
        steps = self._graph.list_steps(ride.boarding_index, ride.alighting_index)
        if ride.access_meters >= MIN_STEP_METERS:
            steps.insert(0, build_walk_step(ride.access_meters, to_station=steps[0].from_station))
        if ride.egress_meters >= MIN_STEP_METERS:
            steps.append(build_walk_step(ride.egress_meters, from_station=steps[-1].to_station))
        return steps


def _sum_minutes(steps: list[TransitStep]) -> int:
    return sum(step.duration_minutes for step in steps)
