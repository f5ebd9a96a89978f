from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from duru.chat import messages
from duru.chat.schemas import MAX_MESSAGE_LENGTH
from tests.fixtures.chat import get_chat_page, mark_read, send_text

pytestmark = pytest.mark.usefixtures("planner")


def list_texts(page):
    return [message["text"] for message in page["messages"]]


def list_message_events(socket):
    return [event["args"][0] for event in socket.get_received() if event["name"] == "chatMessage"]


def get_notifications(member):
    return member.client.get("/notifications").json


def test_participants_read_the_messages_newest_first(user, editor, planner, trip):
    send_text(user, trip, "파리 숙소 추천해 주세요")
    send_text(planner, trip, "<b>Le Marais</b>")

    page = get_chat_page(editor, trip)

    assert [(row["senderName"], row["role"], row["text"]) for row in page["messages"]] == [
        ("Jiwoo", "planner", "<b>Le Marais</b>"),
        ("Mina", "user", "파리 숙소 추천해 주세요"),
    ]


def test_message_reaches_a_participants_socket(user, planner, trip, connect_socket):
    socket = connect_socket(planner.token)

    message = send_text(user, trip).json

    assert list_message_events(socket) == [message]


def test_message_does_not_reach_a_viewer(user, planner, trip, add_member, connect_socket):
    viewer = add_member(user, trip, "viewer")
    socket = connect_socket(viewer.token)

    send_text(planner, trip)

    assert (socket.get_received(), get_notifications(viewer)["notifications"]) == ([], [])


def test_concurrent_retries_store_and_notify_once(user, planner, trip):
    message_id = str(uuid4())

    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(lambda _: send_text(user, trip, id=message_id), range(4)))

    assert [response.json for response in responses] == get_chat_page(user, trip)["messages"] * 4
    assert get_notifications(planner)["unreadCount"] == 1


def test_id_of_another_senders_message_is_refused(user, planner, trip):
    message = send_text(planner, trip).json

    assert send_text(user, trip, id=message["id"]).status_code == 409


@pytest.mark.parametrize("text", ["", " \n", "a\x00", "가" * (MAX_MESSAGE_LENGTH + 1), None])
def test_invalid_text_is_refused(user, trip, text):
    assert list(send_text(user, trip, text).json["fields"]) == ["text"]


def test_length_limit_counts_code_points(user, trip):
    assert send_text(user, trip, "🥐" * MAX_MESSAGE_LENGTH).status_code == 201


def test_json_body_keeps_the_general_size_limit(user, trip):
    response = send_text(user, trip, padding=" " * 2**21)

    assert response.status_code == 413


def test_sending_too_fast_is_refused(user, trip, settings):
    settings.message_rate_limit = "1/minute"

    assert [send_text(user, trip).status_code for _ in range(2)] == [201, 429]


def test_trip_without_a_planner_takes_no_message(user, create_trip):
    assert send_text(user, create_trip(user)).json["code"] == "no_planner_assigned"


def test_new_message_does_not_shift_the_next_page(user, trip, monkeypatch):
    monkeypatch.setattr(messages, "PAGE_SIZE", 2)
    for text in "abcd":
        send_text(user, trip, text)
    cursor = get_chat_page(user, trip)["nextCursor"]
    send_text(user, trip, "e")

    page = get_chat_page(user, trip, cursor=cursor)

    assert (list_texts(page), page["nextCursor"]) == (["b", "a"], None)


def test_unread_count_omits_own_and_read_messages(user, planner, trip):
    first_message = send_text(planner, trip).json
    send_text(planner, trip)
    send_text(user, trip)

    mark_read(user, trip, first_message["sequence"])

    assert get_chat_page(user, trip)["unreadCount"] == 1


def test_read_marker_never_moves_back(user, planner, trip):
    sequences = [send_text(planner, trip).json["sequence"] for _ in range(2)]

    for sequence in reversed(sequences):
        mark_read(user, trip, sequence)

    assert get_chat_page(user, trip)["unreadCount"] == 0


def test_read_marker_does_not_cover_future_messages(user, planner, trip):
    mark_read(user, trip, 2**52)

    send_text(planner, trip)

    assert get_chat_page(user, trip)["unreadCount"] == 1


def test_planners_message_goes_to_the_travellers_inboxes(user, editor, planner, trip):
    send_text(planner, trip, "Your draft is ready")

    for traveller in (user, editor):
        newest = get_notifications(traveller)["notifications"][0]
        assert (newest["kind"], newest["excerpt"]) == ("plannerMessage", "Your draft is ready")


def test_travellers_message_does_not_notify_a_companion(user, editor, trip):
    send_text(user, trip)

    assert get_notifications(editor)["notifications"] == []


def test_reading_the_chat_reads_its_notifications(user, planner, trip):
    mark_read(user, trip, send_text(planner, trip).json["sequence"])

    assert get_notifications(user)["unreadCount"] == 0


def test_export_holds_only_the_users_own_messages(user, planner, trip):
    send_text(user, trip, "Mine")
    send_text(planner, trip, "Theirs")

    records = user.client.get("/me/export").json["records"]

    assert [row["text"] for row in records["chatMessages"]] == ["Mine"]


def test_account_deletion_removes_only_that_users_messages(user, editor, trip):
    send_text(user, trip, "Kept")
    send_text(editor, trip, "Removed")

    editor.client.delete("/me")

    assert list_texts(get_chat_page(user, trip)) == ["Kept"]
