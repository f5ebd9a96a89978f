"""Finds the saving that explains a route in one line."""

from collections.abc import Sequence

from duru.recommendations.picks import Picks
from duru.recommendations.schemas import RouteReason
from duru.routing.legs import find_leg
from duru.routing.ordering import TravelPeriod, build_path_problem
from duru.routing.schemas import RouteFlights

MIN_OPEN_JAW_SAVING_MINUTES = 60
MIN_ORDER_SAVING_MINUTES = 15


def find_reason(
    period: TravelPeriod, picks: Picks, city_ids: Sequence[str], flights: RouteFlights
) -> RouteReason | None:
    if len(city_ids) == 1:
        return None
    if not picks.is_last_fixed and (reason := _find_open_jaw_reason(period, city_ids, flights)):
        return reason

    first_id = city_ids[0]
    problem = build_path_problem(period, city_ids)
    picked_order = [city_ids.index(city_id) for city_id in picks.city_ids if city_id in city_ids]
    order_saving = problem.get_cost(picked_order) - problem.get_cost(range(len(city_ids)))
    if order_saving >= MIN_ORDER_SAVING_MINUTES:
        return RouteReason(kind="reordered", city_id=first_id, minutes_saved=order_saving)
    return RouteReason(kind="fastestOrder", city_id=first_id, minutes_saved=0)


def _find_open_jaw_reason(
    period: TravelPeriod, city_ids: Sequence[str], flights: RouteFlights
) -> RouteReason | None:
    """The saving against travelling back from the last stop to the airport of arrival."""
    arrival_city_id, departure = flights.arrival.airport_city_id, flights.departure
    if arrival_city_id == departure.airport_city_id:
        return None
    return_leg = find_leg(period.graph, city_ids[-1], arrival_city_id)
    flight_minutes = period.list_flight_minutes([arrival_city_id], "departure").item()
    saving = return_leg.door_to_door_minutes + flight_minutes - departure.door_to_door_minutes
    if saving < MIN_OPEN_JAW_SAVING_MINUTES:
        return None
    return RouteReason(
        kind="openJaw",
        city_id=departure.airport_city_id,
        minutes_saved=saving,
        mode=return_leg.mode,
    )
