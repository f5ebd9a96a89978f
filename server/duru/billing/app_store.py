"""The App Store Server API. A pass is a non-renewing subscription; a monthly plan auto-renews."""

from dataclasses import replace
from datetime import UTC, datetime, timedelta
from typing import Any

import httpx
import jwt

from duru.billing.products import PASS_DURATION
from duru.billing.stores import STORE_TIMEOUT_SECONDS, StorePurchase, UnknownPurchaseError
from duru.core.clock import get_now
from duru.core.settings import AppStoreSettings

TOKEN_LIFETIME = timedelta(minutes=5)
GRACE_PERIOD_STATUS = 4


class AppStore:
    def __init__(self, settings: AppStoreSettings) -> None:
        self._settings = settings
        self._key = jwt.Key.load(settings.private_key_file.read_bytes(), "ES256")

    def fetch_purchase(self, product_id: str, purchase_id: str) -> StorePurchase:
        """`purchase_id` is any transaction id of the purchase. The answer names the product."""
        if not purchase_id.isdigit():
            raise UnknownPurchaseError
        base_url, response = self._request_transaction(purchase_id)
        if response.status_code in (400, 404):
            raise UnknownPurchaseError
        transaction = decode_jws(response.raise_for_status().json()["signedTransactionInfo"])
        if transaction["type"] == "Auto-Renewable Subscription":
            return self._fetch_subscription(base_url, transaction["originalTransactionId"])
        ends_at = _parse_time(transaction["purchaseDate"]) + PASS_DURATION
        return _build_purchase(transaction, transaction["transactionId"], ends_at)

    def _request_transaction(self, transaction_id: str) -> tuple[str, httpx.Response]:
        """The base URL and response of production or, if it holds the id instead, the sandbox."""
        path = f"/inApps/v1/transactions/{transaction_id}"
        production_response = self._send_request(self._settings.api_url + path)
        # Production answers 401 until the app's first release, so also during its first App Review.
        if production_response.status_code in (401, 404):
            sandbox_response = self._send_request(self._settings.sandbox_api_url + path)
            if sandbox_response.status_code != 404:
                return self._settings.sandbox_api_url, sandbox_response
        return self._settings.api_url, production_response

    def _fetch_subscription(self, base_url: str, original_id: str) -> StorePurchase:
        response = self._send_request(f"{base_url}/inApps/v1/subscriptions/{original_id}")
        latest = next(
            entry
            for group in response.raise_for_status().json()["data"]
            for entry in group["lastTransactions"]
            if entry["originalTransactionId"] == original_id
        )
        transaction = decode_jws(latest["signedTransactionInfo"])
        renewal = decode_jws(latest["signedRenewalInfo"])
        is_in_grace_period = latest["status"] == GRACE_PERIOD_STATUS
        end = (
            renewal["gracePeriodExpiresDate"] if is_in_grace_period else transaction["expiresDate"]
        )
        return replace(
            _build_purchase(transaction, original_id, _parse_time(end)),
            is_cancelled=not renewal["autoRenewStatus"],
            is_in_grace_period=is_in_grace_period,
        )

    def _send_request(self, url: str) -> httpx.Response:
        claims = {
            "iss": self._settings.issuer_id,
            "iat": get_now(),
            "exp": get_now() + TOKEN_LIFETIME,
            "aud": "appstoreconnect-v1",
            "bid": self._settings.bundle_id,
        }
        token = jwt.encode(claims, self._key, headers={"kid": self._settings.key_id})
        headers = {"Authorization": f"Bearer {token}"}
        return httpx.get(url, headers=headers, timeout=STORE_TIMEOUT_SECONDS)


def find_notified_purchase_ids(signed_payload: str) -> list[str]:
    """The ids that a version 2 server notification names; empty if it has no transaction."""
    try:
        transaction = decode_jws(decode_jws(signed_payload)["data"]["signedTransactionInfo"])
        return [transaction["originalTransactionId"], transaction["transactionId"]]
    except (jwt.InvalidTokenError, KeyError, TypeError, ValueError, RecursionError):
        return []


def decode_jws(jws: str) -> dict[str, Any]:
    """Skips the signature: only payloads fetched from Apple over TLS change an entitlement."""
    return jwt.decode(jws, options={"verify_signature": False})


def _build_purchase(
    transaction: dict[str, Any], purchase_id: str, ends_at: datetime
) -> StorePurchase:
    if "revocationDate" in transaction:
        ends_at = min(ends_at, _parse_time(transaction["revocationDate"]))
    return StorePurchase(
        purchase_id=purchase_id,
        product_id=transaction["productId"],
        starts_at=_parse_time(transaction["purchaseDate"]),
        ends_at=ends_at,
        account_id=transaction.get("appAccountToken"),
        is_sandbox=transaction["environment"] != "Production",
    )


def _parse_time(epoch_milliseconds: int) -> datetime:
    return datetime.fromtimestamp(epoch_milliseconds / 1000, UTC)
