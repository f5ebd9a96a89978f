"""Test logins. They sign in with a mailed code like any other account."""

from dataclasses import dataclass

from dev.fake_store import create_purchase_id
from duru.accounts.models import EarlierAccountRow
from duru.accounts.repository import find_user_by_email, insert_user
from duru.billing.entitlements import has_pack
from duru.billing.products import PRODUCT_BY_ID
from duru.billing.purchases import record_purchase
from duru.core.clock import get_now
from duru.core.database import db


@dataclass(frozen=True)
class Login:
    email: str
    display_name: str
    product_id: str | None = None
    is_planner: bool = False


LOGINS = [
    Login("free@example.com", "Minji"),
    Login("self@example.com", "Seojun", "duru.self.year"),
    Login("ai@example.com", "Haeun", "duru.ai_self.month"),
    Login("planner@example.com", "Jiwoo", is_planner=True),
]
EARLIER_NAME_BY_EMAIL = {"earlier@example.com": "Doyun", "earlier.ko@example.com": "도윤"}


def seed_logins() -> None:
    for login in LOGINS:
        user = find_user_by_email(login.email) or insert_user(login.email, login.display_name, "en")
        user.is_planner = login.is_planner
        if login.product_id and not has_pack(user.id, PRODUCT_BY_ID[login.product_id].pack):
            purchase_id = create_purchase_id("approved", get_now())
            record_purchase(user.id, "appStore", login.product_id, purchase_id)
    for email, name in EARLIER_NAME_BY_EMAIL.items():
        db.session.merge(
            EarlierAccountRow(auth_id=f"sample-{name}", email=email, display_name=name)
        )
