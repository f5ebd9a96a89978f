"""Compares Eurail passes with single tickets."""

from collections import Counter
from collections.abc import Sequence
from datetime import date

from duru.core.schemas import ApiModel
from duru.currency.money import ExchangeRates
from duru.passes.pass_days import PassUse, PassValidity, choose_pass_uses, list_pass_dates
from duru.passes.tables import AgeGroup, EurailProduct, EurailTable, TravelClass


class PassSegment(ApiModel):
    """Amounts are for the whole party."""

    id: str
    departure_date: date
    arrival_date: date
    fare_krw: int
    is_covered: bool
    # What pass holders pay instead of the fare.
    reservation_krw: int


class PassHolderLine(ApiModel):
    age_group: AgeGroup
    count: int
    unit_krw: int


class EurailPassOption(ApiModel):
    id: str
    validity: PassValidity
    holders: list[PassHolderLine]
    pass_krw: int
    reservations_krw: int
    # Single tickets for the segments that the pass is not used on.
    uncovered_krw: int
    total_krw: int
    # Negative when single tickets cost less.
    saving_krw: int
    pass_dates: list[date]
    segment_ids: list[str]


class EurailVerdict(ApiModel):
    singles_krw: int
    # Cheapest in total first.
    passes: list[EurailPassOption]
    # Whether the first of `passes` costs less than single tickets. A tie does not pay off.
    pays_off: bool


def count_pass_holders(ages: Sequence[int], table: EurailTable) -> dict[AgeGroup, int]:
    """`child` counts free child passes; each further child needs a youth pass."""
    counts: Counter[AgeGroup] = Counter(table.get_age_group(age) for age in sorted(ages)[::-1])
    companion_count = sum(age >= table.min_companion_age for age in ages)
    paying_child_count = counts["child"] - companion_count * table.free_children_per_companion
    if paying_child_count > 0:
        counts["child"] -= paying_child_count
        counts["youth"] += paying_child_count
    return dict(+counts)


def compare_eurail_passes(
    segments: Sequence[PassSegment],
    ages: Sequence[int],
    travel_class: TravelClass,
    table: EurailTable,
    rates: ExchangeRates,
) -> EurailVerdict:
    """Price each pass whose validity period spans all the covered `segments`."""
    uses = [
        PassUse(
            segment.id,
            segment.departure_date,
            segment.arrival_date,
            segment.fare_krw - segment.reservation_krw,
        )
        for segment in segments
        if segment.is_covered
    ]
    holder_counts = count_pass_holders(ages, table)

    def list_holders(product: EurailProduct) -> list[PassHolderLine]:
        prices = product.prices[travel_class]
        unit_krw = {group: rates.convert_to_won(prices[group], table.currency) for group in prices}
        return [
            PassHolderLine(age_group=group, count=count, unit_krw=unit_krw.get(group, 0))
            for group, count in holder_counts.items()
        ]

    options = [
        _price_option(product, list_holders(product), segments, uses)
        for product in table.passes
        if _spans_uses(product.validity, uses)
    ]
    options.sort(key=lambda option: option.total_krw)
    return EurailVerdict(
        singles_krw=sum(segment.fare_krw for segment in segments),
        passes=options,
        pays_off=bool(options) and options[0].saving_krw > 0,
    )


def _spans_uses(validity: PassValidity, uses: Sequence[PassUse]) -> bool:
    if not uses:
        return False
    last_date = validity.get_last_date(min(use.departure_date for use in uses))
    return all(use.arrival_date <= last_date for use in uses)


def _price_option(
    product: EurailProduct,
    holders: list[PassHolderLine],
    segments: Sequence[PassSegment],
    uses: Sequence[PassUse],
) -> EurailPassOption:
    chosen_uses = choose_pass_uses(uses, product.validity)
    chosen_ids = {use.id for use in chosen_uses}
    pass_krw = sum(line.count * line.unit_krw for line in holders)
    reservations_krw = sum(
        segment.reservation_krw for segment in segments if segment.id in chosen_ids
    )
    uncovered_krw = sum(segment.fare_krw for segment in segments if segment.id not in chosen_ids)
    total_krw = pass_krw + reservations_krw + uncovered_krw
    return EurailPassOption(
        id=product.id,
        validity=product.validity,
        holders=holders,
        pass_krw=pass_krw,
        reservations_krw=reservations_krw,
        uncovered_krw=uncovered_krw,
        total_krw=total_krw,
        saving_krw=sum(segment.fare_krw for segment in segments) - total_krw,
        pass_dates=list_pass_dates(chosen_uses),
        segment_ids=[use.id for use in chosen_uses],
    )
