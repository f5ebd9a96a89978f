from flask import Response

from duru.accounts.authentication import get_current_user
from duru.accounts.repository import get_user
from duru.accounts.schemas import UserChanges, VerifyRequest
from duru.accounts.service import sign_in, update_user
from duru.core.http import (
    allow_guests,
    create_blueprint,
    get_request_language,
    make_empty_response,
    make_json_response,
)
from duru.core.rate_limits import limit_sign_in_calls, limiter
from duru.user_data import service
from duru.user_data.schemas import SignInResult, User, UserExport

blueprint = create_blueprint("user_data", __name__)

EXPORT_RATE_LIMIT = "10/hour"


@blueprint.post("/auth/verify", responses={200: SignInResult})
@allow_guests
@limit_sign_in_calls
def verify_code(body: VerifyRequest) -> Response:
    result = sign_in(body.email, body.code, body.language or get_request_language())
    return make_json_response(
        SignInResult(
            token=result.token,
            user=service.build_user(result.user),
            is_new_user=result.is_new_user,
            has_linked_earlier_account=result.has_linked_earlier_account,
        )
    )


@blueprint.get("/me", responses={200: User})
def get_me() -> Response:
    return make_json_response(service.build_user(get_user(get_current_user().id)))


@blueprint.patch("/me", responses={200: User})
def update_me(body: UserChanges) -> Response:
    return make_json_response(service.build_user(update_user(get_current_user().id, body)))


@blueprint.delete("/me", responses={204: None})
def delete_me() -> Response:
    service.delete_account(get_current_user().id)
    return make_empty_response()


@blueprint.get("/me/export", responses={200: UserExport})
@limiter.limit(EXPORT_RATE_LIMIT, key_func=lambda: str(get_current_user().id))
def export_my_data() -> Response:
    response = make_json_response(service.export_user_data(get_current_user().id))
    response.headers.set("Content-Disposition", "attachment", filename="duru-export.json")
    response.cache_control.no_store = True
    return response
