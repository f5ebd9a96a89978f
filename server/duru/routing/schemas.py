from datetime import date
from decimal import Decimal

from pydantic import ConfigDict, Field

from duru.catalog.connection import TravelMode
from duru.core.clock import get_today
from duru.core.schemas import ApiModel, LocalizedText, Slug
from duru.core.trip_limits import MAX_STOP_COUNT, Nights, StartDate


class Ride(ApiModel):
    """The part of one connection between two of its calls. Prices are for one adult."""

    model_config = ConfigDict(frozen=True)

    connection_id: str
    from_city_id: str
    to_city_id: str
    mode: TravelMode
    operator_id: str
    operator_name: str
    service: str | None
    minutes: int
    fare_eur: Decimal
    is_pass_covered: bool
    reservation_eur: Decimal
    is_overnight: bool


class Leg(ApiModel):
    """The journey between consecutive stops. Within one city it has no rides and 0 minutes."""

    model_config = ConfigDict(frozen=True)

    from_city_id: str
    to_city_id: str
    # `mode` and `connection_id` are those of the main ride. A stop selects this leg by storing
    # `connection_id` as its `outboundConnectionId`.
    mode: TravelMode
    connection_id: str | None
    scheduled_minutes: int
    door_to_door_minutes: int
    is_overnight: bool
    is_approximate: bool
    # True when no journey runs in the month of travel, and this one runs in other months.
    is_out_of_season: bool
    change_stations: tuple[LocalizedText, ...]
    # Every catalog city between the two ends, in travel order.
    en_route_city_ids: tuple[str, ...]
    fare_eur: Decimal
    rides: tuple[Ride, ...]


class GatewayFlight(ApiModel):
    """The flight from or to Incheon, with the journey between its airport and the stop."""

    model_config = ConfigDict(frozen=True)

    airport_id: str
    airport_name: LocalizedText
    airport_city_id: str
    # IATA codes, fastest first.
    airlines: tuple[str, ...]
    is_direct: bool
    flight_minutes: int
    # Between the airport and the centre of `airport_city_id`.
    transfer_minutes: int
    # Between `airport_city_id` and the stop; None when they are the same city.
    access_leg: Leg | None
    # The flight, the transfer and the access leg.
    door_to_door_minutes: int


class RouteFlights(ApiModel):
    arrival: GatewayFlight
    departure: GatewayFlight


class StopDates(ApiModel):
    arrival_date: date
    departure_date: date


class RouteSchedule(ApiModel):
    """`legs[i]` leaves stop `i` on `stop_dates[i].departure_date`."""

    stop_dates: list[StopDates]
    legs: list[Leg]
    # The nights at stops and on overnight legs.
    total_nights: int


class RouteStopInput(ApiModel):
    city_id: Slug
    nights: Nights = 0
    outbound_connection_id: Slug | None = None


class RouteRequest(ApiModel):
    stops: list[RouteStopInput] = Field(max_length=MAX_STOP_COUNT)
    start_date: StartDate = Field(default_factory=get_today)


class LegWithAlternatives(Leg):
    # The fastest leg of each other mode, such as a night train.
    alternatives: list[Leg]


class RouteLegs(ApiModel):
    stop_dates: list[StopDates]
    legs: list[LegWithAlternatives]
    # None when there are no stops.
    flights: RouteFlights | None
    total_nights: int
    # The legs' door-to-door minutes, without the Incheon flights.
    total_minutes: int


class InsertionRequest(RouteRequest):
    city_id: Slug


class Insertion(ApiModel):
    index: int
    added_minutes: int


class OptimizationRequest(RouteRequest):
    is_first_fixed: bool = False
    is_last_fixed: bool = False


class Optimization(ApiModel):
    # Indexes into the request's stops, in the new order.
    order: list[int]
    # Door to door, the Incheon flights included.
    minutes_saved: int
    is_optimal: bool
