"""Compares the catalog's ride times in Porto and Venice with their GTFS timetables.

Usage: python -m dev.check_transit_times REFERENCE_DIRECTORY
"""

import csv
import io
from collections import defaultdict
from collections.abc import Iterable, Iterator
from itertools import accumulate, combinations
from pathlib import Path
from statistics import median, quantiles
from zipfile import ZipFile

import click

from duru.catalog.files import read_catalog
from duru.catalog.transit import CityTransit, Point
from duru.core.geo import get_distance_km

FEED_PATTERNS = {"porto": "gtfs/porto_*.zip", "venice": "gtfs/venice_*.zip"}
MAX_MATCH_DISTANCE_KM = 0.15
MAX_MEDIAN_ERROR = 0.2

# Line name, boarding station, alighting station and stop count. The count separates the two
# ways around a ring, and an express from a stopping service.
RideKey = tuple[str, str, str, int]


@click.command()
@click.argument("reference_directory", type=click.Path(exists=True, path_type=Path))
def compare_ride_times(reference_directory: Path) -> None:
    catalog = read_catalog()
    median_errors = []
    for city_id, pattern in FEED_PATTERNS.items():
        feed_path = next(reference_directory.glob(pattern), None)
        if feed_path is None:
            raise click.ClickException(f"No file matches {reference_directory / pattern}.")
        transit = catalog.transit[city_id]
        scheduled = read_scheduled_minutes(feed_path, transit)
        ratios = [
            minutes / scheduled[key]
            for key, minutes in generate_modelled_minutes(transit)
            if scheduled.get(key)
        ]
        errors = [abs(ratio - 1) for ratio in ratios]
        median_errors.append(median(errors))
        click.echo(
            f"{city_id}: {len(errors)} rides, median error {median(errors):.1%}, "
            f"90th percentile {quantiles(errors, n=10)[-1]:.1%}, median ratio {median(ratios):.2f}"
        )
    if max(median_errors) > MAX_MEDIAN_ERROR:
        raise click.ClickException(f"A median error exceeds {MAX_MEDIAN_ERROR:.0%}.")


def generate_rides(
    line_name: str, calls: Iterable[tuple[str, float]]
) -> Iterator[tuple[RideKey, float]]:
    """The minutes between each two of `calls`, which are station names with times."""
    for (index, (origin, start)), (later_index, (destination, end)) in combinations(
        enumerate(calls), 2
    ):
        yield (line_name, origin, destination, later_index - index), end - start


def generate_modelled_minutes(transit: CityTransit) -> Iterator[tuple[RideKey, float]]:
    for line in transit.lines:
        times = list(accumulate(transit.list_hop_minutes(line), initial=0))
        for name in line.name.split(" / "):
            yield from generate_rides(name, zip(line.stops, times, strict=True))


def read_scheduled_minutes(feed_path: Path, transit: CityTransit) -> dict[RideKey, float]:
    """The median, over all trips, of the time between each two stations of `transit`."""
    with ZipFile(feed_path) as feed:
        station_names = {
            row["stop_id"]: find_station_name(transit, row) for row in read_table(feed, "stops")
        }
        route_names = {
            row["route_id"]: row["route_short_name"] for row in read_table(feed, "routes")
        }
        line_names = {
            row["trip_id"]: route_names[row["route_id"]] for row in read_table(feed, "trips")
        }
        calls_by_trip = defaultdict(list)
        for row in sorted(
            read_table(feed, "stop_times"), key=lambda row: int(row["stop_sequence"])
        ):
            if name := station_names[row["stop_id"]]:
                calls_by_trip[row["trip_id"]].append((name, parse_minutes(row["departure_time"])))

    samples: dict[RideKey, list[float]] = defaultdict(list)
    for trip_id, calls in calls_by_trip.items():
        for key, minutes in generate_rides(line_names[trip_id], calls):
            samples[key].append(minutes)
    return {key: median(minutes) for key, minutes in samples.items()}


def find_station_name(transit: CityTransit, stop_row: dict[str, str]) -> str | None:
    stop = Point(float(stop_row["stop_lat"]), float(stop_row["stop_lon"]))
    distance_km, name = min(
        (get_distance_km(stop, point), name) for name, point in transit.stations.items()
    )
    return name if distance_km <= MAX_MATCH_DISTANCE_KM else None


def read_table(feed: ZipFile, name: str) -> list[dict[str, str]]:
    return list(csv.DictReader(io.StringIO(feed.read(f"{name}.txt").decode("utf-8-sig"))))


def parse_minutes(time: str) -> float:
    """GTFS hours run past 24, so `datetime.time` cannot parse them."""
    hours, minutes, seconds = map(int, time.split(":"))
    return hours * 60 + minutes + seconds / 60


if __name__ == "__main__":
    compare_ride_times()
