from uuid import UUID

from duru.core.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError


class PublicTripNotFoundError(NotFoundError):
    """Also raised for a private trip, and for one that a block hides from the caller."""

    code = "public_trip_not_found"

    def __init__(self, trip_id: UUID) -> None:
        super().__init__(f"No public trip has id {trip_id}.")


class CommentNotFoundError(NotFoundError):
    code = "comment_not_found"

    def __init__(self, comment_id: UUID) -> None:
        super().__init__(f"The trip has no visible comment with id {comment_id}.")


class PublicationRemovedError(ForbiddenError):
    code = "publication_removed"


class NoCurrentQuoteError(ConflictError):
    code = "no_current_quote"


class BlockedWordError(InvalidInputError):
    code = "blocked_word"


class TooManyRepliesError(InvalidInputError):
    code = "too_many_replies"


class TooManyBlocksError(InvalidInputError):
    code = "too_many_blocks"
