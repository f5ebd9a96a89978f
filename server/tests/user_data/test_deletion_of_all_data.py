"""A user with a row in every table deletes the account."""

from collections import Counter
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from duru.accounts.models import EarlierAccountRow
from duru.billing.repository import insert_reservation
from duru.core.clock import get_now
from duru.core.database import db
from duru.guidebook.pdf import Pdf
from duru.popularity.models import PastTripRow
from tests.fixtures.assistant import ask_assistant
from tests.fixtures.bookings import put_ticket_file
from tests.fixtures.chat import mark_read, request_planner, send_file
from tests.fixtures.explore import post_comment, publish_trip
from tests.fixtures.trips import build_trip_body

# Every other table must get a row from the fixture `user`.
TABLES_WITHOUT_USER_DATA = {
    "catalog_releases",
    "exchange_rates",
    "observed_fares",
    "observed_room_rates",
    "places",
    "popularity",
}
AUTH_ID = "7"


def count_rows(app):
    """By table name. A table without rows is absent."""
    with app.app_context():
        counts = {
            name: db.session.scalar(select(func.count()).select_from(table))
            for name, table in db.metadata.tables.items()
        }
    return +Counter(counts)


def list_files(settings):
    return {path for path in settings.storage_directory.rglob("*") if path.is_file()}


@pytest.fixture
def other_trip(create_user, create_trip):
    """The public trip of another user, who is also the only planner."""
    author = create_user(is_planner=True)
    return publish_trip(author, create_trip(author))


@pytest.fixture
def initial_counts(app, other_trip):
    return count_rows(app)


@pytest.fixture
def user(app, initial_counts, create_user, grant_pack, connect_socket, request_code):
    user = create_user(auth_id=AUTH_ID)
    grant_pack(user, "aiSelf")
    connect_socket(user.token)
    request_code(user.email)
    with app.app_context():
        db.session.add(EarlierAccountRow(auth_id=AUTH_ID, email=user.email))
        db.session.add(PastTripRow(id="1", auth_id=AUTH_ID, city_ids=["paris"], nights=[3]))
        insert_reservation(user.id, uuid4(), get_now())
        db.session.commit()
    return user


@pytest.fixture(autouse=True)
def trip_data(user, settings, tmp_path, monkeypatch, create_day_item, create_segment, create_quote):
    settings.storage_directory = tmp_path
    monkeypatch.setattr("duru.guidebook.completion.render_pdf", lambda _html: Pdf(b"%PDF-", 1))
    path, headers = f"/trips/{uuid4()}", {"Idempotency-Key": str(uuid4())}
    trip = publish_trip(user, user.client.put(path, json=build_trip_body(), headers=headers).json)
    create_day_item(user, trip, note="Dinner")
    put_ticket_file(user, trip, create_segment(user, trip))
    user.client.put(f"{path}/checklist-items/{uuid4()}", json={"text": "SIM", "isDone": False})
    create_quote(user, trip)
    user.client.post(f"{path}/guidebooks")
    ask_assistant(user, trip, "Do I need a visa?")
    request_planner(user, trip)
    mark_read(user, trip, send_file(user, trip).json["sequence"])


@pytest.fixture(autouse=True)
def explore_data(user, other_trip):
    content = {"tripId": other_trip["id"]}
    post_comment(user, other_trip)
    user.client.put(f"/trips/{other_trip['id']}/like")
    user.client.post("/reports", json=content | {"reason": "spam"})
    user.client.post("/blocks", json=content)


def test_user_has_a_row_in_every_table(app, initial_counts):
    added_counts = count_rows(app) - initial_counts

    assert db.metadata.tables.keys() - added_counts.keys() == TABLES_WITHOUT_USER_DATA


def test_deletion_leaves_only_the_placeholder_of_the_comment(app, user, initial_counts):
    assert user.client.delete("/me").status_code == 204

    assert count_rows(app) == initial_counts + Counter(comments=1)


def test_deletion_removes_the_ticket_the_attachment_and_the_guidebook(user, settings):
    assert len(list_files(settings)) == 3

    user.client.delete("/me")

    assert list_files(settings) == set()
