"""Orders one day's visits: a travelling salesman path with fixed start times.

Few visits are searched exhaustively, and more by local search with relocation and 2-opt moves.
"""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import combinations, permutations
from typing import NamedTuple

DAY_START_MINUTE = 9 * 60
MAX_EXHAUSTIVE_VISIT_COUNT = 7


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
        """A timed first visit is never late: the day starts early enough for it."""
        if not order:
            return OrderCost(0, 0)
        late_total = travel_total = 0
        minute = self.start_minute
        minutes_to = self.origin_minutes
        for index in order:
            duration_minutes, start_minute, _ = self.visits[index]
            travel_total += minutes_to[index]
            minute += minutes_to[index]
            if start_minute is not None:
                if minute > start_minute and index != order[0]:
                    late_total += minute - start_minute
                minute = start_minute
            minute += duration_minutes
            minutes_to = self.travel_minutes[index]
        return OrderCost(late_total, travel_total + self.destination_minutes[order[-1]])


def optimize_visit_order(problem: VisitProblem) -> list[int]:
    """Return the current order, `0..n-1`, unless another one costs less."""
    indexes = range(len(problem.visits))
    timed = {index for index in indexes if problem.visits[index].start_minute is not None}
    pinned = [index for index in indexes if problem.visits[index].is_pinned and index not in timed]
    movable = [index for index in indexes if index not in pinned]
    timed_order = sorted(timed)

    def insert_pinned(movable_order: Sequence[int]) -> list[int]:
        order = list(movable_order)
        for index in pinned:
            order.insert(index, index)
        return order

    best, best_cost = movable, problem.get_cost(indexes)

    def try_order(candidate: Sequence[int]) -> bool:
        nonlocal best, best_cost
        if timed and [index for index in candidate if index in timed] != timed_order:
            return False
        cost = problem.get_cost(insert_pinned(candidate))
        if cost >= best_cost:
            return False
        best, best_cost = list(candidate), cost
        return True

    if len(movable) <= MAX_EXHAUSTIVE_VISIT_COUNT:
        for candidate in permutations(movable):
            try_order(candidate)
        return insert_pinned(best)

    has_improved = True
    while has_improved:
        has_improved = False
        for start, end in combinations(range(len(movable) + 1), 2):
            has_improved |= any(map(try_order, _generate_moves(best, start, end)))
    return insert_pinned(best)


def _generate_moves(order: list[int], start: int, end: int) -> Iterator[list[int]]:
    """`order[start:end]` reversed, and with one or two visits moved to its other end."""
    head, span, tail = order[:start], order[start:end], order[end:]
    yield head + span[::-1] + tail
    for shift in (1, -1, 2, -2):
        if abs(shift) < len(span):
            yield head + span[shift:] + span[:shift] + tail
