"""The dates, legs and Incheon flights of stops in a given order."""

from collections.abc import Sequence
from datetime import date, timedelta
from itertools import zip_longest
from typing import Protocol

from duru.catalog.snapshot import Catalog
from duru.routing.gateways import find_gateway_flight
from duru.routing.graph import get_graph
from duru.routing.legs import find_leg
from duru.routing.schemas import RouteFlights, RouteSchedule, StopDates


class ScheduledStop(Protocol):
    @property
    def city_id(self) -> str: ...

    @property
    def nights(self) -> int: ...

    @property
    def outbound_connection_id(self) -> str | None: ...


def build_schedule(
    catalog: Catalog, stops: Sequence[ScheduledStop], start_date: date
) -> RouteSchedule:
    """Each leg uses the connections of its own month. An overnight leg shifts later dates."""
    stop_dates, legs = [], []
    current_date = start_date
    for stop, next_stop in zip_longest(stops, stops[1:]):
        departure_date = current_date + timedelta(days=stop.nights)
        stop_dates.append(StopDates(arrival_date=current_date, departure_date=departure_date))
        current_date = departure_date
        if next_stop is not None:
            graph = get_graph(catalog, departure_date.month)
            leg = find_leg(graph, stop.city_id, next_stop.city_id, stop.outbound_connection_id)
            legs.append(leg)
            if leg.is_overnight:
                current_date += timedelta(days=1)
    total_nights = (current_date - start_date).days
    return RouteSchedule(stop_dates=stop_dates, legs=legs, total_nights=total_nights)


def build_flights(
    catalog: Catalog, first_city_id: str, last_city_id: str, start_date: date, return_date: date
) -> RouteFlights:
    return RouteFlights(
        arrival=find_gateway_flight(get_graph(catalog, start_date.month), first_city_id, "arrival"),
        departure=find_gateway_flight(
            get_graph(catalog, return_date.month), last_city_id, "departure"
        ),
    )
