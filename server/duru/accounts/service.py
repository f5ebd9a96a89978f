import secrets
from dataclasses import dataclass
from uuid import UUID

from duru.accounts import repository
from duru.accounts.codes import issue_code, redeem_code
from duru.accounts.models import UserRow
from duru.accounts.schemas import UserChanges
from duru.accounts.sessions import create_session, revoke_sessions
from duru.accounts.tasks import send_sign_in_code
from duru.core.jobs import enqueue_job
from duru.core.schemas import Language

DEFAULT_NAME_BY_LANGUAGE = {"en": "Traveller", "ko": "여행자"}


@dataclass(frozen=True)
class SignIn:
    token: str
    user: UserRow
    is_new_user: bool
    has_linked_earlier_account: bool


def request_code(email: str, language: Language) -> None:
    """Never reads `users`, so neither the answer nor its timing reveals an account."""
    enqueue_job(send_sign_in_code.s(email, issue_code(email), language))


def sign_in(email: str, code: str, language: Language) -> SignIn:
    redeem_code(email, code)
    user = repository.find_user_by_email(email)
    is_new_user = user is None
    earlier_account = repository.find_unlinked_earlier_account(email)
    if user is None:
        earlier_name = earlier_account.display_name if earlier_account else None
        user = repository.insert_user(email, earlier_name or _create_name(language), language)
    should_link = earlier_account is not None and user.auth_id is None
    if earlier_account and should_link:
        user.auth_id = earlier_account.auth_id
    return SignIn(create_session(user.id), user, is_new_user, should_link)


def update_user(user_id: UUID, changes: UserChanges) -> UserRow:
    user = repository.get_user(user_id)
    for name, value in changes.model_dump(exclude_none=True, by_alias=False).items():
        setattr(user, name, value)
    return user


def delete_user(user_id: UUID) -> None:
    """The database's ON DELETE rules remove or anonymise every row that references the user."""
    revoke_sessions(repository.list_session_ids(user_id))
    repository.delete_user(repository.get_user(user_id))


def _create_name(language: Language) -> str:
    # Not derived from the email address, because the name is shown in public.
    return f"{DEFAULT_NAME_BY_LANGUAGE[language]} {1000 + secrets.randbelow(9000)}"
