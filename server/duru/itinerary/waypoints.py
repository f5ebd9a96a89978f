"""Where each day at a stop starts and ends."""

from collections.abc import Mapping
from datetime import date, timedelta
from typing import NamedTuple

from duru.itinerary.schemas import Waypoint
from duru.routing.schemas import Leg
from duru.transit.service import find_main_station

# The stays with a known location, by city id and the date on which the night begins.
StaysByNight = Mapping[tuple[str, date], Waypoint]


class StopContext(NamedTuple):
    city_id: str
    arrival_date: date
    departure_date: date
    # None where the flight from or to Incheon uses the stop's own airport.
    inbound_leg: Leg | None
    outbound_leg: Leg | None


def find_origin(stop: StopContext, day: date, stays: StaysByNight) -> Waypoint | None:
    """Last night's stay; on arrival, the station, or without one the coming night's stay."""
    if day > stop.arrival_date:
        return stays.get((stop.city_id, day - timedelta(days=1)))
    return _find_station(stop.city_id, stop.inbound_leg, -1) or stays.get((stop.city_id, day))


def find_destination(stop: StopContext, day: date, stays: StaysByNight) -> Waypoint | None:
    if day < stop.departure_date:
        return stays.get((stop.city_id, day))
    return _find_station(stop.city_id, stop.outbound_leg, 0)


def _find_station(city_id: str, leg: Leg | None, ride_index: int) -> Waypoint | None:
    """The main station, if `leg.rides[ride_index]` is a train."""
    if not leg or not leg.rides or leg.rides[ride_index].mode not in ("train", "nightTrain"):
        return None
    station = find_main_station(city_id)
    return station and Waypoint(kind="station", name=station.name, lat=station.lat, lng=station.lng)
