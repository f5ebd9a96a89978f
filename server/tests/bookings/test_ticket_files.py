import unicodedata
from io import BytesIO
from urllib.parse import quote
from uuid import uuid4

import pytest
from PIL import Image

from duru.bookings import repository
from duru.core.errors import ConflictError
from duru.core.uploads import MAX_UPLOAD_BYTES
from tests.fixtures.bookings import PDF_CONTENT, list_segments, put_ticket_file
from tests.fixtures.uploads import encode_rotated_photo


@pytest.fixture
def flight(trip):
    return trip["segments"][0]


def download_file(member, trip, segment, file):
    path = f"/trips/{trip['id']}/segments/{segment['id']}/files/{file['id']}"
    return member.client.get(path, buffered=True)


def test_companion_downloads_a_file_under_its_korean_name(user, editor, trip, flight):
    file = put_ticket_file(user, trip, flight, name="항공권.pdf").json

    response = download_file(editor, trip, flight, file)

    assert response.data == PDF_CONTENT
    assert quote("항공권.pdf") in response.headers["Content-Disposition"]


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        (unicodedata.normalize("NFD", "항공권.pdf"), "항공권.pdf"),
        ("../../etc/ticket.exe", "ticket.pdf"),
        ('a"\r\nb.pdf', "a_b.pdf"),
        ("..", "file.pdf"),
    ],
)
def test_name_is_cleaned_and_takes_the_extension_of_the_content(user, trip, flight, name, expected):
    assert put_ticket_file(user, trip, flight, name=name).json["name"] == expected


@pytest.mark.parametrize("image_format", ["HEIF", "JPEG", "PNG"])
def test_photo_is_upright_and_has_no_location(user, trip, flight, image_format):
    file = put_ticket_file(user, trip, flight, encode_rotated_photo(image_format)).json

    photo = Image.open(
        BytesIO(download_file(user, trip, flight, file).data), formats=["JPEG", "PNG"]
    )

    assert (photo.size, dict(photo.getexif())) == ((20, 40), {})


@pytest.mark.parametrize(
    "content",
    [b"", b"<html><script></script>", b"PK\x03\x04", encode_rotated_photo("JPEG")[:-20]],
    ids=["empty", "html", "zip", "truncated"],
)
def test_unsupported_content_is_refused(user, trip, flight, content):
    assert put_ticket_file(user, trip, flight, content).json["code"] == "unsupported_file"


def test_photo_past_the_pixel_limit_is_refused(user, trip, flight):
    output = BytesIO()
    Image.new("1", (10_000, 5_001)).save(output, "PNG")

    assert put_ticket_file(user, trip, flight, output.getvalue()).json["code"] == "photo_too_large"


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 200), (1, 422), (10**6, 422)])
def test_size_limit_is_exact(user, trip, flight, excess_bytes, expected_status):
    content = PDF_CONTENT.ljust(MAX_UPLOAD_BYTES + excess_bytes)

    response = put_ticket_file(user, trip, flight, content)
    response.request.input_stream.close()

    assert response.status_code == expected_status


def test_repeated_upload_adds_one_file(user, trip, flight):
    file_id = uuid4()
    for _ in range(2):
        put_ticket_file(user, trip, flight, file_id=file_id)

    assert len(list_segments(user, trip)[0]["files"]) == 1


def test_failed_request_leaves_no_file(user, trip, flight, list_new_files, monkeypatch):
    def refuse_row(_row):
        raise ConflictError("Refused.")

    monkeypatch.setattr(repository, "add_file", refuse_row)

    assert put_ticket_file(user, trip, flight).status_code == 409
    assert list_new_files() == set()


@pytest.mark.parametrize(
    "path",
    [
        "/trips/{trip}/segments/{segment}/files/{file}",
        "/trips/{trip}/segments/{segment}",
        "/trips/{trip}",
        "/me",
    ],
)
def test_deletion_removes_the_stored_file(user, trip, flight, list_new_files, path):
    file = put_ticket_file(user, trip, flight).json
    assert len(list_new_files()) == 1

    user.client.delete(path.format(trip=trip["id"], segment=flight["id"], file=file["id"]))

    assert list_new_files() == set()
