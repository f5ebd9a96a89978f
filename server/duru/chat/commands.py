"""Joins the `accounts` group from here, because revoking the role reassigns trips."""

import click

from duru.accounts.commands import cli, get_user_by_email
from duru.accounts.schemas import normalize_email
from duru.chat.planners import revoke_planner
from duru.core.database import db


@cli.command("grant-planner")
@click.argument("email", type=normalize_email)
def run_grant_planner(email: str) -> None:
    """Give the planner role to the user with EMAIL."""
    get_user_by_email(email).is_planner = True
    db.session.commit()
    click.echo(f"{email} is now a planner.")


@cli.command("revoke-planner")
@click.argument("email", type=normalize_email)
def run_revoke_planner(email: str) -> None:
    """Remove the planner role from the user with EMAIL, and reassign their trips."""
    unassigned_count = revoke_planner(get_user_by_email(email))
    db.session.commit()
    click.echo(f"{email} is no longer a planner. Trips left without one: {unassigned_count}.")
