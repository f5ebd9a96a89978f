"""Adds, finds and removes the files of a segment."""

from uuid import UUID

from duru.bookings import repository
from duru.bookings.errors import TooManyFilesError
from duru.bookings.models import TicketFileRow
from duru.bookings.schemas import SegmentContent, TicketFile, TicketFilePath
from duru.bookings.service import find_segment, store_segment
from duru.core.errors import NotFoundError
from duru.core.uploads import UploadForm, prepare_upload, store_upload
from duru.trips.access import change_trip, get_trip

MAX_SEGMENT_FILE_COUNT = 12
MAX_TRIP_FILE_COUNT = 200


def add_file(path: TicketFilePath, user_id: UUID, form: UploadForm) -> TicketFile:
    """Repeating the call with the same `path.file_id` keeps the first file."""
    get_trip(path.trip_id, user_id, "edit")
    upload = prepare_upload(form)
    with change_trip(path.trip_id, user_id, "edit") as trip:
        if row := repository.find_file(trip.id, path.segment_id, path.file_id):
            return TicketFile.model_validate(row)
        records = repository.get_records(trip.id)
        segment = find_segment(trip, path.segment_id, records)
        if segment is None:
            raise NotFoundError(f"Trip {trip.id} has no segment {path.segment_id}.")
        if (
            len(segment.files) >= MAX_SEGMENT_FILE_COUNT
            or len(records.files) >= MAX_TRIP_FILE_COUNT
        ):
            limits = f"{MAX_SEGMENT_FILE_COUNT} a segment and {MAX_TRIP_FILE_COUNT} a trip"
            raise TooManyFilesError({"file": f"the limits are {limits}"})
        # A derived segment has no row until its first edit.
        store_segment(trip, segment.id, SegmentContent.model_validate(vars(segment)), records)
        row = TicketFileRow(
            trip_id=trip.id,
            segment_id=segment.id,
            id=path.file_id,
            uploader_id=user_id,
            storage_key=store_upload(upload),
            name=upload.name,
            media_type=upload.media_type,
            size_bytes=len(upload.content),
        )
        repository.add_file(row)
        return TicketFile.model_validate(row)


def get_file(path: TicketFilePath, user_id: UUID) -> TicketFileRow:
    get_trip(path.trip_id, user_id)
    row = repository.find_file(path.trip_id, path.segment_id, path.file_id)
    if row is None:
        raise NotFoundError(f"Segment {path.segment_id} has no file {path.file_id}.")
    return row


def delete_file(path: TicketFilePath, user_id: UUID) -> None:
    with change_trip(path.trip_id, user_id, "edit"):
        if row := repository.find_file(path.trip_id, path.segment_id, path.file_id):
            repository.delete_file(row)
