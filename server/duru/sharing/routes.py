from pathlib import Path

from flask import Response, send_from_directory

from duru.accounts.authentication import get_current_user
from duru.core.http import (
    allow_guests,
    create_blueprint,
    make_empty_response,
    make_json_response,
)
from duru.core.pages import HTML_RESPONSE, PageQuery, make_page_response
from duru.core.rate_limits import limit_guest_calls
from duru.sharing import service
from duru.sharing.page import render_share_page
from duru.sharing.schemas import (
    FontPath,
    MemberPath,
    ShareLink,
    ShareLinkChanges,
    ShareTokenPath,
)
from duru.trip_details.schemas import TripDetail
from duru.trip_details.service import get_trip_detail
from duru.trips.schemas import TripPath

blueprint = create_blueprint("sharing", __name__)

FONTS_DIRECTORY = Path(__file__).parent / "fonts"
FONT_MAX_AGE_SECONDS = 30 * 24 * 60 * 60


@blueprint.post("/trips/<tripId>/share", responses={200: ShareLink})
def share_trip(path: TripPath) -> Response:
    """Return the trip's link, creating it if there is none."""
    return make_json_response(service.get_or_create_link(path.trip_id, get_current_user().id))


@blueprint.put("/trips/<tripId>/share", responses={200: ShareLink})
def update_link(path: TripPath, body: ShareLinkChanges) -> Response:
    return make_json_response(service.update_link(path.trip_id, get_current_user().id, body))


@blueprint.delete("/trips/<tripId>/share", responses={204: None})
def reset_link(path: TripPath) -> Response:
    service.reset_link(path.trip_id, get_current_user().id)
    return make_empty_response()


@blueprint.get("/share/<token>", responses={200: HTML_RESPONSE, 404: HTML_RESPONSE})
@allow_guests
@limit_guest_calls
def get_share_page(path: ShareTokenPath, query: PageQuery) -> Response:
    trip = service.find_shared_trip(path.token)
    page = render_share_page(trip, path.token, query.get_language())
    return make_page_response(page, 200 if trip else 404)


@blueprint.get("/fonts/<fontId>.woff2", responses={200: {"content": {"font/woff2": {}}}})
@allow_guests
def get_font(path: FontPath) -> Response:
    return send_from_directory(
        FONTS_DIRECTORY,
        f"{path.font_id}.woff2",
        mimetype="font/woff2",
        max_age=FONT_MAX_AGE_SECONDS,
    )


@blueprint.post("/share/<token>", responses={200: TripDetail})
def join_trip(path: ShareTokenPath) -> Response:
    user_id = get_current_user().id
    return make_json_response(get_trip_detail(service.join_trip(path.token, user_id), user_id))


@blueprint.delete("/trips/<tripId>/members/<userId>", responses={204: None})
def remove_member(path: MemberPath) -> Response:
    service.remove_member(path.trip_id, get_current_user().id, path.user_id)
    return make_empty_response()
