from flask import Response

from duru.core.http import allow_guests, create_blueprint, make_empty_response
from duru.readiness.service import check_readiness

blueprint = create_blueprint("readiness", __name__)


@blueprint.get("/ready", responses={204: None})
@allow_guests
def get_readiness() -> Response:
    """503, with the cause, unless PostgreSQL is migrated and loaded and Redis answers."""
    check_readiness()
    return make_empty_response()
