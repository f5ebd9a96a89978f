"""Routing over the loaded catalog. Every city id must be in the catalog."""

from collections.abc import Sequence
from datetime import date

from duru.catalog.service import get_catalog
from duru.routing.schedule import ScheduledStop, build_flights, build_schedule
from duru.routing.schemas import RouteFlights, RouteSchedule


def get_schedule(stops: Sequence[ScheduledStop], start_date: date) -> RouteSchedule:
    """The dates of `stops`, the legs between them and the total nights."""
    return build_schedule(get_catalog(), stops, start_date)


def get_flights(
    first_city_id: str, last_city_id: str, start_date: date, return_date: date
) -> RouteFlights:
    """The flights from and to Incheon. `return_date` is the last stop's departure date."""
    return build_flights(get_catalog(), first_city_id, last_city_id, start_date, return_date)
