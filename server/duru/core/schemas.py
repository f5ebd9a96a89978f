"""Base classes and field types for the API's JSON."""

from functools import cache
from typing import Annotated, Any, Literal

from pydantic import BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

Pack = Literal["self", "aiSelf"]
Language = Literal["en", "ko"]
Companions = Literal["solo", "couple", "family", "friends"]

Slug = Annotated[str, StringConstraints(pattern=r"^[a-z0-9]+(-[a-z0-9]+)*$", max_length=80)]
# PostgreSQL text cannot hold NUL.
UserText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]


class ApiModel(BaseModel):
    """snake_case in Python, camelCase in JSON. The class name is the OpenAPI schema name."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        populate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        # A logged ValidationError would otherwise quote users' text.
        hide_input_in_errors=True,
        json_schema_serialization_defaults_required=True,
    )


class QueryModel(ApiModel):
    """For a hot path: flask-openapi asks a query model for its JSON schema on every request."""

    @classmethod
    @cache
    def model_json_schema(cls, *args: Any, **kwargs: Any) -> dict[str, Any]:  # noqa: ANN401  # pyright: ignore[reportIncompatibleMethodOverride]
        return super().model_json_schema(*args, **kwargs)


class LocalizedText(ApiModel):
    model_config = ConfigDict(frozen=True, extra="forbid", str_min_length=1)

    en: str
    ko: str


class ErrorResponse(ApiModel):
    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    code: str
    message: str
    fields: dict[str, str] | None = None
    required_pack: Pack | None = None
