from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import AwareDatetime, Field, StringConstraints

from duru.core.schemas import ApiModel, UserText
from duru.core.uploads import UploadForm
from duru.trips.schemas import TripPath

MAX_MESSAGE_LENGTH = 2000

SenderRole = Literal["user", "planner"]
SequenceNumber = Annotated[int, Field(ge=0, lt=2**53)]


class ChatMessagePath(TripPath):
    message_id: UUID


class ChatPageQuery(ApiModel):
    cursor: SequenceNumber | None = None


class PlannerInboxQuery(ApiModel):
    cursor: AwareDatetime | None = None


class TextMessageRequest(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    text: Annotated[UserText, StringConstraints(min_length=1, max_length=MAX_MESSAGE_LENGTH)]


class FileMessageForm(UploadForm):
    id: UUID = Field(default_factory=uuid4)


class MarkChatReadRequest(ApiModel):
    sequence: SequenceNumber


class ChatAttachment(ApiModel):
    name: str
    media_type: str
    size_bytes: int
    # In pixels; null unless the file is a photo.
    width: int | None
    height: int | None


class ChatMessage(ApiModel):
    id: UUID
    trip_id: UUID
    # Orders the messages of a trip. It has gaps.
    sequence: int
    sender_id: UUID
    sender_name: str
    role: SenderRole
    # Empty in a message with an attachment.
    text: str
    attachment: ChatAttachment | None
    attachment_url: str | None
    # A small copy of a photo.
    thumbnail_url: str | None
    sent_at: datetime


class ChatPage(ApiModel):
    # Newest first.
    messages: list[ChatMessage]
    unread_count: int
    next_cursor: int | None


class Consultation(ApiModel):
    trip_id: UUID
    trip_title: str
    owner_name: str
    start_date: date
    days: int
    unread_count: int
    last_message: ChatMessage | None
    # The time of the last message, or of the assignment if that is later.
    active_at: datetime


class PlannerInbox(ApiModel):
    # Most recently active first.
    consultations: list[Consultation]
    unread_count: int
    next_cursor: datetime | None
