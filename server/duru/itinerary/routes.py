from flask import Response

from duru.core.http import create_blueprint, make_empty_response, make_json_response
from duru.itinerary import service
from duru.itinerary.schemas import (
    DayItemPath,
    DeleteDayItemRequest,
    SaveDayItemRequest,
    SavedDayItem,
)
from duru.trips.access import get_trip
from duru.trips.schemas import EditHeader

blueprint = create_blueprint("itinerary", __name__)


@blueprint.put("/trips/<tripId>/day-items/<itemId>", responses={200: SavedDayItem, 204: None})
def save_day_item(path: DayItemPath, header: EditHeader, body: SaveDayItemRequest) -> Response:
    """204 answers the replay of an edit whose item has since been deleted."""
    edit = header.get_edit()
    has_conflict = service.save_day_item(edit, path.trip_id, path.item_id, body)
    trip = get_trip(path.trip_id, edit.user_id)
    item = service.find_day_item(trip, path.item_id)
    if item is None:
        return make_empty_response()
    return make_json_response(
        SavedDayItem(**dict(item), version=trip.version, has_conflict=has_conflict)
    )


@blueprint.delete("/trips/<tripId>/day-items/<itemId>", responses={204: None})
def delete_day_item(path: DayItemPath, header: EditHeader, body: DeleteDayItemRequest) -> Response:
    service.delete_day_item(header.get_edit(), path.trip_id, path.item_id, body.base_snapshot)
    return make_empty_response()
