from tests.access.expectation import Expectation, allow_everyone

# Each request takes the fields that it knows from the trip and these.
EXTRA_FIELDS = {"cities": ["paris", "rome"], "month": 5, "cityId": "venice"}
PUBLIC = Expectation(allow_everyone(), lambda scenario: {"json": scenario.trip | EXTRA_FIELDS})

EXPECTATIONS = {
    "POST /recommend": PUBLIC,
    "POST /suggestions": PUBLIC,
    "POST /routes/legs": PUBLIC,
    "POST /routes/insertion": PUBLIC,
    "POST /routes/optimization": PUBLIC,
}
