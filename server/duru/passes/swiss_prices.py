"""What the Swiss part of a trip costs the party, in won, before excursions are chosen."""

from collections import Counter
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from math import ceil
from typing import Literal

from duru.core.schemas import ApiModel, LocalizedText
from duru.currency.money import ExchangeRates, round_won
from duru.passes.pass_days import PassValidity
from duru.passes.tables import AgeGroup, Excursion, SwissTable, VehicleKind

SwissPassKind = Literal["halfFare", "travelPass"]


@dataclass(frozen=True)
class SwissRide:
    travel_date: date
    fare_eur: Decimal
    straight_km: float


@dataclass(frozen=True)
class ReachableExcursion:
    excursion: Excursion
    from_city_id: str
    # The days at `from_city_id`, most suitable first.
    dates: list[date]
    # There and back, between `from_city_id` and the excursion's own city.
    access_fare_eur: Decimal
    access_straight_km: float


@dataclass(frozen=True)
class SwissRoute:
    ages: tuple[int, ...]
    # Every date spent in Switzerland.
    dates: list[date]
    night_count: int
    city_ids: list[str]
    rides: list[SwissRide]
    excursions: list[ReachableExcursion]


class SwissFares(ApiModel):
    single_krw: int
    with_pass_krw: dict[SwissPassKind, int]


class SwissRidePrice(SwissFares):
    travel_date: date


class ExcursionPrice(SwissFares):
    """The fares include the journey from `from_city_id`."""

    id: str
    name: LocalizedText
    from_city_id: str
    dates: list[date]
    # By car: the mountain tickets alone, and the drive and the car park.
    mountain_krw: int
    fuel_krw: int
    parking_krw: int


class SwissPassPrice(ApiModel):
    kind: SwissPassKind
    validity: PassValidity
    price_krw: int


class CarFreeStop(ApiModel):
    city_id: str
    car_park: LocalizedText
    fare_krw: int


class RentalCar(ApiModel):
    vehicle: VehicleKind
    vehicle_count: int
    day_count: int
    rent_krw: int
    fuel_krw: int
    parking_krw: int
    car_free_stops: list[CarFreeStop]


class SwissPrices(ApiModel):
    valid_from: date
    url: str
    holder_counts: dict[AgeGroup, int]
    rides: list[SwissRidePrice]
    excursions: list[ExcursionPrice]
    passes: list[SwissPassPrice]
    # None when nobody is old enough to rent one.
    car: RentalCar | None


def price_swiss_route(route: SwissRoute, table: SwissTable, rates: ExchangeRates) -> SwissPrices:
    pricer = _SwissPricer(route, table, rates)
    can_drive = max(route.ages) >= table.car.min_driver_age
    return SwissPrices(
        valid_from=table.valid_from,
        url=table.url,
        holder_counts=pricer.holder_counts,
        rides=[pricer.price_ride(ride) for ride in route.rides],
        excursions=[pricer.price_excursion(excursion) for excursion in route.excursions],
        # The Family Card needs a paying pass holder.
        passes=pricer.price_passes() if pricer.paying_count else [],
        car=pricer.price_car() if can_drive else None,
    )


class _SwissPricer:
    def __init__(self, route: SwissRoute, table: SwissTable, rates: ExchangeRates) -> None:
        self.route, self.table, self.rates = route, table, rates
        self.holder_counts = Counter[AgeGroup](table.get_age_group(age) for age in route.ages)
        self.paying_count = self.holder_counts["adult"] + self.holder_counts["youth"]
        self.full_fare_count = table.count_full_fares(route.ages)
        self.half_fare_count = self.paying_count * table.half_fare_card.fare_share
        vehicles = table.car.vehicles
        self.vehicle = next(
            (vehicle for vehicle in vehicles if vehicle.seats >= len(route.ages)), vehicles[-1]
        )
        self.vehicle_count = ceil(len(route.ages) / self.vehicle.seats)

    def price_ride(self, ride: SwissRide) -> SwissRidePrice:
        fare_krw = self.rates.convert_to_won(ride.fare_eur, "EUR")
        return SwissRidePrice(
            travel_date=ride.travel_date,
            single_krw=round_won(fare_krw * self.full_fare_count),
            with_pass_krw={"halfFare": round_won(fare_krw * self.half_fare_count), "travelPass": 0},
        )

    def price_excursion(self, reachable: ReachableExcursion) -> ExcursionPrice:
        excursion = reachable.excursion
        fares = excursion.get_fares(reachable.dates[0].month)
        mountain_krw = self._convert_francs(fares.fare)
        fare_krw = mountain_krw + self.rates.convert_to_won(reachable.access_fare_eur, "EUR")
        parking = self.table.car.excursion_parking if reachable.access_straight_km else Decimal(0)
        return ExcursionPrice(
            id=excursion.id,
            name=excursion.name,
            from_city_id=reachable.from_city_id,
            dates=reachable.dates,
            single_krw=round_won(fare_krw * self.full_fare_count),
            with_pass_krw={
                "halfFare": round_won(fare_krw * self.half_fare_count),
                "travelPass": self._convert_francs(fares.travel_pass_fare) * self.paying_count,
            },
            mountain_krw=round_won(mountain_krw * self.full_fare_count),
            fuel_krw=self._price_fuel(reachable.access_straight_km),
            parking_krw=self._convert_francs(parking * self.vehicle_count),
        )

    def price_passes(self) -> list[SwissPassPrice]:
        card = self.table.half_fare_card
        card_krw = self._convert_francs(card.price) * self.paying_count
        return [
            SwissPassPrice(kind="halfFare", validity=card.validity, price_krw=card_krw),
            *(
                SwissPassPrice(
                    kind="travelPass",
                    validity=product.validity,
                    price_krw=self._convert_francs(product.adult) * self.holder_counts["adult"]
                    + self._convert_francs(product.youth) * self.holder_counts["youth"],
                )
                for product in self.table.travel_passes
            ),
        ]

    def price_car(self) -> RentalCar:
        car, route = self.table.car, self.route
        rent = sum(
            self.vehicle.daily_rent * car.month_factors[day.month - 1] for day in route.dates
        )
        parking = car.nightly_parking * route.night_count
        return RentalCar(
            vehicle=self.vehicle.kind,
            vehicle_count=self.vehicle_count,
            day_count=len(route.dates),
            rent_krw=self._convert_francs(Decimal(rent) * self.vehicle_count),
            fuel_krw=self._price_fuel(sum(ride.straight_km for ride in route.rides)),
            parking_krw=self._convert_francs(parking * self.vehicle_count),
            car_free_stops=[
                CarFreeStop(
                    city_id=city_id,
                    car_park=village.car_park,
                    fare_krw=self._convert_francs(village.fare * self.full_fare_count),
                )
                for city_id in route.city_ids
                if (village := car.car_free_villages.get(city_id))
            ],
        )

    def _price_fuel(self, straight_km: float) -> int:
        road_km = Decimal(straight_km) * self.table.car.detour_factor
        litres = road_km / 100 * self.vehicle.litres_per_100_km * self.vehicle_count
        return self._convert_francs(litres * self.table.car.fuel_per_litre)

    def _convert_francs(self, amount: Decimal) -> int:
        return self.rates.convert_to_won(amount, "CHF")
