from datetime import date, timedelta
from uuid import uuid4

import pytest

from duru.itinerary import service

CAFE = {"name": "Café de Flore", "lat": 48.854, "lng": 2.3326, "dayTripMinutes": None}


def get_path(trip, item):
    return f"/trips/{trip['id']}/day-items/{item['id']}"


def save_item(user, trip, snapshot, **changes):
    body = snapshot | changes | {"baseSnapshot": snapshot}
    return user.client.put(get_path(trip, snapshot), json=body)


def list_items(user, trip):
    return user.client.get(f"/trips/{trip['id']}").json["dayItems"]


def change_trip(user, trip, **changes):
    return user.client.put(f"/trips/{trip['id']}", json=trip | changes).json


def add_days(iso_date, day_count):
    return str(date.fromisoformat(iso_date) + timedelta(days=day_count))


@pytest.fixture
def item(user, trip, create_day_item):
    """An item on Rome's second day."""
    return create_day_item(user, trip, stopId=trip["stops"][2]["id"], dayOffset=1, note="a\nb")


def test_item_is_dated_from_its_stop(trip, item):
    assert item["date"] == add_days(trip["startDate"], 6)


def test_edit_increments_the_trip_version(trip, item):
    assert item["version"] == trip["version"] + 1


def test_item_keeps_its_place_after_the_guide_drops_it(user, trip, create_day_item, retired_place):
    create_day_item(user, trip, placeId=retired_place.id)

    assert list_items(user, trip)[0]["place"]["name"] == retired_place.name


def test_own_place_and_local_time_are_kept_as_entered(user, trip, create_day_item):
    item = create_day_item(user, trip, ownPlace=CAFE, startTime="18:00")

    assert (item["ownPlace"], item["startTime"]) == (CAFE, "18:00")


def test_untimed_item_joins_the_end_without_reordering(user, trip, create_day_item):
    create_day_item(user, trip, note="train", startTime="15:00")
    create_day_item(user, trip, note="museum", startTime="10:00")

    create_day_item(user, trip, note="cafe")

    assert [item["note"] for item in list_items(user, trip)] == ["train", "museum", "cafe"]


def test_fractional_order_inserts_between_two_items(user, trip, create_day_item):
    for note, order in [("first", 1), ("last", 2), ("middle", 1.5)]:
        create_day_item(user, trip, note=note, order=order)

    assert [item["note"] for item in list_items(user, trip)] == ["first", "middle", "last"]


def test_item_moved_without_an_order_joins_the_end_of_its_day(user, trip, item, create_day_item):
    create_day_item(user, trip, stopId=item["stopId"], dayOffset=2, order=5)

    assert save_item(user, trip, item, dayOffset=2, order=None).json["order"] == 6


def test_two_items_for_one_place_both_show(user, trip, create_day_item, retired_place):
    for note in ("ticket", "tour"):
        create_day_item(user, trip, placeId=retired_place.id, note=note)

    assert len(list_items(user, trip)) == 2


def test_items_keep_their_city_day_and_order_when_the_trip_moves(user, trip, create_day_item):
    for index in range(20):
        create_day_item(user, trip, stopId=trip["stops"][index % 3]["id"], dayOffset=index % 2)
    expected = [item | {"date": add_days(item["date"], 7)} for item in list_items(user, trip)]

    moved = change_trip(user, trip, startDate=add_days(trip["startDate"], 7))

    assert moved["dayItems"] == expected


def test_romes_items_move_with_rome_when_paris_gains_a_night(user, trip, item):
    paris, *others = trip["stops"]

    changed = change_trip(user, trip, stops=[paris | {"nights": 4}, *others])

    assert changed["dayItems"][0]["date"] == add_days(item["date"], 1)


def test_item_is_unscheduled_when_its_day_disappears(user, trip, item):
    *others, rome = trip["stops"]

    changed = change_trip(user, trip, stops=[*others, rome | {"nights": 0}])

    assert [(i["date"], i["note"]) for i in changed["dayItems"]] == [(None, item["note"])]


def test_item_of_a_stop_that_a_companion_removed_stays_writable(user, trip, item, editor):
    change_trip(editor, trip, stops=trip["stops"][:2])

    saved = save_item(user, trip, item, note="My text").json

    assert (saved["note"], saved["date"], saved["stopId"]) == ("My text", None, item["stopId"])


def test_concurrent_note_additions_both_survive(user, trip, item, editor):
    save_item(user, trip, item, note="a\nb\nmine")

    assert save_item(editor, trip, item, note="a\nb\ntheirs").json["note"] == "a\nb\nmine\ntheirs"


