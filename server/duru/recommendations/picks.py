"""The cities of a request, with its regions expanded and its repeats dropped."""

from collections.abc import Iterable
from dataclasses import dataclass

from duru.catalog.snapshot import Catalog
from duru.core.errors import InvalidInputError
from duru.core.trip_limits import MAX_PICKED_CITY_COUNT
from duru.recommendations.schemas import RecommendationRequest


@dataclass(frozen=True)
class Picks:
    """A fixed first or last city is at that end of `city_ids`, and at both if they are equal."""

    city_ids: list[str]
    required_city_ids: set[str]
    # The fixed first and last cities that were not picked: they are stops only for their flights.
    flight_only_city_ids: frozenset[str]
    is_first_fixed: bool
    is_last_fixed: bool


def resolve_picks(catalog: Catalog, request: RecommendationRequest) -> Picks:
    first_id, last_id = request.first_city_id, request.last_city_id
    for field, city_id in (("firstCityId", first_id), ("lastCityId", last_id)):
        if city_id and city_id not in catalog.cities:
            raise InvalidInputError({field: f"unknown city {city_id!r}"})
    picked_ids = _expand_regions(catalog, request.cities, "cities")
    required_ids = _expand_regions(catalog, request.required_city_ids, "requiredCityIds")

    city_ids = list(dict.fromkeys(picked_ids + required_ids))
    if len(city_ids) > MAX_PICKED_CITY_COUNT:
        cause = f"{len(city_ids)} cities with regions expanded, limit {MAX_PICKED_CITY_COUNT}"
        raise InvalidInputError({"cities": cause})
    inner_ids = [city_id for city_id in city_ids if city_id not in (first_id, last_id)]
    end_ids = frozenset(city_id for city_id in (first_id, last_id) if city_id)
    return Picks(
        city_ids=[city_id for city_id in (first_id, *inner_ids, last_id) if city_id],
        required_city_ids={*end_ids, *required_ids},
        flight_only_city_ids=end_ids.difference(city_ids),
        is_first_fixed=first_id is not None,
        is_last_fixed=last_id is not None,
    )


def _expand_regions(catalog: Catalog, card_ids: Iterable[str], field: str) -> list[str]:
    city_ids = []
    for card_id in card_ids:
        if card_id in catalog.cities:
            city_ids.append(card_id)
        elif card_id in catalog.regions:
            city_ids += catalog.regions[card_id].base_city_ids
        else:
            raise InvalidInputError({field: f"unknown city or region {card_id!r}"})
    return city_ids
