from duru.catalog.service import get_catalog
from duru.core.clock import get_today
from duru.core.errors import InvalidInputError
from duru.popularity.service import get_popularity
from duru.recommendations.nights import get_night_budget
from duru.recommendations.profile import TravellerProfile
from duru.recommendations.recommender import build_recommendation
from duru.recommendations.schemas import (
    Recommendation,
    RecommendationRequest,
    Suggestion,
    SuggestionRequest,
)
from duru.recommendations.suggestions import suggest_cities
from duru.routing.graph import get_graph


def recommend_route(request: RecommendationRequest) -> Recommendation:
    if request.start_date < (today := get_today()):
        raise InvalidInputError({"startDate": f"must not be before {today}"})
    return build_recommendation(get_catalog(), get_popularity(), request)


def get_suggestion(request: SuggestionRequest) -> Suggestion:
    catalog = get_catalog()
    is_family = request.companions == "family"
    profile = TravellerProfile(
        catalog, get_popularity(), request.companions, request.month, is_family
    )
    graph = get_graph(catalog, request.month)
    city_ids = suggest_cities(profile, graph, set(request.tastes), get_night_budget(request.days))
    return Suggestion(city_ids=city_ids)
