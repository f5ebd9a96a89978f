"""The rules of a trip that its schema cannot express."""

from duru.catalog.service import get_catalog
from duru.core.clock import get_today
from duru.core.errors import InvalidInputError
from duru.core.trip_limits import MAX_STOP_COUNT, get_nights_limit
from duru.routing.service import get_schedule
from duru.trips.content import TripContent
from duru.trips.errors import StartDateInPastError, TooManyNightsError


def check_route(content: TripContent) -> None:
    if not 1 <= len(content.stops) <= MAX_STOP_COUNT:
        cause = f"expected 1 to {MAX_STOP_COUNT} stops, got {len(content.stops)}"
        raise InvalidInputError({"stops": cause})
    cities = get_catalog().cities
    unknown_cities = {
        f"stops.{index}.cityId": f"no city has id {stop.city_id!r}"
        for index, stop in enumerate(content.stops)
        if stop.city_id not in cities
    }
    if unknown_cities:
        raise InvalidInputError(unknown_cities)
    total_nights = get_schedule(content.stops, content.start_date).total_nights
    nights_limit = get_nights_limit(content.days)
    if total_nights > nights_limit:
        cause = f"{total_nights} nights exceed the limit of {nights_limit} for {content.days} days"
        raise TooManyNightsError({"stops": cause})


def check_start_date(content: TripContent) -> None:
    today = get_today()
    if content.start_date < today:
        raise StartDateInPastError({"startDate": f"{content.start_date} is before {today}"})
