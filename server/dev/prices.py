"""A price provider that adds sample prices from fictional sites and can be made to fail.

A traveller's age selects the behaviour, so it works in any worker process without shared state.
"""

import time
from collections.abc import Collection
from datetime import date
from decimal import Decimal

from duru.core.clock import get_today
from duru.passes.pass_days import PassValidity
from duru.passes.tables import EurailProduct, EurailTable
from duru.quotes.content import QuoteRoute
from duru.quotes.imported_prices import ImportedPrices
from duru.quotes.providers import ObservedFare

FAILING_AGE = 99
SLOW_AGE = 98
TEST_PASS_AGE = 97
SLOW_DELAY_SECONDS = 8

SAMPLE_AIRPORT_ID = "CDG"
SAMPLE_FARES = [
    ("KE", "Sample Travel", 1_384_000),
    ("KE", "Example Fares", 1_412_000),
    ("OZ", "Sample Travel", 1_352_000),
]
TEST_PASS_KRW = Decimal(700_000)
TEST_PASS = EurailProduct(
    id="test-pass",
    validity=PassValidity(months=1, travel_days=4),
    prices={"second": {"senior": TEST_PASS_KRW}, "first": {"senior": TEST_PASS_KRW}},
)


class DevPrices(ImportedPrices):
    def list_fares(
        self, route: QuoteRoute, airport_ids: Collection[str], return_date: date
    ) -> list[ObservedFare]:
        if FAILING_AGE in route.party.ages:
            raise ConnectionError(f"The dev provider fails for a traveller aged {FAILING_AGE}.")
        if SLOW_AGE in route.party.ages:
            time.sleep(SLOW_DELAY_SECONDS)
        return super().list_fares(route, airport_ids, return_date) or [
            ObservedFare(
                dest=SAMPLE_AIRPORT_ID,
                return_from=return_from,
                airline=airline,
                site=site,
                price_krw=price_krw,
                observed_on=get_today(),
                url="https://example.com",
            )
            for airline, site, price_krw in SAMPLE_FARES
            for return_from in (SAMPLE_AIRPORT_ID, "FCO")
        ]

    def get_eurail_table(self, route: QuoteRoute) -> EurailTable:
        table = super().get_eurail_table(route)
        if TEST_PASS_AGE in route.party.ages:
            return table.model_copy(update={"currency": "KRW", "passes": (TEST_PASS,)})
        return table
