from dataclasses import dataclass
from uuid import UUID

from flask_login import UserMixin

from duru.core.schemas import Language


@dataclass(frozen=True, eq=False)
class CurrentUser(UserMixin):
    """The authenticated caller."""

    id: UUID
    session_id: UUID
    display_name: str
    language: Language
    is_planner: bool
