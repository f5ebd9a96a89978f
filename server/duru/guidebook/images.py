"""The guidebook's images as `data:` URLs, and the colours of transit line badges."""

from base64 import b64encode
from collections.abc import Sequence
from functools import cache

from PIL.ImageColor import getrgb

from duru.catalog.city import City
from duru.catalog.images.maps import render_locator_map, render_route_map
from duru.catalog.images.posters import render_poster
from duru.guidebook.gradients import flatten_gradients
from duru.guidebook.pdf import ASSETS_DIRECTORY

ROUTE_MAP_WIDTH = 520
ROUTE_MAP_HEIGHT = 400
# The relative luminance at which white and #1F1F1F have the same WCAG contrast.
EQUAL_CONTRAST_LUMINANCE = 0.209


def get_poster_url(city: City) -> str:
    return _encode_svg(flatten_gradients(render_poster(city)))


def get_locator_map_url(city: City) -> str:
    return _encode_svg(render_locator_map(city))


def get_route_map_url(cities: Sequence[City]) -> str:
    return _encode_svg(render_route_map(cities, ROUTE_MAP_WIDTH, ROUTE_MAP_HEIGHT))


@cache
def get_icon_url(name: str) -> str:
    return _encode_svg((ASSETS_DIRECTORY / "icons" / f"{name}.svg").read_text(encoding="utf-8"))


def get_label_color(background_color: str) -> str:
    red, green, blue = ((channel / 255) ** 2.2 for channel in getrgb(background_color)[:3])
    luminance = 0.2126 * red + 0.7152 * green + 0.0722 * blue
    return "#1F1F1F" if luminance > EQUAL_CONTRAST_LUMINANCE else "#FFFFFF"


def _encode_svg(svg: str) -> str:
    return f"data:image/svg+xml;base64,{b64encode(svg.encode()).decode()}"
