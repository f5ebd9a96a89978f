from uuid import UUID

from duru.core.schemas import ApiModel, Slug
from duru.trips.permissions import ShareRole
from duru.trips.schemas import TripPath


class ShareTokenPath(ApiModel):
    token: str


class FontPath(ApiModel):
    font_id: Slug


class MemberPath(TripPath):
    user_id: UUID


class ShareLinkChanges(ApiModel):
    """An omitted field is kept."""

    role: ShareRole | None = None
    shows_notes: bool | None = None


class ShareLink(ApiModel):
    token: str
    url: str
    # The role of whoever opens the link in the app.
    role: ShareRole
    # Whether the web page, which needs no account, shows the notes of day items.
    shows_notes: bool
