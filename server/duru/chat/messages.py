"""Sends and lists the messages of a consultation trip, and tracks what is read."""

from uuid import UUID

from sqlalchemy import Row

from duru.accounts.sessions import get_user_room
from duru.chat import repository
from duru.chat.errors import NoPlannerAssignedError, TooManyAttachmentsError
from duru.chat.planners import has_planner
from duru.chat.presenters import build_message
from duru.chat.schemas import (
    ChatAttachment,
    ChatMessage,
    ChatPage,
    FileMessageForm,
    TextMessageRequest,
)
from duru.core.errors import ConflictError, NotFoundError
from duru.core.photos import encode_thumbnail
from duru.core.sockets import emit_event
from duru.core.uploads import Upload, prepare_upload, store_upload
from duru.notifications.service import create_notification, mark_trip_notifications_read
from duru.trips import repository as trip_repository
from duru.trips.access import get_trip
from duru.trips.content import Trip
from duru.trips.permissions import RIGHTS_BY_ROLE

MESSAGE_EVENT = "chatMessage"
READ_EVENT = "chatRead"
PAGE_SIZE = 50
MAX_ATTACHMENT_COUNT = 300


def send_text(trip_id: UUID, sender_id: UUID, request: TextMessageRequest) -> ChatMessage:
    """Repeating the call with the same `request.id` returns the first message."""
    trip = _lock_chat(trip_id, sender_id)
    sent_message = _find_sent_message(trip_id, sender_id, request.id)
    return sent_message or _add_message(trip, sender_id, request.id, text=request.text)


def send_file(trip_id: UUID, sender_id: UUID, form: FileMessageForm) -> ChatMessage:
    """Repeating the call with the same `form.id` returns the first message."""
    get_trip(trip_id, sender_id, "chat")
    upload = prepare_upload(form)
    thumbnail = _create_thumbnail(upload)
    trip = _lock_chat(trip_id, sender_id)
    if sent_message := _find_sent_message(trip_id, sender_id, form.id):
        return sent_message
    if repository.count_attachments(trip_id) >= MAX_ATTACHMENT_COUNT:
        raise TooManyAttachmentsError({"file": f"a chat holds {MAX_ATTACHMENT_COUNT} files"})
    attachment = ChatAttachment(
        name=upload.name,
        media_type=upload.media_type,
        size_bytes=len(upload.content),
        width=upload.width,
        height=upload.height,
    )
    return _add_message(
        trip,
        sender_id,
        form.id,
        attachment=attachment.model_dump(),
        storage_key=store_upload(upload),
        thumbnail_key=store_upload(thumbnail) if thumbnail else None,
    )


def get_page(trip_id: UUID, user_id: UUID, cursor: int | None) -> ChatPage:
    get_trip(trip_id, user_id, "chat")
    rows = repository.list_messages(trip_id, cursor, PAGE_SIZE + 1)
    return ChatPage(
        messages=[build_message(row) for row in rows[:PAGE_SIZE]],
        unread_count=repository.count_unread(trip_id, user_id),
        next_cursor=rows[PAGE_SIZE - 1].sequence if len(rows) > PAGE_SIZE else None,
    )


def mark_read(trip_id: UUID, user_id: UUID, sequence: int) -> None:
    """`user_id` has seen the messages up to and including `sequence`."""
    _lock_chat(trip_id, user_id)
    repository.advance_read_marker(trip_id, user_id, sequence)
    if repository.count_unread(trip_id, user_id) == 0:
        mark_trip_notifications_read(user_id, trip_id, {"plannerMessage"})
    emit_event(READ_EVENT, {"tripId": str(trip_id), "sequence": sequence}, get_user_room(user_id))


def get_attachment(trip_id: UUID, user_id: UUID, message_id: UUID) -> tuple[str, ChatAttachment]:
    """Return the storage key and the description of the message's file."""
    row = _get_message_row(trip_id, user_id, message_id)
    if row.storage_key is None:
        raise NotFoundError(f"Message {message_id} has no attachment.")
    return row.storage_key, ChatAttachment.model_validate(row.attachment)


def get_thumbnail_key(trip_id: UUID, user_id: UUID, message_id: UUID) -> str:
    row = _get_message_row(trip_id, user_id, message_id)
    if row.thumbnail_key is None:
        raise NotFoundError(f"Message {message_id} has no photo.")
    return row.thumbnail_key


def _lock_chat(trip_id: UUID, user_id: UUID) -> Trip:
    trip_repository.lock_trip(trip_id)
    return get_trip(trip_id, user_id, "chat")


def _get_message_row(trip_id: UUID, user_id: UUID, message_id: UUID) -> Row:
    get_trip(trip_id, user_id, "chat")
    row = repository.find_message(trip_id, message_id)
    if row is None:
        raise NotFoundError(f"Trip {trip_id} has no message {message_id}.")
    return row


def _find_sent_message(trip_id: UUID, sender_id: UUID, message_id: UUID) -> ChatMessage | None:
    row = repository.find_message(trip_id, message_id)
    if row and row.sender_id != sender_id:
        raise ConflictError(f"The id {message_id} belongs to another sender's message.")
    return build_message(row) if row else None


def _create_thumbnail(upload: Upload) -> Upload | None:
    if upload.width is None:
        return None
    return Upload(upload.name, "image/jpeg", encode_thumbnail(upload.content))


def _add_message(trip: Trip, sender_id: UUID, message_id: UUID, **content: object) -> ChatMessage:
    if not has_planner(trip):
        raise NoPlannerAssignedError(f"Trip {trip.id} has no planner.")
    role = "planner" if trip.find_role(sender_id) == "planner" else "user"
    row = repository.insert_message(
        trip_id=trip.id, id=message_id, sender_id=sender_id, role=role, **content
    )
    message = build_message(row)
    _publish_message(trip, message)
    return message


def _publish_message(trip: Trip, message: ChatMessage) -> None:
    """Every participant gets the event. Only the other side, planner or travellers, is notified."""
    participants = [member for member in trip.members if "chat" in RIGHTS_BY_ROLE[member.role]]
    payload = message.model_dump(mode="json")
    for member in participants:
        emit_event(MESSAGE_EVENT, payload, get_user_room(member.user_id))
        if (member.role == "planner") != (message.role == "planner"):
            create_notification(
                "plannerMessage",
                user_id=member.user_id,
                actor_id=message.sender_id,
                trip_id=trip.id,
                trip_title=trip.title,
                subject_id=message.id,
                text=message.text,
            )
