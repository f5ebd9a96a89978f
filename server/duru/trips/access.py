"""The one permission check, and the lock that every change of a trip takes."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from duru.accounts.sessions import get_user_room
from duru.core.clock import get_now
from duru.core.errors import ForbiddenError
from duru.core.sockets import emit_event
from duru.trips import repository
from duru.trips.content import Trip
from duru.trips.errors import TripNotFoundError
from duru.trips.permissions import RIGHTS_BY_ROLE, Right

TRIP_CHANGED_EVENT = "tripChanged"


def get_trip(trip_id: UUID, user_id: UUID, right: Right = "view") -> Trip:
    """Return the trip if `user_id` has `right`. A member without it gets 403, anyone else 404."""
    trip = repository.find_trip(trip_id)
    role = trip.find_role(user_id) if trip else None
    if trip is None or role is None:
        raise TripNotFoundError(trip_id)
    if right not in RIGHTS_BY_ROLE[role]:
        raise ForbiddenError(f"The role {role!r} lacks the right {right!r} on trip {trip_id}.")
    return trip


@contextmanager
def change_trip(trip_id: UUID, user_id: UUID, right: Right) -> Iterator[Trip]:
    """Lock the trip and check `right`; after the block, publish the change."""
    repository.lock_trip(trip_id)
    trip = get_trip(trip_id, user_id, right)
    yield trip
    publish_change(trip)


def publish_change(trip: Trip) -> None:
    """Increment the version and notify `trip.members`. `trip` was read under its lock."""
    version = trip.version + 1
    repository.update_trip(trip.id, version=version, updated_at=get_now())
    emit_to_members(trip, TRIP_CHANGED_EVENT, {"tripId": str(trip.id), "version": version})


def emit_to_members(trip: Trip, event_name: str, payload: dict[str, object]) -> None:
    """Send to each member's own room, so that there is no trip room to leave on removal."""
    for member in trip.members:
        emit_event(event_name, payload, get_user_room(member.user_id))
