from datetime import datetime
from uuid import uuid4

import pytest
import time_machine

from duru.core.trip_limits import get_nights_limit
from tests.fixtures.trips import build_stop, build_trip_body


@pytest.fixture
def clock():
    with time_machine.travel(datetime.fromisoformat("2027-03-01T00:00Z")) as traveller:
        yield traveller


@pytest.fixture
def may_trip(clock, user, create_trip):
    return create_trip(user, startDate="2027-05-09")


@pytest.fixture
def night_train_stops(catalog):
    """Vienna and Venice, joined by an overnight connection."""
    connection_id = next(
        connection.id
        for connection in catalog.connections.values()
        if connection.is_overnight and {"vienna", "venice"} <= connection.calls.keys()
    )
    vienna = build_stop("vienna", 2) | {"outboundConnectionId": connection_id}
    return [vienna, build_stop("venice", 2)]


def test_stop_dates_follow_the_nights(may_trip):
    assert [(stop["arrivalDate"], stop["departureDate"]) for stop in may_trip["stops"]] == [
        ("2027-05-09", "2027-05-12"),
        ("2027-05-12", "2027-05-14"),
        ("2027-05-14", "2027-05-17"),
    ]


def test_legs_join_consecutive_stops(trip):
    assert [(leg["fromCityId"], leg["toCityId"]) for leg in trip["legs"]] == [
        ("paris", "interlaken"),
        ("interlaken", "rome"),
    ]


def test_night_train_shifts_later_dates(clock, user, create_trip, night_train_stops):
    trip = create_trip(user, startDate="2027-05-09", stops=night_train_stops)

    assert trip["stops"][1]["arrivalDate"] == "2027-05-12"


def test_night_train_counts_toward_the_nights_limit(user, night_train_stops):
    assert sum(stop["nights"] for stop in night_train_stops) == get_nights_limit(5)

    body = build_trip_body(days=5, stops=night_train_stops)

    assert user.client.put(f"/trips/{uuid4()}", json=body).json["code"] == "too_many_nights"


def test_city_may_appear_twice_around_a_day_visit(user, create_trip):
    stops = [build_stop("munich", 2), build_stop("salzburg", 0), build_stop("munich", 1)]

    assert len(create_trip(user, stops=stops)["stops"]) == 3


def test_trip_with_unassigned_nights_is_a_draft(user, create_trip):
    assert create_trip(user, days=11)["status"] == "draft"


@pytest.mark.parametrize(
    ("now", "expected_status"),
    [
        ("2027-05-08T23:59+09:00", "planned"),
        ("2027-05-09T00:00+09:00", "travelling"),
        pytest.param("2027-05-18T23:30+02:00", "travelling", id="last day at the last stop"),
        ("2027-05-19T00:00+02:00", "done"),
    ],
)
def test_status_follows_the_local_date(clock, user, may_trip, now, expected_status):
    clock.move_to(datetime.fromisoformat(now))

    assert user.client.get(f"/trips/{may_trip['id']}").json["status"] == expected_status


def test_query_count_does_not_grow_with_the_trip(
    user, trip, create_trip, create_day_item, add_member, retired_place, executed_queries
):
    large_trip = create_trip(user, days=30, stops=[build_stop("paris", 2) for _ in range(10)])
    add_member(user, large_trip)
    for target in [trip] + [large_trip] * 10:
        create_day_item(user, target, placeId=retired_place.id)

    def count_queries(trip_id):
        executed_queries.clear()
        user.client.get(f"/trips/{trip_id}")
        return len(executed_queries)

    assert count_queries(large_trip["id"]) == count_queries(trip["id"])


def copy_trip(user, trip, **fields):
    body = {"id": str(uuid4()), "title": "Copy"} | fields
    return user.client.post(f"/trips/{trip['id']}/copies", json=body)


def test_copy_keeps_each_item_on_its_day(user, trip, create_day_item):
    item = create_day_item(user, trip, stopId=trip["stops"][1]["id"], dayOffset=1, note="Lake")

    copied_items = copy_trip(user, trip).json["dayItems"]

    assert [(copy["date"], copy["note"]) for copy in copied_items] == [(item["date"], "Lake")]


def test_copy_is_private_and_has_only_its_author(user, trip, editor):
    user.client.put(f"/trips/{trip['id']}/visibility", json={"visibility": "public"})

    copy = copy_trip(editor, trip).json

    assert copy["visibility"] == "private"
    assert [member["userId"] for member in copy["members"]] == [str(editor.id)]


def test_copy_cannot_overwrite_a_trip(user, trip, create_trip):
    assert copy_trip(user, trip, id=create_trip(user)["id"]).status_code == 409
