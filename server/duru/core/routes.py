from flask import Response
from sqlalchemy import text

from duru.core.database import db
from duru.core.http import allow_guests, create_blueprint, make_json_response
from duru.core.schemas import ApiModel

blueprint = create_blueprint("health", __name__)


class Health(ApiModel):
    status: str


@blueprint.get("/health", responses={200: Health})
@allow_guests
def get_health() -> Response:
    db.session.execute(text("SELECT 1"))
    return make_json_response(Health(status="ok"))
