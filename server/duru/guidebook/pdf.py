"""Lays HTML out as a PDF with WeasyPrint."""

import gc
import threading
from collections.abc import Iterator
from contextlib import contextmanager
from functools import cache
from pathlib import Path
from typing import TYPE_CHECKING, NamedTuple

from duru.guidebook.contents import CONTENTS_PAGE_INDEX, build_numbered_contents
from duru.guidebook.typesetting import join_korean_words, strip_indentation

if TYPE_CHECKING:
    from weasyprint import CSS, Document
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
    document = _lay_out_pages(html)
    if contents_html := build_numbered_contents(html, document.pages):
        pages = _lay_out_pages(contents_html).pages
        document.pages[CONTENTS_PAGE_INDEX : CONTENTS_PAGE_INDEX + len(pages)] = pages
    return Pdf(document.write_pdf() or b"", len(document.pages))


def _lay_out_pages(html: str) -> "Document":
    # Imported here, so that a web process loads neither WeasyPrint nor Pango.
    from weasyprint import HTML, URLFetcher

    stylesheet, fonts = _load_stylesheet()
    source = HTML(string=html, url_fetcher=URLFetcher(allowed_protocols={"data"}))
    return source.render(stylesheets=[stylesheet], font_config=fonts)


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
