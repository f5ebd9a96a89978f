"""Celery, bound to the Flask application."""

from collections.abc import Callable
from typing import Any

from celery import Celery, Task
from celery.canvas import Signature
from flask import Flask, current_app

from duru.core.database import db, run_after_commit

JobRunner = Callable[[Signature], object]

TASK_TIME_LIMIT_SECONDS = 90
# Redis redelivers a task that stays unacknowledged this long, so it exceeds the time limit.
VISIBILITY_TIMEOUT_SECONDS = 120
# A process that a large PDF grew past this is replaced once its job ends.
MAX_WORKER_KILOBYTES = 400 * 1024


def init_jobs(app: Flask, redis_url: str | None) -> None:
    class TransactionalTask(Task):
        """Runs in its own application context, and commits when the task returns."""

        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context():
                result = self.run(*args, **kwargs)
                db.session.commit()
                return result

    celery = Celery(app.name, task_cls=TransactionalTask, broker=redis_url)
    celery.conf.update(
        task_ignore_result=True,
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        task_time_limit=TASK_TIME_LIMIT_SECONDS,
        broker_transport_options={"visibility_timeout": VISIBILITY_TIMEOUT_SECONDS},
        worker_prefetch_multiplier=1,
        worker_max_tasks_per_child=100,
        worker_max_memory_per_child=MAX_WORKER_KILOBYTES,
        worker_hijack_root_logger=False,
    )
    celery.set_default()
    app.extensions["celery"] = celery
    set_job_runner(app, _send_to_broker)


def set_job_runner(app: Flask, runner: JobRunner) -> None:
    app.extensions["job_runner"] = runner


def enqueue_job(job: Signature) -> None:
    """Run `job`, such as `task.s(trip_id)`, after the current transaction commits."""
    runner: JobRunner = current_app.extensions["job_runner"]
    run_after_commit(lambda: runner(job))


def schedule_job(app: Flask, job: Signature, interval_seconds: float) -> None:
    """Have Celery beat run `job` every `interval_seconds`."""
    schedule: dict[str, Any] = app.extensions["celery"].conf.beat_schedule
    schedule[job["task"]] = {"task": job["task"], "schedule": interval_seconds}


def _send_to_broker(job: Signature) -> None:
    job.apply_async()
