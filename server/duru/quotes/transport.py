"""The fare model of trains, buses, ferries and short flights."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal

from duru.catalog.snapshot import Catalog
from duru.currency.money import round_won
from duru.passes.tables import get_swiss_table
from duru.quotes.content import TransportLink
from duru.quotes.context import PricingContext
from duru.quotes.links import build_ride_link
from duru.quotes.tables import RangeFactors, get_step, get_transport_table
from duru.routing.rides import get_duration_minutes
from duru.routing.schemas import Leg, Ride

FARE_PRECISION_EUR = Decimal("0.1")


@dataclass(frozen=True)
class DatedRide:
    ride: Ride
    travel_date: date

    @property
    def arrival_date(self) -> date:
        return self.travel_date + timedelta(days=self.ride.is_overnight)


def list_leg_rides(leg: Leg | None, departure_date: date) -> list[DatedRide]:
    """A ride that follows an overnight one leaves on the next day."""
    rides: list[DatedRide] = []
    for ride in leg.rides if leg else ():
        rides.append(DatedRide(ride, rides[-1].arrival_date if rides else departure_date))
    return rides


def list_rides_between_stops(context: PricingContext) -> list[DatedRide]:
    return [
        ride
        for leg, dates in zip(context.schedule.legs, context.schedule.stop_dates, strict=False)
        for ride in list_leg_rides(leg, dates.departure_date)
    ]


def list_route_rides(context: PricingContext) -> list[DatedRide]:
    """Every ride from the route's arrival airport to its departure airport."""
    return [
        *list_leg_rides(context.gateways.arrival.access_leg, context.route.start_date),
        *list_rides_between_stops(context),
        *list_leg_rides(context.gateways.departure.access_leg, context.return_date),
    ]


def get_countries(catalog: Catalog, ride: Ride) -> set[str]:
    return {catalog.cities[ride.from_city_id].country, catalog.cities[ride.to_city_id].country}


def is_swiss_ride(catalog: Catalog, ride: Ride) -> bool:
    return ride.mode != "flight" and get_countries(catalog, ride) == {"CH"}


def has_national_tariff(catalog: Catalog, ride: Ride) -> bool:
    """Whether `ride` stays in a country whose tickets have one price and need no reservation."""
    countries = get_countries(catalog, ride)
    is_domestic = len(countries) == 1 and ride.mode != "flight"
    return is_domestic and countries <= get_transport_table().fixed_fare_countries


def has_fixed_fare(catalog: Catalog, ride: Ride) -> bool:
    # A short part of a long-distance service is priced by demand, like the whole.
    service_minutes = get_duration_minutes(catalog.connections[ride.connection_id])
    is_short = service_minutes <= get_transport_table().max_fixed_fare_minutes
    is_regional = is_short and ride.mode != "flight" and not ride.reservation_eur
    return is_regional or has_national_tariff(catalog, ride)


def get_range_factors(catalog: Catalog, ride: Ride) -> RangeFactors:
    table = get_transport_table()
    return table.fixed_fare_range if has_fixed_fare(catalog, ride) else table.range


def estimate_fare_eur(catalog: Catalog, dated: DatedRide, today: date) -> Decimal:
    """One adult in 2nd class."""
    if has_fixed_fare(catalog, dated.ride):
        return dated.ride.fare_eur
    table = get_transport_table()
    factor = table.factors.get_factor(dated.travel_date, today)
    if dated.ride.mode == "train":
        factor *= table.level_factor
    return (dated.ride.fare_eur * factor).quantize(FARE_PRECISION_EUR)


def price_ride(context: PricingContext, dated: DatedRide) -> tuple[int, int]:
    """The fare in won of one adult and of the party."""
    fare_eur = estimate_fare_eur(context.catalog, dated, context.today)
    adult_krw = context.rates.convert_to_won(fare_eur, "EUR")
    ages = context.route.party.ages
    if is_swiss_ride(context.catalog, dated.ride):
        fare_count = get_swiss_table().count_full_fares(ages)
    else:
        shares = get_transport_table().age_shares[dated.ride.mode]
        fare_count = sum((get_step(shares, age) for age in ages), Decimal(0))
    return adult_krw, round_won(adult_krw * fare_count)


def build_transport_links(
    context: PricingContext, rides: Iterable[DatedRide]
) -> list[TransportLink]:
    return [_build_transport_link(context, dated) for dated in rides]


def _build_transport_link(context: PricingContext, dated: DatedRide) -> TransportLink:
    adult_krw, total_krw = price_ride(context, dated)
    link = build_ride_link(context.catalog, dated.ride, dated.travel_date, context.route.party)
    return TransportLink(
        **dict(dated.ride),
        **dict(link),
        travel_date=dated.travel_date,
        adult_krw=adult_krw,
        range=get_range_factors(context.catalog, dated.ride).build_range(total_krw),
        total_krw=total_krw,
    )
