"""Invariants of the bundled intercity network and curated lists."""

import pytest

from duru.catalog.files import DATA_DIRECTORY, read_catalog
from duru.routing.graph import TravelGraph
from duru.routing.legs import find_leg

ROAD_AND_RAIL_MODES = {"train", "nightTrain", "bus"}
MAX_PHOTO_BYTES = 200_000


@pytest.fixture(scope="module")
def bundled_catalog():
    return read_catalog()


def find_overland_city_ids(catalog, start_city_id):
    call_sets = [
        set(connection.calls)
        for connection in catalog.connections.values()
        if connection.mode in ROAD_AND_RAIL_MODES
    ]
    reached_ids = {start_city_id}
    while new_calls := [
        calls for calls in call_sets if calls & reached_ids and calls - reached_ids
    ]:
        reached_ids.update(*new_calls)
    return reached_ids


@pytest.mark.parametrize("month", range(1, 13))
def test_every_city_is_reachable_by_services_in_season(bundled_catalog, month):
    graph = TravelGraph(bundled_catalog, month)

    legs = [find_leg(graph, "paris", city_id) for city_id in bundled_catalog.cities]

    assert [leg.to_city_id for leg in legs if leg.is_out_of_season] == []


@pytest.mark.parametrize(
    "island_city_id",
    ["dublin", "palermo", "cagliari", "ajaccio", "palma", "valletta", "capri", "santorini",
     "heraklion", "larnaca", "reykjavik", "visby", "madeira", "tenerife"],
)  # fmt: skip
def test_no_train_or_bus_leaves_an_island_without_a_fixed_link(bundled_catalog, island_city_id):
    assert "paris" not in find_overland_city_ids(bundled_catalog, island_city_id)


def test_britain_is_reachable_through_the_channel_tunnel(bundled_catalog):
    assert "paris" in find_overland_city_ids(bundled_catalog, "edinburgh")


def test_every_city_with_a_flight_has_an_airport(bundled_catalog):
    flight_city_ids = {
        city_id
        for connection in bundled_catalog.connections.values()
        if connection.mode == "flight"
        for city_id in connection.calls
    }

    assert flight_city_ids <= {airport.city_id for airport in bundled_catalog.airports.values()}


def test_every_photo_file_has_a_credit(bundled_catalog):
    photo_ids = {path.stem for path in (DATA_DIRECTORY / "photos").glob("*.jpg")}

    assert photo_ids == set(bundled_catalog.photos)


def test_photos_are_within_the_size_limit():
    sizes = [path.stat().st_size for path in (DATA_DIRECTORY / "photos").glob("*.jpg")]

    assert max(sizes) <= MAX_PHOTO_BYTES
