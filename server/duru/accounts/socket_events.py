"""A socket authenticates once, on connect, with `auth={"token": ...}`."""

from flask_socketio import join_room
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from duru.accounts import repository
from duru.accounts.sessions import find_token_user, get_user_room
from duru.core.database import db
from duru.core.errors import UnauthorizedError
from duru.core.sockets import get_socket_id, socketio


@socketio.on("connect")
def authenticate_socket(auth: object) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    user = find_token_user(token) if isinstance(token, str) else None
    if user is None:
        raise SocketRefusedError(UnauthorizedError.code)
    repository.insert_socket(get_socket_id(), user.session_id)
    db.session.commit()
    join_room(get_user_room(user.id))


@socketio.on("disconnect")
def delete_socket(_reason: str) -> None:
    repository.delete_socket(get_socket_id())
    db.session.commit()
