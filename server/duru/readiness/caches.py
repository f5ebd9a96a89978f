"""Builds the caches whose first use would delay a request by 100 ms or more."""

from functools import lru_cache

from duru.catalog.images.geometry import read_country_rings
from duru.catalog.presenters import build_city_list
from duru.catalog.service import find_places
from duru.catalog.snapshot import Catalog
from duru.core.clock import get_today
from duru.itinerary.public_holidays import find_holiday_warning
from duru.routing.graph import get_graph
from duru.transit.service import build_routers


@lru_cache(maxsize=1)
def build_caches(catalog: Catalog) -> None:
    for month in range(1, 13):
        get_graph(catalog, month)
    for city in catalog.cities.values():
        find_holiday_warning(city, get_today())
    find_places([])
    build_city_list(catalog)
    build_routers()
    read_country_rings()
