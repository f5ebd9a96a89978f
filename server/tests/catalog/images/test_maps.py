from itertools import combinations
from math import dist
from xml.etree import ElementTree

import pytest

from duru.catalog.images import maps
from duru.catalog.images.geometry import read_country_rings
from duru.catalog.images.maps import render_locator_map, render_route_map

MAX_LOCATOR_BYTES = 12 * 1024


def find_elements(document, tag):
    return ElementTree.fromstring(document).findall(f".//{{*}}{tag}")


def list_pin_centers(document):
    return [
        (float(pin.get("cx")), float(pin.get("cy"))) for pin in find_elements(document, "circle")
    ]


def count_paths(document, fill):
    return sum(path.get("fill") == fill for path in find_elements(document, "path"))


@pytest.fixture
def render_route(catalog):
    return lambda *city_ids: render_route_map([catalog.cities[key] for key in city_ids], 358, 200)


@pytest.fixture(scope="module")
def locator_maps(catalog):
    return {city.id: render_locator_map(city) for city in catalog.cities.values()}


def test_every_country_has_an_outline(catalog):
    assert {city.country for city in catalog.cities.values()} <= read_country_rings().keys()


def test_every_locator_shows_its_whole_pin(locator_maps):
    margin = maps.LOCATOR_PIN_RADIUS
    for city_id, document in locator_maps.items():
        [(x, y)] = list_pin_centers(document)

        assert margin < x < maps.LOCATOR_WIDTH - margin, city_id
        assert margin < y < maps.LOCATOR_HEIGHT - margin, city_id


def test_every_locator_is_small(locator_maps):
    assert max(map(len, locator_maps.values())) < MAX_LOCATOR_BYTES


def test_locator_highlights_one_country(locator_maps):
    assert count_paths(locator_maps["interlaken"], maps.LOCATOR_COUNTRY_COLOR) == 1


def test_route_highlights_each_visited_country(render_route):
    assert count_paths(render_route("paris", "venice", "rome"), maps.ROUTE_COUNTRY_COLOR) == 2


def test_route_has_north_at_the_top_and_east_on_the_right(render_route):
    (london_x, london_y), (rome_x, rome_y) = list_pin_centers(render_route("london", "rome"))

    assert london_x < rome_x
    assert london_y < rome_y


def test_single_city_is_centered(render_route):
    assert list_pin_centers(render_route("prague")) == [(179, 100)]


@pytest.mark.parametrize(
    "city_ids", [("lisbon", "interlaken", "grindelwald", "lucerne"), ("paris", "rome", "paris")]
)
def test_pins_do_not_cover_each_other(render_route, city_ids):
    centers = list_pin_centers(render_route(*city_ids))

    assert min(dist(*pair) for pair in combinations(centers, 2)) > 2 * maps.ROUTE_PIN_RADIUS - 1


def test_tenth_pin_has_two_digits(catalog, render_route):
    groups = find_elements(render_route(*list(catalog.cities)[:10]), "g")

    assert [len(group) for group in groups if group.get("transform")] == [1] * 9 + [2]


def test_route_uses_only_elements_that_phones_draw(render_route):
    elements = find_elements(render_route("paris", "rome"), "*")

    assert {element.tag.rpartition("}")[2] for element in elements} == {"g", "path", "circle"}


def test_empty_route_is_refused(render_route):
    with pytest.raises(ValueError, match="at least one city"):
        render_route()
