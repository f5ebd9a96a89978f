from datetime import datetime
from typing import Any
from uuid import UUID

from duru.billing.schemas import Entitlement
from duru.core.schemas import ApiModel, Language


class User(ApiModel):
    id: UUID
    auth_id: str | None
    email: str
    display_name: str
    language: Language
    is_planner: bool
    entitlements: list[Entitlement]
    free_quote_used: bool
    prep_alerts_on: bool
    unread_mail_on: bool


class SignInResult(ApiModel):
    token: str
    user: User
    is_new_user: bool
    has_linked_earlier_account: bool


class UserExport(ApiModel):
    exported_at: datetime
    user: User
    records: dict[str, list[dict[str, Any]]]
