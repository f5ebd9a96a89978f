"""A destination, as one file under `data/cities` describes it."""

from typing import Literal
from zoneinfo import available_timezones

from pydantic import Field, field_validator

from duru.catalog.connection import Connection
from duru.catalog.place import PlaceRecord
from duru.catalog.record import CountryCode, Latitude, Longitude, Minutes, Month, Record
from duru.core.schemas import Companions, LocalizedText, Slug

Area = Literal["western", "alps", "southern", "central", "northern", "eastern"]
Taste = Literal[
    "art", "history", "food", "nature", "beach", "nightlife", "shopping", "romance", "villages"
]
Scene = Literal[
    "old-town", "river-city", "canal", "metropolis", "cathedral", "castle", "hill-town",
    "white-village", "harbour", "beach", "cliffs", "alpine-lake", "alpine-village", "fjord",
    "vineyard", "forest", "ruins", "spa", "arctic",
]  # fmt: skip
Palette = Literal["sunrise", "noon", "golden", "sunset", "dusk", "night", "spring", "autumn"]
PassKind = Literal["eurailGlobal", "eurailOneCountry", "swissTravel", "germanRail", "britRail"]

TIMEZONES = available_timezones()


class NightsRange(Record):
    min: int = Field(ge=0)
    usual: int = Field(ge=1)
    max: int = Field(ge=1)


class NearbyArea(Record):
    name: str
    name_ko: str
    lat: Latitude
    lng: Longitude
    travel_minutes: Minutes


class PassInfo(Record):
    main_station: str
    passes: tuple[PassKind, ...] = Field(min_length=1)
    reservations: LocalizedText
    benefits: LocalizedText | None = None


class City(Record):
    id: Slug
    name: str
    name_ko: str
    local_name: str
    aliases: tuple[str, ...] = ()
    country: CountryCode
    area: Area
    lat: Latitude
    lng: Longitude
    timezone: str
    # Lower is more popular; cities may share a rank.
    rank: int = Field(ge=1)
    # Added before and after every train where the termini lie across the city from each other.
    station_access_minutes: int = Field(default=0, ge=0)
    nights: NightsRange
    best_months: tuple[Month, ...] = Field(min_length=1)
    suits: tuple[Companions, ...] = Field(min_length=1)
    tastes: tuple[Taste, ...] = Field(min_length=1)
    scene: Scene
    palette: Palette
    photo: str | None = None
    description: LocalizedText
    activities: tuple[LocalizedText, ...] = Field(min_length=2)
    nearby: tuple[NearbyArea, ...] = ()
    pass_info: PassInfo | None = None
    connections: tuple[Connection, ...] = ()
    places: tuple[PlaceRecord, ...] = ()

    @field_validator("timezone")
    @classmethod
    def check_timezone(cls, timezone: str) -> str:
        if timezone not in TIMEZONES:
            raise ValueError(f"{timezone!r} is not an IANA time zone")
        return timezone

    @field_validator("nights")
    @classmethod
    def check_nights_order(cls, nights: NightsRange) -> NightsRange:
        if not nights.min <= nights.usual <= nights.max:
            raise ValueError(f"expected min <= usual <= max, got {nights}")
        return nights
