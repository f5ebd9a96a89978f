"""Finds the saving that explains a route in one line."""

from collections.abc import Sequence

from duru.recommendations.picks import Picks
from duru.recommendations.schemas import RouteReason
from duru.routing.legs import find_leg
from duru.routing.ordering import TravelPeriod, build_path_problem

MIN_NOTABLE_MINUTES = 60


def find_reason(period: TravelPeriod, picks: Picks, city_ids: Sequence[str]) -> RouteReason | None:
    if len(city_ids) == 1:
        return None
    first_id, last_id = city_ids[0], city_ids[-1]
    problem = build_path_problem(period, city_ids)
    order = list(range(len(city_ids)))
    minutes = problem.get_cost(order)

    open_jaw_saving = problem.get_cost([*order, 0]) - minutes
    if not picks.is_last_fixed and open_jaw_saving >= MIN_NOTABLE_MINUTES:
        mode = find_leg(period.graph, last_id, first_id).mode
        return RouteReason(
            kind="openJaw", city_id=last_id, minutes_saved=open_jaw_saving, mode=mode
        )

    picked_order = [city_ids.index(city_id) for city_id in picks.city_ids if city_id in city_ids]
    order_saving = problem.get_cost(picked_order) - minutes
    if order_saving > 0:
        return RouteReason(kind="reordered", city_id=first_id, minutes_saved=order_saving)
    return RouteReason(kind="fastestOrder", city_id=first_id, minutes_saved=0)
