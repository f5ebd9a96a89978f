"""Extracts the Swiss part of a route for the pass comparison."""

from datetime import date
from decimal import Decimal

from duru.core.geo import get_distance_km
from duru.passes.swiss_prices import ReachableExcursion, SwissRide, SwissRoute
from duru.passes.tables import Excursion, get_swiss_table
from duru.quotes.context import PricingContext
from duru.quotes.stays import list_nights
from duru.quotes.transport import DatedRide, estimate_fare_eur, is_swiss_ride, list_route_rides
from duru.routing.graph import get_graph
from duru.routing.legs import find_leg
from duru.routing.schemas import Leg, StopDates
from duru.trips.content import Stop

MAX_EXCURSION_ACCESS_MINUTES = 75
# A city this close to the border station is the border station.
MIN_BORDER_DISTANCE_KM = 5

DatedStop = tuple[Stop, StopDates]


def find_swiss_route(context: PricingContext) -> SwissRoute | None:
    """None unless the route has a stop in Switzerland."""
    cities = context.catalog.cities
    stops = [
        (stop, dates) for stop, dates in context.dated_stops if cities[stop.city_id].country == "CH"
    ]
    if not stops:
        return None
    rides = (_find_swiss_part(context, dated) for dated in list_route_rides(context))
    excursions = (_find_access(context, item, stops) for item in get_swiss_table().excursions)
    return SwissRoute(
        ages=context.route.party.ages,
        dates=sorted({day for _, dates in stops for day in _list_days(dates)}),
        night_count=sum(stop.nights for stop, _ in stops),
        city_ids=[stop.city_id for stop, _ in stops],
        rides=[ride for ride in rides if ride],
        excursions=[excursion for excursion in excursions if excursion],
    )


def _find_swiss_part(context: PricingContext, dated: DatedRide) -> SwissRide | None:
    ride, cities = dated.ride, context.catalog.cities
    origin, destination = cities[ride.from_city_id], cities[ride.to_city_id]
    if is_swiss_ride(context.catalog, ride):
        return SwissRide(dated.travel_date, ride.fare_eur, get_distance_km(origin, destination))
    # Night trains have their own fares, which no Swiss pass shortens.
    if ride.mode != "train" or "CH" not in (origin.country, destination.country):
        return None
    table, rates = get_swiss_table(), context.rates.won_per_unit
    border = min(
        table.border_stations,
        key=lambda station: (
            get_distance_km(origin, station) + get_distance_km(station, destination)
        ),
    )
    swiss_city, foreign_city = (
        (origin, destination) if origin.country == "CH" else (destination, origin)
    )
    swiss_km = get_distance_km(swiss_city, border)
    if swiss_km < MIN_BORDER_DISTANCE_KM:
        return None
    swiss_tariff = Decimal(swiss_km) * table.fare_per_straight_km
    foreign_tariff = (
        Decimal(get_distance_km(foreign_city, border)) * table.foreign_fare_per_straight_km
    )
    # A through ticket is cheaper than the two tariffs, and a pass saves only its Swiss share.
    through_fare_eur = estimate_fare_eur(context.catalog, dated, context.today)
    share_eur = through_fare_eur * swiss_tariff / (swiss_tariff + foreign_tariff)
    tariff_eur = swiss_tariff * rates["CHF"] / rates["EUR"]
    return SwissRide(dated.travel_date, min(share_eur, tariff_eur), swiss_km)


def _list_days(dates: StopDates) -> list[date]:
    """Full days first, then the days of departure and arrival."""
    arrival_day, *later_days = [*list_nights(dates), dates.departure_date]
    return [*later_days, arrival_day]


def _find_access(
    context: PricingContext, excursion: Excursion, stops: list[DatedStop]
) -> ReachableExcursion | None:
    def find_access_leg(dated_stop: DatedStop) -> Leg:
        stop, dates = dated_stop
        graph = get_graph(context.catalog, dates.arrival_date.month)
        return find_leg(graph, stop.city_id, excursion.city_id)

    stop, dates = min(stops, key=lambda dated_stop: find_access_leg(dated_stop).scheduled_minutes)
    leg = find_access_leg((stop, dates))
    if leg.scheduled_minutes > MAX_EXCURSION_ACCESS_MINUTES:
        return None
    cities = context.catalog.cities
    return ReachableExcursion(
        excursion=excursion,
        from_city_id=stop.city_id,
        dates=_list_days(dates),
        access_fare_eur=2 * leg.fare_eur,
        access_straight_km=2 * get_distance_km(cities[stop.city_id], cities[excursion.city_id]),
    )
