"""Identifies the caller of a request or a socket event."""

from typing import cast

from flask import Request, request
from flask_login import current_user
from werkzeug.local import LocalProxy

from duru.accounts import repository
from duru.accounts.sessions import find_token_user
from duru.accounts.user import CurrentUser
from duru.core.errors import UnauthorizedError
from duru.core.http import is_guest_endpoint
from duru.core.sockets import find_socket_id


def find_current_user() -> CurrentUser | None:
    """Return None for a guest. The lookup runs at most once per request, and only on demand."""
    user = cast("LocalProxy[object]", current_user)._get_current_object()
    return user if isinstance(user, CurrentUser) else None


def get_current_user() -> CurrentUser:
    user = find_current_user()
    if user is None:
        raise UnauthorizedError("The bearer token is missing, invalid, expired or revoked.")
    return user


def require_authentication() -> None:
    # An unknown path keeps its 404 or 405, and an OPTIONS request never carries a token.
    if request.endpoint and request.method != "OPTIONS" and not is_guest_endpoint():
        get_current_user()


def load_user(incoming_request: Request) -> CurrentUser | None:
    if socket_id := find_socket_id():
        session_id = repository.find_socket_session_id(socket_id)
        return repository.find_session_user(session_id) if session_id else None
    authorization = incoming_request.authorization
    if authorization and authorization.type == "bearer" and authorization.token:
        return find_token_user(authorization.token)
    return None
