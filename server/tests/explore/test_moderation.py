import pytest

from tests.fixtures.explore import post_comment


@pytest.fixture
def staff(create_user):
    return create_user(is_planner=True)


@pytest.fixture
def spam(reader, public_trip):
    """A reference to a comment by `reader`."""
    comment = post_comment(reader, public_trip, "Buy followers")
    return {"tripId": public_trip["id"], "commentId": comment["id"]}


def list_threads(client, trip):
    return client.get(f"/trips/{trip['id']}/comments").json["threads"]


def list_queue(staff):
    return staff.client.get("/reports").json["items"]


def report_content(reporter, content):
    assert reporter.client.post("/reports", json=content | {"reason": "spam"}).status_code == 204


def resolve_reports(staff, content, resolution):
    return staff.client.post("/reports/resolutions", json=content | {"resolution": resolution})


def test_blocked_user_cannot_comment_on_the_blockers_trip(user, reader, public_trip, spam):
    user.client.post("/blocks", json=spam)

    response = reader.client.post(f"/trips/{public_trip['id']}/comments", json={"text": "Again"})

    assert response.status_code == 404


def test_block_clears_the_blocked_users_notifications(user, spam):
    user.client.post("/blocks", json=spam)

    assert user.client.get("/notifications").json["notifications"] == []


def test_blocked_authors_trips_leave_the_feed(reader, public_trip):
    reader.client.post("/blocks", json={"tripId": public_trip["id"]})

    assert reader.client.get("/explore").json["trips"] == []


def test_bystanders_block_hides_the_comment_only_from_them(client, create_user, public_trip, spam):
    other_user = create_user()

    other_user.client.post("/blocks", json=spam)

    assert list_threads(other_user.client, public_trip) == []
    assert len(list_threads(client, public_trip)) == 1


def test_comment_hidden_from_the_owner_is_hidden_from_all(client, reader, public_trip, spam):
    reader.client.post("/blocks", json={"tripId": public_trip["id"]})

    [card] = client.get("/explore").json["trips"]

    assert (card["commentCount"], card["latestComment"]) == (0, None)
    assert list_threads(client, public_trip) == []


def test_unblocking_restores_the_comments(user, public_trip, spam):
    user.client.post("/blocks", json=spam)
    [blocked_user] = user.client.get("/blocks").json["users"]

    user.client.delete(f"/blocks/{blocked_user['userId']}")

    assert len(list_threads(user.client, public_trip)) == 1


def test_blocking_oneself_is_refused(reader, spam):
    assert reader.client.post("/blocks", json=spam).status_code == 422


def test_queue_counts_each_reporter_once(user, create_user, staff, spam):
    for reporter in (user, user, create_user()):
        report_content(reporter, spam)

    [item] = list_queue(staff)

    assert (item["commentText"], item["reportCount"]) == ("Buy followers", 2)


def test_dismissal_keeps_the_comment(client, user, staff, public_trip, spam):
    report_content(user, spam)

    resolve_reports(staff, spam, "dismissed")

    assert (list_queue(staff), len(list_threads(client, public_trip))) == ([], 1)


def test_removal_deletes_the_comment(client, user, staff, public_trip, spam):
    report_content(user, spam)

    resolve_reports(staff, spam, "removed")

    assert list_threads(client, public_trip) == []


def test_removed_trip_stays_with_its_owner_and_cannot_be_published(
    user, reader, staff, public_trip
):
    content = {"tripId": public_trip["id"]}
    report_content(reader, content)
    resolve_reports(staff, content, "removed")

    response = user.client.put(
        f"/trips/{public_trip['id']}/visibility", json={"visibility": "public"}
    )

    assert response.json["code"] == "publication_removed"
    assert user.client.get(f"/trips/{public_trip['id']}").json["visibility"] == "private"


def test_staff_cannot_remove_unreported_content(staff, spam):
    assert resolve_reports(staff, spam, "removed").status_code == 404


def test_repeated_report_mails_support_once(user, spam, settings, mail_sink):
    report_content(user, spam)
    report_content(user, spam)

    assert len(mail_sink.list_messages(settings.support_email)) == 1
