from datetime import date

from duru.routing.schedule import build_flights, build_schedule
from duru.routing.schemas import RouteStopInput
from tests.fixtures.small_catalog import build_airport, build_catalog, build_connection

START_DATE = date(2027, 5, 29)
TRAIN = build_connection({"a": 0, "b": 300})


def build_stops(nights, connection_id=None):
    return [
        RouteStopInput(city_id="a", nights=nights, outbound_connection_id=connection_id),
        RouteStopInput(city_id="b", nights=2),
    ]


def find_arrival(*airports):
    catalog = build_catalog([TRAIN], airports=airports)
    return build_flights(catalog, "b", "b", START_DATE, START_DATE).arrival


def test_overnight_leg_counts_as_a_night_and_shifts_later_dates():
    catalog = build_catalog([TRAIN, build_connection({"a": 0, "b": 500}, "nightTrain")])

    schedule = build_schedule(catalog, build_stops(1, "a-b-nighttrain"), START_DATE)

    assert (schedule.total_nights, schedule.stop_dates[1].arrival_date) == (4, date(2027, 5, 31))


def test_leg_uses_the_season_of_its_own_date():
    catalog = build_catalog([TRAIN, build_connection({"a": 0, "b": 60}, "ferry", months=[6])])

    assert build_schedule(catalog, build_stops(3), START_DATE).legs[0].mode == "ferry"


def test_city_without_an_airport_is_reached_by_an_access_leg():
    arrival = find_arrival(build_airport("AAA", "a"))

    assert (arrival.access_leg.from_city_id, arrival.access_leg.to_city_id) == ("a", "b")
    assert arrival.door_to_door_minutes == 800 + 40 + 350


def test_one_stop_flight_beats_a_direct_flight_and_a_long_train():
    arrival = find_arrival(build_airport("AAA", "a"), build_airport("BBB", "b", 1000, via="FRA"))

    assert (arrival.airport_id, arrival.is_direct, arrival.access_leg) == ("BBB", False, None)


def test_flight_out_of_season_is_not_offered():
    arrival = find_arrival(build_airport("AAA", "a"), build_airport("BBB", "b", months=[7]))

    assert arrival.airport_id == "AAA"
