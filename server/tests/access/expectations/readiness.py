from tests.access.expectation import Expectation, allow_everyone

EXPECTATIONS = {"GET /ready": Expectation(allow_everyone(204))}
