from dataclasses import replace
from datetime import UTC, datetime, timedelta

import pytest

from duru.billing.tasks import verify_due_purchases
from tests.billing.store_mocks import MockPurchase, build_notification

NOW = datetime(2027, 3, 1, tzinfo=UTC)
MONTH_END = datetime(2027, 4, 1, tzinfo=UTC)
PRODUCT_IDS = ["duru.self.year", "duru.self.month"]

only_app_store = pytest.mark.parametrize("store", ["appStore"])
only_google_play = pytest.mark.parametrize("store", ["googlePlay"])


@pytest.fixture(autouse=True)
def fixed_time(time_machine):
    time_machine.move_to(NOW)


@pytest.fixture(params=["appStore", "googlePlay"])
def store(request):
    return request.param


@pytest.fixture
def buy_product(mock_stores, user):
    def buy_product(product_id="duru.self.month", **changes):
        purchase_id = str(1000 + len(mock_stores.purchases))
        purchase = MockPurchase(purchase_id, product_id, str(user.id), NOW, MONTH_END)
        mock_stores.purchases[purchase_id] = replace(purchase, **changes)
        return mock_stores.purchases[purchase_id]

    return buy_product


@pytest.fixture
def submit_purchase(store, user):
    def submit_purchase(purchase, caller=user):
        body = {"store": store, "productId": purchase.product_id, "purchaseId": purchase.id}
        return caller.client.post("/purchases", json=body)

    return submit_purchase


@pytest.fixture
def notify_server(store, client):
    def notify_server(purchase):
        path, body = build_notification(store, purchase)
        assert client.post(path, json=body).status_code == 204

    return notify_server


@pytest.fixture
def subscription(buy_product, submit_purchase):
    purchase = buy_product()
    submit_purchase(purchase)
    return purchase


def list_entitlements(user, *fields):
    entitlements = user.client.get("/me").json["entitlements"]
    return [tuple(entitlement[field] for field in fields) for entitlement in entitlements]


def test_pass_lasts_twelve_months(user, buy_product, submit_purchase):
    submit_purchase(buy_product("duru.ai_self.year"))

    assert list_entitlements(user, "pack", "plan", "endsAt") == [
        ("aiSelf", "year", "2028-03-01T00:00:00Z")
    ]


def test_monthly_plan_ends_when_the_store_says(user, subscription):
    assert list_entitlements(user, "status", "endsAt") == [("active", "2027-04-01T00:00:00Z")]


def test_renewal_extends_the_entitlement(user, subscription, notify_server):
    subscription.expires_at = datetime(2027, 5, 1, tzinfo=UTC)
    notify_server(subscription)

    assert list_entitlements(user, "endsAt") == [("2027-05-01T00:00:00Z",)]


def test_cancellation_keeps_the_paid_period(user, subscription, notify_server):
    subscription.state = "cancelled"
    notify_server(subscription)

    assert list_entitlements(user, "status", "endsAt") == [("cancelled", "2027-04-01T00:00:00Z")]


def test_grace_period_keeps_the_pack(user, subscription, notify_server, time_machine):
    time_machine.move_to(MONTH_END + timedelta(days=1))
    subscription.state, subscription.grace_ends_at = "grace", MONTH_END + timedelta(days=6)
    notify_server(subscription)

    assert list_entitlements(user, "status", "isInGracePeriod") == [("active", True)]


def test_failed_payment_after_the_grace_period_ends_the_pack(
    user, subscription, notify_server, time_machine
):
    time_machine.move_to(MONTH_END + timedelta(days=7))
    subscription.state = "on_hold"
    notify_server(subscription)

    assert list_entitlements(user, "status") == [("expired",)]


@pytest.mark.parametrize("product_id", PRODUCT_IDS)
def test_refund_ends_the_pack(user, buy_product, submit_purchase, notify_server, product_id):
    purchase = buy_product(product_id)
    submit_purchase(purchase)
    purchase.state = "refunded"
    notify_server(purchase)

    assert list_entitlements(user, "status") == [("expired",)]


@only_app_store
def test_upgrade_changes_the_pack_of_the_subscription(user, subscription, submit_purchase):
    subscription.product_id = "duru.ai_self.month"
    submit_purchase(subscription)

    assert list_entitlements(user, "pack", "status") == [("aiSelf", "active")]


@only_google_play
def test_upgrade_ends_the_replaced_subscription(user, subscription, buy_product, submit_purchase):
    submit_purchase(buy_product("duru.ai_self.month", replaced_id=subscription.id))

    assert list_entitlements(user, "pack", "status") == [("aiSelf", "active"), ("self", "expired")]


