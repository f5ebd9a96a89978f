import structlog


def test_request_log_holds_the_response_request_id(client):
    with structlog.testing.capture_logs([structlog.contextvars.merge_contextvars]) as logs:
        response = client.get("/health")

    assert logs[-1]["request_id"] == response.headers["X-Request-Id"]


def test_request_log_holds_the_route_and_not_the_path(client):
    with structlog.testing.capture_logs() as logs:
        client.get("/cities/paris")

    assert logs[-1]["route"] == "/cities/<cityId>"
