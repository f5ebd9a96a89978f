from datetime import date, timedelta
from uuid import uuid4

import pytest

from duru.core.clock import get_today

NEXT_YEAR = get_today().year + 1


def post_recommend(client, **fields):
    body = {
        "cities": ["rome", "paris", "interlaken"],
        "companions": "couple",
        "startDate": f"{NEXT_YEAR}-05-09",
        "days": 10,
    }
    return client.post("/recommend", json=body | fields)


def list_city_ids(recommendation):
    return [stop["cityId"] for stop in recommendation["stops"]]


def get_suggested_ids(client, **fields):
    body = {"tastes": [], "month": 7, "companions": "couple"} | fields
    return client.post("/suggestions", json=body).json["cityIds"]


def test_honeymoon_has_interlaken_in_the_middle_of_eight_nights(client):
    result = post_recommend(client).json

    assert list_city_ids(result)[1] == "interlaken"
    assert [stop["nights"] for stop in result["stops"]] == [3, 2, 3]
    assert result["stops"][-1]["departureDate"] == f"{NEXT_YEAR}-05-17"


def test_honeymoon_flights_use_different_airports(client):
    flights = post_recommend(client).json["flights"]

    assert {flight["airportId"] for flight in flights.values()} == {"CDG", "FCO"}


def test_family_of_six_keeps_four_cities_without_a_one_night_stop(client):
    result = post_recommend(
        client,
        cities=["munich", "lucerne", "interlaken", "paris"],
        companions="family",
        party={"ages": [41, 39, 66, 13, 9, 3], "roomCount": 2},
        startDate=f"{NEXT_YEAR}-07-10",
        days=12,
    ).json

    assert [stop["nights"] >= 2 for stop in result["stops"]] == [True] * 4


def test_backpacker_with_25_cities_gets_a_subset_and_can_insist_on_an_omitted_one(client, catalog):
    fields = {"cities": list(catalog.cities)[:25], "companions": "solo", "days": 24}
    omitted_id = post_recommend(client, **fields).json["omittedCityIds"][0]

    result = post_recommend(client, **fields, requiredCityIds=["prague", omitted_id]).json

    assert {"prague", omitted_id} <= set(list_city_ids(result))


def test_backpacker_who_prefers_night_trains_has_one_stay_night_fewer_for_each(client, catalog):
    fields = {"cities": list(catalog.cities)[:25], "companions": "solo", "days": 24}

    result = post_recommend(client, **fields, prefersNightTrains=True).json

    night_train_count = sum(leg["mode"] == "nightTrain" for leg in result["legs"])
    assert 22 - sum(stop["nights"] for stop in result["stops"]) == night_train_count > 0


def test_recommended_stops_save_with_the_same_legs(client, user, create_trip):
    result = post_recommend(client).json
    stops = [stop | {"id": str(uuid4())} for stop in result["stops"]]

    trip = create_trip(user, stops=stops, startDate=f"{NEXT_YEAR}-05-09")

    assert trip["legs"] == result["legs"]


def test_repeated_city_is_one_stop(client):
    assert list_city_ids(post_recommend(client, cities=["paris", "paris"]).json) == ["paris"]


def test_trip_can_start_today(client):
    assert post_recommend(client, startDate=str(get_today())).status_code == 200


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("cities", []),
        ("cities", ["atlantis"]),
        ("cities", ["paris"] * 41),
        ("days", 0),
        ("days", 61),
        ("startDate", str(get_today() - timedelta(days=1))),
        ("startDate", str(date.max)),
        ("companions", "pets"),
        ("party", {"ages": [30], "roomCount": 2}),
        ("requiredCityIds", ["atlantis"]),
        ("firstCityId", "atlantis"),
        ("lastCityId", "atlantis"),
    ],
)
def test_invalid_input_names_its_field(client, field, value):
    response = post_recommend(client, **{field: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [field])


def test_regions_that_expand_past_40_cities_are_refused(client, catalog):
    cities = [*list(catalog.cities)[-39:], next(iter(catalog.regions))]

    assert "limit 40" in post_recommend(client, cities=cities).json["fields"]["cities"]


def test_guest_calls_are_rate_limited(app, client, monkeypatch):
    monkeypatch.setattr(app.config["SETTINGS"], "guest_rate_limit", "2/minute")

    assert [post_recommend(client).status_code for _ in range(3)] == [200, 200, 429]


@pytest.mark.parametrize("taste", ["beach", "nature", "art"])
def test_suggestion_starts_with_a_city_of_the_chosen_taste(client, catalog, taste):
    assert taste in catalog.cities[get_suggested_ids(client, tastes=[taste])[0]].tastes


def test_beach_suggestion_in_january_starts_with_a_winter_resort(client, catalog):
    city = catalog.cities[get_suggested_ids(client, tastes=["beach"], month=1)[0]]

    assert 1 in city.best_months


@pytest.mark.parametrize("days", [1, 5, 10, 30, 60])
@pytest.mark.parametrize("companions", ["solo", "family"])
def test_suggested_cities_all_fit_the_days(client, companions, days):
    fields = {"companions": companions, "days": days}
    cities = get_suggested_ids(client, tastes=["history"], month=5, **fields)

    assert post_recommend(client, cities=cities, **fields).json["omittedCityIds"] == []
