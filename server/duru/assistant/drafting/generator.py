"""Drafts a trip's days from its guide places."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from itertools import groupby
from random import Random

from duru.assistant.drafting.day_plan import start_day_plan
from duru.assistant.drafting.day_trips import add_day_trips, count_day_trips, list_day_trips
from duru.assistant.drafting.fixed_visits import list_booked_tickets
from duru.assistant.drafting.hours import MEAL_KINDS
from duru.assistant.drafting.meals import choose_restaurants
from duru.assistant.drafting.presenters import build_draft_day
from duru.assistant.drafting.profile import build_profile
from duru.assistant.drafting.search import fill_days
from duru.assistant.drafting.visits import DayWindow
from duru.assistant.drafting.windows import list_day_windows
from duru.assistant.schemas import DraftDay, DraftItem, DraftPreferences
from duru.assistant.wording import Wording
from duru.catalog.city import City
from duru.catalog.place import Place
from duru.catalog.snapshot import Catalog
from duru.core.geo import Located
from duru.core.schemas import Language
from duru.itinerary.schemas import DayItem
from duru.itinerary.travel_minutes import cache_travel_minutes
from duru.trip_details.schemas import TripDetail

# Multiply the appeal of a place that the redrafted day had, and of one that was asked for.
REJECTED_FACTOR = 0.2
REQUESTED_FACTOR = 100_000


@dataclass(frozen=True)
class DraftOptions:
    preferences: DraftPreferences
    language: Language
    seed: int = 0
    # Drafts only this date. The other dates of `base_days` are returned unchanged.
    only_date: date | None = None
    base_days: Sequence[DraftDay] = ()
    requested_place_ids: frozenset[str] = frozenset()

    @property
    def rejected_items(self) -> list[DraftItem]:
        """What the redrafted date held before."""
        return [item for day in self.base_days if day.date == self.only_date for item in day.items]


def draft_itinerary(catalog: Catalog, trip: TripDetail, options: DraftOptions) -> list[DraftDay]:
    """One entry for each day of each stop, in travel order."""
    other_days = [day for day in options.base_days if day.date != options.only_date]
    windows = [
        window
        for window in list_day_windows(trip, catalog.places)
        if options.only_date in (None, window.date)
    ]
    days = list(other_days)
    for _, stop_windows in groupby(windows, key=lambda window: window.stop_id):
        days += _draft_stop(catalog, trip, options, list(stop_windows), days)
    stop_indexes = {stop.id: index for index, stop in enumerate(trip.stops)}
    return sorted(days, key=lambda day: (day.date, stop_indexes.get(day.stop_id, 0)))


def _draft_stop(
    catalog: Catalog,
    trip: TripDetail,
    options: DraftOptions,
    windows: Sequence[DayWindow],
    drafted_days: Sequence[DraftDay],
) -> list[DraftDay]:
    city = catalog.cities[windows[0].city_id]
    profile = build_profile(options.preferences, trip.party)
    items = [*trip.day_items, *(item for day in drafted_days for item in day.items)]
    places = _list_unused_places(catalog.places_by_city[city.id], items, trip)
    suitable = [
        place
        for place in places
        if profile.is_suitable(place) or place.id in options.requested_place_ids
    ]
    factors = {item.place.id: REJECTED_FACTOR for item in options.rejected_items if item.place}
    factors |= dict.fromkeys(options.requested_place_ids, REQUESTED_FACTOR)
    appeals = {
        place: profile.get_appeal(place) * factors.get(place.id, 1)
        for place in suitable
        if not place.is_excursion and place.kind not in MEAL_KINDS
    }

    excursions = [
        place for place in suitable if place.is_excursion and factors.get(place.id, 1) >= 1
    ]
    requested = [place for place in excursions if place.id in options.requested_place_ids]
    visited = _list_visited_locations(catalog, trip, city, [*items, *options.rejected_items])
    day_trips = requested or list_day_trips(city, excursions, visited, options.language)
    full_day_count = sum(window.is_full_day for window in windows)
    day_trip_count = len(requested) or count_day_trips(full_day_count, day_trips, appeals)

    get_travel_minutes = cache_travel_minutes(city.id)
    plans = [start_day_plan(window, profile.limits, get_travel_minutes) for window in windows]
    plans = add_day_trips(plans, day_trips, day_trip_count, city)
    for meal in ("lunch", "dinner"):
        plans = [plan.add_meal_slot(meal, city.country) for plan in plans]
    plans = fill_days(plans, appeals, city, Random(options.seed))
    plans = choose_restaurants(plans, [place for place in places if place.kind in MEAL_KINDS], city)
    return [build_draft_day(plan, city, Wording(options.language)) for plan in plans]


def _list_unused_places(
    places: Sequence[Place], items: Sequence[DayItem | DraftItem], trip: TripDetail
) -> list[Place]:
    used_ids = {item.place.id for item in items if item.place}
    used_ids |= {ticket.place_id for ticket in list_booked_tickets(trip.segments)}
    # Neighbouring towns list some of the same sights under their own ids.
    used_names = {item.place.name for item in items if item.place and item.place.is_excursion}
    return [place for place in places if place.id not in used_ids and place.name not in used_names]


def _list_visited_locations(
    catalog: Catalog, trip: TripDetail, city: City, items: Sequence[DayItem | DraftItem]
) -> list[Located]:
    """Where a day trip from `city` would repeat a part of the trip."""
    other_cities = [catalog.cities[stop.city_id] for stop in trip.stops if stop.city_id != city.id]
    return [*other_cities, *(place for item in items if (place := item.place or item.own_place))]
