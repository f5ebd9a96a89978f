"""Orders and inserts stops by door-to-door minutes, the Incheon flights included."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date
from functools import cached_property

import numpy as np
from dateutil.rrule import MONTHLY, rrule
from numpy.typing import NDArray

from duru.catalog.snapshot import Catalog
from duru.routing.gateways import Direction, find_gateway_flight
from duru.routing.graph import TravelGraph, get_graph
from duru.routing.solver.problem import FORBIDDEN_COST, PathProblem

# Two visits of one city in a row would be a single stop. Below FORBIDDEN_COST, so that a fixed
# first or last stop takes priority.
REPEATED_CITY_COST = FORBIDDEN_COST // 100


@dataclass(frozen=True)
class TravelPeriod:
    """The dates from leaving Incheon to leaving Europe, which decide what is in season."""

    catalog: Catalog
    start_date: date
    return_date: date

    @property
    def night_count(self) -> int:
        return (self.return_date - self.start_date).days

    @cached_property
    def graph(self) -> TravelGraph:
        """The graph of the middle date, which stands for all legs while their dates are open."""
        middle_date = self.start_date + (self.return_date - self.start_date) / 2
        return get_graph(self.catalog, middle_date.month)

    @cached_property
    def monthly_graphs(self) -> list[TravelGraph]:
        """The graph of every month in the period."""
        first_days = rrule(MONTHLY, self.start_date.replace(day=1), until=self.return_date)
        return [get_graph(self.catalog, first_day.month) for first_day in first_days]

    def list_flight_minutes(
        self, city_ids: Sequence[str], direction: Direction
    ) -> NDArray[np.int64]:
        flight_date = self.start_date if direction == "arrival" else self.return_date
        graph = get_graph(self.catalog, flight_date.month)
        flights = [find_gateway_flight(graph, city_id, direction) for city_id in city_ids]
        return np.array([flight.door_to_door_minutes for flight in flights])


def build_path_problem(period: TravelPeriod, city_ids: Sequence[str]) -> PathProblem:
    """The problem whose costs are the door-to-door minutes."""
    return PathProblem(
        costs=period.graph.get_minutes_matrix(city_ids),
        start_costs=period.list_flight_minutes(city_ids, "arrival"),
        end_costs=period.list_flight_minutes(city_ids, "departure"),
    )


def constrain_problem(
    problem: PathProblem, first_index: int | None = None, last_index: int | None = None
) -> PathProblem:
    """Fix the first and last node where given, and keep two visits of one city apart."""
    return replace(
        problem,
        costs=np.where(problem.costs == 0, REPEATED_CITY_COST, problem.costs),
        start_costs=_forbid_other_nodes(problem.start_costs, first_index),
        end_costs=_forbid_other_nodes(problem.end_costs, last_index),
    )


def find_insertion_index(problem: PathProblem) -> tuple[int, int]:
    """Where the last node adds least to the path through the others, and the cost that it adds."""
    *order, new_node = range(problem.node_count)
    candidates = [[*order[:index], new_node, *order[index:]] for index in range(len(order) + 1)]
    best_order = min(candidates, key=constrain_problem(problem).get_cost)
    added_cost = problem.get_cost(best_order) - problem.get_cost(order) if order else 0
    return best_order.index(new_node), max(added_cost, 0)


def _forbid_other_nodes(costs: NDArray[np.int64], index: int | None) -> NDArray[np.int64]:
    if index is None:
        return costs
    return np.where(np.arange(len(costs)) == index, costs, FORBIDDEN_COST)
