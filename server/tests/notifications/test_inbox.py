from duru.notifications.service import MAX_EXCERPT_LENGTH, PAGE_SIZE


def get_inbox(user, **query):
    return user.client.get("/notifications", query_string=query).json


def test_joining_companion_notifies_the_owner(user, editor):
    [notification] = get_inbox(user)["notifications"]

    assert (notification["kind"], notification["actorName"]) == ("companionJoined", "Minho")


def test_notification_reaches_the_open_socket(user, notify_user, connect_socket):
    socket = connect_socket(user.token)

    notify_user("comment", "Hello")

    assert [event["name"] for event in socket.get_received()] == ["inboxChanged"]


def test_pages_hold_each_notification_once_newest_first(user, notify_user):
    texts = [str(index) for index in range(PAGE_SIZE + 2)]
    for text in texts:
        notify_user("comment", text)

    first_page = get_inbox(user)
    last_page = get_inbox(user, cursor=first_page["nextCursor"])

    notifications = first_page["notifications"] + last_page["notifications"]
    assert [item["excerpt"] for item in notifications] == texts[::-1]
    assert last_page["nextCursor"] is None


def test_reading_one_notification_leaves_the_others_unread(user, notify_user):
    notify_user("like")
    notify_user("comment", "Hello")

    user.client.post(f"/notifications/{get_inbox(user)['notifications'][0]['id']}/read")

    assert get_inbox(user)["unreadCount"] == 1


def test_another_user_cannot_mark_a_notification_read(user, notify_user, create_user):
    notify_user("like")

    create_user().client.post(f"/notifications/{get_inbox(user)['notifications'][0]['id']}/read")

    assert get_inbox(user)["unreadCount"] == 1


def test_long_text_is_truncated(user, notify_user):
    notify_user("comment", "가" * 1000)

    assert len(get_inbox(user)["notifications"][0]["excerpt"]) == MAX_EXCERPT_LENGTH
