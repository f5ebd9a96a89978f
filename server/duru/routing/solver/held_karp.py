"""The Held-Karp dynamic program. A set of nodes is a bit mask."""

from functools import cache

import numpy as np
from numpy.typing import NDArray

from duru.routing.solver.problem import PathProblem

States = tuple[NDArray[np.intp], NDArray[np.intp]]


def solve_held_karp(problem: PathProblem) -> list[int]:
    nodes = np.arange(problem.node_count)
    # best_costs[last, subset]: the cheapest path through `subset` that ends at `last`.
    best_costs = np.full((len(nodes), 1 << len(nodes)), np.inf)
    best_costs[nodes, 1 << nodes] = problem.start_costs
    for last_nodes, subsets in _list_states_by_size(len(nodes)):
        previous_costs = best_costs.take(subsets ^ (1 << last_nodes), axis=1)
        step_costs = problem.costs.take(last_nodes, axis=1)
        best_costs[last_nodes, subsets] = (previous_costs + step_costs).min(axis=0)

    reversed_order = []
    subset, next_costs = (1 << len(nodes)) - 1, problem.end_costs
    while subset:
        node = int((best_costs[:, subset] + next_costs).argmin())
        reversed_order.append(node)
        subset, next_costs = subset ^ (1 << node), problem.costs[node]
    return reversed_order[::-1]


@cache
def _list_states_by_size(node_count: int) -> list[States]:
    """Every (last node, subset that contains it), grouped by subset size from 2 up."""
    is_member = (np.arange(1 << node_count) >> np.arange(node_count)[:, None]) & 1
    last_nodes, subsets = np.nonzero(is_member)
    sizes = is_member.sum(axis=0)[subsets]
    return [
        (last_nodes[sizes == size], subsets[sizes == size]) for size in range(2, node_count + 1)
    ]
