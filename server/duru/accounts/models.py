from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, String, false, func, true
from sqlalchemy.orm import Mapped, mapped_column

from duru.core.database import Base
from duru.core.schemas import Language


class UserRow(Base):
    """A table that references `users` declares an ON DELETE rule: deletion relies on it."""

    __tablename__ = "users"
    __table_args__ = (CheckConstraint("language IN ('en', 'ko')", name="language"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    auth_id: Mapped[str | None] = mapped_column(unique=True)
    display_name: Mapped[str]
    language: Mapped[Language] = mapped_column(String(2))
    is_planner: Mapped[bool] = mapped_column(server_default=false())
    prep_alerts_on: Mapped[bool] = mapped_column(server_default=true())
    unread_mail_on: Mapped[bool] = mapped_column(server_default=true())
    free_quote_used: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class SessionRow(Base):
    """A token is valid only while its session's row exists."""

    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]


class SocketRow(Base):
    """An open socket, recorded so that any process can close it."""

    __tablename__ = "sockets"

    id: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), index=True
    )


class SignInCodeRow(Base):
    """The latest sign-in code of an address."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    attempt_count: Mapped[int]


class EarlierAccountRow(Base):
    """An imported account of the provider's earlier product."""

    __tablename__ = "earlier_accounts"

    auth_id: Mapped[str] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str | None]
