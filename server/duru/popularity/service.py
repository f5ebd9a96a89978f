import threading
from itertools import islice

from cachetools import TTLCache, cached

from duru.catalog.service import get_catalog, get_city
from duru.core.database import run_after_commit
from duru.popularity import repository
from duru.popularity.figures import Popularity, get_classic_next_stop_shares
from duru.popularity.schemas import CityPopularity, CityShare, PopularCities

RELOAD_INTERVAL_SECONDS = 60
NEXT_STOP_COUNT = 6
POPULAR_CITY_COUNT = 20


@cached(TTLCache(maxsize=1, ttl=RELOAD_INTERVAL_SECONDS), lock=threading.Lock())
def get_popularity() -> Popularity:
    return repository.find_popularity() or Popularity()


def refresh_popularity() -> None:
    repository.lock_popularity()
    repository.replace_popularity(repository.aggregate_trips())
    run_after_commit(get_popularity.cache_clear)


def get_city_popularity(city_id: str) -> CityPopularity:
    """The next stops of real trips, or the classic ones while there are too few trips."""
    city = get_city(city_id)
    popularity = get_popularity()
    shares = popularity.get_next_stop_shares(city.id)
    if not shares:
        classic_ids = islice(get_classic_next_stop_shares(get_catalog(), city.id), NEXT_STOP_COUNT)
        next_stops = [CityShare(city_id=next_id) for next_id in classic_ids]
        return CityPopularity(city_id=city.id, traveller_count=None, next_stops=next_stops)

    figures = popularity.cities[city.id]
    return CityPopularity(
        city_id=city.id,
        traveller_count=figures.onward_traveller_count,
        next_stops=[
            CityShare(city_id=next_id, share=shares[next_id], traveller_count=count)
            for next_id, count in islice(figures.next_stop_counts.items(), NEXT_STOP_COUNT)
        ],
    )


def list_popular_cities() -> PopularCities:
    """The most chosen cities, or the catalog's top ranks while there are too few trips."""
    popularity = get_popularity()
    if not popularity.cities:
        city_ids = islice(get_catalog().cities, POPULAR_CITY_COUNT)
        cities = [CityShare(city_id=city_id) for city_id in city_ids]
        return PopularCities(traveller_count=None, cities=cities)

    return PopularCities(
        traveller_count=popularity.traveller_count,
        cities=[
            CityShare(
                city_id=city_id,
                share=figures.traveller_count / popularity.traveller_count,
                traveller_count=figures.traveller_count,
            )
            for city_id, figures in islice(popularity.cities.items(), POPULAR_CITY_COUNT)
        ],
    )
