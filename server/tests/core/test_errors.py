def test_unknown_path_returns_the_error_shape(client):
    response = client.get("/no-such-path")

    assert response.status_code == 404
    assert response.json.keys() == {"code", "message"}


def test_invalid_parameter_is_named_in_fields(client):
    response = client.get("/cities/Not A Slug")

    assert response.status_code == 422
    assert response.json["fields"].keys() == {"cityId"}


def test_unsupported_method_keeps_the_allow_header(client):
    response = client.delete("/health")

    assert "GET" in response.headers["Allow"]
