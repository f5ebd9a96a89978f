"""Local HTTP mocks of both stores. They check our credentials and answer in each store's format."""

import json
from base64 import b64encode
from dataclasses import dataclass
from datetime import datetime

import jwt
from flask import Flask, abort, request

APPLICATION_ID = "com.example.duru"
GOOGLE_PURCHASES_PATH = f"/androidpublisher/v3/applications/{APPLICATION_ID}/purchases"
APPLE_STATUS_BY_STATE = {"active": 1, "cancelled": 1, "on_hold": 3, "grace": 4, "refunded": 5}
GOOGLE_STATUS_BY_STATE = {
    "active": "ACTIVE",
    "cancelled": "CANCELED",
    "on_hold": "ON_HOLD",
    "grace": "IN_GRACE_PERIOD",
    "refunded": "EXPIRED",
    "pending": "PENDING",
}
GOOGLE_PRODUCT_STATE_BY_STATE = {"active": 0, "fully_refunded": 0, "refunded": 1, "pending": 2}
JWS_KEY = jwt.Key.load("stands-in-for-the-certificate-chain-of-apple", "HS256")


@dataclass
class MockPurchase:
    id: str
    product_id: str
    account_id: str | None
    purchased_at: datetime
    expires_at: datetime
    state: str = "active"
    grace_ends_at: datetime | None = None
    is_sandbox: bool = False
    replaced_id: str | None = None


class MockStores:
    def __init__(self, apple_public_key, google_public_key):
        self.purchases = {}
        self.is_down = False
        self.is_app_released = True
        self.app = Flask(__name__)
        self._apple_key = jwt.Key.load(apple_public_key, "ES256")
        self._google_key = jwt.Key.load(google_public_key, "RS256")
        self.app.before_request(lambda: abort(500) if self.is_down else None)
        self.app.get("/<environment>/inApps/v1/transactions/<token>")(self._get_apple_transaction)
        self.app.get("/<environment>/inApps/v1/subscriptions/<token>")(self._get_apple_status)
        self.app.post("/token")(self._create_google_token)
        self.app.get(f"{GOOGLE_PURCHASES_PATH}/products/<product_id>/tokens/<token>")(
            self._get_google_product
        )
        self.app.get(f"{GOOGLE_PURCHASES_PATH}/subscriptionsv2/tokens/<token>")(
            self._get_google_subscription
        )

    def _get_apple_purchase(self, environment, token):
        claims = jwt.decode(
            request.authorization.token, self._apple_key, ["ES256"], audience="appstoreconnect-v1"
        )
        assert claims["bid"] == APPLICATION_ID
        assert jwt.get_unverified_header(request.authorization.token)["kid"]
        if environment != "sandbox" and not self.is_app_released:
            abort(401)
        purchase = self.purchases.get(token)
        if purchase is None or purchase.is_sandbox != (environment == "sandbox"):
            abort(404)
        return purchase

    def _get_apple_transaction(self, environment, token):
        purchase = self._get_apple_purchase(environment, token)
        return {"signedTransactionInfo": sign_apple_transaction(purchase)}

    def _get_apple_status(self, environment, token):
        purchase = self._get_apple_purchase(environment, token)
        renewal = {"autoRenewStatus": int(purchase.state != "cancelled")}
        if purchase.grace_ends_at:
            renewal["gracePeriodExpiresDate"] = get_milliseconds(purchase.grace_ends_at)
        latest = {
            "originalTransactionId": purchase.id,
            "status": APPLE_STATUS_BY_STATE[purchase.state],
            "signedTransactionInfo": sign_apple_transaction(purchase),
            "signedRenewalInfo": jwt.encode(renewal, JWS_KEY),
        }
        return {"data": [{"subscriptionGroupIdentifier": "1", "lastTransactions": [latest]}]}

    def _create_google_token(self):
        assert request.form["grant_type"] == "urn:ietf:params:oauth:grant-type:jwt-bearer"
        jwt.decode(request.form["assertion"], self._google_key, ["RS256"], audience=request.url)
        return {"access_token": "access-token", "expires_in": 3599, "token_type": "Bearer"}

    def _get_google_purchase(self, token):
        assert request.authorization.token == "access-token"
        return self.purchases.get(token) or abort(400)

    def _get_google_product(self, product_id, token):
        purchase = self._get_google_purchase(token)
        if purchase.product_id != product_id:
            abort(400)
        return omit_nulls(
            purchaseState=GOOGLE_PRODUCT_STATE_BY_STATE[purchase.state],
            refundableQuantity=int(purchase.state != "fully_refunded"),
            purchaseTimeMillis=str(get_milliseconds(purchase.purchased_at)),
            obfuscatedExternalAccountId=purchase.account_id,
            purchaseType=0 if purchase.is_sandbox else None,
        )

    def _get_google_subscription(self, token):
        purchase = self._get_google_purchase(token)
        expires_at = purchase.grace_ends_at or purchase.expires_at
        return omit_nulls(
            subscriptionState=f"SUBSCRIPTION_STATE_{GOOGLE_STATUS_BY_STATE[purchase.state]}",
            startTime=purchase.purchased_at.isoformat(),
            lineItems=[{"productId": purchase.product_id, "expiryTime": expires_at.isoformat()}],
            externalAccountIdentifiers=omit_nulls(obfuscatedExternalAccountId=purchase.account_id),
            linkedPurchaseToken=purchase.replaced_id,
            testPurchase={} if purchase.is_sandbox else None,
        )


def build_notification(store, purchase):
    """Return the path and the body with which `store` announces a change of `purchase`."""
    if store == "appStore":
        payload = {"data": {"signedTransactionInfo": sign_apple_transaction(purchase)}}
        return "/store-notifications/app-store", {"signedPayload": jwt.encode(payload, JWS_KEY)}
    data = json.dumps({"subscriptionNotification": {"purchaseToken": purchase.id}})
    return "/store-notifications/google-play", {
        "message": {"data": b64encode(data.encode()).decode()}
    }


def sign_apple_transaction(purchase):
    is_monthly = purchase.product_id.endswith("month")
    purchase_time = get_milliseconds(purchase.purchased_at)
    transaction = omit_nulls(
        transactionId=purchase.id,
        originalTransactionId=purchase.id,
        productId=purchase.product_id,
        type="Auto-Renewable Subscription" if is_monthly else "Non-Renewing Subscription",
        purchaseDate=purchase_time,
        expiresDate=get_milliseconds(purchase.expires_at) if is_monthly else None,
        revocationDate=purchase_time if purchase.state == "refunded" else None,
        appAccountToken=purchase.account_id,
        environment="Sandbox" if purchase.is_sandbox else "Production",
    )
    return jwt.encode(transaction, JWS_KEY)


def get_milliseconds(moment):
    return int(moment.timestamp() * 1000)


def omit_nulls(**fields):
    return {name: value for name, value in fields.items() if value is not None}
