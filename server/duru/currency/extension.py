from flask import Flask

from duru.core.jobs import schedule_job
from duru.currency.tasks import refresh_rates

REFRESH_INTERVAL_SECONDS = 24 * 60 * 60


def init_app(app: Flask) -> None:
    schedule_job(app, refresh_rates.s(), REFRESH_INTERVAL_SECONDS)
