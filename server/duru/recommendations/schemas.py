from datetime import date
from typing import Literal, get_args

from pydantic import Field

from duru.catalog.city import NearbyArea, Taste
from duru.catalog.connection import TravelMode
from duru.catalog.record import Month
from duru.core.party import Party
from duru.core.schemas import ApiModel, Companions, LocalizedText, Slug
from duru.core.trip_limits import MAX_PICKED_CITY_COUNT, Days, StartDate
from duru.routing.schemas import Leg, RouteFlights

DEFAULT_SUGGESTION_DAYS = 10


class RecommendationRequest(ApiModel):
    # City and region ids.
    cities: list[Slug] = Field(min_length=1, max_length=MAX_PICKED_CITY_COUNT)
    companions: Companions
    start_date: StartDate
    days: Days
    party: Party | None = None
    required_city_ids: list[Slug] = Field(default=[], max_length=MAX_PICKED_CITY_COUNT)
    first_city_id: Slug | None = None
    last_city_id: Slug | None = None
    # Orders the same stops so that night trains replace long daytime legs, and a stay night each.
    prefers_night_trains: bool = False


class RecommendedStop(ApiModel):
    city_id: str
    nights: int
    arrival_date: date
    departure_date: date
    # Set when the stop leaves on a night train or ferry in place of the default leg.
    outbound_connection_id: str | None
    activities: tuple[LocalizedText, ...]
    nearby: list[NearbyArea]
    # The ids of the best-known cities on the leg that leaves this stop, in travel order.
    en_route: list[str]


class SuggestedCity(ApiModel):
    city_id: str
    nights: int
    detour_minutes: int


class RouteReason(ApiModel):
    """Why the route is as it is.

    `openJaw`: flying home from `city_id` saves a leg by `mode` back to the arrival airport.
    `reordered`: starting in `city_id`, this order is faster than the order picked.
    `fastestOrder`: starting in `city_id`, no order is faster; `minutes_saved` is 0.
    """

    kind: Literal["openJaw", "reordered", "fastestOrder"]
    city_id: str
    minutes_saved: int
    mode: TravelMode | None = None


class Recommendation(ApiModel):
    stops: list[RecommendedStop]
    legs: list[Leg]
    flights: RouteFlights
    omitted_city_ids: list[str]
    # The nights at stops and on overnight legs.
    total_nights: int
    # The legs' door-to-door minutes, without the Incheon flights.
    total_minutes: int
    # The part of `total_nights` that exceeds the stops' usual stays.
    spare_nights: int
    suggested_cities: list[SuggestedCity]
    is_too_short: bool
    is_optimal: bool
    # None for a single stop, and with `prefers_night_trains`.
    reason: RouteReason | None


class SuggestionRequest(ApiModel):
    tastes: list[Taste] = Field(default=[], max_length=len(get_args(Taste)))
    month: Month
    companions: Companions
    days: Days = DEFAULT_SUGGESTION_DAYS


class Suggestion(ApiModel):
    city_ids: list[str]
