from uuid import UUID

from flask import Response

from duru.accounts.authentication import find_current_user, get_current_user
from duru.core.http import allow_guests, create_blueprint, make_empty_response, make_json_response
from duru.core.rate_limits import limiter
from duru.explore import comments, moderation, public_trips, publishing
from duru.explore.schemas import (
    BlockList,
    BlockPath,
    Comment,
    CommentList,
    CommentListQuery,
    CommentPath,
    CommentRequest,
    CommentThread,
    ContentReference,
    CopyPublicTripRequest,
    Feed,
    FeedQuery,
    PublicationPreview,
    PublicTrip,
    ReportQueue,
    ReportRequest,
    ResolutionRequest,
    VisibilityRequest,
)
from duru.trip_details.schemas import TripDetail
from duru.trip_details.service import get_trip_detail
from duru.trips.schemas import EditHeader, TripPath

blueprint = create_blueprint("explore", __name__)

limit_user_posts = limiter.limit("30/minute;300/day", key_func=lambda: str(get_current_user().id))


@blueprint.get("/explore", responses={200: Feed})
@allow_guests
def get_feed(query: FeedQuery) -> Response:
    return make_json_response(public_trips.get_feed(query, _find_viewer_id()))


@blueprint.get("/explore/<tripId>", responses={200: PublicTrip})
@allow_guests
def get_public_trip(path: TripPath) -> Response:
    return make_json_response(public_trips.get_public_trip(path.trip_id, _find_viewer_id()))


@blueprint.post("/explore/<tripId>/copies", responses={201: TripDetail})
def copy_public_trip(path: TripPath, header: EditHeader, body: CopyPublicTripRequest) -> Response:
    edit = header.get_edit()
    public_trips.copy_public_trip(edit, path.trip_id, body)
    return make_json_response(get_trip_detail(body.id, edit.user_id), 201)


@blueprint.get("/trips/<tripId>/publication", responses={200: PublicationPreview})
def get_publication_preview(path: TripPath) -> Response:
    return make_json_response(publishing.get_preview(path.trip_id, get_current_user().id))


@blueprint.put("/trips/<tripId>/visibility", responses={204: None})
def set_visibility(path: TripPath, body: VisibilityRequest) -> Response:
    publishing.set_visibility(path.trip_id, get_current_user().id, body)
    return make_empty_response()


@blueprint.put("/trips/<tripId>/like", responses={204: None})
@limit_user_posts
def like_trip(path: TripPath) -> Response:
    public_trips.like_trip(path.trip_id, get_current_user().id)
    return make_empty_response()


@blueprint.delete("/trips/<tripId>/like", responses={204: None})
def unlike_trip(path: TripPath) -> Response:
    public_trips.unlike_trip(path.trip_id, get_current_user().id)
    return make_empty_response()


@blueprint.get("/trips/<tripId>/comments", responses={200: CommentList})
@allow_guests
def list_comments(path: TripPath, query: CommentListQuery) -> Response:
    return make_json_response(comments.list_threads(path.trip_id, _find_viewer_id(), query.cursor))


@blueprint.post("/trips/<tripId>/comments", responses={201: Comment})
@limit_user_posts
def create_comment(path: TripPath, body: CommentRequest) -> Response:
    comment = comments.create_comment(path.trip_id, get_current_user().id, body)
    return make_json_response(comment, 201)


@blueprint.get("/trips/<tripId>/comments/<commentId>", responses={200: CommentThread})
@allow_guests
def get_comment_thread(path: CommentPath) -> Response:
    return make_json_response(comments.get_thread(path.trip_id, path.comment_id, _find_viewer_id()))


@blueprint.delete("/trips/<tripId>/comments/<commentId>", responses={204: None})
def delete_comment(path: CommentPath) -> Response:
    comments.delete_comment(path.trip_id, path.comment_id, get_current_user().id)
    return make_empty_response()


@blueprint.get("/blocks", responses={200: BlockList})
def list_blocks() -> Response:
    return make_json_response(moderation.list_blocks(get_current_user().id))


@blueprint.post("/blocks", responses={204: None})
def block_author(body: ContentReference) -> Response:
    moderation.block_author(get_current_user().id, body)
    return make_empty_response()


@blueprint.delete("/blocks/<userId>", responses={204: None})
def unblock_user(path: BlockPath) -> Response:
    moderation.unblock_user(get_current_user().id, path.user_id)
    return make_empty_response()


@blueprint.post("/reports", responses={204: None})
@limit_user_posts
def report_content(body: ReportRequest) -> Response:
    moderation.report_content(get_current_user().id, body)
    return make_empty_response()


@blueprint.get("/reports", responses={200: ReportQueue})
def get_report_queue() -> Response:
    return make_json_response(moderation.get_report_queue(get_current_user()))


@blueprint.post("/reports/resolutions", responses={204: None})
def resolve_reports(body: ResolutionRequest) -> Response:
    moderation.resolve_reports(get_current_user(), body)
    return make_empty_response()


def _find_viewer_id() -> UUID | None:
    user = find_current_user()
    return user.id if user else None
