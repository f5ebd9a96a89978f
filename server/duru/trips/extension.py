from flask import Response
from flask_openapi.openapi import OpenAPI

from duru.trips.errors import ReplayedRefusalError


def init_app(app: OpenAPI) -> None:
    app.register_error_handler(ReplayedRefusalError, _handle_replayed_refusal)


def _handle_replayed_refusal(error: ReplayedRefusalError) -> Response:
    return Response(error.body, error.status, mimetype="application/json")
