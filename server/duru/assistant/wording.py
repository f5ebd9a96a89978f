"""The assistant's sentences, from `templates/assistant.yaml`."""

from dataclasses import dataclass
from datetime import date

from babel.dates import format_date

from duru.catalog.city import City
from duru.catalog.place import Place
from duru.core.schemas import Language, LocalizedText
from duru.core.translations import translate_text
from duru.itinerary.schemas import OwnDayPlace


@dataclass(frozen=True)
class Wording:
    language: Language

    def translate(self, key: str, /, **values: object) -> str:
        """A city, place, date or localized text among `values` is written in the language."""
        texts = {name: self.format_value(value) for name, value in values.items()}
        return translate_text("assistant", self.language, key, **texts)

    def format_value(self, value: object) -> str:
        if isinstance(value, City | Place):
            return (self.language == "ko" and value.name_ko) or value.name
        if isinstance(value, OwnDayPlace):
            return value.name
        if isinstance(value, LocalizedText):
            return getattr(value, self.language)
        if isinstance(value, date):
            return format_date(value, self.translate("datePattern"), locale=self.language)
        return str(value)

    def format_duration(self, total_minutes: int) -> str:
        hours, minutes = divmod(total_minutes, 60)
        key = "hoursMinutes" if hours and minutes else "hours" if hours else "minutes"
        return self.translate(key, hours=hours, minutes=minutes)

    def format_nights(self, count: int) -> str:
        return self.translate("oneNight" if count == 1 else "nights", count=count)

    def format_won(self, amount: int) -> str:
        return self.translate("won", amount=f"{amount:,}")


def join_lines(heading: str, bullets: list[str], *closing_lines: str) -> str:
    return "\n".join([heading, *(f"• {bullet}" for bullet in bullets), *closing_lines])
