from tests.fixtures.bookings import change_route, find_segment, list_segments, put_segment

WEEK_LATER = "2027-05-16"


def test_ids_survive_a_change_of_dates(may_trip, user):
    moved = change_route(user, may_trip, startDate=WEEK_LATER)

    assert [s["id"] for s in moved["segments"]] == [s["id"] for s in may_trip["segments"]]


def test_booked_train_keeps_its_date_and_is_flagged(may_trip, user):
    put_segment(
        user, may_trip, find_segment(may_trip["segments"], "train", "paris"), status="booked"
    )

    moved = change_route(user, may_trip, startDate=WEEK_LATER)

    train = find_segment(moved["segments"], "train", "paris")
    assert train["startDate"] == "2027-05-12"
    assert (train["flag"]["reason"], train["flag"]["startDate"]) == ("dateChanged", "2027-05-19")


def test_unbooked_stay_moves_and_keeps_its_note(may_trip, user):
    put_segment(user, may_trip, find_segment(may_trip["segments"], "stay", "rome"), note="Lift")

    moved = change_route(user, may_trip, startDate=WEEK_LATER)

    stay = find_segment(moved["segments"], "stay", "rome")
    assert (stay["startDate"], stay["note"], stay["flag"]) == ("2027-05-21", "Lift", None)
    assert "checkin=2027-05-21" in stay["url"]


def test_unbooked_ticket_moves_with_its_city(may_trip, user, create_segment):
    create_segment(user, may_trip, fromCityId="rome", startDate="2027-05-15")
    paris, *others = may_trip["stops"]

    changed = change_route(user, may_trip, stops=[paris | {"nights": 4}, *others])

    assert find_segment(changed["segments"], "ticket", "rome")["startDate"] == "2027-05-16"


def test_booked_ticket_is_flagged_when_its_city_moves_away_from_it(may_trip, user, create_segment):
    create_segment(user, may_trip, status="booked")

    moved = change_route(user, may_trip, startDate=WEEK_LATER)

    assert find_segment(moved["segments"], "ticket", "paris")["flag"]["reason"] == "dateChanged"


def test_booked_stay_of_a_removed_city_is_flagged_for_cancellation(may_trip, user):
    stay = find_segment(may_trip["segments"], "stay", "interlaken")
    put_segment(user, may_trip, stay, status="booked")

    changed = change_route(user, may_trip, stops=may_trip["stops"][::2])

    assert find_segment(changed["segments"], "stay", "interlaken")["flag"]["reason"] == "notInRoute"


def test_removed_city_takes_its_unbooked_stay_along(user, trip):
    put_segment(user, trip, find_segment(trip["segments"], "stay", "interlaken"), alertOn=False)

    changed = change_route(user, trip, stops=trip["stops"][::2])

    assert "interlaken" not in {segment["fromCityId"] for segment in changed["segments"]}


def test_removed_city_leaves_a_stay_that_has_a_note(user, trip):
    put_segment(user, trip, find_segment(trip["segments"], "stay", "interlaken"), note="Lake view")

    changed = change_route(user, trip, stops=trip["stops"][::2])

    assert find_segment(changed["segments"], "stay", "interlaken")["note"] == "Lake view"


def test_booking_made_offline_keeps_the_date_that_the_editor_saw(may_trip, user):
    train = find_segment(may_trip["segments"], "train", "paris")
    change_route(user, may_trip, startDate=WEEK_LATER)

    saved = put_segment(user, may_trip, train, status="booked").json

    assert (saved["startDate"], saved["flag"]["reason"]) == ("2027-05-12", "dateChanged")


def test_booking_made_offline_survives_the_removal_of_its_city(user, trip):
    stay = find_segment(trip["segments"], "stay", "interlaken")
    change_route(user, trip, stops=trip["stops"][::2])

    saved = put_segment(user, trip, stay, status="booked").json

    assert saved["flag"]["reason"] == "notInRoute"


def test_dismissed_flag_returns_when_the_route_moves_again(may_trip, user):
    put_segment(user, may_trip, may_trip["segments"][0], status="booked")
    moved = change_route(user, may_trip, startDate=WEEK_LATER)
    flight = moved["segments"][0]
    assert put_segment(user, moved, flight, dismissedFlag=flight["flag"]).json["flag"] is None

    change_route(user, moved, startDate="2027-05-23")

    assert list_segments(user, moved)[0]["flag"]["startDate"] == "2027-05-23"


def test_departure_just_after_midnight_is_not_flagged(may_trip, user):
    flight = may_trip["segments"][-1]

    saved = put_segment(
        user, may_trip, flight, status="booked", startDate="2027-05-18", startTime="00:40"
    )

    assert saved.json["flag"] is None
