"""Configuration, read from environment variables."""

from datetime import date
from pathlib import Path

from flask import current_app
from pydantic import BaseModel, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class AppStoreSettings(BaseModel):
    bundle_id: str
    issuer_id: str
    key_id: str
    private_key_file: Path
    api_url: str = "https://api.storekit.apple.com"
    sandbox_api_url: str = "https://api.storekit-sandbox.apple.com"


class GooglePlaySettings(BaseModel):
    package_name: str
    service_account_file: Path
    api_url: str = "https://androidpublisher.googleapis.com"


class Settings(BaseSettings):
    """A field without a default is required: the process refuses to start without it."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_nested_delimiter="__")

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
    # Shown to users, and receives their reports. While it is unset, the sender's address serves.
    support_email: str | None = None

    # A store without settings refuses purchases; one with partial settings stops the process.
    app_store: AppStoreSettings | None = None
    google_play: GooglePlaySettings | None = None
    sandbox_tester_emails: list[str] = []

    # The path or address of an ECB reference rates file, loaded daily.
    exchange_rates_source: str | None = None

    # While it is unset, the checklist tells travellers to check whether ETIAS has started.
    etias_start_date: date | None = None

    # With these, a share link opens the app directly. The first is "<team id>.<bundle id>".
    ios_app_id: str | None = None
    android_package_name: str | None = None
    android_certificate_fingerprints: list[str] = []

    # A chat-completions server for the assistant. While it is unset, the built-in matcher answers.
    llm_base_url: str | None = None
    llm_model: str = "default"
    llm_api_key: SecretStr | None = None
    # For a whole reply. It stays below the time limit of a job.
    llm_timeout_seconds: float = Field(default=45, gt=0, le=80)

    trusted_proxy_count: int = Field(default=0, ge=0)
    guest_rate_limit: str = "120/minute"
    sign_in_rate_limit: str = "20/minute;200/hour"
    message_rate_limit: str = "60/minute"
    email_rate_limit: str = "5/15 minutes;20/day"


def get_settings() -> Settings:
    return current_app.config["SETTINGS"]
