"""Finds the cities and guide places that a text names."""

import re
import unicodedata
from collections import defaultdict
from collections.abc import Collection, Iterator
from functools import lru_cache
from typing import NamedTuple

from duru.catalog.city import City
from duru.catalog.place import Place
from duru.catalog.presenters import get_country_name
from duru.catalog.snapshot import Catalog

Location = City | Place

MAX_NAME_WORD_COUNT = 6
# Outside the trip's cities, only places up to this rank are recognised.
FAMOUS_RANK = 5
FAMOUS_CITY_COUNT = 40
WORD_PATTERN = re.compile(r"[가-힣]+|[a-z]+|\d+|[^\s]")
PARTICLE_PATTERN = re.compile(
    "(에서|에선|에|까지|부터|으로|로|이랑|랑|하고|과|와|보다|은|는|이|가|을|를|의|도|만|엔|쪽|행|역|역에서|"
    "역까지|대신|말고|이나|나|이요|요|여행|일정|맛집|근처|공항|시내|가는|추가|빼줘|빼고)(는|도|의|요|만)?"
)
GENERIC_WORDS_PATTERN = re.compile(
    r"^(the|musee d|musee|palace of|basilica of|castle of) "
    r"| (museums?|gallery|de paris|cathedral|basilica|castle|palace|fountain|tower)$"
    r"| ?(박물관|미술관|대성당|성당|궁전|분수|광장)$"
)
# These count as names only in the trip, or after a word that introduces a city.
COMMON_WORDS = frozenset(
    [
        "nice",
        "split",
        "bath",
        "tours",
        "cork",
        "reading",
        "bled",
        "angers",
        "spa",
        "side",
        "bar",
        "derry",
        "hell",
        "lund",
        "pau",
        "sens",
        "most",
        "como",
        "nancy",
        "york",
        "dover",
        "빈",
        "본",
        "님",
        "포",
        "바",
        "그",
        "캉",
        "칸",
        "바스",
        "코스",
        "바리",
        "투르",
        "릴",
        "비고",
        "시데",
        "레온",
    ]
)
INTRODUCING_WORDS = frozenset(
    ["in", "to", "from", "add", "visit", "include", "skip", "drop", "remove", "and", "of", "via"]
)
GENERIC_NAMES = frozenset(
    [
        "first",
        "old town",
        "market",
        "market square",
        "old",
        "town",
        "city",
        "national",
        "art",
        "royal",
        "grand",
        "main",
        "central",
        "modern",
        "history",
        "lake",
        "park",
        "beach",
        "castle",
        "cathedral",
        "museum",
        "palace",
        "harbour",
        "town hall",
        "구시가",
        "구시가지",
        "시장",
        "국립",
        "중앙",
        "시청",
        "현대",
        "역사",
        "왕궁",
        "대성당",
        "성당",
        "미술관",
        "박물관",
        "광장",
        "야경",
        "전망대",
        "자연사",
    ]
)


class Mentions(NamedTuple):
    # The normalised text, with `@stop`, `@city` (not in the trip) or `@place` for each name.
    masked_text: str
    locations: list[Location]


def normalize_text(text: str) -> str:
    """Lower case, without accents or apostrophes, and with Hangul composed."""
    letters = unicodedata.normalize("NFKD", text.casefold())
    plain = "".join(letter for letter in letters if not unicodedata.combining(letter))
    return re.sub("['\u2019]", "", unicodedata.normalize("NFC", plain)).replace("œ", "oe")


def find_mentions(catalog: Catalog, trip_city_ids: Collection[str], text: str) -> Mentions:
    """The longest name wins, and a Korean name may carry a particle."""
    text = normalize_text(text)
    words = list(WORD_PATTERN.finditer(text))
    parts, locations = [], []
    index = copied_end = 0
    while index < len(words):
        found = _match_name(catalog, trip_city_ids, [word[0] for word in words], index)
        if found is None:
            index += 1
            continue
        location, word_count, particle = found
        is_stop = location.id in trip_city_ids
        mask = "@place" if isinstance(location, Place) else "@stop" if is_stop else "@city"
        parts += [text[copied_end : words[index].start()], mask, particle]
        locations.append(location)
        index += word_count
        copied_end = words[index - 1].end()
    masked_text = " ".join("".join([*parts, text[copied_end:]]).split())
    cities = [location for location in locations if isinstance(location, City)]
    return Mentions(masked_text, [_prefer_namesake(catalog, item, cities) for item in locations])


