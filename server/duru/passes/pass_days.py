"""Chooses the days on which a pass saves the most."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta

from dateutil.relativedelta import relativedelta

from duru.core.price_tables import TableRecord


class PassValidity(TableRecord):
    days: int = 0
    months: int = 0
    # None for a continuous pass, which is valid on every day of its period.
    travel_days: int | None = None

    def get_last_date(self, start_date: date) -> date:
        return start_date + relativedelta(months=self.months, days=self.days) - timedelta(days=1)


@dataclass(frozen=True)
class PassUse:
    """A journey that a pass can pay for. A night train uses only its departure day."""

    id: str
    departure_date: date
    arrival_date: date
    saving_krw: int


def choose_pass_uses(uses: Sequence[PassUse], validity: PassValidity) -> list[PassUse]:
    """The subset of `uses` that one pass covers with the largest saving.

    Starting before the first use only shortens the period, so each departure date is tried as
    the start. Within a period the days are independent, so the most valuable ones are optimal.
    """
    useful = [use for use in uses if use.saving_krw > 0]
    start_dates = sorted({use.departure_date for use in useful})
    choices = (_choose_in_period(useful, validity, start_date) for start_date in start_dates)
    return max(choices, key=sum_savings, default=[])


def sum_savings(uses: Sequence[PassUse]) -> int:
    return sum(use.saving_krw for use in uses)


def list_pass_dates(uses: Sequence[PassUse]) -> list[date]:
    return sorted({use.departure_date for use in uses})


def _choose_in_period(
    uses: Sequence[PassUse], validity: PassValidity, start_date: date
) -> list[PassUse]:
    last_date = validity.get_last_date(start_date)
    valid = [
        use for use in uses if start_date <= use.departure_date and use.arrival_date <= last_date
    ]
    saving_by_date: Counter[date] = Counter()
    for use in valid:
        saving_by_date[use.departure_date] += use.saving_krw
    pass_dates = dict(saving_by_date.most_common(validity.travel_days))
    return [use for use in valid if use.departure_date in pass_dates]
