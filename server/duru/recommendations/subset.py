"""Chooses which stops of a route to keep: a 0/1 knapsack, by dynamic programming."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from duru.routing.solver.problem import PathProblem


@dataclass(frozen=True)
class Candidate:
    nights: int
    # In the unit of the problem's costs.
    value: float
    is_required: bool


def select_subset(
    problem: PathProblem, candidates: Sequence[Candidate], night_count: int
) -> list[int]:
    """The indexes of the subsequence with the most value, less travel, within `night_count`.

    Empty if the required candidates do not fit, or if no candidate does.
    """
    # scores[last, nights]: the best subsequence that ends at `last` and uses exactly `nights`.
    scores = np.full((len(candidates), night_count + 1), -np.inf)
    predecessors = np.full(scores.shape, -1)
    # A subsequence cannot skip a required candidate, so its last index is at least this.
    last_required = -1
    for index, candidate in enumerate(candidates):
        if candidate.nights <= night_count:
            if index > 0:
                first = max(last_required, 0)
                previous = scores[first:index, : night_count + 1 - candidate.nights]
                extended = previous - problem.costs[first:index, index, None]
                scores[index, candidate.nights :] = extended.max(axis=0)
                predecessors[index, candidate.nights :] = first + extended.argmax(axis=0)
            if last_required < 0:
                scores[index, candidate.nights] = -problem.start_costs[index]
                predecessors[index, candidate.nights] = -1
            scores[index] += candidate.value
        if candidate.is_required:
            last_required = index

    totals = scores - problem.end_costs[:, None]
    totals[: max(last_required, 0)] = -np.inf
    if np.isneginf(totals.max()):
        return []
    index, nights = divmod(int(totals.argmax()), night_count + 1)
    selected = []
    while index >= 0:
        selected.append(index)
        index, nights = int(predecessors[index, nights]), nights - candidates[index].nights
    return selected[::-1]
