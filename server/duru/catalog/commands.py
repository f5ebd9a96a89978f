from pathlib import Path

import click
from flask.cli import AppGroup

from duru.catalog.files import DATA_DIRECTORY
from duru.catalog.service import get_catalog, load_catalog
from duru.catalog.yaml_files import CatalogError
from duru.core.database import db

cli = AppGroup("catalog", help="Manage the static travel data.")


@cli.command("load")
@click.option(
    "--directory",
    type=click.Path(exists=True, file_okay=False, path_type=Path),
    default=DATA_DIRECTORY,
    help="The data directory. Defaults to the bundled one.",
)
def run_load(directory: Path) -> None:
    """Validate the data files and load them. An invalid file changes nothing."""
    try:
        has_changed = load_catalog(directory)
    except CatalogError as error:
        raise click.ClickException(f"The catalog is invalid; nothing changed.\n{error}") from error
    db.session.commit()
    if has_changed:
        catalog = get_catalog()
        click.echo(f"Loaded {len(catalog.cities)} cities and {len(catalog.places)} places.")
    else:
        click.echo("The catalog is unchanged.")
