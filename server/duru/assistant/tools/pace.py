"""Whether the route and its days are sensibly paced."""

from collections import Counter
from collections.abc import Iterator

from duru.assistant.schemas import AssistantReply
from duru.assistant.tools.context import ToolContext
from duru.assistant.wording import join_lines

LONG_LEG_MINUTES = 6 * 60
MAX_FINDING_COUNT = 8


def check_pace(context: ToolContext, _arguments: object) -> AssistantReply:
    """Judge the nights in each city, the travel days and the planned days against usual ones."""
    wording, detail = context.wording, context.detail
    findings = list(_list_findings(context))
    heading = wording.translate("paceFindings" if findings else "paceSensible")
    summary = wording.translate(
        "paceSummary",
        nights=wording.format_nights(sum(stop.nights for stop in detail.stops)),
        duration=wording.format_duration(sum(leg.door_to_door_minutes for leg in detail.legs)),
    )
    return AssistantReply(text=join_lines(heading, findings[:MAX_FINDING_COUNT], summary))


def _list_findings(context: ToolContext) -> Iterator[str]:
    wording, cities = context.wording, context.catalog.cities
    nights_by_city: Counter[str] = Counter()
    for stop in context.trip.stops:
        nights_by_city[stop.city_id] += stop.nights
    for city_id, nights in nights_by_city.items():
        usual = cities[city_id].nights
        if not usual.min <= nights <= usual.max:
            yield wording.translate(
                "shortStay" if nights < usual.min else "longStay",
                city=cities[city_id],
                nights=wording.format_nights(nights),
                usual=wording.format_nights(usual.usual),
            )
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
