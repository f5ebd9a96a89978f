from datetime import date

import pytest

from duru.itinerary.public_holidays import find_holiday_warning


def test_ordinary_sunday_is_no_holiday_in_any_catalog_country(catalog):
    countries = {city.country for city in catalog.cities.values()}

    assert {find_holiday_warning(country, date(2027, 1, 17)) for country in countries} == {None}


@pytest.mark.parametrize(
    ("country", "day", "expected"),
    [
        ("FR", date(2027, 5, 6), "예수 승천일"),
        ("GB", date(2027, 12, 27), "성탄절 대체 휴일"),
        ("MT", date(2027, 6, 7), "Sette Giugno"),
    ],
)
def test_korean_name_falls_back_to_english(country, day, expected):
    assert find_holiday_warning(country, day).name_ko == expected
