"""What the server's own web pages share. Their templates extend `page_layout.html`."""

from flask import Response

from duru.core.http import get_request_language
from duru.core.schemas import ApiModel, Language

HTML_RESPONSE = {"content": {"text/html": {}}}
# An address can hold a share token, so a page is neither indexed, stored nor sent as a referrer.
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; img-src 'self'; font-src 'self'; style-src 'unsafe-inline'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
}


class PageQuery(ApiModel):
    # Overrides Accept-Language.
    lang: Language | None = None

    def get_language(self) -> Language:
        return self.lang or get_request_language()


def make_page_response(html: str, status: int = 200) -> Response:
    return Response(html, status, PAGE_HEADERS, mimetype="text/html")
