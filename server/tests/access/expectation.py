"""What a file under `expectations/` is written with."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import NamedTuple

from tests.fixtures.accounts import SignedInUser


class Statuses(NamedTuple):
    """The status that each caller gets, in calling order."""

    guest: int
    stranger: int
    removed: int
    viewer: int
    editor: int
    owner: int


@dataclass(frozen=True)
class Scenario:
    """One trip, its link and its owner. `caller` is None for the guest."""

    trip: dict
    share_token: str
    owner: SignedInUser
    caller: SignedInUser | None
    # pytest's `request.getfixturevalue`.
    get_fixture: Callable


@dataclass(frozen=True)
class Expectation:
    """`build_request` runs before each call and may set data up.

    It returns the test client's arguments (`json`, `query_string`), and under `path` the values of
    the path variables other than `tripId`.
    """

    statuses: Statuses
    build_request: Callable[[Scenario], dict] = lambda _: {}


def allow_everyone(status=200):
    return Statuses(status, status, status, status, status, status)


def allow_users(status=200):
    return Statuses(401, status, status, status, status, status)


def allow_members(status=200):
    return Statuses(401, 404, 404, status, status, status)


def allow_editors(status=200):
    return Statuses(401, 404, 404, 403, status, status)


def allow_owner(status=200):
    return Statuses(401, 404, 404, 403, 403, status)
