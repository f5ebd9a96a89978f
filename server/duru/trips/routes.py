from flask import Response

from duru.accounts.authentication import get_current_user
from duru.core.http import create_blueprint, make_json_response
from duru.trips import service
from duru.trips.schemas import TripVersionList

blueprint = create_blueprint("trips", __name__)


@blueprint.get("/trips", responses={200: TripVersionList})
def list_trips() -> Response:
    """The id and version of every trip that the caller is a member of."""
    trips = service.list_trip_versions(get_current_user().id)
    return make_json_response(TripVersionList(trips=trips))
