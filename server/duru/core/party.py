"""The people who travel together."""

from typing import Annotated, Self

from pydantic import ConfigDict, Field, model_validator

from duru.core.schemas import ApiModel, Companions

MAX_TRAVELLER_COUNT = 12
MAX_AGE = 120


class Party(ApiModel):
    model_config = ConfigDict(frozen=True)

    ages: tuple[Annotated[int, Field(ge=0, le=MAX_AGE)], ...] = Field(
        min_length=1, max_length=MAX_TRAVELLER_COUNT
    )
    room_count: int = Field(ge=1, le=MAX_TRAVELLER_COUNT)

    @model_validator(mode="after")
    def check_room_count(self) -> Self:
        if self.room_count > len(self.ages):
            raise ValueError(
                f"roomCount {self.room_count} exceeds the traveller count {len(self.ages)}"
            )
        return self


DEFAULT_PARTIES: dict[Companions, Party] = {
    "solo": Party(ages=(30,), room_count=1),
    "couple": Party(ages=(30, 30), room_count=1),
    "family": Party(ages=(40, 40, 10, 8), room_count=1),
    "friends": Party(ages=(30, 30), room_count=1),
}
