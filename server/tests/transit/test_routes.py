import pytest


def get_leg(client, city_id, origin, destination):
    query = {"fromPlaceId": f"{city_id}.{origin}", "toPlaceId": f"{city_id}.{destination}"}
    return client.get(f"/cities/{city_id}/transit", query_string=query).json


def list_rides(leg):
    return [step for step in leg["steps"] if step["mode"] != "walk"]


def test_louvre_to_eiffel_tower_follows_the_seine_without_a_transfer(client):
    leg = get_leg(client, "paris", "louvre", "eiffel-tower")

    assert [ride["line"] for ride in list_rides(leg)] in (["72"], ["RER C"])
    assert 20 <= leg["durationMinutes"] <= 35


def test_colosseum_to_vatican_museums_changes_at_termini(client):
    leg = get_leg(client, "rome", "colosseum", "vatican-museums")

    assert [(ride["line"], ride["toStation"], ride["stopCount"]) for ride in list_rides(leg)] == [
        ("B", "Termini", 2),
        ("A", "Ottaviano", 6),
    ]


def test_rialto_to_murano_takes_the_waterbus_from_fondamente_nove(client):
    (ride,) = list_rides(get_leg(client, "venice", "rialto-bridge", "murano"))

    assert (ride["mode"], ride["fromStation"]) == ("ferry", "Fondamente Nove")
    assert ride["toStation"].startswith("Murano")


def test_neighbouring_places_are_a_walk(client):
    assert get_leg(client, "rome", "pantheon", "piazza-navona")["kind"] == "walk"


@pytest.mark.parametrize("place_id", ["paris.unknown", "rome.colosseum", "louvre", "paris.\x00"])
def test_place_outside_the_city_is_refused_by_field(client, place_id):
    query = {"fromPlaceId": "paris.louvre", "toPlaceId": place_id}

    response = client.get("/cities/paris/transit", query_string=query)

    assert (response.status_code, list(response.json["fields"])) == (422, ["toPlaceId"])


def test_leg_in_an_unknown_city_is_not_found(client):
    assert get_leg(client, "atlantis", "a", "b")["code"] == "not_found"


def test_network_lists_a_line_with_branches_once(client):
    lines = client.get("/cities/paris/transit/network").json["lines"]

    assert [line["name"] for line in lines].count("RER C") == 1


def test_network_links_the_airport_to_the_main_station(client):
    (airport,) = client.get("/cities/rome/transit/network").json["airports"]

    assert [ride["line"] for ride in list_rides(airport["leg"])] == ["Leonardo Express"]


def test_network_of_a_city_without_transit_is_not_found(client):
    assert client.get("/cities/hallstatt/transit/network").status_code == 404


def test_68_cities_have_transit(client):
    assert sum(city["hasTransit"] for city in client.get("/cities").json["cities"]) == 68
