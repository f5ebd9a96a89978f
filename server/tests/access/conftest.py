import pytest


@pytest.fixture
def callers(user, trip, editor, create_user, add_member):
    """One user of each relation to `trip`; None for the guest."""
    removed = add_member(user, trip)
    user.client.delete(f"/trips/{trip['id']}/members/{removed.id}")
    return {
        "guest": None,
        "stranger": create_user(),
        "removed": removed,
        "viewer": add_member(user, trip, "viewer"),
        "editor": editor,
        "owner": user,
    }
