from itertools import permutations

import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st

from duru.routing.solver.branch_and_cut import solve_branch_and_cut
from duru.routing.solver.held_karp import solve_held_karp
from duru.routing.solver.problem import PathProblem
from duru.routing.solver.solve import solve_path
from duru.routing.solver.subtours import find_subtours
from duru.routing.solver.two_opt import solve_two_opt

seeds = st.integers(0, 2**32 - 1)
# A small range gives many ties.
max_costs = st.sampled_from([3, 1000])


def build_problem(node_count, seed, max_cost=1000):
    generator = np.random.default_rng(seed)
    upper = np.triu(generator.integers(0, max_cost, (node_count, node_count)), 1)
    return PathProblem(upper + upper.T, *generator.integers(0, max_cost, (2, node_count)))


def solve_without_timeout(problem):
    return solve_branch_and_cut(problem, timeout_seconds=600)


@pytest.mark.parametrize("solve", [solve_held_karp, solve_without_timeout])
@given(node_count=st.integers(1, 7), seed=seeds, max_cost=max_costs)
def test_exact_solver_matches_brute_force(solve, node_count, seed, max_cost):
    problem = build_problem(node_count, seed, max_cost)

    order = solve(problem)

    assert sorted(order) == list(range(node_count))
    assert problem.get_cost(order) == min(map(problem.get_cost, permutations(range(node_count))))


@given(node_count=st.integers(10, 14), seed=seeds, max_cost=max_costs)
def test_branch_and_cut_matches_held_karp_past_brute_force(node_count, seed, max_cost):
    problem = build_problem(node_count, seed, max_cost)

    assert problem.get_cost(solve_without_timeout(problem)) == problem.get_cost(
        solve_held_karp(problem)
    )


def test_timeout_gives_a_complete_order_that_is_not_marked_optimal():
    solution = solve_path(build_problem(20, seed=1), timeout_seconds=0)

    assert (sorted(solution.order), solution.is_optimal) == (list(range(20)), False)


def test_two_opt_repairs_a_nearest_neighbour_detour():
    positions = np.array([0, 1, -2, 10])
    costs = abs(positions[:, None] - positions)
    problem = PathProblem(costs, np.array([0, 1, 1, 1]), np.zeros(4, int))

    assert problem.get_cost(solve_two_opt(problem)) == 13


def test_connected_solution_with_a_cut_below_two_has_a_subtour():
    first_triangle = {(0, 1): 1, (1, 2): 1, (0, 2): 0.5}
    second_triangle = {(3, 4): 1, (4, 5): 1, (3, 5): 0.5}
    bridges = {(0, 3): 0.5, (2, 5): 0.5}

    subtours = find_subtours(6, first_triangle | second_triangle | bridges)

    assert [sorted(nodes) for nodes in subtours] == [[3, 4, 5]]
