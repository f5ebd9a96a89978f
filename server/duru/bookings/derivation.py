"""The segments that a route asks for, before anyone edits them."""

from collections import Counter
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from datetime import date, timedelta
from itertools import groupby, zip_longest
from uuid import UUID, uuid5

from duru.bookings.offers import ChosenOffers
from duru.bookings.schemas import Segment, SegmentContent, SegmentType
from duru.bookings.timing import INCHEON_ID, build_segment
from duru.catalog.snapshot import Catalog
from duru.core.schemas import LocalizedText
from duru.quotes.content import QuoteRoute
from duru.quotes.links import build_flight_links, build_ride_link, build_stay_links
from duru.quotes.transport import DatedRide, list_leg_rides
from duru.routing.graph import get_graph
from duru.routing.legs import find_leg
from duru.routing.schedule import build_flights, build_schedule
from duru.routing.schemas import Leg, StopDates
from duru.trips.content import Stop


def get_flight_ids(trip_id: UUID, stops: Sequence[Stop]) -> tuple[UUID, UUID]:
    """The outbound and the return flight. Another airport for the same city keeps the id."""
    return (
        uuid5(trip_id, f"outbound/{stops[0].city_id}"),
        uuid5(trip_id, f"return/{stops[-1].city_id}"),
    )


@dataclass
class SegmentDeriver:
    catalog: Catalog
    trip_id: UUID
    route: QuoteRoute
    offers: ChosenOffers
    # The European ends of the outbound and the return flight, once each is booked.
    booked_airport_city_ids: tuple[str | None, str | None] = (None, None)
    _ride_counts: Counter[str] = field(default_factory=Counter)

    def derive_segments(self) -> Iterator[Segment]:
        """In travel order."""
        stops, start_date = self.route.stops, self.route.start_date
        schedule = build_schedule(self.catalog, stops, start_date)
        return_date = schedule.stop_dates[-1].departure_date
        outbound, inbound = self._derive_flights(return_date)

        yield outbound
        arrival_leg = self._find_leg(outbound.to_city_id, stops[0].city_id, start_date)
        yield from self._derive_rides(stops[0], arrival_leg, start_date)
        for stop, dates, leg in zip_longest(stops, schedule.stop_dates, schedule.legs):
            if stop.nights:
                yield self._derive_stay(stop, dates)
            leg = leg or self._find_leg(stop.city_id, inbound.from_city_id, return_date)
            yield from self._derive_rides(stop, leg, dates.departure_date)
        yield inbound

    def _derive_flights(self, return_date: date) -> tuple[Segment, Segment]:
        first, last, start_date = self.route.stops[0], self.route.stops[-1], self.route.start_date
        offer = self.offers.find_flight(self.route, return_date)
        gateways = build_flights(self.catalog, first.city_id, last.city_id, start_date, return_date)
        arrival = offer.outbound if offer else gateways.arrival
        departure = offer.inbound if offer else gateways.departure
        links = build_flight_links(
            arrival.airport_id, departure.airport_id, start_date, return_date, self.route.party
        )
        observed_url = offer.site_prices[0].url if offer and offer.site_prices else None
        url = observed_url or links[0].url
        outbound_id, inbound_id = get_flight_ids(self.trip_id, self.route.stops)
        booked_arrival_id, booked_departure_id = self.booked_airport_city_ids

        outbound = SegmentContent(
            type="flight",
            from_city_id=INCHEON_ID,
            to_city_id=booked_arrival_id or arrival.airport_city_id,
            start_date=start_date,
            end_date=start_date,
            url=url,
        )
        inbound = SegmentContent(
            type="flight",
            from_city_id=booked_departure_id or departure.airport_city_id,
            to_city_id=INCHEON_ID,
            start_date=return_date,
            end_date=return_date + timedelta(days=1),
            url=url,
        )
        return (
            self._build_segment(
                outbound_id,
                first,
                outbound,
                operator_name=offer and offer.outbound.airline_name,
                quoted_krw=offer and offer.total_krw,
            ),
            self._build_segment(
                inbound_id, last, inbound, operator_name=offer and offer.inbound.airline_name
            ),
        )

    def _derive_stay(self, stop: Stop, dates: StopDates) -> Segment:
        city, party = self.catalog.cities[stop.city_id], self.route.party
        check_in, check_out = dates.arrival_date, dates.departure_date
        offer = self.offers.find_stay(stop, dates)
        content = SegmentContent(
            type="stay",
            title=(offer and offer.name) or "",
            from_city_id=city.id,
            start_date=check_in,
            end_date=check_out,
            url=offer.url if offer else build_stay_links(city, check_in, check_out, party)[0].url,
        )
        segment_id = uuid5(self.trip_id, f"stay/{stop.id}/{city.id}")
        return self._build_segment(segment_id, stop, content, quoted_krw=offer and offer.total_krw)

    def _derive_rides(self, stop: Stop, leg: Leg, departure_date: date) -> Iterator[Segment]:
        """Consecutive rides of one mode are one booking; an overnight ride is its own."""
        rides = list_leg_rides(leg, departure_date)
        for _, group in groupby(rides, lambda dated: (dated.ride.mode, dated.ride.is_overnight)):
            yield self._derive_journey(stop, list(group))

    def _derive_journey(self, stop: Stop, rides: Sequence[DatedRide]) -> Segment:
        main_ride = max((dated.ride for dated in rides), key=lambda ride: ride.minutes)
        segment_type: SegmentType = "train" if main_ride.mode == "nightTrain" else main_ride.mode
        from_id, to_id = rides[0].ride.from_city_id, rides[-1].ride.to_city_id
        through_ride = main_ride.model_copy(update={"from_city_id": from_id, "to_city_id": to_id})
        travel_date = rides[0].travel_date
        content = SegmentContent(
            type=segment_type,
            from_city_id=from_id,
            to_city_id=to_id,
            start_date=travel_date,
            end_date=rides[-1].arrival_date,
            url=build_ride_link(self.catalog, through_ride, travel_date, self.route.party).url,
        )
        key = f"{segment_type}/{from_id}/{to_id}"
        self._ride_counts[key] += 1
        operator = self.catalog.operators[main_ride.operator_id]
        sales_days = operator.sales_open_days
        return self._build_segment(
            uuid5(self.trip_id, f"{key}/{self._ride_counts[key]}"),
            stop,
            content,
            operator_name=LocalizedText(en=operator.name, ko=operator.name),
            sales_open_on=travel_date - timedelta(days=sales_days) if sales_days else None,
            quoted_krw=self.offers.find_fare_krw(rides),
        )

    def _find_leg(self, from_city_id: str | None, to_city_id: str, day: date) -> Leg:
        return find_leg(get_graph(self.catalog, day.month), from_city_id or to_city_id, to_city_id)

    def _build_segment(
        self, segment_id: UUID, stop: Stop, content: SegmentContent, **fields: object
    ) -> Segment:
        return build_segment(
            self.catalog, content, id=segment_id, is_derived=True, stop_id=stop.id, **fields
        )
