"""Socket.IO, fanned out between processes through Redis."""

from collections.abc import Iterable
from functools import partial

from flask import Flask, current_app, request
from flask_socketio import SocketIO

from duru.core.database import run_after_commit

socketio = SocketIO()


def init_sockets(app: Flask, redis_url: str | None, async_mode: str) -> None:
    socketio.init_app(
        app,
        message_queue=redis_url,
        async_mode=async_mode,
        transports=["websocket"],  # pyright: ignore[reportCallIssue] (missing from the stubs)
        # A connection is authenticated by a bearer token, never a cookie, so any origin is safe.
        cors_allowed_origins="*",
    )


def emit_event(event_name: str, payload: dict[str, object], room: str) -> None:
    """Send `payload` to the sockets in `room` after the current transaction commits."""
    run_after_commit(lambda: socketio.emit(event_name, payload, to=room))


def close_sockets(socket_ids: Iterable[str]) -> None:
    """Disconnect `socket_ids`, in whichever process holds them, after the transaction commits."""
    for socket_id in socket_ids:
        run_after_commit(partial(_close_socket, socket_id))


def find_socket_id() -> str | None:
    """The id of the socket whose event is being handled; None in an HTTP request."""
    return getattr(request, "sid", None)


def get_socket_id() -> str:
    return request.sid  # pyright: ignore[reportAttributeAccessIssue] (set by Flask-SocketIO)


def _close_socket(socket_id: str) -> None:
    # The disconnect handler needs a new context: this one's session is still committing.
    with current_app.app_context():
        current_app.extensions["socketio"].server.disconnect(socket_id, namespace="/")
