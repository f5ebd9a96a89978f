"""Turns every failure into the one error shape, `{code, message, fields?}`."""

import structlog
from flask import Flask, Response, request
from kombu.exceptions import OperationalError as BrokerError
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge

from duru.core.errors import (
    ConflictError,
    DomainError,
    ForbiddenError,
    InvalidInputError,
    NotFoundError,
    PackRequiredError,
    RateLimitError,
    UnauthorizedError,
    UnavailableError,
)
from duru.core.schemas import ErrorResponse

logger = structlog.get_logger()

# Listing the causes in a megabyte of invalid values would take seconds.
MAX_LISTED_ERROR_COUNT = 200

OUTAGE_ERROR_TYPES = (OperationalError, PoolTimeoutError, BrokerError)

STATUS_BY_ERROR_TYPE: dict[type[DomainError], int] = {
    UnauthorizedError: 401,
    PackRequiredError: 402,
    ForbiddenError: 403,
    NotFoundError: 404,
    ConflictError: 409,
    InvalidInputError: 422,
    RateLimitError: 429,
    UnavailableError: 503,
}


def init_error_handlers(app: Flask) -> None:
    app.register_error_handler(DomainError, handle_domain_error)
    for error_type in OUTAGE_ERROR_TYPES:
        app.register_error_handler(error_type, _handle_outage)
    # Flask wraps an unhandled exception in InternalServerError after logging it.
    app.register_error_handler(HTTPException, _handle_http_error)


def handle_domain_error(error: DomainError) -> Response:
    status = next(code for kind, code in STATUS_BY_ERROR_TYPE.items() if isinstance(error, kind))
    body = ErrorResponse(code=error.code, message=error.message, fields=error.fields)
    if isinstance(error, PackRequiredError):
        body.required_pack = error.required_pack
    response = _make_error_response(body, status)
    if isinstance(error, RateLimitError):
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    return response


def handle_validation_error(error: ValidationError) -> Response:
    if error.error_count() > MAX_LISTED_ERROR_COUNT:
        cause = f"{error.error_count()} invalid values, too many to list"
        return handle_domain_error(InvalidInputError({"body": cause}))
    fields = {
        ".".join(map(str, detail["loc"])) or "body": detail["msg"] for detail in error.errors()
    }
    return handle_domain_error(InvalidInputError(fields))


def _handle_outage(error: Exception) -> Response:
    logger.error("dependency_unavailable", exc_info=error)
    return handle_domain_error(UnavailableError("PostgreSQL or Redis is unavailable."))


def _handle_http_error(error: HTTPException) -> Response:
    # An outage during the commit, which runs after the view, arrives wrapped.
    cause = getattr(error, "original_exception", None)
    if isinstance(cause, OUTAGE_ERROR_TYPES):
        return _handle_outage(cause)
    if isinstance(error, RequestEntityTooLarge):
        error.description = f"body: the limit is {request.max_content_length} bytes"
    code = error.name.lower().replace(" ", "_")
    body = ErrorResponse(code=code, message=error.description or error.name)
    response = _make_error_response(body, error.code or 500)
    response.headers.extend(header for header in error.get_headers() if header[0] != "Content-Type")
    return response


def _make_error_response(body: ErrorResponse, status: int) -> Response:
    return Response(body.model_dump_json(exclude_none=True), status, mimetype="application/json")
