import pytest

from duru.catalog.transit import CityTransit
from duru.transit.router import TransitRouter, WalkRouter
from duru.transit.walking import WalkModel
from tests.fixtures.small_transit import build_line, build_point, build_transit

# A to D run east; N is north of C, and T is a short walk from C.
STATIONS = {"A": (0, 0), "B": (2, 0), "C": (4, 0), "D": (6, 0), "N": (4, 5), "T": (4, 0.2)}
ISLAND_AROUND_B = {"Isle": [build_point(1.5, -1), build_point(2.5, -1), build_point(2, 1)]}


def find_leg(lines, origin, destination, **fields):
    transit = CityTransit.model_validate(build_transit(lines, STATIONS, **fields))
    return TransitRouter(transit).find_leg(build_point(*origin), build_point(*destination))


def list_line_names(leg):
    return [step.line for step in leg.steps if step.line]


def test_ride_names_its_line_direction_stations_and_stop_count():
    (step,) = find_leg([build_line("1", "ABCD")], (0, 0), (4, 0)).steps

    assert (step.line, step.colour, step.direction) == ("1", "#112233", "D")
    assert (step.from_station, step.to_station, step.stop_count) == ("A", "C", 2)


def test_reverse_ride_heads_for_the_first_terminus():
    line = build_line("1", "ABCD", termini=["West", "East"])

    assert find_leg([line], (6, 0), (2, 0)).steps[0].direction == "West"


def test_leg_walks_to_and_from_the_stations():
    leg = find_leg([build_line("1", "ABCD")], (0, 0.4), (6, 0.4))

    assert [(step.mode, step.from_station, step.to_station) for step in leg.steps] == [
        ("walk", None, "A"),
        ("metro", "A", "D"),
        ("walk", "D", None),
    ]


def test_totals_are_the_sums_over_the_steps():
    leg = find_leg([build_line("1", "ABCD")], (0, 0.4), (6, 0.4))

    assert leg.duration_minutes == sum(step.duration_minutes for step in leg.steps)
    assert leg.walk_meters == 1000


def test_wait_is_half_the_headway():
    frequent, infrequent = (
        find_leg([build_line("1", "ABCD", mode="ferry", headwayMinutes=minutes)], (0, 0), (6, 0))
        for minutes in (4, 16)
    )

    assert infrequent.duration_minutes - frequent.duration_minutes == 6


def test_ride_minutes_replace_the_model():
    (step,) = find_leg([build_line("1", "ABCD", rideMinutes=30)], (0, 0), (4, 0)).steps

    assert step.duration_minutes - step.wait_minutes == 20


def test_transfer_within_a_station_has_no_walk():
    leg = find_leg([build_line("1", "ABCD"), build_line("2", "CN")], (0, 0), (4, 5))

    assert [step.line for step in leg.steps] == ["1", "2"]


def test_transfer_between_nearby_stations_is_a_walk():
    leg = find_leg([build_line("1", "ABC"), build_line("2", "TN")], (0, 0), (4, 5))

    assert [(step.mode, step.to_station) for step in leg.steps] == [
        ("metro", "C"),
        ("walk", "T"),
        ("metro", "N"),
    ]


def test_direct_line_beats_a_slightly_faster_transfer():
    lines = [
        build_line("direct", "ACN", rideMinutes=22),
        build_line("1", "AC", rideMinutes=7),
        build_line("2", "CN", rideMinutes=8),
    ]

    assert list_line_names(find_leg(lines, (0, 0), (4, 5))) == ["direct"]


def test_city_ticket_beats_an_equal_line_with_a_separate_fare():
    lines = [build_line("express", "AD", hasSeparateFare=True), build_line("1", "AD")]

    assert list_line_names(find_leg(lines, (0, 0), (6, 0))) == ["1"]


@pytest.mark.parametrize(("destination", "expected"), [((6, 0), True), ((4, 0), False)])
def test_only_a_ride_to_a_separate_fare_station_has_a_separate_fare(destination, expected):
    leg = find_leg([build_line("1", "ABCD")], (0, 0), destination, separateFareStations=["D"])

    assert leg.steps[0].has_separate_fare is expected


def test_walk_beats_a_slow_infrequent_line():
    line = build_line("1", "AB", headwayMinutes=60, rideMinutes=24)

    assert find_leg([line], (0, 0), (2, 0)).kind == "walk"


def test_one_way_line_is_not_ridden_backwards():
    assert find_leg([build_line("1", "ABCD", isOneWay=True)], (6, 0), (0, 0)).kind == "noData"


def test_ring_is_ridden_through_its_first_stop():
    (step,) = find_leg([build_line("O", "ADNA", isOneWay=True)], (4, 5), (6, 0)).steps

    assert (step.stop_count, step.direction) == (2, "A")


def test_approximate_line_has_no_stop_count():
    (step,) = find_leg([build_line("1", "ABCD", isApproximate=True)], (0, 0), (6, 0)).steps

    assert (step.is_approximate, step.stop_count) == (True, None)


def test_no_walk_crosses_to_an_island():
    leg = find_leg([build_line("1", "AB", mode="ferry")], (1.4, 0), (2, 0), islands=ISLAND_AROUND_B)

    assert [step.mode for step in leg.steps] == ["walk", "ferry"]


def test_destination_far_from_every_station_has_no_data():
    leg = find_leg([build_line("1", "ABCD")], (0, 0), (0, 20))

    assert (leg.kind, leg.duration_minutes, leg.steps) == ("noData", None, ())


def test_city_without_transit_gives_the_walk():
    leg = WalkRouter(WalkModel()).find_leg(build_point(0), build_point(1.6))

    assert (leg.kind, leg.duration_minutes, leg.walk_meters) == ("walk", 25, 2000)


def test_city_without_transit_has_no_data_beyond_a_walk():
    leg = WalkRouter(WalkModel()).find_leg(build_point(0), build_point(5))

    assert (leg.kind, leg.distance_meters) == ("noData", 5000)
