"""Compares the coordinates of the catalog's places with those in a reference directory.

Usage: python -m dev.check_places REFERENCE_DIRECTORY
"""

import argparse
import csv
import gzip
import re
import unicodedata
from collections import Counter, defaultdict
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from itertools import product
from pathlib import Path
from typing import Literal, get_args

from duru.catalog.city import City
from duru.catalog.files import read_catalog
from duru.catalog.place import Place, Theme
from duru.core.geo import get_distance_km

Verdict = Literal["sameName", "samePoint", "near", "mismatch", "unlisted"]

REFERENCE_FILE_NAMES = ("places.csv.gz", "place_aliases.csv.gz")
REVIEWED_MISMATCHES_PATH = Path(__file__).with_name("reviewed_place_mismatches.csv")
SAME_NAME_DISTANCE_KM = 0.2
MISMATCH_DISTANCE_KM = 1
# About 1 m. Many rows are named only in the local language, which no word comparison matches.
SAME_POINT_DECIMALS = 5
# A row with the same name beyond this distance describes another place.
SEARCH_RADIUS_KM = 10
# At least SEARCH_RADIUS_KM wide up to 72 degrees north.
CELL_DEGREES = 0.3
MIN_SAME_NAME_SIGHT_SHARE = 0.9
STOP_WORDS = frozenset(
    ["the", "of", "and", "s", "d", "l", "de", "du", "des", "di", "del", "della", "da", "do", "la",
     "le", "les", "el", "il"]
)  # fmt: skip
SAINT_WORDS = frozenset(["saint", "sainte", "sankt", "san", "santa", "santo", "sant", "sao"])


@dataclass(frozen=True)
class ReferenceRow:
    name: str
    words: frozenset[str]
    lat: float
    lng: float


@dataclass(frozen=True)
class Comparison:
    place: Place
    verdict: Verdict
    row: ReferenceRow | None = None


def split_words(name: str) -> frozenset[str]:
    """Return the words of `name` without case, accents or articles."""
    decomposed = unicodedata.normalize("NFKD", name.casefold())
    plain_name = "".join(letter for letter in decomposed if not unicodedata.combining(letter))
    words = set(re.findall(r"\w+", plain_name)) - STOP_WORDS
    return frozenset("st" if word in SAINT_WORDS else word for word in words)


def read_reference_rows(directory: Path) -> Iterator[ReferenceRow]:
    for file_name in REFERENCE_FILE_NAMES:
        with gzip.open(directory / file_name, "rt", encoding="utf-8", newline="") as csv_file:
            for row in csv.DictReader(csv_file):
                name = row.get("alias") or row["name"]
                yield ReferenceRow(name, split_words(name), float(row["lat"]), float(row["lng"]))


class ReferenceIndex:
    """Finds rows by position and by the words of their names."""

    def __init__(self, rows: Iterable[ReferenceRow]) -> None:
        self._rows: dict[tuple[int, int, str], list[ReferenceRow]] = defaultdict(list)
        self._rows_by_point: dict[tuple[float, float], ReferenceRow] = {}
        for row in rows:
            self._rows_by_point[round_position(row)] = row
            for word in row.words:
                self._rows[*get_cell(row), word].append(row)

    def find_row_at(self, place: Place) -> ReferenceRow | None:
        return self._rows_by_point.get(round_position(place))

    def find_rows(self, place: Place, words: Iterable[str]) -> list[tuple[float, ReferenceRow]]:
        """Return (km, row) for the rows in SEARCH_RADIUS_KM with one of `words`, nearest first."""
        lat_index, lng_index = get_cell(place)
        rows = {
            row
            for lat_step, lng_step, word in product((-1, 0, 1), (-1, 0, 1), words)
            for row in self._rows.get((lat_index + lat_step, lng_index + lng_step, word), ())
        }
        pairs = [(get_distance_km(place, row), row) for row in rows]
        pairs.sort(key=lambda pair: (pair[0], pair[1].name))
        return [pair for pair in pairs if pair[0] <= SEARCH_RADIUS_KM]


