from flask import Response

from duru.core.http import allow_guests, create_blueprint, make_json_response
from duru.core.rate_limits import limit_guest_calls
from duru.routing import service
from duru.routing.schemas import (
    Insertion,
    InsertionRequest,
    Optimization,
    OptimizationRequest,
    RouteLegs,
    RouteRequest,
)

blueprint = create_blueprint("routing", __name__)


@blueprint.post("/routes/legs", responses={200: RouteLegs})
@allow_guests
@limit_guest_calls
def get_route_legs(body: RouteRequest) -> Response:
    return make_json_response(service.get_route_legs(body))


@blueprint.post("/routes/insertion", responses={200: Insertion})
@allow_guests
@limit_guest_calls
def find_insertion(body: InsertionRequest) -> Response:
    return make_json_response(service.find_insertion(body))


@blueprint.post("/routes/optimization", responses={200: Optimization})
@allow_guests
@limit_guest_calls
def optimize_order(body: OptimizationRequest) -> Response:
    return make_json_response(service.optimize_order(body))
