"""Builds each date of a trip: its stops, its local legs and its warnings."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from itertools import pairwise
from uuid import UUID

from duru.catalog.service import get_catalog
from duru.core.geo import Located
from duru.itinerary.day_warnings import get_available_minutes, list_warnings
from duru.itinerary.days import Day, get_dates_by_day
from duru.itinerary.durations import estimate_leg_minutes, get_visit_minutes
from duru.itinerary.item_merging import get_day
from duru.itinerary.schemas import DayItem, ItineraryDay, LocalLeg, StopDay
from duru.itinerary.waypoints import StaysByNight, StopContext, find_destination, find_origin
from duru.routing.schemas import RouteFlights, RouteSchedule
from duru.transit.service import find_leg
from duru.trips.content import TripContent


def build_itinerary_days(
    trip: TripContent,
    schedule: RouteSchedule,
    flights: RouteFlights,
    items: Sequence[DayItem],
    stays: StaysByNight,
) -> list[ItineraryDay]:
    """`items` are in travel order, as `list_day_items` returns them."""
    stops = _build_stop_contexts(trip, schedule, flights)
    items_by_day: dict[Day, list[DayItem]] = defaultdict(list)
    for item in items:
        items_by_day[get_day(item)].append(item)

    stop_days: dict[date, list[StopDay]] = defaultdict(list)
    planned_minutes: dict[date, int] = defaultdict(int)
    for (stop_id, day_offset), day in get_dates_by_day(trip, schedule).items():
        stop = stops[stop_id]
        stop_day = StopDay(
            stop_id=stop_id,
            day_offset=day_offset,
            city_id=stop.city_id,
            origin=find_origin(stop, day, stays),
            destination=find_destination(stop, day, stays),
            local_legs=[],
        )
        stop_items = items_by_day[stop_id, day_offset]
        stop_day.local_legs, travel_minutes = _find_local_legs(stop_day, stop_items)
        stop_days[day].append(stop_day)
        planned_minutes[day] += travel_minutes + sum(map(get_visit_minutes, stop_items))

    cities = get_catalog().cities
    ordered_stops = list(stops.values())
    return [
        ItineraryDay(
            date=day,
            stop_days=parts,
            warnings=list_warnings(
                day,
                [item for part in parts for item in items_by_day[get_day(part)]],
                [cities[part.city_id] for part in parts],
                planned_minutes[day],
                get_available_minutes(day, ordered_stops, schedule.legs, flights),
            ),
        )
        for day, parts in stop_days.items()
    ]


def _build_stop_contexts(
    trip: TripContent, schedule: RouteSchedule, flights: RouteFlights
) -> dict[UUID, StopContext]:
    legs = [flights.arrival.access_leg, *schedule.legs, flights.departure.access_leg]
    return {
        stop.id: StopContext(stop.city_id, dates.arrival_date, dates.departure_date, *stop_legs)
        for stop, dates, stop_legs in zip(
            trip.stops, schedule.stop_dates, pairwise(legs), strict=True
        )
    }


def _find_local_legs(stop_day: StopDay, items: Sequence[DayItem]) -> tuple[list[LocalLeg], int]:
    """The legs between consecutive distinct locations, and their total minutes."""
    points: list[tuple[UUID | None, Located]] = [
        (item.id, location) for item in items if (location := item.location)
    ]
    if stop_day.origin:
        points.insert(0, (None, stop_day.origin))
    if stop_day.destination:
        points.append((None, stop_day.destination))

    legs, total_minutes = [], 0
    for (from_item_id, start), (to_item_id, end) in pairwise(points):
        if (start.lat, start.lng) != (end.lat, end.lng):
            transit = find_leg(stop_day.city_id, start, end)
            legs.append(LocalLeg(from_item_id=from_item_id, to_item_id=to_item_id, transit=transit))
            total_minutes += estimate_leg_minutes(transit, start, end)
    return legs, total_minutes
