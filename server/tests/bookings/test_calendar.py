from datetime import date

from icalendar import Calendar

from tests.fixtures.bookings import put_segment


def export_calendar(member, trip, language="en"):
    path = f"/trips/{trip['id']}/calendar.ics"
    return Calendar.from_ical(member.client.get(path, headers={"Accept-Language": language}).data)


def index_events(calendar):
    return {str(event["summary"]): event for event in calendar.events}


def test_each_end_of_a_flight_is_in_its_own_zone(may_trip, user):
    flight = may_trip["segments"][-1]
    put_segment(user, may_trip, flight, status="booked", startTime="21:25", endTime="15:45")

    calendar = export_calendar(user, may_trip)

    event = index_events(calendar)["Flight: Rome → Incheon"]
    assert (event.start.isoformat(), event.end.isoformat()) == (
        "2027-05-17T21:25:00+02:00",
        "2027-05-18T15:45:00+09:00",
    )
    assert {zone.tz_name for zone in calendar.timezones} == {"Europe/Rome", "Asia/Seoul"}


def test_stay_covers_the_days_from_check_in_to_check_out(may_trip, user):
    event = index_events(export_calendar(user, may_trip, "ko"))["파리 숙소 (예약 전)"]

    assert (event.start, event.end) == (date(2027, 5, 9), date(2027, 5, 13))


def test_only_timed_day_items_are_exported(may_trip, user, create_day_item):
    create_day_item(user, may_trip, dayOffset=1, startTime="18:00", note="Dinner")
    create_day_item(user, may_trip, note="Stroll")

    events = index_events(export_calendar(user, may_trip))

    assert events["Dinner"].start.isoformat() == "2027-05-10T18:00:00+02:00"
    assert "Stroll" not in events


def test_user_text_stays_text(user, trip, create_segment):
    text = "A;B,{c}\nEND:VEVENT\nBEGIN:VEVENT"
    create_segment(user, trip, title=text, note=text, status="booked")

    assert index_events(export_calendar(user, trip))[text]["description"] == text
