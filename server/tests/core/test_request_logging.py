import pytest
import structlog
from pydantic import ValidationError

from duru.explore.schemas import CommentRequest


def test_request_log_holds_the_response_request_id(client):
    with structlog.testing.capture_logs([structlog.contextvars.merge_contextvars]) as logs:
        response = client.get("/health")

    assert logs[-1]["request_id"] == response.headers["X-Request-Id"]


def test_request_log_holds_the_route_and_not_the_path(client):
    with structlog.testing.capture_logs() as logs:
        client.get("/cities/paris")

    assert logs[-1]["route"] == "/cities/<cityId>"


def test_unhandled_exception_is_logged_without_the_share_token(client, monkeypatch, caplog):
    monkeypatch.setattr("duru.sharing.service.find_shared_trip", lambda _token: 1 / 0)

    with structlog.testing.capture_logs() as logs:
        client.get("/share/secret-token")

    assert [log["event"] for log in logs] == ["request_failed", "request"]
    assert "secret-token" not in f"{logs}{caplog.text}"


def test_validation_error_does_not_quote_the_text():
    with pytest.raises(ValidationError) as error:
        CommentRequest(text="Door code 4821\x00")

    assert "4821" not in str(error.value)
