"""The price models' tables under `data/`."""

from datetime import date
from decimal import Decimal
from functools import cache
from math import ceil
from pathlib import Path
from typing import Annotated, Literal

from pydantic import Field

from duru.catalog.city import Scene
from duru.catalog.connection import TravelMode
from duru.core.party import Party
from duru.core.price_tables import PriceTable, TableRecord, read_table
from duru.core.schemas import LocalizedText
from duru.currency.money import round_won
from duru.quotes.content import LodgingKind, PriceRange, StayTier

DATA_DIRECTORY = Path(__file__).parent / "data"
# Modelled prices are rounded, so that they do not look like exact offers.
ESTIMATE_STEP_KRW = 1000

MonthFactors = Annotated[tuple[Decimal, ...], Field(min_length=12, max_length=12)]
# A factor by the lowest value that it applies to, in descending order.
StepFunction = dict[int, Decimal]


def get_step(steps: StepFunction, value: int) -> Decimal:
    return next(factor for threshold, factor in steps.items() if value >= threshold)


class DateFactors(TableRecord):
    months: MonthFactors
    weekdays: tuple[Decimal, ...] = Field(min_length=7, max_length=7)
    lead_days: StepFunction

    def get_factor(self, travel_date: date, today: date) -> Decimal:
        lead_factor = get_step(self.lead_days, max((travel_date - today).days, 0))
        return (
            self.months[travel_date.month - 1] * self.weekdays[travel_date.weekday()] * lead_factor
        )


class RangeFactors(TableRecord):
    low: Decimal
    high: Decimal

    def build_range(self, price_krw: int) -> PriceRange:
        return PriceRange(
            low_krw=round_won(price_krw * self.low, ESTIMATE_STEP_KRW),
            high_krw=round_won(price_krw * self.high, ESTIMATE_STEP_KRW),
        )


class Airline(TableRecord):
    name: LocalizedText
    factor: Decimal


class FlightTable(PriceTable):
    base_krw: Decimal
    base_minutes: int
    distance_share: Decimal
    one_stop_factor: Decimal
    mixed_airlines_factor: Decimal
    hour_value_krw: int
    factors: DateFactors
    range: RangeFactors
    age_shares: StepFunction
    airlines: dict[str, Airline]


class TransportTable(PriceTable):
    fixed_fare_countries: frozenset[str]
    max_fixed_fare_minutes: int
    level_factor: Decimal
    factors: DateFactors
    first_class_factor: Decimal
    range: RangeFactors
    fixed_fare_range: RangeFactors
    age_shares: dict[TravelMode, StepFunction]


class StayTable(PriceTable):
    tier_factors: dict[StayTier, Decimal]
    occupancy_factors: dict[int, Decimal]
    dorm_bed_factor: Decimal
    factors: DateFactors
    scene_months: dict[Scene, MonthFactors]
    range: RangeFactors
    country_rates: dict[str, Decimal]
    city_rates: dict[str, Decimal]

    def count_rooms(self, party: Party) -> int:
        """The party's own room count, raised if its travellers do not fit."""
        return max(party.room_count, ceil(len(party.ages) / max(self.occupancy_factors)))


class Lodging(TableRecord):
    name: str
    kind: LodgingKind = "hotel"


class LodgingTable(TableRecord):
    cities: dict[str, dict[StayTier, Lodging]]


class Station(TableRecord):
    name: str
    id: str = ""


class RailSite(TableRecord):
    id: Literal["sbb", "db", "oebb", "eurostar", "trenitalia"]
    operator_ids: frozenset[str]
    stations: dict[str, Station]


class RailSiteTable(TableRecord):
    sites: tuple[RailSite, ...]


@cache
def get_flight_table() -> FlightTable:
    return read_table(DATA_DIRECTORY / "flights.yaml", FlightTable)


@cache
def get_transport_table() -> TransportTable:
    return read_table(DATA_DIRECTORY / "transport.yaml", TransportTable)


@cache
def get_stay_table() -> StayTable:
    return read_table(DATA_DIRECTORY / "stays.yaml", StayTable)


@cache
def get_lodging_table() -> LodgingTable:
    return read_table(DATA_DIRECTORY / "lodgings.yaml", LodgingTable)


@cache
def get_rail_site_table() -> RailSiteTable:
    return read_table(DATA_DIRECTORY / "rail_sites.yaml", RailSiteTable)
