"""What to book next, and the entry rules."""

from duru.assistant.schemas import AssistantReply
from duru.assistant.tools.context import ToolContext
from duru.assistant.wording import join_lines
from duru.bookings.checklist import get_countries
from duru.bookings.titles import get_segment_title

LISTED_SEGMENT_COUNT = 5


def list_next_bookings(context: ToolContext, _arguments: object) -> AssistantReply:
    """List the flights, trains, stays and tickets still to book, the most urgent first."""
    wording = context.wording
    segments = [
        segment
        for segment in context.detail.segments
        if segment.status == "todo" and not segment.is_skipped
        if segment.start_date >= context.today
    ]
    lines = [
        wording.translate(
            "bookNow" if segment.book_by <= context.today else "bookBy",
            title=get_segment_title(context.catalog, segment, wording.language),
            date=segment.book_by,
        )
        for segment in sorted(segments, key=lambda segment: segment.book_by)[:LISTED_SEGMENT_COUNT]
    ]
    heading = wording.translate("toBook" if segments else "allBooked", count=len(segments))
    return AssistantReply(text=join_lines(heading, lines), screens=["bookings"])


def get_entry_rules(context: ToolContext, _arguments: object) -> AssistantReply:
    """Give this route's visa, passport, ETIAS, EES and UK ETA rules for a Korean passport."""
    wording = context.wording
    cities = [context.catalog.cities[city_id] for city_id in dict.fromkeys(context.city_ids)]
    entries = {city: get_countries()[city.country].entry for city in cities}
    lines = []
    if "schengen" in entries.values():
        lines += [wording.translate("schengenStay"), wording.translate("ees")]
    for item in context.detail.checklist:
        if item.kind == "passport" and item.due_date:
            lines.append(wording.translate("passport", date=item.due_date, year=item.due_date.year))
        elif item.kind == "etias" and item.due_date:
            lines.append(wording.translate("etias", date=item.due_date, year=item.due_date.year))
        elif item.kind in ("etias", "ukEta"):
            lines.append(wording.translate("etiasUnknown" if item.kind == "etias" else "ukEta"))
    if others := [wording.format_value(city) for city, kind in entries.items() if kind == "other"]:
        lines.append(wording.translate("otherEntry", cities=", ".join(others)))
    text = join_lines(wording.translate("entryRules"), lines, wording.translate("entryNote"))
    return AssistantReply(text=text, screens=["bookings"])
