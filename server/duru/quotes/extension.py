from flask import Flask

from duru.core.jobs import schedule_job
from duru.quotes.imported_prices import ImportedPrices
from duru.quotes.providers import set_price_provider
from duru.quotes.tasks import expire_pending_quotes

EXPIRY_JOB_INTERVAL_SECONDS = 60


def init_app(app: Flask) -> None:
    set_price_provider(app, ImportedPrices())
    schedule_job(app, expire_pending_quotes.s(), EXPIRY_JOB_INTERVAL_SECONDS)
