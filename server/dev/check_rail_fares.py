"""Compares the fare model with the observed fares in a reference directory.

Usage: python -m dev.check_rail_fares REFERENCE_DIRECTORY
"""

import argparse
import csv
import re
from collections.abc import Iterator
from datetime import date
from pathlib import Path

import numpy as np

from dev.check_travel_times import build_ground_graph, index_city_names, normalize_name
from duru.catalog.files import read_catalog
from duru.quotes.tables import get_transport_table
from duru.quotes.transport import estimate_fare_eur, list_leg_rides
from duru.routing.legs import find_leg


def find_city_id(station: str, city_ids_by_name: dict[str, str]) -> str | None:
    """The city that the longest leading words of `station` name."""
    words = re.split(r"[ -]", station)
    names = (normalize_name("".join(words[:count])) for count in range(len(words), 0, -1))
    return next((city_ids_by_name[name] for name in names if name in city_ids_by_name), None)


def compare_fares(csv_path: Path) -> Iterator[float]:
    """Yield modelled over observed fare for each row between catalog cities that trains join."""
    catalog = read_catalog()
    graph, city_ids_by_name = build_ground_graph(catalog), index_city_names(catalog)
    with csv_path.open(encoding="utf-8", newline="") as csv_file:
        for row in csv.DictReader(csv_file):
            origin = find_city_id(row["origin"], city_ids_by_name)
            destination = find_city_id(row["destination"], city_ids_by_name)
            if not (origin and destination and row["travel_date"] and row["lookup_date"]):
                continue
            day, today = map(date.fromisoformat, (row["travel_date"], row["lookup_date"]))
            rides = list_leg_rides(find_leg(graph, origin, destination), day)
            if {dated.ride.mode for dated in rides} == {"train"}:
                fare = sum(estimate_fare_eur(catalog, dated, today) for dated in rides)
                yield float(fare) / float(row["fare_eur"])


def describe_ratios(label: str, values: list[float]) -> str:
    ratios = np.array(values)
    median, p90 = np.percentile(abs(ratios - 1), [50, 90])
    limits = get_transport_table().range
    in_range = np.mean((ratios * float(limits.low) <= 1) & (ratios * float(limits.high) >= 1))
    return (
        f"{label}: {len(ratios)} fares, median error {median:.0%}, 90th percentile {p90:.0%}, "
        f"median ratio {np.median(ratios):.2f}, {in_range:.0%} within the range"
    )


if __name__ == "__main__":
    parser = argparse.ArgumentParser(prog="python -m dev.check_rail_fares")
    parser.add_argument("reference_directory", type=Path)
    results = list(compare_fares(parser.parse_args().reference_directory / "rail_fares.csv"))
    # `levelFactor` in transport.yaml is fitted to the first of these halves only.
    print(describe_ratios("Fitted", results[0::2]))
    print(describe_ratios("Withheld", results[1::2]))
