"""A feed cursor holds the sort key of the last trip, so it stays valid if that trip is deleted."""

from datetime import UTC, datetime, timedelta
from typing import NamedTuple
from uuid import UUID

# The digit counts keep the values within PostgreSQL's integer and Python's datetime.
CURSOR_PATTERN = r"^[0-9]{1,9}_[0-9]{1,16}_[0-9a-f]{32}$"
EPOCH = datetime.fromtimestamp(0, UTC)
MICROSECOND = timedelta(microseconds=1)


class FeedPosition(NamedTuple):
    like_count: int
    published_at: datetime
    trip_id: UUID


def format_cursor(position: FeedPosition) -> str:
    microseconds = (position.published_at - EPOCH) // MICROSECOND
    return f"{position.like_count}_{microseconds}_{position.trip_id.hex}"


def parse_cursor(cursor: str) -> FeedPosition:
    like_count, microseconds, trip_id = cursor.split("_")
    return FeedPosition(int(like_count), EPOCH + int(microseconds) * MICROSECOND, UUID(trip_id))
