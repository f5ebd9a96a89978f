"""What a domain's `routes.py` is built from."""

from collections.abc import Callable
from typing import TypeVar

from flask import Response, current_app, request
from flask_openapi.blueprint import APIBlueprint

from duru.core.schemas import ApiModel, ErrorResponse

View = TypeVar("View", bound=Callable[..., object])


def create_blueprint(name: str, import_name: str) -> APIBlueprint:
    return APIBlueprint(
        name,
        import_name,
        abp_tags=[{"name": name}],
        abp_responses={422: ErrorResponse, "default": ErrorResponse},
    )


def allow_guests(view: View) -> View:
    """Exempt `view` from authentication. Goes below the route decorator."""
    view.__dict__["allows_guests"] = True
    return view


def is_guest_endpoint() -> bool:
    view = current_app.view_functions.get(request.endpoint or "")
    return getattr(view, "allows_guests", False)


def make_json_response(body: ApiModel, status: int = 200) -> Response:
    return Response(body.model_dump_json(), status, mimetype="application/json")


def make_empty_response() -> Response:
    return Response(status=204)
