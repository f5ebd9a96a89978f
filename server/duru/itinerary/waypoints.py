"""Where each day at a stop starts and ends."""

from collections.abc import Mapping
from datetime import date, timedelta
from typing import NamedTuple

from duru.catalog.service import get_catalog
from duru.itinerary.schemas import Waypoint
from duru.routing.schemas import Leg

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
    """The station of `leg.rides[ride_index]`, if it is a train and the city has transit data."""
    ride = leg.rides[ride_index] if leg and leg.rides else None
    transit = get_catalog().transit.get(city_id)
    if not ride or not transit or ride.mode not in ("train", "nightTrain"):
        return None
    other_city_id = ride.to_city_id if ride.from_city_id == city_id else ride.from_city_id
    station = transit.get_train_station(other_city_id, ride.is_overnight)
    return Waypoint(kind="station", name=station.name, lat=station.lat, lng=station.lng)
