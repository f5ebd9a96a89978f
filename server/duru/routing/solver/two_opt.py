"""Nearest neighbour, improved by 2-opt until no reversal of a segment shortens the path."""

from itertools import combinations

from duru.routing.solver.problem import PathProblem


def solve_two_opt(problem: PathProblem) -> list[int]:
    order = _build_nearest_neighbour_order(problem)
    cost = problem.get_cost(order)
    has_improved = True
    while has_improved:
        has_improved = False
        for start, end in combinations(range(len(order) + 1), 2):
            candidate = order[:start] + order[start:end][::-1] + order[end:]
            if (candidate_cost := problem.get_cost(candidate)) < cost:
                order, cost, has_improved = candidate, candidate_cost, True
    return order


def _build_nearest_neighbour_order(problem: PathProblem) -> list[int]:
    order = []
    unvisited = list(range(problem.node_count))
    next_costs = problem.start_costs
    while unvisited:
        order.append(unvisited.pop(int(next_costs[unvisited].argmin())))
        next_costs = problem.costs[order[-1]]
    return order
