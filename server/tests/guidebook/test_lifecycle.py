from datetime import timedelta
from unittest.mock import Mock
from urllib.parse import quote

import pytest
import time_machine

from duru.core.clock import get_now
from duru.guidebook.pdf import Pdf
from duru.guidebook.service import PENDING_TIMEOUT
from tests.fixtures.bookings import PDF_CONTENT


@pytest.fixture(autouse=True)
def render_pdf(monkeypatch):
    """Replaces WeasyPrint, which takes seconds. test_pdf.py runs the real one."""
    mock = Mock(return_value=Pdf(PDF_CONTENT, 12))
    monkeypatch.setattr("duru.guidebook.completion.render_pdf", mock)
    return mock


@pytest.fixture
def buyer(user, grant_pack):
    grant_pack(user, ends_at=get_now() + timedelta(hours=1))
    return user


@pytest.fixture
def list_stored_files(app):
    """The files stored since the test began."""
    directory = app.config["SETTINGS"].storage_directory
    earlier_paths = set(directory.glob("*/*"))
    return lambda: set(directory.glob("*/*")) - earlier_paths


def get_pdf(member, trip, **query):
    path = f"/trips/{trip['id']}/guidebook.pdf"
    return member.client.get(path, query_string=query, buffered=True)


def request_render(member, trip, **query):
    return member.client.post(f"/trips/{trip['id']}/guidebooks", query_string=query)


def list_guidebooks(member, trip):
    return member.client.get(f"/trips/{trip['id']}/guidebooks").json["guidebooks"]


def travel_past_pack_end():
    return time_machine.travel(get_now() + timedelta(hours=2))


def test_guidebook_needs_the_self_pack(user, trip):
    response = get_pdf(user, trip)

    assert (response.status_code, response.json["requiredPack"]) == (402, "self")


def test_pdf_answers_202_until_the_job_has_run(buyer, trip, pending_jobs):
    assert get_pdf(buyer, trip).status_code == 202

    pending_jobs.pop().apply()

    response = get_pdf(buyer, trip)
    assert (response.mimetype, response.data) == ("application/pdf", PDF_CONTENT)


def test_repeated_request_starts_one_job(buyer, trip, pending_jobs):
    request_render(buyer, trip)
    request_render(buyer, trip)

    assert len(pending_jobs) == 1


def test_redelivered_job_does_not_render_again(buyer, trip, pending_jobs, render_pdf):
    request_render(buyer, trip)

    pending_jobs[0].apply()
    pending_jobs[0].apply()

    assert render_pdf.call_count == 1


def test_file_is_kept_while_the_trip_is_unchanged(buyer, trip, render_pdf):
    request_render(buyer, trip)
    request_render(buyer, trip)

    assert render_pdf.call_count == 1


def test_change_of_the_trip_replaces_the_file(buyer, trip, create_day_item, list_stored_files):
    request_render(buyer, trip)
    item = create_day_item(buyer, trip, note="Dinner")

    assert get_pdf(buyer, trip).status_code == 202
    assert list_guidebooks(buyer, trip)[0]["file"]["tripVersion"] == item["version"]
    assert len(list_stored_files()) == 1


def test_each_language_has_its_own_file(buyer, trip):
    request_render(buyer, trip, language="en")
    request_render(buyer, trip, language="ko")

    assert [guidebook["file"]["name"] for guidebook in list_guidebooks(buyer, trip)] == [
        "Our first Europe Duru guidebook.pdf",
        "Our first Europe 두루 가이드북.pdf",
    ]


def test_outdated_file_stays_readable_after_the_pack_ends(buyer, trip, create_day_item):
    request_render(buyer, trip)
    create_day_item(buyer, trip, note="Dinner")

    with travel_past_pack_end():
        assert get_pdf(buyer, trip).data == PDF_CONTENT


def test_update_needs_the_pack_after_it_ends(buyer, trip, create_day_item):
    request_render(buyer, trip)
    create_day_item(buyer, trip, note="Dinner")

    with travel_past_pack_end():
        assert request_render(buyer, trip).status_code == 402


def test_failed_render_is_reported(buyer, trip, render_pdf):
    render_pdf.side_effect = RuntimeError
    request_render(buyer, trip)

    response = get_pdf(buyer, trip)

    assert (response.status_code, response.json["code"]) == (503, "guidebook_failed")


def test_failed_render_can_be_retried(buyer, trip, render_pdf):
    render_pdf.side_effect = [RuntimeError, Pdf(PDF_CONTENT, 12)]
    request_render(buyer, trip)

    request_render(buyer, trip)

    assert get_pdf(buyer, trip).status_code == 200


def test_failed_update_keeps_the_previous_file(buyer, trip, create_day_item, render_pdf):
    request_render(buyer, trip)
    [previous] = list_guidebooks(buyer, trip)
    create_day_item(buyer, trip, note="Dinner")
    render_pdf.side_effect = RuntimeError

    request_render(buyer, trip)

    assert list_guidebooks(buyer, trip) == [previous | {"status": "failed"}]


def test_lost_job_counts_as_failed(buyer, trip, pending_jobs):
    request_render(buyer, trip)

    with time_machine.travel(get_now() + PENDING_TIMEOUT + timedelta(seconds=1)):
        assert list_guidebooks(buyer, trip)[0]["status"] == "failed"


def test_companion_is_told_when_the_render_ends(buyer, trip, editor, connect_socket):
    socket = connect_socket(editor.token)

    request_render(buyer, trip)

    assert "guidebookChanged" in [event["name"] for event in socket.get_received()]


@pytest.mark.parametrize("path", ["/trips/{id}", "/me"])
def test_deleting_the_trip_or_account_deletes_the_file(buyer, trip, list_stored_files, path):
    request_render(buyer, trip)
    assert list_stored_files()

    buyer.client.delete(path.format(**trip))

    assert not list_stored_files()


def test_job_of_a_deleted_trip_stores_nothing(buyer, trip, pending_jobs, list_stored_files):
    request_render(buyer, trip)
    buyer.client.delete(f"/trips/{trip['id']}")

    assert pending_jobs[0].apply().successful()
    assert not list_stored_files()


def test_file_name_keeps_only_the_words_of_the_title(buyer, create_trip):
    trip = create_trip(buyer, title='../신혼여행 "5월"\r\n#1')
    request_render(buyer, trip)

    disposition = get_pdf(buyer, trip).headers["Content-Disposition"]

    assert disposition.endswith(quote("신혼여행 5월 1 Duru guidebook.pdf"))


def test_trip_past_the_note_limit_is_refused_at_once(buyer, trip, create_day_item, pending_jobs):
    for _ in range(3):
        create_day_item(buyer, trip, note="a\n" * 2400)

    response = request_render(buyer, trip)

    assert (response.json["code"], pending_jobs) == ("guidebook_too_large", [])


def test_renders_are_rate_limited(buyer, trip, monkeypatch):
    monkeypatch.setattr("duru.guidebook.service.RENDER_RATE_LIMIT", "1/hour")
    request_render(buyer, trip, language="en")

    assert request_render(buyer, trip, language="ko").status_code == 429
