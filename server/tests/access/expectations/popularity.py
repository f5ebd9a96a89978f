from tests.access.expectation import Expectation, allow_everyone

EXPECTATIONS = {
    "GET /cities/{cityId}/popularity": Expectation(
        allow_everyone(), lambda _: {"path": {"cityId": "paris"}}
    ),
    "GET /popular-cities": Expectation(allow_everyone()),
}
