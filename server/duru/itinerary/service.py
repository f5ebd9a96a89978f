"""Reads and edits day items."""

from collections.abc import Mapping
from uuid import UUID

from pydantic import ConfigDict, TypeAdapter

from duru.catalog.service import find_places
from duru.core.errors import InvalidInputError
from duru.core.trip_limits import MAX_DAYS
from duru.itinerary import repository
from duru.itinerary.days import Day, get_dates_by_day
from duru.itinerary.errors import ItemDeletedError, TooManyItemsError
from duru.itinerary.item_merging import check_note_unchanged, get_day, merge_item
from duru.itinerary.repository import DayTotals
from duru.itinerary.schemas import DayItem, DayItemContent, SaveDayItemRequest
from duru.routing.schemas import RouteSchedule
from duru.routing.service import get_schedule
from duru.trips.content import Trip
from duru.trips.edits import Edit, edit_trip
from duru.trips.merging import Merged

MAX_DAY_ITEM_COUNT = 50
# Bounds the Unscheduled list too.
MAX_TRIP_ITEM_COUNT = MAX_DAY_ITEM_COUNT * MAX_DAYS

DAY_ITEM_LIST = TypeAdapter(list[DayItem], config=ConfigDict(hide_input_in_errors=True))


def list_day_items(trip: Trip, schedule: RouteSchedule) -> list[DayItem]:
    """The items in travel order (stop, day, `order`), then the Unscheduled ones."""
    return _build_day_items(trip, schedule, repository.list_items(trip.id))


def find_day_item(trip: Trip, item_id: UUID) -> DayItem | None:
    row = repository.find_item(trip.id, item_id)
    schedule = get_schedule(trip.stops, trip.start_date)
    return _build_day_items(trip, schedule, [row])[0] if row else None


def get_item_contents(trip_id: UUID) -> dict[UUID, DayItemContent]:
    return {row["id"]: DayItemContent.model_validate(row) for row in repository.list_items(trip_id)}


def save_day_item(edit: Edit, trip_id: UUID, item_id: UUID, request: SaveDayItemRequest) -> bool:
    """Create, merge or replace, as `request.base_snapshot` selects. Return `hasConflict`."""

    def write_item(trip: Trip) -> bool:
        if request.place_id and not find_places([request.place_id]):
            raise InvalidInputError({"placeId": f"no place has id {request.place_id!r}"})
        current = _find_item_content(trip.id, item_id)
        item, has_conflict = _merge_request(request, current)
        totals_by_day = repository.get_day_totals(trip.id, excluded_item_id=item_id)
        if current is None or get_day(item) != get_day(current):
            _check_item_limits(trip, get_day(item), totals_by_day)
        if item.order is None:
            totals = totals_by_day.get(get_day(item))
            item = item.model_copy(update={"order": totals.max_order + 1 if totals else 1})
        repository.save_items(trip.id, {item_id: item})
        return has_conflict

    return edit_trip(edit, trip_id, write_item)


def delete_day_item(
    edit: Edit, trip_id: UUID, item_id: UUID, snapshot: DayItemContent | None
) -> None:
    def write_deletion(trip: Trip) -> None:
        current = _find_item_content(trip.id, item_id)
        if current and snapshot:
            check_note_unchanged(snapshot.note, current.note)
        repository.delete_item(trip.id, item_id)

    edit_trip(edit, trip_id, write_deletion)


def _build_day_items(trip: Trip, schedule: RouteSchedule, rows: list[dict]) -> list[DayItem]:
    places = find_places(row["place_id"] for row in rows if row["place_id"])
    dates_by_day = get_dates_by_day(trip, schedule)
    rows_by_day: dict[object, list[dict]] = {day: [] for day in dates_by_day}
    unscheduled_rows: list[dict] = []
    for row in rows:
        day = (row["stop_id"], row["day_offset"])
        row["date"] = dates_by_day.get(day)
        row["place"] = places.get(row["place_id"])
        rows_by_day.get(day, unscheduled_rows).append(row)
    groups = [*rows_by_day.values(), unscheduled_rows]
    return DAY_ITEM_LIST.validate_python([row for group in groups for row in group])


def _find_item_content(trip_id: UUID, item_id: UUID) -> DayItemContent | None:
    row = repository.find_item(trip_id, item_id)
    return DayItemContent.model_validate(row) if row else None


def _merge_request(
    request: SaveDayItemRequest, current: DayItemContent | None
) -> Merged[DayItemContent]:
    snapshot = request.base_snapshot
    if current is None:
        if isinstance(snapshot, DayItemContent):
            raise ItemDeletedError("baseSnapshot is not empty, but the item does not exist.")
        return Merged(request, has_conflict=False)
    if snapshot is None:
        return merge_item(current, request, current)
    if isinstance(snapshot, DayItemContent):
        return merge_item(snapshot, request, current)
    # The undo of a deletion that was refused: both notes are kept.
    return merge_item(current.model_copy(update={"note": ""}), request, current)


def _check_item_limits(trip: Trip, day: Day, totals_by_day: Mapping[Day, DayTotals]) -> None:
    """`totals_by_day` covers the trip's other items."""
    if sum(totals.item_count for totals in totals_by_day.values()) >= MAX_TRIP_ITEM_COUNT:
        raise TooManyItemsError({"itemId": f"a trip holds at most {MAX_TRIP_ITEM_COUNT} items"})
    dates_by_day = get_dates_by_day(trip, get_schedule(trip.stops, trip.start_date))
    item_date = dates_by_day.get(day)
    same_date_count = sum(
        totals.item_count
        for other_day, totals in totals_by_day.items()
        if dates_by_day.get(other_day) == item_date
    )
    if item_date and same_date_count >= MAX_DAY_ITEM_COUNT:
        raise TooManyItemsError({"dayOffset": f"a day holds at most {MAX_DAY_ITEM_COUNT} items"})
