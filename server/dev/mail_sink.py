"""A local SMTP server that keeps mail in memory, and `GET /dev/mail` to read it."""

from collections import deque
from dataclasses import dataclass
from email import message_from_bytes, policy
from ipaddress import ip_address

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from flask import Flask, abort, request

from duru.core.http import allow_guests

MAX_MESSAGE_COUNT = 1000


@dataclass(frozen=True)
class ReceivedMail:
    recipient: str
    subject: str
    text: str
    html: str


class MailSink:
    def __init__(self) -> None:
        self.messages: deque[ReceivedMail] = deque(maxlen=MAX_MESSAGE_COUNT)

    def start_server(self, port: int) -> Controller:
        controller = Controller(self, hostname="127.0.0.1", port=port, server_hostname="localhost")
        controller.start()
        return controller

    def list_messages(self, recipient: str) -> list[ReceivedMail]:
        """Newest first."""
        recipient = recipient.strip().lower()
        return [mail for mail in list(self.messages) if mail.recipient == recipient]

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802 (aiosmtpd's hook)
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        text, html = (message.get_body([subtype]) for subtype in ("plain", "html"))
        for recipient in envelope.rcpt_tos:
            mail = ReceivedMail(
                recipient,
                subject=str(message["Subject"]),
                text=text.get_content() if text else "",
                html=html.get_content() if html else "",
            )
            self.messages.appendleft(mail)
            print(f"Mail to {recipient}: {mail.subject}", flush=True)
        return "250 OK"


def add_inbox_route(app: Flask, sink: MailSink) -> None:
    @allow_guests
    def list_mail() -> dict[str, list[ReceivedMail]]:
        if not ip_address(request.remote_addr or "").is_loopback:
            abort(404)
        return {"messages": sink.list_messages(request.args["to"])}

    app.add_url_rule("/dev/mail", view_func=list_mail)
