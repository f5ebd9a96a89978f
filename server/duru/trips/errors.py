from uuid import UUID

from duru.core.errors import ConflictError, InvalidInputError, NotFoundError


class TripNotFoundError(NotFoundError):
    """Also raised for a trip that exists but that the caller may not see."""

    code = "trip_not_found"

    def __init__(self, trip_id: UUID) -> None:
        super().__init__(f"No trip has id {trip_id}.")


class TripExistsError(ConflictError):
    code = "trip_exists"


class MergeConflictError(ConflictError):
    """The edit is valid alone, but not together with a concurrent one."""

    code = "merge_conflict"


class TooManyNightsError(InvalidInputError):
    code = "too_many_nights"


class StartDateInPastError(InvalidInputError):
    code = "start_date_in_past"


class TooManyTripsError(InvalidInputError):
    code = "too_many_trips"


class TooManyMembersError(InvalidInputError):
    code = "too_many_members"


class ReplayedRefusalError(Exception):
    """The stored error response of an earlier request with the same idempotency key."""

    def __init__(self, status: int, body: str) -> None:
        super().__init__(body)
        self.status = status
        self.body = body