def test_move_and_note_edit_both_survive(user, trip, item, editor):
    save_item(user, trip, item, dayOffset=2)

    saved = save_item(editor, trip, item, note="new").json

    assert (saved["dayOffset"], saved["note"], saved["hasConflict"]) == (2, "new", False)


def test_stop_and_day_offset_merge_as_one_field(user, trip, item, editor):
    save_item(user, trip, item, stopId=trip["stops"][0]["id"])

    saved = save_item(editor, trip, item, dayOffset=3).json

    assert (saved["stopId"], saved["dayOffset"], saved["hasConflict"]) == (item["stopId"], 3, True)


def test_deleting_lines_of_a_changed_note_is_refused(user, trip, item, editor):
    save_item(user, trip, item, note="a\nb\nc")

    response = save_item(editor, trip, item, note="a")

    assert (response.status_code, response.json["code"]) == (409, "note_changed")


def test_deleting_an_item_whose_note_changed_is_refused(user, trip, item, editor):
    save_item(user, trip, item, note="Door code 1234")

    response = editor.client.delete(get_path(trip, item), json={"baseSnapshot": item})

    assert (response.status_code, len(list_items(user, trip))) == (409, 1)


def test_deletion_needs_no_body(user, trip, item):
    assert user.client.delete(get_path(trip, item)).status_code == 204
    assert list_items(user, trip) == []


def test_non_empty_snapshot_never_creates(user, trip, item):
    user.client.delete(get_path(trip, item))

    response = save_item(user, trip, item, note="new")

    assert (response.status_code, response.json["code"]) == (409, "item_deleted")


def test_recreating_an_item_that_still_exists_keeps_both_notes(user, trip, item):
    save_item(user, trip, item, note="a\nb\nc")

    response = user.client.put(get_path(trip, item), json=item | {"baseSnapshot": {}})

    assert response.json["note"] == "a\nb\nc"


def test_merged_note_over_the_limit_is_refused(user, trip, item, editor):
    save_item(user, trip, item, note="x" * 3000)

    assert save_item(editor, trip, item, note="y" * 3000).status_code == 409


def test_lost_creation_response_gives_one_item_with_the_final_text(user, trip):
    item = {"id": uuid4(), "stopId": trip["stops"][0]["id"], "dayOffset": 0, "note": "first"}
    creation = {"json": item | {"baseSnapshot": {}}, "headers": {"Idempotency-Key": "create"}}

    user.client.put(get_path(trip, item), **creation)
    user.client.put(get_path(trip, item), **creation)
    save_item(user, trip, item, note="final")

    assert [item["note"] for item in list_items(user, trip)] == ["final"]


def test_replay_does_not_restore_a_deleted_item(user, trip, item):
    edit = {"json": item, "headers": {"Idempotency-Key": "edit"}}
    user.client.put(get_path(trip, item), **edit)
    user.client.delete(get_path(trip, item))

    response = user.client.put(get_path(trip, item), **edit)

    assert (response.status_code, list_items(user, trip)) == (204, [])


def test_item_id_of_another_trip_does_not_reach_that_trip(
    user, trip, item, create_user, create_trip
):
    stranger = create_user()

    stranger.client.put(get_path(create_trip(stranger), item), json=item | {"note": "other"})

    assert list_items(user, trip)[0]["note"] == item["note"]


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"note": "x" * 5001}, "note"),
        ({"startTime": "24:00"}, "startTime"),
        ({"dayOffset": -1}, "dayOffset"),
        ({"placeId": "paris.nowhere"}, "placeId"),
        ({"ownPlace": CAFE | {"lat": 91}}, "ownPlace.lat"),
        ({"ownPlace": CAFE, "placeId": "paris.louvre"}, "body"),
    ],
)
def test_invalid_item_is_refused_by_field(user, trip, item, fields, expected_field):
    response = save_item(user, trip, item, **fields)

    assert (response.status_code, list(response.json["fields"])) == (422, [expected_field])


def test_day_limit_counts_both_stops_of_a_travel_day(user, trip, create_day_item, monkeypatch):
    monkeypatch.setattr(service, "MAX_DAY_ITEM_COUNT", 1)
    create_day_item(user, trip, dayOffset=3)
    body = {"stopId": trip["stops"][1]["id"], "dayOffset": 0}

    response = user.client.put(get_path(trip, {"id": uuid4()}), json=body)

    assert (response.status_code, response.json["code"]) == (422, "too_many_items")
