"""Counts and minimums of the bundled guides."""

from collections import Counter

import pytest

from duru.catalog.files import read_catalog
from duru.catalog.presenters import build_city_list

TOP_CITY_COUNT = 15
TOP_CITY_MINIMUMS = Counter(sight=40, food=20, shop=10)
TRANSIT_CITY_MINIMUMS = Counter(sight=18, food=6, shop=4)
FOOD_REQUIRED_CITY_COUNT = 120


@pytest.fixture(scope="module")
def bundled_catalog():
    return read_catalog()


def find_shortfalls(catalog, city_ids, minimums):
    """Map each city id to the number of places that it lacks, by theme."""
    shortfalls = {
        city_id: minimums - Counter(place.theme for place in catalog.places_by_city[city_id])
        for city_id in city_ids
    }
    return {city_id: counts for city_id, counts in shortfalls.items() if counts}


@pytest.mark.parametrize(
    ("flag", "expected_count"), [("has_guide", 630), ("pass_info", 358), ("has_transit", 68)]
)
def test_city_flag_has_expected_count(bundled_catalog, flag, expected_count):
    cities = build_city_list(bundled_catalog).cities

    assert sum(getattr(city, flag) for city in cities) == expected_count


def test_catalog_has_at_least_6000_places(bundled_catalog):
    assert len(bundled_catalog.places) >= 6000


def test_top_transit_cities_have_full_guides(bundled_catalog):
    city_ids = [city_id for city_id in bundled_catalog.cities if city_id in bundled_catalog.transit]

    assert find_shortfalls(bundled_catalog, city_ids[:TOP_CITY_COUNT], TOP_CITY_MINIMUMS) == {}


def test_transit_cities_meet_their_minimums(bundled_catalog):
    assert find_shortfalls(bundled_catalog, bundled_catalog.transit, TRANSIT_CITY_MINIMUMS) == {}


def test_every_city_has_four_sights(bundled_catalog):
    assert find_shortfalls(bundled_catalog, bundled_catalog.cities, Counter(sight=4)) == {}


def test_popular_cities_have_a_place_to_eat(bundled_catalog):
    city_ids = list(bundled_catalog.cities)[:FOOD_REQUIRED_CITY_COUNT]

    assert find_shortfalls(bundled_catalog, city_ids, Counter(food=1)) == {}


def test_every_place_in_a_transit_city_has_a_description(bundled_catalog):
    undescribed_ids = [
        place.id
        for city_id in bundled_catalog.transit
        for place in bundled_catalog.places_by_city[city_id]
        if place.description is None
    ]

    assert undescribed_ids == []
