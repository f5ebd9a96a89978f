"""Which packs a user holds. An entitlement unlocks its pack while now < ends_at."""

from uuid import UUID

from duru.billing import repository
from duru.billing.models import EntitlementRow
from duru.billing.products import QUALIFYING_PACKS
from duru.billing.schemas import Entitlement
from duru.core.clock import get_now
from duru.core.errors import PackRequiredError
from duru.core.schemas import Pack


def has_pack(user_id: UUID, pack: Pack) -> bool:
    return repository.has_entitlement(user_id, QUALIFYING_PACKS[pack], get_now())


def require_pack(user_id: UUID, pack: Pack) -> None:
    if not has_pack(user_id, pack):
        raise PackRequiredError(pack)


def list_entitlements(user_id: UUID) -> list[Entitlement]:
    """Latest end first."""
    return [_build_entitlement(row) for row in repository.list_entitlements(user_id)]


def _build_entitlement(row: EntitlementRow) -> Entitlement:
    current_status = "cancelled" if row.is_cancelled else "active"
    return Entitlement(
        pack=row.pack,
        plan=row.plan,
        starts_at=row.starts_at,
        ends_at=row.ends_at,
        status=current_status if get_now() < row.ends_at else "expired",
        store=row.store,
        is_in_grace_period=row.is_in_grace_period,
    )
