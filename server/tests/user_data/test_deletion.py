from duru.accounts.models import EarlierAccountRow
from duru.core.database import db


def test_deletion_revokes_the_token(user):
    assert user.client.delete("/me").status_code == 204
    assert user.client.get("/me").status_code == 401


def test_deletion_closes_the_sockets_of_every_device(user, sign_in, connect_socket):
    other_device_socket = connect_socket(sign_in(user.email)["token"])

    user.client.delete("/me")

    assert not other_device_socket.is_connected()


def test_signing_in_after_deletion_starts_an_empty_account(user, grant_pack, sign_in):
    grant_pack(user)
    user.client.delete("/me")

    assert sign_in(user.email)["user"]["entitlements"] == []


def test_deletion_removes_the_imported_earlier_account(app, user):
    with app.app_context():
        db.session.add(EarlierAccountRow(auth_id="7", email=user.email))
        db.session.commit()

    user.client.delete("/me")

    with app.app_context():
        assert db.session.get(EarlierAccountRow, "7") is None


def test_no_foreign_key_can_block_a_deletion(app):
    deleted_tables = {"users"}
    blocking_keys = []
    for table in db.metadata.sorted_tables:
        for key in table.foreign_keys:
            if key.column.table.name in deleted_tables:
                if key.ondelete == "CASCADE":
                    deleted_tables.add(table.name)
                elif key.ondelete != "SET NULL":
                    blocking_keys.append(str(key.parent))

    assert blocking_keys == []


def test_operator_deletes_an_account_by_its_email(app, user, trip):
    result = app.test_cli_runner().invoke(args=["accounts", "delete", user.email, "--yes"])

    assert result.exit_code == 0, result.output
    assert user.client.get("/me").status_code == 401


def test_deletion_removes_an_owned_trip_from_its_companions(user, trip, editor):
    user.client.delete("/me")

    assert editor.client.get("/trips").json == {"trips": []}


def test_deletion_leaves_a_joined_trip_to_its_owner(user, trip, editor):
    editor.client.delete("/me")

    members = user.client.get(f"/trips/{trip['id']}").json["members"]
    assert [member["userId"] for member in members] == [str(user.id)]
