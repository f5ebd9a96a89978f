from datetime import date, datetime
from decimal import Decimal
from typing import Annotated, Literal
from urllib.parse import urlsplit
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from duru.core.schemas import ApiModel, LocalizedText, Slug, UserText
from duru.core.trip_limits import TravelDate
from duru.itinerary.schemas import MAX_NOTE_LENGTH, LocalTime, OwnPlace
from duru.trips.content import MAX_TITLE_LENGTH
from duru.trips.schemas import EmptySnapshot, TripPath

SegmentType = Literal["flight", "train", "bus", "ferry", "stay", "tour", "ticket"]
SegmentStatus = Literal["todo", "booked"]
ChecklistKind = Literal["passport", "ukEta", "etias", "currencies", "plugs", "own"]


def check_web_url(url: str) -> str:
    parts = urlsplit(url)
    if parts.scheme not in ("http", "https") or not parts.hostname:
        raise ValueError("expected an http or https address")
    return url


ShortText = Annotated[UserText, StringConstraints(max_length=MAX_TITLE_LENGTH)]
WebUrl = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=2000, pattern=r"^[^\s\x00-\x1f]+$"),
    AfterValidator(check_web_url),
]


class SegmentPath(TripPath):
    segment_id: UUID


class TicketFilePath(SegmentPath):
    file_id: UUID


class ChecklistItemPath(TripPath):
    item_id: UUID


class PricePaid(ApiModel):
    amount: Decimal = Field(ge=0, lt=10**9, decimal_places=2)
    currency: Annotated[str, StringConstraints(pattern=r"^[A-Z]{3}$")]


class SegmentFlag(ApiModel):
    """How the route no longer matches. For `dateChanged`, the dates are the route's."""

    reason: Literal["dateChanged", "notInRoute"]
    start_date: date | None = None
    end_date: date | None = None


class SegmentContent(ApiModel):
    """What an editor can change. It is stored as JSON, so a field added later needs a default."""

    type: SegmentType
    # When empty, the app names the segment after its cities.
    title: ShortText = ""
    # A catalog city or "incheon". A stay, tour or ticket is in `from_city_id` and has no other.
    from_city_id: Slug
    to_city_id: Slug | None = None
    # Each end is a local date and time in its own city. A stay's are its check-in and check-out.
    start_date: TravelDate
    start_time: LocalTime | None = None
    end_date: TravelDate | None = None
    end_time: LocalTime | None = None
    status: SegmentStatus = "todo"
    # Not needed, such as a night at a friend's: no alert, and not counted.
    is_skipped: bool = False
    alert_on: bool = True
    url: WebUrl | None = None
    # The airline and flight number, or the operator and seat.
    carrier: ShortText = ""
    reference: ShortText = ""
    price_paid: PricePaid | None = None
    note: Annotated[UserText, StringConstraints(max_length=MAX_NOTE_LENGTH)] = ""
    # The guide place of a tour or ticket.
    place_id: Annotated[UserText, StringConstraints(min_length=1, max_length=200)] | None = None
    # Where a stay or a meeting point is; `name` holds its address.
    location: OwnPlace | None = None
    dismissed_flag: SegmentFlag | None = None


class SaveSegmentRequest(SegmentContent):
    base_snapshot: SegmentContent | EmptySnapshot | None = None


class TicketFile(ApiModel):
    id: UUID
    name: str
    media_type: str
    size_bytes: int


class Segment(SegmentContent):
    id: UUID
    # True when the route asks for it. Such a segment is skipped instead of deleted.
    is_derived: bool
    # The stop that it is in or leaves from; for the way from Incheon, the first stop.
    stop_id: UUID | None
    start_timezone: str
    end_timezone: str
    # Midnight while `start_time` is unknown.
    depart_at: datetime
    duration_minutes: int | None
    book_by: date
    sales_open_on: date | None = None
    # The airline of the chosen quote, or the operator of the main ride.
    operator_name: LocalizedText | None = None
    # The outbound flight carries the price of the round trip.
    quoted_krw: int | None = None
    # At the rate of the day on which the price was entered.
    paid_krw: int | None = None
    flag: SegmentFlag | None = None
    files: tuple[TicketFile, ...] = ()


class SavedSegment(Segment):
    version: int
    has_conflict: bool


class ChecklistItemContent(ApiModel):
    # Empty for an item that the route asks for.
    text: ShortText = ""
    is_done: bool = False


class SaveChecklistItemRequest(ChecklistItemContent):
    # Null creates or replaces.
    base_snapshot: ChecklistItemContent | None = None


class ChecklistItem(ChecklistItemContent):
    id: UUID
    kind: ChecklistKind
    # The day until which a passport must be valid, or on which ETIAS starts if that is known.
    due_date: date | None = None
    # Currency codes or plug types.
    codes: tuple[str, ...] = ()
    url: str | None = None
