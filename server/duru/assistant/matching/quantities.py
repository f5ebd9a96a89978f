"""Reads numbers of nights, day numbers and dates from normalised Korean or English text."""

import re
from collections.abc import Sequence
from datetime import date, timedelta

from babel.dates import get_month_names

NUMBER_WORDS = [
    "one first a an another 한 첫 첫째 하루 하룻밤",
    "two second couple 두 둘째 이틀 이튿",
    "three third 세 셋째 사흘",
    "four fourth 네 넷째 나흘",
    "five fifth 다섯 다섯째 닷새",
    "six sixth 여섯 여섯째",
    "seven seventh 일곱 일곱째",
    "eight eighth",
    "nine ninth",
    "ten tenth",
]
NUMBERS = {word: number for number, row in enumerate(NUMBER_WORDS, 1) for word in row.split()}
NUMBER = r"\d{1,3}|" + "|".join(sorted(NUMBERS, key=len, reverse=True))
NIGHTS_PATTERN = re.compile(
    rf"\b({NUMBER})(?: of)?(?: more| extra| fewer| less)?[ -]?(?:nights?|days?)\b"
    rf"|({NUMBER}) ?(?:박|밤)|(?<!박 )(?<!박)(\d{{1,3}}) ?일(?!차|째|정)"
    r"|(하루|하룻밤|이틀|사흘|나흘|닷새)"
    rf"|\bto (\d{{1,3}}|two|three|four|five|six)\b"
)
DAY_NUMBER_PATTERN = re.compile(
    rf"\bday ?({NUMBER})\b|\b(\d{{1,3}})(?:st|nd|rd|th) day"
    r"|\b(first|second|third|fourth|fifth|sixth|seventh|eighth|ninth|tenth) day"
    rf"|({NUMBER}) ?(?:일 ?차|일 ?째|번째 ?날|째 ?날|날)"
)
MONTH_NAMES = get_month_names("wide", locale="en")
WEEKDAY_PATTERNS = [
    f"{english}day|{korean}요일"
    for english, korean in zip(
        ["mon", "tues", "wednes", "thurs", "fri", "satur", "sun"], "월화수목금토일", strict=True
    )
]
DAYS_AHEAD = {"day after tomorrow|모레": 2, "tomorrow|내일": 1, "today|오늘": 0}


def find_night_counts(text: str) -> list[int]:
    return [_parse_number(match) for match in NIGHTS_PATTERN.finditer(text)]


def find_day_number(text: str) -> int | None:
    """-1 stands for the last day."""
    if re.search(r"\b(last|final) day|마지막 ?날", text):
        return -1
    match = DAY_NUMBER_PATTERN.search(text)
    return _parse_number(match) if match else None


def find_date(text: str, trip_dates: Sequence[date], today: date) -> date | None:
    """A day of the month, or a weekday, is the first such date of the trip.

    A date with its month is returned even if it is not among `trip_dates`.
    """
    for pattern, day_count in DAYS_AHEAD.items():
        if re.search(pattern, text):
            return today + timedelta(days=day_count)
    for day in (trip_dates[0] + timedelta(days=offset) for offset in range(366)):
        if str(day.day) in text and re.search(_build_date_pattern(day), text):
            return day
    for day in trip_dates:
        pattern = rf"\bthe {day.day}(st|nd|rd|th)?\b(?! day)|(?<!\d){day.day}일(?! ?[차째])"
        if re.search(pattern, text):
            return day
    upcoming = [day for day in trip_dates if day >= today]
    return next((day for day in upcoming if re.search(WEEKDAY_PATTERNS[day.weekday()], text)), None)


def _build_date_pattern(day: date) -> str:
    name = MONTH_NAMES[day.month].lower()
    month, number = rf"(?:{name}|{name[:3]}|{name[:4]})\b", rf"(?<!\d){day.day}(st|nd|rd|th)?(?!\d)"
    return rf"\b{month} {number}|{number} (of )?{month}|(?<!\d){day.month}(월 ?|/){number}"


def _parse_number(match: re.Match[str]) -> int:
    word = next(group for group in match.groups() if group)
    return NUMBERS.get(word) or int(word)
