"""Builds the recommendation for a request: the planned route, with what to do along it."""

from collections.abc import Collection, Sequence
from datetime import timedelta

from duru.catalog.city import City, NearbyArea
from duru.catalog.snapshot import Catalog
from duru.core.party import DEFAULT_PARTIES
from duru.popularity.figures import Popularity
from duru.recommendations.additions import suggest_additions
from duru.recommendations.nights import get_night_budget
from duru.recommendations.picks import resolve_picks
from duru.recommendations.planner import plan_route
from duru.recommendations.profile import TravellerProfile
from duru.recommendations.reason import find_reason
from duru.recommendations.schemas import Recommendation, RecommendationRequest, RecommendedStop
from duru.routing.ordering import TravelPeriod
from duru.routing.schedule import build_flights, build_schedule
from duru.routing.schemas import Leg, RouteStopInput, StopDates

MAX_TOO_SHORT_DAYS = 2
MAX_CHILD_AGE = 12
EN_ROUTE_CITY_COUNT = 2
# A nearby area this close to another stop, about 4 km, is that stop.
SAME_LOCATION_DEGREES = 0.05


def build_recommendation(
    catalog: Catalog, popularity: Popularity, request: RecommendationRequest
) -> Recommendation:
    picks = resolve_picks(catalog, request)
    start_date = request.start_date
    return_date = start_date + timedelta(days=get_night_budget(request.days))
    period = TravelPeriod(catalog, start_date, return_date)
    party = request.party or DEFAULT_PARTIES[request.companions]
    is_family = request.companions == "family" or min(party.ages) <= MAX_CHILD_AGE
    profile = TravellerProfile(
        catalog,
        popularity,
        request.companions,
        period.graph.month,
        is_family,
        picks.flight_only_city_ids,
    )

    plan = plan_route(profile, period, picks, prefers_night_trains=request.prefers_night_trains)
    city_ids = [stop.city_id for stop in plan.stops]
    schedule = build_schedule(catalog, plan.stops, start_date)
    flights = build_flights(
        catalog, city_ids[0], city_ids[-1], start_date, schedule.stop_dates[-1].departure_date
    )
    en_route_ids = _list_en_route_ids(catalog, schedule.legs, city_ids)
    return Recommendation(
        stops=[
            _build_stop(catalog, city_ids, stop, dates, en_route)
            for stop, dates, en_route in zip(
                plan.stops, schedule.stop_dates, [*en_route_ids, []], strict=True
            )
        ],
        legs=schedule.legs,
        flights=flights,
        omitted_city_ids=[city_id for city_id in picks.city_ids if city_id not in city_ids],
        total_nights=schedule.total_nights,
        total_minutes=sum(leg.door_to_door_minutes for leg in schedule.legs),
        spare_nights=plan.spare_nights,
        suggested_cities=suggest_additions(
            profile, period.graph, picks, city_ids, plan.spare_nights
        ),
        is_too_short=request.days <= MAX_TOO_SHORT_DAYS,
        is_optimal=plan.is_optimal,
        reason=None
        if request.prefers_night_trains
        else find_reason(period, picks, city_ids, flights),
    )


def _build_stop(
    catalog: Catalog,
    route_city_ids: Collection[str],
    stop: RouteStopInput,
    dates: StopDates,
    en_route: list[str],
) -> RecommendedStop:
    city = catalog.cities[stop.city_id]
    other_cities = [catalog.cities[city_id] for city_id in route_city_ids if city_id != city.id]
    return RecommendedStop(
        city_id=city.id,
        nights=stop.nights,
        arrival_date=dates.arrival_date,
        departure_date=dates.departure_date,
        outbound_connection_id=stop.outbound_connection_id,
        activities=city.activities,
        nearby=[area for area in city.nearby if not _is_among(area, other_cities)],
        en_route=en_route,
    )


def _is_among(area: NearbyArea, cities: Collection[City]) -> bool:
    return any(
        abs(area.lat - city.lat) + abs(area.lng - city.lng) < SAME_LOCATION_DEGREES
        for city in cities
    )


def _list_en_route_ids(
    catalog: Catalog, legs: Sequence[Leg], route_city_ids: Collection[str]
) -> list[list[str]]:
    """For each leg, the best-known cities on it that are neither stops nor on an earlier leg."""
    used_ids = set(route_city_ids)
    ids_by_leg = []
    for leg in legs:
        passed_ids = () if leg.is_overnight else leg.en_route_city_ids
        city_ids = [city_id for city_id in passed_ids if city_id not in used_ids]
        best_ids = sorted(city_ids, key=lambda city_id: catalog.cities[city_id].rank)
        ids_by_leg.append(sorted(best_ids[:EN_ROUTE_CITY_COUNT], key=city_ids.index))
        used_ids.update(ids_by_leg[-1])
    return ids_by_leg
