"""A trip as plain data."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints, field_validator

from duru.core.party import Party
from duru.core.schemas import ApiModel, Companions, Slug, UserText
from duru.core.trip_limits import MAX_STOP_COUNT, Days, Nights, StartDate
from duru.trips.permissions import Role

MAX_TITLE_LENGTH = 100

Title = Annotated[UserText, StringConstraints(min_length=1, max_length=MAX_TITLE_LENGTH)]
Visibility = Literal["private", "public"]
TripKind = Literal["self", "consultation"]


class Stop(ApiModel):
    id: UUID
    city_id: Slug
    nights: Nights
    outbound_connection_id: Annotated[UserText, StringConstraints(max_length=200)] | None = None


class TripFields(ApiModel):
    title: Title
    companions: Companions
    start_date: StartDate
    days: Days
    stops: tuple[Stop, ...] = Field(min_length=1, max_length=MAX_STOP_COUNT)

    @field_validator("stops")
    @classmethod
    def check_stop_ids(cls, stops: tuple[Stop, ...]) -> tuple[Stop, ...]:
        if len({stop.id for stop in stops}) < len(stops):
            raise ValueError("two stops have the same id")
        return stops


class TripContent(TripFields):
    """What an editor can change."""

    party: Party


class TripMember(ApiModel):
    user_id: UUID
    display_name: str
    role: Role


class Trip(TripContent):
    id: UUID
    owner_id: UUID
    visibility: Visibility
    kind: TripKind
    version: int
    updated_at: datetime
    # In joining order, so the owner is first.
    members: tuple[TripMember, ...]

    def find_role(self, user_id: UUID) -> Role | None:
        return next((member.role for member in self.members if member.user_id == user_id), None)
