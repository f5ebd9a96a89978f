from uuid import UUID

from celery import shared_task

from duru.assistant.completion import complete_call
from duru.assistant.repository import find_call
from duru.core.mail import get_support_email, send_mail


@shared_task
def run_ai_call(call_id: str) -> None:
    complete_call(UUID(call_id))


@shared_task(autoretry_for=(OSError,), retry_backoff=2, max_retries=4)
def send_answer_report(call_id: str) -> None:
    """The mail does not identify the user or the trip."""
    row = find_call(UUID(call_id))
    if row and row.result:
        text = f"Question:\n{row.request['text']}\n\nAnswer:\n{row.result['text']}"
        send_mail(get_support_email(), "Duru: an assistant answer was reported", text)
