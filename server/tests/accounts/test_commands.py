import pytest
from sqlalchemy import select

from duru.accounts.models import EarlierAccountRow
from duru.core.database import db

HEADER = "authId,email,displayName\n"
ACCOUNTS = HEADER + "007, Doyun@Example.com ,김도윤\n"


@pytest.fixture
def import_text(app, tmp_path):
    def import_text(text, *options, encoding="utf-8"):
        path = tmp_path / "accounts.csv"
        path.write_text(text, encoding=encoding)
        return app.test_cli_runner().invoke(args=["accounts", "import", str(path), *options])

    return import_text


@pytest.fixture
def list_accounts(app):
    def list_rows():
        with app.app_context():
            return sorted(map(tuple, db.session.execute(select(EarlierAccountRow.__table__))))

    return list_rows


def test_first_sign_in_links_the_earlier_account(import_text, sign_in):
    import_text(ACCOUNTS)

    result = sign_in("doyun@example.com")

    assert result["hasLinkedEarlierAccount"]
    assert (result["user"]["authId"], result["user"]["displayName"]) == ("007", "김도윤")


def test_link_is_reported_once(import_text, sign_in):
    import_text(ACCOUNTS)
    sign_in("doyun@example.com")

    assert not sign_in("doyun@example.com")["hasLinkedEarlierAccount"]


def test_user_who_predates_the_import_is_linked_and_keeps_their_name(
    create_user, import_text, sign_in
):
    create_user(email="doyun@example.com", display_name="DY")
    import_text(ACCOUNTS)

    user = sign_in("doyun@example.com")["user"]

    assert (user["authId"], user["displayName"]) == ("007", "DY")


def test_earlier_account_links_to_one_user_only(import_text, sign_in):
    import_text(ACCOUNTS)
    sign_in("doyun@example.com")
    import_text(HEADER + "007,new@example.com,\n")

    assert sign_in("new@example.com")["user"]["authId"] is None


def test_import_can_be_repeated(import_text, list_accounts):
    import_text(ACCOUNTS)

    assert import_text(ACCOUNTS).exit_code == 0
    assert list_accounts() == [("007", "doyun@example.com", "김도윤")]


def test_encoding_option_reaches_the_reader(import_text, list_accounts):
    import_text(ACCOUNTS, "--encoding", "cp949", encoding="cp949")

    assert list_accounts()[0][2] == "김도윤"


@pytest.mark.parametrize(
    ("row", "expected_message"),
    [
        ("9,not-an-email,", "Line 3: email is 'not-an-email'"),
        ("9,A@example.com,", "Line 3: auth_id '9' with email 'a@example.com' contradicts line 2"),
        ("8,b@example.com,", "Line 3: auth_id '8' with email 'b@example.com' contradicts line 2"),
        ("9,doyun@example.com,", "Line 3: email 'doyun@example.com' already belongs to auth_id"),
    ],
)
def test_bad_row_is_named_and_changes_nothing(import_text, list_accounts, row, expected_message):
    import_text(ACCOUNTS)

    result = import_text(f"{HEADER}8,a@example.com,A\n{row}\n")

    assert expected_message in result.output
    assert (result.exit_code, len(list_accounts())) == (1, 1)
