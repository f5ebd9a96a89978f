"""The base class and field types of every record in the catalog's files."""

from typing import Annotated

from pydantic import ConfigDict, Field, StringConstraints

from duru.core.schemas import ApiModel

CountryCode = Annotated[str, StringConstraints(pattern=r"^[A-Z]{2}$")]
Month = Annotated[int, Field(ge=1, le=12)]
Minutes = Annotated[int, Field(gt=0)]
# Europe's bounds, from the Azores and the Canaries to Svalbard and the Caucasus.
Latitude = Annotated[float, Field(ge=27, le=81)]
Longitude = Annotated[float, Field(ge=-32, le=47)]


class Record(ApiModel):
    model_config = ConfigDict(frozen=True, extra="forbid", str_min_length=1)
