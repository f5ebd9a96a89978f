"""Configuration, read from environment variables."""

from pathlib import Path

from flask import current_app
from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    """A field without a default is required: the process refuses to start without it."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str
    # The environment cannot express None. Only a single-process entry point passes it.
    redis_url: str | None
    secret_key: SecretStr = Field(min_length=32)
    public_url: str
    storage_directory: Path

    smtp_host: str
    smtp_port: int = 587
    smtp_use_tls: bool = True
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: str

    trusted_proxy_count: int = Field(default=0, ge=0)
    guest_rate_limit: str = "120/minute"


def get_settings() -> Settings:
    return current_app.config["SETTINGS"]
