import gzip

import pytest

CONTRACT_CITY_FIELDS = {
    "id",
    "name",
    "nameKo",
    "country",
    "lat",
    "lng",
    "timezone",
    "hasGuide",
    "hasTransit",
    "passInfo",
}
CACHED_PATHS = ["/cities", "/cities/paris", "/cities/paris/places", "/templates", "/photos"]


def test_city_has_the_fields_of_the_contract(client):
    assert client.get("/cities").json["cities"][0].keys() >= CONTRACT_CITY_FIELDS


def test_cities_are_in_rank_order(client):
    ranks = [city["rank"] for city in client.get("/cities").json["cities"]]

    assert ranks == sorted(ranks)


def test_places_are_those_of_the_city(client, catalog):
    places = client.get("/cities/paris/places").json["places"]

    assert [place["name"] for place in places] == [
        place.name for place in catalog.cities["paris"].places
    ]


@pytest.mark.parametrize("path", ["/cities/atlantis", "/cities/atlantis/places", "/photos/x.jpg"])
def test_unknown_id_is_not_found(client, path):
    assert client.get(path).status_code == 404


@pytest.mark.parametrize("path", CACHED_PATHS)
def test_current_etag_gets_an_empty_304(client, path):
    etag = client.get(path).headers["ETag"]

    response = client.get(path, headers={"If-None-Match": etag})

    assert (response.status_code, response.data) == (304, b"")


def test_outdated_etag_gets_the_body(client):
    assert client.get("/cities", headers={"If-None-Match": 'W/"outdated"'}).status_code == 200


def test_compressed_city_list_equals_the_plain_one(client):
    response = client.get("/cities", headers={"Accept-Encoding": "gzip"})

    assert gzip.decompress(response.data) == client.get("/cities").data


def test_etag_of_a_compressed_response_gets_a_304(client):
    headers = {"Accept-Encoding": "gzip"}
    etag = client.get("/cities", headers=headers).headers["ETag"]

    assert client.get("/cities", headers=headers | {"If-None-Match": etag}).status_code == 304
