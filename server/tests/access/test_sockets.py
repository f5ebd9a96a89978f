import pytest


@pytest.fixture
def sockets(callers, connect_socket):
    return {name: connect_socket(user.token) for name, user in callers.items() if user}


def list_recipients(sockets):
    return [name for name, socket in sockets.items() if socket.get_received()]


def test_guest_cannot_connect(connect_socket):
    assert not connect_socket(None).is_connected()


def test_change_reaches_exactly_the_members(user, trip, sockets, create_day_item):
    create_day_item(user, trip)

    assert list_recipients(sockets) == ["viewer", "editor", "owner"]


def test_event_carries_only_the_trip_id_and_version(user, trip, sockets, create_day_item):
    version = create_day_item(user, trip, note="Door code 1234")["version"]

    [event] = sockets["editor"].get_received()

    assert (event["name"], event["args"]) == (
        "tripChanged",
        [{"tripId": trip["id"], "version": version}],
    )


def test_removal_is_the_last_event_that_an_open_socket_gets(
    user, trip, editor, sockets, create_day_item
):
    user.client.delete(f"/trips/{trip['id']}/members/{editor.id}")
    assert "editor" in list_recipients(sockets)

    create_day_item(user, trip)

    assert list_recipients(sockets) == ["viewer", "owner"]


def test_deletion_reaches_the_members(user, trip, sockets):
    user.client.delete(f"/trips/{trip['id']}")

    assert list_recipients(sockets) == ["viewer", "editor", "owner"]


def test_refused_edit_reaches_nobody(user, trip, sockets):
    body, headers = trip | {"days": 2}, {"Idempotency-Key": "refused"}

    user.client.put(f"/trips/{trip['id']}", json=body, headers=headers)

    assert list_recipients(sockets) == []
