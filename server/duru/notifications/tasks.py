from collections.abc import Sequence
from contextlib import suppress
from datetime import timedelta
from smtplib import SMTPRecipientsRefused
from uuid import UUID

from celery import shared_task
from sqlalchemy import Row

from duru.accounts.models import UserRow
from duru.accounts.repository import get_user
from duru.core.clock import get_now
from duru.core.jobs import enqueue_job
from duru.core.mail import send_mail
from duru.core.translations import render_localized, translate_text
from duru.notifications import repository
from duru.notifications.models import NotificationRow

MAIL_DELAY = timedelta(minutes=10)
MAX_MAILED_NOTIFICATION_COUNT = 10


@shared_task
def enqueue_unread_mail() -> None:
    for user_id in repository.list_mail_recipient_ids(get_now() - MAIL_DELAY):
        enqueue_job(send_unread_mail.s(str(user_id)))


@shared_task
def send_unread_mail(user_id: str) -> None:
    """An SMTP failure rolls back, so the next `enqueue_unread_mail` retries."""
    rows = repository.lock_pending_mail(UUID(user_id))
    if not rows:
        return
    user = get_user(UUID(user_id))
    if user.unread_mail_on:
        # An address that the server refuses is not retried.
        with suppress(SMTPRecipientsRefused):
            _send_summary(user, rows)
    is_mailed = NotificationRow.id.in_([row.id for row in rows])
    repository.update_notifications(is_mailed, is_mail_pending=False)


def _send_summary(user: UserRow, rows: Sequence[Row]) -> None:
    listed_rows = rows[:MAX_MAILED_NOTIFICATION_COUNT]
    context = {"notifications": listed_rows, "omitted_count": len(rows) - len(listed_rows)}
    subject_key = "subject_one" if len(rows) == 1 else "subject_other"
    send_mail(
        user.email,
        subject=translate_text("unread_mail", user.language, subject_key, count=len(rows)),
        text=render_localized("unread_mail.txt", user.language, **context),
        html=render_localized("unread_mail.html", user.language, **context),
    )
