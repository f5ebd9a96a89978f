"""Requests and reads a trip's guidebooks."""

from datetime import timedelta
from uuid import UUID, uuid4

from duru.billing.entitlements import has_pack, require_pack
from duru.core.clock import get_now
from duru.core.errors import NotFoundError
from duru.core.jobs import TASK_TIME_LIMIT_SECONDS, VISIBILITY_TIMEOUT_SECONDS, enqueue_job
from duru.core.rate_limits import limiter
from duru.core.schemas import Language
from duru.guidebook import repository
from duru.guidebook.errors import GuidebookFailedError
from duru.guidebook.limits import check_size
from duru.guidebook.models import GuidebookRow
from duru.guidebook.schemas import Guidebook, GuidebookFile, GuidebookStatus
from duru.guidebook.tasks import render_guidebook
from duru.trip_details.service import build_trip_detail
from duru.trips.access import get_trip
from duru.trips.content import Trip
from duru.trips.repository import lock_trip

RENDER_RATE_LIMIT = "30/hour"
# Leaves time for the broker to redeliver the job of a killed worker, and for it to run.
PENDING_TIMEOUT = timedelta(seconds=VISIBILITY_TIMEOUT_SECONDS + TASK_TIME_LIMIT_SECONDS)


def list_guidebooks(trip_id: UUID, user_id: UUID) -> list[Guidebook]:
    get_trip(trip_id, user_id)
    return [_build_guidebook(row) for row in repository.list_guidebooks(trip_id)]


def request_guidebook(trip_id: UUID, user_id: UUID, language: Language) -> Guidebook:
    """Start a render, unless one is pending or the file is current."""
    lock_trip(trip_id)
    trip = get_trip(trip_id, user_id)
    row = repository.find_guidebook(trip_id, language)
    if row is None or not (_get_status(row) == "pending" or row.trip_version == trip.version):
        row = _start_render(trip, user_id, language, row)
    return _build_guidebook(row)


def get_or_request_guidebook(trip_id: UUID, user_id: UUID, language: Language) -> Guidebook:
    """As `request_guidebook`, but it reports a failed render instead of repeating it.

    A caller without the pack gets an outdated file as it is.
    """
    lock_trip(trip_id)
    get_trip(trip_id, user_id)
    row = repository.find_guidebook(trip_id, language)
    if row and row.storage_key and not has_pack(user_id, "self"):
        return _build_guidebook(row).model_copy(update={"status": "ready"})
    if row and _get_status(row) == "failed":
        raise GuidebookFailedError(f"The render failed. POST /trips/{trip_id}/guidebooks retries.")
    return request_guidebook(trip_id, user_id, language)


def get_stored_file(trip_id: UUID, user_id: UUID, file_id: UUID) -> tuple[str, str]:
    """The storage key and the name of the file."""
    get_trip(trip_id, user_id)
    for row in repository.list_guidebooks(trip_id):
        if row.file_id == file_id and row.storage_key and row.file_name:
            return row.storage_key, row.file_name
    raise NotFoundError(f"Trip {trip_id} has no guidebook file {file_id}.")


def _start_render(
    trip: Trip, user_id: UUID, language: Language, row: GuidebookRow | None
) -> GuidebookRow:
    require_pack(user_id, "self")
    check_size(build_trip_detail(trip, user_id))
    with limiter.limit(RENDER_RATE_LIMIT, key_func=lambda: str(user_id), scope="guidebook"):
        row = row or GuidebookRow(trip_id=trip.id, language=language)
        row.render_id, row.requested_at, row.status = uuid4(), get_now(), "pending"
        repository.add_guidebook(row)
        enqueue_job(render_guidebook.s(str(row.render_id)))
    return row


def _get_status(row: GuidebookRow) -> GuidebookStatus:
    is_job_lost = row.status == "pending" and get_now() - row.requested_at > PENDING_TIMEOUT
    return "failed" if is_job_lost else row.status


def _build_guidebook(row: GuidebookRow) -> Guidebook:
    file = None
    if row.storage_key:
        file = GuidebookFile.model_validate(
            {
                "id": row.file_id,
                "name": row.file_name,
                "trip_version": row.trip_version,
                "rendered_at": row.rendered_at,
                "page_count": row.page_count,
                "size_bytes": row.size_bytes,
            }
        )
    return Guidebook(language=row.language, status=_get_status(row), file=file)
