"""Merges an edit of a day item."""

from duru.itinerary.days import Day
from duru.itinerary.errors import NoteChangedError
from duru.itinerary.schemas import MAX_NOTE_LENGTH, DayItem, DayItemContent, StopDay
from duru.trips.errors import MergeConflictError
from duru.trips.merging import Merged, is_line_deletion, merge_lines, merge_value

# The fields of one group merge as one value.
FIELD_GROUPS = (("stop_id", "day_offset"), ("place_id", "own_place"), ("start_time",), ("order",))


def merge_item(
    base: DayItemContent, incoming: DayItemContent, current: DayItemContent
) -> Merged[DayItemContent]:
    """An omitted `order` is kept, unless the item moves to another day."""
    if base.order is None:
        base = base.model_copy(update={"order": current.order})
    if incoming.order is None and get_day(incoming) == get_day(base):
        incoming = incoming.model_copy(update={"order": base.order})

    fields: dict[str, object] = {"note": merge_note(base.note, incoming.note, current.note)}
    has_conflict = False
    for names in FIELD_GROUPS:
        merged = merge_value(
            *({name: getattr(item, name) for name in names} for item in (base, incoming, current))
        )
        fields |= merged.value
        has_conflict |= merged.has_conflict
    return Merged(current.model_copy(update=fields), has_conflict)


def merge_note(base: str, incoming: str, current: str) -> str:
    if is_line_deletion(base, incoming) and current != incoming:
        check_note_unchanged(base, current)
    note = merge_lines(base, incoming, current).strip()
    if len(note) > MAX_NOTE_LENGTH:
        cause = f"the merged note has {len(note)} characters; the limit is {MAX_NOTE_LENGTH}"
        raise MergeConflictError(f"note: {cause}", {"note": cause})
    return note


def check_note_unchanged(base: str, current: str) -> None:
    if current != base:
        raise NoteChangedError("The note changed since baseSnapshot.")


def get_day(item: DayItemContent | DayItem | StopDay) -> Day:
    return item.stop_id, item.day_offset
