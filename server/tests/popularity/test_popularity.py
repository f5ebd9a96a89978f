from datetime import timedelta

from duru.core.clock import get_today
from duru.popularity.tasks import aggregate_popularity

PARIS_INTERLAKEN = {"paris": 3, "interlaken": 2}


def get_paris_popularity(client):
    return client.get("/cities/paris/popularity").json


def recommend_route(client, cities, days):
    start_date = str(get_today() + timedelta(days=100))
    body = {"cities": cities, "companions": "couple", "startDate": start_date, "days": days}
    return client.post("/recommend", json=body).json


def get_nights(recommendation, city_id):
    return next(stop["nights"] for stop in recommendation["stops"] if stop["cityId"] == city_id)


def test_19_trips_give_classic_next_stops_without_figures(client, import_trips):
    import_trips(19, PARIS_INTERLAKEN)

    next_stops = get_paris_popularity(client)["nextStops"]

    assert {(stop["share"], stop["travellerCount"]) for stop in next_stops} == {(None, None)}


def test_20_trips_give_shares_with_counts(client, import_trips):
    import_trips(5, PARIS_INTERLAKEN)
    import_trips(15, {"paris": 3, "nice": 2})

    assert get_paris_popularity(client) == {
        "cityId": "paris",
        "travellerCount": 20,
        "nextStops": [
            {"cityId": "nice", "share": 0.75, "travellerCount": 15},
            {"cityId": "interlaken", "share": 0.25, "travellerCount": 5},
        ],
    }


def test_trips_that_end_in_a_city_give_it_no_shares(client, import_trips):
    import_trips(30, {"london": 3, "paris": 3})

    assert get_paris_popularity(client)["travellerCount"] is None


def test_one_account_counts_once_per_pair(client, import_trips):
    import_trips(20, PARIS_INTERLAKEN)
    import_trips(50, {"paris": 3, "nice": 2}, auth_id="frequent")

    next_stops = get_paris_popularity(client)["nextStops"]

    assert [stop["travellerCount"] for stop in next_stops] == [20, 1]


def test_periodic_job_counts_saved_trips(client, import_trips, trip):
    import_trips(19, PARIS_INTERLAKEN)

    aggregate_popularity.apply()

    assert get_paris_popularity(client)["travellerCount"] == 20


def test_linked_account_counts_once_for_saved_and_imported_trips(
    client, import_trips, create_user, create_trip
):
    create_trip(create_user(auth_id="paris-interlaken0"))

    import_trips(20, PARIS_INTERLAKEN)

    assert get_paris_popularity(client)["travellerCount"] == 20


def test_most_chosen_cities_have_their_share_of_all_travellers(client, import_trips):
    import_trips(30, {"porto": 2, "lisbon": 2})
    import_trips(10, {"lisbon": 2, "faro": 2})

    cities = client.get("/popular-cities").json["cities"]

    assert [(city["cityId"], city["share"]) for city in cities] == [("lisbon", 1), ("porto", 0.75)]


def test_most_chosen_cities_without_history_follow_the_catalog_rank(client, catalog):
    first_city = client.get("/popular-cities").json["cities"][0]

    assert (first_city["cityId"], first_city["share"]) == (next(iter(catalog.cities)), None)


def test_unknown_city_is_not_found(client):
    assert client.get("/cities/atlantis/popularity").status_code == 404


def test_imported_history_changes_the_recommended_nights(client, import_trips):
    nights_before = get_nights(recommend_route(client, ["paris", "interlaken"], 10), "interlaken")

    import_trips(20, {"paris": 2, "interlaken": 7})

    assert (
        get_nights(recommend_route(client, ["paris", "interlaken"], 10), "interlaken")
        > nights_before
    )


def test_imported_history_changes_the_suggested_city(client, import_trips):
    assert recommend_route(client, ["paris"], 10)["suggestedCities"][0]["cityId"] != "reims"

    import_trips(20, {"paris": 3, "reims": 2})

    assert recommend_route(client, ["paris"], 10)["suggestedCities"][0]["cityId"] == "reims"
