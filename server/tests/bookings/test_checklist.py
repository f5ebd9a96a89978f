from datetime import date
from uuid import uuid4

import pytest

from duru.bookings.checklist import get_countries
from tests.fixtures.bookings import change_route
from tests.fixtures.trips import build_stop


def index_by_kind(trip):
    return {item["kind"]: item for item in trip["checklist"]}


def put_item(editor, trip, item_id, **body):
    return editor.client.put(f"/trips/{trip['id']}/checklist-items/{item_id}", json=body)


def get_items(member, trip):
    return index_by_kind(member.client.get(f"/trips/{trip['id']}").json)


def test_every_catalog_country_has_a_record(catalog):
    assert {city.country for city in catalog.cities.values()} <= set(get_countries())


def test_passport_must_outlast_the_trip_by_three_months(may_trip):
    assert index_by_kind(may_trip)["passport"]["dueDate"] == "2027-08-18"


def test_currencies_and_plugs_follow_the_route(trip):
    items = index_by_kind(trip)

    assert (items["currencies"]["codes"], items["plugs"]["codes"]) == (["EUR", "CHF"], ["J", "L"])


def test_london_needs_the_eta_and_no_etias(create_trip, user):
    items = index_by_kind(create_trip(user, stops=[build_stop("london", 3)]))

    assert list(items) == ["passport", "ukEta", "currencies", "plugs"]


@pytest.mark.parametrize(
    ("start_date", "is_listed"),
    [(None, True), (date(2027, 5, 18), True), (date(2027, 5, 19), False)],
)
def test_etias_is_listed_unless_it_starts_after_the_trip(
    may_trip, app, user, monkeypatch, start_date, is_listed
):
    monkeypatch.setattr(app.config["SETTINGS"], "etias_start_date", start_date)

    assert ("etias" in get_items(user, may_trip)) is is_listed


def test_tick_reaches_a_companion(user, editor, trip):
    put_item(user, trip, index_by_kind(trip)["passport"]["id"], isDone=True)

    assert get_items(editor, trip)["passport"]["isDone"]


def test_new_currency_clears_the_tick(user, trip):
    put_item(user, trip, index_by_kind(trip)["currencies"]["id"], isDone=True)

    changed = change_route(user, trip, stops=[*trip["stops"], build_stop("prague", 1)])

    assert not index_by_kind(changed)["currencies"]["isDone"]


def test_concurrent_tick_and_rename_both_stay(user, editor, trip):
    item_id, snapshot = uuid4(), {"text": "SIM", "isDone": False}
    put_item(user, trip, item_id, **snapshot)
    put_item(editor, trip, item_id, text="SIM", isDone=True, baseSnapshot=snapshot)

    put_item(user, trip, item_id, text="eSIM", isDone=False, baseSnapshot=snapshot)

    item = get_items(user, trip)["own"]
    assert (item["text"], item["isDone"]) == ("eSIM", True)


def test_own_item_needs_text(user, trip):
    assert "text" in put_item(user, trip, uuid4(), text="  ").json["fields"]
