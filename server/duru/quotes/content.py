"""A quote as plain data. It is stored as JSON, so a field added later needs a default."""

from datetime import date
from typing import Literal
from uuid import UUID

from duru.catalog.connection import TravelMode
from duru.core.party import Party
from duru.core.schemas import ApiModel, LocalizedText
from duru.currency.money import ExchangeRates
from duru.passes.swiss_prices import SwissPrices
from duru.trips.content import Stop

QuoteStatus = Literal["pending", "ready", "failed"]
FlightLabel = Literal["cheapest", "fastest", "balanced"]
StayTier = Literal["budget", "midRange", "upscale"]
LodgingKind = Literal["hostel", "hotel"]
SearchSite = Literal["naver", "skyscanner", "kayak", "booking", "airbnb"]


class QuoteRoute(ApiModel):
    """The part of a trip that a quote prices."""

    start_date: date
    days: int
    party: Party
    stops: tuple[Stop, ...]


class PriceRange(ApiModel):
    low_krw: int
    high_krw: int


class SitePrice(ApiModel):
    """A price that was seen on a booking site."""

    site: str
    price_krw: int
    observed_on: date
    url: str | None


class SearchLink(ApiModel):
    site: SearchSite
    url: str


class RideLink(ApiModel):
    url: str
    is_prefilled: bool
    # False when the operator has no known site, and `url` is a journey planner.
    is_official: bool


class TransportLink(RideLink):
    """One train, bus, ferry or short flight. Its fare is always an estimate."""

    travel_date: date
    from_city_id: str
    to_city_id: str
    connection_id: str
    mode: TravelMode
    operator_name: str
    service: str | None
    minutes: int
    is_overnight: bool
    adult_krw: int
    # Of `total_krw`; None for a fixed fare in some stored quotes.
    range: PriceRange | None
    total_krw: int


class FlightDirection(ApiModel):
    airline: str
    airline_name: LocalizedText
    airport_id: str
    airport_city_id: str
    # The airport of the one stop; None for a direct flight.
    via: str | None
    minutes: int
    # The rides between `airport_city_id` and the trip's first or last stop.
    access_links: list[TransportLink]


class FlightOffer(ApiModel):
    id: str
    labels: list[FlightLabel]
    origin: Literal["ICN"] = "ICN"
    dest: str
    out: date
    back: date
    outbound: FlightDirection
    inbound: FlightDirection
    # For one adult. An estimate has a `range` and no `site`.
    price_krw: int
    site: str | None
    range: PriceRange | None
    # Lowest first.
    site_prices: list[SitePrice]
    search_links: list[SearchLink]
    total_krw: int


class StayOffer(ApiModel):
    """`total_krw` is `nightly_krw` x `room_count` x `nights`."""

    id: str
    stop_id: UUID
    city_id: str
    tier: StayTier
    kind: LodgingKind
    # None where only the class and area are known.
    name: str | None
    check_in: date
    check_out: date
    nights: int
    room_count: int
    is_dorm_bed: bool
    # The average night of one room. An estimate has a `range` and no `site`.
    nightly_krw: int
    site: str | None
    range: PriceRange | None
    site_prices: list[SitePrice]
    url: str
    search_links: list[SearchLink]
    total_krw: int


class QuoteContent(ApiModel):
    rates: ExchangeRates
    total_nights: int
    flights: list[FlightOffer]
    # In stop order, three for each stop with a night.
    stays: list[StayOffer]
    # The rides between stops.
    leg_links: list[TransportLink]
    swiss_prices: SwissPrices | None


class QuoteSelection(ApiModel):
    flight_id: str
    # One for each stop with a night.
    stay_ids: list[str]
    excursion_ids: list[str]
