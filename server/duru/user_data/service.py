from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import Executable

from duru.accounts import repository as users
from duru.accounts.models import UserRow
from duru.accounts.service import delete_user
from duru.billing.entitlements import list_entitlements
from duru.core.clock import get_now
from duru.core.database import db
from duru.core.storage import delete_dependent_files
from duru.explore.account_deletion import remove_user_from_explore
from duru.popularity.repository import delete_past_trips
from duru.trips.service import remove_user_from_trips
from duru.user_data.export_sections import build_export_queries
from duru.user_data.schemas import User, UserExport


def build_user(row: UserRow) -> User:
    return User(
        id=row.id,
        auth_id=row.auth_id,
        email=row.email,
        display_name=row.display_name,
        language=row.language,
        is_planner=row.is_planner,
        entitlements=list_entitlements(row.id),
        free_quote_used=row.free_quote_used,
        prep_alerts_on=row.prep_alerts_on,
        unread_mail_on=row.unread_mail_on,
    )


def export_user_data(user_id: UUID) -> UserExport:
    records = {
        section: _list_records(query) for section, query in build_export_queries(user_id).items()
    }
    return UserExport(
        exported_at=get_now(), user=build_user(users.get_user(user_id)), records=records
    )


def delete_account(user_id: UUID) -> None:
    delete_dependent_files(UserRow, UserRow.id == user_id)
    remove_user_from_trips(user_id)
    remove_user_from_explore(user_id)
    if auth_id := users.get_user(user_id).auth_id:
        delete_past_trips(auth_id)
    delete_user(user_id)


def _list_records(query: Executable) -> list[dict[str, object]]:
    result = db.session.execute(query)
    names = list(map(to_camel, result.keys()))
    return [dict(zip(names, row, strict=True)) for row in result]
