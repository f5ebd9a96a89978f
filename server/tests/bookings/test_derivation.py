from datetime import date
from itertools import pairwise

import pytest

from tests.fixtures.bookings import change_route, find_segment, list_segments, put_segment
from tests.fixtures.trips import build_stop


def test_segments_run_from_incheon_to_incheon_without_a_gap(trip):
    journeys = [segment for segment in trip["segments"] if segment["type"] != "stay"]

    assert journeys[0]["fromCityId"] == journeys[-1]["toCityId"] == "incheon"
    assert all(first["toCityId"] == second["fromCityId"] for first, second in pairwise(journeys))


def test_each_stop_with_a_night_has_a_stay(create_trip, user):
    stops = [build_stop("munich", 2), build_stop("salzburg", 0), build_stop("munich", 1)]

    segments = create_trip(user, stops=stops)["segments"]

    assert [s["stopId"] for s in segments if s["type"] == "stay"] == [
        stops[0]["id"],
        stops[2]["id"],
    ]


def test_ride_that_is_taken_twice_has_two_ids(create_trip, user):
    stops = [build_stop(city_id, 1) for city_id in ("munich", "salzburg") * 2]

    segments = create_trip(user, stops=stops)["segments"]

    assert len({segment["id"] for segment in segments}) == len(segments)


def test_night_train_arrives_on_the_day_of_check_in(create_trip, user):
    night_train = {"outboundConnectionId": "helsinki-rovaniemi-night-train"}
    stops = [build_stop("helsinki", 2) | night_train, build_stop("rovaniemi", 2)]

    segments = create_trip(user, stops=stops)["segments"]

    train = find_segment(segments, "train", "helsinki")
    stay = find_segment(segments, "stay", "rovaniemi")
    assert train["startDate"] < train["endDate"] == stay["startDate"]


@pytest.mark.parametrize(
    ("segment_type", "lead_days"),
    [
        ("flight", 90),
        ("train", 60),
        ("bus", 30),
        ("ferry", 45),
        ("stay", 45),
        ("tour", 14),
        ("ticket", 14),
    ],
)
def test_book_by_precedes_the_departure_by_the_lead_time(
    create_segment, user, trip, segment_type, lead_days
):
    segment = create_segment(user, trip, type=segment_type)

    lead_time = date.fromisoformat(segment["startDate"]) - date.fromisoformat(segment["bookBy"])
    assert lead_time.days == lead_days


def test_train_says_when_its_sales_usually_open(trip):
    train = find_segment(trip["segments"], "train", "paris")

    assert train["salesOpenOn"] < train["startDate"]


def test_quoted_prices_add_up_to_the_quote_total(user, trip, quote):
    segments = list_segments(user, trip)

    assert sum(segment["quotedKrw"] or 0 for segment in segments) == quote["totalKrw"]


def test_stay_follows_the_selected_offer(user, trip, quote):
    offer = next(s for s in quote["stays"] if (s["cityId"], s["tier"]) == ("paris", "upscale"))
    stay = find_segment(list_segments(user, trip), "stay", "paris")
    put_segment(user, trip, stay, alertOn=False)

    user.client.patch(
        f"/trips/{trip['id']}/quotes/{quote['id']}/selection", json={"stayId": offer["id"]}
    )

    stay = find_segment(list_segments(user, trip), "stay", "paris")
    assert (stay["title"], stay["url"]) == (offer["name"], offer["url"])


def test_ready_quote_increments_the_trip_version(user, trip, quote):
    assert user.client.get(f"/trips/{trip['id']}").json["version"] > trip["version"]


def test_quoted_price_applies_only_where_the_route_is_unchanged(user, trip, quote):
    paris, interlaken, rome = trip["stops"]

    segments = change_route(user, trip, stops=[paris, interlaken, rome | {"nights": 2}])["segments"]

    assert find_segment(segments, "stay", "paris")["quotedKrw"]
    assert find_segment(segments, "stay", "rome")["quotedKrw"] is None


def test_flight_booked_to_another_airport_adds_the_ride_from_there(user, trip):
    put_segment(user, trip, trip["segments"][0], status="booked", toCityId="brussels")

    ride = list_segments(user, trip)[1]

    assert (ride["fromCityId"], ride["toCityId"]) == ("brussels", "paris")


def test_trip_is_booked_once_every_needed_segment_is(user, trip):
    skipped, *needed = trip["segments"]
    put_segment(user, trip, skipped, isSkipped=True)
    statuses = []

    for segment in needed:
        put_segment(user, trip, segment, status="booked")
        statuses.append(user.client.get(f"/trips/{trip['id']}").json["status"])

    assert statuses == ["planned"] * (len(needed) - 1) + ["booked"]
