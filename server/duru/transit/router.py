"""Chooses between walking and riding for two points of a city."""

from typing import NamedTuple

import numpy as np

from duru.catalog.transit import CityTransit
from duru.core.geo import Located, get_distance_km
from duru.transit.graph import WALK_COST_PER_METER, TransitGraph
from duru.transit.schemas import TransitLeg, TransitStep
from duru.transit.stations import StationIndex
from duru.transit.walking import DEFAULT_DETOUR_FACTOR, WalkModel, build_walk_step

# A walk up to this length is never replaced by a ride.
SHORT_WALK_METERS = 900
MAX_WALK_METERS = 3200
MAX_STATION_WALK_METERS = 2000
# A shorter walk to or from a station is not worth a step.
MIN_STEP_METERS = 30


class Ride(NamedTuple):
    cost: float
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
            duration_minutes=sum(step.duration_minutes for step in steps) if steps else None,
            walk_meters=sum(step.walk_meters for step in steps),
            distance_meters=round(get_distance_km(origin, destination) * 1000),
            steps=tuple(steps),
        )

    def _find_steps(self, origin: Located, destination: Located) -> list[TransitStep]:
        walk_meters = self._find_walk_meters(origin, destination)
        return [] if walk_meters is None else [build_walk_step(walk_meters)]

    def _find_walk_meters(self, origin: Located, destination: Located) -> float | None:
        model = self._walk_model
        meters = model.get_meters(origin, destination)
        is_same_island = model.find_island_index(origin) == model.find_island_index(destination)
        return meters if is_same_island and meters <= MAX_WALK_METERS else None


class TransitRouter(WalkRouter):
    def __init__(self, transit: CityTransit) -> None:
        detour_factor = transit.detour_factor or DEFAULT_DETOUR_FACTOR
        super().__init__(WalkModel(detour_factor, tuple(transit.islands.values())))
        self._stations = StationIndex(transit.stations, self._walk_model)
        self._graph = TransitGraph(transit, self._stations, self._walk_model)

    def _find_steps(self, origin: Located, destination: Located) -> list[TransitStep]:
        walk_meters = self._find_walk_meters(origin, destination)
        if walk_meters is not None and walk_meters <= SHORT_WALK_METERS:
            return [build_walk_step(walk_meters)]
        ride = self._find_ride(origin, destination)
        if ride and (walk_meters is None or ride.cost < walk_meters * WALK_COST_PER_METER):
            return self._list_ride_steps(ride)
        return [] if walk_meters is None else [build_walk_step(walk_meters)]

    def _find_ride(self, origin: Located, destination: Located) -> Ride | None:
        """The cheapest of all pairs of a station near `origin` and one near `destination`."""
        access = self._stations.find_nearby(origin, MAX_STATION_WALK_METERS)
        egress = self._stations.find_nearby(destination, MAX_STATION_WALK_METERS)
        costs = self._graph.costs[access.indexes][:, egress.indexes]
        if not costs.size:
            return None
        costs += np.add.outer(access.walk_meters, egress.walk_meters) * WALK_COST_PER_METER
        row, column = divmod(int(costs.argmin()), len(egress.indexes))
        if costs.item(row, column) == np.inf:
            return None
        return Ride(
            cost=costs.item(row, column),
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
