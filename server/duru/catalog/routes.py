from collections.abc import Callable

from flask import Response, request, send_from_directory

from duru.catalog import presenters
from duru.catalog.files import DATA_DIRECTORY
from duru.catalog.schemas import (
    CityDetail,
    CityList,
    CityPath,
    DefaultParties,
    PhotoList,
    PhotoPath,
    PlaceList,
    TemplateList,
)
from duru.catalog.service import get_catalog, get_city
from duru.catalog.snapshot import Catalog
from duru.core.http import allow_guests, create_blueprint, make_json_response
from duru.core.party import DEFAULT_PARTIES
from duru.core.schemas import ApiModel

blueprint = create_blueprint("catalog", __name__)

IMAGE_MAX_AGE_SECONDS = 7 * 24 * 60 * 60


@blueprint.get("/cities", responses={200: CityList, 304: None})
@allow_guests
def list_cities() -> Response:
    return make_catalog_response(presenters.build_city_list)


@blueprint.get("/cities/<cityId>", responses={200: CityDetail, 304: None})
@allow_guests
def get_city_detail(path: CityPath) -> Response:
    city = get_city(path.city_id)
    return make_catalog_response(lambda catalog: presenters.build_city_detail(catalog, city))


@blueprint.get("/cities/<cityId>/places", responses={200: PlaceList, 304: None})
@allow_guests
def list_places(path: CityPath) -> Response:
    city = get_city(path.city_id)
    return make_catalog_response(lambda catalog: PlaceList(places=catalog.places_by_city[city.id]))


@blueprint.get("/templates", responses={200: TemplateList, 304: None})
@allow_guests
def list_templates() -> Response:
    return make_catalog_response(
        lambda catalog: TemplateList(
            templates=[
                presenters.build_template_summary(catalog, template)
                for template in catalog.templates.values()
            ]
        )
    )


@blueprint.get("/default-parties", responses={200: DefaultParties})
@allow_guests
def get_default_parties() -> Response:
    return make_json_response(DefaultParties.model_validate(DEFAULT_PARTIES))


@blueprint.get("/photos", responses={200: PhotoList, 304: None})
@allow_guests
def list_photo_credits() -> Response:
    return make_catalog_response(lambda catalog: PhotoList(photos=list(catalog.photos.values())))


@blueprint.get("/photos/<photoId>.jpg", responses={200: {"content": {"image/jpeg": {}}}})
@allow_guests
def get_photo(path: PhotoPath) -> Response:
    return send_from_directory(
        DATA_DIRECTORY / "photos", f"{path.photo_id}.jpg", max_age=IMAGE_MAX_AGE_SECONDS
    )


def make_catalog_response(build_body: Callable[[Catalog], ApiModel]) -> Response:
    """Answer 304, without calling `build_body`, if the client holds the current catalog's copy."""
    catalog = get_catalog()
    if request.if_none_match.contains_weak(catalog.digest):
        response = Response(status=304)
    else:
        response = make_json_response(build_body(catalog))
    # Weak, so that one tag covers every content encoding.
    response.set_etag(catalog.digest, weak=True)
    response.cache_control.no_cache = True
    return response
