"""Loads observed fares and room rates. For one offer, the latest observation is kept."""

from collections.abc import Iterable, Iterator
from datetime import date
from typing import Annotated, Self

from pydantic import (
    AfterValidator,
    AliasChoices,
    BaseModel,
    BeforeValidator,
    Field,
    StringConstraints,
    model_validator,
)
from sqlalchemy import Column, MetaData, Table, func, select
from sqlalchemy.dialects.postgresql import distinct_on, insert

from duru.catalog.service import get_catalog
from duru.core.clock import get_today
from duru.core.csv_import import CsvImportError, CsvSource, read_rows
from duru.core.csv_values import CsvDate, CsvInteger, CsvWon
from duru.core.database import Base, copy_rows, db
from duru.core.party import MAX_TRAVELLER_COUNT
from duru.quotes.content import StayTier
from duru.quotes.models import ObservedFareRow, ObservedRoomRateRow
from duru.quotes.stays import STAY_TIERS

TIER_BY_SPELLING = {tier.lower(): tier for tier in STAY_TIERS}


def _parse_tier(text: str) -> str:
    return TIER_BY_SPELLING.get("".join(filter(str.isalpha, text.lower())), text)


def _collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def _check_not_future(day: date) -> date:
    if day > get_today():
        raise ValueError("the date is in the future")
    return day


Code = Annotated[str, StringConstraints(to_upper=True)]
# A name is part of an offer's key, so its spacing must not tell two spellings apart.
Name = Annotated[str, StringConstraints(max_length=100), AfterValidator(_collapse_whitespace)]
WebUrl = Annotated[str, StringConstraints(pattern=r"^https?://\S+$", max_length=2000)]


class PriceRow(BaseModel):
    site: Name = Field(validation_alias=AliasChoices("사이트"))
    # The lower bound catches a price in another currency.
    price_krw: CsvWon = Field(
        ge=5000, le=100_000_000, validation_alias=AliasChoices("price", "가격")
    )
    observed_on: Annotated[CsvDate, AfterValidator(_check_not_future)] = Field(
        validation_alias=AliasChoices("조회일")
    )
    url: WebUrl | None = None


class FareRow(PriceRow):
    dest: Code = Field(validation_alias=AliasChoices("destination", "도착 공항"))
    return_from: Code = Field(default="", validation_alias=AliasChoices("귀국 공항"))
    out: CsvDate = Field(validation_alias=AliasChoices("departure_date", "출국일"))
    back: CsvDate = Field(validation_alias=AliasChoices("return_date", "귀국일"))
    airline: Code = Field(validation_alias=AliasChoices("항공사"))

    @model_validator(mode="after")
    def complete_round_trip(self) -> Self:
        if self.back < self.out:
            raise ValueError(f"back {self.back} is before out {self.out}")
        self.return_from = self.return_from or self.dest
        return self


class RoomRateRow(PriceRow):
    city_id: str = Field(validation_alias=AliasChoices("city", "도시"))
    name: Name = Field(validation_alias=AliasChoices("hotel", "숙소"))
    tier: Annotated[StayTier, BeforeValidator(_parse_tier)]
    night: CsvDate = Field(validation_alias=AliasChoices("date", "숙박일"))
    guest_count: CsvInteger = Field(
        default=2, ge=1, le=MAX_TRAVELLER_COUNT, validation_alias=AliasChoices("guests", "인원")
    )


def import_fares(source: CsvSource) -> int:
    """Return the number of offers added or replaced."""
    airlines_by_airport = {
        airport.id: sorted({flight.airline for flight in airport.incheon_flights})
        for airport in get_catalog().airports.values()
        if airport.incheon_flights
    }

    def check_rows() -> Iterator[FareRow]:
        for line_number, row in read_rows(source, FareRow):
            for airport_id in (row.dest, row.return_from):
                airlines = airlines_by_airport.get(airport_id, [])
                if row.airline not in airlines:
                    raise CsvImportError(
                        f"the catalog has no flight of {row.airline!r} between ICN and "
                        f"{airport_id!r} (it has: {', '.join(airlines) or 'none'})",
                        line_number,
                    )
            yield row

    return _save_latest(ObservedFareRow, check_rows())


def import_room_rates(source: CsvSource) -> int:
    """Return the number of offers added or replaced."""
    # Reversed, so that a shared name goes to the more popular city.
    city_id_by_name = {
        name.casefold(): city.id
        for city in reversed(get_catalog().cities.values())
        for name in (city.id, city.name, city.name_ko, city.local_name)
    }

    def resolve_rows() -> Iterator[RoomRateRow]:
        for line_number, row in read_rows(source, RoomRateRow):
            if row.city_id.casefold() not in city_id_by_name:
                raise CsvImportError(f"no city has the id or name {row.city_id!r}", line_number)
            row.city_id = city_id_by_name[row.city_id.casefold()]
            yield row

    return _save_latest(ObservedRoomRateRow, resolve_rows())


def _save_latest(model: type[Base], rows: Iterable[PriceRow]) -> int:
    """Of one offer's rows on one day, the lowest price is kept."""
    table = Base.metadata.tables[model.__tablename__]
    names = table.columns.keys()
    staged = Table(
        f"staged_{table.name}",
        MetaData(),
        *(Column(column.name, column.type) for column in table.columns),
        prefixes=["TEMPORARY"],
        postgresql_on_commit="DROP",
    )
    staged.create(db.session.connection())
    copy_rows(staged.name, ([getattr(row, name) for name in names] for row in rows))

    key = [staged.c[column.name] for column in table.primary_key]
    latest = select(staged).ext(distinct_on(*key))
    statement = insert(table).from_select(
        names, latest.order_by(*key, staged.c.observed_on.desc(), staged.c.price_krw)
    )
    saved = statement.on_conflict_do_update(
        index_elements=table.primary_key,
        set_={name: statement.excluded[name] for name in names},
        where=statement.excluded.observed_on >= table.c.observed_on,
    ).returning(table.c.site)
    return db.session.scalars(select(func.count()).select_from(saved.cte())).one()
