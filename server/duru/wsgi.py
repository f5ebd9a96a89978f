"""The production entry point of gunicorn and the `flask` command."""

from duru.app import create_app
from duru.core.request_logging import configure_logging
from duru.core.settings import Settings

configure_logging()
app = create_app(Settings.model_validate({}))
