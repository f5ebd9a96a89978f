from celery import shared_task

from duru.core.mail import get_support_email, send_mail


@shared_task(autoretry_for=(OSError,), retry_backoff=2, max_retries=4)
def send_report_notice(reason: str) -> None:
    text = f"A trip or comment was reported ({reason}). Review it in the app: Account, Reports."
    send_mail(get_support_email(), "Duru: a report needs review", text)
