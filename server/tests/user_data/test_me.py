import pytest


def test_new_user_has_no_pack_and_an_unused_free_quote(user):
    body = user.client.get("/me").json

    assert (body["entitlements"], body["freeQuoteUsed"]) == ([], False)


def test_patch_changes_only_the_given_fields(user):
    user.client.patch("/me", json={"displayName": " 민아 ", "prepAlertsOn": False})

    body = user.client.get("/me").json

    assert (body["displayName"], body["prepAlertsOn"], body["language"]) == ("민아", False, "en")


def test_patch_cannot_change_privileged_fields(create_user):
    user = create_user(free_quote_used=True)

    body = user.client.patch("/me", json={"freeQuoteUsed": False, "isPlanner": True}).json

    assert (body["freeQuoteUsed"], body["isPlanner"]) == (True, False)


@pytest.mark.parametrize("name", ["  ", "가" * 41, "nul\x00"])
def test_invalid_display_name_is_refused(user, name):
    assert user.client.patch("/me", json={"displayName": name}).json["fields"].keys() == {
        "displayName"
    }


def test_display_name_is_kept_on_one_line(user):
    body = user.client.patch("/me", json={"displayName": "Mina\n\u00a0Kim"}).json

    assert body["displayName"] == "Mina Kim"
