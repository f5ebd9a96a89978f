"""Takes a pending AI call to ready or failed, exactly once."""

from datetime import timedelta
from uuid import UUID

import structlog

from duru.accounts.sessions import get_user_room
from duru.assistant import repository
from duru.assistant.drafting.generator import DraftOptions, draft_itinerary
from duru.assistant.language_model import Turn, ask_language_model
from duru.assistant.matching.replies import answer_question
from duru.assistant.models import AiCallRow
from duru.assistant.schemas import AssistantQuestion, AssistantReply, DraftContent, DraftRequest
from duru.assistant.tools.context import ToolContext
from duru.assistant.wording import Wording
from duru.billing.usage import refund_ai_call
from duru.catalog.service import get_catalog
from duru.core.clock import get_now, get_today
from duru.core.database import db
from duru.core.jobs import VISIBILITY_TIMEOUT_SECONDS
from duru.core.schemas import ApiModel
from duru.core.settings import get_settings
from duru.core.sockets import emit_event
from duru.trip_details.service import build_trip_detail
from duru.trips.access import get_trip

CALL_FINISHED_EVENT = "aiCallFinished"
# Leaves time for the broker to redeliver the job of a killed worker.
PENDING_TIMEOUT = timedelta(seconds=VISIBILITY_TIMEOUT_SECONDS + 60)
HISTORY_TURN_COUNT = 6

logger = structlog.get_logger()


def complete_call(call_id: UUID) -> None:
    """Safe to repeat: a call that is deleted or no longer pending is left alone."""
    row = repository.find_call(call_id)
    if row is None or row.status != "pending":
        return
    try:
        result = _compute_draft(row) if row.kind == "draft" else _compute_reply(row)
    except Exception:
        logger.exception("ai_call_failed", call_id=str(call_id))
        db.session.rollback()
        result = None
    # Computing holds no lock, so the call may have timed out or been deleted meanwhile.
    row = repository.lock_call(call_id)
    if row and row.status == "pending":
        _finish_call(row, result)


def fail_overdue_calls(user_id: UUID) -> None:
    """Fail the calls whose job was lost."""
    for row in repository.lock_pending_calls(user_id, get_now() - PENDING_TIMEOUT):
        _finish_call(row, None)


def _compute_draft(row: AiCallRow) -> DraftContent:
    request = DraftRequest.model_validate(row.request)
    trip = build_trip_detail(get_trip(row.trip_id, row.user_id, "edit"), row.user_id)
    base_days = []
    if request.base_draft_id:
        base_row = repository.find_call(request.base_draft_id)
        base_days = DraftContent.model_validate(base_row and base_row.result).days
    options = DraftOptions(request, request.language or "en", row.id.int, request.date, base_days)
    return DraftContent(days=draft_itinerary(get_catalog(), trip, options))


def _compute_reply(row: AiCallRow) -> AssistantReply:
    question = AssistantQuestion.model_validate(row.request)
    trip = get_trip(row.trip_id, row.user_id)
    detail = build_trip_detail(trip, row.user_id)
    wording = Wording(question.language or "en")
    context = ToolContext(get_catalog(), trip, detail, wording, get_today())
    earlier_rows = repository.list_calls(
        row.user_id, row.trip_id, "chat", HISTORY_TURN_COUNT, "ready"
    )
    history = [
        Turn(earlier.request["text"], AssistantReply.model_validate(earlier.result).text)
        for earlier in reversed(earlier_rows)
    ]
    if get_settings().llm_base_url:
        return ask_language_model(context, history, question.text)
    return answer_question(context, question.text, [turn.question for turn in history])


def _finish_call(row: AiCallRow, result: ApiModel | None) -> None:
    row.status = "ready" if result else "failed"
    row.result = result.model_dump(mode="json") if result else None
    if result is None:
        refund_ai_call(row.user_id, row.created_at)
    elif row.kind == "draft":
        repository.delete_finished_calls(row.user_id, row.trip_id, "draft", row.created_at)
    payload: dict[str, object] = {"tripId": str(row.trip_id), "callId": str(row.id)}
    emit_event(CALL_FINISHED_EVENT, payload, get_user_room(row.user_id))
