from datetime import timedelta

import time_machine

from duru.core.clock import get_now
from duru.notifications import tasks


def run_mail_job(minutes_later):
    with time_machine.travel(get_now() + timedelta(minutes=minutes_later)):
        tasks.enqueue_unread_mail.apply(throw=True)


def test_unread_comment_and_message_go_out_in_one_mail(user, notify_user, mail_sink):
    notify_user("comment", "Two nights in Venice?")
    notify_user("plannerMessage", "Your draft is ready")

    run_mail_job(10)
    run_mail_job(11)

    [message] = mail_sink.list_messages(user.email)
    assert "Two nights in Venice?" in message.text
    assert "Your draft is ready" in message.text


def test_no_mail_before_ten_minutes(user, notify_user, mail_sink):
    notify_user("comment", "Hello")

    run_mail_job(9)

    assert mail_sink.list_messages(user.email) == []


def test_no_mail_for_a_read_comment(user, notify_user, mail_sink):
    notify_user("comment", "Hello")
    user.client.post("/notifications/read")

    run_mail_job(10)

    assert mail_sink.list_messages(user.email) == []


def test_no_mail_for_a_like(user, notify_user, mail_sink):
    notify_user("like")

    run_mail_job(10)

    assert mail_sink.list_messages(user.email) == []


def test_no_mail_when_switched_off(user, notify_user, mail_sink):
    user.client.patch("/me", json={"unreadMailOn": False})
    notify_user("comment", "Hello")

    run_mail_job(10)

    assert mail_sink.list_messages(user.email) == []


def test_mail_is_retried_after_an_smtp_failure(user, notify_user, mail_sink, monkeypatch):
    def refuse_connection(*_arguments, **_keywords):
        raise ConnectionRefusedError

    notify_user("comment", "Hello")
    with monkeypatch.context() as patch:
        patch.setattr(tasks, "send_mail", refuse_connection)
        run_mail_job(10)

    run_mail_job(11)

    assert len(mail_sink.list_messages(user.email)) == 1


def test_comment_stays_text_in_the_html_mail(notify_user, monkeypatch):
    bodies = []
    monkeypatch.setattr(tasks, "send_mail", lambda *_, html, **__: bodies.append(html))
    notify_user("comment", "<b>{name}</b>")

    run_mail_job(10)

    assert "&lt;b&gt;{name}&lt;/b&gt;" in bodies[0]
