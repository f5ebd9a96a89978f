from datetime import date

import pytest

from duru.itinerary.public_holidays import find_holiday_warning, get_subdivisions_by_city


def test_ordinary_sunday_is_no_holiday_in_any_city(catalog):
    warnings = {find_holiday_warning(city, date(2027, 1, 17)) for city in catalog.cities.values()}

    assert warnings == {None}


@pytest.mark.parametrize(
    ("city_id", "day", "expected"),
    [
        ("paris", date(2027, 5, 6), "예수 승천일"),
        ("london", date(2027, 12, 27), "성탄절 대체 휴일"),
        ("valletta", date(2027, 6, 7), "Sette Giugno"),
    ],
)
def test_korean_name_falls_back_to_english(catalog, city_id, day, expected):
    assert find_holiday_warning(catalog.cities[city_id], day).name_ko == expected


@pytest.mark.parametrize(
    ("day", "city_id", "other_city_id"),
    [
        (date(2028, 12, 26), "barcelona", "madrid"),
        (date(2028, 12, 26), "strasbourg", "paris"),
        (date(2027, 11, 1), "lucerne", "zurich"),
        (date(2027, 8, 30), "london", "edinburgh"),
        (date(2027, 6, 29), "rome", "florence"),
    ],
)
def test_regional_holiday_applies_only_in_its_region(catalog, day, city_id, other_city_id):
    assert find_holiday_warning(catalog.cities[city_id], day)
    assert find_holiday_warning(catalog.cities[other_city_id], day) is None


def test_region_table_names_only_catalog_cities(catalog):
    assert get_subdivisions_by_city().keys() - catalog.cities.keys() == set()


def test_every_city_of_a_country_with_regional_calendars_has_a_region(catalog):
    city_ids = {c.id for c in catalog.cities.values() if c.country in ("CH", "DE", "ES", "GB")}

    assert city_ids - get_subdivisions_by_city().keys() == set()
