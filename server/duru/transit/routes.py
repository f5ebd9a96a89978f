from flask import Response

from duru.catalog.routes import make_catalog_response
from duru.catalog.schemas import CityPath
from duru.core.http import allow_guests, create_blueprint, make_json_response
from duru.transit import service
from duru.transit.schemas import TransitLeg, TransitNetwork, TransitQuery

blueprint = create_blueprint("transit", __name__)


@blueprint.get("/cities/<cityId>/transit", responses={200: TransitLeg})
@allow_guests
def get_transit_leg(path: CityPath, query: TransitQuery) -> Response:
    leg = service.find_leg_between_places(path.city_id, query.from_place_id, query.to_place_id)
    return make_json_response(leg)


@blueprint.get("/cities/<cityId>/transit/network", responses={200: TransitNetwork, 304: None})
@allow_guests
def get_transit_network(path: CityPath) -> Response:
    transit = service.get_city_transit(path.city_id)
    return make_catalog_response(lambda _: service.build_network(transit))
