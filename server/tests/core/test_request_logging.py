import traceback

import pytest
import structlog
from pydantic import ValidationError
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from duru.core.database import db
from duru.core.request_logging import remove_database_detail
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


def test_constraint_error_is_logged_without_the_failing_row(app):
    name = "Door code\n4711"
    statement = text("INSERT INTO users (id, display_name) VALUES (gen_random_uuid(), :name)")
    with app.app_context(), pytest.raises(IntegrityError) as raised:
        db.session.execute(statement, {"name": name})
    event = {"exception": "".join(traceback.format_exception(raised.value))}

    assert "4711" not in remove_database_detail(None, "error", event)["exception"]
