"""Merges an edit of a segment."""

from duru.bookings.schemas import SegmentContent
from duru.itinerary.item_merging import merge_note
from duru.trips.merging import Merged, merge_value

# These merge as one value, so that a merge cannot end a booking before it starts.
SCHEDULE_FIELDS = (
    *("type", "from_city_id", "to_city_id"),
    *("start_date", "start_time", "end_date", "end_time"),
)
FIELD_GROUPS = (
    SCHEDULE_FIELDS,
    *((name,) for name in SegmentContent.model_fields if name not in (*SCHEDULE_FIELDS, "note")),
)


def merge_segment(
    base: SegmentContent, incoming: SegmentContent, current: SegmentContent
) -> Merged[SegmentContent]:
    fields: dict[str, object] = {"note": merge_note(base.note, incoming.note, current.note)}
    has_conflict = False
    for names in FIELD_GROUPS:
        merged = merge_value(
            *({name: getattr(side, name) for name in names} for side in (base, incoming, current))
        )
        fields |= merged.value
        has_conflict |= merged.has_conflict
    if incoming.status == "booked" and current.status == base.status == "todo":
        # The ticket is for the dates that the editor saw, even if the route has moved since.
        fields |= {name: getattr(incoming, name) for name in SCHEDULE_FIELDS}
    return Merged(SegmentContent.model_validate(fields), has_conflict)
