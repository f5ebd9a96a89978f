"""Turns a finished plan into the items that the app previews and creates."""

from uuid import uuid4

from duru.assistant.drafting.day_plan import DayPlan
from duru.assistant.drafting.visits import CENTRE_RADIUS_KM, PlannedVisit
from duru.assistant.schemas import DraftDay, DraftItem
from duru.assistant.wording import Wording
from duru.catalog.city import City
from duru.catalog.place import Place
from duru.core.geo import get_distance_km
from duru.itinerary.day_minutes import format_time
from duru.itinerary.public_holidays import find_holiday_warning
from duru.itinerary.schemas import OwnDayPlace

# What a meal without a restaurant is named after.
Area = Place | OwnDayPlace | City


def build_draft_day(plan: DayPlan, city: City, wording: Wording) -> DraftDay:
    window = plan.window
    return DraftDay(
        stop_id=window.stop_id,
        day_offset=window.day_offset,
        city_id=city.id,
        date=window.date,
        free_from=None if window.free_from is None else format_time(window.free_from),
        free_until=None if window.free_until is None else format_time(window.free_until),
        holiday=find_holiday_warning(city, window.date),
        items=_build_items(plan, city, wording),
    )


def _build_items(plan: DayPlan, city: City, wording: Wording) -> list[DraftItem]:
    timetable = plan.build_timetable()
    if timetable is None:
        raise ValueError(f"The plan of {plan.window.date} in {city.id!r} has no timetable.")
    items: list[DraftItem] = []
    area: Area = city
    carried_minutes = 0
    for index, visit in enumerate(plan.visits):
        carried_minutes += timetable.travel_minutes[index]
        if isinstance(visit.location, Area):
            area = visit.location
        kept = visit.kept_item
        if not (kept or visit.place or visit.meal):
            continue
        items.append(
            DraftItem(
                id=kept.id if kept else uuid4(),
                source="kept" if kept else "ticket" if visit.is_ticket else "drafted",
                order=kept.order if kept else _get_order(items, plan.visits[index:]),
                start_time=kept.start_time if kept else format_time(timetable.start_minutes[index]),
                place=visit.place if isinstance(visit.place, Place) else None,
                own_place=visit.place if isinstance(visit.place, OwnDayPlace) else None,
                note=kept.note if kept else _build_note(plan, visit, area, city, wording),
                meal=visit.meal,
                visit_minutes=visit.duration_minutes,
                travel_minutes=carried_minutes,
            )
        )
        carried_minutes = 0
    return items


def _build_note(
    plan: DayPlan, visit: PlannedVisit, area: Area, city: City, wording: Wording
) -> str:
    """Names a meal without a restaurant, and the lunch that a day trip spans."""
    if visit.meal and not visit.place:
        is_way_back = visit.meal == "dinner" and get_distance_km(area, city) > CENTRE_RADIUS_KM
        if is_way_back or area is city:
            return wording.translate(f"{visit.meal}In", city=city)
        return wording.translate(f"{visit.meal}Near", place=area)
    is_day_trip = not (visit.meal or visit.value or visit.is_ticket)
    has_lunch = any(other.meal == "lunch" for other in plan.visits)
    return wording.translate("lunchThere") if is_day_trip and not has_lunch else ""


def _get_order(earlier: list[DraftItem], remaining: tuple[PlannedVisit, ...]) -> float:
    """Between the neighbouring orders, so that no kept item is rewritten."""
    upper = next((visit.kept_item.order for visit in remaining if visit.kept_item), None)
    if upper is None:
        return earlier[-1].order + 1 if earlier else 1
    return (earlier[-1].order + upper) / 2 if earlier else upper - 1
