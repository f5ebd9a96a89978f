from datetime import timedelta

import pytest
import time_machine

from duru.core.clock import get_now, get_today
from tests.fixtures.assistant import count_ai_calls, request_draft
from tests.fixtures.bookings import list_segments, put_segment
from tests.fixtures.trips import build_stop


@pytest.fixture
def paris_trip(create_trip, ai_user):
    """From a Wednesday, so that no day is a museum's closing day."""
    start_date = get_today().replace(year=get_today().year + 1, month=9, day=1)
    start_date += timedelta(days=(2 - start_date.weekday()) % 7)
    return create_trip(ai_user, startDate=str(start_date), stops=[build_stop("paris", 3)], days=5)


def list_items(draft):
    return [item for day in draft["days"] for item in day["items"]]


def list_places(draft):
    return [item["place"] for item in list_items(draft) if item["place"]]


def get_date(trip, day_index):
    return trip["itineraryDays"][day_index]["date"]


def test_draft_needs_the_ai_self_pack(user, trip, grant_pack):
    grant_pack(user, "self")

    response = user.client.post("/ai/itinerary", json={"tripId": trip["id"]})

    assert (response.status_code, response.json["requiredPack"]) == (402, "aiSelf")


def test_draft_does_not_change_the_trip(ai_user, paris_trip):
    assert list_items(request_draft(ai_user, paris_trip))
    assert ai_user.client.get(f"/trips/{paris_trip['id']}").json == {
        key: value for key, value in paris_trip.items() if key != "hasConflict"
    }


def test_applied_draft_raises_no_day_warning(ai_user, trip, create_day_item):
    for day in request_draft(ai_user, trip, pace="packed")["days"]:
        for item in day["items"]:
            fields = {key: item[key] for key in ("order", "startTime", "ownPlace", "note")}
            fields |= {"placeId": item["place"] and item["place"]["id"]}
            create_day_item(
                ai_user, trip, stopId=day["stopId"], dayOffset=day["dayOffset"], **fields
            )

    days = ai_user.client.get(f"/trips/{trip['id']}").json["itineraryDays"]

    assert {warning["kind"] for day in days for warning in day["warnings"]} <= {"publicHoliday"}


def test_manual_items_keep_their_time_and_order(ai_user, paris_trip, create_day_item):
    manual = [
        create_day_item(ai_user, paris_trip, dayOffset=1, placeId="paris.pantheon"),
        create_day_item(ai_user, paris_trip, dayOffset=1, note="Call home", startTime="16:00"),
    ]

    items = request_draft(ai_user, paris_trip)["days"][1]["items"]

    kept = [(i["id"], i["startTime"], i["order"]) for i in items if i["source"] == "kept"]
    assert kept == [(item["id"], item["startTime"], item["order"]) for item in manual]
    assert len(items) > len(manual)
    assert [item["order"] for item in items] == sorted({item["order"] for item in items})


def test_manual_place_is_not_drafted_again(ai_user, paris_trip, create_day_item):
    create_day_item(ai_user, paris_trip, dayOffset=2, placeId="paris.louvre")

    places = list_places(request_draft(ai_user, paris_trip))

    assert [place["id"] for place in places].count("paris.louvre") == 1


def test_clashing_manual_items_do_not_fail_the_draft(ai_user, paris_trip, create_day_item):
    for place_id in ("paris.louvre", "paris.musee-dorsay", "paris.disneyland-paris"):
        create_day_item(ai_user, paris_trip, dayOffset=1, placeId=place_id, startTime="10:00")

    assert request_draft(ai_user, paris_trip)["status"] == "ready"


def test_booked_ticket_fixes_its_place_and_time(ai_user, paris_trip, create_segment):
    ticket = {"placeId": "paris.louvre", "startTime": "14:30", "status": "booked"}
    create_segment(ai_user, paris_trip, startDate=get_date(paris_trip, 2), **ticket)

    items = request_draft(ai_user, paris_trip)["days"][2]["items"]

    tickets = [(i["place"]["id"], i["startTime"]) for i in items if i["source"] == "ticket"]
    assert tickets == [("paris.louvre", "14:30")]


