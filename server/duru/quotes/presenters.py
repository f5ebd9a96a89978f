"""Builds the API's quote from its stored row."""

from datetime import date

from duru.core.clock import SEOUL
from duru.currency.money import ExchangeRates
from duru.passes.swiss import compare_swiss_options
from duru.quotes.content import QuoteContent, QuoteRoute, QuoteSelection
from duru.quotes.models import QuoteRow
from duru.quotes.schemas import Quote, QuoteRates, QuoteSummary
from duru.quotes.selection import compute_totals, list_transport_links
from duru.trips.content import Trip


def build_summary(row: QuoteRow, trip: Trip) -> QuoteSummary:
    route = QuoteRoute.model_validate(row.route)
    return QuoteSummary(
        id=row.id,
        trip_id=row.trip_id,
        created_at=row.created_at,
        status=row.status,
        is_free=row.is_free,
        route=route,
        is_outdated=_get_route_key(route) != _get_route_key(trip),
        total_krw=row.total_krw,
    )


def build_quote(row: QuoteRow, trip: Trip) -> Quote:
    summary = build_summary(row, trip)
    if row.status != "ready":
        return Quote(**dict(summary))
    content = QuoteContent.model_validate(row.content)
    selection = QuoteSelection.model_validate(row.selection)
    swiss_compare = None
    if content.swiss_prices:
        swiss_compare = compare_swiss_options(content.swiss_prices, selection.excursion_ids)
    return Quote(
        **dict(summary),
        flights=content.flights,
        stays=content.stays,
        transport_links=list_transport_links(content, selection),
        swiss_compare=swiss_compare,
        selection=selection,
        totals=compute_totals(content, selection, summary.route.party),
        rates=build_rates(content.rates, row.created_at.astimezone(SEOUL).date()),
        total_nights=content.total_nights,
    )


def build_rates(rates: ExchangeRates, used_on: date) -> QuoteRates:
    return QuoteRates(
        rate_date=rates.rate_date,
        won_per_euro=rates.won_per_unit["EUR"],
        won_per_franc=rates.won_per_unit["CHF"],
        is_stale=rates.is_stale_on(used_on),
    )


def _get_route_key(route: QuoteRoute | Trip) -> object:
    """What the prices depend on. A new title or a stop's new id changes no price."""
    stops = [(stop.city_id, stop.nights, stop.outbound_connection_id) for stop in route.stops]
    return route.start_date, route.days, sorted(route.party.ages), route.party.room_count, stops
