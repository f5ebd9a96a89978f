from datetime import date

import pytest

from duru.core.errors import InvalidInputError
from duru.popularity.figures import Popularity
from duru.recommendations.recommender import build_recommendation
from duru.recommendations.schemas import RecommendationRequest
from tests.fixtures.small_catalog import (
    TEXT,
    build_airport,
    build_catalog,
    build_city,
    build_connection,
)

LINE = build_connection({"a": 0, "b": 100, "c": 200, "d": 300})
END_AIRPORTS = [build_airport("AAA", "a"), build_airport("DDD", "d", 820, returnMinutes=650)]


def build_line_catalog(*cities, **records):
    return build_catalog([LINE], cities, END_AIRPORTS, **records)


def recommend_route(catalog, cities, days, **fields):
    defaults = {"companions": "couple", "start_date": date(2027, 5, 9)}
    request = RecommendationRequest(cities=list(cities), days=days, **defaults | fields)
    return build_recommendation(catalog, Popularity(), request)


def list_stays(recommendation):
    return [(stop.city_id, stop.nights) for stop in recommendation.stops]


def list_city_ids(recommendation):
    return [stop.city_id for stop in recommendation.stops]


def test_direction_follows_the_faster_flights():
    assert list_city_ids(recommend_route(build_line_catalog(), "dbca", 10)) == ["a", "b", "c", "d"]


def test_fixed_ends_override_the_fastest_order():
    result = recommend_route(build_line_catalog(), "abcd", 10, first_city_id="c", last_city_id="b")

    assert list_city_ids(result) == ["c", "d", "a", "b"]


def test_fixed_end_that_was_not_picked_becomes_a_stop():
    assert list_city_ids(recommend_route(build_line_catalog(), "b", 6, last_city_id="d")) == [
        "b",
        "d",
    ]


def test_fixed_end_that_was_not_picked_is_shortened_before_a_picked_city_is_omitted():
    catalog = build_line_catalog(build_city("b", (2, 2, 3)), build_city("d", (2, 3, 4)))

    assert list_stays(recommend_route(catalog, "b", 5, last_city_id="d")) == [("b", 2), ("d", 1)]


def test_round_trip_flight_returns_to_the_first_city_for_one_night():
    result = recommend_route(build_line_catalog(), "ab", 7, first_city_id="a", last_city_id="a")

    assert list_stays(result) == [("a", 2), ("b", 2), ("a", 1)]


def test_round_trip_flight_to_the_only_city_is_one_stop():
    result = recommend_route(build_line_catalog(), "a", 5, first_city_id="a", last_city_id="a")

    assert list_stays(result) == [("a", 3)]


def test_region_stands_for_its_base_cities():
    region = {"id": "r", "name": "R", "nameKo": "R", "area": "alps", "description": TEXT}
    catalog = build_line_catalog(
        regions=[region | {"baseCityIds": ["b", "c"], "posterCityId": "b"}]
    )

    assert list_city_ids(recommend_route(catalog, ["r", "a", "b"], 8)) == ["a", "b", "c"]


@pytest.mark.parametrize(("days", "expected_nights"), [(1, 0), (2, 1), (3, 2), (4, 2), (10, 8)])
def test_nights_leave_one_for_the_flight_from_four_days_up(days, expected_nights):
    assert recommend_route(build_line_catalog(), "a", days).total_nights == expected_nights


@pytest.mark.parametrize(("days", "expected"), [(2, True), (3, False)])
def test_trip_of_up_to_two_days_is_too_short(days, expected):
    assert recommend_route(build_line_catalog(), "a", days).is_too_short is expected


def test_nights_follow_the_usual_stays():
    catalog = build_line_catalog(build_city("a", (2, 4, 6)), build_city("d", (1, 1, 2)))

    assert list_stays(recommend_route(catalog, "ad", 7)) == [("a", 4), ("d", 1)]


def test_stop_after_a_long_leg_gets_the_odd_night():
    assert list_stays(recommend_route(build_line_catalog(), "ad", 7)) == [("a", 2), ("d", 3)]


def test_party_with_a_child_drops_a_city_to_avoid_one_night_stops():
    party = {"ages": [35, 5], "roomCount": 1}

    result = recommend_route(build_line_catalog(), "abd", 6, companions="friends", party=party)

    assert [stop.nights for stop in result.stops] == [2, 2]


def test_small_town_becomes_a_day_visit_before_a_city_is_dropped():
    catalog = build_line_catalog(
        build_city("a", (2, 3, 4)), build_city("b", (0, 1, 2)), build_city("c", (2, 3, 4))
    )

    assert list_stays(recommend_route(catalog, "abc", 6)) == [("a", 2), ("b", 0), ("c", 2)]


def test_least_known_city_is_omitted_first():
    catalog = build_line_catalog(build_city("b", rank=300))

    assert recommend_route(catalog, "abcd", 5).omitted_city_ids == ["b"]


def test_required_city_is_kept_although_it_is_least_known():
    catalog = build_line_catalog(build_city("b", rank=300))

    assert "b" in list_city_ids(recommend_route(catalog, "abcd", 5, required_city_ids=["b"]))


def test_more_required_cities_than_days_are_refused():
    with pytest.raises(InvalidInputError) as raised:
        recommend_route(build_line_catalog(), "abcd", 4, required_city_ids=list("abcd"))

    assert list(raised.value.fields) == ["requiredCityIds"]


