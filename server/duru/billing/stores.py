"""The interface to a store's server API."""

from dataclasses import dataclass
from datetime import datetime
from typing import Literal, Protocol

from flask import Flask, current_app

from duru.core.errors import ConflictError, InvalidInputError, UnavailableError

StoreName = Literal["appStore", "googlePlay"]

STORE_TIMEOUT_SECONDS = 8


class UnknownPurchaseError(InvalidInputError):
    code = "unknown_purchase"

    def __init__(self) -> None:
        super().__init__({"purchaseId": "The store has no such purchase of a Duru product."})


class PendingPurchaseError(ConflictError):
    code = "purchase_pending"


class StoreUnavailableError(UnavailableError):
    code = "store_unavailable"


@dataclass(frozen=True)
class StorePurchase:
    """A purchase as its store reports it now."""

    # Stable across renewals.
    purchase_id: str
    product_id: str
    starts_at: datetime
    ends_at: datetime
    # The user id that the app attached to the purchase.
    account_id: str | None
    is_cancelled: bool = False
    is_in_grace_period: bool = False
    is_sandbox: bool = False
    replaced_purchase_id: str | None = None


class Store(Protocol):
    def fetch_purchase(self, product_id: str, purchase_id: str) -> StorePurchase:
        """Raises UnknownPurchaseError, PendingPurchaseError or httpx.HTTPError."""
        ...


def set_store(app: Flask, name: StoreName, store: Store) -> None:
    app.extensions.setdefault("stores", {})[name] = store


def get_store(name: StoreName) -> Store:
    store = current_app.extensions.get("stores", {}).get(name)
    if store is None:
        raise StoreUnavailableError(f"The store {name!r} is not configured.")
    return store
