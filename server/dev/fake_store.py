"""Stands in for both stores. It keeps no state: a purchase id describes its own purchase."""

import re
from datetime import UTC, datetime
from uuid import uuid4

from dateutil.relativedelta import relativedelta

from duru.billing.products import PASS_DURATION, PRODUCT_BY_ID
from duru.billing.stores import PendingPurchaseError, StorePurchase, UnknownPurchaseError
from duru.core.clock import get_now

# The outcome, the time of purchase in epoch milliseconds, and any unique suffix.
PURCHASE_ID = re.compile(r"(approved|cancelled|pending)\.(\d{1,13})\..+")
MONTH = relativedelta(months=1)


def create_purchase_id(outcome: str, purchased_at: datetime) -> str:
    return f"{outcome}.{int(purchased_at.timestamp() * 1000)}.{uuid4()}"


class FakeStore:
    def fetch_purchase(self, product_id: str, purchase_id: str) -> StorePurchase:
        match = PURCHASE_ID.fullmatch(purchase_id)
        if match is None:
            raise UnknownPurchaseError
        outcome, starts_at = match[1], datetime.fromtimestamp(int(match[2]) / 1000, UTC)
        if outcome == "pending":
            raise PendingPurchaseError("The fake store is waiting for the payment.")
        is_monthly = PRODUCT_BY_ID[product_id].plan == "month"
        ends_at = starts_at + (MONTH if is_monthly else PASS_DURATION)
        while is_monthly and outcome == "approved" and ends_at <= get_now():
            ends_at += MONTH
        return StorePurchase(
            purchase_id,
            product_id,
            starts_at,
            ends_at,
            account_id=None,
            is_cancelled=outcome == "cancelled",
        )
