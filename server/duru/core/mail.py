"""Outgoing mail over SMTP."""

import smtplib
import ssl
from email.utils import parseaddr

from flask import Flask, current_app
from flask_mail import Connection, Mail, Message

from duru.core.settings import Settings, get_settings

SMTP_TIMEOUT_SECONDS = 15


class SmtpConnection(Connection):
    """Flask-Mail's own connection has no timeout and does not verify the certificate."""

    def configure_host(self) -> smtplib.SMTP:
        settings = get_settings()
        host = smtplib.SMTP(settings.smtp_host, settings.smtp_port, timeout=SMTP_TIMEOUT_SECONDS)
        if settings.smtp_use_tls:
            host.starttls(context=ssl.create_default_context())
        if settings.smtp_username and settings.smtp_password:
            host.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        return host


def init_mail(app: Flask, settings: Settings) -> None:
    app.config["MAIL_DEFAULT_SENDER"] = settings.mail_sender
    Mail(app)


def get_support_email() -> str:
    settings = get_settings()
    return settings.support_email or parseaddr(settings.mail_sender)[1]


def send_mail(recipient: str, subject: str, text: str, html: str | None = None) -> None:
    """Blocks on the SMTP server, so call it only from a job."""
    with SmtpConnection(current_app.extensions["mail"]) as connection:
        connection.send(Message(subject, [recipient], body=text, html=html))
