"""What each role may do with a trip."""

from typing import Literal

Role = Literal["owner", "editor", "viewer", "planner"]
ShareRole = Literal["editor", "viewer"]
# `manage` covers deleting, publishing, sharing and removing members. `chat` covers reading and
# writing the messages with the planner.
Right = Literal["view", "chat", "edit", "manage"]

RIGHTS_BY_ROLE: dict[Role, set[Right]] = {
    "owner": {"view", "chat", "edit", "manage"},
    "editor": {"view", "chat", "edit"},
    "viewer": {"view"},
    "planner": {"view", "chat"},
}
