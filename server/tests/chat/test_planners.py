from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
import time_machine

from duru.chat import planners
from duru.core.clock import get_now, get_today
from tests.fixtures.chat import get_chat_page, request_planner, send_text


def list_planner_ids(owner, trip):
    members = owner.client.get(f"/trips/{trip['id']}").json["members"]
    return [member["userId"] for member in members if member["role"] == "planner"]


def get_inbox(planner, **query):
    return planner.client.get("/planner/inbox", query_string=query).json


def list_inbox_trip_ids(planner, **query):
    return [entry["tripId"] for entry in get_inbox(planner, **query)["consultations"]]


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=["accounts", *arguments])


@pytest.fixture
def create_consultation(create_trip, user):
    def create_consultation(**fields):
        trip = create_trip(user, **fields)
        request_planner(user, trip)
        return trip

    return create_consultation


def test_request_makes_a_consultation_trip(user, trip, planner):
    assert user.client.get(f"/trips/{trip['id']}").json["kind"] == "consultation"
    assert list_planner_ids(user, trip) == [str(planner.id)]


def test_request_without_any_planner_is_refused_and_changes_nothing(user, trip):
    response = request_planner(user, trip)

    assert (response.status_code, response.json["code"]) == (409, "no_planner_available")
    assert user.client.get(f"/trips/{trip['id']}").json["kind"] == "self"


def test_repeated_request_keeps_the_planner(user, trip, planner, create_user):
    create_user(is_planner=True)

    assert request_planner(user, trip).status_code == 204
    assert list_planner_ids(user, trip) == [str(planner.id)]


def test_least_busy_planner_is_assigned(user, planner, create_user, create_consultation):
    create_consultation()
    new_planner = create_user(is_planner=True)

    trips = [create_consultation(), create_consultation()]

    assert [list_planner_ids(user, trip) for trip in trips] == [[str(new_planner.id)]] * 2


def test_ended_trips_do_not_count_as_workload(user, create_user, create_consultation):
    first_planner = create_user(is_planner=True)
    for _ in range(3):
        create_consultation(startDate=str(get_today()))
    create_user(is_planner=True)
    create_consultation()

    with time_machine.travel(get_now() + timedelta(days=10)):
        assert list_planner_ids(user, create_consultation()) == [str(first_planner.id)]


def test_concurrent_requests_are_spread_evenly(create_user, create_trip):
    for _ in range(2):
        create_user(is_planner=True)
    owners = [create_user() for _ in range(6)]
    trips = [create_trip(owner) for owner in owners]

    with ThreadPoolExecutor(len(owners)) as executor:
        list(executor.map(request_planner, owners, trips))

    assignments = Counter(ids[0] for ids in map(list_planner_ids, owners, trips))
    assert list(assignments.values()) == [3, 3]


def test_planner_is_not_assigned_to_their_own_trip(create_user, create_trip):
    owner = create_user(is_planner=True)

    assert request_planner(owner, create_trip(owner)).json["code"] == "no_planner_available"


def test_planner_sees_only_the_assigned_trip(user, trip, planner, create_trip):
    other_trip = create_trip(user)

    assert [entry["id"] for entry in planner.client.get("/trips").json["trips"]] == [trip["id"]]
    assert planner.client.get(f"/trips/{other_trip['id']}").status_code == 404


def test_other_planner_cannot_read_the_chat(trip, planner, create_user):
    assert get_chat_page(create_user(is_planner=True), trip)["code"] == "trip_not_found"


@pytest.mark.parametrize(("method", "suffix"), [("PUT", ""), ("DELETE", ""), ("POST", "/share")])
def test_planner_cannot_change_the_trip(trip, planner, method, suffix):
    response = planner.client.open(f"/trips/{trip['id']}{suffix}", method=method, json=trip)

    assert response.status_code == 403


def test_removed_planner_loses_the_chat_and_the_owner_keeps_it(user, trip, planner):
    send_text(planner, trip)

    user.client.delete(f"/trips/{trip['id']}/members/{planner.id}")

    assert get_chat_page(planner, trip)["code"] == "trip_not_found"
    assert len(get_chat_page(user, trip)["messages"]) == 1


def test_grant_planner_gives_the_role(user, run_command):
    run_command("grant-planner", user.email.upper())

    assert user.client.get("/me").json["isPlanner"]


def test_grant_planner_names_an_unknown_email(run_command):
    result = run_command("grant-planner", "nobody@example.com")

    assert (result.exit_code, "nobody@example.com" in result.output) == (1, True)


def test_revoke_planner_ends_their_access(trip, planner, run_command):
    result = run_command("revoke-planner", planner.email)

    assert "Trips left without one: 1." in result.output
    assert planner.client.get(f"/trips/{trip['id']}").status_code == 404
    assert not planner.client.get("/me").json["isPlanner"]


def test_revoke_planner_passes_the_chat_on(user, trip, planner, create_user, run_command):
    send_text(user, trip)
    successor = create_user(is_planner=True)

    run_command("revoke-planner", planner.email)

    assert get_chat_page(successor, trip)["unreadCount"] == 1


def test_inbox_lists_the_most_recently_active_first(user, trip, planner, create_consultation):
    later_trip = create_consultation()

    send_text(user, trip)

    assert list_inbox_trip_ids(planner) == [trip["id"], later_trip["id"]]


def test_inbox_has_each_trips_last_message_and_unread_count(
    user, trip, planner, create_consultation
):
    send_text(user, create_consultation(), "Other trip")
    for text in ("First", "Second"):
        send_text(user, trip, text)

    inbox = get_inbox(planner)

    rows = [(row["lastMessage"]["text"], row["unreadCount"]) for row in inbox["consultations"]]
    assert (rows, inbox["unreadCount"]) == ([("Second", 2), ("Other trip", 1)], 3)


def test_inbox_cursor_continues_the_list(trip, planner, create_consultation, monkeypatch):
    monkeypatch.setattr(planners, "INBOX_PAGE_SIZE", 1)
    create_consultation()

    assert list_inbox_trip_ids(planner, cursor=get_inbox(planner)["nextCursor"]) == [trip["id"]]


def test_planners_export_omits_the_assigned_trips(planner):
    records = planner.client.get("/me/export").json["records"]

    assert (records["trips"], records["stops"]) == ([], [])
