"""Merges an edit of a trip per field and per stop."""

from collections.abc import Sequence

from duru.trips.content import Stop, TripContent
from duru.trips.merging import Merged, merge_order, merge_value

SCALAR_FIELDS = ("title", "companions", "party", "start_date", "days")


def merge_trip(
    base: TripContent, incoming: TripContent, current: TripContent
) -> Merged[TripContent]:
    fields: dict[str, Merged] = {
        name: merge_value(getattr(base, name), getattr(incoming, name), getattr(current, name))
        for name in SCALAR_FIELDS
    }
    fields["stops"] = merge_stops(base.stops, incoming.stops, current.stops)
    return Merged(
        current.model_copy(update={name: field.value for name, field in fields.items()}),
        has_conflict=any(field.has_conflict for field in fields.values()),
    )


def merge_stops(
    base: Sequence[Stop], incoming: Sequence[Stop], current: Sequence[Stop]
) -> Merged[tuple[Stop, ...]]:
    base_by_id, incoming_by_id, current_by_id = (
        {stop.id: stop for stop in stops} for stops in (base, incoming, current)
    )
    order = merge_order(list(base_by_id), list(incoming_by_id), list(current_by_id))
    merged_stops = [
        _merge_stop(base_by_id.get(key), incoming_by_id.get(key), current_by_id.get(key))
        for key in order.value
    ]
    editor_additions = {
        stop.city_id for stop in incoming if stop.id not in base_by_id | current_by_id
    }
    other_additions = {
        stop.city_id for stop in current if stop.id not in base_by_id | incoming_by_id
    }
    return Merged(
        tuple(stop.value for stop in merged_stops if stop.value),
        has_conflict=order.has_conflict
        or any(stop.has_conflict for stop in merged_stops)
        or not editor_additions.isdisjoint(other_additions),
    )


def _merge_stop(
    base: Stop | None, incoming: Stop | None, current: Stop | None
) -> Merged[Stop | None]:
    """None is a stop that the side does not have. A removal beats an edit."""
    merged = merge_value(base, incoming, current)
    return Merged(None, merged.has_conflict) if base and not current else merged
