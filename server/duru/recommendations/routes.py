from flask import Response

from duru.core.http import allow_guests, create_blueprint, make_json_response
from duru.core.rate_limits import limit_guest_calls
from duru.recommendations import service
from duru.recommendations.schemas import (
    Recommendation,
    RecommendationRequest,
    Suggestion,
    SuggestionRequest,
)

blueprint = create_blueprint("recommendations", __name__)


@blueprint.post("/recommend", responses={200: Recommendation})
@allow_guests
@limit_guest_calls
def recommend_route(body: RecommendationRequest) -> Response:
    return make_json_response(service.recommend_route(body))


@blueprint.post("/suggestions", responses={200: Suggestion})
@allow_guests
@limit_guest_calls
def get_suggestion(body: SuggestionRequest) -> Response:
    return make_json_response(service.get_suggestion(body))
