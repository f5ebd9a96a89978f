from uuid import UUID

from celery import shared_task

from duru.core.jobs import TASK_TIME_LIMIT_SECONDS
from duru.guidebook.completion import complete_render


# The soft limit raises inside the task, which then records the failure.
@shared_task(soft_time_limit=TASK_TIME_LIMIT_SECONDS - 10)
def render_guidebook(render_id: str) -> None:
    complete_render(UUID(render_id))
