"""Creates, changes and deletes trips."""

from uuid import UUID

from duru.accounts.repository import lock_user
from duru.core.errors import InvalidInputError
from duru.trips import repository
from duru.trips.access import change_trip, get_trip, publish_change
from duru.trips.content import Trip, TripContent
from duru.trips.edits import Edit, edit_trip, run_once
from duru.trips.errors import (
    MergeConflictError,
    TooManyMembersError,
    TooManyTripsError,
    TripExistsError,
)
from duru.trips.permissions import Role
from duru.trips.rules import check_route, check_start_date
from duru.trips.schemas import SaveTripRequest, TripInput, TripVersion
from duru.trips.trip_merging import merge_trip

MAX_TRIP_COUNT = 200
MAX_MEMBER_COUNT = 20


def list_trip_versions(user_id: UUID) -> list[TripVersion]:
    return [TripVersion.model_validate(row) for row in repository.list_trip_versions(user_id)]


def save_trip(edit: Edit, trip_id: UUID, request: SaveTripRequest) -> bool:
    """Create, merge or replace, as `request.base_snapshot` selects. Return `hasConflict`."""
    incoming, snapshot = request.get_content(), request.base_snapshot

    def write_trip() -> bool:
        if not isinstance(snapshot, TripInput) and repository.find_trip(trip_id) is None:
            check_start_date(incoming)
            create_trip(trip_id, edit.user_id, incoming)
            return False
        with change_trip(trip_id, edit.user_id, "edit") as trip:
            if snapshot is None:
                return _merge_content(trip, trip, incoming)
            if isinstance(snapshot, TripInput):
                return _merge_content(trip, snapshot.get_content(), incoming)
            raise TripExistsError(f"baseSnapshot is empty, but trip {trip_id} exists.")

    return run_once(edit, write_trip)


def create_trip(trip_id: UUID, owner_id: UUID, content: TripContent) -> None:
    check_route(content)
    lock_user(owner_id)
    if repository.count_owned_trips(owner_id) >= MAX_TRIP_COUNT:
        raise TooManyTripsError({"tripId": f"an account owns at most {MAX_TRIP_COUNT} trips"})
    if not repository.insert_trip(trip_id, owner_id, content):
        raise TripExistsError(f"Trip {trip_id} exists.")
    publish_change(get_trip(trip_id, owner_id))


def delete_trip(edit: Edit, trip_id: UUID) -> None:
    edit_trip(edit, trip_id, lambda trip: repository.delete_trip(trip.id), right="manage")


def add_member(trip: Trip, user_id: UUID, role: Role) -> None:
    """Add `user_id`, or change its role, and publish the change. `trip` was read under its lock."""
    if trip.find_role(user_id) is None and len(trip.members) >= MAX_MEMBER_COUNT:
        raise TooManyMembersError({"members": f"a trip has at most {MAX_MEMBER_COUNT} members"})
    repository.save_member(trip.id, user_id, role)
    publish_change(get_trip(trip.id, user_id))


def remove_user_from_trips(user_id: UUID) -> None:
    """Delete the trips that `user_id` owns and leave the others, notifying their members."""
    repository.lock_member_trips(user_id)
    for trip_id in repository.list_shared_trip_ids(user_id):
        with change_trip(trip_id, user_id, "view"):
            repository.delete_member(trip_id, user_id)
    repository.delete_owned_trips(user_id)


def _merge_content(trip: Trip, base: TripContent, incoming: TripContent) -> bool:
    check_route(incoming)
    if incoming.start_date not in (base.start_date, trip.start_date):
        check_start_date(incoming)
    merged = merge_trip(base, incoming, trip)
    try:
        check_route(merged.value)
    except InvalidInputError as error:
        message = f"Merged with a concurrent edit, the trip is invalid: {error.message}."
        raise MergeConflictError(message, error.fields) from error
    repository.replace_content(trip.id, merged.value)
    return merged.has_conflict
