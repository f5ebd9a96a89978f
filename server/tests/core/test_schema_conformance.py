"""A short, deterministic schemathesis run over every operation of the OpenAPI document."""

import os

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from dev.export_openapi import OPENAPI_PATH
from dev.fake_store import FakeStore

EXAMPLE_COUNT = int(os.environ.get("SCHEMA_EXAMPLE_COUNT", "6"))

schema = schemathesis.openapi.from_path(OPENAPI_PATH)
operations = [result.ok() for result in schema.get_all_operations()]


@pytest.fixture
def fake_stores(app, monkeypatch):
    stores = {"appStore": FakeStore(), "googlePlay": FakeStore()}
    monkeypatch.setitem(app.extensions, "stores", stores)


@pytest.mark.usefixtures("pending_jobs", "fake_stores")
@pytest.mark.parametrize("operation", operations, ids=lambda operation: operation.label)
@settings(
    max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
)
@given(data=st.data())
def test_response_is_no_server_error_and_matches_its_schema(app, user, trip, operation, data):
    case = data.draw(operation.as_strategy())
    if "tripId" in case.path_parameters:
        case.path_parameters["tripId"] = trip["id"]

    headers = {"Authorization": f"Bearer {user.token}", "Accept-Encoding": "identity"}
    response = case.call(app=app, headers=headers)

    case.validate_response(response, checks=[not_a_server_error, response_schema_conformance])
