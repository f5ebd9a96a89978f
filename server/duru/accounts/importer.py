"""Loads the accounts of the provider's earlier product."""

from pydantic import AliasChoices, BaseModel, Field
from sqlalchemy import text

from duru.accounts.schemas import DisplayName, Email
from duru.core.csv_import import CsvImportError, CsvSource, read_rows
from duru.core.database import copy_rows, db

CREATE_STAGING_TABLE = text("""
    CREATE TEMPORARY TABLE staged_accounts
        (line_number integer, auth_id text, email text, display_name text) ON COMMIT DROP
""")
FIND_CONTRADICTION = text("""
    SELECT * FROM (
        SELECT line_number, auth_id, email,
            least(
                CASE WHEN email <> first_value(email) OVER by_id
                    THEN first_value(line_number) OVER by_id END,
                CASE WHEN auth_id <> first_value(auth_id) OVER by_email
                    THEN first_value(line_number) OVER by_email END
            ) AS first_line_number
        FROM staged_accounts
        WINDOW by_id AS (PARTITION BY auth_id ORDER BY line_number),
            by_email AS (PARTITION BY email ORDER BY line_number)
    ) AS compared WHERE first_line_number IS NOT NULL ORDER BY line_number LIMIT 1
""")
DELETE_REPLACED_ACCOUNTS = text("""
    DELETE FROM earlier_accounts USING staged_accounts
    WHERE earlier_accounts.auth_id = staged_accounts.auth_id
""")
FIND_TAKEN_EMAIL = text("""
    SELECT line_number, email, earlier_accounts.auth_id
    FROM staged_accounts JOIN earlier_accounts USING (email) ORDER BY line_number LIMIT 1
""")
INSERT_STAGED_ACCOUNTS = text("""
    WITH inserted AS (
        INSERT INTO earlier_accounts (auth_id, email, display_name)
        SELECT DISTINCT ON (auth_id) auth_id, email, display_name
        FROM staged_accounts ORDER BY auth_id, line_number DESC RETURNING 1
    ) SELECT count(*) FROM inserted
""")


class AccountRow(BaseModel):
    auth_id: str = Field(max_length=200, validation_alias=AliasChoices("id", "user_id", "회원번호"))
    email: Email = Field(validation_alias=AliasChoices("email_address", "이메일"))
    display_name: DisplayName | None = Field(
        default=None, validation_alias=AliasChoices("name", "이름")
    )


def import_accounts(source: CsvSource) -> int:
    """Add or replace each account by its `auth_id`, and return the number of accounts."""
    db.session.execute(CREATE_STAGING_TABLE)
    copy_rows(
        "staged_accounts",
        (
            (line_number, row.auth_id, row.email, row.display_name)
            for line_number, row in read_rows(source, AccountRow)
        ),
    )
    # Autovacuum never analyses a temporary table.
    db.session.execute(text("ANALYZE staged_accounts"))
    if row := db.session.execute(FIND_CONTRADICTION).first():
        raise CsvImportError(
            f"auth_id {row.auth_id!r} with email {row.email!r} contradicts "
            f"line {row.first_line_number}; an account has one id and one email",
            row.line_number,
        )
    db.session.execute(DELETE_REPLACED_ACCOUNTS)
    if row := db.session.execute(FIND_TAKEN_EMAIL).first():
        raise CsvImportError(
            f"email {row.email!r} already belongs to auth_id {row.auth_id!r}", row.line_number
        )
    return db.session.scalars(INSERT_STAGED_ACCOUNTS).one()
