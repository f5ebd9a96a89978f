from datetime import datetime
from typing import Literal
from uuid import UUID

from duru.core.schemas import ApiModel, Language
from duru.trips.schemas import TripPath

GuidebookStatus = Literal["pending", "ready", "failed"]


class GuidebookFilePath(TripPath):
    file_id: UUID


class GuidebookQuery(ApiModel):
    # Defaults to the language of the caller's account.
    language: Language | None = None


class GuidebookFile(ApiModel):
    """Its content never changes under `id`."""

    id: UUID
    name: str
    # The file is outdated once the trip's `version` is higher.
    trip_version: int
    rendered_at: datetime
    page_count: int
    size_bytes: int


class Guidebook(ApiModel):
    language: Language
    # Of the latest render. While it is pending or failed, `file` is the previous one.
    status: GuidebookStatus
    file: GuidebookFile | None


class GuidebookList(ApiModel):
    # At most one for each language.
    guidebooks: list[Guidebook]
