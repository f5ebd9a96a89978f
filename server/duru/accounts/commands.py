import click
from flask.cli import AppGroup

from duru.accounts.importer import import_accounts
from duru.accounts.models import UserRow
from duru.accounts.repository import find_user_by_email
from duru.core.csv_import import CsvSource, import_command

cli = AppGroup("accounts", help="Manage user accounts.")


@cli.command("import")
@import_command
def run_import(source: CsvSource) -> None:
    """Load the earlier product's accounts from a CSV of auth_id, email and display_name."""
    click.echo(f"Imported {import_accounts(source):,} accounts.")


def get_user_by_email(email: str) -> UserRow:
    user = find_user_by_email(email)
    if user is None:
        raise click.ClickException(f"No user has the email {email!r}; they must sign in first.")
    return user
