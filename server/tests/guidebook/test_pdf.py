"""Real renders, read back with Poppler."""

import re
import subprocess
from http.server import BaseHTTPRequestHandler, HTTPServer
from io import BytesIO
from threading import Thread
from xml.etree.ElementTree import fromstring

import pytest
from fontTools.ttLib import TTFont
from PIL import Image

from duru.catalog.images.posters import render_poster
from duru.guidebook.gradients import flatten_gradients
from duru.guidebook.images import get_poster_url
from duru.guidebook.pdf import ASSETS_DIRECTORY, render_pdf
from tests.fixtures.trips import build_stop

MIXED_TEXT = "체스키크룸로프 Český Krumlov, Łódź, Αθήνα, ₩"
SEGMENT_TYPES = ("flight", "train", "bus", "ferry", "stay", "tour", "ticket")


def run_poppler(content, *arguments):
    return subprocess.run(arguments, input=content, capture_output=True, check=True).stdout


def extract_pages(content):
    return run_poppler(content, "pdftotext", "-layout", "-", "-").decode().split("\f")


@pytest.fixture
def download_pdf(user, grant_pack):
    grant_pack(user)

    def download_pdf(trip, language="en"):
        path = f"/trips/{trip['id']}/guidebook.pdf?language={language}"
        assert user.client.get(path).status_code == 202
        return user.client.get(path, buffered=True).data

    return download_pdf


@pytest.fixture
def short_trip(create_trip, user):
    return create_trip(user, days=3, stops=[build_stop("paris", 1)])


def test_mixed_scripts_extract_intact(user, short_trip, create_day_item, download_pdf):
    create_day_item(user, short_trip, note=MIXED_TEXT)

    assert MIXED_TEXT in "".join(extract_pages(download_pdf(short_trip, "ko")))


def test_korean_breaks_only_between_words(user, short_trip, create_day_item, download_pdf):
    create_day_item(user, short_trip, note="오디오가이드를 30분에 " * 20)

    words = "".join(extract_pages(download_pdf(short_trip, "ko"))).split()

    assert (words.count("오디오가이드를"), words.count("30분에")) == (20, 20)


def test_korean_word_longer_than_a_line_prints_whole(
    user, short_trip, create_day_item, download_pdf
):
    create_day_item(user, short_trip, note="뷁" * 200)

    assert "".join(extract_pages(download_pdf(short_trip, "ko"))).count("뷁") == 200


def test_korean_title_stays_on_one_line_of_the_cover(user, create_trip, download_pdf):
    trip = create_trip(user, title="우리의 첫 유럽 여행", days=3, stops=[build_stop("paris", 1)])

    assert "우리의 첫 유럽 여행" in extract_pages(download_pdf(trip, "ko"))[0]


@pytest.mark.parametrize("weight", ["Regular", "SemiBold"])
def test_text_font_has_every_glyph_of_the_catalog_names(catalog, weight):
    names = [city.name + city.name_ko + city.local_name for city in catalog.cities.values()]
    with TTFont(ASSETS_DIRECTORY / "fonts" / f"Pretendard-{weight}.otf") as font:
        characters = set(map(chr, font.getBestCmap()))

    assert set(MIXED_TEXT + "".join(names)) - characters == set()


def test_long_day_prints_in_order_under_a_repeated_heading(
    user, short_trip, create_day_item, download_pdf
):
    names = [f"Place {number:02}" for number in range(25)]
    for index, name in enumerate(names):
        place = {"name": name, "lat": 48.85 + index / 1000, "lng": 2.35}
        create_day_item(user, short_trip, ownPlace=place)

    pages = [page for page in extract_pages(download_pdf(short_trip)) if "Place " in page]

    assert len(pages) > 1
    assert all("Day 1 ·" in page for page in pages)
    assert sorted(names, key="".join(pages).index) == names


