"""The preparation checklist that follows from a route, for a Korean passport."""

from collections.abc import Iterator, Sequence
from datetime import date
from functools import cache
from pathlib import Path
from typing import Literal
from uuid import uuid5

from dateutil.relativedelta import relativedelta

from duru.bookings.records import ChecklistItemRecord
from duru.bookings.schemas import ChecklistItem, ChecklistKind
from duru.catalog.snapshot import Catalog
from duru.core.price_tables import TableRecord, read_table
from duru.trips.content import Trip
from duru.trips.status import get_end_date

SCHENGEN_PASSPORT_MONTHS = 3
# The usual advice where rules differ by country.
OTHER_PASSPORT_MONTHS = 6
URL_BY_KIND: dict[ChecklistKind, str] = {
    "passport": "https://www.0404.go.kr",
    "ukEta": "https://www.gov.uk/eta",
    "etias": "https://travel-europe.europa.eu/etias",
}


class Country(TableRecord):
    entry: Literal["schengen", "uk", "other"]
    currency: str
    plugs: tuple[str, ...] = ()


class CountryTable(TableRecord):
    countries: dict[str, Country]


@cache
def get_countries() -> dict[str, Country]:
    return read_table(Path(__file__).parent / "data" / "countries.yaml", CountryTable).countries


def build_checklist(
    catalog: Catalog,
    trip: Trip,
    records: Sequence[ChecklistItemRecord],
    etias_start_date: date | None,
) -> list[ChecklistItem]:
    """The route's items, then the travellers' own."""
    done_ids = {record.id for record in records if record.is_done}
    items = []
    for kind, due_date, codes in _list_requirements(catalog, trip, etias_start_date):
        # A further currency or plug type makes a new item, so that an old tick does not cover it.
        item_id = uuid5(trip.id, "/".join([kind, *sorted(codes)]))
        items.append(
            ChecklistItem(
                id=item_id,
                kind=kind,
                is_done=item_id in done_ids,
                due_date=due_date,
                codes=codes,
                url=URL_BY_KIND.get(kind),
            )
        )
    return items + [ChecklistItem(**vars(record), kind="own") for record in records if record.text]


def _list_requirements(
    catalog: Catalog, trip: Trip, etias_start_date: date | None
) -> Iterator[tuple[ChecklistKind, date | None, tuple[str, ...]]]:
    countries = [get_countries()[catalog.cities[stop.city_id].country] for stop in trip.stops]
    entries = {country.entry for country in countries}
    end_date = get_end_date(trip)

    months = OTHER_PASSPORT_MONTHS if "other" in entries else SCHENGEN_PASSPORT_MONTHS
    yield "passport", end_date + relativedelta(months=months), ()
    if "uk" in entries:
        yield "ukEta", None, ()
    if "schengen" in entries and (etias_start_date is None or etias_start_date <= end_date):
        yield "etias", etias_start_date, ()
    yield "currencies", None, tuple(dict.fromkeys(country.currency for country in countries))
    if plugs := tuple(dict.fromkeys(plug for country in countries for plug in country.plugs)):
        yield "plugs", None, plugs
