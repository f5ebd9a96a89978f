from dataclasses import replace

from hypothesis import given
from hypothesis import strategies as st

from duru.assistant.drafting.visits import Gap, PlannedVisit, build_timetable, list_gaps
from duru.catalog.transit import Point

REST_MINUTES = 10


def get_travel_minutes(start, end):
    """Breaks the triangle inequality, as transit legs can."""
    return round(abs(start.lat - end.lat) ** 2)


def build_visit(duration_minutes, earliest_start, slack_minutes, location, is_ticket):
    latest_start = earliest_start + slack_minutes
    visit = PlannedVisit(duration_minutes, earliest_start, latest_start, location)
    return replace(visit, is_ticket=is_ticket)


locations = st.builds(Point, st.integers(0, 8), st.just(0))
times = (st.integers(0, 120), st.integers(540, 900), st.sampled_from([0, 60, 240, 600]))
planned_visits = st.builds(build_visit, *times, st.none() | locations, st.booleans())
new_visits = st.builds(build_visit, *times, locations, st.just(False))


def test_gap_ends_when_the_next_visit_must_start():
    visits = [PlannedVisit(60, 600, 700)]
    timetable = build_timetable(visits, get_travel_minutes, REST_MINUTES)

    assert list_gaps(visits, timetable, REST_MINUTES)[0] == Gap(0, 700 - REST_MINUTES)


@given(st.lists(planned_visits, max_size=5), new_visits)
def test_every_feasible_insertion_lies_within_its_gap(visits, new_visit):
    visits.sort(key=lambda visit: visit.latest_start)
    timetable = build_timetable(visits, get_travel_minutes, REST_MINUTES)
    gaps = list_gaps(visits, timetable, REST_MINUTES) if timetable else []

    for index, gap in enumerate(gaps):
        extended = [*visits[:index], new_visit, *visits[index:]]
        if result := build_timetable(extended, get_travel_minutes, REST_MINUTES):
            start = result.start_minutes[index]
            assert gap.start_minute <= start <= gap.end_minute - new_visit.duration_minutes
