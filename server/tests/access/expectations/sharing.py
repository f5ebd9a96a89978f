from tests.access.expectation import Expectation, allow_everyone, allow_owner, allow_users


def build_link_request(scenario):
    return {"path": {"token": scenario.share_token}}


def build_removal_request(scenario):
    member = scenario.get_fixture("add_member")(scenario.owner, scenario.trip)
    return {"path": {"userId": member.id}}


EXPECTATIONS = {
    "POST /trips/{tripId}/share": Expectation(allow_owner()),
    "PUT /trips/{tripId}/share": Expectation(allow_owner(), lambda _: {"json": {"role": "viewer"}}),
    "DELETE /trips/{tripId}/share": Expectation(allow_owner(204)),
    "GET /share/{token}": Expectation(allow_everyone(), build_link_request),
    "GET /fonts/{fontId}.woff2": Expectation(
        allow_everyone(), lambda _: {"path": {"fontId": "pretendard-regular"}}
    ),
    "POST /share/{token}": Expectation(allow_users(), build_link_request),
    "DELETE /trips/{tripId}/members/{userId}": Expectation(allow_owner(204), build_removal_request),
}
