from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, delete, exists, insert, select

from duru.accounts.models import EarlierAccountRow, SessionRow, SignInCodeRow, SocketRow, UserRow
from duru.accounts.user import CurrentUser
from duru.core.database import db
from duru.core.schemas import Language

# Built once and run without the ORM, because every authenticated request executes it.
SESSION_USER_QUERY = (
    select(UserRow.id, SessionRow.id, UserRow.display_name, UserRow.language, UserRow.is_planner)
    .join_from(SessionRow, UserRow)
    .where(SessionRow.id == bindparam("session_id"))
)


def get_user(user_id: UUID) -> UserRow:
    return db.session.get_one(UserRow, user_id)


def find_user_by_email(email: str) -> UserRow | None:
    return db.session.scalar(select(UserRow).where(UserRow.email == email))


def find_user_by_id_text(id_text: str) -> UserRow | None:
    try:
        user_id = UUID(id_text)
    except ValueError:
        return None
    return db.session.get(UserRow, user_id)


def lock_user(user_id: UUID) -> UserRow:
    """FOR NO KEY UPDATE, which does not block inserts that reference the user."""
    query = select(UserRow).where(UserRow.id == user_id).with_for_update(key_share=True)
    return db.session.scalars(query.execution_options(populate_existing=True)).one()


def insert_user(email: str, display_name: str, language: Language) -> UserRow:
    statement = insert(UserRow).values(email=email, display_name=display_name, language=language)
    return db.session.scalars(statement.returning(UserRow)).one()


def delete_user(user: UserRow) -> None:
    is_earlier_account = (EarlierAccountRow.email == user.email) | (
        EarlierAccountRow.auth_id == user.auth_id
    )
    db.session.execute(delete(EarlierAccountRow).where(is_earlier_account))
    db.session.execute(delete(SignInCodeRow).where(SignInCodeRow.email == user.email))
    db.session.execute(delete(UserRow).where(UserRow.id == user.id))


def find_unlinked_earlier_account(email: str) -> EarlierAccountRow | None:
    is_linked = exists().where(UserRow.auth_id == EarlierAccountRow.auth_id)
    query = select(EarlierAccountRow).where(EarlierAccountRow.email == email, ~is_linked)
    return db.session.scalar(query)


def insert_session(user_id: UUID, expires_at: datetime) -> UUID:
    statement = insert(SessionRow).values(user_id=user_id, expires_at=expires_at)
    return db.session.scalars(statement.returning(SessionRow.id)).one()


def find_session_user(session_id: UUID) -> CurrentUser | None:
    row = db.session.connection().execute(SESSION_USER_QUERY, {"session_id": session_id}).first()
    return CurrentUser(*row) if row else None


def list_session_ids(user_id: UUID) -> list[UUID]:
    return list(db.session.scalars(select(SessionRow.id).where(SessionRow.user_id == user_id)))


def delete_sessions(session_ids: Collection[UUID]) -> None:
    db.session.execute(delete(SessionRow).where(SessionRow.id.in_(session_ids)))


def delete_expired_sessions(now: datetime) -> None:
    db.session.execute(delete(SessionRow).where(SessionRow.expires_at <= now))


def insert_socket(socket_id: str, session_id: UUID) -> None:
    db.session.execute(insert(SocketRow).values(id=socket_id, session_id=session_id))


def find_socket_session_id(socket_id: str) -> UUID | None:
    return db.session.scalar(select(SocketRow.session_id).where(SocketRow.id == socket_id))


def list_socket_ids(session_ids: Collection[UUID]) -> list[str]:
    query = select(SocketRow.id).where(SocketRow.session_id.in_(session_ids))
    return list(db.session.scalars(query))


def delete_socket(socket_id: str) -> None:
    db.session.execute(delete(SocketRow).where(SocketRow.id == socket_id))
