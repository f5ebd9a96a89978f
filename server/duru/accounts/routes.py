"""`POST /auth/verify` returns the user's entitlements too, so `user_data` serves it."""

from flask import Response

from duru.accounts import service
from duru.accounts.authentication import get_current_user
from duru.accounts.schemas import CodeRequest
from duru.accounts.sessions import revoke_sessions
from duru.core.http import allow_guests, create_blueprint, get_request_language, make_empty_response
from duru.core.rate_limits import limit_sign_in_calls, limiter
from duru.core.settings import get_settings

blueprint = create_blueprint("accounts", __name__)


@blueprint.post("/auth/code", responses={204: None})
@allow_guests
@limit_sign_in_calls
def request_code(body: CodeRequest) -> Response:
    with limiter.limit(get_settings().email_rate_limit, key_func=lambda: body.email):
        service.request_code(body.email, body.language or get_request_language())
    return make_empty_response()


@blueprint.post("/auth/sign-out", responses={204: None})
def sign_out() -> Response:
    revoke_sessions([get_current_user().session_id])
    return make_empty_response()
