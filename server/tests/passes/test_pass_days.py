from datetime import date, timedelta
from itertools import combinations

from hypothesis import given, settings
from hypothesis import strategies as st

from duru.passes.pass_days import PassUse, PassValidity, choose_pass_uses, sum_savings

FIRST_DATE = date(2027, 1, 20)


def build_use(day, saving_krw, nights=0, index=0):
    departure = FIRST_DATE + timedelta(days=day)
    return PassUse(f"{day}-{index}", departure, departure + timedelta(days=nights), saving_krw)


use_lists = st.lists(
    st.tuples(st.integers(0, 45), st.integers(-50, 300), st.integers(0, 1)), max_size=8
).map(lambda rows: [build_use(*row, index) for index, row in enumerate(rows)])
validities = st.one_of(
    st.builds(PassValidity, days=st.integers(1, 22)),
    st.builds(PassValidity, months=st.integers(1, 2), travel_days=st.integers(1, 5)),
)


def is_allowed(uses, validity):
    dates = {use.departure_date for use in uses}
    start_dates = (FIRST_DATE + timedelta(days=offset) for offset in range(-5, 46))
    return len(dates) <= (validity.travel_days or len(dates)) and any(
        all(
            start <= use.departure_date and use.arrival_date <= validity.get_last_date(start)
            for use in uses
        )
        for start in start_dates
    )


@settings(max_examples=150)
@given(use_lists, validities)
def test_choice_saves_as_much_as_brute_force(uses, validity):
    subsets = [subset for size in range(len(uses) + 1) for subset in combinations(uses, size)]
    subsets.sort(key=sum_savings, reverse=True)
    best = next(subset for subset in subsets if is_allowed(subset, validity))

    assert sum_savings(choose_pass_uses(uses, validity)) == sum_savings(best)


@given(use_lists, validities)
def test_choice_obeys_the_validity(uses, validity):
    assert is_allowed(choose_pass_uses(uses, validity), validity)


def test_one_month_from_4_july_ends_on_3_august():
    assert PassValidity(months=1).get_last_date(date(2027, 7, 4)) == date(2027, 8, 3)


def test_night_train_uses_only_its_departure_day():
    uses = [build_use(0, 100), build_use(0, 80, nights=1, index=1)]

    assert choose_pass_uses(uses, PassValidity(months=1, travel_days=1)) == uses


def test_night_train_must_arrive_within_the_period():
    uses = [build_use(0, 100), build_use(2, 80, nights=1)]

    assert choose_pass_uses(uses, PassValidity(days=3)) == uses[:1]
