"""Builds the catalog's API responses from the snapshot."""

from collections import Counter
from functools import lru_cache
from itertools import pairwise

from babel import Locale

from duru.catalog.city import City
from duru.catalog.curated import Template
from duru.catalog.schemas import (
    CityDetail,
    CityList,
    CitySummary,
    RegionSummary,
    TemplateSummary,
)
from duru.catalog.snapshot import Catalog
from duru.core.schemas import LocalizedText

PAIRED_CITY_COUNT = 3


def get_country_name(country: str) -> LocalizedText:
    return LocalizedText(en=Locale("en").territories[country], ko=Locale("ko").territories[country])


def get_image_path(city: City) -> str:
    return f"/photos/{city.photo}.jpg" if city.photo else f"/posters/{city.id}.svg"


@lru_cache(maxsize=1)
def build_city_list(catalog: Catalog) -> CityList:
    countries = sorted({city.country for city in catalog.cities.values()})
    return CityList(
        cities=[_build_city_summary(catalog, city) for city in catalog.cities.values()],
        regions=[
            RegionSummary.model_validate(
                dict(region) | {"image_path": get_image_path(catalog.cities[region.poster_city_id])}
            )
            for region in catalog.regions.values()
        ],
        countries={country: get_country_name(country) for country in countries},
    )


def build_city_detail(catalog: Catalog, city: City) -> CityDetail:
    paired_city_ids = _list_paired_city_ids(catalog, city.id)
    return CityDetail.model_validate(dict(city) | {"paired_city_ids": paired_city_ids})


def build_template_summary(catalog: Catalog, template: Template) -> TemplateSummary:
    first_city = catalog.cities[template.stops[0].city_id]
    image_path = f"/photos/{template.photo}.jpg" if template.photo else get_image_path(first_city)
    return TemplateSummary.model_validate(dict(template) | {"image_path": image_path})


def _build_city_summary(catalog: Catalog, city: City) -> CitySummary:
    derived_fields = {
        "image_path": get_image_path(city),
        "place_count": len(city.places),
        "has_guide": bool(city.places),
        "has_transit": city.id in catalog.transit,
        "pass_info": city.pass_info is not None,
    }
    return CitySummary.model_validate(dict(city) | derived_fields)


def _list_paired_city_ids(catalog: Catalog, city_id: str) -> list[str]:
    """The most frequent neighbours of `city_id` in the classic routes."""
    neighbour_counts = Counter(
        second if first == city_id else first
        for route in catalog.classic_routes.values()
        for first, second in pairwise(route.stops)
        if city_id in (first, second)
    )
    return [neighbour for neighbour, _ in neighbour_counts.most_common(PAIRED_CITY_COUNT)]
