from uuid import uuid4

from tests.access.expectation import Expectation, allow_users

EXPECTATIONS = {
    "GET /notifications": Expectation(allow_users()),
    "POST /notifications/read": Expectation(allow_users(204)),
    "POST /notifications/{notificationId}/read": Expectation(
        allow_users(204), lambda _: {"path": {"notificationId": uuid4()}}
    ),
}
