from datetime import date
from uuid import uuid4

import pytest

from dev.prices import DevPrices
from duru.core.party import Party
from duru.currency.money import ExchangeRates
from duru.quotes.content import QuoteRoute
from duru.quotes.context import PricingContext
from duru.quotes.imported_prices import ImportedPrices
from duru.quotes.pricing import price_route
from duru.trips.content import Stop

RATES = ExchangeRates(rate_date=date(2027, 1, 8), won_per_unit={"EUR": 1500, "CHF": 1650})


@pytest.fixture
def dev_prices(app, monkeypatch):
    monkeypatch.setitem(app.extensions, "price_provider", DevPrices())


@pytest.fixture
def price_stops(app, catalog):
    """`price_stops(("paris", 3), ("rome", 2), ages=(30,))` prices a route with the models."""

    def price_stops(*stops, ages=(30, 30), start_date=date(2027, 5, 9), today=date(2027, 1, 10)):
        route = QuoteRoute(
            start_date=start_date,
            days=60,
            party=Party(ages=ages, room_count=1),
            stops=[
                Stop(
                    id=uuid4(),
                    city_id=city_id,
                    nights=nights,
                    outbound_connection_id=next(iter(connection_id), None),
                )
                for city_id, nights, *connection_id in stops
            ],
        )
        with app.app_context():
            return price_route(PricingContext(catalog, route, RATES, today), ImportedPrices())

    return price_stops


@pytest.fixture
def import_prices(app, tmp_path):
    """`import_prices("import-fares", header, row, ...)` returns the command's output."""

    def import_prices(command, *lines):
        path = tmp_path / "prices.csv"
        path.write_text("\n".join(lines))
        return app.test_cli_runner().invoke(args=["quotes", command, str(path)]).output

    return import_prices
