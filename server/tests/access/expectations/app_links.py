from tests.access.expectation import Expectation, allow_everyone

UNCONFIGURED = Expectation(allow_everyone(404))

EXPECTATIONS = {
    "GET /.well-known/apple-app-site-association": UNCONFIGURED,
    "GET /.well-known/assetlinks.json": UNCONFIGURED,
}