def test_spare_nights_suggest_the_classic_next_stop_first():
    catalog = build_line_catalog(classic_routes=[{"id": "x", "stops": {"a": 2, "c": 2}}])

    result = recommend_route(catalog, "ad", 10)

    assert result.spare_nights == 4
    assert [city.city_id for city in result.suggested_cities] == ["c", "b"]


def test_one_spare_night_does_not_suggest_a_five_hour_detour():
    catalog = build_catalog([build_connection({"a": 0, "b": 250})], [build_city("a", (1, 2, 3))])

    result = recommend_route(catalog, "a", 5)

    assert (result.spare_nights, result.suggested_cities) == (1, [])


def test_full_route_suggests_nothing():
    assert recommend_route(build_line_catalog(), "ad", 6).suggested_cities == []


def test_en_route_leaves_out_the_other_stops():
    result = recommend_route(build_line_catalog(), "abd", 8, first_city_id="a", last_city_id="b")

    assert result.stops[0].en_route == ["c"]


def test_en_route_names_a_city_on_one_leg_only():
    result = recommend_route(build_line_catalog(), "acd", 8, first_city_id="c", last_city_id="d")

    assert [stop.en_route for stop in result.stops] == [["b"], [], []]


def test_en_route_includes_the_cities_that_a_connection_passes_through():
    express = build_connection({"a": 0, "d": 200}, passesThrough=["b", "c"])

    result = recommend_route(build_catalog([LINE, express]), "ad", 8, first_city_id="d")

    assert result.stops[0].en_route == ["c", "b"]


def test_nearby_leaves_out_the_other_stops():
    areas = [
        {"name": name, "nameKo": name, "lat": lat, "lng": 2, "travelMinutes": 30}
        for name, lat in (("B", 49), ("Lake", 47))
    ]
    catalog = build_line_catalog(build_city("a", nearby=areas), build_city("b", lat=49))

    result = recommend_route(catalog, "ab", 6, first_city_id="a")

    assert [area.name for area in result.stops[0].nearby] == ["Lake"]


def test_reason_is_the_return_leg_that_an_open_jaw_saves():
    reason = recommend_route(build_line_catalog(), "ad", 6).reason

    assert (reason.kind, reason.city_id, reason.minutes_saved) == ("openJaw", "d", 350 + 50)


def test_reason_is_not_an_open_jaw_when_both_flights_use_one_airport():
    catalog = build_catalog([LINE], [], [build_airport("AAA", "a")])

    assert recommend_route(catalog, "ad", 6).reason.kind != "openJaw"


def test_reason_names_the_airport_city_when_the_last_stop_has_no_airport():
    assert recommend_route(build_line_catalog(), "ac", 6).reason.city_id == "d"


def test_reason_with_fixed_ends_is_the_saving_over_the_picked_order():
    reason = recommend_route(
        build_line_catalog(), "acbd", 10, first_city_id="a", last_city_id="d"
    ).reason

    assert (reason.kind, reason.minutes_saved) == ("reordered", 200)


@pytest.mark.parametrize(
    ("companions", "expected_mode"), [("solo", "nightTrain"), ("family", "train")]
)
def test_night_train_replaces_an_eight_hour_leg_for_backpackers_only(companions, expected_mode):
    night_train = build_connection({"a": 0, "b": 600}, "nightTrain")
    catalog = build_catalog([build_connection({"a": 0, "b": 480}), night_train])

    result = recommend_route(catalog, "ab", 7, companions=companions)

    assert (result.legs[0].mode, result.total_nights) == (expected_mode, 5)


def build_night_train_catalog(*cities):
    """By day, a to c takes 400 minutes through b; the night train joins a and c."""
    day_train = build_connection({"a": 0, "b": 250, "c": 400})
    return build_catalog([day_train, build_connection({"a": 0, "c": 600}, "nightTrain")], cities)


def test_preferred_night_train_takes_its_night_from_the_longer_stay():
    catalog = build_night_train_catalog(build_city("a", (3, 3, 3)), build_city("c", (2, 2, 2)))

    result = recommend_route(catalog, "ac", 7, first_city_id="a", prefers_night_trains=True)

    assert list_stays(result) == [("a", 2), ("c", 2)]


def test_preferred_night_train_changes_the_order():
    result = recommend_route(
        build_night_train_catalog(), "abc", 10, first_city_id="a", prefers_night_trains=True
    )

    assert list_city_ids(result) == ["a", "c", "b"]


def test_preferred_night_train_leaves_a_family_no_one_night_stop():
    result = recommend_route(
        build_night_train_catalog(), "ac", 6, companions="family", prefers_night_trains=True
    )

    assert [stop.nights for stop in result.stops] == [2, 2]


def test_unavoidable_overnight_ferry_takes_one_of_the_nights():
    catalog = build_catalog([build_connection({"a": 0, "b": 700}, "ferry", isOvernight=True)])

    result = recommend_route(catalog, "ab", 7)

    assert (sum(stop.nights for stop in result.stops), result.total_nights) == (4, 5)


@pytest.mark.parametrize("month", range(1, 13))
def test_interlaken_lies_between_paris_and_rome_in_every_month(catalog, month):
    city_ids = ["rome", "paris", "interlaken"]

    result = recommend_route(catalog, city_ids, 10, start_date=date(2027, month, 9))

    assert list_city_ids(result)[1] == "interlaken"


def test_family_in_croatia_keeps_the_best_known_city(catalog):
    city_ids = ["zagreb", "plitvice-lakes", "split", "dubrovnik"]

    assert "dubrovnik" in list_city_ids(recommend_route(catalog, city_ids, 9, companions="family"))
