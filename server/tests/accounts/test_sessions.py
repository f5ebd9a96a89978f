from datetime import timedelta

import pytest

from duru.core.clock import get_now


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer a.b.c", "Basic YTpi"])
def test_request_without_a_valid_token_is_unauthorized(client, authorization):
    response = client.get("/me", headers={"Authorization": authorization})

    assert (response.status_code, response.json["code"]) == (401, "unauthorized")


def test_authentication_precedes_validation(client):
    assert client.patch("/me", json={"language": "xx"}).status_code == 401


def test_guest_endpoint_ignores_an_invalid_token(client):
    assert client.get("/health", headers={"Authorization": "Bearer a.b.c"}).status_code == 200


def test_token_signed_with_another_key_is_unauthorized(user, settings):
    settings.secret_key = type(settings.secret_key)("another-secret-key-of-sufficient-length")

    assert user.client.get("/me").status_code == 401


def test_token_expires_after_a_year(user, time_machine):
    time_machine.move_to(get_now() + timedelta(days=366))

    assert user.client.get("/me").status_code == 401


def test_response_sets_no_cookie(user):
    assert "Set-Cookie" not in user.client.get("/me").headers


def test_sign_out_revokes_the_token(user):
    user.client.post("/auth/sign-out")

    assert user.client.get("/me").status_code == 401


def test_sign_out_closes_only_the_sockets_of_that_session(user, sign_in, connect_socket):
    socket = connect_socket(user.token)
    other_device_socket = connect_socket(sign_in(user.email)["token"])

    user.client.post("/auth/sign-out")

    assert (socket.is_connected(), other_device_socket.is_connected()) == (False, True)


def test_openapi_declares_which_operations_need_a_token(app):
    paths = app.api_doc["paths"]

    assert paths["/me"]["get"]["security"] == [{"bearer": []}]
    assert {} in paths["/health"]["get"]["security"]
