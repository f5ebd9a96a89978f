"""Dates, durations, prices and names as the app writes them."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from unicodedata import east_asian_width

from babel.dates import get_day_names, get_month_names
from babel.numbers import format_currency

from duru.bookings.schemas import Segment
from duru.bookings.titles import get_city_name, get_segment_title
from duru.catalog.place import WEEKDAYS, Weekday
from duru.catalog.presenters import get_country_name
from duru.catalog.snapshot import Catalog
from duru.core.schemas import Language, LocalizedText
from duru.core.translations import translate_text
from duru.itinerary.schemas import OwnPlace


@dataclass(frozen=True)
class Formatter:
    catalog: Catalog
    language: Language

    def translate(self, key: str, **values: object) -> str:
        return translate_text("guidebook", self.language, key, **values)

    def get_text(self, text: LocalizedText) -> str:
        return getattr(text, self.language)

    def get_name(self, record: OwnPlace) -> str:
        """`record` is anything with a `name`, and perhaps a `name_ko`."""
        return (self.language == "ko" and getattr(record, "name_ko", None)) or record.name

    def get_city_name(self, city_id: str) -> str:
        return get_city_name(self.catalog, city_id, self.language)

    def get_country_name(self, country: str) -> str:
        return self.get_text(get_country_name(country))

    def get_segment_title(self, segment: Segment) -> str:
        return get_segment_title(self.catalog, segment, self.language)

    def get_display_width(self, text: str) -> int:
        """In Latin letters. A Hangul syllable or an emoji counts as two."""
        return sum(2 if east_asian_width(character) == "W" else 1 for character in text)

    def format_count(self, key: str, count: int) -> str:
        return self.translate(f"{key}One" if count == 1 else key, count=count)

    def format_date(self, day: date, pattern_key: str = "dayMonth") -> str:
        return self.translate(
            pattern_key,
            day=day.day,
            month=get_month_names("abbreviated", locale=self.language)[day.month],
            year=day.year,
            weekday=self.format_weekday(WEEKDAYS[day.weekday()]),
        )

    def format_dates(self, start: date, end: date, pattern_key: str = "dayMonth") -> str:
        if start == end:
            return self.format_date(start, pattern_key)
        short_key = "dayMonth" if start.year == end.year else pattern_key
        if (start.year, start.month) == (end.year, end.month):
            short_key = "dayOfMonth"
        # Korean states the shared year and month first, English last.
        keys = (pattern_key, short_key) if self.language == "ko" else (short_key, pattern_key)
        start_text, end_text = map(self.format_date, (start, end), keys)
        return self.translate("range", start=start_text, end=end_text)

    def format_weekday(self, weekday: Weekday) -> str:
        return get_day_names("abbreviated", locale=self.language)[WEEKDAYS.index(weekday)]

    def format_duration(self, total_minutes: int) -> str:
        hours, minutes = divmod(total_minutes, 60)
        key = "hoursMinutes" if hours and minutes else "hours" if hours else "minutes"
        return self.translate(key, hours=hours, minutes=minutes)

    def format_distance(self, meters: int) -> str:
        if meters < 1000:
            return self.translate("meters", meters=round(meters, -1))
        return self.translate("kilometers", kilometers=meters / 1000)

    def format_won(self, amount: int | Decimal) -> str:
        return self.translate("won", amount=round(amount, 2))

    def format_money(self, amount: Decimal, currency: str) -> str:
        if currency == "KRW":
            return self.format_won(round(amount))
        return format_currency(amount, currency, "¤¤ #,##0.00", locale="en")
