"""Ticks, adds and deletes checklist items."""

from uuid import UUID

from duru.bookings import repository
from duru.bookings.errors import TooManyChecklistItemsError
from duru.bookings.reading import list_checklist_items
from duru.bookings.schemas import ChecklistItemContent, SaveChecklistItemRequest
from duru.core.errors import InvalidInputError
from duru.itinerary.errors import ItemDeletedError
from duru.trips.content import Trip
from duru.trips.edits import Edit, edit_trip
from duru.trips.merging import merge_value

MAX_OWN_ITEM_COUNT = 200


def save_item(edit: Edit, trip_id: UUID, item_id: UUID, request: SaveChecklistItemRequest) -> None:
    def write_item(trip: Trip) -> None:
        items = list_checklist_items(trip, repository.get_records(trip.id))
        current = next((item for item in items if item.id == item_id), None)
        if current is None and request.base_snapshot:
            raise ItemDeletedError("baseSnapshot is set, but the checklist item does not exist.")
        if current is None and sum(item.kind == "own" for item in items) >= MAX_OWN_ITEM_COUNT:
            cause = f"a checklist holds at most {MAX_OWN_ITEM_COUNT} own items"
            raise TooManyChecklistItemsError({"itemId": cause})
        is_own = current is None or current.kind == "own"
        if is_own != bool(request.text):
            raise InvalidInputError({"text": "required for an own item, and empty for any other"})
        stored = current or request
        base = request.base_snapshot or stored
        merged = ChecklistItemContent(
            text=merge_value(base.text, request.text, stored.text).value,
            is_done=merge_value(base.is_done, request.is_done, stored.is_done).value,
        )
        repository.save_checklist_item(trip.id, item_id, merged)

    edit_trip(edit, trip_id, write_item)


def delete_item(edit: Edit, trip_id: UUID, item_id: UUID) -> None:
    edit_trip(edit, trip_id, lambda trip: repository.delete_checklist_item(trip.id, item_id))
