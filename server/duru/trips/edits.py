"""Applies each queued edit at most once."""

from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID

from duru.core.database import db
from duru.core.error_handlers import handle_domain_error
from duru.core.errors import DomainError, InvalidInputError, RateLimitError
from duru.trips import repository
from duru.trips.access import change_trip
from duru.trips.content import Trip
from duru.trips.errors import ReplayedRefusalError
from duru.trips.models import EditOutcomeRow
from duru.trips.permissions import Right


@dataclass(frozen=True)
class Edit:
    """Who sent an edit, and under which key. `schemas.EditHeader.get_edit` builds it."""

    user_id: UUID
    idempotency_key: str | None
    # The method and path, to detect a key that is reused for another resource.
    request_line: str


def edit_trip(
    edit: Edit, trip_id: UUID, write: Callable[[Trip], bool | None], right: Right = "edit"
) -> bool:
    """Lock the trip, check `right`, call `write`, increment the version and notify the members.

    `write` returns True if it overwrote a concurrent change, and so does this function. A replayed
    key skips all of it, so build the response from data read afterwards through `get_trip`.
    """

    def write_under_lock() -> bool:
        with change_trip(trip_id, edit.user_id, right) as trip:
            return bool(write(trip))

    return run_once(edit, write_under_lock)


def run_once(edit: Edit, write: Callable[[], bool]) -> bool:
    """Call `write` and store its result or refusal, or repeat the one stored for the edit's key."""
    if edit.idempotency_key is None:
        return write()
    outcome, is_new = repository.claim_idempotency_key(
        edit.user_id, edit.idempotency_key, edit.request_line
    )
    if not is_new:
        return _replay_outcome(outcome, edit)
    try:
        with db.session.begin_nested():
            has_conflict = write()
    except RateLimitError:
        # The app retries with the same key, which the request's rollback releases.
        raise
    except DomainError as error:
        _store_refusal(outcome, error)
        raise
    outcome.has_conflict = has_conflict
    return has_conflict


def _replay_outcome(outcome: EditOutcomeRow, edit: Edit) -> bool:
    if outcome.request_line != edit.request_line:
        raise InvalidInputError({"Idempotency-Key": f"already used for {outcome.request_line}"})
    if outcome.refusal_status and outcome.refusal_body:
        raise ReplayedRefusalError(outcome.refusal_status, outcome.refusal_body)
    return outcome.has_conflict


def _store_refusal(outcome: EditOutcomeRow, error: DomainError) -> None:
    response = handle_domain_error(error)
    outcome.refusal_status = response.status_code
    outcome.refusal_body = response.get_data(as_text=True)
    # An error response rolls its transaction back.
    db.session.commit()
