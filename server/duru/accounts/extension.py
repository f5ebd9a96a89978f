from flask_login import LoginManager
from flask_openapi.openapi import OpenAPI

from duru.accounts.authentication import load_user, require_authentication
from duru.accounts.tasks import delete_expired_credentials
from duru.core.jobs import schedule_job

CLEANUP_INTERVAL_SECONDS = 60 * 60


def init_app(app: OpenAPI) -> None:
    login_manager = LoginManager(app)
    # With a request loader and no session protection, Flask-Login sets no cookie.
    login_manager.session_protection = None  # pyright: ignore[reportAttributeAccessIssue]
    login_manager.request_loader(load_user)
    app.before_request(require_authentication)
    schedule_job(app, delete_expired_credentials.s(), CLEANUP_INTERVAL_SECONDS)
