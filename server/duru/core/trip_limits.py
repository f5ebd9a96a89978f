"""The size limits of a trip, shared by saved trips and recommendations."""

from datetime import date
from typing import Annotated

from pydantic import Field

MAX_DAYS = 60
MAX_STOP_COUNT = 60
MAX_PICKED_CITY_COUNT = 40

Days = Annotated[int, Field(ge=1, le=MAX_DAYS)]
Nights = Annotated[int, Field(ge=0, le=MAX_DAYS - 1)]
# Bounded so that date arithmetic cannot overflow.
StartDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2099, 12, 31))]
# A date within a trip, which can lie past the latest StartDate.
TravelDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2100, 12, 31))]


def get_nights_limit(days: int) -> int:
    """The most nights that the stops and the overnight legs of a trip may total."""
    return days - 1
