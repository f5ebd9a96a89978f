from celery import shared_task

from duru.accounts import repository
from duru.accounts.codes import CODE_LIFETIME_MINUTES, delete_expired_codes
from duru.core.clock import get_now
from duru.core.mail import send_mail
from duru.core.schemas import Language
from duru.core.translations import render_localized, translate_text


# smtplib's errors are subclasses of OSError.
@shared_task(autoretry_for=(OSError,), retry_backoff=2, max_retries=4)
def send_sign_in_code(email: str, code: str, language: Language) -> None:
    context = {"code": code, "minutes": CODE_LIFETIME_MINUTES}
    send_mail(
        email,
        subject=translate_text("sign_in_mail", language, "subject", code=code),
        text=render_localized("sign_in_mail.txt", language, **context),
        html=render_localized("sign_in_mail.html", language, **context),
    )


@shared_task
def delete_expired_credentials() -> None:
    delete_expired_codes()
    repository.delete_expired_sessions(get_now())
