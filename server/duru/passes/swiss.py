"""Compares single tickets, Swiss passes and a rental car for the chosen excursions."""

from collections import Counter
from collections.abc import Collection, Sequence
from datetime import date
from typing import Literal

from pydantic import computed_field

from duru.core.schemas import ApiModel, LocalizedText
from duru.passes.pass_days import (
    PassUse,
    PassValidity,
    choose_pass_uses,
    list_pass_dates,
    sum_savings,
)
from duru.passes.swiss_prices import (
    ExcursionPrice,
    RentalCar,
    SwissFares,
    SwissPassPrice,
    SwissPrices,
)
from duru.passes.tables import AgeGroup

SwissOptionKind = Literal["singles", "halfFare", "travelPass", "travelPassFlex", "car"]
SwissLineKind = Literal["pass", "tickets", "rent", "fuel", "parking", "shuttle"]
DatedFares = tuple[date, SwissFares]


class SwissCostLine(ApiModel):
    kind: SwissLineKind
    amount_krw: int


class SwissOption(ApiModel):
    kind: SwissOptionKind
    lines: list[SwissCostLine]
    validity: PassValidity | None = None
    pass_dates: tuple[date, ...] = ()

    @computed_field
    @property
    def total_krw(self) -> int:
        return sum(line.amount_krw for line in self.lines)


class SwissExcursion(ApiModel):
    id: str
    name: LocalizedText
    from_city_id: str
    single_krw: int
    # None unless the excursion is selected.
    planned_date: date | None


class SwissComparison(ApiModel):
    valid_from: date
    url: str
    holder_counts: dict[AgeGroup, int]
    ride_count: int
    excursions: list[SwissExcursion]
    # The best of each kind, cheapest first. Single tickets win a tie.
    options: list[SwissOption]
    car: RentalCar | None


def compare_swiss_options(prices: SwissPrices, excursion_ids: Collection[str]) -> SwissComparison:
    selected = [excursion for excursion in prices.excursions if excursion.id in excursion_ids]
    planned_dates = _plan_dates(selected)
    journeys: list[DatedFares] = [(ride.travel_date, ride) for ride in prices.rides]
    journeys += [(planned_dates[excursion.id], excursion) for excursion in selected]

    singles_krw = sum(fares.single_krw for _, fares in journeys)
    options = [SwissOption(kind="singles", lines=_list_lines({"tickets": singles_krw}))]
    options += [_price_pass(product, journeys, singles_krw) for product in prices.passes]
    if prices.car:
        options.append(_price_car(prices.car, selected))
    best_by_kind: dict[SwissOptionKind, SwissOption] = {}
    for option in sorted(options, key=lambda option: option.total_krw):
        best_by_kind.setdefault(option.kind, option)

    return SwissComparison(
        valid_from=prices.valid_from,
        url=prices.url,
        holder_counts=prices.holder_counts,
        ride_count=len(prices.rides),
        excursions=[
            SwissExcursion(**dict(excursion), planned_date=planned_dates.get(excursion.id))
            for excursion in prices.excursions
        ],
        options=list(best_by_kind.values()),
        car=prices.car,
    )


def _plan_dates(excursions: Sequence[ExcursionPrice]) -> dict[str, date]:
    """Give each excursion the most suitable of its least busy days."""
    count_by_date: Counter[date] = Counter()
    planned_dates = {}
    for excursion in excursions:
        planned_dates[excursion.id] = min(excursion.dates, key=lambda day: count_by_date[day])
        count_by_date[planned_dates[excursion.id]] += 1
    return planned_dates


def _price_pass(
    product: SwissPassPrice, journeys: Sequence[DatedFares], singles_krw: int
) -> SwissOption:
    uses = [
        PassUse(str(index), day, day, fares.single_krw - fares.with_pass_krw[product.kind])
        for index, (day, fares) in enumerate(journeys)
    ]
    chosen_uses = choose_pass_uses(uses, product.validity)
    tickets_krw = singles_krw - sum_savings(chosen_uses)
    return SwissOption(
        kind="travelPassFlex" if product.validity.travel_days else product.kind,
        lines=_list_lines({"pass": product.price_krw, "tickets": tickets_krw}),
        validity=product.validity,
        pass_dates=tuple(list_pass_dates(chosen_uses)),
    )


def _price_car(car: RentalCar, excursions: Sequence[ExcursionPrice]) -> SwissOption:
    amounts: dict[SwissLineKind, int] = {
        "rent": car.rent_krw,
        "fuel": car.fuel_krw + sum(excursion.fuel_krw for excursion in excursions),
        "parking": car.parking_krw + sum(excursion.parking_krw for excursion in excursions),
        "shuttle": sum(stop.fare_krw for stop in car.car_free_stops),
        "tickets": sum(excursion.mountain_krw for excursion in excursions),
    }
    return SwissOption(kind="car", lines=_list_lines(amounts))


def _list_lines(amounts: dict[SwissLineKind, int]) -> list[SwissCostLine]:
    return [SwissCostLine(kind=kind, amount_krw=krw) for kind, krw in amounts.items() if krw]
