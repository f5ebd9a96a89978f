"""The chosen offers of a quote. Each applies only while it matches the route."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from duru.bookings.records import QuoteChoice
from duru.quotes.content import FlightOffer, QuoteContent, QuoteRoute, StayOffer, TransportLink
from duru.quotes.transport import DatedRide
from duru.routing.schemas import Ride, StopDates
from duru.trips.content import Stop


@dataclass(frozen=True)
class ChosenOffers:
    """Without arguments, a trip that has no quote."""

    quoted_stops: Sequence[Stop] = ()
    flight: FlightOffer | None = None
    stays: Sequence[StayOffer] = ()
    links: Sequence[TransportLink] = ()

    def find_flight(self, route: QuoteRoute, return_date: date) -> FlightOffer | None:
        flight = self.flight
        if not flight or (flight.out, flight.back) != (route.start_date, return_date):
            return None
        has_same_ends = _get_end_city_ids(self.quoted_stops) == _get_end_city_ids(route.stops)
        return flight if has_same_ends else None

    def find_stay(self, stop: Stop, dates: StopDates) -> StayOffer | None:
        key = (stop.city_id, dates.arrival_date, dates.departure_date)
        for stay in self.stays:
            if (stay.city_id, stay.check_in, stay.check_out) == key:
                return stay
        return None

    def find_fare_krw(self, rides: Sequence[DatedRide]) -> int | None:
        """None unless the quote prices every ride."""
        fares = {_get_ride_key(link, link.travel_date): link.total_krw for link in self.links}
        keys = [_get_ride_key(dated.ride, dated.travel_date) for dated in rides]
        return sum(fares[key] for key in keys) if fares.keys() >= set(keys) else None


def select_offers(quoted: QuoteRoute, content: QuoteContent, choice: QuoteChoice) -> ChosenOffers:
    flight = next(flight for flight in content.flights if flight.id == choice.flight_id)
    return ChosenOffers(
        quoted_stops=quoted.stops,
        flight=flight,
        stays=[stay for stay in content.stays if stay.id in choice.stay_ids],
        links=[*flight.outbound.access_links, *content.leg_links, *flight.inbound.access_links],
    )


def _get_end_city_ids(stops: Sequence[Stop]) -> tuple[str, str]:
    return stops[0].city_id, stops[-1].city_id


def _get_ride_key(ride: Ride | TransportLink, travel_date: date) -> tuple[str, str, str, date]:
    return ride.connection_id, ride.from_city_id, ride.to_city_id, travel_date
