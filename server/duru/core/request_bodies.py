"""The limits of a JSON request body."""

from typing import Any

from flask import Flask
from flask.json.provider import DefaultJSONProvider

MAX_JSON_BODY_BYTES = 1024 * 1024


class JsonProvider(DefaultJSONProvider):
    def loads(self, s: str | bytes, **kwargs: Any) -> Any:  # noqa: ANN401 (JSON)
        """Flask treats only a ValueError as malformed JSON."""
        try:
            return super().loads(s, **kwargs)
        except RecursionError as error:
            raise ValueError("The JSON document is nested too deeply.") from error


def init_request_bodies(app: Flask) -> None:
    app.config["MAX_CONTENT_LENGTH"] = MAX_JSON_BODY_BYTES
    app.json = JsonProvider(app)
