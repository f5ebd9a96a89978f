import pytest

from duru.trips import service as trip_service


@pytest.fixture
def token(user, trip):
    return user.client.post(f"/trips/{trip['id']}/share").json["token"]


def test_sharing_twice_gives_the_same_link(user, trip, token):
    assert user.client.post(f"/trips/{trip['id']}/share").json["url"].endswith(f"/share/{token}")


def test_opener_becomes_an_editor(create_user, token):
    trip = create_user(display_name="Minho").client.post(f"/share/{token}").json

    assert [(member["displayName"], member["role"]) for member in trip["members"]] == [
        ("Mina", "owner"),
        ("Minho", "editor"),
    ]


def test_owner_who_opens_the_link_stays_the_owner(user, token):
    assert user.client.post(f"/share/{token}").json["role"] == "owner"


def test_trip_holds_neither_the_token_nor_an_email_address(user, trip, token, editor):
    text = editor.client.get(f"/trips/{trip['id']}").text

    assert token not in text
    assert user.email not in text


def test_view_only_link_does_not_demote_an_editor(user, trip, token, editor):
    user.client.put(f"/trips/{trip['id']}/share", json={"role": "viewer"})

    assert editor.client.post(f"/share/{token}").json["role"] == "editor"


def test_changing_one_link_setting_keeps_the_other(user, trip):
    user.client.put(f"/trips/{trip['id']}/share", json={"role": "viewer"})

    link = user.client.put(f"/trips/{trip['id']}/share", json={"showsNotes": True}).json

    assert (link["role"], link["showsNotes"]) == ("viewer", True)


def test_editable_link_promotes_a_viewer(user, trip, token, add_member):
    viewer = add_member(user, trip, "viewer")
    user.client.put(f"/trips/{trip['id']}/share", json={"role": "editor"})

    assert viewer.client.post(f"/share/{token}").json["role"] == "editor"


def test_reset_invalidates_the_link_and_keeps_the_members(user, trip, token, editor, create_user):
    user.client.delete(f"/trips/{trip['id']}/share")

    assert create_user().client.post(f"/share/{token}").json["code"] == "share_link_not_found"
    assert editor.client.get(f"/trips/{trip['id']}").status_code == 200


def test_removed_member_cannot_rejoin_with_the_old_link(user, trip, token, editor):
    user.client.delete(f"/trips/{trip['id']}/members/{editor.id}")

    assert editor.client.post(f"/share/{token}").status_code == 404


def test_member_who_left_can_rejoin(trip, token, editor):
    editor.client.delete(f"/trips/{trip['id']}/members/{editor.id}")

    assert editor.client.get("/trips").json["trips"] == []
    assert editor.client.post(f"/share/{token}").status_code == 200


def test_owner_cannot_leave(user, trip):
    assert user.client.delete(f"/trips/{trip['id']}/members/{user.id}").status_code == 403


@pytest.mark.parametrize("invalid_token", ["abc", "%00", "한글"])
def test_unknown_token_is_not_found(user, invalid_token):
    assert user.client.post(f"/share/{invalid_token}").status_code == 404


def test_member_beyond_the_limit_is_refused(token, editor, create_user, monkeypatch):
    monkeypatch.setattr(trip_service, "MAX_MEMBER_COUNT", 2)

    assert create_user().client.post(f"/share/{token}").json["code"] == "too_many_members"


def test_account_deletion_deletes_owned_trips_and_keeps_joined_ones(user, editor, create_trip):
    other_trip = create_trip(editor)
    other_token = editor.client.post(f"/trips/{other_trip['id']}/share").json["token"]
    user.client.post(f"/share/{other_token}")

    user.client.delete("/me")

    assert [item["id"] for item in editor.client.get("/trips").json["trips"]] == [other_trip["id"]]


def test_export_holds_the_trip_and_its_notes_but_not_the_token(user, trip, token, create_day_item):
    create_day_item(user, trip, note="Dinner at eight")

    export = user.client.get("/me/export").text

    assert (trip["title"] in export, "Dinner at eight" in export) == (True, True)
    assert token not in export
