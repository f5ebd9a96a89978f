"""The production entry point of the Celery worker and beat."""

from duru.app import create_job_app
from duru.core.request_logging import configure_logging
from duru.core.settings import Settings

configure_logging()
celery = create_job_app(Settings.model_validate({})).extensions["celery"]
