"""What each role may do with a trip."""

from typing import Literal

Role = Literal["owner", "editor", "viewer", "planner"]
ShareRole = Literal["editor", "viewer"]
# `manage` covers deleting, publishing, sharing and removing members.
Right = Literal["view", "edit", "manage"]

RIGHTS_BY_ROLE: dict[Role, set[Right]] = {
    "owner": {"view", "edit", "manage"},
    "editor": {"view", "edit"},
    "viewer": {"view"},
    "planner": {"view"},
}
