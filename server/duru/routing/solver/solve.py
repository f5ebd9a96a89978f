from duru.routing.solver.branch_and_cut import solve_branch_and_cut
from duru.routing.solver.held_karp import solve_held_karp
from duru.routing.solver.problem import PathProblem, PathSolution
from duru.routing.solver.two_opt import solve_two_opt

# Held-Karp's time doubles with each node. Past this count, branch-and-cut is faster.
MAX_HELD_KARP_NODE_COUNT = 11
TIMEOUT_SECONDS = 2.0


def solve_path(problem: PathProblem, timeout_seconds: float = TIMEOUT_SECONDS) -> PathSolution:
    """A proven optimum, or a 2-opt local optimum if the proof exceeds `timeout_seconds`."""
    if problem.node_count <= MAX_HELD_KARP_NODE_COUNT:
        return PathSolution(solve_held_karp(problem), is_optimal=True)
    try:
        return PathSolution(solve_branch_and_cut(problem, timeout_seconds), is_optimal=True)
    except TimeoutError:
        return PathSolution(solve_two_opt(problem), is_optimal=False)
