from tests.access.expectation import Expectation, allow_everyone


def build_photo_request(scenario):
    return {"path": {"photoId": next(iter(scenario.get_fixture("catalog").photos))}}


PUBLIC = Expectation(allow_everyone())
PUBLIC_CITY = Expectation(allow_everyone(), lambda _: {"path": {"cityId": "paris"}})

EXPECTATIONS = {
    "GET /cities": PUBLIC,
    "GET /cities/{cityId}": PUBLIC_CITY,
    "GET /cities/{cityId}/places": PUBLIC_CITY,
    "GET /templates": PUBLIC,
    "GET /default-parties": PUBLIC,
    "GET /photos": PUBLIC,
    "GET /photos/{photoId}.jpg": Expectation(allow_everyone(), build_photo_request),
    "GET /posters/{cityId}.svg": PUBLIC_CITY,
    "GET /maps/cities/{cityId}.svg": PUBLIC_CITY,
    "GET /maps/route.svg": Expectation(
        allow_everyone(), lambda _: {"query_string": {"cityIds": "paris,rome"}}
    ),
}
