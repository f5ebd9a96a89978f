import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from duru.catalog.place import Place
from duru.core.schemas import ApiModel, UserText
from duru.core.trip_limits import Nights
from duru.transit.schemas import TransitLeg
from duru.trips.content import Title
from duru.trips.schemas import EmptySnapshot, TripPath

MAX_NOTE_LENGTH = 5000

# The wall-clock time at the stop, as HH:MM.
LocalTime = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


class DayItemPath(TripPath):
    item_id: UUID


class OwnPlace(ApiModel):
    """A place that is not in the guide."""

    name: Title
    lat: float = Field(ge=-90, le=90)
    lng: float = Field(ge=-180, le=180)


class OwnDayPlace(OwnPlace):
    # Marks a day trip to a nearby area: the minutes from the stop's city, one way.
    day_trip_minutes: int | None = Field(default=None, gt=0, le=24 * 60)


class DayItemContent(ApiModel):
    """What an editor can change."""

    stop_id: UUID
    day_offset: Nights
    note: Annotated[UserText, StringConstraints(max_length=MAX_NOTE_LENGTH)] = ""
    place_id: Annotated[UserText, StringConstraints(min_length=1, max_length=200)] | None = None
    own_place: OwnDayPlace | None = None
    # Fractional, so that a move rewrites one item. Omit it to add the item at the end of its day.
    order: float | None = None
    start_time: LocalTime | None = None

    @model_validator(mode="after")
    def check_one_place(self) -> Self:
        if self.place_id and self.own_place:
            raise ValueError("placeId and ownPlace are mutually exclusive")
        return self


class SaveDayItemRequest(DayItemContent):
    base_snapshot: DayItemContent | EmptySnapshot | None = None


class DeleteDayItemRequest(ApiModel):
    base_snapshot: DayItemContent | None = None

    @model_validator(mode="before")
    @classmethod
    def allow_missing_body(cls, body: object) -> object:
        return {} if body is None else body


class DayItem(ApiModel):
    id: UUID
    stop_id: UUID
    day_offset: int
    # None when the item is Unscheduled: its stop or its day is no longer in the route.
    date: datetime.date | None
    order: float
    place_id: str | None
    place: Place | None
    own_place: OwnDayPlace | None
    start_time: str | None
    note: str

    @property
    def location(self) -> Place | OwnDayPlace | None:
        return self.place or self.own_place


class SavedDayItem(DayItem):
    version: int
    has_conflict: bool


class Waypoint(ApiModel):
    kind: Literal["stay", "station"]
    name: str
    lat: float
    lng: float


class LocalLeg(ApiModel):
    """An item id of None stands for the `origin` or the `destination` of the leg's StopDay."""

    from_item_id: UUID | None
    to_item_id: UUID | None
    transit: TransitLeg


class StopDay(ApiModel):
    """The part of a date that is spent at one stop."""

    stop_id: UUID
    day_offset: int
    city_id: str
    origin: Waypoint | None
    destination: Waypoint | None
    local_legs: list[LocalLeg]


class ClosedWeekdayWarning(ApiModel):
    kind: Literal["closedWeekday"] = "closedWeekday"
    item_id: UUID


class PublicHolidayWarning(ApiModel):
    kind: Literal["publicHoliday"] = "publicHoliday"
    country: str
    name: str
    name_ko: str


class FullDayWarning(ApiModel):
    kind: Literal["fullDay"] = "fullDay"
    planned_minutes: int
    available_minutes: int


DayWarning = ClosedWeekdayWarning | PublicHolidayWarning | FullDayWarning


class ItineraryDay(ApiModel):
    date: datetime.date
    # In travel order: several on a day with a change of city.
    stop_days: list[StopDay]
    warnings: list[DayWarning]


class ItineraryDayPath(TripPath):
    date: datetime.date


class DayOptimization(ApiModel):
    # The day's items in the proposed order. Each stays at its stop.
    item_ids: list[UUID]
    # Of local travel. Negative if the order takes longer in order to keep a timed item's time.
    minutes_saved: int
