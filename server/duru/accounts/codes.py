"""One-time sign-in codes: random, stored as keyed hashes, single-use and short-lived."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert as upsert

from duru.accounts.models import SignInCodeRow
from duru.core.clock import get_now
from duru.core.database import db
from duru.core.errors import InvalidInputError
from duru.core.settings import get_settings

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5


class IncorrectCodeError(InvalidInputError):
    code = "incorrect_code"


class ExpiredCodeError(InvalidInputError):
    code = "expired_code"


def issue_code(email: str) -> str:
    """Return a new code for `email`, which replaces any earlier one."""
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    values = {
        "code_hash": _hash_code(email, code),
        "expires_at": get_now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        "attempt_count": 0,
    }
    statement = upsert(SignInCodeRow).values(email=email, **values)
    db.session.execute(statement.on_conflict_do_update(index_elements=["email"], set_=values))
    return code


def redeem_code(email: str, code: str) -> None:
    # The row lock makes concurrent guesses count one by one.
    row = db.session.get(SignInCodeRow, email, with_for_update=True)
    if row is None or row.expires_at <= get_now() or row.attempt_count >= MAX_ATTEMPT_COUNT:
        raise ExpiredCodeError({"code": "No valid code exists for this email; request a new one."})
    if not hmac.compare_digest(row.code_hash, _hash_code(email, code)):
        row.attempt_count += 1
        # The error response rolls the request back, and the attempt must still count.
        db.session.commit()
        raise IncorrectCodeError({"code": "The code does not match."})
    db.session.delete(row)


def delete_expired_codes() -> None:
    db.session.execute(delete(SignInCodeRow).where(SignInCodeRow.expires_at <= get_now()))


def _hash_code(email: str, code: str) -> str:
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.new(key, f"sign-in:{email}:{code}".encode(), "sha256").hexdigest()
