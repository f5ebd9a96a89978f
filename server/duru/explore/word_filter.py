"""Refuses obscenities and slurs in text that becomes public. Reports cover what it misses."""

import re
import unicodedata

from duru.explore.errors import BlockedWordError

# The boundaries and lookaheads spare words such as Scunthorpe, Bitche, 시발점 and 도시발전.
BLOCKED_WORD_PATTERN = re.compile(
    r"fuck|\b(?:cunts?|bitch(?:es)?|assholes?|whores?|sluts?|nigg(?:er|a)s?|faggots?|chinks?)\b"
    r"|(?<![가-힣])(?:시발(?![점역지])|씨발|씨팔|병신|지랄|창녀)"
    r"|씨발[놈년]|개새끼|개색기|좆|느금마|니애미|짱깨|쪽바리|깜둥이",
    re.ASCII,
)
MASK = "***"


def check_public_text(**text_by_field: str) -> None:
    """Raise BlockedWordError, which names each field that holds a blocked word."""
    causes = {
        field: "holds a word that is not allowed in public text"
        for field, text in text_by_field.items()
        if _has_blocked_word(text)
    }
    if causes:
        raise BlockedWordError(causes)


def mask_blocked_text(text: str) -> str:
    """For a title or a name, which can change after `check_public_text` has passed it."""
    return MASK if _has_blocked_word(text) else text


def _has_blocked_word(text: str) -> bool:
    return bool(BLOCKED_WORD_PATTERN.search(unicodedata.normalize("NFKC", text).casefold()))
