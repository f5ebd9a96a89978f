from uuid import UUID

import pytest

from duru.core.database import db
from duru.notifications.service import create_notification


@pytest.fixture
def notify_user(app, user, trip, create_user):
    """`notify_user("comment", "Hello")` notifies `user` of an action of Hyun on `trip`."""
    actor = create_user(display_name="Hyun")

    def notify_user(kind, text=""):
        with app.app_context():
            create_notification(
                kind,
                user_id=user.id,
                actor_id=actor.id,
                trip_id=UUID(trip["id"]),
                trip_title=trip["title"],
                text=text,
            )
            db.session.commit()

    return notify_user
