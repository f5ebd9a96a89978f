from uuid import UUID

import pytest

from duru.guidebook.document import render_html
from duru.trips.repository import find_trip


@pytest.fixture
def get_html(app):
    """`get_html(trip, "ko")` returns the guidebook before its layout."""

    def get_html(trip, language="en"):
        with app.app_context():
            return render_html(find_trip(UUID(trip["id"])), language)

    return get_html
