"""What to book next, and the entry rules."""

from pydantic import BaseModel, Field

from duru.assistant.schemas import AssistantReply
from duru.assistant.tools.context import ToolContext
from duru.assistant.wording import join_lines
from duru.bookings.checklist import get_countries
from duru.bookings.schemas import SegmentType
from duru.bookings.titles import get_segment_title
from duru.catalog.presenters import get_country_name

LISTED_SEGMENT_COUNT = 5
RULE_KEYS_BY_ENTRY = {"schengen": ["schengenStay", "ees", "etiasUnknown"], "uk": ["ukEta"]}


class BookingSearch(BaseModel):
    types: list[SegmentType] = Field(default_factory=list, description="Default: every type.")


class EntryQuestion(BaseModel):
    country: str | None = Field(default=None, description="The ISO 3166 alpha-2 code asked about.")


def list_next_bookings(context: ToolContext, search: BookingSearch) -> AssistantReply:
    """List the flights, trains, stays and tickets still to book, the most urgent first."""
    wording = context.wording
    segments = [
        segment
        for segment in context.detail.segments
        if segment.status == "todo" and not segment.is_skipped
        if segment.start_date >= context.today
        if segment.type in search.types or not search.types
    ]
    lines = [
        wording.translate(
            "bookNow" if segment.book_by <= context.today else "bookBy",
            title=get_segment_title(context.catalog, segment, wording.language),
            date=segment.book_by,
        )
        for segment in sorted(segments, key=lambda segment: segment.book_by)[:LISTED_SEGMENT_COUNT]
    ]
    empty_key = "typeBooked" if search.types else "allBooked"
    heading = wording.translate("toBook" if segments else empty_key, count=len(segments))
    return AssistantReply(text=join_lines(heading, lines), screens=["bookings"])


def get_entry_rules(context: ToolContext, question: EntryQuestion) -> AssistantReply:
    """Give this route's visa, passport, ETIAS, EES and UK ETA rules for a Korean passport."""
    wording = context.wording
    cities = [context.catalog.cities[city_id] for city_id in dict.fromkeys(context.city_ids)]
    if question.country and all(city.country != question.country for city in cities):
        return _describe_other_country(context, question.country)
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


def _describe_other_country(context: ToolContext, country: str) -> AssistantReply:
    wording = context.wording
    if country not in get_countries():
        raise context.build_error("unknownName", name=country)
    name, keys = get_country_name(country), RULE_KEYS_BY_ENTRY.get(get_countries()[country].entry)
    if keys is None:
        raise context.build_error("noEntryRules", country=name)
    heading = wording.translate("countryEntryRules", country=name)
    lines = [wording.translate(key) for key in keys]
    return AssistantReply(text=join_lines(heading, lines, wording.translate("entryNote")))
