"""What is stored about a trip's bookings, as plain data."""

from dataclasses import dataclass
from uuid import UUID

from duru.bookings.schemas import ChecklistItemContent, SegmentContent, TicketFile
from duru.core.schemas import ApiModel


class SegmentRecord(ApiModel):
    id: UUID
    content: SegmentContent
    is_derived: bool
    stop_id: UUID | None = None
    day_offset: int = 0
    paid_krw: int | None = None


class TicketFileRecord(TicketFile):
    segment_id: UUID


class ChecklistItemRecord(ChecklistItemContent):
    id: UUID


@dataclass(frozen=True)
class QuoteChoice:
    """The offers chosen in the trip's newest ready quote."""

    quote_id: UUID
    flight_id: str
    stay_ids: tuple[str, ...]


class BookingRecords(ApiModel):
    segments: list[SegmentRecord]
    files: list[TicketFileRecord]
    checklist_items: list[ChecklistItemRecord]
    quote_choice: QuoteChoice | None
