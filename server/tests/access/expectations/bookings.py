from io import BytesIO
from uuid import uuid4

from tests.access.expectation import Expectation, allow_editors, allow_members
from tests.fixtures.bookings import PDF_CONTENT, put_ticket_file


def build_segment_request(scenario):
    segment = scenario.get_fixture("create_segment")(scenario.owner, scenario.trip)
    return {"path": {"segmentId": segment["id"]}, "json": segment | {"baseSnapshot": segment}}


def build_upload_request(scenario):
    path = {"segmentId": scenario.trip["segments"][0]["id"], "fileId": uuid4()}
    return {"path": path, "data": {"file": (BytesIO(PDF_CONTENT), "ticket.pdf")}}


def build_file_request(scenario):
    segment = scenario.trip["segments"][0]
    file = put_ticket_file(scenario.owner, scenario.trip, segment).json
    return {"path": {"segmentId": segment["id"], "fileId": file["id"]}, "buffered": True}


def build_checklist_request(_):
    return {"path": {"itemId": uuid4()}, "json": {"text": "Buy an eSIM"}}


SEGMENT_PATH = "/trips/{tripId}/segments/{segmentId}"
FILE_PATH = SEGMENT_PATH + "/files/{fileId}"
CHECKLIST_ITEM_PATH = "/trips/{tripId}/checklist-items/{itemId}"

EXPECTATIONS = {
    f"PUT {SEGMENT_PATH}": Expectation(allow_editors(), build_segment_request),
    f"DELETE {SEGMENT_PATH}": Expectation(allow_editors(204), build_segment_request),
    f"PUT {FILE_PATH}": Expectation(allow_editors(), build_upload_request),
    f"GET {FILE_PATH}": Expectation(allow_members(), build_file_request),
    f"DELETE {FILE_PATH}": Expectation(allow_editors(204), build_file_request),
    f"PUT {CHECKLIST_ITEM_PATH}": Expectation(allow_editors(204), build_checklist_request),
    f"DELETE {CHECKLIST_ITEM_PATH}": Expectation(allow_editors(204), build_checklist_request),
    "GET /trips/{tripId}/calendar.ics": Expectation(allow_members()),
}
