"""Runs background jobs without a separate worker command."""

import subprocess
import sys
import threading
import time
from concurrent.futures import ThreadPoolExecutor

from celery import signature
from flask import Flask

from duru.core.jobs import set_job_runner


def run_jobs_in_process(app: Flask) -> None:
    """Stand in for Redis, the worker and beat with threads."""
    executor = ThreadPoolExecutor(max_workers=4, thread_name_prefix="job")
    set_job_runner(app, lambda job: executor.submit(job.apply))
    for entry in app.extensions["celery"].conf.beat_schedule.values():
        arguments = (entry["task"], entry["schedule"])
        threading.Thread(target=_repeat_task, args=arguments, daemon=True).start()


def start_worker() -> subprocess.Popen[bytes]:
    command = ["celery", "--app", "dev.worker", "worker", "--beat", "--concurrency", "2"]
    return subprocess.Popen([sys.executable, "-m", *command, "--schedule", "instance/beat"])


def _repeat_task(task_name: str, interval_seconds: float) -> None:
    while True:
        time.sleep(interval_seconds)
        signature(task_name).apply()
