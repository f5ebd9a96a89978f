from tests.access.expectation import Expectation, allow_everyone

EXPECTATIONS = {
    "GET /legal": Expectation(allow_everyone()),
    "GET /legal/{documentId}": Expectation(
        allow_everyone(), lambda _: {"path": {"documentId": "privacy"}}
    ),
}
