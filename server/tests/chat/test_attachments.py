from io import BytesIO
from urllib.parse import quote
from uuid import uuid4

import pytest
from PIL import Image

from duru.chat import messages
from duru.core.uploads import MAX_UPLOAD_BYTES
from tests.fixtures.bookings import PDF_CONTENT
from tests.fixtures.chat import get_chat_page, send_file, send_text
from tests.fixtures.uploads import encode_rotated_photo

pytestmark = pytest.mark.usefixtures("planner")


def download_photo(member, url):
    return Image.open(BytesIO(member.client.get(url, buffered=True).data), formats=["JPEG"])


def test_file_keeps_its_korean_name(user, planner, trip):
    message = send_file(user, trip, name="항공권.pdf").json

    response = planner.client.get(message["attachmentUrl"], buffered=True)

    assert (message["attachment"]["name"], response.data) == ("항공권.pdf", PDF_CONTENT)
    assert quote("항공권.pdf") in response.headers["Content-Disposition"]


@pytest.mark.parametrize("url_field", ["attachmentUrl", "thumbnailUrl"])
def test_heic_photo_is_upright_and_has_no_location(user, planner, trip, url_field):
    message = send_file(user, trip, encode_rotated_photo("HEIF"), "IMG_0001.HEIC").json

    photo = download_photo(planner, message[url_field])

    assert (photo.size, dict(photo.getexif())) == ((20, 40), {})


def test_thumbnail_of_a_large_transparent_photo_is_small_and_white(user, trip):
    output = BytesIO()
    Image.new("RGBA", (2880, 1440)).save(output, "PNG")

    thumbnail = download_photo(user, send_file(user, trip, output.getvalue()).json["thumbnailUrl"])

    assert (thumbnail.size, thumbnail.getpixel((0, 0))) == ((720, 360), (255, 255, 255))


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (PDF_CONTENT.ljust(MAX_UPLOAD_BYTES + 1), "file_too_large"),
        (b"", "unsupported_file"),
        (b"MZ\x90\x00", "unsupported_file"),
    ],
    ids=["oversized", "empty", "mislabelled"],
)
def test_refused_upload_leaves_nothing(user, trip, list_new_files, content, expected_code):
    response = send_file(user, trip, content, "photo.jpg")
    response.request.input_stream.close()

    assert (response.status_code, response.json["code"]) == (422, expected_code)
    assert (list_new_files(), get_chat_page(user, trip)["messages"]) == (set(), [])


def test_form_without_a_file_is_refused(user, trip):
    response = user.client.post(
        f"/trips/{trip['id']}/messages", data={"file": "text"}, content_type="multipart/form-data"
    )

    assert list(response.json["fields"]) == ["file"]


def test_upload_without_a_planner_leaves_no_file(user, create_trip, list_new_files):
    response = send_file(user, create_trip(user), encode_rotated_photo("JPEG"))

    assert (response.json["code"], list_new_files()) == ("no_planner_assigned", set())


def test_repeated_upload_stores_one_file(user, trip, list_new_files):
    message_id = str(uuid4())

    first_message, second_message = (send_file(user, trip, id=message_id).json for _ in range(2))

    assert (first_message, len(list_new_files())) == (second_message, 1)


def test_attachment_past_the_limit_is_refused(user, trip, monkeypatch):
    monkeypatch.setattr(messages, "MAX_ATTACHMENT_COUNT", 1)
    send_text(user, trip)

    assert [send_file(user, trip).status_code for _ in range(2)] == [201, 422]


def test_attachment_is_not_served_through_another_trip(user, trip, create_user, create_trip):
    message = send_file(user, trip).json
    stranger = create_user()
    url = message["attachmentUrl"].replace(trip["id"], create_trip(stranger)["id"])

    assert stranger.client.get(url).status_code == 404


@pytest.mark.parametrize("path", ["/trips/{tripId}", "/me"])
def test_owners_deletion_removes_everyones_files(user, planner, trip, list_new_files, path):
    send_file(planner, trip, encode_rotated_photo("JPEG"))
    assert len(list_new_files()) == 2

    user.client.delete(path.format(tripId=trip["id"]))

    assert list_new_files() == set()


def test_planners_account_deletion_removes_their_files(planner, trip, list_new_files):
    send_file(planner, trip)

    planner.client.delete("/me")

    assert list_new_files() == set()
