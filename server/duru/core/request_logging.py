"""JSON logs on standard output, with a request id on every line of a request."""

import logging
import re
import sys
import time
import uuid

import structlog
from flask import Flask, Response, g, request

logger = structlog.get_logger()

# PostgreSQL quotes the failing row here. It ends at the statement or at the next exception.
DATABASE_DETAIL_PATTERN = re.compile(
    r"^DETAIL: .*?(?=^\[SQL: |^The above exception |\Z)", re.MULTILINE | re.DOTALL
)


def configure_logging(renderer: structlog.typing.Processor | None = None) -> None:
    """Send structlog's and the standard library's records through `renderer` (default: JSON)."""
    processors = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.format_exc_info,
        remove_database_detail,
    ]
    renderer = renderer or structlog.processors.JSONRenderer()
    structlog.configure(
        processors=[*processors, renderer], logger_factory=structlog.WriteLoggerFactory()
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(foreign_pre_chain=processors, processor=renderer)
    )
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)


def remove_database_detail(
    _logger: object, _method_name: str, event: structlog.typing.EventDict
) -> structlog.typing.EventDict:
    if "exception" in event:
        event["exception"] = DATABASE_DETAIL_PATTERN.sub("", event["exception"])
    return event


def init_request_logging(app: Flask) -> None:
    app.before_request(_start_request_log)
    app.after_request(_finish_request_log)


def log_request_exception(exc_info: object) -> None:
    logger.error("request_failed", method=request.method, route=_get_route(), exc_info=exc_info)


def _get_route() -> str | None:
    """The rule, not the path: a path can hold a share token."""
    return request.url_rule.rule if request.url_rule else None


def _start_request_log() -> None:
    g.request_id = uuid.uuid4().hex
    g.request_start_time = time.perf_counter()
    structlog.contextvars.bind_contextvars(request_id=g.request_id)


def _finish_request_log(response: Response) -> Response:
    logger.info(
        "request",
        method=request.method,
        route=_get_route(),
        status=response.status_code,
        duration_ms=round((time.perf_counter() - g.request_start_time) * 1000, 1),
        client_address=request.remote_addr,
    )
    response.headers["X-Request-Id"] = g.request_id
    return response
