"""The SQL conditions that decide what `:viewer_id`, null for a guest, may see."""


def _exclude_blocks(user_id: str, other_user_ids: str) -> str:
    return f"""
        NOT EXISTS (
            SELECT FROM blocks WHERE blocker_id = {user_id} AND blocked_id IN ({other_user_ids})
        ) AND NOT EXISTS (
            SELECT FROM blocks WHERE blocked_id = {user_id} AND blocker_id IN ({other_user_ids})
        )
    """


IS_TRIP_VISIBLE = f"""
    trips.visibility = 'public' AND {_exclude_blocks("trips.owner_id", ":viewer_id")}
"""


def build_comment_condition(alias: str) -> str:
    """A comment that a block hides from the trip's owner, who moderates it, is hidden from all."""
    is_unblocked = _exclude_blocks(f"{alias}.author_id", ":viewer_id, trips.owner_id")
    return f"{alias}.author_id IS NOT NULL AND {is_unblocked}"
