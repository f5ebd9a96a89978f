import pytest

from duru.accounts.sessions import get_user_room
from duru.core.sockets import socketio


@pytest.mark.parametrize("token", [None, "", "not-a-token", 7])
def test_socket_without_a_valid_token_is_refused(connect_socket, token):
    assert not connect_socket(token).is_connected()


def test_socket_receives_only_its_own_user_events(create_user, connect_socket):
    recipient, stranger = create_user(), create_user()
    recipient_socket, stranger_socket = (
        connect_socket(recipient.token),
        connect_socket(stranger.token),
    )

    socketio.emit("greeting", {}, to=get_user_room(recipient.id))

    assert len(recipient_socket.get_received()) == 1
    assert stranger_socket.get_received() == []
