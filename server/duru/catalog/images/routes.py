from flask import Response, request
from flask_openapi.types import ResponseDict

from duru.catalog.images.maps import render_locator_map, render_route_map
from duru.catalog.images.posters import render_poster
from duru.catalog.images.schemas import RouteMapQuery
from duru.catalog.routes import IMAGE_MAX_AGE_SECONDS
from duru.catalog.schemas import CityPath
from duru.catalog.service import get_city
from duru.core.http import allow_guests, create_blueprint

blueprint = create_blueprint("images", __name__)

SVG_MEDIA_TYPE = "image/svg+xml"
SVG_RESPONSES: ResponseDict = {200: {"content": {SVG_MEDIA_TYPE: {}}}, 304: None}


@blueprint.get("/posters/<cityId>.svg", responses=SVG_RESPONSES)
@allow_guests
def get_poster(path: CityPath) -> Response:
    return _make_svg_response(render_poster(get_city(path.city_id)))


@blueprint.get("/maps/cities/<cityId>.svg", responses=SVG_RESPONSES)
@allow_guests
def get_locator_map(path: CityPath) -> Response:
    return _make_svg_response(render_locator_map(get_city(path.city_id)))


@blueprint.get("/maps/route.svg", responses=SVG_RESPONSES)
@allow_guests
def get_route_map(query: RouteMapQuery) -> Response:
    cities = [get_city(city_id) for city_id in query.city_ids.split(",")]
    return _make_svg_response(render_route_map(cities, query.width, query.height, query.left_inset))


def _make_svg_response(document: str) -> Response:
    response = Response(document, mimetype=SVG_MEDIA_TYPE)
    response.cache_control.public = True
    response.cache_control.max_age = IMAGE_MAX_AGE_SECONDS
    # Weak, so that one tag covers every content encoding.
    response.add_etag(weak=True)
    response.make_conditional(request)
    return response
