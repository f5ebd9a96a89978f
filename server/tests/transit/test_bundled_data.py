import pytest

from duru.transit.router import TransitRouter


@pytest.fixture(scope="module")
def routers(catalog):
    return {city_id: TransitRouter(transit) for city_id, transit in catalog.transit.items()}


def test_every_airport_has_a_ride_to_the_main_station(catalog, routers):
    unlinked_airports = [
        name
        for city_id, transit in catalog.transit.items()
        for name, station in transit.airports.items()
        if routers[city_id].find_leg(transit.stations[station], transit.main_station).kind
        != "transit"
    ]

    assert unlinked_airports == []


def test_every_station_is_reachable_from_the_main_station(catalog, routers):
    unreachable_stations = [
        (city_id, name)
        for city_id, transit in catalog.transit.items()
        for name, point in transit.stations.items()
        if routers[city_id].find_leg(transit.main_station, point).kind == "noData"
    ]

    assert unreachable_stations == []


def test_nine_in_ten_places_of_each_city_are_reachable_from_the_main_station(catalog, routers):
    for city_id, transit in catalog.transit.items():
        places = [place for place in catalog.places_by_city[city_id] if not place.is_excursion]
        kinds = [routers[city_id].find_leg(transit.main_station, place).kind for place in places]

        assert kinds.count("noData") <= len(places) / 10, city_id
