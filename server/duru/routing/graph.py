"""All-pairs shortest journeys between cities, by Dijkstra's algorithm."""

import threading
from collections import defaultdict
from collections.abc import Iterable, Sequence
from itertools import pairwise

import numpy as np
from cachetools import LRUCache, cached
from numpy.typing import NDArray
from scipy.sparse.csgraph import dijkstra

from duru.catalog.snapshot import Catalog
from duru.routing.rides import RideEdge, is_in_season, list_ride_edges

# Between the accommodation and the station, both ends together.
LOCAL_ACCESS_MINUTES = 30

# Penalties decide which journey a traveller prefers. They never appear in a duration.
CHANGE_PENALTY_MINUTES = 15
FLIGHT_PENALTY_MINUTES = 60
BUS_PENALTY_RATE = 0.1
NIGHT_PENALTY_MINUTES = 720
OUT_OF_SEASON_PENALTY_MINUTES = 10_000

# An edge's weight is `cost * COST_SCALE + minutes`. One search then yields both sums, and of two
# journeys of equal cost it takes the faster, which keeps the minutes symmetric.
COST_SCALE = 100_000


class TravelGraph:
    """The preferred journey between every two cities in `month`.

    `minutes` (door to door) and `costs` (with penalties) are symmetric matrices, indexed by
    `city_indexes`.
    """

    def __init__(self, catalog: Catalog, month: int) -> None:
        self.catalog = catalog
        self.month = month
        self.city_ids = list(catalog.cities)
        self.city_indexes = {city_id: index for index, city_id in enumerate(self.city_ids)}
        self._edges_by_pair = _group_edges(catalog)
        self._overnight_edges = [
            edge for edges in self._edges_by_pair.values() for edge in edges if edge.is_overnight
        ]
        self._overnight_origins = np.array(
            self.get_indexes(edge.from_city_id for edge in self._overnight_edges), int
        )
        self._overnight_destinations = np.array(
            self.get_indexes(edge.to_city_id for edge in self._overnight_edges), int
        )

        weights = np.zeros((len(self.city_ids), len(self.city_ids)))
        for (from_id, to_id), edges in self._edges_by_pair.items():
            position = self.city_indexes[from_id], self.city_indexes[to_id]
            weights[position] = min(map(self.get_weight, edges))
        distances, self._predecessors = dijkstra(weights, return_predecessors=True)

        distances[np.isinf(distances)] = COST_SCALE**2 - 1
        costs, minutes = np.divmod(distances.astype(np.int64), COST_SCALE)
        self.costs, self.minutes = costs.astype(np.int32), minutes.astype(np.int32)
        self.minutes[self.minutes > 0] += LOCAL_ACCESS_MINUTES

    def get_indexes(self, city_ids: Iterable[str]) -> list[int]:
        return [self.city_indexes[city_id] for city_id in city_ids]

    def get_minutes(self, from_city_id: str, to_city_id: str) -> int:
        return int(self.minutes[self.city_indexes[from_city_id], self.city_indexes[to_city_id]])

    def get_minutes_matrix(self, city_ids: Sequence[str]) -> NDArray[np.int64]:
        indexes = self.get_indexes(city_ids)
        return self.minutes[np.ix_(indexes, indexes)].astype(np.int64)

    def get_weight(self, edge: RideEdge) -> int:
        cost = edge.total_minutes + CHANGE_PENALTY_MINUTES
        if edge.connection.mode == "flight":
            cost += FLIGHT_PENALTY_MINUTES
        if edge.connection.mode == "bus":
            cost += round(edge.minutes * BUS_PENALTY_RATE)
        if edge.is_at_night:
            cost += NIGHT_PENALTY_MINUTES
        if not is_in_season(edge.connection.months, self.month):
            cost += OUT_OF_SEASON_PENALTY_MINUTES
        return cost * COST_SCALE + edge.total_minutes

    def list_direct_edges(self, from_city_id: str, to_city_id: str) -> list[RideEdge]:
        """The rides between the two cities, the preferred one first."""
        return sorted(self._edges_by_pair.get((from_city_id, to_city_id), []), key=self.get_weight)

    def list_nearby_overnight_edges(
        self, from_city_id: str, to_city_id: str, max_feeder_minutes: int
    ) -> list[RideEdge]:
        """The overnight rides that need some travel, up to the limit, before or after them."""
        source, target = self.get_indexes([from_city_id, to_city_id])
        feeder_minutes = (
            self.minutes[source, self._overnight_origins]
            + self.minutes[target, self._overnight_destinations]
        )
        is_nearby = (feeder_minutes > 0) & (feeder_minutes <= max_feeder_minutes)
        return [self._overnight_edges[index] for index in np.flatnonzero(is_nearby)]

    def find_path(self, from_city_id: str, to_city_id: str) -> list[RideEdge]:
        source, target = self.get_indexes([from_city_id, to_city_id])
        if source != target and self._predecessors[source, target] < 0:
            raise ValueError(f"no connection from {from_city_id} to {to_city_id}")
        indexes = [target]
        while indexes[-1] != source:
            indexes.append(self._predecessors[source, indexes[-1]])
        city_ids = [self.city_ids[index] for index in reversed(indexes)]
        return [self.list_direct_edges(*pair)[0] for pair in pairwise(city_ids)]


@cached(LRUCache(maxsize=12), condition=threading.Condition())
def get_graph(catalog: Catalog, month: int) -> TravelGraph:
    return TravelGraph(catalog, month)


@cached(LRUCache(maxsize=1), condition=threading.Condition())
def _group_edges(catalog: Catalog) -> dict[tuple[str, str], list[RideEdge]]:
    edges_by_pair = defaultdict(list)
    for edge in list_ride_edges(catalog):
        edges_by_pair[edge.from_city_id, edge.to_city_id].append(edge)
    return dict(edges_by_pair)