@only_google_play
@pytest.mark.parametrize("product_id", PRODUCT_IDS)
def test_pending_purchase_grants_nothing(user, buy_product, submit_purchase, product_id):
    response = submit_purchase(buy_product(product_id, state="pending"))

    assert response.json["code"] == "purchase_pending"
    assert list_entitlements(user) == []


def test_replayed_purchase_grants_no_more_time(user, buy_product, submit_purchase, time_machine):
    purchase = buy_product("duru.self.year")
    submit_purchase(purchase)
    time_machine.move_to(MONTH_END)
    submit_purchase(purchase)

    assert list_entitlements(user, "endsAt") == [("2028-03-01T00:00:00Z",)]


def test_purchase_cannot_be_claimed_before_its_buyer(create_user, buy_product, submit_purchase):
    response = submit_purchase(buy_product(), create_user())

    assert response.json["code"] == "purchase_owned_by_another_account"


def test_purchase_without_a_buyer_belongs_to_its_first_account(
    create_user, buy_product, submit_purchase
):
    purchase = buy_product(account_id=None)
    submit_purchase(purchase)

    assert submit_purchase(purchase, create_user()).status_code == 409


def test_purchase_of_a_deleted_account_can_be_restored(
    user, create_user, subscription, submit_purchase
):
    user.client.delete("/me")

    assert submit_purchase(subscription, create_user()).status_code == 200


@pytest.mark.parametrize("product_id", PRODUCT_IDS)
def test_sandbox_purchase_is_refused(buy_product, submit_purchase, product_id):
    response = submit_purchase(buy_product(product_id, is_sandbox=True))

    assert response.json["code"] == "sandbox_purchase"


def test_listed_tester_may_use_a_sandbox_purchase(user, settings, buy_product, submit_purchase):
    settings.sandbox_tester_emails = [user.email]

    assert submit_purchase(buy_product(is_sandbox=True)).status_code == 200


@only_app_store
@pytest.mark.parametrize("product_id", PRODUCT_IDS)
def test_sandbox_purchase_is_verified_before_the_first_release(
    user, settings, mock_stores, buy_product, submit_purchase, product_id
):
    settings.sandbox_tester_emails = [user.email]
    mock_stores.is_app_released = False

    assert submit_purchase(buy_product(product_id, is_sandbox=True)).status_code == 200


@only_app_store
def test_production_401_is_a_retryable_error(mock_stores, buy_product, submit_purchase):
    mock_stores.is_app_released = False

    assert submit_purchase(buy_product()).json["code"] == "store_unavailable"


@only_google_play
def test_pass_without_a_refundable_quantity_is_expired(user, buy_product, submit_purchase):
    submit_purchase(buy_product("duru.self.year", state="fully_refunded"))

    assert list_entitlements(user, "status") == [("expired",)]


def test_purchase_that_the_store_lacks_is_refused(buy_product, submit_purchase):
    assert submit_purchase(replace(buy_product(), id="999")).json["code"] == "unknown_purchase"


def test_product_claimed_by_the_caller_is_ignored(user, buy_product, submit_purchase):
    submit_purchase(replace(buy_product("duru.self.month"), product_id="duru.ai_self.month"))

    assert list_entitlements(user, "pack") == [("self",)]


def test_store_outage_is_a_retryable_error(mock_stores, buy_product, submit_purchase):
    mock_stores.is_down = True

    assert submit_purchase(buy_product()).status_code == 503


def test_forged_notification_changes_nothing(user, subscription, notify_server):
    notify_server(replace(subscription, state="refunded"))

    assert list_entitlements(user, "status") == [("active",)]


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("app-store", {"signedPayload": "x"}),
        ("app-store", {"signedPayload": "\ud800"}),
        ("google-play", {"message": {"data": "W10="}}),
        # Base64 of nested brackets.
        ("google-play", {"message": {"data": "W1tb" * 1000}}),
    ],
)
def test_notification_without_a_purchase_is_acknowledged(client, path, body):
    assert client.post(f"/store-notifications/{path}", json=body).status_code == 204


def test_periodic_job_finds_a_renewal_without_a_notification(user, subscription, time_machine):
    time_machine.move_to(MONTH_END + timedelta(minutes=5))
    subscription.expires_at = datetime(2027, 5, 1, tzinfo=UTC)

    verify_due_purchases.apply()

    assert list_entitlements(user, "status") == [("active",)]


def test_periodic_job_skips_a_purchase_verified_today(subscription, pending_jobs):
    verify_due_purchases.apply()

    assert pending_jobs == []
