"""The cases of `timeline_cases.json`, which the app's `dayPlans.cases.test.ts` runs too."""

import json
from datetime import date
from pathlib import Path
from uuid import uuid4

import pytest

from dev.seeded_drafts import FIRST_START_DATE, build_trip
from duru.guidebook.timeline import ItemEntry, LegEntry, SegmentEntry, build_days
from duru.itinerary.schemas import DayItem, OwnDayPlace, Waypoint

CASES = json.loads(Path(__file__).with_name("timeline_cases.json").read_text())
START_DATE = date(2027, 5, 9)
STATION = Waypoint(kind="station", name="Station", lat=48.84, lng=2.37)


def build_item(trip, fields):
    stop = next(stop for stop in trip.stops if stop.city_id == fields.get("cityId", "paris"))
    place = OwnDayPlace(name=fields["name"], lat=48.86, lng=2.3)
    return DayItem.model_construct(
        id=uuid4(),
        stop_id=stop.id,
        day_offset=fields["dayOffset"],
        start_time=fields.get("startTime"),
        note=fields["name"],
        place=None,
        place_id=None if fields.get("isNote") else fields["name"],
        own_place=None if fields.get("isNote") else place,
    )


def build_segment(trip, day, fields):
    end_date = fields.get("endDate")
    return trip.segments[0].model_copy(
        update={
            "type": fields["type"],
            "title": fields["title"],
            "status": fields.get("status", "booked"),
            "is_skipped": fields.get("isSkipped", False),
            "from_city_id": fields.get("fromCityId", "paris"),
            "to_city_id": fields.get("toCityId"),
            "place_id": fields.get("placeId"),
            "start_date": date.fromisoformat(fields.get("startDate", day)),
            "start_time": fields.get("startTime"),
            "end_date": end_date and date.fromisoformat(end_date),
        }
    )


def build_case_day(case):
    stops = [("paris", 3), ("interlaken", 2), ("rome", 3)]
    trip = build_trip(stops, (START_DATE - FIRST_START_DATE).days)
    trip.day_items = [build_item(trip, fields) for fields in case.get("items", [])]
    trip.segments = [build_segment(trip, case["date"], f) for f in case.get("segments", [])]
    for day in trip.itinerary_days:
        for stop_day in day.stop_days:
            stop_day.origin = STATION if case.get("startsAtStation") else None
    return next(day for day in build_days(trip) if str(day.date) == case["date"])


def describe_entry(entry):
    match entry:
        case ItemEntry(item, number, tickets):
            name = f"{number} {item.note}" if number else item.note
            return " + ".join([name, *(ticket.title for ticket in tickets)])
        case SegmentEntry(segment):
            return segment.title
        case LegEntry(leg):
            return f"{leg.from_city_id}/{leg.to_city_id}"


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_day_matches_the_shared_case(shared_app, case):
    with shared_app.app_context():
        day = build_case_day(case)

    assert [describe_entry(entry) for entry in day.entries] == case["expectedRows"]
    assert (day.stay and day.stay.title) == case.get("expectedStay")
