"""Prices a whole route."""

from duru.passes.swiss_prices import price_swiss_route
from duru.passes.tables import get_swiss_table
from duru.quotes.content import QuoteContent
from duru.quotes.context import PricingContext
from duru.quotes.flights import build_flight_offers
from duru.quotes.providers import PriceProvider
from duru.quotes.round_trips import list_round_trips
from duru.quotes.stays import build_stay_offers, list_nights
from duru.quotes.switzerland import find_swiss_route
from duru.quotes.transport import build_transport_links, list_rides_between_stops


def price_route(context: PricingContext, provider: PriceProvider) -> QuoteContent:
    round_trips = list_round_trips(context)
    airport_ids = {round_trip.outbound.airport.id for round_trip in round_trips}
    fares = provider.list_fares(context.route, airport_ids, context.return_date)
    nights = [
        (stop.city_id, night) for stop, dates in context.dated_stops for night in list_nights(dates)
    ]
    swiss_prices = None
    if swiss_route := find_swiss_route(context):
        swiss_prices = price_swiss_route(swiss_route, get_swiss_table(), context.rates)
    return QuoteContent(
        rates=context.rates,
        total_nights=context.schedule.total_nights,
        flights=build_flight_offers(context, round_trips, fares),
        stays=build_stay_offers(context, provider.list_room_rates(nights)),
        leg_links=build_transport_links(context, list_rides_between_stops(context)),
        swiss_prices=swiss_prices,
    )
