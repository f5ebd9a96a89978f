from flask import Flask

from dev.fake_store import FakeStore
from dev.mail_sink import MailSink, ReceivedMail, add_inbox_route
from dev.samples.logins import seed_logins
from duru.core.database import db


def create_inbox_client():
    sink = MailSink()
    sink.messages.appendleft(ReceivedMail("a@example.com", "Subject", "Text", ""))
    inbox_app = Flask(__name__)
    add_inbox_route(inbox_app, sink)
    return inbox_app.test_client()


def test_inbox_lists_the_mail_of_one_recipient():
    client = create_inbox_client()

    assert client.get("/dev/mail?to=A@example.com").json["messages"][0]["subject"] == "Subject"
    assert client.get("/dev/mail?to=b@example.com").json["messages"] == []


def test_inbox_is_hidden_from_other_machines():
    response = create_inbox_client().get(
        "/dev/mail?to=a@example.com", environ_base={"REMOTE_ADDR": "192.0.2.1"}
    )

    assert response.status_code == 404


def test_seeding_twice_gives_a_test_login_its_pack_once(app, sign_in, monkeypatch):
    monkeypatch.setitem(app.extensions, "stores", {"appStore": FakeStore()})
    with app.app_context():
        seed_logins()
        seed_logins()
        db.session.commit()

    entitlements = sign_in("ai@example.com")["user"]["entitlements"]

    assert [entitlement["pack"] for entitlement in entitlements] == ["aiSelf"]
