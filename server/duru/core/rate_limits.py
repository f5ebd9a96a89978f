"""Request limits per client address."""

from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from duru.core.settings import get_settings

limiter = Limiter(get_remote_address, headers_enabled=True, swallow_errors=True)

limit_guest_calls = limiter.limit(lambda: get_settings().guest_rate_limit)
limit_sign_in_calls = limiter.limit(lambda: get_settings().sign_in_rate_limit)


def init_rate_limits(app: Flask, redis_url: str | None) -> None:
    app.config["RATELIMIT_STORAGE_URI"] = redis_url or "memory://"
    limiter.init_app(app)
