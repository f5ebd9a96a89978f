from tests.access.expectation import Expectation, allow_everyone

EXPECTATIONS = {"GET /health": Expectation(allow_everyone())}
