"""The round trips from Incheon that the catalog's flights allow for a route."""

from dataclasses import dataclass
from datetime import date
from itertools import product

from duru.catalog.connection import Airport, IncheonFlight
from duru.quotes.context import PricingContext
from duru.routing.graph import get_graph
from duru.routing.rides import is_in_season
from duru.routing.schemas import GatewayFlight

OFFER_COUNT = 3


@dataclass(frozen=True)
class AirportFlight:
    airport: Airport
    flight: IncheonFlight


@dataclass(frozen=True)
class RoundTrip:
    outbound: AirportFlight
    inbound: AirportFlight

    @property
    def is_one_airline(self) -> bool:
        return self.outbound.flight.airline == self.inbound.flight.airline


def list_round_trips(context: PricingContext) -> list[RoundTrip]:
    """At least `OFFER_COUNT`, on one airline and at the route's own airports where possible."""
    stops, gateways = context.route.stops, context.gateways
    arrivals = _list_airports(context, stops[0].city_id, context.route.start_date, gateways.arrival)
    departures = _list_airports(context, stops[-1].city_id, context.return_date, gateways.departure)
    round_trips: list[RoundTrip] = []
    for airport_count in range(1, OFFER_COUNT + 1):
        round_trips = [
            RoundTrip(*pair)
            for outbound, inbound in product(arrivals[:airport_count], departures[:airport_count])
            for pair in product(outbound, inbound)
        ]
        on_one_airline = [round_trip for round_trip in round_trips if round_trip.is_one_airline]
        if len(on_one_airline) >= OFFER_COUNT:
            return on_one_airline
        if len(round_trips) >= OFFER_COUNT:
            break
    return round_trips


def _list_airports(
    context: PricingContext, city_id: str, day: date, gateway: GatewayFlight
) -> list[list[AirportFlight]]:
    """The flights that run on `day`, by airport: the route's own first, then the nearest."""
    graph = get_graph(context.catalog, day.month)

    def get_rank(airport: Airport) -> tuple[bool, int]:
        return airport.id != gateway.airport_id, graph.get_minutes(airport.city_id, city_id)

    flights_by_airport = (
        [
            AirportFlight(airport, flight)
            for flight in airport.incheon_flights
            if is_in_season(flight.months, day.month)
        ]
        for airport in sorted(context.catalog.airports.values(), key=get_rank)
    )
    return [flights for flights in flights_by_airport if flights]
