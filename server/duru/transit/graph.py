"""The cheapest path between every two stations of a city, by Dijkstra's algorithm.

Each station has an entrance node and an exit node. Each hop (one line, from one stop to the next)
has a node too. Edges board (entrance to hop), stay on board (hop to hop), alight (hop to exit)
and transfer (exit to a nearby entrance), so a path from an entrance to an exit holds at least one
ride. A cost is in minutes, plus penalties for what travellers avoid.
"""

from collections.abc import Iterator
from itertools import groupby, pairwise
from typing import NamedTuple

import numpy as np
from scipy.sparse import csr_array
from scipy.sparse.csgraph import dijkstra

from duru.catalog.transit import CityTransit, TransitLine, TransitMode
from duru.transit.schemas import TransitStep
from duru.transit.stations import StationIndex
from duru.transit.walking import WALK_METERS_PER_MINUTE, WalkModel, build_walk_step

# A minute on foot counts as 1.4 minutes on board.
WALK_COST_PER_METER = 1.4 / WALK_METERS_PER_MINUTE
BOARDING_PENALTY = 4
SEPARATE_FARE_PENALTY = 6
MAX_TRANSFER_METERS = 700
# Travellers time their arrival for an infrequent service.
MAX_WAIT_MINUTES = 12
# From the street to the platform and back, or from one platform to another.
STATION_MINUTES: dict[TransitMode, float] = {
    "metro": 2.5,
    "train": 3,
    "tram": 0.5,
    "bus": 0.5,
    "ferry": 1,
    "funicular": 1,
    "cableCar": 2,
}
# SciPy's sparse graphs drop an edge of weight 0.
MIN_EDGE_COST = 1e-6


class Hop(NamedTuple):
    line: TransitLine
    direction: str
    from_station: str
    to_station: str
    minutes: float
    # None at the end of the line.
    next_node: int | None


class TransitGraph:
    """Nodes are numbered entrances first, then exits, then hops."""

    def __init__(self, transit: CityTransit, stations: StationIndex, walk_model: WalkModel) -> None:
        self._stations = stations
        self._walk_model = walk_model
        self._separate_fare_stations = frozenset(transit.separate_fare_stations)
        self._station_count = station_count = len(stations.names)
        self._hops: dict[int, Hop] = {}
        for line in transit.lines:
            self._add_line(line, transit.list_hop_minutes(line))

        node_count = 2 * station_count + len(self._hops)
        sources, targets, costs = zip(*self._generate_edges(), strict=True)
        matrix = csr_array(
            (np.maximum(costs, MIN_EDGE_COST), (sources, targets)),
            shape=(node_count, node_count),
        )
        node_costs, self._predecessors = dijkstra(
            matrix, indices=np.arange(station_count), return_predecessors=True
        )
        # Indexed by boarding and alighting station; infinite where no path exists.
        self.costs = node_costs[:, station_count : 2 * station_count].copy()
        np.fill_diagonal(self.costs, np.inf)

    def list_steps(self, origin_index: int, destination_index: int) -> list[TransitStep]:
        """The rides and transfer walks between two stations whose cost is finite."""
        nodes = [self._station_count + destination_index]
        while nodes[-1] != origin_index:
            nodes.append(self._predecessors.item(origin_index, nodes[-1]))
        nodes.reverse()

        steps = []
        for is_ride, group in groupby(nodes[1:-1], self._hops.__contains__):
            if is_ride:
                hops = [self._hops[node] for node in group]
                steps.append(_build_ride_step(hops, self._separate_fare_stations))
            else:
                exit_node, entrance_node = group
                steps += self._list_transfer_steps(exit_node - self._station_count, entrance_node)
        return steps

    def _add_line(self, line: TransitLine, hop_minutes: list[float]) -> None:
        first_terminus, last_terminus = line.termini or (line.stops[0], line.stops[-1])
        self._add_direction(line, line.stops, hop_minutes, last_terminus)
        if not line.is_one_way:
            self._add_direction(line, line.stops[::-1], hop_minutes[::-1], first_terminus)

    def _add_direction(
        self, line: TransitLine, stops: tuple[str, ...], hop_minutes: list[float], terminus: str
    ) -> None:
        first_node = 2 * self._station_count + len(self._hops)
        next_nodes: list[int | None] = [*range(first_node + 1, first_node + len(hop_minutes))]
        next_nodes.append(first_node if line.is_ring else None)
        for index, (from_station, to_station) in enumerate(pairwise(stops)):
            direction = to_station if line.is_ring else terminus
            self._hops[first_node + index] = Hop(
                line, direction, from_station, to_station, hop_minutes[index], next_nodes[index]
            )

    def _generate_edges(self) -> Iterator[tuple[int, int, float]]:
        station_indexes = {name: index for index, name in enumerate(self._stations.names)}
        for node, hop in self._hops.items():
            yield station_indexes[hop.from_station], node, _get_boarding_cost(hop.line)
            yield node, self._station_count + station_indexes[hop.to_station], hop.minutes
            if hop.next_node is not None:
                yield node, hop.next_node, hop.minutes
        for station_index, point in enumerate(self._stations.points):
            nearby = self._stations.find_nearby(point, MAX_TRANSFER_METERS)
            for other_index, meters in zip(*nearby, strict=True):
                yield self._station_count + station_index, other_index, meters * WALK_COST_PER_METER

    def _list_transfer_steps(self, origin_index: int, destination_index: int) -> list[TransitStep]:
        if origin_index == destination_index:
            return []
        names, points = self._stations.names, self._stations.points
        meters = self._walk_model.get_meters(points[origin_index], points[destination_index])
        return [build_walk_step(meters, names[origin_index], names[destination_index])]


def _get_wait_minutes(line: TransitLine) -> float:
    return STATION_MINUTES[line.mode] + min(line.headway_minutes / 2, MAX_WAIT_MINUTES)


def _get_boarding_cost(line: TransitLine) -> float:
    fare_penalty = SEPARATE_FARE_PENALTY if line.has_separate_fare else 0
    return _get_wait_minutes(line) + BOARDING_PENALTY + fare_penalty


def _build_ride_step(hops: list[Hop], separate_fare_stations: frozenset[str]) -> TransitStep:
    line = hops[0].line
    end_stations = {hops[0].from_station, hops[-1].to_station}
    wait_minutes = round(_get_wait_minutes(line))
    ride_minutes = max(1, round(sum(hop.minutes for hop in hops)))
    return TransitStep(
        mode=line.mode,
        duration_minutes=wait_minutes + ride_minutes,
        from_station=hops[0].from_station,
        to_station=hops[-1].to_station,
        line=line.name,
        colour=line.colour,
        direction=hops[0].direction,
        stop_count=None if line.is_approximate else len(hops),
        wait_minutes=wait_minutes,
        has_separate_fare=line.has_separate_fare or bool(end_stations & separate_fare_stations),
        is_approximate=line.is_approximate,
    )
