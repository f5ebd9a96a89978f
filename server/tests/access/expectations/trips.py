from uuid import uuid4

from tests.access.expectation import (
    Expectation,
    allow_editors,
    allow_members,
    allow_owner,
    allow_users,
)

EXPECTATIONS = {
    "GET /trips": Expectation(allow_users()),
    "GET /trips/{tripId}": Expectation(allow_members()),
    "PUT /trips/{tripId}": Expectation(allow_editors(), lambda scenario: {"json": scenario.trip}),
    "DELETE /trips/{tripId}": Expectation(allow_owner(204)),
    "PUT /trips/{tripId}/visibility": Expectation(
        allow_owner(204), lambda _: {"json": {"visibility": "public"}}
    ),
    "POST /trips/{tripId}/copies": Expectation(
        allow_members(201), lambda _: {"json": {"id": uuid4(), "title": "Copy"}}
    ),
}
