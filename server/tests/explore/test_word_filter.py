import pytest


@pytest.mark.parametrize(
    ("text", "expected_status"),
    [
        ("What a FUCKING waste", 422),
        ("이게 뭐야 시발", 422),
        ("병신같은 루트네", 422),
        ("Scunthorpe, then Bitche", 201),
        ("기차의 시발역은 파리예요", 201),
        ("도시발전이 눈부셔요", 201),
    ],
)
def test_comment_is_refused_only_for_a_blocked_word(reader, public_trip, text, expected_status):
    response = reader.client.post(f"/trips/{public_trip['id']}/comments", json={"text": text})

    assert response.status_code == expected_status


def test_trip_is_not_published_under_a_blocked_name(user, trip):
    user.client.patch("/me", json={"displayName": "개새끼"})

    response = user.client.put(f"/trips/{trip['id']}/visibility", json={"visibility": "public"})

    assert response.json["code"] == "blocked_word"


def test_title_that_turns_blocked_after_publishing_is_masked(user, reader, public_trip):
    user.client.put(f"/trips/{public_trip['id']}", json=public_trip | {"title": "개새끼 투어"})

    assert reader.client.get(f"/explore/{public_trip['id']}").json["title"] == "***"
