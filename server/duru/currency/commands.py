import click
from flask.cli import AppGroup

from duru.core.database import db
from duru.currency.ecb import RateSourceError
from duru.currency.service import load_rates

cli = AppGroup("currency", help="Manage exchange rates.")


@cli.command("load")
@click.argument("source", envvar="EXCHANGE_RATES_SOURCE")
def run_load(source: str) -> None:
    """Load the latest ECB rates from SOURCE, the path or address of a CSV or ZIP file."""
    try:
        rates = load_rates(source)
    except RateSourceError as error:
        raise click.ClickException(str(error)) from error
    db.session.commit()
    click.echo(f"Loaded the rates of {rates.rate_date}: EUR 1 = KRW {rates.won_per_unit['EUR']}.")
