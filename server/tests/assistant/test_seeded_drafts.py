"""The constraints and the quality of the drafts of 50 seeded trips."""

from itertools import pairwise

import pytest

from dev.seeded_drafts import build_seeded_trip, measure_local_travel
from duru.assistant.drafting.generator import DraftOptions, draft_itinerary
from duru.assistant.drafting.hours import get_hours, is_closed
from duru.itinerary.day_minutes import parse_time

TRIP_COUNT = 50


@pytest.fixture(scope="module")
def drafts(shared_app, catalog):
    """Each trip with its drafted days."""
    with shared_app.app_context():
        trips = [build_seeded_trip(catalog, seed) for seed in range(TRIP_COUNT)]
        return [
            (trip, draft_itinerary(catalog, trip, DraftOptions(preferences, "en", seed)))
            for seed, (trip, preferences) in enumerate(trips)
        ]


@pytest.fixture(scope="module")
def days(drafts):
    return [day for _, trip_days in drafts for day in trip_days]


@pytest.fixture(scope="module")
def full_days(days):
    return [day for day in days if day.free_from is None and day.free_until is None]


def list_places(days):
    return [item.place for day in days for item in day.items if item.place]


def is_day_trip(day):
    return any(item.own_place or (item.place and item.place.is_excursion) for item in day.items)


def get_end_minute(item):
    return parse_time(item.start_time) + item.visit_minutes


def test_no_place_repeats(drafts):
    for _, days in drafts:
        assert len(list_places(days)) == len(set(list_places(days)))


def test_each_place_is_in_the_city_of_its_day(days):
    assert all(place.city_id == day.city_id for day in days for place in list_places([day]))


def test_no_place_is_closed_on_its_day(days, catalog):
    for day in days:
        city = catalog.cities[day.city_id]
        assert not any(is_closed(place, day.date, city) for place in list_places([day]))


def test_each_visit_is_within_the_usual_hours(days):
    for day in days:
        for item in day.items:
            if item.place and not item.meal and not item.place.is_excursion:
                opens, closes = get_hours(item.place, day.date)
                assert opens <= parse_time(item.start_time) < get_end_minute(item) <= closes


def test_items_leave_time_to_travel_between_them(days):
    for day in days:
        for first, second in pairwise(day.items):
            assert get_end_minute(first) + second.travel_minutes <= parse_time(second.start_time)


def test_items_lie_between_arrival_and_departure(days):
    for day in days:
        for item in day.items:
            assert item.start_time >= (day.free_from or "00:00")
            assert get_end_minute(item) <= parse_time(day.free_until or "23:59")


def test_each_full_day_has_a_visit(full_days):
    empty_days = [day for day in full_days if all(item.meal for item in day.items)]

    assert [(day.city_id, day.date) for day in empty_days] == []


def test_each_full_day_has_lunch_and_dinner(full_days):
    for day in full_days:
        assert any(item.meal == "lunch" or "lunch" in item.note for item in day.items), day
        assert any(item.meal == "dinner" for item in day.items), day


def test_two_top_sights_are_covered_for_each_full_city_day_up_to_five(drafts, catalog):
    missing_ids = []
    for trip, days in drafts:
        for stop in trip.stops:
            city = catalog.cities[stop.city_id]
            stop_days = [day for day in days if day.stop_id == stop.id]
            dates = [day.date for day in stop_days[1:-1] if not is_day_trip(day)]
            missing_ids += [
                (place.id, place.rank, stop.nights)
                for place in catalog.places_by_city[stop.city_id]
                if place.theme == "sight" and not place.is_excursion
                if place.rank <= min(2 * len(dates), 5) and place not in list_places(days)
                if not any(is_closed(place, date, city) for date in dates)
            ]

    assert not missing_ids, missing_ids


def test_local_travel_is_30_percent_below_rank_order(shared_app, drafts):
    with shared_app.app_context():
        measures = [measure_local_travel(days) for _, days in drafts]
    drafted_minutes, baseline_minutes = map(sum, zip(*measures, strict=True))

    assert drafted_minutes <= 0.7 * baseline_minutes
