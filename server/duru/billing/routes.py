from flask import Response

from duru.accounts.authentication import get_current_user
from duru.billing import app_store, google_play
from duru.billing.entitlements import list_entitlements
from duru.billing.purchases import record_purchase
from duru.billing.schemas import (
    AppStoreNotification,
    EntitlementList,
    GooglePlayNotification,
    PurchaseRequest,
)
from duru.billing.tasks import schedule_verification
from duru.core.http import allow_guests, create_blueprint, make_empty_response, make_json_response
from duru.core.rate_limits import limit_guest_calls, limiter

blueprint = create_blueprint("billing", __name__)

# Each call spends the stores' API quota.
PURCHASE_RATE_LIMIT = "60/minute"


@blueprint.post("/purchases", responses={200: EntitlementList})
@limiter.limit(PURCHASE_RATE_LIMIT, key_func=lambda: str(get_current_user().id))
def create_purchase(body: PurchaseRequest) -> Response:
    user_id = get_current_user().id
    record_purchase(user_id, body.store, body.product_id, body.purchase_id)
    return make_json_response(EntitlementList(entitlements=list_entitlements(user_id)))


@blueprint.post("/store-notifications/app-store", responses={204: None})
@allow_guests
@limit_guest_calls
def receive_app_store_notification(body: AppStoreNotification) -> Response:
    schedule_verification("appStore", app_store.find_notified_purchase_ids(body.signed_payload))
    return make_empty_response()


@blueprint.post("/store-notifications/google-play", responses={204: None})
@allow_guests
@limit_guest_calls
def receive_google_play_notification(body: GooglePlayNotification) -> Response:
    schedule_verification("googlePlay", google_play.find_notified_purchase_ids(body.message.data))
    return make_empty_response()
