from dataclasses import dataclass
from typing import Annotated, Literal

from pydantic import ConfigDict, StringConstraints, with_config

from duru.catalog.transit import MainStation, TransitMode, TransitTicket
from duru.core.schemas import ApiModel, QueryModel

PlaceId = Annotated[str, StringConstraints(pattern=r"^[a-z0-9-]+\.[a-z0-9-]+$", max_length=161)]


class TransitQuery(QueryModel):
    from_place_id: PlaceId
    to_place_id: PlaceId


# A dataclass with slots takes far less memory than a model, so the cache of legs holds more.
@with_config(ApiModel.model_config)
@dataclass(frozen=True, slots=True)
class TransitStep:
    """A walk or a ride. A walk has no `line`, and no station at an end that is a place."""

    mode: Literal["walk", TransitMode]
    # A ride's duration includes `wait_minutes`.
    duration_minutes: int
    from_station: str | None = None
    to_station: str | None = None
    walk_meters: int = 0
    line: str | None = None
    colour: str | None = None
    # The destination that the vehicle shows; on a ring, its next stop.
    direction: str | None = None
    # None if `is_approximate`.
    stop_count: int | None = None
    # Reaching the platform, waiting and leaving the station.
    wait_minutes: int = 0
    has_separate_fare: bool = False
    is_approximate: bool = False


class TransitLeg(ApiModel):
    """`noData` means too far to walk, with no known line: it has no duration and no steps."""

    model_config = ConfigDict(frozen=True)

    kind: Literal["walk", "transit", "noData"]
    # The sum over `steps`.
    duration_minutes: int | None
    walk_meters: int
    # The straight line between the two ends.
    distance_meters: int
    steps: tuple[TransitStep, ...]


class TransitLineSummary(ApiModel):
    name: str
    mode: TransitMode
    colour: str
    headway_minutes: int
    has_separate_fare: bool


class AirportLink(ApiModel):
    name: str
    # From the airport to the main station.
    leg: TransitLeg


class TransitNetwork(ApiModel):
    lines: list[TransitLineSummary]
    ticket: TransitTicket
    main_station: MainStation
    airports: list[AirportLink]
