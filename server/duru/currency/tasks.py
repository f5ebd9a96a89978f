from celery import shared_task

from duru.core.settings import get_settings
from duru.currency.ecb import RateSourceError
from duru.currency.service import load_rates


@shared_task(autoretry_for=(RateSourceError,), retry_backoff=20, max_retries=3)
def refresh_rates() -> None:
    if source := get_settings().exchange_rates_source:
        load_rates(source)
