"""The Google Play Developer API. A pass is a one-time product; a monthly plan is a subscription."""

import json
from base64 import b64decode
from datetime import UTC, datetime, timedelta
from typing import Any
from urllib.parse import quote

import httpx
import jwt

from duru.billing.products import PASS_DURATION, PRODUCT_BY_ID
from duru.billing.stores import (
    STORE_TIMEOUT_SECONDS,
    PendingPurchaseError,
    StorePurchase,
    UnknownPurchaseError,
)
from duru.core.clock import get_now
from duru.core.settings import GooglePlaySettings

SCOPE = "https://www.googleapis.com/auth/androidpublisher"
TOKEN_RENEWAL_MARGIN = timedelta(minutes=5)
PRODUCT_STATE_PURCHASED, PRODUCT_STATE_PENDING = 0, 2
TEST_PURCHASE_TYPE = 0
STATES_WITH_ACCESS = {"ACTIVE", "IN_GRACE_PERIOD", "CANCELED"}
NOTIFICATION_KINDS = (
    "subscriptionNotification",
    "oneTimeProductNotification",
    "voidedPurchaseNotification",
)


class GooglePlay:
    def __init__(self, settings: GooglePlaySettings) -> None:
        self._settings = settings
        self._service_account = json.loads(settings.service_account_file.read_bytes())
        self._key = jwt.Key.load(self._service_account["private_key"], "RS256")
        self._access_token = ""
        self._renew_token_at = get_now()

    def fetch_purchase(self, product_id: str, purchase_id: str) -> StorePurchase:
        """`purchase_id` is the purchase token."""
        if PRODUCT_BY_ID[product_id].plan == "year":
            body = self._fetch_resource(f"products/{product_id}", purchase_id)
            return _parse_pass(body, product_id, purchase_id)
        return _parse_subscription(
            self._fetch_resource("subscriptionsv2", purchase_id), purchase_id
        )

    def _fetch_resource(self, collection: str, purchase_token: str) -> dict[str, Any]:
        response = httpx.get(
            f"{self._settings.api_url}/androidpublisher/v3/applications/"
            f"{self._settings.package_name}/purchases/{collection}/tokens/"
            + quote(purchase_token, safe=""),
            headers={"Authorization": f"Bearer {self._get_access_token()}"},
            timeout=STORE_TIMEOUT_SECONDS,
        )
        if response.status_code in (400, 404, 410):
            raise UnknownPurchaseError
        return response.raise_for_status().json()

    def _get_access_token(self) -> str:
        """OAuth 2.0 for service accounts (RFC 7523)."""
        now = get_now()
        if not self._access_token or now >= self._renew_token_at:
            claims = {
                "iss": self._service_account["client_email"],
                "scope": SCOPE,
                "aud": self._service_account["token_uri"],
                "iat": now,
                "exp": now + timedelta(hours=1),
            }
            form = {
                "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
                "assertion": jwt.encode(claims, self._key),
            }
            response = httpx.post(claims["aud"], data=form, timeout=STORE_TIMEOUT_SECONDS)
            grant = response.raise_for_status().json()
            self._access_token = grant["access_token"]
            lifetime = timedelta(seconds=grant["expires_in"])
            self._renew_token_at = now + lifetime - TOKEN_RENEWAL_MARGIN
        return self._access_token


def find_notified_purchase_ids(message_data: str) -> list[str]:
    """The token that a real-time developer notification names; empty if it has none."""
    try:
        body = json.loads(b64decode(message_data))
        return [body[kind]["purchaseToken"] for kind in NOTIFICATION_KINDS if kind in body]
    except (KeyError, TypeError, ValueError, RecursionError):
        return []


def _parse_pass(body: dict[str, Any], product_id: str, purchase_token: str) -> StorePurchase:
    if body["purchaseState"] == PRODUCT_STATE_PENDING:
        raise PendingPurchaseError("Google Play is waiting for the payment.")
    starts_at = datetime.fromtimestamp(int(body["purchaseTimeMillis"]) / 1000, UTC)
    is_refunded = body.get("refundableQuantity") == 0
    is_paid = body["purchaseState"] == PRODUCT_STATE_PURCHASED and not is_refunded
    return StorePurchase(
        purchase_id=purchase_token,
        product_id=body.get("productId", product_id),
        starts_at=starts_at,
        ends_at=starts_at + PASS_DURATION if is_paid else starts_at,
        account_id=body.get("obfuscatedExternalAccountId"),
        is_sandbox=body.get("purchaseType") == TEST_PURCHASE_TYPE,
    )


def _parse_subscription(body: dict[str, Any], purchase_token: str) -> StorePurchase:
    state = body["subscriptionState"].removeprefix("SUBSCRIPTION_STATE_")
    if state == "PENDING":
        raise PendingPurchaseError("Google Play is waiting for the payment.")
    if state == "PENDING_PURCHASE_CANCELED":
        raise UnknownPurchaseError
    # After a deferred change of plan, the item that has not started has no expiry.
    owned_items = [item for item in body["lineItems"] if "expiryTime" in item]
    item = max(owned_items, key=lambda item: datetime.fromisoformat(item["expiryTime"]))
    ends_at = datetime.fromisoformat(item["expiryTime"])
    return StorePurchase(
        purchase_id=purchase_token,
        product_id=item["productId"],
        starts_at=datetime.fromisoformat(body["startTime"]),
        ends_at=ends_at if state in STATES_WITH_ACCESS else min(ends_at, get_now()),
        account_id=body.get("externalAccountIdentifiers", {}).get("obfuscatedExternalAccountId"),
        is_cancelled=state == "CANCELED",
        is_in_grace_period=state == "IN_GRACE_PERIOD",
        is_sandbox="testPurchase" in body,
        replaced_purchase_id=body.get("linkedPurchaseToken"),
    )
