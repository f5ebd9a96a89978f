import socket

import pytest
from kombu.exceptions import OperationalError as BrokerError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from duru.core.jobs import set_job_runner


@pytest.fixture
def closed_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def test_prepared_server_is_ready(client):
    assert client.get("/ready").status_code == 204


def test_unreachable_redis_is_named_as_the_cause(client, settings, closed_port):
    settings.redis_url = f"redis://127.0.0.1:{closed_port}"

    response = client.get("/ready")

    assert (response.status_code, "Redis" in response.json["message"]) == (503, True)


def test_request_whose_job_cannot_be_queued_gets_503(app, client):
    def refuse_job(_job):
        raise BrokerError("Connection refused")

    set_job_runner(app, refuse_job)

    assert client.post("/auth/code", json={"email": "mina@example.com"}).status_code == 503


def test_request_that_gets_no_pooled_connection_gets_503(client, monkeypatch):
    def time_out():
        raise PoolTimeoutError

    monkeypatch.setattr("duru.readiness.routes.check_readiness", time_out)

    assert client.get("/ready").status_code == 503
