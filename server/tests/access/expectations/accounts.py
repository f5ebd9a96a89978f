from uuid import uuid4

from tests.access.expectation import Expectation, allow_everyone, allow_users


def build_code_request(scenario):
    scenario.get_fixture("mail_sink")
    return {"json": {"email": f"{uuid4()}@example.com"}}


def build_verification_request(scenario):
    email = f"{uuid4()}@example.com"
    return {"json": {"email": email, "code": scenario.get_fixture("request_code")(email)}}


EXPECTATIONS = {
    "POST /auth/code": Expectation(allow_everyone(204), build_code_request),
    "POST /auth/verify": Expectation(allow_everyone(), build_verification_request),
    "POST /auth/sign-out": Expectation(allow_users(204)),
    "GET /me": Expectation(allow_users()),
    "PATCH /me": Expectation(allow_users(), lambda _: {"json": {"displayName": "Jiwoo"}}),
    "DELETE /me": Expectation(allow_users(204)),
    "GET /me/export": Expectation(allow_users()),
}
