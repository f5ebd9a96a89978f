from datetime import date, timedelta

import pytest
import time_machine

from dev.prices import TEST_PASS_AGE
from duru.core.clock import get_now
from tests.fixtures.trips import build_stop


def post_comparison(user, trip, **body):
    return user.client.post(f"/trips/{trip['id']}/eurail-comparison", json=body)


@pytest.fixture
def holder(user, grant_pack):
    grant_pack(user)
    return user


def test_calculator_needs_the_self_pack(user, trip):
    assert post_comparison(user, trip).status_code == 402


def test_cancelled_plan_unlocks_the_calculator_until_its_end(user, trip, grant_pack):
    ends_at = get_now() + timedelta(days=1)
    grant_pack(user, ends_at=ends_at, is_cancelled=True)
    status_today = post_comparison(user, trip).status_code

    with time_machine.travel(ends_at):
        assert (status_today, post_comparison(user, trip).status_code) == (200, 402)


def test_corrected_fares_of_900000_save_200000_on_the_test_pass(dev_prices, holder, create_trip):
    stops = [build_stop(city_id, 2) for city_id in ("frankfurt", "berlin", "munich")]
    trip = create_trip(holder, stops=stops, party={"ages": [TEST_PASS_AGE], "roomCount": 1})
    fares = {segment["id"]: 450_000 for segment in post_comparison(holder, trip).json["segments"]}

    verdict = post_comparison(holder, trip, correctedFaresKrw=fares).json

    assert (verdict["paysOff"], verdict["passes"][0]["savingKrw"]) == (True, 200_000)


def test_excluded_segment_leaves_the_sum(holder, trip):
    before = post_comparison(holder, trip).json
    segment = before["segments"][0]

    after = post_comparison(holder, trip, excludedSegmentIds=[segment["id"]]).json

    assert after["singlesKrw"] == before["singlesKrw"] - segment["fareKrw"]


def test_first_class_raises_fares_and_pass_prices(holder, trip):
    second, first = (
        post_comparison(holder, trip, travelClass=name).json for name in ("second", "first")
    )

    assert first["singlesKrw"] > second["singlesKrw"]
    assert first["passes"][0]["passKrw"] > second["passes"][0]["passKrw"]


def test_singles_equal_the_transport_of_the_quote(holder, trip, quote):
    assert post_comparison(holder, trip).json["singlesKrw"] == quote["totals"]["transportKrw"]


def test_free_child_pays_reservations_and_an_infant_does_not(holder, create_trip):
    def get_reservation_krw(ages):
        trip = create_trip(holder, party={"ages": ages, "roomCount": 1})
        return post_comparison(holder, trip).json["segments"][0]["reservationKrw"]

    assert get_reservation_krw([41, 39, 66, 13, 9, 3]) == 5 * get_reservation_krw([41]) > 0


def test_swiss_part_of_an_international_train_needs_no_reservation(holder, create_trip):
    trip = create_trip(holder, stops=[build_stop("zurich", 2), build_stop("lugano", 2)])

    assert post_comparison(holder, trip).json["segments"][0]["reservationKrw"] == 0


def test_reservation_includes_the_booking_fee(holder, create_trip):
    stops = [build_stop("milan", 2), build_stop("rome", 2)]
    trip = create_trip(holder, stops=stops, party={"ages": [30], "roomCount": 1})

    result = post_comparison(holder, trip).json

    fee_eur = result["segments"][0]["reservationKrw"] / float(result["rates"]["wonPerEuro"])
    assert fee_eur == pytest.approx(13 + 2, abs=0.01)


def test_day_trip_adds_a_travel_day_there_and_back(holder, trip):
    day = date.fromisoformat(trip["startDate"]) + timedelta(days=4)

    result = post_comparison(
        holder, trip, dayTrips=[{"travelDate": str(day), "cityId": "bern"}]
    ).json

    added_ends = [segment["toCityId"] for segment in result["segments"] if segment["dayTrip"]]
    assert (added_ends, result["travelDayCount"]) == (["bern", "interlaken"], 3)


def test_day_trip_to_an_unknown_city_is_refused(holder, trip):
    day_trips = [{"travelDate": trip["startDate"], "cityId": "atlantis"}]

    assert post_comparison(holder, trip, dayTrips=day_trips).status_code == 422
