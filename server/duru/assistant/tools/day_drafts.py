"""Proposes the items of one day."""

import datetime

from pydantic import BaseModel, Field

from duru.assistant.drafting.generator import DraftOptions, draft_itinerary
from duru.assistant.schemas import AssistantReply, DayProposal, DraftPreferences, Interest, Pace
from duru.assistant.tools.context import ToolContext
from duru.catalog.place import Place
from duru.itinerary.schemas import ItineraryDay


class DayChoice(BaseModel):
    """With no day given, the first full day without items is drafted."""

    date: datetime.date | None = None
    day_number: int | None = Field(
        default=None, description="From 1, within `city` if given, else the trip. -1 is the last."
    )
    city: str | None = None
    places: list[str] = Field(default_factory=list, max_length=10, description="To include.")
    pace: Pace = "balanced"
    interests: list[Interest] = Field(default_factory=list, max_length=6)


def draft_day(context: ToolContext, choice: DayChoice) -> AssistantReply:
    """Propose a timed plan for one day from the city guide, around its existing items."""
    wording = context.wording
    places = [
        place for place in map(context.get_location, choice.places) if isinstance(place, Place)
    ]
    day = _choose_day(context, choice, places)
    city_ids = [stop_day.city_id for stop_day in day.stop_days]
    city = context.catalog.cities[city_ids[-1]]
    for place in places:
        if place.city_id not in city_ids:
            raise context.build_error("placeElsewhere", place=place, date=day.date, city=city)
    options = DraftOptions(
        DraftPreferences(pace=choice.pace, interests=tuple(choice.interests)),
        wording.language,
        only_date=day.date,
        requested_place_ids=frozenset(place.id for place in places),
    )
    days = draft_itinerary(context.catalog, context.detail, options)
    items = [item for drafted in days for item in drafted.items]
    if all(item.source == "kept" for item in items):
        raise context.build_error("noFreeTime", date=day.date)
    sentences = [wording.translate("dayDraft", date=day.date)]
    sentences += [
        wording.translate("placeLeftOut", place=place)
        for place in places
        if all(item.place != place for item in items)
    ]
    if any(drafted.holiday for drafted in days):
        sentences.append(wording.translate("holiday"))
    title = wording.translate("dayTitle", date=day.date, city=city)
    return AssistantReply(text=" ".join(sentences), proposals=[DayProposal(title=title, days=days)])


def _choose_day(context: ToolContext, choice: DayChoice, places: list[Place]) -> ItineraryDay:
    days = context.detail.itinerary_days
    has_day = choice.date is not None or choice.day_number is not None
    city_name = choice.city or (places[0].city_id if places and not has_day else None)
    if city_name and not choice.date:
        city_id = context.city_ids[context.get_stop_index(city_name)]
        days = [day for day in days if any(part.city_id == city_id for part in day.stop_days)]
    if not has_day:
        planned_dates = {item.date for item in context.detail.day_items}
        ends = (days[0].date, days[-1].date)
        return min(
            days,
            key=lambda day: (
                day.date < context.today,
                day.date in ends or len(day.stop_days) > 1,
                day.date in planned_dates,
            ),
        )
    if choice.date:
        matches = [day for day in days if day.date == choice.date]
    elif choice.day_number == -1:
        matches = days[-1:]
    else:
        matches = [day for number, day in enumerate(days, 1) if number == choice.day_number]
        if not matches and city_name:
            return _choose_day(context, choice.model_copy(update={"city": None}), places)
    if not matches:
        raise context.build_error("noSuchDay", first=days[0].date, last=days[-1].date)
    return matches[0]
