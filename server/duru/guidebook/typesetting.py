"""Prepares HTML for WeasyPrint. Users' text is escaped, so no pattern takes it for a tag."""

import re

WORD_JOINER = "\u2060"
# A heading is also a bookmark, and the title is metadata, so both stay as they are.
KOREAN_BREAK_PATTERN = re.compile(
    r"(<(?:title|h1)\b[^<]*)|(?<=[가-힣])(?=[가-힣0-9A-Za-z(])|(?<=[0-9A-Za-z)])(?=[가-힣])"
)
BLOCK_TAG_PATTERN = re.compile(r"(</?(?:col|div|p|section|table|td|th|thead|tr)\b[^>]*>)")


def join_korean_words(html: str) -> str:
    """WeasyPrint lacks `word-break: keep-all`. A joiner has no glyph, so the PDF omits it."""
    return KOREAN_BREAK_PATTERN.sub(lambda match: match[1] or WORD_JOINER, html)


def strip_indentation(html: str) -> str:
    """WeasyPrint would parse each run of white space between blocks, and build a box for it."""
    return "".join(part.strip(" \n") for part in BLOCK_TAG_PATTERN.split(html))
