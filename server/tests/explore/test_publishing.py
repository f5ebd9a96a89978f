from datetime import date, timedelta
from uuid import uuid4

import pytest

from tests.fixtures.explore import post_comment, publish_trip

DOOR_CODE = "Door code 4711#"


@pytest.fixture
def place_id(user, trip, create_day_item, catalog):
    """A guide place on day 2 of `trip`, beside a private note and a private place."""
    place_id = catalog.places_by_city["paris"][0].id
    create_day_item(user, trip, dayOffset=1, placeId=place_id, note=DOOR_CODE, startTime="09:41")
    create_day_item(user, trip, ownPlace={"name": "Aunt's flat", "lat": 48.8, "lng": 2.3})
    return place_id


def get_public_trip(client, trip):
    return client.get(f"/explore/{trip['id']}")


def test_public_trip_has_only_the_allowed_fields(client, public_trip):
    assert get_public_trip(client, public_trip).json.keys() == {
        *("id", "title", "authorName", "companions", "month", "days", "stops", "legs"),
        *("itinerary", "quote", "publishedAt", "likeCount", "commentCount", "latestComment"),
        *("isLiked", "isOwn", "totalNights"),
    }


def test_public_responses_hold_nothing_private(client, user, trip, editor, place_id, quote):
    share_token = user.client.post(f"/trips/{trip['id']}/share").json["token"]
    publish_trip(user, trip, sharesQuote=True)

    text = client.get("/explore").text + get_public_trip(client, trip).text

    secrets = [DOOR_CODE, "Aunt", trip["startDate"], "Minho", user.email, str(user.id), share_token]
    assert [secret for secret in secrets if secret in text] == []


def test_itinerary_lists_guide_places_by_day_number(client, public_trip, place_id):
    [day] = get_public_trip(client, public_trip).json["itinerary"]

    assert (day["dayNumber"], [place["id"] for place in day["places"]]) == (2, [place_id])


def test_preview_equals_what_a_guest_then_sees(client, user, trip, place_id, quote):
    preview = user.client.get(f"/trips/{trip['id']}/publication").json["trip"]

    published = get_public_trip(client, publish_trip(user, trip, sharesQuote=True)).json

    assert published == preview | {"publishedAt": published["publishedAt"]}


def test_quote_is_private_by_default(client, user, trip, quote):
    assert get_public_trip(client, publish_trip(user, trip)).json["quote"] is None


def test_shared_quote_has_the_quotes_totals(client, user, trip, quote):
    publish_trip(user, trip, sharesQuote=True)

    assert get_public_trip(client, trip).json["quote"] == quote["totals"]


def test_shared_quote_is_hidden_once_the_route_changes(client, user, trip, quote):
    publish_trip(user, trip, sharesQuote=True)

    user.client.put(f"/trips/{trip['id']}", json=trip | {"stops": trip["stops"][:2]})

    assert get_public_trip(client, trip).json["quote"] is None


def test_sharing_a_missing_quote_publishes_nothing(client, user, trip):
    body = {"visibility": "public", "sharesQuote": True}

    response = user.client.put(f"/trips/{trip['id']}/visibility", json=body)

    assert response.json["code"] == "no_current_quote"
    assert get_public_trip(client, trip).status_code == 404


@pytest.mark.parametrize(
    "route",
    [
        "GET /explore/{}",
        "POST /explore/{}/copies",
        "GET /trips/{}/comments",
        "POST /trips/{}/comments",
        "PUT /trips/{}/like",
    ],
)
def test_withdrawn_trip_is_not_found(user, public_trip, reader, route):
    publish_trip(user, public_trip, visibility="private")
    method, path = route.format(public_trip["id"]).split()
    body = {"id": uuid4(), "text": "Hello", "startDate": public_trip["startDate"]}

    assert reader.client.open(path, method=method, json=body).status_code == 404


def test_comments_return_when_the_trip_is_published_again(client, user, public_trip, reader):
    post_comment(reader, public_trip)
    publish_trip(user, public_trip, visibility="private")

    publish_trip(user, public_trip)

    assert get_public_trip(client, public_trip).json["commentCount"] == 1


def test_copy_has_the_route_and_places_on_new_dates_without_notes(public_trip, place_id, reader):
    start_date = date.fromisoformat(public_trip["startDate"]) + timedelta(days=60)
    body = {"id": uuid4(), "startDate": str(start_date)}

    copy = reader.client.post(f"/explore/{public_trip['id']}/copies", json=body).json

    assert [stop["cityId"] for stop in copy["stops"]] == ["paris", "interlaken", "rome"]
    assert [
        (item["placeId"], item["date"], item["note"], item["startTime"])
        for item in copy["dayItems"]
    ] == [(place_id, str(start_date + timedelta(days=1)), "", None)]
    assert (copy["visibility"], copy["role"]) == ("private", "owner")


def test_copy_to_a_past_date_is_refused(public_trip, reader):
    body = {"id": uuid4(), "startDate": "2020-01-01"}

    response = reader.client.post(f"/explore/{public_trip['id']}/copies", json=body)

    assert response.json["code"] == "start_date_in_past"
