"""Requests and results are stored as JSON, so a field added later needs a default."""

import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from duru.catalog.place import Place
from duru.core.schemas import ApiModel, Language, UserText
from duru.itinerary.schemas import OwnDayPlace, PublicHolidayWarning
from duru.trips.content import Stop

MAX_QUESTION_LENGTH = 1000

Pace = Literal["relaxed", "balanced", "packed"]
Interest = Literal["art", "history", "nature", "views", "food", "shopping"]
Meal = Literal["lunch", "dinner"]
CallStatus = Literal["pending", "ready", "failed"]
LinkedScreen = Literal["quote", "eurail", "bookings", "itinerary"]


class AiCallPath(ApiModel):
    call_id: UUID


class DraftPreferences(ApiModel):
    pace: Pace = "balanced"
    interests: tuple[Interest, ...] = Field(default=(), max_length=6)


class DraftRequest(DraftPreferences):
    trip_id: UUID
    # Of the notes that the draft writes. Defaults to the account's.
    language: Language | None = None
    # Drafts only this date.
    date: datetime.date | None = None
    # The draft whose other dates stay as they are.
    base_draft_id: UUID | None = None

    @model_validator(mode="after")
    def check_redraft_date(self) -> Self:
        if self.base_draft_id and not self.date:
            raise ValueError("baseDraftId requires date")
        return self


class DraftItem(ApiModel):
    """The app creates the day item under this `id`, unless `source` is `kept`."""

    id: UUID
    source: Literal["drafted", "ticket", "kept"]
    order: float
    start_time: str | None
    place: Place | None
    own_place: OwnDayPlace | None
    note: str
    meal: Meal | None
    visit_minutes: int
    # From the item before it.
    travel_minutes: int


class DraftDay(ApiModel):
    """The part of a date that is spent at one stop."""

    stop_id: UUID
    day_offset: int
    city_id: str
    date: datetime.date
    # The time after arriving and before leaving; None where no journey limits the day.
    free_from: str | None
    free_until: str | None
    holiday: PublicHolidayWarning | None
    items: list[DraftItem]


class DraftContent(ApiModel):
    days: list[DraftDay]


class ItineraryDraft(DraftPreferences):
    id: UUID
    trip_id: UUID
    status: CallStatus
    # Empty unless `status` is `ready`.
    days: list[DraftDay]


class LatestItineraryDraft(ApiModel):
    draft: ItineraryDraft | None


class ProposedRoute(ApiModel):
    days: int
    stops: tuple[Stop, ...]


class RouteProposal(ApiModel):
    kind: Literal["route"] = "route"
    title: str
    before: ProposedRoute
    after: ProposedRoute


class DayProposal(ApiModel):
    kind: Literal["day"] = "day"
    title: str
    days: list[DraftDay]


class AssistantReply(ApiModel):
    text: str
    places: list[Place] = Field(default_factory=list)
    proposals: list[RouteProposal | DayProposal] = Field(default_factory=list)
    # The screens that hold the details.
    screens: list[LinkedScreen] = Field(default_factory=list)


class AssistantQuestion(ApiModel):
    trip_id: UUID
    text: Annotated[UserText, StringConstraints(min_length=1, max_length=MAX_QUESTION_LENGTH)]
    # Sending an id again returns its exchange, and retries it if it failed.
    id: UUID | None = None
    # Of the reply. Defaults to Korean if `text` has Hangul, and else to English.
    language: Language | None = None


class AssistantExchange(ApiModel):
    id: UUID
    trip_id: UUID
    created_at: datetime.datetime
    status: CallStatus
    text: str
    reply: AssistantReply | None


class AssistantHistoryQuery(ApiModel):
    cursor: UUID | None = None


class AssistantHistory(ApiModel):
    # Newest first.
    exchanges: list[AssistantExchange]
    next_cursor: UUID | None
