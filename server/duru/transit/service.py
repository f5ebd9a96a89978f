"""Transit legs and network summaries over the loaded catalog."""

from functools import lru_cache

from duru.catalog.service import find_places, get_catalog, get_city
from duru.catalog.snapshot import Catalog
from duru.catalog.transit import CityTransit, MainStation, Point
from duru.core.errors import InvalidInputError, NotFoundError
from duru.core.geo import Located
from duru.transit.router import TransitRouter, WalkRouter
from duru.transit.schemas import AirportLink, TransitLeg, TransitLineSummary, TransitNetwork
from duru.transit.walking import WalkModel

# A leg with its steps takes about 1.7 kB.
LEG_CACHE_SIZE = 8192


class CityRouters:
    """The routers of one catalog, each built on first use, and their recent legs."""

    def __init__(self, catalog: Catalog) -> None:
        self._catalog = catalog
        self._routers: dict[str, WalkRouter] = {}
        self.find_leg = lru_cache(LEG_CACHE_SIZE)(self._compute_leg)

    def get_router(self, city_id: str) -> WalkRouter:
        if city_id not in self._routers:
            transit = self._catalog.transit.get(city_id)
            self._routers[city_id] = TransitRouter(transit) if transit else WalkRouter(WalkModel())
        return self._routers[city_id]

    def _compute_leg(self, city_id: str, origin: Point, destination: Point) -> TransitLeg:
        return self.get_router(city_id).find_leg(origin, destination)


def build_routers() -> None:
    """Build every city's router now, so that no request waits for one."""
    catalog = get_catalog()
    for city_id in catalog.transit:
        _get_routers(catalog).get_router(city_id)


def find_leg(city_id: str, origin: Located, destination: Located) -> TransitLeg:
    """The best way between two points (places, stations or hotels) in any city of the catalog."""
    return _get_routers(get_catalog()).find_leg(
        city_id, Point(origin.lat, origin.lng), Point(destination.lat, destination.lng)
    )


def find_main_station(city_id: str) -> MainStation | None:
    """None for a city without transit data."""
    transit = get_catalog().transit.get(city_id)
    return transit.main_station if transit else None


def find_leg_between_places(city_id: str, from_place_id: str, to_place_id: str) -> TransitLeg:
    city = get_city(city_id)
    places = find_places([from_place_id, to_place_id])
    errors = {
        field: f"{place_id!r} is not a place in {city.id!r}"
        for field, place_id in [("fromPlaceId", from_place_id), ("toPlaceId", to_place_id)]
        if place_id not in places or places[place_id].city_id != city.id
    }
    if errors:
        raise InvalidInputError(errors)
    return find_leg(city.id, places[from_place_id], places[to_place_id])


def get_city_transit(city_id: str) -> CityTransit:
    if transit := get_catalog().transit.get(get_city(city_id).id):
        return transit
    raise NotFoundError(f"City {city_id!r} has no transit data.")


def build_network(transit: CityTransit) -> TransitNetwork:
    first_branches = {}
    for line in transit.lines:
        first_branches.setdefault((line.mode, line.name), line)
    return TransitNetwork(
        lines=[TransitLineSummary.model_validate(line) for line in first_branches.values()],
        ticket=transit.ticket,
        main_station=transit.main_station,
        airports=[
            AirportLink(
                name=name,
                leg=find_leg(transit.city_id, transit.stations[station], transit.main_station),
            )
            for name, station in transit.airports.items()
        ],
    )


@lru_cache(maxsize=1)
def _get_routers(catalog: Catalog) -> CityRouters:
    return CityRouters(catalog)
