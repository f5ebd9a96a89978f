import click
from flask.cli import AppGroup

from duru.accounts import repository
from duru.accounts.importer import import_accounts
from duru.accounts.schemas import normalize_email
from duru.core.csv_import import CsvSource, import_command
from duru.core.database import db

cli = AppGroup("accounts", help="Manage user accounts.")


@cli.command("import")
@import_command
def run_import(source: CsvSource) -> None:
    """Load the earlier product's accounts from a CSV of auth_id, email and display_name."""
    click.echo(f"Imported {import_accounts(source):,} accounts.")


@cli.command("set-planner")
@click.argument("email", type=normalize_email)
@click.option("--revoke", is_flag=True, help="Remove the role instead.")
def run_set_planner(email: str, revoke: bool) -> None:
    """Give the planner role to the user with EMAIL."""
    user = repository.find_user_by_email(email)
    if user is None:
        raise click.ClickException(f"No user has the email {email!r}; they must sign in first.")
    user.is_planner = not revoke
    db.session.commit()
    click.echo(f"{email} is {'no longer' if revoke else 'now'} a planner.")
