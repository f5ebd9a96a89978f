"""The pass price tables under `data/`."""

from decimal import Decimal
from functools import cache
from pathlib import Path
from typing import Literal

from pydantic import Field

from duru.core.price_tables import PriceTable, TableRecord, read_table
from duru.core.schemas import LocalizedText
from duru.passes.pass_days import PassValidity

DATA_DIRECTORY = Path(__file__).parent / "data"

TravelClass = Literal["second", "first"]
AgeGroup = Literal["infant", "child", "youth", "adult", "senior"]
VehicleKind = Literal["compact", "van"]


class AgeGroupTable(PriceTable):
    url: str
    # In ascending order. A traveller below the first is an infant.
    min_ages: dict[AgeGroup, int]

    def get_age_group(self, age: int) -> AgeGroup:
        groups: list[AgeGroup] = [name for name, start in self.min_ages.items() if age >= start]
        return groups[-1] if groups else "infant"


class EurailProduct(TableRecord):
    id: str
    validity: PassValidity
    prices: dict[TravelClass, dict[AgeGroup, Decimal]]


class EurailTable(AgeGroupTable):
    currency: str
    countries: frozenset[str]
    min_companion_age: int
    free_children_per_companion: int
    booking_fee_eur: Decimal
    passes: tuple[EurailProduct, ...]


class HalfFareCard(TableRecord):
    price: Decimal
    validity: PassValidity
    fare_share: Decimal


class SwissTravelPass(TableRecord):
    validity: PassValidity
    adult: Decimal
    youth: Decimal


class MountainFares(TableRecord):
    fare: Decimal
    travel_pass_fare: Decimal


class PeakFares(MountainFares):
    months: frozenset[int]


class Excursion(MountainFares):
    id: str
    name: LocalizedText
    city_id: str
    peak: PeakFares | None = None

    def get_fares(self, month: int) -> MountainFares:
        return self.peak if self.peak and month in self.peak.months else self


class BorderStation(TableRecord):
    name: str
    lat: float
    lng: float


class Vehicle(TableRecord):
    kind: VehicleKind
    seats: int
    daily_rent: Decimal
    litres_per_100_km: Decimal


class CarFreeVillage(TableRecord):
    car_park: LocalizedText
    fare: Decimal


class CarTable(TableRecord):
    min_driver_age: int
    # Smallest first.
    vehicles: tuple[Vehicle, ...]
    month_factors: tuple[Decimal, ...] = Field(min_length=12, max_length=12)
    fuel_per_litre: Decimal
    detour_factor: Decimal
    nightly_parking: Decimal
    excursion_parking: Decimal
    car_free_villages: dict[str, CarFreeVillage]


class SwissTable(AgeGroupTable):
    child_fare_share: Decimal
    half_fare_card: HalfFareCard
    travel_passes: tuple[SwissTravelPass, ...]
    excursions: tuple[Excursion, ...]
    fare_per_straight_km: Decimal
    foreign_fare_per_straight_km: Decimal
    border_stations: tuple[BorderStation, ...]
    car: CarTable

    def count_full_fares(self, ages: tuple[int, ...]) -> Decimal:
        """The party's single tickets as a multiple of one adult's."""
        shares = {"infant": Decimal(0), "child": self.child_fare_share}
        return sum((shares.get(self.get_age_group(age), Decimal(1)) for age in ages), Decimal(0))


@cache
def get_eurail_table() -> EurailTable:
    return read_table(DATA_DIRECTORY / "eurail.yaml", EurailTable)


@cache
def get_swiss_table() -> SwissTable:
    return read_table(DATA_DIRECTORY / "swiss.yaml", SwissTable)
