"""Fills in the page numbers of the contents.

CSS has `target-counter()` for this, but WeasyPrint then lays the contents out eight times.
"""

import re
from collections.abc import Sequence
from typing import TYPE_CHECKING

if TYPE_CHECKING:
    from weasyprint import Page

# The contents follow the cover.
CONTENTS_PAGE_INDEX = 1
CONTENTS_PATTERN = re.compile(r'<section class="contents">.*?</section>', re.DOTALL)
LINK_PATTERN = re.compile(r'href="#([^"]+)"')


def build_numbered_contents(html: str, pages: Sequence["Page"]) -> str | None:
    """A document of only the contents of `html`, whose layout is `pages`. None if it has none."""
    contents = CONTENTS_PATTERN.search(html)
    if contents is None:
        return None
    page_numbers: dict[str, int] = {}
    for number, page in enumerate(pages, 1):
        for anchor in page.anchors:
            page_numbers.setdefault(anchor, number)
    section = LINK_PATTERN.sub(
        lambda link: f'{link[0]} data-page="{page_numbers[link[1]]}"', contents[0]
    )
    head = html.partition("<body>")[0]
    style = f"<style>@page :first {{ counter-reset: page {CONTENTS_PAGE_INDEX + 1} }}</style>"
    return f"{head}{style}<body>{section}"
