"""Daily limits and the free quote. Call these in the transaction that creates the work."""

from datetime import datetime, time, timedelta
from math import ceil
from uuid import UUID

from duru.accounts.repository import lock_user
from duru.billing import repository
from duru.billing.entitlements import has_pack, require_pack
from duru.core.clock import SEOUL, get_now, get_today
from duru.core.errors import ConflictError, PackRequiredError, RateLimitError

MAX_DAILY_FREE_QUOTE_ATTEMPTS = 3
MAX_DAILY_QUOTES = 30
MAX_DAILY_AI_CALLS = 100
# Frees the free quote if nothing settles it, as when its trip is deleted meanwhile.
RESERVATION_LIFETIME = timedelta(minutes=10)


class DailyLimitError(RateLimitError):
    code = "daily_limit_reached"


class FreeQuoteInProgressError(ConflictError):
    code = "quote_in_progress"


def reserve_quote(user_id: UUID, quote_id: UUID) -> bool:
    """Count one attempt. Return True if it is the free quote, which `settle_free_quote` ends."""
    user = lock_user(user_id)
    if has_pack(user_id, "self"):
        _count_attempt(user_id, "quotes", MAX_DAILY_QUOTES)
        return False
    if user.free_quote_used:
        raise PackRequiredError("self")
    if not repository.insert_reservation(user_id, quote_id, get_now() + RESERVATION_LIFETIME):
        raise FreeQuoteInProgressError("The free quote is already being prepared.")
    _count_attempt(user_id, "quotes", MAX_DAILY_FREE_QUOTE_ATTEMPTS)
    return True


def settle_free_quote(user_id: UUID, quote_id: UUID, *, is_ready: bool) -> None:
    """A ready quote spends the free quote; a failed one leaves it available."""
    user = lock_user(user_id)
    user.free_quote_used |= is_ready
    repository.delete_reservation(user_id, quote_id)


def reserve_ai_call(user_id: UUID) -> None:
    require_pack(user_id, "aiSelf")
    _count_attempt(user_id, "ai_calls", MAX_DAILY_AI_CALLS)


def refund_ai_call(user_id: UUID, reserved_at: datetime) -> None:
    """Take a failed call off the count of the day on which it was reserved."""
    repository.decrement_ai_calls(user_id, reserved_at.astimezone(SEOUL).date())


def _count_attempt(user_id: UUID, counter: repository.Counter, limit: int) -> None:
    today = get_today()
    if not repository.increment_counter(user_id, today, counter, limit):
        midnight = datetime.combine(today + timedelta(days=1), time.min, SEOUL)
        raise DailyLimitError(
            f"The daily limit of {limit} {counter} is reached; it resets at midnight in Seoul.",
            retry_after_seconds=ceil((midnight - get_now()).total_seconds()),
        )
