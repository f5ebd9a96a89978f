"""The free time of each day, between journeys. Entered times replace the assumed ones."""

from collections.abc import Mapping
from datetime import date, timedelta

from duru.assistant.drafting.fixed_visits import build_fixed_visits, list_booked_tickets
from duru.assistant.drafting.visits import TIME_STEP_MINUTES, DayWindow, PlannedVisit
from duru.bookings.schemas import Segment
from duru.bookings.timing import INCHEON_ID, TRANSPORT_TYPES
from duru.catalog.place import Place
from duru.itinerary.day_minutes import MIDNIGHT, parse_time
from duru.itinerary.day_warnings import AIRPORT_CHECK_IN_MINUTES, ARRIVAL_FLIGHT_MINUTES
from duru.itinerary.visit_order import DAY_START_MINUTE
from duru.routing.schemas import GatewayFlight
from duru.trip_details.schemas import TripDetail, TripStop

ASSUMED_LANDING_MINUTE = DAY_START_MINUTE + ARRIVAL_FLIGHT_MINUTES
ASSUMED_TAKEOFF_MINUTE = 19 * 60
ASSUMED_NIGHT_DEPARTURE_MINUTE = 19 * 60
ASSUMED_NIGHT_ARRIVAL_MINUTE = 9 * 60 + 30
BORDER_MINUTES = 60
LUGGAGE_MINUTES = 45
STATION_MINUTES = 60
SHORT_FLIGHT_ARRIVAL_MINUTES = 75
DAY_VISIT_MINUTES = 4 * 60


def list_day_windows(trip: TripDetail, places: Mapping[str, Place]) -> list[DayWindow]:
    """In travel order. `places` holds the places of the trip's tickets."""
    windows = []
    arrival_minute = _get_first_arrival_minute(trip)
    for index, stop in enumerate(trip.stops):
        dates = [stop.arrival_date + timedelta(days=offset) for offset in range(stop.nights + 1)]
        fixed = [
            _list_fixed_visits(trip, stop, offset, day, places) for offset, day in enumerate(dates)
        ]
        if index == len(trip.legs):
            departure_minute, next_arrival_minute = _get_last_departure_minute(trip), 0
        else:
            earliest = arrival_minute + DAY_VISIT_MINUTES if stop.nights == 0 else DAY_START_MINUTE
            earliest = _get_finish_minute(fixed[-1], earliest)
            departure_minute, next_arrival_minute = _get_leg_minutes(trip, index, earliest)
        arrival_minute += -arrival_minute % TIME_STEP_MINUTES
        departure_minute -= departure_minute % TIME_STEP_MINUTES
        windows += [
            DayWindow(
                stop_id=stop.id,
                day_offset=offset,
                city_id=stop.city_id,
                date=day,
                free_from=arrival_minute if offset == 0 else None,
                free_until=departure_minute if offset == stop.nights else None,
                is_landing_day=index == offset == 0,
                fixed_visits=fixed[offset],
            )
            for offset, day in enumerate(dates)
        ]
        arrival_minute = next_arrival_minute
    return windows


def _list_fixed_visits(
    trip: TripDetail, stop: TripStop, day_offset: int, day: date, places: Mapping[str, Place]
) -> tuple[PlannedVisit, ...]:
    items = [
        item for item in trip.day_items if (item.stop_id, item.day_offset) == (stop.id, day_offset)
    ]
    tickets = [
        ticket
        for ticket in list_booked_tickets(trip.segments)
        if (ticket.from_city_id, ticket.start_date) == (stop.city_id, day)
    ]
    return build_fixed_visits(day, items, tickets, places)


def _get_finish_minute(visits: tuple[PlannedVisit, ...], earliest: int) -> int:
    minute = 0
    for visit in visits:
        minute = max(minute, visit.earliest_start) + visit.duration_minutes
    return max(minute, earliest)


def _get_first_arrival_minute(trip: TripDetail) -> int:
    stop, flight = trip.stops[0], trip.flights.arrival
    landing_minute = ASSUMED_LANDING_MINUTE
    for segment in _list_journeys(trip):
        if segment.from_city_id == INCHEON_ID and segment.end_time:
            landing_minute = _get_end_minute(segment, segment.end_time, stop.arrival_date)
    minute = landing_minute + BORDER_MINUTES + _get_ground_minutes(flight) + LUGGAGE_MINUTES
    return max(minute, _find_entered_arrival(trip, stop) or 0)


def _get_last_departure_minute(trip: TripDetail) -> int:
    stop, flight = trip.stops[-1], trip.flights.departure
    takeoff_minute = ASSUMED_TAKEOFF_MINUTE
    for segment in _list_journeys(trip):
        if segment.to_city_id == INCHEON_ID and segment.start_time:
            day_shift = (segment.start_date - stop.departure_date).days
            takeoff_minute = parse_time(segment.start_time) + day_shift * MIDNIGHT
    minute = takeoff_minute - AIRPORT_CHECK_IN_MINUTES - _get_ground_minutes(flight)
    return min(minute, _find_entered_departure(trip, stop) or MIDNIGHT)


def _get_leg_minutes(trip: TripDetail, index: int, earliest_departure: int) -> tuple[int, int]:
    """When the free time ends at stop `index`, and when it starts at the next stop."""
    leg = trip.legs[index]
    departure = _find_entered_departure(trip, trip.stops[index])
    arrival = _find_entered_arrival(trip, trip.stops[index + 1])
    if leg.is_overnight:
        return departure or ASSUMED_NIGHT_DEPARTURE_MINUTE, arrival or ASSUMED_NIGHT_ARRIVAL_MINUTE
    journey_minutes = leg.door_to_door_minutes + LUGGAGE_MINUTES
    if departure is None:
        departure = arrival - journey_minutes - STATION_MINUTES if arrival else earliest_departure
    return departure, arrival or departure + journey_minutes


def _find_entered_departure(trip: TripDetail, stop: TripStop) -> int | None:
    minutes = [
        parse_time(segment.start_time)
        - (AIRPORT_CHECK_IN_MINUTES if segment.type == "flight" else STATION_MINUTES)
        for segment in _list_journeys(trip)
        if segment.start_time
        and (segment.from_city_id, segment.start_date) == (stop.city_id, stop.departure_date)
    ]
    return min(minutes, default=None)


def _find_entered_arrival(trip: TripDetail, stop: TripStop) -> int | None:
    minutes = [
        parse_time(segment.end_time)
        + (SHORT_FLIGHT_ARRIVAL_MINUTES if segment.type == "flight" else 0)
        + LUGGAGE_MINUTES
        for segment in _list_journeys(trip)
        if segment.end_time
        and segment.to_city_id == stop.city_id
        and (segment.end_date or segment.start_date) == stop.arrival_date
    ]
    return max(minutes, default=None)


def _list_journeys(trip: TripDetail) -> list[Segment]:
    return [
        segment
        for segment in trip.segments
        if segment.type in TRANSPORT_TYPES and not segment.is_skipped
    ]


def _get_end_minute(segment: Segment, end_time: str, day: date) -> int:
    """Counted from the start of `day`."""
    return parse_time(end_time) + ((segment.end_date or segment.start_date) - day).days * MIDNIGHT


def _get_ground_minutes(flight: GatewayFlight) -> int:
    return flight.door_to_door_minutes - flight.flight_minutes
