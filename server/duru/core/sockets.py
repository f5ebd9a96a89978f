"""Socket.IO, fanned out between processes through Redis."""

from flask import Flask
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
