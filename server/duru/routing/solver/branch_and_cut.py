"""Branch-and-cut on the Dantzig-Fulkerson-Johnson formulation of the travelling salesman problem.

The path becomes a tour through two more nodes, a start and an end, whose shared edge is forced.
"""

import heapq
import math
import threading
import time
from itertools import count

import numpy as np
from highspy import Highs, HighsModelStatus
from numpy.typing import NDArray

from duru.routing.solver.problem import PathProblem
from duru.routing.solver.subtours import TOLERANCE, Edge, find_subtours, list_neighbours

# Edge index to the value, 0 or 1, that a branch fixes it at.
FixedEdges = dict[int, int]


class ThreadState(threading.local):
    """Creating a solver takes a third as long as a small solve, so each thread keeps one."""

    def __init__(self) -> None:
        self.highs = Highs()
        self.highs.setOptionValue("output_flag", False)
        self.highs.setOptionValue("presolve", "off")


_thread_state = ThreadState()


def solve_branch_and_cut(problem: PathProblem, timeout_seconds: float) -> list[int]:
    """Search the branches in order of their lower bound. Raise TimeoutError past the timeout."""
    deadline = time.monotonic() + timeout_seconds
    relaxation = TourRelaxation(_build_tour_costs(problem))
    # The last edge joins the start and the end.
    root: FixedEdges = {len(relaxation.edge_costs) - 1: 1}
    # Of two branches with equal bounds, the newer goes first.
    tie_breakers = count(step=-1)
    branches = [(0, next(tie_breakers), root)]
    best_cost, best_edges = math.inf, []

    while branches and branches[0][0] < best_cost:
        if time.monotonic() >= deadline:
            raise TimeoutError(f"no proven optimum within timeout_seconds={timeout_seconds}")
        _, _, fixed_edges = heapq.heappop(branches)
        values = relaxation.solve(fixed_edges, best_cost)
        if values is None:
            continue
        bound = relaxation.get_bound()
        fractions = np.minimum(values, 1 - values)
        if fractions.max() < TOLERANCE:
            best_cost, best_edges = bound, list(relaxation.get_edge_values(values))
            continue
        edge_index = int((fractions * (relaxation.edge_costs + 1)).argmax())
        for value in (0, 1):
            heapq.heappush(branches, (bound, next(tie_breakers), fixed_edges | {edge_index: value}))
    return _trace_path(problem.node_count, best_edges)


class TourRelaxation:
    """The linear program, with one variable per edge. Each solve starts from the last basis."""

    def __init__(self, costs: NDArray[np.int64]) -> None:
        self.node_count = len(costs)
        self.first_nodes, self.second_nodes = np.triu_indices(self.node_count, 1)
        self.edge_costs = costs[self.first_nodes, self.second_nodes].astype(float)
        self._fixed_edges: FixedEdges = {}
        self._highs = _thread_state.highs
        self._highs.clearModel()

        # Every node has degree 2.
        degrees = np.full(self.node_count, 2.0)
        no_indexes = np.empty(0, np.int32)
        self._highs.addRows(
            self.node_count, degrees, degrees, 0, no_indexes, no_indexes, np.empty(0)
        )
        edge_count = len(self.edge_costs)
        self._highs.addCols(
            edge_count,
            self.edge_costs,
            np.zeros(edge_count),
            np.ones(edge_count),
            2 * edge_count,
            np.arange(0, 2 * edge_count, 2, dtype=np.int32),
            np.column_stack([self.first_nodes, self.second_nodes]).ravel().astype(np.int32),
            np.ones(2 * edge_count),
        )

    def solve(self, fixed_edges: FixedEdges, cutoff: float) -> NDArray[np.float64] | None:
        """Edge values without a subtour, or None if no such solution costs less than `cutoff`."""
        self._fix_edges(fixed_edges)
        while True:
            self._highs.run()
            if self._highs.getModelStatus() != HighsModelStatus.kOptimal:
                return None
            if self.get_bound() >= cutoff:
                return None
            values = np.array(self._highs.getSolution().col_value)
            subtours = find_subtours(self.node_count, self.get_edge_values(values))
            if not subtours:
                return values
            for nodes in subtours:
                self._eliminate_subtour(nodes)

    def get_bound(self) -> int:
        """The last solution's cost, rounded up because every tour's cost is an integer."""
        return math.ceil(self._highs.getObjectiveValue() - TOLERANCE)

    def get_edge_values(self, values: NDArray[np.float64]) -> dict[Edge, float]:
        used = np.flatnonzero(values > TOLERANCE)
        edges = zip(self.first_nodes[used].tolist(), self.second_nodes[used].tolist(), strict=True)
        return dict(zip(edges, values[used].tolist(), strict=True))

    def _fix_edges(self, fixed_edges: FixedEdges) -> None:
        for edge_index in self._fixed_edges.keys() - fixed_edges.keys():
            self._highs.changeColBounds(edge_index, 0, 1)
        for edge_index, value in fixed_edges.items() - self._fixed_edges.items():
            self._highs.changeColBounds(edge_index, value, value)
        self._fixed_edges = fixed_edges

    def _eliminate_subtour(self, nodes: list[int]) -> None:
        """Allow at most `size - 1` edges within `nodes` or, if it is smaller, its complement."""
        is_inside = np.zeros(self.node_count, bool)
        is_inside[nodes] = True
        if 2 * len(nodes) > self.node_count:
            is_inside = ~is_inside
        edges = np.flatnonzero(is_inside[self.first_nodes] & is_inside[self.second_nodes])
        size = int(is_inside.sum())
        self._highs.addRow(0, size - 1, len(edges), edges.astype(np.int32), np.ones(len(edges)))


def _build_tour_costs(problem: PathProblem) -> NDArray[np.int64]:
    """The upper triangle of the costs between the nodes, the start and the end."""
    start, end = problem.node_count, problem.node_count + 1
    costs = np.zeros((end + 1, end + 1), np.int64)
    costs[:start, :start] = problem.costs
    costs[:start, start] = problem.start_costs
    costs[:start, end] = problem.end_costs
    return costs


def _trace_path(node_count: int, tour_edges: list[Edge]) -> list[int]:
    neighbours = list_neighbours(node_count + 2, tour_edges)
    start, end = node_count, node_count + 1
    tour = [end, start]
    while len(tour) < node_count + 2:
        (next_node,) = neighbours[tour[-1]] - {tour[-2]}
        tour.append(next_node)
    return tour[2:]
