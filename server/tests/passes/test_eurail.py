from datetime import date, timedelta
from itertools import combinations

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dev.prices import TEST_PASS
from duru.currency.money import ExchangeRates
from duru.passes.eurail import PassSegment, compare_eurail_passes, count_pass_holders
from duru.passes.tables import get_eurail_table

RATES = ExchangeRates(rate_date=date(2027, 3, 1), won_per_unit={"EUR": 1500})
TABLE = get_eurail_table()
# One pass of 4 days in a month, at KRW 700,000 for a senior.
TEST_TABLE = TABLE.model_copy(update={"currency": "KRW", "passes": (TEST_PASS,)})


def build_segment(day, fare_krw, reservation_krw=0, is_covered=True, index=0):
    travel_date = date(2027, 5, 1) + timedelta(days=day)
    return PassSegment(
        id=f"{day}-{index}",
        departure_date=travel_date,
        arrival_date=travel_date,
        fare_krw=fare_krw,
        is_covered=is_covered,
        reservation_krw=reservation_krw,
    )


def compare_with_test_pass(segments):
    return compare_eurail_passes(segments, [65], "second", TEST_TABLE, RATES)


def test_cheaper_pass_pays_off_by_the_difference():
    verdict = compare_with_test_pass([build_segment(0, 500_000), build_segment(2, 400_000)])

    assert (verdict.pays_off, verdict.passes[0].saving_krw) == (True, 200_000)


def test_reservations_can_make_singles_win():
    verdict = compare_with_test_pass([build_segment(0, 900_000, reservation_krw=240_000)])

    assert (verdict.pays_off, verdict.passes[0].saving_krw) == (False, -40_000)


def test_tie_does_not_pay_off():
    assert not compare_with_test_pass([build_segment(0, 700_000)]).pays_off


def test_two_trains_on_one_day_use_one_pass_day():
    segments = [build_segment(0, 100_000), build_segment(0, 100_000, index=1)]

    assert len(compare_with_test_pass(segments).passes[0].pass_dates) == 1


def test_bus_is_paid_on_top_of_the_pass():
    segments = [build_segment(0, 900_000), build_segment(1, 30_000, is_covered=False)]

    assert compare_with_test_pass(segments).passes[0].total_krw == 730_000


def test_no_pass_is_offered_without_a_covered_segment():
    assert compare_with_test_pass([build_segment(0, 30_000, is_covered=False)]).passes == []


def test_one_month_pass_is_not_offered_for_rail_days_40_days_apart():
    segments = [build_segment(0, 100_000), build_segment(40, 100_000)]

    verdict = compare_eurail_passes(segments, [30], "second", TABLE, RATES)

    assert {option.validity.months for option in verdict.passes} == {2, 3}


def test_family_of_six_pays_for_two_adults_a_senior_and_a_youth():
    ages = [41, 39, 66, 13, 9, 3]

    verdict = compare_eurail_passes([build_segment(0, 1)], ages, "second", TABLE, RATES)

    assert verdict.passes[0].pass_krw == (2 * 283 + 255 + 212) * 1500


@pytest.mark.parametrize(
    ("ages", "expected"),
    [
        ([3, 4, 11, 12, 27], {"infant": 1, "child": 2, "youth": 2}),
        ([28, 59, 60], {"adult": 2, "senior": 1}),
        ([40, 5, 7, 9], {"adult": 1, "child": 2, "youth": 1}),
        ([16, 9], {"youth": 2}),
    ],
)
def test_pass_holders_follow_ages_and_the_free_child_limit(ages, expected):
    assert count_pass_holders(ages, TABLE) == expected


segment_rows = st.tuples(
    st.integers(0, 25), st.integers(0, 400_000), st.integers(0, 100_000), st.booleans()
)


@given(st.lists(segment_rows, min_size=1, max_size=9))
def test_each_pass_total_equals_brute_force_over_pass_days(rows):
    segments = [build_segment(*row, index) for index, row in enumerate(rows)]
    dates = {segment.departure_date for segment in segments}

    def compute_ticket_cost(pass_dates):
        return sum(
            min(s.fare_krw, s.reservation_krw)
            if s.is_covered and s.departure_date in pass_dates
            else s.fare_krw
            for s in segments
        )

    for option in compare_eurail_passes(segments, [30], "second", TABLE, RATES).passes:
        day_count = min(option.validity.travel_days or len(dates), len(dates))
        lowest = min(map(compute_ticket_cost, combinations(dates, day_count)))
        assert option.total_krw == option.pass_krw + lowest
