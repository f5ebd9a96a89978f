"""Prices round trips from Incheon and picks the top three."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal

from duru.currency.money import round_won
from duru.quotes.content import FlightDirection, FlightLabel, FlightOffer, SitePrice
from duru.quotes.context import PricingContext
from duru.quotes.links import build_flight_links
from duru.quotes.providers import ObservedFare
from duru.quotes.round_trips import OFFER_COUNT, AirportFlight, RoundTrip
from duru.quotes.tables import ESTIMATE_STEP_KRW, get_flight_table, get_step
from duru.quotes.transport import build_transport_links, list_leg_rides
from duru.routing.gateways import Direction
from duru.routing.graph import get_graph
from duru.routing.legs import find_leg


def build_flight_offers(
    context: PricingContext, round_trips: Sequence[RoundTrip], fares: Sequence[ObservedFare]
) -> list[FlightOffer]:
    offers = [_build_offer(context, round_trip, fares) for round_trip in round_trips]
    offers.sort(key=lambda offer: (offer.site is None, _get_balance_cost(offer)))
    # Observed fares come first: estimates only fill up to `OFFER_COUNT`.
    if observed_count := sum(offer.site is not None for offer in offers):
        offers = offers[: max(observed_count, OFFER_COUNT)]
    return _pick_top_offers(offers)


def estimate_fare_krw(round_trip: RoundTrip, out: date, back: date, today: date) -> int:
    fare = _estimate_half(round_trip.outbound, out, today)
    fare += _estimate_half(round_trip.inbound, back, today)
    if not round_trip.is_one_airline:
        fare *= get_flight_table().mixed_airlines_factor
    return round_won(fare, ESTIMATE_STEP_KRW)


def _estimate_half(option: AirportFlight, day: date, today: date) -> Decimal:
    table = get_flight_table()
    shortest_minutes = min(
        Decimal(flight.outbound_minutes + flight.return_minutes) / 2
        for flight in option.airport.incheon_flights
    )
    distance_factor = 1 + table.distance_share * (shortest_minutes / table.base_minutes - 1)
    fare = table.base_krw / 2 * distance_factor * table.airlines[option.flight.airline].factor
    stop_factor = table.one_stop_factor if option.flight.via else 1
    return fare * stop_factor * table.factors.get_factor(day, today)


def _pick_top_offers(offers: Sequence[FlightOffer]) -> list[FlightOffer]:
    """The best balance, then the fastest and the cheapest. One offer can be both of those."""
    cheapest = min(offers, key=lambda offer: (offer.price_krw, _get_minutes(offer)))
    fastest = min(offers, key=lambda offer: (_get_minutes(offer), offer.price_krw))
    others = [offer for offer in offers if offer is not cheapest and offer is not fastest]
    balanced, *remaining = sorted(others, key=_get_balance_cost)
    winners: dict[FlightLabel, FlightOffer] = {
        "balanced": balanced,
        "fastest": fastest,
        "cheapest": cheapest,
    }
    for label, offer in winners.items():
        offer.labels.append(label)
    offers_by_id = {offer.id: offer for offer in [*winners.values(), *remaining]}
    return list(offers_by_id.values())[:OFFER_COUNT]


def _get_minutes(offer: FlightOffer) -> int:
    return sum(
        direction.minutes + sum(link.minutes for link in direction.access_links)
        for direction in (offer.outbound, offer.inbound)
    )


def _get_balance_cost(offer: FlightOffer) -> int:
    return offer.price_krw + _get_minutes(offer) * get_flight_table().hour_value_krw // 60


def _build_offer(
    context: PricingContext, round_trip: RoundTrip, fares: Sequence[ObservedFare]
) -> FlightOffer:
    table, party = get_flight_table(), context.route.party
    out, back = context.route.start_date, context.return_date
    outbound = _build_direction(context, round_trip.outbound, "arrival")
    inbound = _build_direction(context, round_trip.inbound, "departure")
    site_prices = [
        SitePrice(**dict(fare))
        for fare in sorted(fares, key=lambda fare: (fare.price_krw, fare.site))
        if (fare.dest, fare.return_from) == (outbound.airport_id, inbound.airport_id)
        and fare.airline == outbound.airline == inbound.airline
    ]
    lowest = next(iter(site_prices), None)
    price = lowest.price_krw if lowest else estimate_fare_krw(round_trip, out, back, context.today)
    return FlightOffer(
        id="_".join(map(_get_direction_id, (outbound, inbound))),
        labels=[],
        dest=outbound.airport_id,
        out=out,
        back=back,
        outbound=outbound,
        inbound=inbound,
        price_krw=price,
        site=lowest.site if lowest else None,
        range=None if lowest else table.range.build_range(price),
        site_prices=site_prices,
        search_links=build_flight_links(outbound.airport_id, inbound.airport_id, out, back, party),
        total_krw=sum(round_won(price * get_step(table.age_shares, age)) for age in party.ages),
    )


def _get_direction_id(direction: FlightDirection) -> str:
    return f"{direction.airline}-{direction.via or 'direct'}-{direction.airport_id}"


def _build_direction(
    context: PricingContext, option: AirportFlight, direction: Direction
) -> FlightDirection:
    airport, flight, stops = option.airport, option.flight, context.route.stops
    if direction == "arrival":
        day, minutes = context.route.start_date, flight.outbound_minutes
        ends = (airport.city_id, stops[0].city_id)
    else:
        day, minutes = context.return_date, flight.return_minutes
        ends = (stops[-1].city_id, airport.city_id)
    access_leg = find_leg(get_graph(context.catalog, day.month), *ends)
    return FlightDirection(
        airline=flight.airline,
        airline_name=get_flight_table().airlines[flight.airline].name,
        airport_id=airport.id,
        airport_city_id=airport.city_id,
        via=flight.via,
        minutes=minutes,
        access_links=build_transport_links(context, list_leg_rides(access_leg, day)),
    )
