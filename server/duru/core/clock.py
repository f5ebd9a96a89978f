"""The current time. Trips start at Incheon, so "today" is the date in Seoul."""

from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

SEOUL = ZoneInfo("Asia/Seoul")


def get_now() -> datetime:
    return datetime.now(UTC)


def get_today(zone: ZoneInfo = SEOUL) -> date:
    return datetime.now(zone).date()
