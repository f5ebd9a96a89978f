"""Lays HTML out as a PDF with WeasyPrint."""

import threading
from functools import cache
from pathlib import Path
from typing import TYPE_CHECKING, NamedTuple

if TYPE_CHECKING:
    from weasyprint import CSS
    from weasyprint.text.fonts import FontConfiguration

ASSETS_DIRECTORY = Path(__file__).parent / "assets"

# Renders share one Pango font map, which is not thread-safe.
_render_lock = threading.Lock()


class Pdf(NamedTuple):
    content: bytes
    page_count: int


def render_pdf(html: str) -> Pdf:
    """`html` can load `data:` URLs only: no network address and no local file."""
    # Imported here, so that a web process loads neither WeasyPrint nor Pango.
    from weasyprint import HTML, URLFetcher

    source = HTML(string=html, url_fetcher=URLFetcher(allowed_protocols={"data"}))
    with _render_lock:
        stylesheet, fonts = _load_stylesheet()
        document = source.render(stylesheets=[stylesheet], font_config=fonts)
        return Pdf(document.write_pdf() or b"", len(document.pages))


@cache
def _load_stylesheet() -> tuple["CSS", "FontConfiguration"]:
    from weasyprint import CSS, URLFetcher
    from weasyprint.text.fonts import FontConfiguration

    fonts = FontConfiguration()
    stylesheet = CSS(
        filename=ASSETS_DIRECTORY / "guidebook.css",
        font_config=fonts,
        url_fetcher=URLFetcher(allowed_protocols={"file"}),
    )
    return stylesheet, fonts
