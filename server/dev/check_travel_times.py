"""Compares scheduled minutes with the published times in a reference directory.

Usage: python -m dev.check_travel_times REFERENCE_DIRECTORY
"""

import argparse
import csv
import unicodedata
from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from pathlib import Path

import numpy as np

from duru.catalog.files import read_catalog
from duru.catalog.snapshot import Catalog
from duru.routing.graph import TravelGraph
from duru.routing.legs import find_leg

TRAVEL_MONTH = 6
MAX_MEDIAN_ERROR = 0.10
MAX_P90_ERROR = 0.25


@dataclass(frozen=True)
class Comparison:
    from_city_id: str
    to_city_id: str
    source: str
    published_minutes: float
    scheduled_minutes: int

    @property
    def relative_error(self) -> float:
        return abs(self.scheduled_minutes - self.published_minutes) / self.published_minutes


def normalize_name(name: str) -> str:
    return "".join(filter(str.isalpha, unicodedata.normalize("NFKD", name.casefold())))


def index_city_names(catalog: Catalog) -> dict[str, str]:
    """Map every normalized name to a city id. A shared name goes to the higher-ranked city."""
    return {
        normalize_name(name): city.id
        for city in reversed(catalog.cities.values())
        for name in (city.name, city.local_name, *city.aliases)
    }


def build_ground_graph(catalog: Catalog) -> TravelGraph:
    """Leave out flights, so that long pairs are compared by ground too."""
    ground_fields = {
        # The digest keys the router's caches, so the copy needs its own.
        "digest": f"{catalog.digest}-ground",
        "cities": {
            city.id: city.model_copy(update={"connections": ()}) for city in catalog.cities.values()
        },
        "trunk_connections": {
            item.id: item for item in catalog.connections.values() if item.mode != "flight"
        },
    }
    fields = {name: getattr(catalog, name) for name in Catalog.model_fields}
    return TravelGraph(Catalog.model_validate(fields | ground_fields), TRAVEL_MONTH)


def compare_train_times(catalog: Catalog, csv_path: Path) -> Iterator[Comparison]:
    """Yield a comparison for each daytime train row whose two ends are catalog cities."""
    graph = build_ground_graph(catalog)
    city_ids_by_name = index_city_names(catalog)
    with csv_path.open(encoding="utf-8", newline="") as csv_file:
        for row in csv.DictReader(csv_file):
            from_city_id = city_ids_by_name.get(normalize_name(row["origin"]))
            to_city_id = city_ids_by_name.get(normalize_name(row["destination"]))
            if row["mode"] == "train" and from_city_id and to_city_id:
                yield Comparison(
                    from_city_id=from_city_id,
                    to_city_id=to_city_id,
                    source=row["source"],
                    published_minutes=float(row["duration_minutes"]),
                    scheduled_minutes=find_leg(graph, from_city_id, to_city_id).scheduled_minutes,
                )


def compute_error_percentiles(comparisons: Sequence[Comparison]) -> tuple[float, float]:
    """Return the median and the 90th percentile of the relative error."""
    median, p90 = np.percentile([item.relative_error for item in comparisons], [50, 90])
    return float(median), float(p90)


def print_report(comparisons: Sequence[Comparison], worst_count: int) -> None:
    groups: dict[str, list[Comparison]] = defaultdict(list)
    for item in comparisons:
        groups[item.source].append(item)
    print(f"{'source':28}{'pairs':>6}{'median':>8}{'p90':>8}")
    for source, group in [*sorted(groups.items()), ("all", comparisons)]:
        median, p90 = compute_error_percentiles(group)
        print(f"{source:28}{len(group):6}{median:8.1%}{p90:8.1%}")

    for item in sorted(comparisons, key=lambda item: -item.relative_error)[:worst_count]:
        print(
            f"{item.from_city_id} to {item.to_city_id}: {item.scheduled_minutes} min, "
            f"published {item.published_minutes:.0f} ({item.source})"
        )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("reference_directory", type=Path, help="contains travel_times.csv")
    parser.add_argument("--worst", type=int, default=0, help="list this many largest errors")
    arguments = parser.parse_args()

    csv_path = arguments.reference_directory / "travel_times.csv"
    if not csv_path.is_file():
        parser.error(f"{csv_path} does not exist")
    comparisons = list(compare_train_times(read_catalog(), csv_path))
    if not comparisons:
        parser.error(f"{csv_path} has no train row between two catalog cities")

    print_report(comparisons, arguments.worst)
    median, p90 = compute_error_percentiles(comparisons)
    if median > MAX_MEDIAN_ERROR or p90 > MAX_P90_ERROR:
        raise SystemExit(
            f"expected median <= {MAX_MEDIAN_ERROR:.0%} and p90 <= {MAX_P90_ERROR:.0%}"
        )


if __name__ == "__main__":
    main()
