from celery import shared_task

from duru.billing import repository
from duru.billing.purchases import refresh_purchase
from duru.billing.stores import StoreName, StoreUnavailableError
from duru.core.clock import get_now
from duru.core.jobs import enqueue_job


@shared_task(autoretry_for=(StoreUnavailableError,), retry_backoff=10, max_retries=3)
def verify_purchase(store: StoreName, purchase_id: str) -> None:
    refresh_purchase(store, purchase_id)


@shared_task
def verify_due_purchases() -> None:
    """Covers store notifications that were lost or never configured."""
    for store, purchase_id in repository.list_purchases_to_verify(get_now()):
        enqueue_job(verify_purchase.s(store, purchase_id))


def schedule_verification(store: StoreName, purchase_ids: list[str]) -> None:
    """The ids come from an untrusted notification, which can only cause a request to the store."""
    for purchase_id in set(map(str, purchase_ids)):
        if purchase_id.isprintable() and repository.find_entitlement(store, purchase_id):
            enqueue_job(verify_purchase.s(store, purchase_id))
