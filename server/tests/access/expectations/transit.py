from tests.access.expectation import Expectation, allow_everyone


def build_leg_request(scenario):
    origin, destination = scenario.get_fixture("catalog").places_by_city["paris"][:2]
    return {
        "path": {"cityId": "paris"},
        "query_string": {"fromPlaceId": origin.id, "toPlaceId": destination.id},
    }


EXPECTATIONS = {
    "GET /cities/{cityId}/transit": Expectation(allow_everyone(), build_leg_request),
    "GET /cities/{cityId}/transit/network": Expectation(
        allow_everyone(), lambda _: {"path": {"cityId": "paris"}}
    ),
}
