from flask import Response

from duru.accounts.authentication import get_current_user
from duru.core.http import create_blueprint, make_json_response
from duru.quotes import eurail, service
from duru.quotes.schemas import (
    EurailComparison,
    EurailRequest,
    Quote,
    QuoteList,
    QuoteListQuery,
    QuotePath,
    QuoteSelectionChange,
)
from duru.trips.schemas import TripPath

blueprint = create_blueprint("quotes", __name__)


@blueprint.post("/trips/<tripId>/quotes", responses={202: Quote})
def request_quote(path: TripPath) -> Response:
    """Start a quote: the account's free one, or one under the Self Pack."""
    return make_json_response(service.request_quote(path.trip_id, get_current_user().id), 202)


@blueprint.get("/trips/<tripId>/quotes", responses={200: QuoteList})
def list_quotes(path: TripPath, query: QuoteListQuery) -> Response:
    return make_json_response(
        service.list_quotes(path.trip_id, get_current_user().id, query.cursor)
    )


@blueprint.get("/trips/<tripId>/quotes/<quoteId>", responses={200: Quote})
def get_quote(path: QuotePath) -> Response:
    return make_json_response(service.get_quote(path.trip_id, path.quote_id, get_current_user().id))


@blueprint.patch("/trips/<tripId>/quotes/<quoteId>/selection", responses={200: Quote})
def change_quote_selection(path: QuotePath, body: QuoteSelectionChange) -> Response:
    quote = service.change_selection(path.trip_id, path.quote_id, get_current_user().id, body)
    return make_json_response(quote)


@blueprint.post("/trips/<tripId>/eurail-comparison", responses={200: EurailComparison})
def compare_eurail_passes(path: TripPath, body: EurailRequest) -> Response:
    """Compare Eurail passes with single tickets. Stores nothing, and needs the Self Pack."""
    return make_json_response(eurail.calculate_eurail(path.trip_id, get_current_user().id, body))
