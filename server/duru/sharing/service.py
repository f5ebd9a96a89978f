"""The share link of a trip, and who joins or leaves through it."""

import secrets
from uuid import UUID

from duru.core.errors import ForbiddenError, NotFoundError
from duru.core.settings import get_settings
from duru.notifications.service import create_notification
from duru.sharing import repository
from duru.sharing.schemas import ShareLink, ShareLinkChanges
from duru.trips import repository as trip_repository
from duru.trips.access import change_trip, get_trip
from duru.trips.content import Trip
from duru.trips.service import add_member

TOKEN_BYTE_COUNT = 16


class ShareLinkNotFoundError(NotFoundError):
    code = "share_link_not_found"


def get_or_create_link(trip_id: UUID, user_id: UUID) -> ShareLink:
    trip_repository.lock_trip(trip_id)
    get_trip(trip_id, user_id, "manage")
    token, role, shows_notes = repository.get_link(trip_id)
    if token is None:
        # Hexadecimal, because messengers drop a trailing "-" or "_" from a link.
        token = secrets.token_hex(TOKEN_BYTE_COUNT)
        trip_repository.update_trip(trip_id, share_token=token)
    url = f"{get_settings().public_url.rstrip('/')}/share/{token}"
    return ShareLink(token=token, url=url, role=role, shows_notes=shows_notes)


def update_link(trip_id: UUID, user_id: UUID, changes: ShareLinkChanges) -> ShareLink:
    """Current members keep their roles."""
    link = get_or_create_link(trip_id, user_id).model_copy(
        update=changes.model_dump(exclude_none=True, by_alias=False)
    )
    trip_repository.update_trip(
        trip_id, share_role=link.role, share_page_shows_notes=link.shows_notes
    )
    return link


def reset_link(trip_id: UUID, user_id: UUID) -> None:
    get_trip(trip_id, user_id, "manage")
    trip_repository.update_trip(trip_id, share_token=None)


def find_shared_trip(token: str) -> Trip | None:
    target = repository.find_link_target(token, lock=False)
    return trip_repository.find_trip(target.id) if target else None


def join_trip(token: str, user_id: UUID) -> UUID:
    """Give `user_id` the link's role, unless it has more rights. Return the trip's id."""
    target = repository.find_link_target(token, lock=True)
    trip = trip_repository.find_trip(target.id) if target else None
    if target is None or trip is None:
        raise ShareLinkNotFoundError("The share token is unknown or was reset.")
    role = trip.find_role(user_id)
    if role is None or (role, target.share_role) == ("viewer", "editor"):
        add_member(trip, user_id, target.share_role)
    if role is None:
        create_notification(
            "companionJoined",
            user_id=trip.owner_id,
            actor_id=user_id,
            trip_id=trip.id,
            trip_title=trip.title,
        )
    return trip.id


def remove_member(trip_id: UUID, user_id: UUID, member_id: UUID) -> None:
    """A member can leave. The owner can remove anyone else, which also resets the link."""
    is_leaving = member_id == user_id
    with change_trip(trip_id, user_id, "view" if is_leaving else "manage") as trip:
        if member_id == trip.owner_id:
            raise ForbiddenError(f"The owner cannot leave trip {trip_id}, only delete it.")
        trip_repository.delete_member(trip_id, member_id)
        if not is_leaving:
            reset_link(trip_id, user_id)
