"""Takes a pending render to ready or failed, exactly once."""

import re
from uuid import UUID

import structlog

from duru.core.clock import get_now
from duru.core.database import db
from duru.core.schemas import Language
from duru.core.storage import delete_files, save_file
from duru.core.translations import translate_text
from duru.guidebook import repository
from duru.guidebook.document import render_html
from duru.guidebook.models import GuidebookRow
from duru.guidebook.pdf import Pdf, render_pdf
from duru.trips.access import emit_to_members
from duru.trips.content import Trip
from duru.trips.repository import find_trip, lock_trip

GUIDEBOOK_CHANGED_EVENT = "guidebookChanged"
# At 4 bytes a character, the name stays within the 255 bytes of a phone's file system.
MAX_NAME_TITLE_LENGTH = 50

logger = structlog.get_logger()


def complete_render(render_id: UUID) -> None:
    """Safe to repeat: a render that is deleted, replaced or no longer pending is left alone."""
    row = repository.find_pending_guidebook(render_id)
    trip = find_trip(row.trip_id) if row else None
    if row is None or trip is None:
        return
    try:
        pdf = render_pdf(render_html(trip, row.language))
    except Exception:
        logger.exception("guidebook_failed", trip_id=str(trip.id))
        db.session.rollback()
        pdf = None
    # Rendering holds no lock, so the trip may have been deleted meanwhile.
    lock_trip(trip.id)
    if row := repository.find_pending_guidebook(render_id):
        if pdf:
            _store_pdf(row, trip, pdf)
        row.status = "ready" if pdf else "failed"
        emit_to_members(trip, GUIDEBOOK_CHANGED_EVENT, {"tripId": str(trip.id)})


def _store_pdf(row: GuidebookRow, trip: Trip, pdf: Pdf) -> None:
    if row.storage_key:
        delete_files([row.storage_key])
    row.storage_key = save_file(pdf.content)
    row.file_id = row.render_id
    row.file_name = _build_file_name(trip.title, row.language)
    row.trip_version = trip.version
    row.rendered_at = get_now()
    row.page_count = pdf.page_count
    row.size_bytes = len(pdf.content)


def _build_file_name(title: str, language: Language) -> str:
    """Keeps only letters and digits, so that the name is safe in a header, a path and a URI."""
    words = " ".join(re.findall(r"\w+", title))[:MAX_NAME_TITLE_LENGTH]
    return translate_text("guidebook", language, "fileName", title=words.strip()).strip()
