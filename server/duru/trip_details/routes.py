from flask import Response

from duru.accounts.authentication import get_current_user
from duru.core.http import create_blueprint, make_empty_response, make_json_response
from duru.itinerary.schemas import DayOptimization, ItineraryDayPath
from duru.trip_details.itinerary import optimize_trip_day
from duru.trip_details.schemas import CopyTripRequest, SavedTrip, TripDetail
from duru.trip_details.service import copy_trip, get_trip_detail
from duru.trips import service as trip_service
from duru.trips.schemas import EditHeader, SaveTripRequest, TripPath

blueprint = create_blueprint("trip_details", __name__)


@blueprint.get("/trips/<tripId>", responses={200: TripDetail})
def get_trip(path: TripPath) -> Response:
    return make_json_response(get_trip_detail(path.trip_id, get_current_user().id))


@blueprint.put("/trips/<tripId>", responses={200: SavedTrip})
def save_trip(path: TripPath, header: EditHeader, body: SaveTripRequest) -> Response:
    edit = header.get_edit()
    has_conflict = trip_service.save_trip(edit, path.trip_id, body)
    detail = get_trip_detail(path.trip_id, edit.user_id)
    return make_json_response(SavedTrip(**dict(detail), has_conflict=has_conflict))


@blueprint.delete("/trips/<tripId>", responses={204: None})
def delete_trip(path: TripPath, header: EditHeader) -> Response:
    trip_service.delete_trip(header.get_edit(), path.trip_id)
    return make_empty_response()


@blueprint.post("/trips/<tripId>/copies", responses={201: TripDetail})
def duplicate_trip(path: TripPath, header: EditHeader, body: CopyTripRequest) -> Response:
    edit = header.get_edit()
    copy_trip(edit, path.trip_id, body)
    return make_json_response(get_trip_detail(body.id, edit.user_id), 201)


@blueprint.get("/trips/<tripId>/days/<date>/optimization", responses={200: DayOptimization})
def get_day_optimization(path: ItineraryDayPath) -> Response:
    """A proposal. The app applies it as edits of the items' `order`."""
    trip = get_trip_detail(path.trip_id, get_current_user().id)
    return make_json_response(optimize_trip_day(trip, path.date))
