from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

# Exceeds the cost of any path that avoids it.
FORBIDDEN_COST = 1_000_000


@dataclass(frozen=True)
class PathProblem:
    """`costs` is symmetric. A path also pays `start_costs[first]` and `end_costs[last]`."""

    costs: NDArray[np.int64]
    start_costs: NDArray[np.int64]
    end_costs: NDArray[np.int64]

    @property
    def node_count(self) -> int:
        return len(self.costs)

    def get_cost(self, order: Sequence[int]) -> int:
        inner_cost = self.costs[order[:-1], order[1:]].sum()
        return int(self.start_costs[order[0]] + inner_cost + self.end_costs[order[-1]])


@dataclass(frozen=True)
class PathSolution:
    order: list[int]
    is_optimal: bool
