from duru.core.errors import InvalidInputError, UnavailableError


class GuidebookFailedError(UnavailableError):
    code = "guidebook_failed"


class GuidebookTooLargeError(InvalidInputError):
    code = "guidebook_too_large"
