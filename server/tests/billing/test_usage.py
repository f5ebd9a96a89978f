from concurrent.futures import ThreadPoolExecutor
from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from duru.billing.entitlements import has_pack, require_pack
from duru.billing.usage import (
    DailyLimitError,
    reserve_ai_call,
    reserve_quote,
    settle_free_quote,
)
from duru.core.clock import SEOUL, get_now
from duru.core.database import db
from duru.core.error_handlers import handle_domain_error
from duru.core.errors import DomainError, PackRequiredError


@pytest.fixture
def run_transaction(app):
    def run_transaction(function, *arguments, **options):
        with app.app_context():
            result = function(*arguments, **options)
            db.session.commit()
            return result

    return run_transaction


@pytest.fixture
def attempt_free_quote(user, run_transaction):
    def attempt_free_quote(is_ready):
        quote_id = uuid4()
        run_transaction(reserve_quote, user.id, quote_id)
        run_transaction(settle_free_quote, user.id, quote_id, is_ready=is_ready)

    return attempt_free_quote


@pytest.fixture
def count_successes(run_transaction):
    def count_successes(call_count, function):
        def is_successful(_index):
            try:
                run_transaction(function)
            except DomainError:
                return False
            return True

        with ThreadPoolExecutor(10) as executor:
            return sum(executor.map(is_successful, range(call_count)))

    return count_successes


def test_missing_pack_answers_402_with_the_required_pack(user, run_transaction):
    with pytest.raises(PackRequiredError) as raised:
        run_transaction(require_pack, user.id, "aiSelf")

    response = handle_domain_error(raised.value)

    assert (response.status_code, response.json["requiredPack"]) == (402, "aiSelf")


@pytest.mark.parametrize(
    ("held", "required", "expected"), [("aiSelf", "self", True), ("self", "aiSelf", False)]
)
def test_only_ai_self_includes_the_other_pack(
    user, grant_pack, run_transaction, held, required, expected
):
    grant_pack(user, held)

    assert run_transaction(has_pack, user.id, required) == expected


def test_cancelled_plan_works_until_it_ends(user, grant_pack, run_transaction, time_machine):
    tomorrow = get_now() + timedelta(days=1)
    grant_pack(user, ends_at=tomorrow, is_cancelled=True)
    assert run_transaction(has_pack, user.id, "self")

    time_machine.move_to(tomorrow + timedelta(seconds=1))

    assert not run_transaction(has_pack, user.id, "self")


def test_second_quote_requires_the_self_pack(attempt_free_quote):
    attempt_free_quote(is_ready=True)

    with pytest.raises(PackRequiredError):
        attempt_free_quote(is_ready=True)


def test_failed_quote_keeps_free_quote_available(user, attempt_free_quote):
    attempt_free_quote(is_ready=False)

    assert not user.client.get("/me").json["freeQuoteUsed"]


def test_pack_holder_does_not_spend_the_free_quote(user, grant_pack, run_transaction):
    grant_pack(user)

    assert run_transaction(reserve_quote, user.id, uuid4()) is False


def test_free_attempts_stop_at_three_until_midnight_in_seoul(attempt_free_quote, time_machine):
    time_machine.move_to(datetime(2027, 3, 1, 23, tzinfo=SEOUL).timestamp(), tick=False)
    for _ in range(3):
        attempt_free_quote(is_ready=False)
    with pytest.raises(DailyLimitError) as raised:
        attempt_free_quote(is_ready=False)
    assert raised.value.retry_after_seconds == 3600

    time_machine.shift(3600)

    attempt_free_quote(is_ready=True)


def test_unsettled_reservation_expires(user, run_transaction, time_machine):
    run_transaction(reserve_quote, user.id, uuid4())
    time_machine.move_to(get_now() + timedelta(minutes=11))

    assert run_transaction(reserve_quote, user.id, uuid4())


def test_concurrent_requests_reserve_one_free_quote(user, count_successes):
    assert count_successes(20, lambda: reserve_quote(user.id, uuid4())) == 1


def test_concurrent_quotes_stop_at_the_daily_limit(user, grant_pack, count_successes):
    grant_pack(user)

    assert count_successes(40, lambda: reserve_quote(user.id, uuid4())) == 30


def test_concurrent_ai_calls_stop_at_the_daily_limit(user, grant_pack, count_successes):
    grant_pack(user, "aiSelf")

    assert count_successes(110, lambda: reserve_ai_call(user.id)) == 100
