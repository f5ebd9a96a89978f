from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Row, delete, select
from sqlalchemy.dialects.postgresql import insert as upsert

from duru.accounts.models import UserRow
from duru.core.database import db
from duru.explore.models import BlockRow


def insert_block(blocker_id: UUID, blocked_id: UUID) -> None:
    statement = upsert(BlockRow).values(blocker_id=blocker_id, blocked_id=blocked_id)
    db.session.execute(statement.on_conflict_do_nothing())


def delete_block(blocker_id: UUID, blocked_id: UUID) -> None:
    db.session.execute(delete(BlockRow).filter_by(blocker_id=blocker_id, blocked_id=blocked_id))


def list_blocked_users(blocker_id: UUID) -> Sequence[Row]:
    query = (
        select(UserRow.id.label("user_id"), UserRow.display_name)
        .join(BlockRow, BlockRow.blocked_id == UserRow.id)
        .where(BlockRow.blocker_id == blocker_id)
    )
    return db.session.execute(query.order_by(UserRow.display_name)).all()
