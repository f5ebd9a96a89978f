"""Reads and validates the data directory."""

import hashlib
from pathlib import Path

from duru.catalog.checks import CatalogSources, check_sources
from duru.catalog.city import City
from duru.catalog.connection import Airport, Connection, Operator
from duru.catalog.curated import ClassicRoute, Photo, Region, Template
from duru.catalog.snapshot import Catalog
from duru.catalog.transit import CityTransit
from duru.catalog.yaml_files import CatalogError, RecordReader
from duru.core.schemas import LocalizedText

DATA_DIRECTORY = Path(__file__).parent / "data"


def compute_digest(directory: Path) -> str:
    """Hash the files in `directory` and this package's code, which decides what they mean."""
    digest = hashlib.sha256()
    for path in sorted(Path(__file__).parent.glob("*.py")):
        digest.update(path.read_bytes())
    for path in sorted(directory.rglob("*.*")):
        digest.update(path.relative_to(directory).as_posix().encode())
        digest.update(path.read_bytes())
    return digest.hexdigest()


def read_catalog(directory: Path = DATA_DIRECTORY) -> Catalog:
    """Raise CatalogError, listing every problem, unless all files in `directory` are valid."""
    reader = RecordReader(directory)
    sources = CatalogSources(
        cities=reader.read_records("cities/*/*.yaml", City),
        connections=reader.read_records("connections/*.yaml", Connection),
        operators=reader.read_records("operators/*.yaml", Operator),
        airports=reader.read_records("airports.yaml", Airport),
        regions=reader.read_records("regions.yaml", Region),
        classic_routes=reader.read_records("classic_routes.yaml", ClassicRoute),
        templates=reader.read_records("templates.yaml", Template),
        photos=reader.read_records("photos.yaml", Photo),
        transit=reader.read_records("transit/*.yaml", CityTransit),
    )
    stations = reader.read_records("stations.yaml", LocalizedText)
    # References are checked only between valid records, so that one typo gives one problem.
    if problems := reader.problems or list(check_sources(sources)):
        raise CatalogError(problems)

    cities = sorted((item.record for item in sources.cities), key=lambda city: (city.rank, city.id))
    return Catalog(
        digest=compute_digest(directory),
        cities={city.id: city for city in cities},
        trunk_connections={item.record.id: item.record for item in sources.connections},
        operators={item.record.id: item.record for item in sources.operators},
        airports={item.record.id: item.record for item in sources.airports},
        regions={item.record.id: item.record for item in sources.regions},
        classic_routes={item.record.id: item.record for item in sources.classic_routes},
        templates={item.record.id: item.record for item in sources.templates},
        station_names={item.record.en: item.record for item in stations},
        photos={item.record.id: item.record for item in sources.photos},
        transit={item.record.city_id: item.record for item in sources.transit},
    )
