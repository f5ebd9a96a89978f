"""Walking distances and times, estimated from straight lines."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise

from duru.catalog.transit import Point
from duru.core.geo import Located, get_distance_km
from duru.transit.schemas import TransitStep

WALK_METERS_PER_MINUTE = 80
DEFAULT_DETOUR_FACTOR = 1.25


@dataclass(frozen=True)
class WalkModel:
    detour_factor: float = DEFAULT_DETOUR_FACTOR
    islands: tuple[Sequence[Point], ...] = ()

    def get_meters(self, origin: Located, destination: Located) -> float:
        return get_distance_km(origin, destination) * 1000 * self.detour_factor

    def find_island_index(self, point: Located) -> int | None:
        """None on the mainland. A walk joins only points with the same result."""
        return next(
            (index for index, outline in enumerate(self.islands) if _is_inside(point, outline)),
            None,
        )


def build_walk_step(
    meters: float, from_station: str | None = None, to_station: str | None = None
) -> TransitStep:
    return TransitStep(
        mode="walk",
        duration_minutes=max(1, round(meters / WALK_METERS_PER_MINUTE)),
        walk_meters=round(meters / 10) * 10,
        from_station=from_station,
        to_station=to_station,
    )


def _is_inside(point: Located, outline: Sequence[Point]) -> bool:
    """The even-odd rule: count the edges that a ray from `point` to the east crosses."""
    crossing_count = 0
    for start, end in pairwise([*outline, outline[0]]):
        if (start.lat > point.lat) != (end.lat > point.lat):
            share = (point.lat - start.lat) / (end.lat - start.lat)
            crossing_count += point.lng < start.lng + share * (end.lng - start.lng)
    return crossing_count % 2 == 1
