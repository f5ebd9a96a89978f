"""Whether the route and its days are sensibly paced."""

from collections import Counter
from collections.abc import Iterator

from pydantic import BaseModel, Field

from duru.assistant.schemas import AssistantReply
from duru.assistant.tools.context import ToolContext
from duru.assistant.wording import join_lines
from duru.catalog.city import City

LONG_LEG_MINUTES = 6 * 60
MAX_FINDING_COUNT = 8


class PaceQuestion(BaseModel):
    city: str | None = Field(default=None, description="Judges only the stay in this city.")
    nights: int | None = Field(default=None, ge=0, description="Default: those planned there.")


def check_pace(context: ToolContext, question: PaceQuestion) -> AssistantReply:
    """Judge the nights in each city, the travel days and the planned days against usual ones."""
    wording, detail = context.wording, context.detail
    if question.city:
        city = context.get_city(question.city)
        nights = _count_nights(context).get(city.id) if question.nights is None else question.nights
        return AssistantReply(text=_describe_stay(context, city, nights))
    findings = list(_list_findings(context))
    heading = wording.translate("paceFindings" if findings else "paceSensible")
    summary = wording.translate(
        "paceSummary",
        nights=wording.format_nights(sum(stop.nights for stop in detail.stops)),
        duration=wording.format_duration(sum(leg.door_to_door_minutes for leg in detail.legs)),
    )
    return AssistantReply(text=join_lines(heading, findings[:MAX_FINDING_COUNT], summary))


def _count_nights(context: ToolContext) -> Counter[str]:
    nights_by_city: Counter[str] = Counter()
    for stop in context.trip.stops:
        nights_by_city[stop.city_id] += stop.nights
    return nights_by_city


def _describe_stay(context: ToolContext, city: City, nights: int | None) -> str:
    wording = context.wording
    usual = wording.format_nights(city.nights.usual)
    if nights is None:
        return wording.translate("usualStay", city=city, usual=usual)
    key = "sensibleStay"
    if nights < city.nights.min:
        key = "shortStay"
    elif nights > city.nights.max:
        key = "longStay"
    return wording.translate(key, city=city, nights=wording.format_nights(nights), usual=usual)


def _list_findings(context: ToolContext) -> Iterator[str]:
    wording, cities = context.wording, context.catalog.cities
    for city_id, nights in _count_nights(context).items():
        city = cities[city_id]
        if not city.nights.min <= nights <= city.nights.max:
            yield _describe_stay(context, city, nights)
    for leg in context.detail.legs:
        if leg.door_to_door_minutes >= LONG_LEG_MINUTES and not leg.is_overnight:
            yield wording.translate(
                "longLeg",
                origin=cities[leg.from_city_id],
                destination=cities[leg.to_city_id],
                duration=wording.format_duration(leg.door_to_door_minutes),
            )
    for day in context.detail.itinerary_days:
        if any(warning.kind == "fullDay" for warning in day.warnings):
            yield wording.translate("fullDay", date=day.date)
