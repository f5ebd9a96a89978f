from flask import Response

from duru.catalog.schemas import CityPath
from duru.core.http import allow_guests, create_blueprint, make_json_response
from duru.popularity import service
from duru.popularity.schemas import CityPopularity, PopularCities

blueprint = create_blueprint("popularity", __name__)


@blueprint.get("/cities/<cityId>/popularity", responses={200: CityPopularity})
@allow_guests
def get_city_popularity(path: CityPath) -> Response:
    return make_json_response(service.get_city_popularity(path.city_id))


@blueprint.get("/popular-cities", responses={200: PopularCities})
@allow_guests
def list_popular_cities() -> Response:
    return make_json_response(service.list_popular_cities())
