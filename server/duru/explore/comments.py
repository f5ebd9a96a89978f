"""Comment threads on a public trip. A thread has one level of replies."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Row

from duru.accounts.repository import get_user
from duru.core.clock import get_now
from duru.core.errors import ConflictError, ForbiddenError
from duru.explore.errors import CommentNotFoundError, TooManyRepliesError
from duru.explore.public_trips import get_visible_trip
from duru.explore.repositories import comments as repository
from duru.explore.schemas import Comment, CommentList, CommentRequest, CommentThread
from duru.explore.word_filter import check_public_text
from duru.notifications.schemas import NotificationKind
from duru.notifications.service import create_notification, erase_excerpts, mark_subject_read

PAGE_SIZE = 20
MAX_REPLY_COUNT = 100


def list_threads(trip_id: UUID, viewer_id: UUID | None, cursor: UUID | None) -> CommentList:
    get_visible_trip(trip_id, viewer_id)
    thread_ids = repository.list_thread_ids(trip_id, viewer_id, cursor, PAGE_SIZE + 1)
    return CommentList(
        threads=_load_threads(trip_id, thread_ids[:PAGE_SIZE], viewer_id),
        next_cursor=thread_ids[PAGE_SIZE - 1] if len(thread_ids) > PAGE_SIZE else None,
    )


def get_thread(trip_id: UUID, comment_id: UUID, viewer_id: UUID | None) -> CommentThread:
    """The thread that holds `comment_id`, whichever page it is on."""
    get_visible_trip(trip_id, viewer_id)
    comment = get_visible_comment(trip_id, comment_id, viewer_id)
    return _load_threads(trip_id, [comment.parent_id or comment.id], viewer_id)[0]


def get_visible_comment(trip_id: UUID, comment_id: UUID, viewer_id: UUID | None) -> Row:
    """The caller has checked that the trip is visible."""
    row = repository.find_visible_comment(trip_id, comment_id, viewer_id)
    if row is None:
        raise CommentNotFoundError(comment_id)
    return row


def create_comment(trip_id: UUID, user_id: UUID, request: CommentRequest) -> Comment:
    """A reply to a reply joins the same thread, and notifies the author of that reply."""
    trip = get_visible_trip(trip_id, user_id)
    check_public_text(text=request.text, displayName=get_user(user_id).display_name)
    parent = get_visible_comment(trip_id, request.parent_id, user_id) if request.parent_id else None
    thread_id = (parent.parent_id or parent.id) if parent else None
    is_new = repository.insert_comment(
        id=request.id,
        trip_id=trip_id,
        author_id=user_id,
        parent_id=thread_id,
        text=request.text,
        created_at=get_now(),
    )
    if thread_id and repository.count_replies(thread_id) > MAX_REPLY_COUNT:
        raise TooManyRepliesError({"parentId": f"a thread holds at most {MAX_REPLY_COUNT} replies"})
    comment = repository.find_visible_comment(trip_id, request.id, user_id)
    if comment is None or not comment.is_own:
        raise ConflictError(f"The comment id {request.id} is taken.")
    if is_new:
        _notify_of_comment(trip, comment, parent)
    return Comment.model_validate(comment)


def delete_comment(trip_id: UUID, comment_id: UUID, user_id: UUID) -> None:
    trip = get_visible_trip(trip_id, user_id)
    if user_id not in (get_visible_comment(trip_id, comment_id, user_id).author_id, trip.owner_id):
        raise ForbiddenError(f"Only its author or the trip's owner deletes comment {comment_id}.")
    erase_comment(comment_id)


def erase_comment(comment_id: UUID) -> None:
    repository.erase_comments(id=comment_id)
    erase_excerpts(comment_id)


def _notify_of_comment(trip: Row, comment: Row, parent: Row | None) -> None:
    kind_by_recipient: dict[UUID, NotificationKind] = {trip.owner_id: "comment"}
    if parent:
        kind_by_recipient[parent.author_id] = "reply"
        mark_subject_read(comment.author_id, parent.id)
    for recipient_id, kind in kind_by_recipient.items():
        create_notification(
            kind,
            user_id=recipient_id,
            actor_id=comment.author_id,
            trip_id=trip.id,
            trip_title=trip.title,
            subject_id=comment.id,
            text=comment.text,
        )


def _load_threads(
    trip_id: UUID, thread_ids: Sequence[UUID], viewer_id: UUID | None
) -> list[CommentThread]:
    threads = {id_: CommentThread(id=id_, comment=None, replies=[]) for id_ in thread_ids}
    for row in repository.list_thread_comments(trip_id, thread_ids, viewer_id):
        comment = Comment.model_validate(row)
        if comment.parent_id:
            threads[comment.parent_id].replies.append(comment)
        else:
            threads[comment.id].comment = comment
    return list(threads.values())
