"""Revocable sessions. The bearer token is a JWT that names one."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

import jwt

from duru.accounts import repository
from duru.accounts.user import CurrentUser
from duru.core.clock import get_now
from duru.core.settings import get_settings
from duru.core.sockets import close_sockets

SESSION_LIFETIME = timedelta(days=365)
TOKEN_ALGORITHM = "HS256"


def create_session(user_id: UUID) -> str:
    """Start a session for `user_id` and return its bearer token."""
    expires_at = get_now() + SESSION_LIFETIME
    claims = {"sid": str(repository.insert_session(user_id, expires_at)), "exp": expires_at}
    return jwt.encode(claims, _load_token_key(), TOKEN_ALGORITHM)


def find_token_user(token: str) -> CurrentUser | None:
    """Return None if `token` is malformed, forged, expired or revoked."""
    try:
        claims = jwt.decode(
            token,
            _load_token_key(),
            algorithms=[TOKEN_ALGORITHM],
            options={"require": ["sid", "exp"]},
        )
    except jwt.InvalidTokenError:
        return None
    return repository.find_session_user(UUID(claims["sid"]))


def revoke_sessions(session_ids: Collection[UUID]) -> None:
    close_sockets(repository.list_socket_ids(session_ids))
    repository.delete_sessions(session_ids)


def get_user_room(user_id: UUID) -> str:
    """The Socket.IO room that holds every socket of `user_id`."""
    return f"user:{user_id}"


def _load_token_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), TOKEN_ALGORITHM)
