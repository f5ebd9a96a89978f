from tests.access.expectation import Expectation, allow_everyone, allow_users

# An empty body: authentication comes before validation, and no store is asked.
EXPECTATIONS = {
    "POST /purchases": Expectation(allow_users(422)),
    "POST /store-notifications/app-store": Expectation(allow_everyone(422)),
    "POST /store-notifications/google-play": Expectation(allow_everyone(422)),
}
