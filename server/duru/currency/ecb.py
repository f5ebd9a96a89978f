"""Reads the European Central Bank's reference rates from its CSV or ZIP files."""

from decimal import Context
from functools import cache
from zipfile import BadZipFile

from currency_converter import SINGLE_DAY_CURRENCY_FILE, CurrencyConverter

from duru.currency.money import ExchangeRates

# The currencies that the price tables use.
REQUIRED_CURRENCIES = ("KRW", "EUR", "CHF")
# Significant digits instead of decimals, because one forint is worth about 4 won.
RATE_CONTEXT = Context(prec=6)


class RateSourceError(Exception):
    pass


def read_ecb_rates(source: str) -> ExchangeRates:
    """The latest day's rates in `source`, a path or an HTTP address."""
    try:
        converter = CurrencyConverter(source, decimal=True)
        bounds = converter.bounds or {}
        rate_date = min(bounds[code].last_date for code in REQUIRED_CURRENCIES)
        won_per_unit = {
            code: RATE_CONTEXT.create_decimal(converter.convert(1, code, "KRW", rate_date))
            for code, (first_date, last_date) in bounds.items()
            if code != "KRW" and first_date <= rate_date <= last_date
        }
    except (OSError, BadZipFile, ValueError, KeyError, ArithmeticError, StopIteration) as error:
        raise RateSourceError(
            f"Cannot read ECB rates for KRW and CHF from {source!r}: {error!r}."
        ) from error
    if min(won_per_unit.values()) <= 0:
        raise RateSourceError(f"{source!r} holds a rate that is not positive.")
    return ExchangeRates(rate_date=rate_date, won_per_unit=won_per_unit)


@cache
def get_bundled_rates() -> ExchangeRates:
    return read_ecb_rates(SINGLE_DAY_CURRENCY_FILE)
