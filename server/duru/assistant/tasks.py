from uuid import UUID

from celery import shared_task

from duru.assistant.completion import complete_call


@shared_task
def run_ai_call(call_id: str) -> None:
    complete_call(UUID(call_id))
