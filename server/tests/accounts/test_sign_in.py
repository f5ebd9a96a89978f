from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.mail_sink import MailSink
from duru.accounts.models import SignInCodeRow
from duru.accounts.tasks import delete_expired_credentials
from duru.core.clock import get_now
from duru.core.database import db

EMAIL = "mina@example.com"


@pytest.fixture
def verify_code(app):
    return lambda code, email=EMAIL: app.test_client().post(
        "/auth/verify", json={"email": email, "code": code}
    )


def get_incorrect_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def test_mailed_code_gives_a_working_token(client, sign_in):
    token = sign_in(EMAIL)["token"]

    assert client.get("/me", headers={"Authorization": f"Bearer {token}"}).json["email"] == EMAIL


def test_email_matches_whatever_its_case_and_spaces(sign_in):
    assert sign_in(" Mina@Example.COM ")["user"]["id"] == sign_in(EMAIL)["user"]["id"]


def test_only_the_first_sign_in_reports_a_new_user(sign_in):
    assert [sign_in(EMAIL)["isNewUser"] for _ in range(2)] == [True, False]


def test_default_display_name_does_not_reveal_the_email(sign_in):
    assert "mina" not in sign_in(EMAIL)["user"]["displayName"].lower()


def test_pasted_code_may_contain_spaces(request_code, verify_code):
    code = request_code(EMAIL)

    assert verify_code(f" {code[:3]} {code[3:]}\n").status_code == 200


@pytest.mark.parametrize("email", ["mina", "mina@", "a@example.com\nBcc: b@example.com", "\x00"])
def test_invalid_email_is_refused(client, email):
    assert client.post("/auth/code", json={"email": email}).json["fields"].keys() == {"email"}


@pytest.mark.parametrize(
    ("options", "expected_text"),
    [
        ({"json": {"email": EMAIL, "language": "ko"}}, "인증번호"),
        ({"json": {"email": EMAIL}, "headers": {"Accept-Language": "ko-KR"}}, "인증번호"),
        ({"json": {"email": EMAIL}}, "sign-in code"),
    ],
)
def test_mail_is_in_the_requested_language(client, mail_sink, options, expected_text):
    client.post("/auth/code", **options)

    assert expected_text in mail_sink.messages[0].subject
    assert expected_text in mail_sink.messages[0].html


def test_incorrect_code_is_refused(request_code, verify_code):
    assert verify_code(get_incorrect_code(request_code(EMAIL))).json["code"] == "incorrect_code"


def test_code_is_bound_to_its_email(request_code, verify_code):
    assert verify_code(request_code(EMAIL), "other@example.com").status_code == 422


def test_code_is_single_use_under_concurrent_requests(request_code, verify_code):
    code = request_code(EMAIL)

    with ThreadPoolExecutor(8) as executor:
        statuses = [response.status_code for response in executor.map(verify_code, [code] * 8)]

    assert sorted(statuses) == [200] + [422] * 7


def test_code_expires_after_ten_minutes(request_code, verify_code, time_machine):
    code = request_code(EMAIL)
    time_machine.move_to(get_now() + timedelta(minutes=10))

    assert verify_code(code).json["code"] == "expired_code"


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_five_attempts(request_code, verify_code, failure_count, expected_status):
    code = request_code(EMAIL)
    for _ in range(failure_count):
        verify_code(get_incorrect_code(code))

    assert verify_code(code).status_code == expected_status


def test_code_is_stored_as_a_hash(app, request_code):
    code = request_code(EMAIL)

    with app.app_context():
        assert code not in db.session.execute(select(SignInCodeRow.__table__)).one()


def test_cleanup_deletes_expired_codes(app, request_code, time_machine):
    request_code(EMAIL)
    time_machine.move_to(get_now() + timedelta(hours=1))

    delete_expired_credentials.apply()

    with app.app_context():
        assert db.session.get(SignInCodeRow, EMAIL) is None


def test_answers_do_not_reveal_whether_an_account_exists(user, request_code, verify_code):
    known, unknown = (
        verify_code(get_incorrect_code(request_code(email)), email) for email in (user.email, EMAIL)
    )

    assert (known.status_code, known.json) == (unknown.status_code, unknown.json)


def test_codes_for_one_email_are_rate_limited(client, settings, pending_jobs):
    settings.email_rate_limit = "1/hour"
    client.post("/auth/code", json={"email": EMAIL})

    response = client.post("/auth/code", json={"email": EMAIL.upper()})

    assert (response.status_code, len(pending_jobs)) == (429, 1)
    assert int(response.headers["Retry-After"]) > 3500


def test_email_rate_limit_leaves_other_emails_available(client, settings, pending_jobs):
    settings.email_rate_limit = "1/hour"
    client.post("/auth/code", json={"email": EMAIL})

    assert client.post("/auth/code", json={"email": "other@example.com"}).status_code == 204


def test_attempts_from_one_address_are_rate_limited(settings, verify_code):
    settings.sign_in_rate_limit = "1/minute"
    verify_code("000000")

    assert verify_code("000000", "other@example.com").status_code == 429


def test_mail_is_sent_again_after_an_smtp_failure(client, mail_sink, monkeypatch):
    accept_mail = MailSink.handle_DATA
    refusals = ["451 Try again later"]

    async def refuse_once(*arguments):
        return refusals.pop() if refusals else await accept_mail(*arguments)

    monkeypatch.setattr(MailSink, "handle_DATA", refuse_once)

    client.post("/auth/code", json={"email": EMAIL})

    assert (refusals, len(mail_sink.messages)) == ([], 1)
