from sqlalchemy import select

from duru.core.database import db
from duru.currency.models import ExchangeRatesRow
from duru.currency.money import ExchangeRates


def find_latest_rates() -> ExchangeRates | None:
    query = select(ExchangeRatesRow).order_by(ExchangeRatesRow.rate_date.desc()).limit(1)
    row = db.session.scalar(query)
    return ExchangeRates.model_validate(row) if row else None


def save_rates(rates: ExchangeRates) -> None:
    won_per_unit = {code: str(rate) for code, rate in rates.won_per_unit.items()}
    db.session.merge(ExchangeRatesRow(rate_date=rates.rate_date, won_per_unit=won_per_unit))
