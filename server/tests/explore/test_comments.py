from uuid import uuid4

import pytest

from duru.explore import comments
from tests.fixtures.explore import post_comment, publish_trip


def list_threads(client, trip, **query):
    return client.get(f"/trips/{trip['id']}/comments", query_string=query).json


def list_notifications(user):
    return user.client.get("/notifications").json["notifications"]


@pytest.fixture
def question(reader, public_trip):
    return post_comment(reader, public_trip, "Enough nights?")


def test_owners_notification_names_the_comment(user, question):
    [notification] = list_notifications(user)

    assert (notification["kind"], notification["subjectId"]) == ("comment", question["id"])


def test_reply_notifies_the_asker(user, reader, public_trip, question):
    post_comment(user, public_trip, "Yes", parentId=question["id"])

    assert [item["kind"] for item in list_notifications(reader)] == ["reply"]


def test_replying_marks_the_comments_notification_read(user, public_trip, question):
    post_comment(user, public_trip, "Yes", parentId=question["id"])

    assert [item["isRead"] for item in list_notifications(user)] == [True]


def test_reply_to_a_reply_joins_the_thread(client, user, reader, public_trip, question):
    answer = post_comment(user, public_trip, "Yes", parentId=question["id"])
    thanks = post_comment(reader, public_trip, "Thanks", parentId=answer["id"])

    thread = client.get(f"/trips/{public_trip['id']}/comments/{thanks['id']}").json

    assert [reply["text"] for reply in thread["replies"]] == ["Yes", "Thanks"]


def test_parent_on_another_trip_is_refused(user, create_trip, question):
    other_trip = publish_trip(user, create_trip(user))
    body = {"text": "Yes", "parentId": question["id"]}

    response = user.client.post(f"/trips/{other_trip['id']}/comments", json=body)

    assert response.json["code"] == "comment_not_found"


def test_retry_creates_one_comment_and_one_notification(client, user, reader, public_trip):
    comment_id = uuid4()
    post_comment(reader, public_trip, id=comment_id)
    post_comment(reader, public_trip, id=comment_id)

    assert len(list_threads(client, public_trip)["threads"]) == len(list_notifications(user)) == 1


@pytest.mark.parametrize(
    ("text", "expected_status"),
    [(" \n", 422), ("nul\x00", 422), ("😀" * 1001, 422), (f" {'😀' * 1000} ", 201)],
    ids=["blank", "nul", "too long", "longest"],
)
def test_text_is_1_to_1000_code_points(reader, public_trip, text, expected_status):
    response = reader.client.post(f"/trips/{public_trip['id']}/comments", json={"text": text})

    assert response.status_code == expected_status


def test_reply_past_the_limit_is_refused(user, public_trip, question, monkeypatch):
    monkeypatch.setattr(comments, "MAX_REPLY_COUNT", 1)
    post_comment(user, public_trip, parentId=question["id"])
    body = {"text": "Again", "parentId": question["id"]}

    response = user.client.post(f"/trips/{public_trip['id']}/comments", json=body)

    assert response.json["code"] == "too_many_replies"


def test_pages_hold_each_thread_once_newest_first(client, reader, public_trip):
    texts = [str(index) for index in range(comments.PAGE_SIZE + 1)]
    for text in texts:
        post_comment(reader, public_trip, text)

    first_page = list_threads(client, public_trip)
    last_page = list_threads(client, public_trip, cursor=first_page["nextCursor"])

    threads = first_page["threads"] + last_page["threads"]
    assert [thread["comment"]["text"] for thread in threads] == texts[::-1]


def test_deleted_comment_without_replies_disappears(client, reader, public_trip, question):
    reader.client.delete(f"/trips/{public_trip['id']}/comments/{question['id']}")

    assert list_threads(client, public_trip)["threads"] == []


def test_deleted_comment_leaves_no_text_in_the_inbox(user, reader, public_trip, question):
    reader.client.delete(f"/trips/{public_trip['id']}/comments/{question['id']}")

    assert list_notifications(user)[0]["excerpt"] is None


def test_account_deletion_leaves_others_replies_under_a_placeholder(
    client, user, reader, public_trip, question
):
    post_comment(user, public_trip, "Yes", parentId=question["id"])

    assert reader.client.delete("/me").status_code == 204

    [thread] = list_threads(client, public_trip)["threads"]
    assert (thread["comment"], [reply["text"] for reply in thread["replies"]]) == (None, ["Yes"])


def test_account_deletion_withdraws_its_likes(client, reader, public_trip):
    reader.client.put(f"/trips/{public_trip['id']}/like")

    reader.client.delete("/me")

    assert client.get(f"/explore/{public_trip['id']}").json["likeCount"] == 0


def test_account_deletion_removes_its_trips_from_explore(client, user, question):
    user.client.delete("/me")

    assert client.get("/explore").json["trips"] == []


def test_export_holds_the_users_comments(reader, question):
    [comment] = reader.client.get("/me/export").json["records"]["comments"]

    assert comment["text"] == "Enough nights?"
