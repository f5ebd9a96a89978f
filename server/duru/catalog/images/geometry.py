"""Country outlines in the Mercator projection, and their conversion to SVG path data."""

import json
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import cache, cached_property

import numpy as np
from numpy.typing import NDArray

from duru.catalog.files import DATA_DIRECTORY
from duru.core.geo import Located

# One (x, y) row per point. Projected points are in degrees of longitude, with y pointing south.
Points = NDArray[np.float64]

SIMPLIFICATION_PIXELS = 0.45
MIN_RING_PIXELS = 1.5
# Outlines are clamped this far outside the image, which hides the stroke of the clamped edges.
CLAMP_MARGIN_PIXELS = 4


@dataclass(frozen=True)
class Ring:
    points: Points
    # Per point, the Douglas-Peucker tolerance above which it is dropped. Two countries hold the
    # same values for their common border, so that simplification opens no gap between them.
    tolerances: NDArray[np.float64]

    @cached_property
    def bounds(self) -> Points:
        """The top left and bottom right corners."""
        return np.array([self.points.min(axis=0), self.points.max(axis=0)])


@dataclass(frozen=True)
class Viewport:
    size: NDArray[np.float64]
    center: NDArray[np.float64]
    pixels_per_degree: float

    def convert_to_pixels(self, points: Points) -> Points:
        return (points - self.center) * self.pixels_per_degree + self.size / 2

    def intersects(self, bounds: Points) -> bool:
        (left, top), (right, bottom) = self.convert_to_pixels(bounds).tolist()
        width, height = self.size.tolist()
        return right > 0 and bottom > 0 and left < width and top < height


def fit_viewport(
    points: Points,
    width: int,
    height: int,
    padding: int,
    min_span_degrees: float,
    left_inset: float = 0,
) -> Viewport:
    size = np.array([width, height], dtype=np.float64)
    spans = np.maximum(np.ptp(points, axis=0), min_span_degrees)
    center = (points.min(axis=0) + points.max(axis=0)) / 2
    inset = np.array([left_inset * (width - 2 * padding), 0])
    pixels_per_degree = float(np.min((size - 2 * padding - inset) / spans))
    return Viewport(size, center - inset / 2 / pixels_per_degree, pixels_per_degree)


def project_locations(locations: Iterable[Located]) -> Points:
    return _project_coordinates(np.array([(item.lng, item.lat) for item in locations]))


@cache
def read_country_rings() -> dict[str, list[Ring]]:
    """Keyed by ISO 3166 code. Countries and rings are ordered by size, so enclaves come last."""
    document = json.loads((DATA_DIRECTORY / "country_outlines.json").read_bytes())
    rings_by_country = {
        country: sorted(map(_parse_ring, rings), key=_get_bounding_area, reverse=True)
        for country, rings in document.items()
    }
    return dict(sorted(rings_by_country.items(), key=lambda item: -_get_bounding_area(item[1][0])))


def trace_rings(rings: Iterable[Ring], viewport: Viewport) -> str:
    """Return SVG path data for the visible parts of `rings`, simplified for the viewport."""
    return "".join(
        _trace_ring(ring, viewport) for ring in rings if viewport.intersects(ring.bounds)
    )


def trace_polyline(pixels: Points) -> str:
    # Rounding before the differences keeps the error from accumulating along the line.
    steps = np.diff(pixels.round(1), axis=0, prepend=0).round(1)
    start, *offsets = (f"{x:g} {y:g}" for x, y in steps.tolist())
    return f"M{start}l{' '.join(offsets)}".replace(" -", "-") if offsets else ""


def _trace_ring(ring: Ring, viewport: Viewport) -> str:
    is_significant = ring.tolerances * viewport.pixels_per_degree >= SIMPLIFICATION_PIXELS
    pixels = _clamp_ring(viewport.convert_to_pixels(ring.points[is_significant]), viewport)
    if len(pixels) < 3 or np.ptp(pixels, axis=0).max() < MIN_RING_PIXELS:
        return ""
    return trace_polyline(pixels) + "z"


def _clamp_ring(pixels: Points, viewport: Viewport) -> Points:
    """Move outside points onto the margin, and keep only the ends of each straight run there."""
    clamped = pixels.clip(-CLAMP_MARGIN_PIXELS, viewport.size + CLAMP_MARGIN_PIXELS)
    distinct = clamped[(clamped != np.roll(clamped, 1, axis=0)).any(axis=1)]
    previous, following = np.roll(distinct, 1, axis=0), np.roll(distinct, -1, axis=0)
    return distinct[~((distinct == previous) & (distinct == following)).any(axis=1)]


def _parse_ring(rows: Sequence[Sequence[float]]) -> Ring:
    """Each of `rows` is (longitude, latitude, tolerance)."""
    table = np.array(rows, dtype=np.float64)
    return Ring(_project_coordinates(table[:, :2]), table[:, 2])


def _project_coordinates(coordinates: NDArray[np.float64]) -> Points:
    longitudes, latitudes = coordinates.T
    return np.column_stack([longitudes, -np.degrees(np.arcsinh(np.tan(np.radians(latitudes))))])


def _get_bounding_area(ring: Ring) -> float:
    return float(np.ptp(ring.points, axis=0).prod())