def test_morning_flight_home_leaves_the_last_day_empty(ai_user, paris_trip):
    flight = list_segments(ai_user, paris_trip)[-1]
    put_segment(ai_user, paris_trip, flight, startTime="11:00", status="booked")

    assert request_draft(ai_user, paris_trip)["days"][-1]["items"] == []


def test_evening_train_frees_the_day_before_it(ai_user, trip):
    train = next(segment for segment in list_segments(ai_user, trip) if segment["type"] == "train")
    put_segment(ai_user, trip, train, startTime="17:00", status="booked")

    last_paris_day = request_draft(ai_user, trip)["days"][3]

    assert last_paris_day["freeUntil"] == "16:00"
    assert last_paris_day["items"]


def test_long_stay_gets_a_day_trip(ai_user, create_trip):
    trip = create_trip(ai_user, stops=[build_stop("paris", 5)])

    assert any(place["isExcursion"] for place in list_places(request_draft(ai_user, trip)))


def test_dinner_in_spain_starts_at_eight_or_later(ai_user, create_trip):
    trip = create_trip(ai_user, stops=[build_stop("seville", 2)])

    items = list_items(request_draft(ai_user, trip))

    assert min(item["startTime"] for item in items if item["meal"] == "dinner") >= "20:00"


def test_relaxed_pace_has_fewer_places_than_packed(ai_user, paris_trip):
    relaxed, packed = (request_draft(ai_user, paris_trip, pace=p) for p in ("relaxed", "packed"))

    assert len(list_places(relaxed)) < len(list_places(packed))


def test_shopping_interest_adds_shops(ai_user, paris_trip):
    draft = request_draft(ai_user, paris_trip, pace="packed", interests=["shopping"])

    assert any(place["theme"] == "shop" for place in list_places(draft))


def test_christmas_day_warns_and_avoids_museums(ai_user, create_trip):
    start_date = f"{get_today().year + 1}-12-24"
    trip = create_trip(ai_user, startDate=start_date, stops=[build_stop("vienna", 3)])

    christmas = request_draft(ai_user, trip)["days"][1]

    assert christmas["holiday"]["name"] == "Christmas Day"
    kinds = {place["kind"] for place in list_places({"days": [christmas]})}
    assert kinds
    assert not kinds & {"museum", "gallery", "palace"}


def test_redraft_changes_only_its_date(ai_user, paris_trip):
    first = request_draft(ai_user, paris_trip)

    second = request_draft(
        ai_user, paris_trip, baseDraftId=first["id"], date=get_date(paris_trip, 1)
    )

    place_ids = [place["id"] for place in list_places(second)]
    assert len(place_ids) == len(set(place_ids))
    assert place_ids != [place["id"] for place in list_places(first)]
    assert [second["days"][0], *second["days"][2:]] == [first["days"][0], *first["days"][2:]]


def test_date_outside_the_trip_is_refused(ai_user, trip):
    response = ai_user.client.post(
        "/ai/itinerary", json={"tripId": trip["id"], "date": "2001-01-01"}
    )

    assert list(response.json["fields"]) == ["date"]


def test_draft_stays_readable_after_the_pack_ends(user, trip, grant_pack):
    grant_pack(user, "aiSelf", ends_at=get_now() + timedelta(days=1))
    draft = request_draft(user, trip, date=get_date(trip, 1))

    with time_machine.travel(get_now() + timedelta(days=2)):
        assert user.client.get(f"/trips/{trip['id']}/itinerary-draft").json["draft"] == draft


def test_lost_job_fails_and_does_not_count(ai_user, trip, pending_jobs):
    draft = request_draft(ai_user, trip)

    with time_machine.travel(get_now() + timedelta(minutes=4)):
        assert ai_user.client.get(f"/ai/itinerary/{draft['id']}").json["status"] == "failed"
    assert count_ai_calls(ai_user) == 0
