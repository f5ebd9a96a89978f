"""The production entry point of the Socket.IO process, for gunicorn's gevent worker."""

from duru.app import create_app
from duru.core.request_logging import configure_logging
from duru.core.settings import Settings

configure_logging()
app = create_app(Settings.model_validate({}), socket_async_mode="gevent")
