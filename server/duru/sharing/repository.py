from uuid import UUID

from sqlalchemy import Row, select

from duru.core.database import db
from duru.trips.models import TripRow
from duru.trips.permissions import ShareRole


def get_link(trip_id: UUID) -> Row[str | None, ShareRole, bool]:
    query = select(TripRow.share_token, TripRow.share_role, TripRow.share_page_shows_notes)
    return db.session.execute(query.where(TripRow.id == trip_id)).one()


def find_link_target(token: str, *, lock: bool) -> Row[UUID, ShareRole] | None:
    """With `lock`, a link that a concurrent transaction resets is not found."""
    # PostgreSQL text cannot hold NUL, which a path can.
    if not token.isalnum():
        return None
    query = select(TripRow.id, TripRow.share_role).where(TripRow.share_token == token)
    return db.session.execute(query.with_for_update(key_share=True) if lock else query).first()
