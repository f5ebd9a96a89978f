"""Field types for imported rows: dates and numbers as people and spreadsheets spell them."""

import re
import unicodedata
from contextlib import suppress
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from functools import lru_cache
from typing import Annotated, Literal

from pydantic import BeforeValidator, ValidationInfo

TIME_SUFFIX = re.compile(r"[ T](오[전후] )?\d{1,2}:\d{2}.*$")
YEAR_FIRST_DATE = re.compile(r"(\d{4}) ?[-/.년] ?(\d{1,2}) ?[-/.월] ?(\d{1,2}) ?[.일]?")
COMPACT_DATE = re.compile(r"(\d{4})(\d{2})(\d{2})")
YEAR_LAST_DATE = re.compile(r"(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4})")
MONTH_NAME_FORMATS = ("%d %b %Y", "%d %B %Y", "%d-%b-%Y", "%b %d, %Y", "%B %d, %Y")

NUMBER_BY_DECIMAL_MARK = {
    ".": re.compile(r"[-+]?(\d+|[1-9]\d{0,2}([, ']\d{3})+)(\.\d+)?([eE][-+]?\d{1,2})?"),
    ",": re.compile(r"[-+]?(\d+|[1-9]\d{0,2}([. ']\d{3})+)(,\d+)?([eE][-+]?\d{1,2})?"),
}
WON_UNIT = re.compile(r"^(₩|￦|KRW)\s*|\s*(원|KRW)$", re.IGNORECASE)


@dataclass(frozen=True)
class ValueFormat:
    """The operator's answers for values that have two readings. None refuses such a value."""

    date_order: Literal["dmy", "mdy"] | None = None
    decimal_mark: Literal[".", ","] | None = None


@lru_cache(maxsize=4096)
def parse_date(text: str, date_order: str | None) -> date:
    """Return the calendar date that `text` spells; a time of day after it is ignored."""
    text = TIME_SUFFIX.sub("", unicodedata.normalize("NFKC", text))
    if match := YEAR_FIRST_DATE.fullmatch(text) or COMPACT_DATE.fullmatch(text):
        return date(*map(int, match.groups()))
    if match := YEAR_LAST_DATE.fullmatch(text):
        first, second, year = map(int, match.groups())
        if date_order is None and first != second and max(first, second) <= 12:
            raise ValueError("the day and month are ambiguous; pass --date-order dmy or mdy")
        is_day_first = date_order == "dmy" or (date_order is None and first > 12)
        return date(year, second, first) if is_day_first else date(year, first, second)
    for date_format in MONTH_NAME_FORMATS:
        with suppress(ValueError):
            return datetime.strptime(text, date_format).date()  # noqa: DTZ007 (date only)
    raise ValueError("expected a date with a four-digit year, such as 2027-05-09")


@lru_cache(maxsize=4096)
def parse_number(text: str, decimal_mark: str | None) -> Decimal:
    text = unicodedata.normalize("NFKC", text).replace("−", "-")
    readings = {
        Decimal(re.sub(rf"[^-+\deE{mark}]", "", text).replace(",", "."))
        for mark, pattern in NUMBER_BY_DECIMAL_MARK.items()
        if decimal_mark in (None, mark) and pattern.fullmatch(text)
    }
    if not readings:
        raise ValueError(f"expected a number without a unit, such as 1234{decimal_mark or '.'}5")
    if len(readings) > 1:
        raise ValueError("the decimal mark is ambiguous; pass --decimal-mark . or --decimal-mark ,")
    return readings.pop()


def _validate_date(text: str, info: ValidationInfo[ValueFormat]) -> date:
    return parse_date(text, info.context.date_order)


def _validate_number(text: str, info: ValidationInfo[ValueFormat]) -> Decimal:
    return parse_number(text, info.context.decimal_mark)


def _validate_won(text: str, info: ValidationInfo[ValueFormat]) -> Decimal:
    # Won has no fractions, so a separator before three digits can only group thousands.
    return _validate_number(re.sub(r"[.,](?=\d{3}(?!\d))", " ", WON_UNIT.sub("", text)), info)


CsvDate = Annotated[date, BeforeValidator(_validate_date)]
CsvDecimal = Annotated[Decimal, BeforeValidator(_validate_number)]
CsvInteger = Annotated[int, BeforeValidator(_validate_number)]
CsvWon = Annotated[int, BeforeValidator(_validate_won)]
