"""Each documented size limit, at its value and just past it."""

import json
from uuid import uuid4

import pytest

from duru.core.request_bodies import MAX_JSON_BODY_BYTES
from tests.fixtures.trips import build_stop, build_trip_body

# One code point, but two UTF-16 units and four bytes.
CHARACTER = "😀"

TRIP_LIMITS = {
    "days": (60, lambda count: {"days": count}),
    "stops": (60, lambda count: {"stops": [build_stop("paris", 0) for _ in range(count)]}),
    "travellers": (12, lambda count: {"party": {"ages": [30] * count, "roomCount": 1}}),
    "title": (100, lambda count: {"title": f" {CHARACTER * count} "}),
}


@pytest.fixture
def put_body(user):
    """`put_body(text)` sends `text` as the JSON of a new trip."""
    return lambda text: user.client.put(
        f"/trips/{uuid4()}", data=text, content_type="application/json"
    )


@pytest.mark.parametrize(("limit", "build_fields"), TRIP_LIMITS.values(), ids=TRIP_LIMITS)
def test_trip_at_a_limit_is_saved(put_body, limit, build_fields):
    assert put_body(json.dumps(build_trip_body(**build_fields(limit)))).status_code == 200


@pytest.mark.parametrize(("limit", "build_fields"), TRIP_LIMITS.values(), ids=TRIP_LIMITS)
def test_refusal_of_a_trip_names_its_limit(put_body, limit, build_fields):
    response = put_body(json.dumps(build_trip_body(**build_fields(limit + 1))))

    assert response.status_code == 422
    assert str(limit) in response.json["message"]


def test_longest_trip_on_the_latest_start_date_is_saved(put_body):
    body = build_trip_body(startDate="2099-12-31", days=60, stops=[build_stop("paris", 58)])

    assert put_body(json.dumps(body)).status_code == 200


def test_body_at_the_limit_is_read(put_body):
    assert put_body(json.dumps(build_trip_body()).ljust(MAX_JSON_BODY_BYTES)).status_code == 200


def test_refusal_of_a_body_names_its_limit(put_body):
    response = put_body(" " * (MAX_JSON_BODY_BYTES + 1))

    assert response.status_code == 413
    assert str(MAX_JSON_BODY_BYTES) in response.json["message"]


def test_deeply_nested_body_is_refused(put_body):
    assert put_body("[" * 100_000).status_code == 422


def test_thousands_of_invalid_values_are_counted_but_not_listed(put_body):
    response = put_body(json.dumps(build_trip_body(party={"ages": ["x"] * 5000, "roomCount": 1})))

    assert response.json["fields"].keys() == {"body"}
