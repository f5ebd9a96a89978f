"""What a domain's `routes.py` is built from."""

import re
from collections.abc import Callable
from typing import TypeVar

from flask import Response, current_app, request
from flask_openapi.blueprint import APIBlueprint
from flask_openapi.openapi import OpenAPI

from duru.core.schemas import ApiModel, ErrorResponse, Language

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


def get_request_language() -> Language:
    return "ko" if request.accept_languages.best_match(["en", "ko"]) == "ko" else "en"


def document_security(app: OpenAPI) -> None:
    """Declare the bearer token in the OpenAPI document: optional where guests are allowed."""
    for rule in app.url_map.iter_rules():
        allows_guests = getattr(app.view_functions[rule.endpoint], "allows_guests", False)
        path_item = app.paths[re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", rule.rule)]
        for method in (rule.methods or set()) - {"HEAD", "OPTIONS"}:
            if operation := getattr(path_item, method.lower()):
                operation.security = [{}, {"bearer": []}] if allows_guests else [{"bearer": []}]


def make_json_response(body: ApiModel, status: int = 200) -> Response:
    return Response(body.model_dump_json(), status, mimetype="application/json")


def make_empty_response() -> Response:
    return Response(status=204)
