from tests.access.expectation import Expectation, allow_editors, allow_members


def grant_caller_pack(scenario):
    if scenario.caller:
        scenario.get_fixture("grant_pack")(scenario.caller)
    return {"json": {}}


def build_quote_request(scenario):
    scenario.get_fixture("grant_pack")(scenario.owner)
    quote = scenario.get_fixture("create_quote")(scenario.owner, scenario.trip)
    return {"path": {"quoteId": quote["id"]}, "json": {}}


EXPECTATIONS = {
    "POST /trips/{tripId}/quotes": Expectation(allow_editors(202)),
    "GET /trips/{tripId}/quotes": Expectation(allow_members()),
    "GET /trips/{tripId}/quotes/{quoteId}": Expectation(allow_members(), build_quote_request),
    "PATCH /trips/{tripId}/quotes/{quoteId}/selection": Expectation(
        allow_editors(), build_quote_request
    ),
    "POST /trips/{tripId}/eurail-comparison": Expectation(allow_members(), grant_caller_pack),
}
