"""Blocks, reports and the staff queue."""

from uuid import UUID

from duru.accounts.user import CurrentUser
from duru.core.errors import ForbiddenError, InvalidInputError, NotFoundError
from duru.core.jobs import enqueue_job
from duru.explore.comments import erase_comment, get_visible_comment
from duru.explore.errors import TooManyBlocksError
from duru.explore.public_trips import get_visible_trip
from duru.explore.publishing import remove_publication
from duru.explore.repositories import blocks, reports
from duru.explore.schemas import (
    BlockedUser,
    BlockList,
    ContentReference,
    ReportedContent,
    ReportQueue,
    ReportRequest,
    ResolutionRequest,
)
from duru.explore.tasks import send_report_notice
from duru.notifications.service import delete_actor_notifications

MAX_BLOCK_COUNT = 1000
QUEUE_SIZE = 50


def block_author(user_id: UUID, content: ContentReference) -> None:
    """Takes content instead of a user id, because public responses hold no user ids."""
    author_id = _get_other_author_id(user_id, content)
    if len(blocks.list_blocked_users(user_id)) >= MAX_BLOCK_COUNT:
        raise TooManyBlocksError({"blocks": f"an account blocks at most {MAX_BLOCK_COUNT} users"})
    blocks.insert_block(user_id, author_id)
    delete_actor_notifications(user_id, author_id, ["like", "comment", "reply"])


def unblock_user(user_id: UUID, blocked_id: UUID) -> None:
    blocks.delete_block(user_id, blocked_id)


def list_blocks(user_id: UUID) -> BlockList:
    rows = blocks.list_blocked_users(user_id)
    return BlockList(users=[BlockedUser.model_validate(row) for row in rows])


def report_content(user_id: UUID, request: ReportRequest) -> None:
    _get_other_author_id(user_id, request)
    if reports.insert_report(user_id, request):
        enqueue_job(send_report_notice.s(request.reason))


def get_report_queue(user: CurrentUser) -> ReportQueue:
    _require_staff(user)
    rows = reports.list_reported_content(QUEUE_SIZE)
    return ReportQueue(items=[ReportedContent.model_validate(row) for row in rows])


def resolve_reports(user: CurrentUser, request: ResolutionRequest) -> None:
    """Close every open report of the content. Content without one cannot be removed."""
    _require_staff(user)
    if not reports.resolve_reports(request):
        raise NotFoundError("The content has no open report.")
    if request.resolution == "dismissed":
        return
    if request.comment_id:
        erase_comment(request.comment_id)
    else:
        remove_publication(request.trip_id)


def _get_other_author_id(user_id: UUID, content: ContentReference) -> UUID:
    author_id = get_visible_trip(content.trip_id, user_id).owner_id
    if content.comment_id:
        author_id = get_visible_comment(content.trip_id, content.comment_id, user_id).author_id
    if author_id == user_id:
        field_name = "commentId" if content.comment_id else "tripId"
        raise InvalidInputError({field_name: "the caller is the author of this content"})
    return author_id


def _require_staff(user: CurrentUser) -> None:
    if not user.is_planner:
        raise ForbiddenError("The report queue requires the planner role.")
