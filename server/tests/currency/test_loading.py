from datetime import date, timedelta
from decimal import Decimal
from functools import partial
from http.server import HTTPServer, SimpleHTTPRequestHandler
from threading import Thread

import pytest

from duru.core.clock import get_today
from duru.currency.ecb import get_bundled_rates
from duru.currency.service import get_rates
from duru.currency.tasks import refresh_rates


@pytest.fixture
def read_rates(app):
    def read_rates():
        with app.app_context():
            return get_rates()

    return read_rates


def test_loaded_rates_replace_the_bundled_ones(load_rates, read_rates):
    load_rates(won_per_euro=1600)

    assert read_rates().won_per_unit == {"EUR": Decimal(1600), "CHF": Decimal(2000)}


def test_rates_older_than_the_bundled_ones_are_not_used(load_rates, read_rates):
    load_rates(won_per_euro=1300, rate_date=date(2020, 1, 2))

    assert read_rates() == get_bundled_rates()


def test_rates_of_a_future_date_are_refused(load_rates):
    result = load_rates(won_per_euro=1600, rate_date=get_today() + timedelta(days=2))

    assert "a future date" in result.output


@pytest.mark.parametrize("text", ["", "<html>\n<p>Not found</p>", "Date,USD\n2026-12-01,1.1"])
def test_file_without_won_rates_is_refused_by_name(app, tmp_path, text):
    (tmp_path / "rates.csv").write_text(text)

    result = app.test_cli_runner().invoke(args=["currency", "load", str(tmp_path / "rates.csv")])

    assert "Cannot read ECB rates for KRW and CHF" in result.output


def test_daily_job_loads_the_configured_address(settings, tmp_path, read_rates):
    (tmp_path / "rates.csv").write_text(f"Date,KRW,CHF\n{get_today()},1555.5,0.9\n")
    handler = partial(SimpleHTTPRequestHandler, directory=tmp_path)
    with HTTPServer(("127.0.0.1", 0), handler) as server:
        Thread(target=server.handle_request, daemon=True).start()
        settings.exchange_rates_source = f"http://127.0.0.1:{server.server_port}/rates.csv"

        refresh_rates.apply().get()

    assert read_rates().rate_date == get_today()
