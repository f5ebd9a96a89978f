from datetime import datetime
from typing import Annotated, Literal

from pydantic import StringConstraints

from duru.billing.products import Plan, ProductId
from duru.billing.stores import StoreName
from duru.core.schemas import ApiModel, Pack

PurchaseId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9][!-~]*$", max_length=1000)]


class Entitlement(ApiModel):
    pack: Pack
    plan: Plan
    starts_at: datetime
    ends_at: datetime
    status: Literal["active", "cancelled", "expired"]
    store: StoreName
    is_in_grace_period: bool


class EntitlementList(ApiModel):
    entitlements: list[Entitlement]


class PurchaseRequest(ApiModel):
    store: StoreName
    product_id: ProductId
    purchase_id: PurchaseId


class AppStoreNotification(ApiModel):
    signed_payload: str


class PubSubMessage(ApiModel):
    data: str


class GooglePlayNotification(ApiModel):
    message: PubSubMessage