def test_bookings_of_all_types_print_in_departure_order(
    user, short_trip, create_segment, download_pdf
):
    for hour, segment_type in reversed(list(enumerate(SEGMENT_TYPES, 10))):
        to_city_id = None if segment_type in ("stay", "tour", "ticket") else "rome"
        fields = {"toCityId": to_city_id, "startTime": f"{hour}:00", "note": f"My {segment_type}"}
        create_segment(user, short_trip, type=segment_type, **fields)

    text = "".join(extract_pages(download_pdf(short_trip)))

    assert tuple(sorted(SEGMENT_TYPES, key=lambda name: text.index(f"My {name}"))) == SEGMENT_TYPES


def test_longest_note_prints_to_its_end(user, short_trip, create_day_item, download_pdf):
    create_day_item(user, short_trip, note="Line\n" * 150 + "w" * 4000 + " The end")

    text = "".join(extract_pages(download_pdf(short_trip)))

    assert text.count("Line") == 150
    assert "The end" in text


def test_trip_of_45_days_and_16_stops_prints_every_day(user, create_trip, download_pdf):
    stops = [
        ("london", 4), ("paris", 4), ("amsterdam", 3), ("berlin", 3), ("prague", 3), ("munich", 2),
        ("hallstatt", 0), ("vienna", 3), ("budapest", 3), ("munich", 1), ("lucerne", 2),
        ("interlaken", 3), ("milan", 2), ("venice", 2), ("florence", 3), ("rome", 5),
    ]  # fmt: skip
    trip = create_trip(user, days=45, stops=[build_stop(*stop) for stop in stops])

    text = "".join(extract_pages(download_pdf(trip)))

    assert [number for number in range(1, 46) if f"Day {number} ·" not in text] == []


def test_contents_of_two_pages_give_the_first_page_of_each_day(user, create_trip, download_pdf):
    trip = create_trip(user, days=40, stops=[build_stop("paris", 38)])

    pages = extract_pages(download_pdf(trip))

    entries = re.findall(r"Day (\d+) .* (\d+)$", pages[1] + pages[2], re.MULTILINE)
    assert [int(day) for day, _ in entries] == list(range(1, 41))
    assert all(f"Day {day} ·" in pages[int(number) - 1] for day, number in entries)


def test_pages_after_the_cover_are_numbered_in_order(short_trip, download_pdf):
    pages = extract_pages(download_pdf(short_trip))[1:-1]

    assert [int(page.split()[-1]) for page in pages] == list(range(2, len(pages) + 2))


def test_renderer_requests_no_url():
    requested_paths = []

    class RecordingHandler(BaseHTTPRequestHandler):
        def do_GET(self):
            requested_paths.append(self.path)
            self.send_error(404)

    with HTTPServer(("127.0.0.1", 0), RecordingHandler) as server:
        Thread(target=server.serve_forever).start()
        url = f"http://127.0.0.1:{server.server_port}"
        try:
            render_pdf(f'<link rel="stylesheet" href="{url}/a.css"><img src="{url}/a.png">')
        finally:
            server.shutdown()

    assert requested_paths == []


def test_renderer_reads_no_local_file(tmp_path):
    path = tmp_path / "style.css"
    path.write_text('p::after { content: "loaded" }')

    pdf = render_pdf(f'<link rel="stylesheet" href="{path.as_uri()}"><p>Text</p>')

    assert "loaded" not in extract_pages(pdf.content)[0]


def test_poster_has_no_unpainted_area(catalog):
    style = "position: fixed; top: -40mm; left: -30mm; width: 190mm; transform: rotate(1deg)"
    pdf = render_pdf(f'<img style="{style}" src="{get_poster_url(catalog.cities["rome"])}">')

    with Image.open(BytesIO(run_poppler(pdf.content, "pdftoppm", "-r", "30", "-"))) as image:
        assert image.getpixel((image.width - 20, 20)) != (255, 255, 255)


def test_every_poster_can_be_flattened(catalog):
    for city in catalog.cities.values():
        assert len(fromstring(flatten_gradients(render_poster(city)))) > 0
