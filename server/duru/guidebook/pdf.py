"""Lays HTML out as a PDF with WeasyPrint."""

import gc
import threading
from collections.abc import Iterator
from contextlib import contextmanager
from functools import cache
from pathlib import Path
from typing import TYPE_CHECKING, NamedTuple

from duru.guidebook.typesetting import join_korean_words, strip_indentation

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
    with _render_lock, _pause_garbage_collection():
        return _write_pdf(join_korean_words(strip_indentation(html)))


def _write_pdf(html: str) -> Pdf:
    # Imported here, so that a web process loads neither WeasyPrint nor Pango.
    from weasyprint import HTML, URLFetcher

    stylesheet, fonts = _load_stylesheet()
    source = HTML(string=html, url_fetcher=URLFetcher(allowed_protocols={"data"}))
    document = source.render(stylesheets=[stylesheet], font_config=fonts)
    return Pdf(document.write_pdf() or b"", len(document.pages))


@contextmanager
def _pause_garbage_collection() -> Iterator[None]:
    """A layout's boxes live until it ends, so collections would only rescan them."""
    gc.disable()
    try:
        yield
    finally:
        gc.enable()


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
