from duru.core.clock import get_today
from duru.currency import repository
from duru.currency.ecb import RateSourceError, get_bundled_rates, read_ecb_rates
from duru.currency.money import ExchangeRates


def get_rates() -> ExchangeRates:
    """The newer of the loaded and the bundled rates."""
    loaded, bundled = repository.find_latest_rates(), get_bundled_rates()
    return loaded if loaded and loaded.rate_date >= bundled.rate_date else bundled


def load_rates(source: str) -> ExchangeRates:
    rates = read_ecb_rates(source)
    if rates.rate_date > get_today():
        raise RateSourceError(f"{source!r} holds rates for {rates.rate_date}, a future date.")
    repository.save_rates(rates)
    return rates
