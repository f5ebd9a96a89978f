from tests.access.expectation import Expectation, allow_editors, allow_members, allow_owner

# A call is private, so the other members cannot see the owner's.
OWN_CALL_STATUSES = allow_owner()._replace(viewer=404, editor=404)


def build_body(scenario):
    if scenario.caller:
        scenario.get_fixture("grant_pack")(scenario.caller, "aiSelf")
    trip = scenario.trip
    return {"json": {"tripId": trip["id"], "text": "Do I need a visa?", "date": trip["startDate"]}}


def start_owners_call(path):
    def build_request(scenario):
        scenario.get_fixture("grant_pack")(scenario.owner, "aiSelf")
        call = scenario.owner.client.post(path, **build_body(scenario)).json
        return {"path": {"callId": call["id"]}}

    return build_request


EXPECTATIONS = {
    "POST /ai/itinerary": Expectation(allow_editors(202), build_body),
    "GET /ai/itinerary/{callId}": Expectation(
        OWN_CALL_STATUSES, start_owners_call("/ai/itinerary")
    ),
    "GET /trips/{tripId}/itinerary-draft": Expectation(allow_members()),
    "POST /chat": Expectation(allow_members(202), build_body),
    "GET /chat/{callId}": Expectation(OWN_CALL_STATUSES, start_owners_call("/chat")),
    "POST /chat/{callId}/report": Expectation(
        OWN_CALL_STATUSES._replace(owner=204), start_owners_call("/chat")
    ),
    "GET /trips/{tripId}/assistant-chat": Expectation(allow_members()),
    "DELETE /trips/{tripId}/assistant-chat": Expectation(allow_members(204)),
}
