"""Chooses a restaurant near the day's path for each meal slot."""

from collections.abc import Sequence
from dataclasses import replace

from duru.assistant.drafting.day_plan import MEAL_SLOT_MINUTES, DayPlan
from duru.assistant.drafting.hours import is_closed
from duru.assistant.drafting.visits import find_first_location
from duru.catalog.city import City
from duru.catalog.place import Place
from duru.core.geo import get_distance_km
from duru.itinerary.day_minutes import MIDNIGHT

MAX_DETOUR_MINUTES = {"lunch": 15, "dinner": 45}
NEAREST_COUNT = 4
# In minutes of detour.
RANK_COST = 0.3
MIN_DINNER_MINUTES = 45


def choose_restaurants(
    plans: Sequence[DayPlan], restaurants: Sequence[Place], city: City
) -> list[DayPlan]:
    """Each is used once. A slot without an open restaurant nearby stays, and becomes a note."""
    filled_plans = []
    for plan in plans:
        for index, visit in enumerate(plan.visits):
            if visit.meal and not visit.place and not visit.kept_item:
                available = [
                    place for place in restaurants if not is_closed(place, plan.window.date, city)
                ]
                plan = _fill_slot(plan, index, available, city)
                restaurants = [
                    place for place in restaurants if place is not plan.visits[index].place
                ]
        filled_plans.append(plan)
    return filled_plans


def _fill_slot(plan: DayPlan, index: int, restaurants: Sequence[Place], city: City) -> DayPlan:
    before, slot, after = plan.visits[:index], plan.visits[index], plan.visits[index + 1 :]
    ends = find_first_location(reversed(before)), find_first_location(after)
    neighbours = [location for location in ends if location] or [city]
    direct_minutes = plan.get_travel_minutes(neighbours[0], neighbours[-1])
    if slot.meal == "dinner":
        restaurants = [
            place
            for place in restaurants
            if place.kind != "foodMarket" and place.visit_minutes >= MIN_DINNER_MINUTES
        ]
    nearest = sorted(
        restaurants,
        key=lambda place: sum(get_distance_km(place, neighbour) for neighbour in neighbours),
    )
    # The walk to a meal is not sightseeing, so the pace's limit does not apply to it.
    unlimited = replace(plan, limits=plan.limits._replace(sightseeing_minutes=MIDNIGHT))
    options = []
    for place in nearest[:NEAREST_COUNT]:
        leg_minutes = [plan.get_travel_minutes(neighbour, place) for neighbour in neighbours]
        detour = sum(leg_minutes) - direct_minutes
        minutes = min(place.visit_minutes, MEAL_SLOT_MINUTES)
        meal = replace(slot, location=place, place=place, duration_minutes=minutes)
        filled = unlimited.replace_visits((*before, meal, *after))
        if filled and detour <= MAX_DETOUR_MINUTES[slot.meal or "lunch"]:
            options.append((detour + RANK_COST * place.rank, filled))
    return min(options, key=lambda option: option[0])[1] if options else plan
