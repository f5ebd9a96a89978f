"""Compares the fare model with the observed fares in a reference directory.

Usage: python -m dev.check_rail_fares REFERENCE_DIRECTORY
"""

import argparse
import csv
import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date
from pathlib import Path

import numpy as np

from dev.check_travel_times import build_ground_graph, index_city_names, normalize_name
from duru.catalog.city import City
from duru.catalog.files import read_catalog
from duru.catalog.snapshot import Catalog
from duru.core.geo import get_distance_km
from duru.quotes.transport import (
    estimate_fare_eur,
    get_range_factors,
    has_fixed_fare,
    list_leg_rides,
)
from duru.routing.legs import find_leg

# A row stands for a pair of catalog cities that are this near its ends and about as far apart.
MAX_OFFSET_KM = 40
MAX_DISTANCE_ERROR = 0.25


@dataclass(frozen=True)
class Town:
    lat: float
    lng: float


# By country code and normalized name.
TownIndex = dict[tuple[str, str], Town]


@dataclass(frozen=True)
class FareComparison:
    is_fixed: bool
    observed_eur: float
    modelled_eur: float
    low_eur: float
    high_eur: float


def read_rows(csv_path: Path) -> list[dict[str, str]]:
    with csv_path.open(encoding="utf-8", newline="") as csv_file:
        return list(csv.DictReader(csv_file))


def index_towns(catalog: Catalog, csv_path: Path) -> TownIndex:
    towns = {
        (row["country_code"], normalize_name(row["name"])): Town(
            float(row["lat"]), float(row["lng"])
        )
        for row in reversed(read_rows(csv_path))
    }
    for name, city_id in index_city_names(catalog).items():
        city = catalog.cities[city_id]
        towns[city.country, name] = Town(city.lat, city.lng)
    return towns


def find_town(station: str, country: str, towns: TownIndex) -> Town | None:
    """The town that the longest leading words of `station` name."""
    words = re.split(r"[ /-]", station.removeprefix("Hauptbahnhof "))
    names = (normalize_name("".join(words[:count])) for count in range(len(words), 0, -1))
    return next((towns[country, name] for name in names if (country, name) in towns), None)


def find_nearest_city(catalog: Catalog, town: Town, country: str) -> City | None:
    cities = (city for city in catalog.cities.values() if city.country == country)
    city = min(cities, key=lambda city: get_distance_km(city, town))
    return city if get_distance_km(city, town) <= MAX_OFFSET_KM else None


def compare_fares(directory: Path) -> Iterator[FareComparison]:
    """Yield the model's fare, scaled by distance, for each row near a train leg of the catalog."""
    catalog = read_catalog()
    graph, towns = build_ground_graph(catalog), index_towns(catalog, directory / "cities.csv")
    for row in read_rows(directory / "rail_fares.csv"):
        start = find_town(row["origin"], row["origin_country"], towns)
        end = find_town(row["destination"], row["destination_country"], towns)
        if not (start and end and row["travel_date"] and row["lookup_date"]):
            continue
        origin = find_nearest_city(catalog, start, row["origin_country"])
        destination = find_nearest_city(catalog, end, row["destination_country"])
        if not (origin and destination) or origin is destination:
            continue
        scale = get_distance_km(start, end) / get_distance_km(origin, destination)
        day, today = map(date.fromisoformat, (row["travel_date"], row["lookup_date"]))
        rides = list_leg_rides(find_leg(graph, origin.id, destination.id), day)
        if abs(scale - 1) > MAX_DISTANCE_ERROR or {dated.ride.mode for dated in rides} != {"train"}:
            continue
        fares = [scale * float(estimate_fare_eur(catalog, dated, today)) for dated in rides]
        ranges = [get_range_factors(catalog, dated.ride) for dated in rides]
        yield FareComparison(
            is_fixed=all(has_fixed_fare(catalog, dated.ride) for dated in rides),
            observed_eur=float(row["fare_eur"]),
            modelled_eur=sum(fares),
            low_eur=float(np.dot(fares, [float(factors.low) for factors in ranges])),
            high_eur=float(np.dot(fares, [float(factors.high) for factors in ranges])),
        )


def describe_comparisons(label: str, comparisons: Sequence[FareComparison]) -> str:
    ratios = np.array([item.modelled_eur / item.observed_eur for item in comparisons])
    median, p90 = np.percentile(abs(ratios - 1), [50, 90])
    in_range = np.mean([item.low_eur <= item.observed_eur <= item.high_eur for item in comparisons])
    return (
        f"{label}: {len(ratios)} fares, median error {median:.0%}, 90th percentile {p90:.0%}, "
        f"median ratio {np.median(ratios):.2f}, {in_range:.0%} within the range"
    )


if __name__ == "__main__":
    parser = argparse.ArgumentParser(prog="python -m dev.check_rail_fares")
    parser.add_argument("reference_directory", type=Path)
    results = list(compare_fares(parser.parse_args().reference_directory))
    # The factors and ranges in transport.yaml are fitted to the first of these halves only.
    print(describe_comparisons("Fitted", results[0::2]))
    print(describe_comparisons("Withheld", results[1::2]))
    demand_priced = [item for item in results[1::2] if not item.is_fixed]
    print(describe_comparisons("Withheld and priced by demand", demand_priced))
