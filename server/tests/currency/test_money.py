from datetime import date
from decimal import Decimal

from duru.currency.money import ExchangeRates


def build_rates(**won_per_unit):
    return ExchangeRates(rate_date=date(2027, 3, 1), won_per_unit=won_per_unit)


def test_each_currency_converts_at_its_own_rate():
    rates = build_rates(EUR="1500", CHF="1650", HUF="3.9")
    lines = {"EUR": 100, "CHF": 100, "HUF": 10_000}

    total = sum(rates.convert_to_won(Decimal(amount), code) for code, amount in lines.items())

    assert total == 354_000


def test_line_is_rounded_to_whole_won_before_summing():
    line = build_rates(EUR="1523.45").convert_to_won(Decimal("39.90"), "EUR")

    assert (line, 3 * line) == (60_786, 182_358)


def test_rates_become_stale_on_the_eighth_day():
    rates = build_rates()

    assert [rates.is_stale_on(date(2027, 3, day)) for day in (8, 9)] == [False, True]
