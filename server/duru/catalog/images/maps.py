"""The locator map of a city and the map of a route."""

from collections.abc import Container, Sequence
from functools import cache

import numpy as np
import yaml

from duru.catalog.city import City
from duru.catalog.files import DATA_DIRECTORY
from duru.catalog.images.geometry import (
    Points,
    Viewport,
    fit_viewport,
    project_locations,
    read_country_rings,
    trace_polyline,
    trace_rings,
)

SEA_COLOR = "#D3E4F0"
LAND_COLOR = "#ECEDE7"
BORDER_COLOR = "#CBCDC6"
ROUTE_COUNTRY_COLOR = "#FBFAF5"
LOCATOR_COUNTRY_COLOR = "#B8D3F7"
ACCENT_COLOR = "#0066DD"

LOCATOR_WIDTH = 124
LOCATOR_HEIGHT = 90
LOCATOR_PADDING = 11
LOCATOR_PIN_RADIUS = 6.5
LOCATOR_MIN_SPAN_DEGREES = 3

ROUTE_PADDING = 28
ROUTE_PIN_RADIUS = 11
ROUTE_MIN_SPAN_DEGREES = 5
PIN_SEPARATION_ITERATIONS = 20
# In the units of digit_outlines.yaml.
DIGIT_ADVANCE = 60
DIGIT_SCALE = 0.12


def render_locator_map(city: City) -> str:
    location = project_locations([city])
    # Only the largest ring is framed: remote islands would shrink the rest of the country.
    mainland = [ring.points for ring in read_country_rings().get(city.country, [])[:1]]
    viewport = fit_viewport(
        np.vstack([location, *mainland]),
        LOCATOR_WIDTH,
        LOCATOR_HEIGHT,
        LOCATOR_PADDING,
        LOCATOR_MIN_SPAN_DEGREES,
    )
    [(x, y)] = viewport.convert_to_pixels(location)
    countries = _draw_countries(viewport, {city.country}, LOCATOR_COUNTRY_COLOR)
    return _build_document(viewport, countries + _draw_pin(x, y, LOCATOR_PIN_RADIUS))


def render_route_map(cities: Sequence[City], width: int, height: int, left_inset: float = 0) -> str:
    """Join `cities` in order with straight lines. Pins are numbered from 1."""
    if not cities:
        raise ValueError("cities is empty; a route map needs at least one city.")
    locations = project_locations(cities)
    viewport = fit_viewport(
        locations, width, height, ROUTE_PADDING, ROUTE_MIN_SPAN_DEGREES, left_inset
    )
    pixels = separate_pins(viewport.convert_to_pixels(locations), viewport)
    countries = _draw_countries(viewport, {city.country for city in cities}, ROUTE_COUNTRY_COLOR)
    pins = "".join(
        _draw_pin(x, y, ROUTE_PIN_RADIUS) + _draw_number(x, y, number)
        for number, (x, y) in enumerate(pixels, 1)
    )
    return _build_document(viewport, countries + _draw_route_line(pixels) + pins)


def separate_pins(pixels: Points, viewport: Viewport) -> Points:
    """Push overlapping pins apart, within the viewport, so that their numbers stay legible."""
    # The spiral offset gives a direction to the pins of a city that is visited twice.
    angles = np.arange(len(pixels))
    pixels = pixels + 0.01 * np.column_stack([np.cos(angles), np.sin(angles)])
    margin = ROUTE_PIN_RADIUS + 1
    for _ in range(PIN_SEPARATION_ITERATIONS):
        offsets = pixels[:, np.newaxis] - pixels
        distances = np.linalg.norm(offsets, axis=2, keepdims=True).clip(min=1e-9)
        overlaps = (2 * ROUTE_PIN_RADIUS - distances).clip(min=0)
        pixels += (offsets / distances * overlaps / 2).sum(axis=1)
        pixels = pixels.clip(margin, viewport.size - margin)
    return pixels


def _build_document(viewport: Viewport, content: str) -> str:
    width, height = viewport.size
    return (
        f'<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 {width:g} {height:g}">'
        f'<path fill="{SEA_COLOR}" d="M0 0H{width:g}V{height:g}H0z"/>{content}</svg>'
    )


def _draw_countries(viewport: Viewport, highlighted: Container[str], highlight_color: str) -> str:
    paths = "".join(
        f'<path fill="{highlight_color if country in highlighted else LAND_COLOR}" d="{outline}"/>'
        for country, rings in read_country_rings().items()
        if (outline := trace_rings(rings, viewport))
    )
    return f'<g stroke="{BORDER_COLOR}" stroke-width=".8" stroke-linejoin="round">{paths}</g>'


def _draw_route_line(pixels: Points) -> str:
    if not (line := trace_polyline(pixels)):
        return ""
    return (
        '<g fill="none" stroke-linejoin="round">'
        f'<path stroke="#FFF" stroke-width="7" d="{line}"/>'
        f'<path stroke="{ACCENT_COLOR}" stroke-width="3.5" d="{line}"/></g>'
    )


def _draw_pin(x: float, y: float, radius: float) -> str:
    return (
        f'<circle cx="{x:.1f}" cy="{y:.1f}" r="{radius}" fill="{ACCENT_COLOR}" '
        'stroke="#FFF" stroke-width="2"/>'
    )


def _draw_number(x: float, y: float, number: int) -> str:
    digits = str(number)
    paths = "".join(
        f'<path transform="translate({(index - (len(digits) - 1) / 2) * DIGIT_ADVANCE:g})" '
        f'd="{_read_digit_outlines()[int(digit)]}"/>'
        for index, digit in enumerate(digits)
    )
    return f'<g fill="#FFF" transform="translate({x:.1f} {y:.1f}) scale({DIGIT_SCALE})">{paths}</g>'


@cache
def _read_digit_outlines() -> list[str]:
    return yaml.safe_load((DATA_DIRECTORY / "digit_outlines.yaml").read_bytes())
