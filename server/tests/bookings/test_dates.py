import pytest

from tests.fixtures.bookings import find_segment, list_segments, put_new_segment, put_segment


def test_stay_runs_from_check_in_to_check_out(may_trip):
    stay = find_segment(may_trip["segments"], "stay", "paris")

    assert (stay["startDate"], stay["endDate"]) == ("2027-05-09", "2027-05-12")


@pytest.mark.parametrize(
    ("start", "end", "expected_minutes"),
    [
        ("incheon 2027-05-09 12:05", "paris 2027-05-09 19:15", 14 * 60 + 10),
        ("rome 2027-05-17 21:25", "incheon 2027-05-18 15:45", 11 * 60 + 20),
        ("helsinki 2027-05-10 10:00", "stockholm 2027-05-10 09:55", 55),
        ("vienna 2027-10-30 21:30", "venice 2027-10-31 08:30", 12 * 60),
    ],
)
def test_duration_counts_zones_and_clock_changes(
    may_trip, user, create_segment, start, end, expected_minutes
):
    names = ("fromCityId", "startDate", "startTime", "toCityId", "endDate", "endTime")
    fields = dict(zip(names, f"{start} {end}".split(), strict=True))

    segment = create_segment(user, may_trip, type="flight", **fields)

    assert segment["durationMinutes"] == expected_minutes


def test_time_stays_local_to_its_city(may_trip, user, create_segment):
    segment = create_segment(user, may_trip, startDate="2027-05-10", startTime="18:00")

    assert segment["departAt"] == "2027-05-10T18:00:00+02:00"


def test_arrival_before_the_departure_is_refused(user, trip):
    fields = {"type": "train", "toCityId": "lyon", "startTime": "10:00", "endTime": "09:55"}

    assert put_new_segment(user, trip, **fields).json["code"] == "ends_before_start"


def test_timed_flight_stays_before_the_untimed_ride_that_follows_it(user, trip):
    put_segment(
        user, trip, trip["segments"][0], status="booked", toCityId="brussels", startTime="12:05"
    )

    assert [s["type"] for s in list_segments(user, trip)[:3]] == ["flight", "train", "stay"]
