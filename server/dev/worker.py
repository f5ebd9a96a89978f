"""The Celery entry point of development, used when REDIS_URL is set."""

from dev.app import create_app

celery = create_app().extensions["celery"]
