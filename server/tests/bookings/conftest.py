from datetime import datetime
from zoneinfo import ZoneInfo

import pytest
import time_machine


@pytest.fixture(params=["Asia/Seoul", "America/Los_Angeles"])
def server_zone(request):
    """Runs the process in each zone, on 10 January 2027. Request it before `user`."""
    with time_machine.travel(datetime(2027, 1, 10, 12, tzinfo=ZoneInfo(request.param))):
        yield


@pytest.fixture
def may_trip(server_zone, create_trip, user):
    """Paris 3, Interlaken 2 and Rome 3 nights, from 9 to 18 May 2027."""
    return create_trip(user, startDate="2027-05-09")
