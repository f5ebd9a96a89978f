"""Settings for a developer's machine: the environment wins over each default here."""

import os
from pathlib import Path

from duru.core.settings import Settings

DEFAULT_DATABASE_URL = "postgresql://localhost:5432/duru_dev"


def get_port() -> int:
    return int(os.environ.get("PORT", "8000"))


def get_mail_sink_port() -> int:
    return get_port() + 1


def create_dev_settings(**overrides: object) -> Settings:
    defaults = {
        "database_url": DEFAULT_DATABASE_URL,
        "redis_url": None,
        "secret_key": "development-secret-key-never-for-production",
        "public_url": f"http://localhost:{get_port()}",
        "storage_directory": Path(__file__).parent.parent / "instance" / "storage",
        "smtp_host": "127.0.0.1",
        "smtp_port": get_mail_sink_port(),
        "smtp_use_tls": False,
        "mail_sender": "Duru <no-reply@example.com>",
        "support_email": "support@example.com",
        # End-to-end tests sign in many times from one address.
        "sign_in_rate_limit": "1000/minute",
        "email_rate_limit": "30/minute",
    }
    unset_defaults = {
        key: value for key, value in defaults.items() if key.upper() not in os.environ
    }
    return Settings.model_validate(unset_defaults | overrides)
