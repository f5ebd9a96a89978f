"""National and regional public holidays."""

from datetime import date
from functools import cache, lru_cache
from pathlib import Path

from holidays import HolidayBase, country_holidays

from duru.catalog.city import City
from duru.core.price_tables import TableRecord, read_table
from duru.itinerary.schemas import PublicHolidayWarning

DATA_DIRECTORY = Path(__file__).parent / "data"
SUBSTITUTE_SUFFIX = " (observed)"


class HolidayNameTable(TableRecord):
    korean_names: dict[str, str]
    korean_substitute_suffix: str


class HolidayRegionTable(TableRecord):
    # By country and by subdivision.
    city_ids: dict[str, dict[str, list[str]]]


def find_holiday_warning(city: City, day: date) -> PublicHolidayWarning | None:
    subdivision = get_subdivisions_by_city().get(city.id)
    names = _get_holidays(city.country, subdivision, day.year).get_list(day)
    if not names:
        return None
    return PublicHolidayWarning(
        country=city.country, name=", ".join(names), name_ko=", ".join(map(_translate_name, names))
    )


@cache
def get_subdivisions_by_city() -> dict[str, str]:
    """A city that is not listed has only its country's holidays."""
    table = read_table(DATA_DIRECTORY / "holiday_regions.yaml", HolidayRegionTable)
    return {
        city_id: subdivision
        for subdivisions in table.city_ids.values()
        for subdivision, city_ids in subdivisions.items()
        for city_id in city_ids
    }


def _translate_name(name: str) -> str:
    """A name that the table lacks stays in English."""
    table = _get_name_table()
    korean_name = table.korean_names.get(name.removesuffix(SUBSTITUTE_SUFFIX))
    if korean_name and name.endswith(SUBSTITUTE_SUFFIX):
        return f"{korean_name} {table.korean_substitute_suffix}"
    return korean_name or name


@lru_cache(maxsize=512)
def _get_holidays(country: str, subdivision: str | None, year: int) -> HolidayBase:
    return country_holidays(country, subdiv=subdivision, years=year, language="en_US")


@cache
def _get_name_table() -> HolidayNameTable:
    return read_table(DATA_DIRECTORY / "holiday_names.yaml", HolidayNameTable)
