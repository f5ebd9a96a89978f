from flask import Response

from duru.accounts.authentication import get_current_user
from duru.assistant import service
from duru.assistant.schemas import (
    AiCallPath,
    AssistantExchange,
    AssistantHistory,
    AssistantHistoryQuery,
    AssistantQuestion,
    DraftRequest,
    ItineraryDraft,
    LatestItineraryDraft,
)
from duru.core.http import create_blueprint, make_empty_response, make_json_response
from duru.core.rate_limits import limiter
from duru.trips.schemas import TripPath

blueprint = create_blueprint("assistant", __name__)


@blueprint.post("/ai/itinerary", responses={202: ItineraryDraft})
def request_draft(body: DraftRequest) -> Response:
    """Start a draft of every day, or of one date. It does not change the trip."""
    user = get_current_user()
    return make_json_response(service.request_draft(user.id, user.language, body), 202)


@blueprint.get("/ai/itinerary/<callId>", responses={200: ItineraryDraft})
def get_draft(path: AiCallPath) -> Response:
    return make_json_response(service.get_draft(path.call_id, get_current_user().id))


@blueprint.get("/trips/<tripId>/itinerary-draft", responses={200: LatestItineraryDraft})
def get_latest_draft(path: TripPath) -> Response:
    """The caller's newest ready draft of the trip."""
    return make_json_response(service.get_latest_draft(path.trip_id, get_current_user().id))


@blueprint.post("/chat", responses={202: AssistantExchange})
def ask_question(body: AssistantQuestion) -> Response:
    return make_json_response(service.ask_question(get_current_user().id, body), 202)


@blueprint.get("/chat/<callId>", responses={200: AssistantExchange})
def get_exchange(path: AiCallPath) -> Response:
    return make_json_response(service.get_exchange(path.call_id, get_current_user().id))


@blueprint.post("/chat/<callId>/report", responses={204: None})
@limiter.limit("10/day", key_func=lambda: str(get_current_user().id))
def report_exchange(path: AiCallPath) -> Response:
    """Mail the question and its answer to the operator."""
    service.report_exchange(path.call_id, get_current_user().id)
    return make_empty_response()


@blueprint.get("/trips/<tripId>/assistant-chat", responses={200: AssistantHistory})
def list_exchanges(path: TripPath, query: AssistantHistoryQuery) -> Response:
    """The caller's own conversation about the trip."""
    history = service.list_exchanges(path.trip_id, get_current_user().id, query.cursor)
    return make_json_response(history)


@blueprint.delete("/trips/<tripId>/assistant-chat", responses={204: None})
def clear_exchanges(path: TripPath) -> Response:
    service.clear_exchanges(path.trip_id, get_current_user().id)
    return make_empty_response()
