"""Finds the country or airport that a normalised text names."""

import re
from collections.abc import Collection

from duru.assistant.matching.mentions import normalize_text
from duru.catalog.connection import Airport
from duru.catalog.presenters import get_country_name
from duru.catalog.snapshot import Catalog

COUNTRY_ALIASES = {
    "GB": ["uk", "britain", "england", "scotland", "잉글랜드", "스코틀랜드"],
    "CZ": ["czech"],
    "TR": ["turkey", "터키"],
    "BA": ["bosnia", "보스니아"],
}


def find_country(catalog: Catalog, text: str) -> str | None:
    """The ISO code of a country that has a city in `catalog`."""
    for country in sorted({city.country for city in catalog.cities.values()}):
        name = get_country_name(country)
        if _contains_name(text, [name.en, name.ko, *COUNTRY_ALIASES.get(country, [])]):
            return country
    return None


def find_airport(catalog: Catalog, city_ids: Collection[str], text: str) -> Airport | None:
    """An airport of `city_ids`, by its code or by its name without the city's."""
    for airport in catalog.airports.values():
        if airport.city_id in city_ids:
            city = catalog.cities[airport.city_id]
            name = airport.name.removeprefix(city.name).removesuffix("Airport")
            name_ko = airport.name_ko.removeprefix(city.name_ko).removesuffix("공항")
            if _contains_name(text, [airport.id, name, name_ko]):
                return airport
    return None


def _contains_name(text: str, names: list[str]) -> bool:
    """Spaces within a name are optional, and a Korean particle may follow it."""
    patterns = [" ?".join(map(re.escape, normalize_text(name).split())) for name in names]
    return any(re.search(rf"(?<!\w){pattern}(?![a-z])", text) for pattern in patterns if pattern)
