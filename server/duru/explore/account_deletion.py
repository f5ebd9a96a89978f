from uuid import UUID

from duru.explore.repositories.comments import erase_comments
from duru.explore.repositories.publications import delete_likes


def remove_user_from_explore(user_id: UUID) -> None:
    """What no ON DELETE rule can do: lower the like counts and erase the comments' text."""
    delete_likes(user_id=user_id)
    erase_comments(author_id=user_id)
