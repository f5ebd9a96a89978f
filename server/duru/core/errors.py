"""Domain errors. Services raise them; `error_handlers` maps each kind to an HTTP status."""

from typing import ClassVar

from duru.core.schemas import Pack


class DomainError(Exception):
    """`code` selects the app's translated text; `message` is for developers."""

    code: ClassVar[str]

    def __init__(self, message: str, fields: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.fields = fields


class UnauthorizedError(DomainError):
    code = "unauthorized"


class PackRequiredError(DomainError):
    code = "pack_required"

    def __init__(self, required_pack: Pack) -> None:
        super().__init__(f"This call requires the pack {required_pack!r}.")
        self.required_pack: Pack = required_pack


class ForbiddenError(DomainError):
    code = "forbidden"


class NotFoundError(DomainError):
    code = "not_found"


class ConflictError(DomainError):
    code = "conflict"


class InvalidInputError(DomainError):
    code = "invalid_input"

    def __init__(self, fields: dict[str, str]) -> None:
        super().__init__("; ".join(f"{name}: {cause}" for name, cause in fields.items()), fields)


class RateLimitError(DomainError):
    code = "too_many_requests"

    def __init__(self, message: str, retry_after_seconds: int) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds


class UnavailableError(DomainError):
    code = "service_unavailable"
