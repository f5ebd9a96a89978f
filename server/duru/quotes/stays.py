"""Three stays for each stop, from budget to upscale."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, timedelta
from decimal import Decimal
from math import ceil
from typing import get_args

from duru.catalog.city import City
from duru.currency.money import round_won
from duru.quotes.content import SitePrice, StayOffer, StayTier
from duru.quotes.context import PricingContext
from duru.quotes.links import build_stay_links
from duru.quotes.providers import ObservedRoomRate
from duru.quotes.tables import ESTIMATE_STEP_KRW, get_lodging_table, get_stay_table
from duru.routing.schemas import StopDates
from duru.trips.content import Stop

STAY_TIERS: tuple[StayTier, ...] = get_args(StayTier)


def list_nights(dates: StopDates) -> list[date]:
    night_count = (dates.departure_date - dates.arrival_date).days
    return [dates.arrival_date + timedelta(days=offset) for offset in range(night_count)]


def build_stay_offers(
    context: PricingContext, room_rates: Sequence[ObservedRoomRate]
) -> list[StayOffer]:
    rates_by_night = defaultdict(list)
    for rate in room_rates:
        rates_by_night[rate.city_id, rate.tier, rate.night].append(rate)
    return [
        _build_offer(
            context,
            stop,
            dates,
            tier,
            [
                rate
                for night in list_nights(dates)
                for rate in rates_by_night[stop.city_id, tier, night]
            ],
        )
        for stop, dates in context.dated_stops
        if stop.nights
        for tier in STAY_TIERS
    ]


def estimate_night_eur(city: City, tier: StayTier, night: date, today: date) -> Decimal:
    """A double room."""
    table = get_stay_table()
    months = table.scene_months.get(city.scene, table.factors.months)
    factors = table.factors.model_copy(update={"months": months})
    base_rate = table.city_rates.get(city.id) or table.country_rates[city.country]
    return base_rate * table.tier_factors[tier] * factors.get_factor(night, today)


def _build_offer(
    context: PricingContext,
    stop: Stop,
    dates: StopDates,
    tier: StayTier,
    room_rates: Sequence[ObservedRoomRate],
) -> StayOffer:
    table, party = get_stay_table(), context.route.party
    city = context.catalog.cities[stop.city_id]
    room_count = table.count_rooms(party)
    guest_count = ceil(len(party.ages) / room_count)
    lodging = get_lodging_table().cities.get(city.id, {}).get(tier)

    name, site_prices = _find_cheapest_observed(room_rates, stop.nights, guest_count)
    if lodging and name is None:
        name = lodging.name
    kind = lodging.kind if lodging and lodging.name == name else "hotel"
    lowest = next(iter(site_prices), None)
    is_dorm_bed = lowest is None and kind == "hostel" and len(party.ages) == 1
    if lowest:
        nightly_krw = lowest.price_krw
    else:
        factor = table.dorm_bed_factor if is_dorm_bed else table.occupancy_factors[guest_count]
        total_eur = sum(
            estimate_night_eur(city, tier, night, context.today) for night in list_nights(dates)
        )
        exact_krw = context.rates.convert_to_won(total_eur * factor / stop.nights, "EUR")
        nightly_krw = round_won(Decimal(exact_krw), ESTIMATE_STEP_KRW)

    links = build_stay_links(city, dates.arrival_date, dates.departure_date, party, name)
    return StayOffer(
        id=f"{stop.id}_{tier}",
        stop_id=stop.id,
        city_id=city.id,
        tier=tier,
        kind=kind,
        name=name,
        check_in=dates.arrival_date,
        check_out=dates.departure_date,
        nights=stop.nights,
        room_count=room_count,
        is_dorm_bed=is_dorm_bed,
        nightly_krw=nightly_krw,
        site=lowest.site if lowest else None,
        range=None if lowest else table.range.build_range(nightly_krw),
        site_prices=site_prices,
        url=(lowest and lowest.url) or links[0].url,
        search_links=links,
        total_krw=nightly_krw * room_count * stop.nights,
    )


def _find_cheapest_observed(
    room_rates: Sequence[ObservedRoomRate], night_count: int, guest_count: int
) -> tuple[str | None, list[SitePrice]]:
    """The cheapest lodging with a large enough room on every night, and its sites' averages."""
    rates_by_room = defaultdict(list)
    for rate in room_rates:
        if rate.guest_count >= guest_count:
            rates_by_room[rate.name, rate.site, rate.guest_count].append(rate)
    complete_rooms = [rates for rates in rates_by_room.values() if len(rates) == night_count]
    if not complete_rooms:
        return None, []
    complete_rooms.sort(key=lambda rates: (sum(rate.price_krw for rate in rates), rates[0].name))
    name = complete_rooms[0][0].name
    price_by_site: dict[str, SitePrice] = {}
    for rates in complete_rooms:
        if rates[0].name == name:
            price_by_site.setdefault(rates[0].site, _average_rates(rates))
    return name, list(price_by_site.values())


def _average_rates(rates: Sequence[ObservedRoomRate]) -> SitePrice:
    return SitePrice(
        site=rates[0].site,
        price_krw=round_won(Decimal(sum(rate.price_krw for rate in rates)) / len(rates)),
        observed_on=min(rate.observed_on for rate in rates),
        url=rates[0].url,
    )
