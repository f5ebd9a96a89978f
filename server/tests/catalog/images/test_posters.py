import re
from itertools import pairwise, product
from typing import get_args
from xml.etree import ElementTree

import pytest

from duru.catalog.city import Area, Palette, Scene
from duru.catalog.images.posters import POSTER_DIRECTORY, SCENE_DIRECTORY, render_poster

MAX_POSTER_BYTES = 12 * 1024
ALLOWED_TAGS = {"svg", "g", "path", "linearGradient", "stop"}
POSTER_PATHS = sorted(POSTER_DIRECTORY.glob("*.svg"))
TEMPLATE_PATHS = sorted(SCENE_DIRECTORY.rglob("*.svg"))
# Apple's CoreSVG misreads arc flags that have no separator, as in "a5 5 0 011 1".
PACKED_ARC_FLAGS = re.compile(r"[aA][\d.]+ [\d.]+ [\d.]+ (?![01] [01][ -])")


def assert_poster_format(document, city_id):
    root = ElementTree.fromstring(document)
    gradient_ids = [element.get("id") for element in root.iter() if element.get("id")]

    assert root.get("viewBox") == "0 0 600 800"
    assert len(document.encode()) < MAX_POSTER_BYTES
    assert {element.tag.rpartition("}")[2] for element in root.iter()} <= ALLOWED_TAGS
    assert all(gradient_id.startswith(f"{city_id}-") for gradient_id in gradient_ids)
    assert sorted(re.findall(r"url\(#(.+?)\)", document)) == sorted(set(gradient_ids))
    assert not PACKED_ARC_FLAGS.search(document)


@pytest.fixture
def build_city(catalog):
    """Builds a city that has no poster file."""
    return lambda **fields: catalog.cities["paris"].model_copy(update={"id": "sample"} | fields)


def test_every_city_gets_a_valid_poster(catalog):
    for city in catalog.cities.values():
        assert_poster_format(render_poster(city), city.id)


def test_every_poster_file_belongs_to_a_city(catalog):
    assert {path.stem for path in POSTER_PATHS} <= catalog.cities.keys()


def test_poster_file_takes_precedence_over_the_scene(catalog):
    expected = (POSTER_DIRECTORY / "rome.svg").read_text(encoding="utf-8")

    assert render_poster(catalog.cities["rome"]) == expected


@pytest.mark.parametrize("scene", get_args(Scene))
def test_scene_is_valid_in_every_palette_and_area(build_city, scene):
    for palette, area, index in product(get_args(Palette), get_args(Area), range(8)):
        city = build_city(id=f"sample-{index}", scene=scene, palette=palette, area=area)

        assert_poster_format(render_poster(city), city.id)


def test_every_template_directory_names_a_scene_or_its_area():
    directories = {path.parent.relative_to(SCENE_DIRECTORY).as_posix() for path in TEMPLATE_PATHS}
    area_directories = {"/".join(parts) for parts in product(get_args(Scene), get_args(Area))}

    assert directories - area_directories == set(get_args(Scene))


def test_scene_is_the_same_on_every_render(build_city):
    assert render_poster(build_city()) == render_poster(build_city())


def test_area_templates_replace_the_default_ones(build_city):
    southern_poster = render_poster(build_city(scene="beach", area="southern"))

    assert southern_poster != render_poster(build_city(scene="beach", area="northern"))


def test_cities_with_the_same_scene_and_palette_get_different_posters(build_city):
    cities = [build_city(id=f"sample-{index}", scene="castle") for index in range(20)]
    documents = [render_poster(city).replace(city.id, "") for city in cities]

    assert all(first != second for first, second in pairwise(documents))
