from datetime import datetime

import pytest
import time_machine


@pytest.fixture
def clock():
    with time_machine.travel(datetime.fromisoformat("2027-03-01T00:00Z")):
        yield


@pytest.fixture
def may_trip(clock, user, create_trip):
    """Paris from Sunday 9 May, Interlaken from the 12th, Rome from the 14th to the 17th."""
    return create_trip(user, startDate="2027-05-09")


@pytest.fixture
def add_item(user, may_trip, create_day_item):
    """`add_item(placeId=...)` adds an item, by default to Monday in Paris, and returns its id."""

    def add_item(stop_index=0, **fields):
        day = {"stopId": may_trip["stops"][stop_index]["id"], "dayOffset": 1}
        return create_day_item(user, may_trip, **day | fields)["id"]

    return add_item
