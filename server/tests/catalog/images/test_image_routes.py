import pytest

from duru.catalog.images.schemas import MAX_MAP_PIXELS, MAX_ROUTE_CITY_COUNT, MIN_MAP_PIXELS

IMAGE_URLS = ["/posters/paris.svg", "/maps/cities/paris.svg", "/maps/route.svg?cityIds=paris,rome"]


@pytest.mark.parametrize("url", IMAGE_URLS)
def test_guest_gets_a_cacheable_svg(client, url):
    response = client.get(url)

    assert response.status_code == 200
    assert response.mimetype == "image/svg+xml"
    assert response.cache_control.public
    assert response.cache_control.max_age > 0


@pytest.mark.parametrize("url", IMAGE_URLS)
def test_matching_etag_gets_304(client, url):
    headers = {"Accept-Encoding": "gzip"}
    etag = client.get(url, headers=headers).headers["ETag"]

    assert client.get(url, headers=headers | {"If-None-Match": etag}).status_code == 304


@pytest.mark.parametrize("url", IMAGE_URLS)
def test_unknown_city_gets_404(client, url):
    response = client.get(url.replace("paris", "atlantis"))

    assert response.status_code == 404
    assert "atlantis" in response.json["message"]


def test_route_map_has_the_requested_size(client):
    response = client.get("/maps/route.svg?cityIds=paris,rome&width=300&height=420")

    assert 'viewBox="0 0 300 420"' in response.text


def test_large_map_is_compressed(client):
    url = "/maps/route.svg?cityIds=lisbon,helsinki"

    assert client.get(url, headers={"Accept-Encoding": "gzip"}).content_encoding == "gzip"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("cityIds", ""),
        ("cityIds", "paris,,rome"),
        ("cityIds", ",".join(["paris"] * (MAX_ROUTE_CITY_COUNT + 1))),
        ("width", MAX_MAP_PIXELS + 1),
        ("height", MIN_MAP_PIXELS - 1),
    ],
    ids=["no ids", "empty id", "too many ids", "too wide", "too short"],
)
def test_invalid_route_query_names_the_field(client, field, value):
    response = client.get("/maps/route.svg", query_string={"cityIds": "paris", field: value})

    assert response.status_code == 422
    assert list(response.json["fields"]) == [field]
