"""Joins the `accounts` group from here, because deleting an account involves every domain."""

import click

from duru.accounts.commands import cli, get_user_by_email
from duru.accounts.schemas import normalize_email
from duru.core.database import db
from duru.user_data.service import delete_account


@cli.command("delete")
@click.argument("email", type=normalize_email)
@click.confirmation_option(prompt="Delete this account and all of its data?")
def run_delete(email: str) -> None:
    """Delete the account with EMAIL, as Delete account does in the app."""
    delete_account(get_user_by_email(email).id)
    db.session.commit()
    click.echo(f"{email} is deleted.")
