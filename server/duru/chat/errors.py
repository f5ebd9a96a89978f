from duru.core.errors import ConflictError, InvalidInputError


class NoPlannerAvailableError(ConflictError):
    code = "no_planner_available"


class NoPlannerAssignedError(ConflictError):
    code = "no_planner_assigned"


class TooManyAttachmentsError(InvalidInputError):
    code = "too_many_attachments"
