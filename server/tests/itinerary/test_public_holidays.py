from datetime import date

from duru.itinerary.public_holidays import find_holiday_name


def test_ordinary_sunday_is_no_holiday_in_any_catalog_country(catalog):
    countries = {city.country for city in catalog.cities.values()}

    assert {find_holiday_name(country, date(2027, 1, 17)) for country in countries} == {None}
