from flask_openapi.openapi import OpenAPI

from duru.core.jobs import schedule_job
from duru.notifications.tasks import enqueue_unread_mail

MAIL_INTERVAL_SECONDS = 60


def init_app(app: OpenAPI) -> None:
    schedule_job(app, enqueue_unread_mail.s(), MAIL_INTERVAL_SECONDS)
