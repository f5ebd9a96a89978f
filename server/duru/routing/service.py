"""Routing over the loaded catalog."""

from collections.abc import Sequence
from datetime import date, timedelta

from duru.catalog.service import get_catalog
from duru.core.errors import InvalidInputError
from duru.routing.graph import get_graph
from duru.routing.legs import list_leg_options
from duru.routing.ordering import (
    TravelPeriod,
    build_path_problem,
    constrain_problem,
    find_insertion_index,
)
from duru.routing.schedule import ScheduledStop, build_flights, build_schedule
from duru.routing.schemas import (
    Insertion,
    InsertionRequest,
    Leg,
    LegWithAlternatives,
    Optimization,
    OptimizationRequest,
    RouteFlights,
    RouteLegs,
    RouteRequest,
    RouteSchedule,
)
from duru.routing.solver.solve import solve_path


def get_schedule(stops: Sequence[ScheduledStop], start_date: date) -> RouteSchedule:
    """The dates of `stops`, the legs between them and the total nights."""
    return build_schedule(get_catalog(), stops, start_date)


def get_flights(
    first_city_id: str, last_city_id: str, start_date: date, return_date: date
) -> RouteFlights:
    """The flights from and to Incheon. `return_date` is the last stop's departure date."""
    return build_flights(get_catalog(), first_city_id, last_city_id, start_date, return_date)


def get_route_legs(request: RouteRequest) -> RouteLegs:
    city_ids = _list_city_ids(request)
    schedule = get_schedule(request.stops, request.start_date)
    flights = None
    if city_ids:
        return_date = schedule.stop_dates[-1].departure_date
        flights = get_flights(city_ids[0], city_ids[-1], request.start_date, return_date)
    return RouteLegs(
        stop_dates=schedule.stop_dates,
        legs=[
            _add_alternatives(leg, dates.departure_date)
            for leg, dates in zip(schedule.legs, schedule.stop_dates, strict=False)
        ],
        flights=flights,
        total_nights=schedule.total_nights,
        total_minutes=sum(leg.door_to_door_minutes for leg in schedule.legs),
    )


def find_insertion(request: InsertionRequest) -> Insertion:
    check_city_ids({"cityId": request.city_id})
    city_ids = [*_list_city_ids(request), request.city_id]
    index, added_minutes = find_insertion_index(build_path_problem(_get_period(request), city_ids))
    return Insertion(index=index, added_minutes=added_minutes)


def optimize_order(request: OptimizationRequest) -> Optimization:
    """Keep the current order unless another one is faster."""
    city_ids = _list_city_ids(request)
    current_order = list(range(len(city_ids)))
    if not city_ids:
        return Optimization(order=[], minutes_saved=0, is_optimal=True)

    problem = build_path_problem(_get_period(request), city_ids)
    first_index = current_order[0] if request.is_first_fixed else None
    last_index = current_order[-1] if request.is_last_fixed else None
    solution = solve_path(constrain_problem(problem, first_index, last_index))
    minutes_saved = max(problem.get_cost(current_order) - problem.get_cost(solution.order), 0)
    return Optimization(
        order=solution.order if minutes_saved else current_order,
        minutes_saved=minutes_saved,
        is_optimal=solution.is_optimal,
    )


def _add_alternatives(leg: Leg, departure_date: date) -> LegWithAlternatives:
    graph = get_graph(get_catalog(), departure_date.month)
    options = list_leg_options(graph, leg.from_city_id, leg.to_city_id)
    alternatives = [option for option in options if option.connection_id != leg.connection_id]
    return LegWithAlternatives(**dict(leg), alternatives=alternatives)


def _get_period(request: RouteRequest) -> TravelPeriod:
    nights = sum(stop.nights for stop in request.stops)
    return TravelPeriod(get_catalog(), request.start_date, request.start_date + timedelta(nights))


def _list_city_ids(request: RouteRequest) -> list[str]:
    city_ids = [stop.city_id for stop in request.stops]
    check_city_ids({f"stops.{index}.cityId": city_id for index, city_id in enumerate(city_ids)})
    return city_ids


def check_city_ids(city_ids_by_field: dict[str, str]) -> None:
    cities = get_catalog().cities
    if causes := {
        field: f"unknown city {city_id!r}"
        for field, city_id in city_ids_by_field.items()
        if city_id not in cities
    }:
        raise InvalidInputError(causes)
