"""Where observed prices come from. Production reads what the operator imported."""

from collections.abc import Collection
from datetime import date
from typing import Protocol

from flask import Flask, current_app

from duru.passes.tables import EurailTable
from duru.quotes.content import QuoteRoute, SitePrice, StayTier


class ObservedFare(SitePrice):
    dest: str
    return_from: str
    airline: str


class ObservedRoomRate(SitePrice):
    city_id: str
    night: date
    name: str
    guest_count: int
    tier: StayTier


class PriceProvider(Protocol):
    def list_fares(
        self, route: QuoteRoute, airport_ids: Collection[str], return_date: date
    ) -> list[ObservedFare]:
        """The round trips that land at one of `airport_ids` on the route's start date."""
        ...

    def list_room_rates(self, nights: Collection[tuple[str, date]]) -> list[ObservedRoomRate]:
        """The rates of `nights`, each a city id and a date."""
        ...

    def get_eurail_table(self, route: QuoteRoute) -> EurailTable: ...


def set_price_provider(app: Flask, provider: PriceProvider) -> None:
    app.extensions["price_provider"] = provider


def get_price_provider() -> PriceProvider:
    return current_app.extensions["price_provider"]
