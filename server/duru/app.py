"""The application factory."""

from collections.abc import Iterator
from importlib import import_module
from types import ModuleType

from flask_compress import Compress
from flask_openapi.openapi import OpenAPI
from werkzeug.middleware.proxy_fix import ProxyFix
from werkzeug.utils import find_modules

from duru.core.database import init_database, init_migrations
from duru.core.error_handlers import handle_validation_error, init_error_handlers
from duru.core.http import document_security
from duru.core.jobs import init_jobs
from duru.core.mail import init_mail
from duru.core.rate_limits import init_rate_limits
from duru.core.request_bodies import init_request_bodies
from duru.core.request_logging import init_request_logging, log_request_exception
from duru.core.schemas import ErrorResponse
from duru.core.settings import Settings
from duru.core.sockets import init_sockets
from duru.core.uploads import init_uploads


class Application(OpenAPI):
    def log_exception(self, exc_info: object) -> None:
        """Flask's own log line holds the request's path."""
        log_request_exception(exc_info)


def create_app(settings: Settings, socket_async_mode: str = "threading") -> OpenAPI:
    app = create_job_app(settings, socket_async_mode)
    for module in _import_domain_modules("routes"):
        app.register_api(module.blueprint)
    document_security(app)
    for module in _import_domain_modules("commands"):
        app.cli.add_command(module.cli)
    init_migrations(app)
    return app


def create_job_app(settings: Settings, socket_async_mode: str = "threading") -> OpenAPI:
    """Without the routes and commands, whose imports would only take a job worker's memory."""
    app = Application(
        "duru",
        info={"title": "Duru API", "version": "1"},
        security_schemes={"bearer": {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}},
        validation_error_model=ErrorResponse,
        validation_error_callback=handle_validation_error,
        doc_ui=False,
        static_folder=None,
    )
    app.openapi_version = "3.1.0"
    app.config.update(
        SETTINGS=settings,
        SECRET_KEY=settings.secret_key.get_secret_value(),
        COMPRESS_MIN_SIZE=8192,
        COMPRESS_LEVEL=3,
    )
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.trusted_proxy_count)

    init_request_logging(app)
    Compress(app)
    init_error_handlers(app)
    init_request_bodies(app)
    init_database(app, settings.database_url)
    init_rate_limits(app, settings.redis_url)
    init_jobs(app, settings.redis_url)
    init_mail(app, settings)
    _register_domains(app)
    init_uploads(app)
    init_sockets(app, settings.redis_url, socket_async_mode)
    return app


def _register_domains(app: OpenAPI) -> None:
    """Register each domain package's modules by their conventional names."""
    # These register their tables, tasks and event handlers on import.
    list(_import_domain_modules("models", "tasks", "socket_events"))
    for module in _import_domain_modules("extension"):
        module.init_app(app)


def _import_domain_modules(*module_names: str) -> Iterator[ModuleType]:
    for import_path in find_modules("duru", recursive=True):
        if import_path.rpartition(".")[2] in module_names:
            yield import_module(import_path)
