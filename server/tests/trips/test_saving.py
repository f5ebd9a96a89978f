from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine

from duru.core.clock import get_now, get_today
from duru.trips import service
from tests.fixtures.trips import build_stop, build_trip_body


def save_trip(user, snapshot, key=None, **changes):
    body = snapshot | changes | {"baseSnapshot": snapshot}
    headers = {"Idempotency-Key": key or str(uuid4())}
    return user.client.put(f"/trips/{snapshot['id']}", json=body, headers=headers)


def read_trip(user, trip):
    return user.client.get(f"/trips/{trip['id']}").json


def set_nights(trip, index, nights):
    return [s | {"nights": nights} if i == index else s for i, s in enumerate(trip["stops"])]


def list_nights(trip):
    return [stop["nights"] for stop in trip["stops"]]


def test_new_trip_is_private_and_owned_by_its_author(user, trip):
    assert (trip["visibility"], trip["kind"], trip["version"]) == ("private", "self", 1)
    assert trip["members"] == [{"userId": str(user.id), "displayName": "Mina", "role": "owner"}]


def test_party_defaults_from_the_companion_type(user, create_trip):
    assert create_trip(user, companions="solo")["party"] == {"ages": [30], "roomCount": 1}


def test_list_holds_the_versions_of_owned_and_joined_trips(user, trip, editor, create_trip):
    own_trip = create_trip(editor)
    create_trip(user)

    trips = editor.client.get("/trips").json["trips"]

    assert {item["id"]: item["version"] for item in trips} == {trip["id"]: 2, own_trip["id"]: 1}


def test_save_without_a_snapshot_replaces_the_trip(user, trip):
    body = build_trip_body(title="Prague", stops=[build_stop("prague", 4)])

    saved = user.client.put(f"/trips/{trip['id']}", json=body).json

    assert (saved["title"], list_nights(saved), saved["hasConflict"]) == ("Prague", [4], False)


def test_non_empty_snapshot_never_creates(user, trip):
    user.client.delete(f"/trips/{trip['id']}")

    assert save_trip(user, trip, title="Back").status_code == 404


def test_empty_snapshot_never_overwrites(user, trip):
    body = build_trip_body(title="Draft again", baseSnapshot={})

    response = user.client.put(f"/trips/{trip['id']}", json=body)

    assert (response.status_code, response.json["code"]) == (409, "trip_exists")


def test_companions_edits_of_different_stops_both_survive(user, trip, editor):
    save_trip(user, trip, stops=set_nights(trip, 0, 2))

    saved = save_trip(editor, trip, stops=set_nights(trip, 2, 4)).json

    assert (list_nights(saved), saved["hasConflict"]) == ([2, 2, 4], False)


def test_last_write_to_a_stop_wins_and_reports_the_conflict(user, trip, editor):
    save_trip(user, trip, stops=set_nights(trip, 0, 2))

    saved = save_trip(editor, trip, stops=set_nights(trip, 0, 1)).json

    assert (list_nights(saved), saved["hasConflict"]) == ([1, 2, 3], True)


def test_second_added_night_is_refused_when_only_one_fits(user, trip, editor):
    save_trip(user, trip, stops=set_nights(trip, 0, 4))

    response = save_trip(editor, trip, title="Renamed", stops=set_nights(trip, 2, 4))

    assert (response.status_code, response.json["code"]) == (409, "merge_conflict")
    current = read_trip(user, trip)
    assert (current["title"], list_nights(current)) == (trip["title"], [4, 2, 3])


def test_concurrent_removals_cannot_empty_the_route(user, trip, editor):
    save_trip(user, trip, stops=trip["stops"][:1])

    assert save_trip(editor, trip, stops=trip["stops"][1:]).status_code == 409


def test_simultaneous_additions_all_survive(user, trip):
    cities = ["prague", "vienna", "venice", "florence"]

    def add_day_visit(city_id):
        return save_trip(user, trip, days=20, stops=[*trip["stops"], build_stop(city_id, 0)])

    with ThreadPoolExecutor() as pool:
        list(pool.map(add_day_visit, cities))

    assert {stop["cityId"] for stop in read_trip(user, trip)["stops"]} >= set(cities)


def test_replay_returns_current_data_without_writing(user, trip):
    save_trip(user, trip, key="first", title="First")
    latest = save_trip(user, trip, title="Second").json

    replayed = save_trip(user, trip, key="first", title="First").json

    assert (replayed["title"], replayed["version"]) == ("Second", latest["version"])


