"""Reads an amount of money from normalised Korean or English text."""

import re
from decimal import Decimal
from typing import Literal, NamedTuple

Currency = Literal["KRW", "EUR", "USD"]

CURRENCY_PATTERNS: dict[Currency, str] = {
    "EUR": r"€|eur(?:os?)?\b|유로",
    "USD": r"\$|usd\b|dollars?\b|달러",
    "KRW": r"₩|krw\b|won\b|원",
}
CURRENCY = "|".join(CURRENCY_PATTERNS.values())
NUMBER = r"\d{1,12}(?:,\d{3}){0,3}(?:\.\d{1,3})?"
ENGLISH_NUMBERS = ["one", "two", "three", "four", "five", "six", "seven", "eight", "nine", "ten"]
ENGLISH_UNITS = {"million": 10**6, "mil": 10**6, "m": 10**6, "thousand": 10**3, "k": 10**3}
KOREAN_DIGITS = "일이삼사오육칠팔구"
KOREAN_UNITS = {"천": 1000, "백": 100, "십": 10}
KOREAN_TERM = rf"({NUMBER}|[{KOREAN_DIGITS}])? ?([천백십])"
# A number below 10,000, such as "500", "1천5백" or "오백". It can be empty.
KOREAN_GROUP = rf"(?:{KOREAN_TERM} ?){{0,3}}(?:{NUMBER})?"

# "500만" and "1만 5천 유로". Without 만, "500원" and "3000유로" match the pattern below.
KOREAN_AMOUNT_PATTERN = re.compile(
    rf"(?<![가-힣\d])(?<!\d억 )(?P<high>{KOREAN_GROUP}) ?(?<=[\d천백십 ])만"
    rf"(?: ?(?P<low>{KOREAN_GROUP}) ?(?P<currency>{CURRENCY}))?",
    re.ASCII,
)
AMOUNT_PATTERN = re.compile(
    rf"(?P<prefix>{CURRENCY})? ?\b(?P<number>{NUMBER}|{'|'.join(ENGLISH_NUMBERS)})"
    rf" ?(?:(?P<unit>{'|'.join(ENGLISH_UNITS)})\b)? ?(?P<suffix>{CURRENCY})?",
    re.ASCII,
)


class Amount(NamedTuple):
    value: Decimal
    currency: Currency


def find_amount(text: str) -> Amount | None:
    """The first number with a currency, 만 or million. Without a currency, it is in won."""
    for match in KOREAN_AMOUNT_PATTERN.finditer(text):
        if high := _parse_korean_group(match["high"]):
            value = high * 10_000 + _parse_korean_group(match["low"] or "")
            return Amount(value, _parse_currency(match["currency"]))
    for match in AMOUNT_PATTERN.finditer(text):
        symbol = match["suffix"] or match["prefix"]
        if symbol or match["unit"] in ("million", "mil"):
            value = _parse_number(match["number"]) * ENGLISH_UNITS.get(match["unit"], 1)
            return Amount(value, _parse_currency(symbol))
    return None


def _parse_korean_group(group: str) -> Decimal:
    terms = re.findall(KOREAN_TERM, group)
    value = sum(_parse_number(digit or "1") * KOREAN_UNITS[unit] for digit, unit in terms)
    return value + _parse_number(re.sub(KOREAN_TERM, "", group).strip() or "0")


def _parse_number(word: str) -> Decimal:
    if word in ENGLISH_NUMBERS:
        return Decimal(ENGLISH_NUMBERS.index(word) + 1)
    if word in KOREAN_DIGITS:
        return Decimal(KOREAN_DIGITS.index(word) + 1)
    return Decimal(word.replace(",", ""))


def _parse_currency(symbol: str | None) -> Currency:
    for currency, pattern in CURRENCY_PATTERNS.items():
        if symbol and re.fullmatch(pattern, symbol):
            return currency
    return "KRW"
