"""The HTTP process: `gunicorn --config python:duru.gunicorn_config`."""

import gc
from typing import cast

from flask import Flask
from gunicorn.workers.base import Worker

wsgi_app = "duru.wsgi:app"
# Threads and not gevent: the route solver would block a gevent worker's other requests.
worker_class = "gthread"
threads = 4
# With one shared socket, one worker accepts most keep-alive connections and saturates.
reuse_port = True
# Above a proxy's usual 60 s idle timeout, so that the proxy is the one to close a connection.
keepalive = 75
# Above the app's 20 s request timeout, so that SIGTERM lets running requests finish.
graceful_timeout = 25


def post_worker_init(worker: Worker) -> None:
    """Build this worker's caches before it accepts a request."""
    cast(Flask, worker.wsgi).test_client().get("/ready")
    # Otherwise every full collection scans the catalog, and stalls all threads for 100 ms or more.
    gc.freeze()