def test_simultaneous_requests_with_one_key_apply_once(user, trip):
    with ThreadPoolExecutor() as pool:
        responses = list(
            pool.map(lambda _: save_trip(user, trip, key="one", title="New"), range(4))
        )

    assert {response.json["version"] for response in responses} == {trip["version"] + 1}


def test_replay_repeats_a_refusal_even_if_the_edit_would_now_fit(user, trip, editor):
    longer = save_trip(user, trip, stops=set_nights(trip, 0, 4)).json
    refusal = save_trip(editor, trip, key="refused", stops=set_nights(trip, 2, 4))
    save_trip(user, longer, stops=trip["stops"])

    replayed = save_trip(editor, trip, key="refused", stops=set_nights(trip, 2, 4))

    assert (replayed.status_code, replayed.json) == (409, refusal.json)


def test_replay_repeats_the_conflict_flag(user, trip, editor):
    save_trip(user, trip, title="Mine")
    save_trip(editor, trip, key="late", title="Theirs")

    assert save_trip(editor, trip, key="late", title="Theirs").json["hasConflict"]


def test_replayed_creation_does_not_restore_a_deleted_trip(user):
    path, headers = f"/trips/{uuid4()}", {"Idempotency-Key": "create"}
    user.client.put(path, json=build_trip_body(baseSnapshot={}), headers=headers)
    user.client.delete(path)

    user.client.put(path, json=build_trip_body(baseSnapshot={}), headers=headers)

    assert user.client.get("/trips").json["trips"] == []


def test_replayed_deletion_succeeds(user, trip):
    path, headers = f"/trips/{trip['id']}", {"Idempotency-Key": "delete"}
    user.client.delete(path, headers=headers)

    assert user.client.delete(path, headers=headers).status_code == 204


def test_replay_shows_a_removed_member_nothing(user, trip, editor):
    save_trip(editor, trip, key="edit", title="New")
    user.client.delete(f"/trips/{trip['id']}/members/{editor.id}")

    assert save_trip(editor, trip, key="edit", title="New").status_code == 404


def test_keys_are_scoped_to_the_account(user, trip, editor):
    save_trip(user, trip, key="same", title="New")

    assert save_trip(editor, trip, key="same", days=11).json["days"] == 11


def test_key_reused_for_another_trip_is_refused(user, trip, create_trip):
    save_trip(user, trip, key="same", title="New")

    response = save_trip(user, create_trip(user), key="same", title="New")

    assert (response.status_code, list(response.json["fields"])) == (422, ["Idempotency-Key"])


def test_unchanged_start_date_may_lie_in_the_past(user, trip):
    with time_machine.travel(get_now() + timedelta(days=125)):
        assert save_trip(user, trip, title="On the road").status_code == 200


def test_start_date_cannot_move_into_the_past(user, trip):
    response = save_trip(user, trip, startDate=str(get_today() - timedelta(days=1)))

    assert (response.status_code, response.json["code"]) == (422, "start_date_in_past")


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"title": "  "}, "title"),
        ({"title": "가" * 101}, "title"),
        ({"title": "a\x00"}, "title"),
        ({"days": 61}, "days"),
        ({"days": 7, "stops": [build_stop("paris", 8)]}, "stops"),
        ({"stops": []}, "stops"),
        ({"stops": [build_stop("paris", 0) for _ in range(61)]}, "stops"),
        ({"stops": [build_stop("paris", 1)] * 2}, "stops"),
        ({"stops": [build_stop("atlantis", 1)]}, "stops.0.cityId"),
        ({"startDate": "2020-01-01"}, "startDate"),
        ({"party": {"ages": [30] * 13, "roomCount": 1}}, "party.ages"),
    ],
)
def test_invalid_trip_is_refused_by_field(user, fields, expected_field):
    response = user.client.put(f"/trips/{uuid4()}", json=build_trip_body(**fields))

    assert (response.status_code, list(response.json["fields"])) == (422, [expected_field])


def test_title_is_measured_in_code_points_after_trimming(user, create_trip):
    assert create_trip(user, title=f" {'🚂' * 100} ")["title"] == "🚂" * 100


def test_trip_beyond_the_account_limit_is_refused(user, trip, monkeypatch):
    monkeypatch.setattr(service, "MAX_TRIP_COUNT", 1)

    response = user.client.put(f"/trips/{uuid4()}", json=build_trip_body())

    assert (response.status_code, response.json["code"]) == (422, "too_many_trips")
