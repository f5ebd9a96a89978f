"""The Eurail calculator: a trip's rides as segments, and the verdict on those selected."""

from collections import Counter
from collections.abc import Iterator
from datetime import date
from uuid import UUID

from duru.billing.entitlements import require_pack
from duru.catalog.service import get_catalog
from duru.core.clock import get_today
from duru.currency.money import round_won
from duru.currency.service import get_rates
from duru.passes.eurail import compare_eurail_passes
from duru.passes.tables import EurailTable
from duru.quotes.content import QuoteRoute
from duru.quotes.context import PricingContext
from duru.quotes.presenters import build_rates
from duru.quotes.providers import get_price_provider
from duru.quotes.schemas import EurailComparison, EurailDayTrip, EurailRequest, EurailSegment
from duru.quotes.tables import get_transport_table
from duru.quotes.transport import (
    DatedRide,
    get_countries,
    has_national_tariff,
    list_leg_rides,
    list_route_rides,
    price_ride,
)
from duru.routing.graph import get_graph
from duru.routing.legs import find_leg
from duru.routing.schemas import Ride
from duru.routing.service import check_city_ids
from duru.trips.access import get_trip
from duru.trips.content import TripContent


def calculate_eurail(trip_id: UUID, user_id: UUID, request: EurailRequest) -> EurailComparison:
    trip = get_trip(trip_id, user_id)
    require_pack(user_id, "self")
    check_city_ids(
        {f"dayTrips.{index}.cityId": day.city_id for index, day in enumerate(request.day_trips)}
    )
    return compare_trip_passes(trip, request)


def compare_trip_passes(trip: TripContent, request: EurailRequest) -> EurailComparison:
    """The caller has checked access to `trip` and the Self Pack."""
    route = QuoteRoute.model_validate(trip)
    context = PricingContext(get_catalog(), route, get_rates(), get_today())
    table = get_price_provider().get_eurail_table(route)
    segments = list(_list_segments(context, table, request))
    selected = [segment for segment in segments if segment.is_selected]
    verdict = compare_eurail_passes(
        selected, route.party.ages, request.travel_class, table, context.rates
    )
    return EurailComparison(
        **dict(verdict),
        segments=segments,
        travel_day_count=len(
            {segment.departure_date for segment in selected if segment.is_covered}
        ),
        rates=build_rates(context.rates, context.today),
        prices_valid_from=table.valid_from,
        url=table.url,
    )


def _list_segments(
    context: PricingContext, table: EurailTable, request: EurailRequest
) -> Iterator[EurailSegment]:
    rides: list[tuple[DatedRide, EurailDayTrip | None]]
    rides = [(dated, None) for dated in list_route_rides(context)]
    rides += [(dated, day) for day in request.day_trips for dated in _list_day_rides(context, day)]
    holder_count = sum(table.get_age_group(age) != "infant" for age in context.route.party.ages)
    occurrences: Counter[str] = Counter()

    for dated, day_trip in sorted(rides, key=lambda entry: entry[0].travel_date):
        ride = dated.ride
        key = f"{dated.travel_date}_{ride.from_city_id}_{ride.to_city_id}_{ride.mode}"
        occurrences[key] += 1
        segment_id = f"{key}_{occurrences[key]}"
        _, estimate_krw = price_ride(context, dated)
        if request.travel_class == "first" and ride.mode == "train":
            estimate_krw = round_won(estimate_krw * get_transport_table().first_class_factor)
        is_covered = (
            ride.is_pass_covered and get_countries(context.catalog, ride) <= table.countries
        )
        reservation_krw = _price_reservation(context, table, ride) * holder_count
        yield EurailSegment(
            id=segment_id,
            departure_date=dated.travel_date,
            arrival_date=dated.arrival_date,
            fare_krw=request.corrected_fares_krw.get(segment_id, estimate_krw),
            is_covered=is_covered,
            reservation_krw=reservation_krw if is_covered else 0,
            from_city_id=ride.from_city_id,
            to_city_id=ride.to_city_id,
            mode=ride.mode,
            service=ride.service or ride.operator_name,
            day_trip=day_trip,
            is_selected=segment_id not in request.excluded_segment_ids,
            is_corrected=segment_id in request.corrected_fares_krw,
            estimate_krw=estimate_krw,
        )


def _price_reservation(context: PricingContext, table: EurailTable, ride: Ride) -> int:
    """For one pass holder. An international train's fee does not apply under a national tariff."""
    if not ride.reservation_eur or has_national_tariff(context.catalog, ride):
        return 0
    return context.rates.convert_to_won(ride.reservation_eur + table.booking_fee_eur, "EUR")


def _list_day_rides(context: PricingContext, day_trip: EurailDayTrip) -> list[DatedRide]:
    """Empty when the route no longer has a night at a stop on that date."""
    day = day_trip.travel_date
    base_city_id = _find_night_city_id(context, day)
    if base_city_id is None:
        return []
    graph = get_graph(context.catalog, day.month)
    return [
        *list_leg_rides(find_leg(graph, base_city_id, day_trip.city_id), day),
        *list_leg_rides(find_leg(graph, day_trip.city_id, base_city_id), day),
    ]


def _find_night_city_id(context: PricingContext, day: date) -> str | None:
    for stop, dates in context.dated_stops:
        if dates.arrival_date <= day < dates.departure_date:
            return stop.city_id
    return None
