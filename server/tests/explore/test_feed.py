import pytest

from duru.explore.public_trips import PAGE_SIZE
from tests.fixtures.explore import post_comment, publish_trip
from tests.fixtures.trips import build_stop


def get_feed(client, **query):
    return client.get("/explore", query_string=query).json


def list_titles(client, **query):
    return [trip["title"] for trip in get_feed(client, **query)["trips"]]


@pytest.fixture
def solo_trip(user, create_trip, public_trip):
    """Published after `public_trip`."""
    stops = [build_stop("prague", 3)]
    return publish_trip(
        user, create_trip(user, title="Solo", companions="solo", days=5, stops=stops)
    )


def test_private_trip_is_not_listed(client, trip):
    assert get_feed(client) == {"trips": [], "nextCursor": None}


def test_guest_reads_the_newest_first(client, solo_trip):
    assert list_titles(client) == ["Solo", "Our first Europe"]


def test_most_liked_comes_first(client, public_trip, solo_trip, reader):
    reader.client.put(f"/trips/{public_trip['id']}/like")

    assert list_titles(client, sort="mostLiked") == ["Our first Europe", "Solo"]


@pytest.mark.parametrize(
    "query", [{"cityId": "prague"}, {"companions": "solo"}, {"minDays": 5, "maxDays": 5}]
)
def test_filter_selects_matching_trips(client, solo_trip, query):
    assert list_titles(client, **query) == ["Solo"]


@pytest.mark.parametrize("sort", ["newest", "mostLiked"])
def test_cursor_outlives_its_deleted_trip(client, user, create_trip, sort):
    for index in range(PAGE_SIZE + 2):
        publish_trip(user, create_trip(user, title=str(index)))
    first_page = get_feed(client, sort=sort)

    user.client.delete(f"/trips/{first_page['trips'][-1]['id']}")

    assert list_titles(client, sort=sort, cursor=first_page["nextCursor"]) == ["1", "0"]


def test_malformed_cursor_is_refused(client):
    assert get_feed(client, cursor="1_2_3")["fields"].keys() == {"cursor"}


def test_page_takes_one_query(client, solo_trip, executed_queries):
    executed_queries.clear()

    get_feed(client)

    assert len(executed_queries) == 1


def test_card_previews_the_latest_question_and_the_authors_answer(user, public_trip, reader):
    question = post_comment(reader, public_trip, "Enough nights?")
    post_comment(user, public_trip, "Yes", parentId=question["id"])

    [card] = get_feed(reader.client)["trips"]

    assert card["latestComment"] == {
        "authorName": "Hyun",
        "excerpt": "Enough nights?",
        "replyExcerpt": "Yes",
    }


def test_repeated_like_counts_once(public_trip, reader):
    reader.client.put(f"/trips/{public_trip['id']}/like")
    reader.client.put(f"/trips/{public_trip['id']}/like")

    [card] = get_feed(reader.client)["trips"]

    assert (card["likeCount"], card["isLiked"]) == (1, True)


def test_liking_again_after_an_unlike_does_not_notify_again(user, public_trip, reader):
    for method in ("PUT", "DELETE", "PUT"):
        reader.client.open(f"/trips/{public_trip['id']}/like", method=method)

    assert user.client.get("/notifications").json["unreadCount"] == 1
