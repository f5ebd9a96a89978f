"""Properties that hold for any request over the bundled catalog."""

from datetime import date, timedelta
from itertools import combinations, permutations

import numpy as np
from hypothesis import given, settings
from hypothesis import strategies as st

from duru.popularity.figures import Popularity
from duru.recommendations.nights import get_night_budget
from duru.recommendations.recommender import build_recommendation
from duru.recommendations.schemas import RecommendationRequest
from duru.recommendations.subset import Candidate, select_subset
from duru.routing.ordering import TravelPeriod, build_path_problem
from duru.routing.solver.problem import PathProblem


def draw_request(data, catalog, max_city_count):
    city_ids = st.sampled_from(list(catalog.cities))
    return RecommendationRequest(
        cities=data.draw(st.lists(city_ids, min_size=1, max_size=max_city_count)),
        companions=data.draw(st.sampled_from(["solo", "couple", "family", "friends"])),
        start_date=data.draw(st.dates(date(2027, 1, 1), date(2027, 12, 31))),
        days=data.draw(st.integers(1, 60)),
    )


@given(data=st.data())
def test_order_equals_brute_force(catalog, data):
    request = draw_request(data, catalog, max_city_count=7)

    stops = build_recommendation(catalog, Popularity(), request).stops

    return_date = request.start_date + timedelta(days=get_night_budget(request.days))
    period = TravelPeriod(catalog, request.start_date, return_date)
    problem = build_path_problem(period, [stop.city_id for stop in stops])
    order = list(range(len(stops)))
    assert problem.get_cost(order) == min(map(problem.get_cost, permutations(order)))


@settings(max_examples=300)
@given(data=st.data())
def test_nights_stay_within_the_limit(catalog, data):
    request = draw_request(data, catalog, max_city_count=40)
    request = request.model_copy(update={"prefers_night_trains": data.draw(st.booleans())})

    result = build_recommendation(catalog, Popularity(), request)

    overnight_count = sum(leg.is_overnight for leg in result.legs)
    stay_nights = sum(stop.nights for stop in result.stops)
    assert stay_nights + overnight_count == result.total_nights <= request.days - 1


@given(data=st.data())
def test_every_picked_city_is_a_stop_or_omitted(catalog, data):
    request = draw_request(data, catalog, max_city_count=40)

    result = build_recommendation(catalog, Popularity(), request)

    city_ids = [stop.city_id for stop in result.stops] + result.omitted_city_ids
    assert sorted(city_ids) == sorted(set(request.cities))


@given(data=st.data())
def test_preferring_night_trains_keeps_the_same_cities(catalog, data):
    request = draw_request(data, catalog, max_city_count=25)
    night_request = request.model_copy(update={"prefers_night_trains": True})

    result = build_recommendation(catalog, Popularity(), request)
    night_result = build_recommendation(catalog, Popularity(), night_request)

    assert night_result.omitted_city_ids == result.omitted_city_ids


@given(data=st.data())
def test_family_has_no_one_night_stop_from_four_days_up(catalog, data):
    request = draw_request(data, catalog, max_city_count=15)
    request = request.model_copy(update={"companions": "family", "days": max(request.days, 4)})

    stops = build_recommendation(catalog, Popularity(), request).stops

    assert 1 not in [stop.nights for stop in stops]


@given(data=st.data())
def test_fixed_ends_and_required_cities_are_kept(catalog, data):
    request = draw_request(data, catalog, max_city_count=20)
    first_id, last_id, required_id = (data.draw(st.sampled_from(request.cities)) for _ in range(3))
    request = request.model_copy(
        update={
            "days": max(request.days, 5),
            "first_city_id": first_id,
            "last_city_id": last_id,
            "required_city_ids": [required_id],
        }
    )

    city_ids = [stop.city_id for stop in build_recommendation(catalog, Popularity(), request).stops]

    assert (city_ids[0], city_ids[-1], required_id in city_ids) == (first_id, last_id, True)


@given(
    candidates=st.lists(
        st.builds(Candidate, st.integers(1, 3), st.integers(0, 900), st.booleans()),
        min_size=1,
        max_size=7,
    ),
    night_count=st.integers(0, 12),
    seed=st.integers(0, 1000),
)
def test_subset_equals_brute_force(candidates, night_count, seed):
    count = len(candidates)
    costs = np.random.default_rng(seed).integers(0, 500, (count + 2, count))
    problem = PathProblem(costs[2:] + costs[2:].T, costs[0], costs[1])
    required = {index for index, candidate in enumerate(candidates) if candidate.is_required}
    scores = {
        subset: sum(candidates[index].value for index in subset) - problem.get_cost(subset)
        for size in range(1, count + 1)
        for subset in combinations(range(count), size)
        if required <= set(subset)
        and sum(candidates[index].nights for index in subset) <= night_count
    }

    selected = tuple(select_subset(problem, candidates, night_count))

    assert scores.get(selected) == max(scores.values(), default=None)
