from hypothesis import given, settings
from hypothesis import strategies as st

from duru.itinerary.visit_order import Visit, VisitProblem, optimize_visit_order

HOUR = Visit(60)


def build_problem(positions, visits=None):
    """The visits lie on a line, `positions` minutes from the day's origin."""
    return VisitProblem(
        visits=visits or [HOUR] * len(positions),
        travel_minutes=[[abs(start - end) for end in positions] for start in positions],
        origin_minutes=positions,
        destination_minutes=[0] * len(positions),
    )


visits = st.builds(Visit, st.integers(0, 180), st.integers(0, 1439), st.just(False)) | st.builds(
    Visit, st.integers(0, 180), st.none(), st.booleans()
)
problems = st.lists(st.tuples(st.integers(0, 90), visits), min_size=1, max_size=12).map(
    lambda pairs: build_problem(*zip(*pairs, strict=True))
)
check_quickly = settings(max_examples=50, deadline=None)


def test_local_search_sorts_twenty_visits_on_a_line():
    positions = [index * 7 % 20 for index in range(20)]

    order = optimize_visit_order(build_problem(positions))

    assert [positions[index] for index in order] == sorted(positions)


def test_longer_way_is_taken_to_arrive_on_time():
    problem = build_problem([10, 20], [Visit(180), Visit(60, start_minute=10 * 60)])

    assert optimize_visit_order(problem) == [1, 0]


def test_untimed_visit_fills_the_gap_between_timed_ones():
    problem = build_problem([0, 20, 10], [Visit(60, 9 * 60), Visit(60, 15 * 60), HOUR])

    assert optimize_visit_order(problem) == [0, 2, 1]


@check_quickly
@given(problems)
def test_result_is_a_permutation_that_costs_no_more(problem):
    order = optimize_visit_order(problem)

    assert sorted(order) == list(range(len(problem.visits)))
    assert problem.get_cost(order) <= problem.get_cost(sorted(order))


@check_quickly
@given(problems)
def test_timed_visits_keep_their_relative_order(problem):
    order = optimize_visit_order(problem)

    timed = [index for index in order if problem.visits[index].start_minute is not None]
    assert timed == sorted(timed)


@check_quickly
@given(problems)
def test_pinned_visits_keep_their_indexes(problem):
    order = optimize_visit_order(problem)

    assert all(order[index] == index for index in order if problem.visits[index].is_pinned)
