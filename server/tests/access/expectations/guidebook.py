from duru.guidebook.pdf import Pdf
from tests.access.expectation import Expectation, allow_members
from tests.fixtures.bookings import PDF_CONTENT


def build_guidebook_request(scenario):
    """The owner's file, which every member can read without a pack."""
    monkeypatch = scenario.get_fixture("monkeypatch")
    monkeypatch.setattr("duru.guidebook.completion.render_pdf", lambda _: Pdf(PDF_CONTENT, 1))
    scenario.get_fixture("grant_pack")(scenario.owner)
    path = f"/trips/{scenario.trip['id']}/guidebooks"
    scenario.owner.client.post(path)
    [guidebook] = scenario.owner.client.get(path).json["guidebooks"]
    return {"path": {"fileId": guidebook["file"]["id"]}, "buffered": True}


EXPECTATIONS = {
    "GET /trips/{tripId}/guidebook.pdf": Expectation(allow_members(), build_guidebook_request),
    "GET /trips/{tripId}/guidebooks": Expectation(allow_members()),
    "POST /trips/{tripId}/guidebooks": Expectation(allow_members(202), build_guidebook_request),
    "GET /trips/{tripId}/guidebooks/{fileId}": Expectation(
        allow_members(), build_guidebook_request
    ),
}
