from typing import Annotated
from uuid import UUID

from flask import request
from pydantic import BaseModel, ConfigDict, Field, StringConstraints

from duru.accounts.authentication import get_current_user
from duru.core.party import DEFAULT_PARTIES, Party
from duru.core.schemas import ApiModel
from duru.trips.content import TripContent, TripFields
from duru.trips.edits import Edit


class TripPath(ApiModel):
    trip_id: UUID


class EditHeader(BaseModel):
    idempotency_key: Annotated[str, StringConstraints(pattern=r"^[!-~]{1,100}$")] | None = Field(
        default=None, alias="Idempotency-Key"
    )

    def get_edit(self) -> Edit:
        request_line = f"{request.method} {request.path}"
        return Edit(get_current_user().id, self.idempotency_key, request_line)


class EmptySnapshot(ApiModel):
    """The `baseSnapshot` of an edit that creates its resource."""

    model_config = ConfigDict(extra="forbid")


class TripInput(TripFields):
    party: Party | None = None

    def get_content(self) -> TripContent:
        party = self.party or DEFAULT_PARTIES[self.companions]
        return TripContent.model_validate(dict(self) | {"party": party})


class SaveTripRequest(TripInput):
    base_snapshot: TripInput | EmptySnapshot | None = None


class TripVersion(ApiModel):
    id: UUID
    version: int


class TripVersionList(ApiModel):
    trips: list[TripVersion]
