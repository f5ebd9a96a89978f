from tests.access.expectation import Expectation, allow_editors, allow_members


def build_request(scenario):
    item = scenario.get_fixture("create_day_item")(scenario.owner, scenario.trip)
    return {"path": {"itemId": item["id"]}, "json": item | {"baseSnapshot": item}}


EXPECTATIONS = {
    "PUT /trips/{tripId}/day-items/{itemId}": Expectation(allow_editors(), build_request),
    "DELETE /trips/{tripId}/day-items/{itemId}": Expectation(allow_editors(204), build_request),
    "GET /trips/{tripId}/days/{date}/optimization": Expectation(
        allow_members(), lambda scenario: {"path": {"date": scenario.trip["startDate"]}}
    ),
}
