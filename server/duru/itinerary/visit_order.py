"""Orders one day's visits: a travelling salesman path with fixed start times.

Few visits are searched exhaustively, and more by local search with relocation and 2-opt moves.
Candidate orders are the rows of an array, so that NumPy costs many at once.
"""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from functools import cached_property, lru_cache
from itertools import permutations
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

IntArray = NDArray[np.intp]

DAY_START_MINUTE = 9 * 60
MAX_EXHAUSTIVE_VISIT_COUNT = 7
MAX_RELOCATED_COUNT = 3


class Visit(NamedTuple):
    duration_minutes: int
    # Minutes after midnight. Timed visits keep their relative order.
    start_minute: int | None = None
    # Keeps an untimed visit, such as a meal, at its index.
    is_pinned: bool = False


class OrderCost(NamedTuple):
    """Compares as a tuple, so punctuality takes precedence over travel time."""

    late_minutes: int
    travel_minutes: int


@dataclass(frozen=True)
class VisitProblem:
    """An order is a list of indexes into `visits`."""

    visits: Sequence[Visit]
    # `travel_minutes[i][j]` runs from visit `i` to visit `j`.
    travel_minutes: Sequence[Sequence[int]]
    # From the day's origin to each visit, and from each visit to the day's destination.
    origin_minutes: Sequence[int]
    destination_minutes: Sequence[int]
    start_minute: int = DAY_START_MINUTE

    def get_cost(self, order: Sequence[int]) -> OrderCost:
        return self.find_cheapest_order(np.array([order]))[1] if order else OrderCost(0, 0)

    def find_cheapest_order(self, orders: IntArray) -> tuple[int, OrderCost]:
        """The index and the cost of the first cheapest row of `orders`."""
        matrix, origin_minutes, destination_minutes = self._travel_arrays
        leg_minutes = np.column_stack(
            [origin_minutes[orders[:, 0]], matrix[orders[:, :-1], orders[:, 1:]]]
        )
        travel_minutes = leg_minutes.sum(axis=1) + destination_minutes[orders[:, -1]]
        late_minutes = self._sum_late_minutes(orders, leg_minutes)
        row = np.lexsort([travel_minutes, late_minutes]).item(0)
        return row, OrderCost(late_minutes.item(row), travel_minutes.item(row))

    def _sum_late_minutes(self, orders: IntArray, leg_minutes: IntArray) -> IntArray:
        """A timed first visit is never late: the day starts early enough for it."""
        durations = self._durations[orders]
        elapsed_minutes = (leg_minutes + durations).cumsum(axis=1) - durations
        is_timed = self.is_timed[orders]
        # From here on, a column is a timed visit. Each resets the clock to its own start.
        starts = self._start_minutes[orders[is_timed]].reshape(len(orders), -1)
        needed_minutes = np.diff(elapsed_minutes[is_timed].reshape(starts.shape), prepend=0)
        late_minutes = (needed_minutes - np.diff(starts, prepend=self.start_minute)).clip(min=0)
        late_minutes[is_timed[:, 0], :1] = 0
        return late_minutes.sum(axis=1)

    @cached_property
    def is_timed(self) -> NDArray[np.bool_]:
        return np.array([visit.start_minute is not None for visit in self.visits])

    @cached_property
    def _start_minutes(self) -> IntArray:
        return np.array([visit.start_minute or 0 for visit in self.visits])

    @cached_property
    def _durations(self) -> IntArray:
        return np.array([visit.duration_minutes for visit in self.visits])

    @cached_property
    def _travel_arrays(self) -> tuple[IntArray, ...]:
        return tuple(
            map(np.array, (self.travel_minutes, self.origin_minutes, self.destination_minutes))
        )


def optimize_visit_order(problem: VisitProblem) -> list[int]:
    """Return the current order, `0..n-1`, unless another one costs less."""
    movable_positions = [
        index
        for index, visit in enumerate(problem.visits)
        if not visit.is_pinned or visit.start_minute is not None
    ]
    best = np.arange(len(problem.visits))
    best_cost = problem.get_cost(best.tolist())
    has_improved = len(movable_positions) > 1
    while has_improved:
        has_improved = False
        for moves in _list_move_batches(len(movable_positions)):
            orders = np.tile(best, (len(moves), 1))
            orders[:, movable_positions] = best[movable_positions][moves]
            timed_visits = orders[problem.is_timed[orders]].reshape(len(orders), -1)
            orders = orders[(np.diff(timed_visits) > 0).all(axis=1)]
            row, cost = problem.find_cheapest_order(orders)
            if cost < best_cost:
                best, best_cost, has_improved = orders[row], cost, True
    return best.tolist()


@lru_cache(maxsize=16)
def _list_move_batches(count: int) -> list[NDArray[np.int16]]:
    """A move is a permutation of `count` positions. Each batch starts with the identity."""
    if count <= MAX_EXHAUSTIVE_VISIT_COUNT:
        return [np.array(list(permutations(range(count))), np.int16)]
    return [np.array(list(_generate_moves(count, start)), np.int16) for start in range(count - 1)]


def _generate_moves(count: int, start: int) -> Iterator[list[int]]:
    """Each span from `start` reversed, and with a few positions moved to its other end."""
    order = list(range(count))
    for end in range(start + 1, count + 1):
        head, span, tail = order[:start], order[start:end], order[end:]
        yield head + span[::-1] + tail
        for shift in range(-MAX_RELOCATED_COUNT, MAX_RELOCATED_COUNT + 1):
            if 0 < abs(shift) < len(span):
                yield head + span[shift:] + span[:shift] + tail
