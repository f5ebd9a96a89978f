"""National public holidays."""

from datetime import date
from functools import lru_cache

from holidays import country_holidays


def find_holiday_name(country: str, day: date) -> str | None:
    return _get_holiday_names(country, day.year).get(day)


@lru_cache(maxsize=512)
def _get_holiday_names(country: str, year: int) -> dict[date, str]:
    return dict(country_holidays(country, years=year, language="en_US"))
