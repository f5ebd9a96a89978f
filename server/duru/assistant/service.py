"""Starts and reads AI calls. A call is private to the user who made it."""

import re
from uuid import UUID, uuid4

from duru.accounts.repository import lock_user
from duru.assistant import repository
from duru.assistant.completion import fail_overdue_calls
from duru.assistant.models import AiCallRow, CallKind
from duru.assistant.schemas import (
    AssistantExchange,
    AssistantHistory,
    AssistantQuestion,
    DraftRequest,
    ItineraryDraft,
    LatestItineraryDraft,
)
from duru.assistant.tasks import run_ai_call, send_answer_report
from duru.billing.usage import reserve_ai_call
from duru.core.clock import get_now
from duru.core.errors import ConflictError, InvalidInputError, NotFoundError
from duru.core.jobs import enqueue_job
from duru.core.schemas import Language
from duru.itinerary.days import get_dates_by_day
from duru.routing.service import get_schedule
from duru.trips.access import get_trip

PAGE_SIZE = 20
HANGUL_PATTERN = re.compile("[가-힣]")


def request_draft(user_id: UUID, language: Language, request: DraftRequest) -> ItineraryDraft:
    trip = get_trip(request.trip_id, user_id, "edit")
    dates = get_dates_by_day(trip, get_schedule(trip.stops, trip.start_date)).values()
    if request.date and request.date not in dates:
        raise InvalidInputError({"date": f"the trip has no stop on {request.date}"})
    if request.base_draft_id:
        base_row = _get_own_call(request.base_draft_id, user_id, "draft")
        if base_row.trip_id != trip.id or base_row.status != "ready":
            raise InvalidInputError({"baseDraftId": "expected a ready draft of this trip"})
    request = request.model_copy(update={"language": request.language or language})
    row = AiCallRow(id=uuid4(), trip_id=trip.id, user_id=user_id, kind="draft")
    _start_call(row, request)
    return _build_draft(row)


def get_draft(call_id: UUID, user_id: UUID) -> ItineraryDraft:
    return _build_draft(_get_own_call(call_id, user_id, "draft"))


def get_latest_draft(trip_id: UUID, user_id: UUID) -> LatestItineraryDraft:
    get_trip(trip_id, user_id)
    rows = repository.list_calls(user_id, trip_id, "draft", 1, "ready")
    return LatestItineraryDraft(draft=_build_draft(rows[0]) if rows else None)


def ask_question(user_id: UUID, question: AssistantQuestion) -> AssistantExchange:
    get_trip(question.trip_id, user_id)
    # Serialises two sends of one id, which would otherwise both insert it.
    lock_user(user_id)
    fail_overdue_calls(user_id)
    call_id = question.id or uuid4()
    row = repository.lock_call(call_id)
    if row and (row.user_id, row.trip_id, row.kind) != (user_id, question.trip_id, "chat"):
        raise ConflictError(f"The id {call_id} belongs to another call.")
    if row is None or row.status == "failed":
        row = row or AiCallRow(id=call_id, trip_id=question.trip_id, user_id=user_id, kind="chat")
        language = question.language or ("ko" if HANGUL_PATTERN.search(question.text) else "en")
        _start_call(row, question.model_copy(update={"language": language}))
    return _build_exchange(row)


def get_exchange(call_id: UUID, user_id: UUID) -> AssistantExchange:
    return _build_exchange(_get_own_call(call_id, user_id, "chat"))


def report_exchange(call_id: UUID, user_id: UUID) -> None:
    if _get_own_call(call_id, user_id, "chat").status != "ready":
        raise NotFoundError(f"Call {call_id} has no answer.")
    enqueue_job(send_answer_report.s(str(call_id)))


def list_exchanges(trip_id: UUID, user_id: UUID, cursor: UUID | None) -> AssistantHistory:
    get_trip(trip_id, user_id)
    fail_overdue_calls(user_id)
    before = _get_own_call(cursor, user_id, "chat") if cursor else None
    rows = repository.list_calls(user_id, trip_id, "chat", PAGE_SIZE + 1, before=before)
    return AssistantHistory(
        exchanges=[_build_exchange(row) for row in rows[:PAGE_SIZE]],
        next_cursor=rows[PAGE_SIZE - 1].id if len(rows) > PAGE_SIZE else None,
    )


def clear_exchanges(trip_id: UUID, user_id: UUID) -> None:
    get_trip(trip_id, user_id)
    repository.delete_finished_calls(user_id, trip_id, "chat", get_now())


def _start_call(row: AiCallRow, request: DraftRequest | AssistantQuestion) -> None:
    reserve_ai_call(row.user_id)
    row.created_at, row.status, row.request = get_now(), "pending", request.model_dump(mode="json")
    repository.add_call(row)
    enqueue_job(run_ai_call.s(str(row.id)))


def _get_own_call(call_id: UUID, user_id: UUID, kind: CallKind) -> AiCallRow:
    fail_overdue_calls(user_id)
    row = repository.find_call(call_id)
    if row is None or (row.user_id, row.kind) != (user_id, kind):
        raise NotFoundError(f"The caller has no {kind} call with id {call_id}.")
    get_trip(row.trip_id, user_id)
    return row


def _build_draft(row: AiCallRow) -> ItineraryDraft:
    content = row.result or {"days": []}
    return ItineraryDraft.model_validate(
        row.request | content | {"id": row.id, "status": row.status}
    )


def _build_exchange(row: AiCallRow) -> AssistantExchange:
    fields = {"id": row.id, "createdAt": row.created_at, "status": row.status, "reply": row.result}
    return AssistantExchange.model_validate(row.request | fields)
