from flask import Response, request
from pydantic import ValidationError

from duru.accounts.authentication import get_current_user
from duru.chat import messages, planners
from duru.chat.schemas import (
    ChatMessage,
    ChatMessagePath,
    ChatPage,
    ChatPageQuery,
    FileMessageForm,
    MarkChatReadRequest,
    PlannerInbox,
    PlannerInboxQuery,
    TextMessageRequest,
)
from duru.core.error_handlers import handle_validation_error
from duru.core.http import create_blueprint, make_empty_response, make_json_response
from duru.core.rate_limits import limiter
from duru.core.settings import get_settings
from duru.core.uploads import FILE_RESPONSE, accept_upload, make_file_response
from duru.trips.schemas import TripPath

MESSAGES_PATH = "/trips/<tripId>/messages"
PLANNER_REQUEST_RATE_LIMIT = "20/hour"
MESSAGE_REQUEST_BODY = {
    "required": True,
    "content": {
        "application/json": {"schema": TextMessageRequest.model_json_schema()},
        "multipart/form-data": {"schema": FileMessageForm.model_json_schema()},
    },
}

blueprint = create_blueprint("chat", __name__)


@blueprint.post("/trips/<tripId>/planner", responses={204: None})
@limiter.limit(PLANNER_REQUEST_RATE_LIMIT, key_func=lambda: str(get_current_user().id))
def request_planner(path: TripPath) -> Response:
    planners.request_planner(path.trip_id, get_current_user().id)
    return make_empty_response()


@blueprint.get("/planner/inbox", responses={200: PlannerInbox})
def get_planner_inbox(query: PlannerInboxQuery) -> Response:
    return make_json_response(planners.get_inbox(get_current_user(), query.cursor))


@blueprint.get(MESSAGES_PATH, responses={200: ChatPage})
def list_messages(path: TripPath, query: ChatPageQuery) -> Response:
    return make_json_response(messages.get_page(path.trip_id, get_current_user().id, query.cursor))


@blueprint.post(MESSAGES_PATH, request_body=MESSAGE_REQUEST_BODY, responses={201: ChatMessage})
@accept_upload
@limiter.limit(
    lambda: get_settings().message_rate_limit, key_func=lambda: str(get_current_user().id)
)
def send_message(path: TripPath) -> Response:
    """Sends text or a file. A repeated `id` returns the message that was stored first."""
    try:
        content = _parse_message_content()
    except ValidationError as error:
        return handle_validation_error(error)
    if isinstance(content, FileMessageForm):
        message = messages.send_file(path.trip_id, get_current_user().id, content)
    else:
        message = messages.send_text(path.trip_id, get_current_user().id, content)
    return make_json_response(message, 201)


@blueprint.post(f"{MESSAGES_PATH}/read", responses={204: None})
def mark_messages_read(path: TripPath, body: MarkChatReadRequest) -> Response:
    messages.mark_read(path.trip_id, get_current_user().id, body.sequence)
    return make_empty_response()


@blueprint.get(f"{MESSAGES_PATH}/<messageId>/attachment", responses={200: FILE_RESPONSE})
def download_attachment(path: ChatMessagePath) -> Response:
    key, attachment = messages.get_attachment(path.trip_id, get_current_user().id, path.message_id)
    return make_file_response(key, attachment.name, attachment.media_type)


@blueprint.get(f"{MESSAGES_PATH}/<messageId>/thumbnail", responses={200: FILE_RESPONSE})
def download_thumbnail(path: ChatMessagePath) -> Response:
    key = messages.get_thumbnail_key(path.trip_id, get_current_user().id, path.message_id)
    return make_file_response(key, "thumbnail.jpg", "image/jpeg")


def _parse_message_content() -> TextMessageRequest | FileMessageForm:
    """flask-openapi validates one media type per operation, and this one takes two."""
    if request.mimetype == "multipart/form-data":
        return FileMessageForm.model_validate(request.form.to_dict() | request.files.to_dict())
    # `accept_upload` raised the limit for files only.
    request.max_content_length = None
    return TextMessageRequest.model_validate(request.get_json(silent=True))
