import click
from flask.cli import AppGroup

from duru.core.csv_import import CsvSource, import_command
from duru.quotes.importers import import_fares, import_room_rates

cli = AppGroup("quotes", help="Load observed prices, which take precedence over estimates.")


@cli.command("import-fares")
@import_command
def run_import_fares(source: CsvSource) -> None:
    """Load round trips from Incheon.

    The columns are dest, out, back, airline, site, price_krw and observed_on, and optionally
    return_from and url.
    """
    click.echo(f"Imported {import_fares(source):,} fares.")


@cli.command("import-rates")
@import_command
def run_import_rates(source: CsvSource) -> None:
    """Load nightly room rates.

    The columns are city, name, tier, night, site, price_krw and observed_on, and optionally
    guest_count and url.
    """
    click.echo(f"Imported {import_room_rates(source):,} room rates.")
