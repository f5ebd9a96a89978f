"""Calls every route as each kind of caller. A domain lists its routes under `expectations/`."""

from importlib import import_module
from pathlib import Path

import pytest

from tests.access.expectation import Scenario

EXPECTATIONS = {
    route: expectation
    for path in sorted(Path(__file__).parent.glob("expectations/*.py"))
    for route, expectation in import_module(
        f"tests.access.expectations.{path.stem}"
    ).EXPECTATIONS.items()
}


def test_every_route_has_an_expectation(app):
    paths = app.api_doc["paths"]
    routes = {f"{method.upper()} {path}" for path, item in paths.items() for method in item}

    assert sorted(routes ^ EXPECTATIONS.keys()) == []


@pytest.mark.parametrize("route", EXPECTATIONS)
def test_route_answers_each_caller_as_expected(route, request, client, user, trip, callers):
    method, path_template = route.split()
    expectation = EXPECTATIONS[route]
    share_token = user.client.post(f"/trips/{trip['id']}/share").json["token"]

    def get_status(caller):
        scenario = Scenario(trip, share_token, user, caller, request.getfixturevalue)
        arguments = expectation.build_request(scenario)
        path = path_template.format(**{"tripId": trip["id"]} | arguments.pop("path", {}))
        with (caller.client if caller else client).open(path, method=method, **arguments) as answer:
            return answer.status_code

    statuses = {name: get_status(callers[name]) for name in expectation.statuses._fields}

    assert statuses == expectation.statuses._asdict()
