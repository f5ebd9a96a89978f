from uuid import uuid4

from tests.access.expectation import (
    Expectation,
    Statuses,
    allow_everyone,
    allow_owner,
    allow_users,
)
from tests.fixtures.explore import post_comment, publish_trip

ONLY_STAFF = allow_users(403)


def build_public_request(scenario):
    publish_trip(scenario.owner, scenario.trip)
    return {"json": {"id": uuid4(), "text": "Hello", "startDate": scenario.trip["startDate"]}}


def post_other_comment(scenario):
    publish_trip(scenario.owner, scenario.trip)
    return post_comment(scenario.get_fixture("create_user")(), scenario.trip)["id"]


def build_comment_request(scenario):
    return {"path": {"commentId": post_other_comment(scenario)}}


def build_content_request(scenario):
    content = {"tripId": scenario.trip["id"], "commentId": post_other_comment(scenario)}
    return {"json": content | {"reason": "spam", "resolution": "removed"}}


EXPECTATIONS = {
    "GET /explore": Expectation(allow_everyone()),
    "GET /explore/{tripId}": Expectation(allow_everyone(), build_public_request),
    "POST /explore/{tripId}/copies": Expectation(allow_users(201), build_public_request),
    "GET /trips/{tripId}/publication": Expectation(allow_owner()),
    "PUT /trips/{tripId}/like": Expectation(allow_users(204), build_public_request),
    "DELETE /trips/{tripId}/like": Expectation(allow_users(204)),
    "GET /trips/{tripId}/comments": Expectation(allow_everyone(), build_public_request),
    "POST /trips/{tripId}/comments": Expectation(allow_users(201), build_public_request),
    "GET /trips/{tripId}/comments/{commentId}": Expectation(
        allow_everyone(), build_comment_request
    ),
    "DELETE /trips/{tripId}/comments/{commentId}": Expectation(
        Statuses(401, 403, 403, 403, 403, 204), build_comment_request
    ),
    "GET /blocks": Expectation(allow_users()),
    "POST /blocks": Expectation(allow_users(204), build_content_request),
    "DELETE /blocks/{userId}": Expectation(
        allow_users(204), lambda _: {"path": {"userId": uuid4()}}
    ),
    "POST /reports": Expectation(allow_users(204), build_content_request),
    "GET /reports": Expectation(ONLY_STAFF),
    "POST /reports/resolutions": Expectation(ONLY_STAFF, build_content_request),
}
