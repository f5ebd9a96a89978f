from flask_openapi.openapi import OpenAPI

from duru.core.jobs import schedule_job
from duru.popularity.tasks import aggregate_popularity

AGGREGATION_INTERVAL_SECONDS = 60 * 60


def init_app(app: OpenAPI) -> None:
    schedule_job(app, aggregate_popularity.s(), AGGREGATION_INTERVAL_SECONDS)
