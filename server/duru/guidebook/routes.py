from uuid import UUID

from flask import Response

from duru.accounts.authentication import get_current_user
from duru.core.http import create_blueprint, make_json_response
from duru.core.uploads import make_file_response
from duru.guidebook import service
from duru.guidebook.schemas import Guidebook, GuidebookFilePath, GuidebookList, GuidebookQuery
from duru.trips.schemas import TripPath

PDF_MEDIA_TYPE = "application/pdf"
PDF_RESPONSE = {"content": {PDF_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}}

blueprint = create_blueprint("guidebook", __name__)


@blueprint.get("/trips/<tripId>/guidebook.pdf", responses={200: PDF_RESPONSE, 202: Guidebook})
def get_guidebook_pdf(path: TripPath, query: GuidebookQuery) -> Response:
    """Starts a render if the trip has changed. Poll until the answer is the file."""
    user = get_current_user()
    language = query.language or user.language
    guidebook = service.get_or_request_guidebook(path.trip_id, user.id, language)
    if guidebook.status == "ready" and guidebook.file:
        return _make_pdf_response(path.trip_id, guidebook.file.id)
    return make_json_response(guidebook, 202)


@blueprint.get("/trips/<tripId>/guidebooks", responses={200: GuidebookList})
def list_guidebooks(path: TripPath) -> Response:
    guidebooks = service.list_guidebooks(path.trip_id, get_current_user().id)
    return make_json_response(GuidebookList(guidebooks=guidebooks))


@blueprint.post("/trips/<tripId>/guidebooks", responses={202: Guidebook})
def request_guidebook(path: TripPath, query: GuidebookQuery) -> Response:
    user = get_current_user()
    guidebook = service.request_guidebook(path.trip_id, user.id, query.language or user.language)
    return make_json_response(guidebook, 202)


@blueprint.get("/trips/<tripId>/guidebooks/<fileId>", responses={200: PDF_RESPONSE})
def get_guidebook_file(path: GuidebookFilePath) -> Response:
    return _make_pdf_response(path.trip_id, path.file_id)


def _make_pdf_response(trip_id: UUID, file_id: UUID) -> Response:
    storage_key, name = service.get_stored_file(trip_id, get_current_user().id, file_id)
    return make_file_response(storage_key, name, PDF_MEDIA_TYPE)
