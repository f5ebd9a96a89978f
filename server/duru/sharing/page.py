"""The read-only web page of a shared trip."""

from functools import partial

from babel.dates import format_interval, format_skeleton

from duru.catalog.presenters import get_country_name
from duru.catalog.service import get_catalog
from duru.core.schemas import Language
from duru.core.translations import render_localized
from duru.itinerary.schemas import DayItem
from duru.itinerary.service import list_day_items
from duru.routing.schemas import RouteSchedule
from duru.routing.service import get_schedule
from duru.sharing.repository import get_link
from duru.trips.content import Trip
from duru.trips.status import get_end_date

TEMPLATE_NAME = "share_page.html"
APP_URL_SCHEME = "duru"
# Day before month in English, as in the app.
LOCALES: dict[Language, str] = {"en": "en_GB", "ko": "ko"}


def render_share_page(trip: Trip | None, token: str, language: Language) -> str:
    """Without `trip`, the page says that the link no longer works."""
    if trip is None:
        return render_localized(TEMPLATE_NAME, language, trip=None)
    schedule = get_schedule(trip.stops, trip.start_date)
    cities = get_catalog().cities
    return render_localized(
        TEMPLATE_NAME,
        language,
        trip=trip,
        end_date=get_end_date(trip),
        schedule=schedule,
        cities=[cities[stop.city_id] for stop in trip.stops],
        day_items=_list_visible_items(trip, schedule),
        app_url=f"{APP_URL_SCHEME}://share/{token}",
        format_date=partial(format_skeleton, locale=LOCALES[language]),
        format_dates=partial(format_interval, locale=LOCALES[language]),
        get_country_name=get_country_name,
    )


def _list_visible_items(trip: Trip, schedule: RouteSchedule) -> list[DayItem]:
    """Notes can hold door codes, so they are omitted unless the owner chose to show them."""
    items = list_day_items(trip, schedule)
    if get_link(trip.id).share_page_shows_notes:
        return items
    return [item.model_copy(update={"note": ""}) for item in items if item.place or item.own_place]
