from decimal import Decimal

from hypothesis import given
from hypothesis import strategies as st

from duru.routing.graph import get_graph
from duru.routing.legs import find_leg, list_leg_options
from tests.fixtures.small_catalog import build_catalog, build_city, build_connection

MAY, JULY = 5, 7


def build_graph(*connections, month=MAY, cities=()):
    return get_graph(build_catalog(connections, cities), month)


def test_through_ride_pays_no_change():
    leg = find_leg(build_graph(build_connection({"a": 0, "b": 60, "c": 150})), "a", "c")

    assert (leg.scheduled_minutes, leg.change_stations, leg.en_route_city_ids) == (150, (), ("b",))


def test_change_of_trains_takes_20_minutes():
    graph = build_graph(build_connection({"a": 0, "b": 60}), build_connection({"b": 0, "c": 90}))

    leg = find_leg(graph, "a", "c")

    assert (leg.scheduled_minutes, [station.en for station in leg.change_stations]) == (170, ["B"])


def test_reverse_leg_lists_its_cities_and_changes_in_travel_order():
    connection = build_connection({"a": 0, "b": 60, "c": 90, "d": 150}, changeAt=["X", "Y"])

    leg = find_leg(build_graph(connection), "d", "a")

    assert leg.en_route_city_ids == ("c", "b")
    assert [station.en for station in leg.change_stations] == ["Y", "X"]


def test_half_of_a_connection_costs_more_than_half_its_fare():
    leg = find_leg(build_graph(build_connection({"a": 0, "b": 60, "c": 120})), "a", "b")

    assert leg.fare_eur == Decimal("59.46")


def test_flight_adds_airport_transfers_and_check_in():
    leg = find_leg(build_graph(build_connection({"a": 0, "b": 90}, "flight")), "a", "b")

    assert (leg.scheduled_minutes, leg.door_to_door_minutes) == (90, 355)


def test_train_beats_a_flight_that_saves_under_an_hour():
    train = build_connection({"a": 0, "b": 350})
    flight = build_connection({"a": 0, "b": 90}, "flight")

    assert find_leg(build_graph(train, flight), "a", "b").mode == "train"


def test_flight_beats_a_train_that_takes_hours_longer():
    train = build_connection({"a": 0, "b": 600})
    flight = build_connection({"a": 0, "b": 90}, "flight")

    assert find_leg(build_graph(train, flight), "a", "b").mode == "flight"


def test_seasonal_ferry_is_used_only_in_its_months():
    connections = (
        build_connection({"a": 0, "b": 60}, "ferry", months=[JULY]),
        build_connection({"a": 0, "b": 180}, "bus"),
    )

    assert find_leg(build_graph(*connections, month=JULY), "a", "b").mode == "ferry"
    assert find_leg(build_graph(*connections, month=MAY), "a", "b").mode == "bus"


def test_only_connection_out_of_season_is_flagged():
    graph = build_graph(build_connection({"a": 0, "b": 60}, "ferry", months=[JULY]))

    assert find_leg(graph, "a", "b").is_out_of_season


def test_night_train_is_an_option_and_not_the_default():
    night_train = build_connection({"a": 0, "b": 480}, "nightTrain")
    graph = build_graph(build_connection({"a": 0, "b": 540}), night_train)

    assert [leg.mode for leg in list_leg_options(graph, "a", "b")] == ["train", "nightTrain"]


def test_short_part_of_a_night_train_is_no_option():
    night_train = build_connection({"a": 0, "b": 100, "c": 600}, "nightTrain")
    graph = build_graph(build_connection({"a": 0, "b": 120}), night_train)

    assert [leg.mode for leg in list_leg_options(graph, "a", "b")] == ["train"]


def test_selected_night_train_is_reached_by_a_feeder_ride():
    graph = build_graph(
        build_connection({"a": 0, "b": 60, "c": 500}),
        build_connection({"b": 0, "c": 600}, "nightTrain"),
    )

    leg = find_leg(graph, "a", "c", "b-c-nighttrain")

    assert (leg.is_overnight, [ride.mode for ride in leg.rides]) == (True, ["train", "nightTrain"])


def test_direct_night_train_is_not_joined_further_along():
    night_train = build_connection({"a": 0, "b": 150, "c": 700}, "nightTrain")
    graph = build_graph(build_connection({"a": 0, "b": 60, "c": 500}), night_train)

    leg = find_leg(graph, "a", "c", night_train["id"])

    assert [ride.mode for ride in leg.rides] == ["nightTrain"]


def test_night_train_that_overshoots_the_destination_is_no_option():
    graph = build_graph(
        build_connection({"a": 0, "b": 300, "c": 420}),
        build_connection({"a": 0, "c": 600}, "nightTrain"),
        cities=[build_city("a", lng=0), build_city("b", lng=4), build_city("c", lng=6)],
    )

    assert [leg.mode for leg in list_leg_options(graph, "a", "b")] == ["train"]


def test_connection_that_does_not_serve_the_leg_gives_the_default():
    graph = build_graph(build_connection({"a": 0, "b": 60}), build_connection({"b": 0, "c": 60}))

    assert find_leg(graph, "a", "b", "b-c-train").connection_id == "a-b-train"


def test_leg_within_one_city_is_empty():
    leg = find_leg(build_graph(build_connection({"a": 0, "b": 60})), "a", "a")

    assert (leg.rides, leg.door_to_door_minutes) == ((), 0)


@given(data=st.data())
def test_leg_takes_the_minutes_of_the_matrix_in_both_directions(catalog, data):
    graph = get_graph(catalog, MAY)
    first, second = data.draw(st.tuples(*[st.sampled_from(graph.city_ids)] * 2))

    assert (
        find_leg(graph, first, second).door_to_door_minutes
        == find_leg(graph, second, first).door_to_door_minutes
        == graph.get_minutes(first, second)
    )
