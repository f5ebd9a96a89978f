from flask import Flask

from duru.billing.app_store import AppStore
from duru.billing.google_play import GooglePlay
from duru.billing.stores import set_store
from duru.billing.tasks import verify_due_purchases
from duru.core.jobs import schedule_job
from duru.core.settings import Settings

VERIFICATION_JOB_INTERVAL_SECONDS = 60 * 60


def init_app(app: Flask) -> None:
    settings: Settings = app.config["SETTINGS"]
    if settings.app_store:
        set_store(app, "appStore", AppStore(settings.app_store))
    if settings.google_play:
        set_store(app, "googlePlay", GooglePlay(settings.google_play))
    schedule_job(app, verify_due_purchases.s(), VERIFICATION_JOB_INTERVAL_SECONDS)
