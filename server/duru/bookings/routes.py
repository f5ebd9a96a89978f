from io import BytesIO

from flask import Response, send_file

from duru.accounts.authentication import get_current_user
from duru.bookings import checklist_edits, repository, service, ticket_files
from duru.bookings.calendar import build_calendar
from duru.bookings.reading import get_bookings
from duru.bookings.schemas import (
    ChecklistItemPath,
    SaveChecklistItemRequest,
    SavedSegment,
    SaveSegmentRequest,
    SegmentPath,
    TicketFile,
    TicketFilePath,
)
from duru.catalog.service import get_catalog
from duru.core.http import (
    create_blueprint,
    get_request_language,
    make_empty_response,
    make_json_response,
)
from duru.core.uploads import FILE_RESPONSE, UploadForm, accept_upload, make_file_response
from duru.itinerary.service import list_day_items
from duru.routing.service import get_schedule
from duru.trips.access import get_trip
from duru.trips.schemas import EditHeader, TripPath

SEGMENT_PATH = "/trips/<tripId>/segments/<segmentId>"
FILE_PATH = f"{SEGMENT_PATH}/files/<fileId>"
CHECKLIST_ITEM_PATH = "/trips/<tripId>/checklist-items/<itemId>"

blueprint = create_blueprint("bookings", __name__)


@blueprint.put(SEGMENT_PATH, responses={200: SavedSegment, 204: None})
def save_segment(path: SegmentPath, header: EditHeader, body: SaveSegmentRequest) -> Response:
    """204 answers the replay of an edit whose segment has since been deleted."""
    edit = header.get_edit()
    has_conflict = service.save_segment(edit, path.trip_id, path.segment_id, body)
    trip = get_trip(path.trip_id, edit.user_id)
    segment = service.find_segment(trip, path.segment_id, repository.get_records(trip.id))
    if segment is None:
        return make_empty_response()
    return make_json_response(
        SavedSegment(**dict(segment), version=trip.version, has_conflict=has_conflict)
    )


@blueprint.delete(SEGMENT_PATH, responses={204: None})
def delete_segment(path: SegmentPath, header: EditHeader) -> Response:
    service.delete_segment(header.get_edit(), path.trip_id, path.segment_id)
    return make_empty_response()


@blueprint.put(FILE_PATH, responses={200: TicketFile})
@accept_upload
def add_ticket_file(path: TicketFilePath, form: UploadForm) -> Response:
    return make_json_response(ticket_files.add_file(path, get_current_user().id, form))


@blueprint.get(FILE_PATH, responses={200: FILE_RESPONSE})
def download_ticket_file(path: TicketFilePath) -> Response:
    row = ticket_files.get_file(path, get_current_user().id)
    return make_file_response(row.storage_key, row.name, row.media_type)


@blueprint.delete(FILE_PATH, responses={204: None})
def delete_ticket_file(path: TicketFilePath) -> Response:
    ticket_files.delete_file(path, get_current_user().id)
    return make_empty_response()


@blueprint.put(CHECKLIST_ITEM_PATH, responses={204: None})
def save_checklist_item(
    path: ChecklistItemPath, header: EditHeader, body: SaveChecklistItemRequest
) -> Response:
    checklist_edits.save_item(header.get_edit(), path.trip_id, path.item_id, body)
    return make_empty_response()


@blueprint.delete(CHECKLIST_ITEM_PATH, responses={204: None})
def delete_checklist_item(path: ChecklistItemPath, header: EditHeader) -> Response:
    checklist_edits.delete_item(header.get_edit(), path.trip_id, path.item_id)
    return make_empty_response()


@blueprint.get("/trips/<tripId>/calendar.ics", responses={200: FILE_RESPONSE})
def export_calendar(path: TripPath) -> Response:
    """In the language of `Accept-Language`."""
    trip = get_trip(path.trip_id, get_current_user().id)
    schedule = get_schedule(trip.stops, trip.start_date)
    segments, day_items = get_bookings(trip, schedule).segments, list_day_items(trip, schedule)
    content = build_calendar(get_catalog(), trip, segments, day_items, get_request_language())
    return send_file(BytesIO(content), "text/calendar", download_name="duru.ics")
