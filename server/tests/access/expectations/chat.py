from tests.access.expectation import Expectation, allow_editors, allow_owner, allow_users
from tests.fixtures.chat import send_file
from tests.fixtures.uploads import encode_rotated_photo


def build_planner_request(scenario):
    scenario.get_fixture("planner")
    return {}


def build_text_request(scenario):
    return build_planner_request(scenario) | {"json": {"text": "Hello"}}


def build_photo_request(scenario):
    photo = encode_rotated_photo("JPEG")
    message = send_file(scenario.get_fixture("planner"), scenario.trip, photo).json
    return {"path": {"messageId": message["id"]}, "buffered": True}


MESSAGES_PATH = "/trips/{tripId}/messages"
MESSAGE_PATH = MESSAGES_PATH + "/{messageId}"

EXPECTATIONS = {
    "POST /trips/{tripId}/planner": Expectation(allow_owner(204), build_planner_request),
    "GET /planner/inbox": Expectation(allow_users(403)),
    f"GET {MESSAGES_PATH}": Expectation(allow_editors()),
    f"POST {MESSAGES_PATH}": Expectation(allow_editors(201), build_text_request),
    f"POST {MESSAGES_PATH}/read": Expectation(
        allow_editors(204), lambda _: {"json": {"sequence": 1}}
    ),
    f"GET {MESSAGE_PATH}/attachment": Expectation(allow_editors(), build_photo_request),
    f"GET {MESSAGE_PATH}/thumbnail": Expectation(allow_editors(), build_photo_request),
}
