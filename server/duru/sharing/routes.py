from flask import Response

from duru.accounts.authentication import get_current_user
from duru.core.http import create_blueprint, make_empty_response, make_json_response
from duru.sharing import service
from duru.sharing.schemas import MemberPath, ShareLink, ShareRoleRequest, ShareTokenPath
from duru.trip_details.schemas import TripDetail
from duru.trip_details.service import get_trip_detail
from duru.trips.schemas import TripPath

blueprint = create_blueprint("sharing", __name__)


@blueprint.post("/trips/<tripId>/share", responses={200: ShareLink})
def share_trip(path: TripPath) -> Response:
    """Return the trip's link, creating it if there is none."""
    return make_json_response(service.get_or_create_link(path.trip_id, get_current_user().id))


@blueprint.put("/trips/<tripId>/share", responses={200: ShareLink})
def set_link_role(path: TripPath, body: ShareRoleRequest) -> Response:
    return make_json_response(service.set_link_role(path.trip_id, get_current_user().id, body.role))


@blueprint.delete("/trips/<tripId>/share", responses={204: None})
def reset_link(path: TripPath) -> Response:
    service.reset_link(path.trip_id, get_current_user().id)
    return make_empty_response()


@blueprint.post("/share/<token>", responses={200: TripDetail})
def join_trip(path: ShareTokenPath) -> Response:
    user_id = get_current_user().id
    return make_json_response(get_trip_detail(service.join_trip(path.token, user_id), user_id))


@blueprint.delete("/trips/<tripId>/members/<userId>", responses={204: None})
def remove_member(path: MemberPath) -> Response:
    service.remove_member(path.trip_id, get_current_user().id, path.user_id)
    return make_empty_response()
