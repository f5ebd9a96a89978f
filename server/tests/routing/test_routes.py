import pytest


def post_route(client, path, city_ids, **fields):
    stops = [{"cityId": city_id, "nights": 2} for city_id in city_ids]
    return client.post(f"/routes/{path}", json={"stops": stops, "startDate": "2027-05-09"} | fields)


def optimize_route(client, city_ids, **fields):
    order = post_route(client, "optimization", city_ids, **fields).json["order"]
    return [city_ids[index] for index in order]


def test_interlaken_to_rome_is_a_train(client):
    assert post_route(client, "legs", ["interlaken", "rome"]).json["legs"][0]["mode"] == "train"


def test_total_minutes_is_the_sum_of_the_legs(client):
    route = post_route(client, "legs", ["paris", "interlaken", "rome"]).json

    assert route["totalMinutes"] == sum(leg["doorToDoorMinutes"] for leg in route["legs"])


def test_selected_night_train_adds_a_night_and_offers_the_day_leg(client):
    day_leg = post_route(client, "legs", ["vienna", "venice"]).json["legs"][0]
    night_leg = next(leg for leg in day_leg["alternatives"] if leg["isOvernight"])
    stops = [
        {"cityId": "vienna", "nights": 2, "outboundConnectionId": night_leg["connectionId"]},
        {"cityId": "venice", "nights": 2},
    ]

    route = post_route(client, "legs", [], stops=stops).json

    assert route["totalNights"] == 5
    assert route["legs"][0]["alternatives"][0]["connectionId"] == day_leg["connectionId"]


def test_route_without_stops_has_no_flights(client):
    assert post_route(client, "legs", []).json["flights"] is None


def test_start_date_is_optional(client):
    assert client.post("/routes/legs", json={"stops": [{"cityId": "paris"}]}).status_code == 200


def test_insertion_takes_the_least_detour(client):
    response = post_route(client, "insertion", ["paris", "interlaken", "rome"], cityId="milan")

    assert response.json["index"] == 2


def test_insertion_into_an_empty_route_is_first(client):
    assert post_route(client, "insertion", [], cityId="milan").json["index"] == 0


def test_second_visit_is_not_inserted_beside_the_first(client):
    response = post_route(client, "insertion", ["munich", "salzburg", "vienna"], cityId="munich")

    assert response.json["index"] > 1


def test_optimization_removes_a_zigzag(client):
    order = optimize_route(client, ["milan", "florence", "bologna", "rome"], isFirstFixed=True)

    assert order == ["milan", "bologna", "florence", "rome"]


def test_optimization_keeps_both_fixed_ends(client):
    city_ids = ["florence", "naples", "milan", "venice", "rome"]

    order = optimize_route(client, city_ids, isFirstFixed=True, isLastFixed=True)

    assert (order[0], order[-1]) == ("florence", "rome")


def test_optimal_order_is_kept_and_saves_nothing(client):
    city_ids = optimize_route(client, ["milan", "rome", "florence", "naples"])

    result = post_route(client, "optimization", city_ids).json

    assert (result["order"], result["minutesSaved"]) == ([0, 1, 2, 3], 0)


def test_optimization_keeps_two_visits_of_a_city_apart(client):
    order = optimize_route(client, ["munich", "vienna", "salzburg", "munich", "budapest"])

    assert "munich,munich" not in ",".join(order)


@pytest.mark.parametrize("path", ["legs", "insertion", "optimization"])
def test_unknown_city_names_its_stop(client, path):
    response = post_route(client, path, ["paris", "atlantis"], cityId="rome")

    assert (response.status_code, list(response.json["fields"])) == (422, ["stops.1.cityId"])


def test_more_than_60_stops_are_refused(client):
    response = post_route(client, "optimization", ["paris"] * 61)

    assert (response.status_code, list(response.json["fields"])) == (422, ["stops"])
