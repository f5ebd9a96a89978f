from uuid import UUID

from celery import shared_task

from duru.quotes.completion import complete_quote, fail_overdue_quotes


@shared_task
def prepare_quote(quote_id: str) -> None:
    complete_quote(UUID(quote_id))


@shared_task
def expire_pending_quotes() -> None:
    fail_overdue_quotes()
