"""National public holidays."""

from datetime import date
from functools import cache, lru_cache
from pathlib import Path

from holidays import HolidayBase, country_holidays

from duru.core.price_tables import TableRecord, read_table
from duru.itinerary.schemas import PublicHolidayWarning

SUBSTITUTE_SUFFIX = " (observed)"


class HolidayNameTable(TableRecord):
    korean_names: dict[str, str]
    korean_substitute_suffix: str


def find_holiday_warning(country: str, day: date) -> PublicHolidayWarning | None:
    names = _get_holidays(country, day.year).get_list(day)
    if not names:
        return None
    return PublicHolidayWarning(
        country=country, name=", ".join(names), name_ko=", ".join(map(_translate_name, names))
    )


def _translate_name(name: str) -> str:
    """A name that the table lacks stays in English."""
    table = _get_name_table()
    korean_name = table.korean_names.get(name.removesuffix(SUBSTITUTE_SUFFIX))
    if korean_name and name.endswith(SUBSTITUTE_SUFFIX):
        return f"{korean_name} {table.korean_substitute_suffix}"
    return korean_name or name


@lru_cache(maxsize=512)
def _get_holidays(country: str, year: int) -> HolidayBase:
    return country_holidays(country, years=year, language="en_US")


@cache
def _get_name_table() -> HolidayNameTable:
    return read_table(Path(__file__).parent / "data" / "holiday_names.yaml", HolidayNameTable)
