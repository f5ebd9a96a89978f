"""`python -m dev`: prepares the database, then serves the API and runs its jobs."""

import argparse
import atexit
import logging
import os
from pathlib import Path

import structlog
from werkzeug.serving import is_running_from_reloader, run_simple

from dev.app import create_app
from dev.database import add_database_suffix, create_database, prepare_database
from dev.jobs import run_jobs_in_process, start_worker
from dev.mail_sink import MailSink, add_inbox_route
from dev.samples import seed_sample_data
from dev.settings import create_dev_settings, get_mail_sink_port, get_port
from duru.core.request_logging import configure_logging


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev")
    parser.add_argument(
        "--scratch",
        action="store_true",
        help="use a new, empty <database>_scratch, listen on loopback only, and do not reload",
    )
    return parser.parse_args()


def serve_api(is_scratch: bool) -> None:
    if is_scratch:
        database_url = add_database_suffix(create_dev_settings().database_url, "scratch")
        os.environ["DATABASE_URL"] = database_url
    settings = create_dev_settings()
    create_database(settings.database_url, replace=is_scratch)
    Path("instance").mkdir(exist_ok=True)
    app = create_app()

    # With the reloader, the parent process only watches files and its child serves.
    if is_scratch or is_running_from_reloader():
        prepare_database(app)
        seed_sample_data(app)
        mail_sink = MailSink()
        mail_sink.start_server(get_mail_sink_port())
        add_inbox_route(app, mail_sink)
        if settings.redis_url:
            atexit.register(start_worker().terminate)
        else:
            run_jobs_in_process(app)

    # Phones reach the server over the local network.
    host = "127.0.0.1" if is_scratch else "0.0.0.0"
    print(f"Duru API: {settings.public_url}")
    run_simple(host, get_port(), app, threaded=True, use_reloader=not is_scratch)


configure_logging(structlog.dev.ConsoleRenderer(colors=False))
logging.getLogger("werkzeug").setLevel(logging.WARNING)
serve_api(parse_arguments().scratch)
