from collections.abc import Collection
from datetime import date, datetime, timedelta
from typing import Literal
from uuid import UUID

from sqlalchemy import delete, exists, func, or_, select, update
from sqlalchemy.dialects.postgresql import insert as upsert

from duru.billing.models import EntitlementRow, FreeQuoteReservationRow, UsageCounterRow
from duru.billing.products import PRODUCT_BY_ID
from duru.billing.stores import StoreName, StorePurchase
from duru.core.clock import get_now
from duru.core.database import db
from duru.core.schemas import Pack

Counter = Literal["quotes", "ai_calls"]

VERIFICATION_INTERVAL = timedelta(days=1)
RENEWAL_WINDOW = timedelta(days=1)
# Both stores stop retrying a failed renewal within 60 days.
BILLING_RETRY_PERIOD = timedelta(days=60)


def list_entitlements(user_id: UUID) -> list[EntitlementRow]:
    query = select(EntitlementRow).where(EntitlementRow.user_id == user_id)
    return list(db.session.scalars(query.order_by(EntitlementRow.ends_at.desc())))


def has_entitlement(user_id: UUID, packs: Collection[Pack], now: datetime) -> bool:
    condition = exists().where(
        EntitlementRow.user_id == user_id,
        EntitlementRow.pack.in_(packs),
        EntitlementRow.ends_at > now,
    )
    return db.session.scalars(select(condition)).one()


def lock_purchase(store: StoreName, purchase_id: str) -> None:
    """Serialise the claims of one purchase, which may have no row to lock yet."""
    key = func.hashtextextended(f"purchase:{store}:{purchase_id}", 0)
    db.session.execute(select(func.pg_advisory_xact_lock(key)))


def find_entitlement(store: StoreName, purchase_id: str) -> EntitlementRow | None:
    query = select(EntitlementRow).filter_by(store=store, purchase_id=purchase_id)
    return db.session.scalar(query)


def save_entitlement(user_id: UUID, store: StoreName, purchase: StorePurchase) -> None:
    product = PRODUCT_BY_ID[purchase.product_id]
    values = {
        "user_id": user_id,
        "product_id": purchase.product_id,
        "pack": product.pack,
        "plan": product.plan,
        "starts_at": purchase.starts_at,
        "ends_at": purchase.ends_at,
        "is_cancelled": purchase.is_cancelled,
        "is_in_grace_period": purchase.is_in_grace_period,
        "verified_at": get_now(),
    }
    statement = upsert(EntitlementRow).values(
        store=store, purchase_id=purchase.purchase_id, **values
    )
    db.session.execute(
        statement.on_conflict_do_update(index_elements=["store", "purchase_id"], set_=values)
    )


def end_entitlement(store: StoreName, purchase_id: str, ends_at: datetime) -> None:
    statement = update(EntitlementRow).filter_by(store=store, purchase_id=purchase_id)
    db.session.execute(statement.values(ends_at=func.least(EntitlementRow.ends_at, ends_at)))


def list_purchases_to_verify(now: datetime) -> list[tuple[StoreName, str]]:
    """Monthly plans around their renewal, and once a day every purchase that can still change."""
    is_monthly = EntitlementRow.plan == "month"
    ends_at = EntitlementRow.ends_at
    is_renewing = is_monthly & ends_at.between(now - RENEWAL_WINDOW, now + RENEWAL_WINDOW)
    can_change = (ends_at > now) | (is_monthly & (ends_at > now - BILLING_RETRY_PERIOD))
    is_stale = EntitlementRow.verified_at <= now - VERIFICATION_INTERVAL
    query = select(EntitlementRow.store, EntitlementRow.purchase_id)
    rows = db.session.execute(query.where(or_(is_renewing, can_change & is_stale)))
    return [(row.store, row.purchase_id) for row in rows]


def increment_counter(user_id: UUID, day: date, counter: Counter, limit: int) -> bool:
    """Add one in a single statement. Return False, and add nothing, if `counter` is at `limit`."""
    column = getattr(UsageCounterRow, counter)
    statement = (
        upsert(UsageCounterRow)
        .values(user_id=user_id, date=day, **{counter: 1})
        .on_conflict_do_update(
            index_elements=["user_id", "date"], set_={counter: column + 1}, where=column < limit
        )
    )
    return db.session.scalar(statement.returning(column)) is not None


def decrement_ai_calls(user_id: UUID, day: date) -> None:
    db.session.execute(
        update(UsageCounterRow)
        .filter_by(user_id=user_id, date=day)
        .values(ai_calls=UsageCounterRow.ai_calls - 1)
    )


def insert_reservation(user_id: UUID, quote_id: UUID, expires_at: datetime) -> bool:
    """Return False if `user_id` holds a reservation that has not expired."""
    values = {"quote_id": quote_id, "expires_at": expires_at}
    statement = (
        upsert(FreeQuoteReservationRow)
        .values(user_id=user_id, **values)
        .on_conflict_do_update(
            index_elements=["user_id"],
            set_=values,
            where=FreeQuoteReservationRow.expires_at <= get_now(),
        )
    )
    return db.session.scalar(statement.returning(FreeQuoteReservationRow.user_id)) is not None


def delete_reservation(user_id: UUID, quote_id: UUID) -> None:
    db.session.execute(
        delete(FreeQuoteReservationRow).filter_by(user_id=user_id, quote_id=quote_id)
    )
