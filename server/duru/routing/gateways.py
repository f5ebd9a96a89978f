"""Chooses the airport and flight between Incheon and a city."""

from functools import lru_cache
from typing import Literal

from duru.catalog.connection import Airport, IncheonFlight
from duru.core.schemas import LocalizedText
from duru.routing.graph import TravelGraph
from duru.routing.legs import LEG_CACHE_SIZE, find_leg
from duru.routing.rides import is_in_season
from duru.routing.schemas import GatewayFlight

Direction = Literal["arrival", "departure"]

ONE_STOP_PENALTY_MINUTES = 90
# A long flight and a further leg make one tiring day, so the leg's minutes count for more.
ACCESS_LEG_WEIGHT = 1.5


@lru_cache(maxsize=LEG_CACHE_SIZE)
def find_gateway_flight(graph: TravelGraph, city_id: str, direction: Direction) -> GatewayFlight:
    access_costs = graph.costs[graph.city_indexes[city_id]]

    def get_flight_minutes(flight: IncheonFlight) -> int:
        return flight.outbound_minutes if direction == "arrival" else flight.return_minutes

    def get_cost(option: tuple[Airport, IncheonFlight]) -> float:
        airport, flight = option
        return (
            get_flight_minutes(flight)
            + (ONE_STOP_PENALTY_MINUTES if flight.via else 0)
            + airport.transfer_minutes
            + ACCESS_LEG_WEIGHT * access_costs.item(graph.city_indexes[airport.city_id])
        )

    options = sorted(_list_running_flights(graph), key=get_cost)
    airport, flight = options[0]
    airlines = [
        other_flight.airline
        for other_airport, other_flight in options
        if other_airport is airport and bool(other_flight.via) == bool(flight.via)
    ]
    access_leg = None
    if airport.city_id != city_id:
        ends = (airport.city_id, city_id) if direction == "arrival" else (city_id, airport.city_id)
        access_leg = find_leg(graph, *ends)
    return GatewayFlight(
        airport_id=airport.id,
        airport_name=LocalizedText(en=airport.name, ko=airport.name_ko),
        airport_city_id=airport.city_id,
        airlines=tuple(dict.fromkeys(airlines)),
        is_direct=flight.via is None,
        flight_minutes=get_flight_minutes(flight),
        transfer_minutes=airport.transfer_minutes,
        access_leg=access_leg,
        door_to_door_minutes=get_flight_minutes(flight)
        + airport.transfer_minutes
        + graph.get_minutes(airport.city_id, city_id),
    )


def _list_running_flights(graph: TravelGraph) -> list[tuple[Airport, IncheonFlight]]:
    return [
        (airport, flight)
        for airport in graph.catalog.airports.values()
        for flight in airport.incheon_flights
        if is_in_season(flight.months, graph.month)
    ]
