"""Assigns planners to trips, and lists a planner's consultations."""

from datetime import datetime
from uuid import UUID

from duru.accounts.models import UserRow
from duru.accounts.user import CurrentUser
from duru.chat import repository
from duru.chat.errors import NoPlannerAvailableError
from duru.chat.presenters import build_message
from duru.chat.schemas import Consultation, PlannerInbox
from duru.core.clock import get_today
from duru.core.errors import ForbiddenError
from duru.trips import repository as trip_repository
from duru.trips.access import get_trip, publish_change
from duru.trips.content import Trip
from duru.trips.service import add_member

INBOX_PAGE_SIZE = 30


def has_planner(trip: Trip) -> bool:
    return any(member.role == "planner" for member in trip.members)


def request_planner(trip_id: UUID, user_id: UUID) -> None:
    """A trip that has a planner keeps them."""
    repository.lock_assignments()
    trip_repository.lock_trip(trip_id)
    trip = get_trip(trip_id, user_id, "manage")
    if not has_planner(trip) and not _assign_planner(trip):
        raise NoPlannerAvailableError(f"No planner can be assigned to trip {trip_id}.")


def revoke_planner(user: UserRow) -> int:
    """Remove the role and reassign the user's trips. Return how many are left without a planner."""
    repository.lock_assignments()
    user.is_planner = False
    unassigned_count = 0
    for trip_id in repository.list_assigned_trip_ids(user.id):
        trip_repository.lock_trip(trip_id)
        if trip := trip_repository.find_trip(trip_id):
            trip_repository.delete_member(trip_id, user.id)
            publish_change(trip)
            unassigned_count += not _assign_planner(get_trip(trip_id, trip.owner_id))
    return unassigned_count


def get_inbox(user: CurrentUser, cursor: datetime | None) -> PlannerInbox:
    if not user.is_planner:
        raise ForbiddenError(f"User {user.id} is not a planner.")
    rows = repository.list_consultations(user.id, cursor, INBOX_PAGE_SIZE + 1)
    page_rows = rows[:INBOX_PAGE_SIZE]
    keys = [(row.trip_id, row.last_message_id) for row in page_rows if row.last_message_id]
    messages = {row.trip_id: build_message(row) for row in repository.list_messages_by_key(keys)}
    return PlannerInbox(
        consultations=[
            Consultation(**row._asdict(), last_message=messages.get(row.trip_id))
            for row in page_rows
        ],
        unread_count=repository.count_planner_unread(user.id),
        next_cursor=page_rows[-1].active_at if len(rows) > INBOX_PAGE_SIZE else None,
    )


def _assign_planner(trip: Trip) -> bool:
    """Return False if there is no planner outside `trip.members`."""
    member_ids = [member.user_id for member in trip.members]
    planner_id = repository.find_least_busy_planner_id(get_today(), member_ids)
    if planner_id is None:
        return False
    trip_repository.update_trip(trip.id, kind="consultation")
    add_member(trip, planner_id, "planner")
    return True
