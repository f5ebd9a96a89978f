"""The chosen offers of a quote. Each applies only while it matches the route."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from duru.bookings.records import QuoteChoice
from duru.quotes.content import FlightOffer, QuoteContent, QuoteRoute, StayOffer, TransportLink
from duru.quotes.transport import DatedRide
from duru.routing.schemas import StopDates
from duru.trips.content import Stop


@dataclass(frozen=True)
class ChosenOffers:
    """Without arguments, a trip that has no quote."""

    quoted_stops: Sequence[Stop] = ()
    flight: FlightOffer | None = None
    stays: Sequence[StayOffer] = ()
    links: Sequence[TransportLink] = ()

    def find_flight(self, route: QuoteRoute, return_date: date) -> FlightOffer | None:
        if not self.flight or (self.flight.out, self.flight.back) != (
            route.start_date,
            return_date,
        ):
            return None
        has_same_ends = all(self.quoted_stops[i].city_id == route.stops[i].city_id for i in (0, -1))
        return self.flight if has_same_ends else None

    def find_stay(self, stop: Stop, dates: StopDates) -> StayOffer | None:
        key = (stop.city_id, dates.arrival_date, dates.departure_date)
        return next((s for s in self.stays if (s.city_id, s.check_in, s.check_out) == key), None)

    def find_fare_krw(self, rides: Sequence[DatedRide]) -> int | None:
        fares = {
            (
                link.connection_id,
                link.from_city_id,
                link.to_city_id,
                link.travel_date,
            ): link.total_krw
            for link in self.links
        }
        keys = [
            (
                dated.ride.connection_id,
                dated.ride.from_city_id,
                dated.ride.to_city_id,
                dated.travel_date,
            )
            for dated in rides
        ]
        return sum(fares[key] for key in keys) if fares.keys() >= set(keys) else None


def select_offers(quoted: QuoteRoute, content: QuoteContent, choice: QuoteChoice) -> ChosenOffers:
    flight = next(flight for flight in content.flights if flight.id == choice.flight_id)
    return ChosenOffers(
        quoted_stops=quoted.stops,
        flight=flight,
        stays=[stay for stay in content.stays if stay.id in choice.stay_ids],
        links=[*flight.outbound.access_links, *content.leg_links, *flight.inbound.access_links],
    )
