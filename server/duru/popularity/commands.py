import click
from flask.cli import AppGroup

from duru.core.csv_import import CsvSource, import_command
from duru.popularity.importer import import_history
from duru.popularity.service import refresh_popularity

cli = AppGroup("history", help="Manage the past trips behind popularity.")


@cli.command("import")
@import_command
def run_import(source: CsvSource) -> None:
    """Load past trips from a CSV of trip_id, auth_id, stop_order, city and nights."""
    trip_count = import_history(source)
    click.echo("Aggregating popularity", err=True)
    refresh_popularity()
    click.echo(f"Imported {trip_count:,} trips.")
