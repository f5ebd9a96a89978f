"""The intercity network's records."""

from decimal import Decimal
from itertools import pairwise
from typing import Annotated, Literal, Self

from pydantic import Field, StringConstraints, field_validator, model_validator

from duru.catalog.record import Minutes, Month, Record
from duru.core.schemas import Slug

TravelMode = Literal["train", "nightTrain", "bus", "ferry", "flight"]
AirportCode = Annotated[str, StringConstraints(pattern=r"^[A-Z]{3}$")]
Euros = Annotated[Decimal, Field(ge=0)]


class Operator(Record):
    id: Slug
    name: str
    url: Annotated[str, StringConstraints(pattern=r"^https://")] | None = None
    sales_open_days: int | None = None


class Connection(Record):
    """One service, in both directions. A ride between any two of its `calls` needs no transfer."""

    id: Slug
    mode: TravelMode
    operator_id: Slug
    service: str | None = None
    # City id to minutes since the first departure, in calling order.
    calls: dict[Slug, int] = Field(min_length=2)
    fare_eur: Euros
    is_pass_covered: bool = False
    reservation_eur: Euros = Decimal(0)
    # Stations where a timed connection changes vehicle; `calls` includes the wait.
    change_at: tuple[str, ...] = ()
    # The cities between the two ends, in order, where `calls` has no times for them.
    passes_through: tuple[Slug, ...] = ()
    is_overnight: bool = False
    # Empty when the service runs all year.
    months: tuple[Month, ...] = ()
    is_approximate: bool = False

    @field_validator("calls")
    @classmethod
    def check_call_order(cls, calls: dict[str, int]) -> dict[str, int]:
        minutes = list(calls.values())
        if minutes[0] != 0 or any(earlier >= later for earlier, later in pairwise(minutes)):
            raise ValueError(f"minutes must start at 0 and increase, got {minutes}")
        return calls

    @model_validator(mode="after")
    def check_passes_through(self) -> Self:
        if self.passes_through and len(self.calls) > 2:
            raise ValueError(f"passesThrough requires exactly 2 calls, got {len(self.calls)}")
        return self


class IncheonFlight(Record):
    airline: Annotated[str, StringConstraints(pattern=r"^[A-Z0-9]{2}$")]
    # The airport of the one stop; None for a direct flight.
    via: AirportCode | None = None
    outbound_minutes: Minutes
    return_minutes: Minutes
    months: tuple[Month, ...] = ()


class Airport(Record):
    id: AirportCode
    name: str
    name_ko: str
    city_id: Slug
    # Between the airport and the centre of `city_id`, by public transport.
    transfer_minutes: Minutes
    incheon_flights: tuple[IncheonFlight, ...] = ()
