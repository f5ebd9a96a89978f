"""Conversion to whole won. Each line is rounded once, and a total is the sum of its lines."""

from datetime import date
from decimal import ROUND_HALF_UP, Decimal

from duru.core.schemas import ApiModel

MAX_FRESH_RATE_AGE_DAYS = 7


def round_won(amount: Decimal, step: int = 1) -> int:
    return int((amount / step).to_integral_value(ROUND_HALF_UP)) * step


class ExchangeRates(ApiModel):
    # The day for which the ECB published the rates.
    rate_date: date
    won_per_unit: dict[str, Decimal]

    def convert_to_won(self, amount: Decimal, currency: str) -> int:
        return round_won(amount if currency == "KRW" else amount * self.won_per_unit[currency])

    def is_stale_on(self, day: date) -> bool:
        return (day - self.rate_date).days > MAX_FRESH_RATE_AGE_DAYS