def get_cell(point: Place | ReferenceRow) -> tuple[int, int]:
    return int(point.lat // CELL_DEGREES), int(point.lng // CELL_DEGREES)


def round_position(point: Place | ReferenceRow) -> tuple[float, float]:
    return round(point.lat, SAME_POINT_DECIMALS), round(point.lng, SAME_POINT_DECIMALS)


def is_similar_name(words: frozenset[str], other_words: frozenset[str]) -> bool:
    """True if the two names share at least half of the words of the shorter one."""
    shared_count = len(words & other_words)
    return shared_count > 0 and 2 * shared_count >= min(len(words), len(other_words))


def compare_place(place: Place, city: City, index: ReferenceIndex) -> Comparison:
    """A similar name confirms a position; only the same name, elsewhere, contradicts it."""
    city_words = split_words(f"{city.name} {city.local_name} {city.name_ko}")
    names = [split_words(name) for name in (place.name, place.name_ko, place.local_name) if name]
    # The city's name is in too many rows to identify a place.
    own_names = [words - city_words or words for words in names]
    for distance_km, row in index.find_rows(place, frozenset[str]().union(*own_names)):
        if distance_km <= SAME_NAME_DISTANCE_KM:
            if any(is_similar_name(words, row.words) for words in own_names):
                return Comparison(place, "sameName", row)
        elif row.words in names:
            verdict = "near" if distance_km <= MISMATCH_DISTANCE_KM else "mismatch"
            return Comparison(place, verdict, row)
    row = index.find_row_at(place)
    return Comparison(place, "samePoint" if row else "unlisted", row)


def read_reviewed_place_ids() -> set[str]:
    """Return the places whose mismatch is a namesake or another point of a large site."""
    with REVIEWED_MISMATCHES_PATH.open(encoding="utf-8", newline="") as csv_file:
        return {row["place_id"] for row in csv.DictReader(csv_file)}


def count_verdicts(comparisons: Sequence[Comparison], theme: Theme) -> Counter[Verdict]:
    return Counter(item.verdict for item in comparisons if item.place.theme == theme)


def get_confirmed_share(counts: Counter[Verdict]) -> float:
    return (counts["sameName"] + counts["samePoint"]) / counts.total()


def print_report(comparisons: Sequence[Comparison], reviewed_ids: set[str]) -> None:
    verdicts = get_args(Verdict)
    print("".join(f"{heading:>11}" for heading in ("theme", "places", *verdicts, "confirmed")))
    for theme in get_args(Theme):
        counts = count_verdicts(comparisons, theme)
        share = f"{get_confirmed_share(counts):.1%}"
        cells = (theme, counts.total(), *(counts[verdict] for verdict in verdicts), share)
        print("".join(f"{cell:>11}" for cell in cells))

    for item in comparisons:
        if item.verdict == "mismatch" and item.row:
            status = "reviewed" if item.place.id in reviewed_ids else "UNRESOLVED"
            print(
                f"{status} {item.place.id}: {get_distance_km(item.place, item.row):.1f} km "
                f"from {item.row.name!r} at {item.row.lat}, {item.row.lng}"
            )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "reference_directory", type=Path, help=f"contains {' and '.join(REFERENCE_FILE_NAMES)}"
    )
    directory = parser.parse_args().reference_directory
    for file_name in REFERENCE_FILE_NAMES:
        if not (directory / file_name).is_file():
            parser.error(f"{directory / file_name} does not exist")

    catalog = read_catalog()
    index = ReferenceIndex(read_reference_rows(directory))
    comparisons = [
        compare_place(place, city, index)
        for city in catalog.cities.values()
        for place in catalog.places_by_city[city.id]
    ]
    reviewed_ids = read_reviewed_place_ids()
    print_report(comparisons, reviewed_ids)

    sight_counts = count_verdicts(comparisons, "sight")
    if sight_counts["sameName"] < MIN_SAME_NAME_SIGHT_SHARE * sight_counts.total():
        raise SystemExit(f"expected {MIN_SAME_NAME_SIGHT_SHARE:.0%} of sights to match by name")
    mismatch_ids = {item.place.id for item in comparisons if item.verdict == "mismatch"}
    if unresolved_ids := mismatch_ids - reviewed_ids:
        raise SystemExit(f"{len(unresolved_ids)} mismatches are not in {REVIEWED_MISMATCHES_PATH}")


if __name__ == "__main__":
    main()