def _prefer_namesake(catalog: Catalog, location: Location, cities: list[City]) -> Location:
    """A city that is named beside a place selects its own place of that name."""
    if isinstance(location, City):
        return location
    name = normalize_text(location.name)
    places = (place for city in cities for place in catalog.places_by_city[city.id])
    return next((place for place in places if normalize_text(place.name) == name), location)


def _match_name(
    catalog: Catalog, trip_city_ids: Collection[str], words: list[str], index: int
) -> tuple[Location, int, str] | None:
    """The location whose name starts at `words[index]`, its word count and its particle."""
    if not words[index].isalpha():
        return None
    for count in range(min(MAX_NAME_WORD_COUNT, len(words) - index), 0, -1):
        if not words[index + count - 1].isalnum():
            continue
        joined = "".join(filter(str.isalnum, words[index : index + count]))
        for name, particle in _split_particles(joined):
            if city := _find_only_stop(catalog, trip_city_ids, name):
                return city, count, particle
            is_introduced = len(particle) > 1 or (index and words[index - 1] in INTRODUCING_WORDS)
            options = _index_names(catalog).get(name, [])
            for location in sorted(
                options, key=lambda option: not _is_in_trip(option, trip_city_ids)
            ):
                if _is_in_trip(location, trip_city_ids) or (
                    _is_well_known(catalog, location)
                    and (name not in COMMON_WORDS or is_introduced)
                ):
                    return _prefer_city(location, options), count, particle
    return None


def _find_only_stop(catalog: Catalog, trip_city_ids: Collection[str], name: str) -> City | None:
    """A country's name stands for the trip's city there, if it has exactly one."""
    country = _index_countries(catalog).get(name)
    cities = [catalog.cities[key] for key in trip_city_ids if country]
    matches = [city for city in cities if city.country == country]
    return matches[0] if len(matches) == 1 else None


@lru_cache(maxsize=1)
def _index_countries(catalog: Catalog) -> dict[str, str]:
    return {
        normalize_text(name).replace(" ", ""): country
        for country in {city.country for city in catalog.cities.values()}
        for name in get_country_name(country).model_dump().values()
    }


def _prefer_city(location: Location, options: list[Location]) -> Location:
    return next((option for option in options if isinstance(option, City)), location)


def _split_particles(word: str) -> Iterator[tuple[str, str]]:
    yield word, ""
    for length in range(len(word) - 1, max(len(word) - 6, 0), -1):
        if PARTICLE_PATTERN.fullmatch(word, length):
            yield word[:length], word[length:]


def _is_in_trip(location: Location, trip_city_ids: Collection[str]) -> bool:
    return (location.id if isinstance(location, City) else location.city_id) in trip_city_ids


def _is_well_known(catalog: Catalog, location: Location) -> bool:
    if isinstance(location, City):
        return True
    is_famous_city = catalog.cities[location.city_id].rank <= FAMOUS_CITY_COUNT
    return is_famous_city and location.theme == "sight" and location.rank <= FAMOUS_RANK


@lru_cache(maxsize=1)
def _index_names(catalog: Catalog) -> dict[str, list[Location]]:
    """Keyed by the name's letters and digits: cities first, then places by rank."""
    index: dict[str, list[Location]] = defaultdict(list)

    def add_names(location: Location, names: set[str]) -> None:
        for name in names - GENERIC_NAMES:
            index["".join(filter(str.isalnum, name))].append(location)

    for city in catalog.cities.values():
        names = {city.name, city.name_ko, city.local_name, *city.aliases}
        add_names(city, set(map(normalize_text, names)))
    for place in sorted(catalog.places.values(), key=lambda place: place.rank):
        names = {normalize_text(name) for name in (place.name, place.name_ko) if name}
        if place.theme == "sight" and place.rank <= 2 * FAMOUS_RANK:
            spaced = {normalize_text(place.name.replace("'", " ")), *names}
            names |= {GENERIC_WORDS_PATTERN.sub("", name) for name in spaced}
        add_names(place, {name for name in names if len(name) >= (5 if name.isascii() else 2)})
    return dict(index)
