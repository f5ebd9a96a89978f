"""Prints, per transit city, how much of its guide the transit data reaches.

Usage: python -m dev.check_transit_coverage
"""

from itertools import combinations

import click

from duru.catalog.city import City
from duru.catalog.files import read_catalog
from duru.catalog.place import PlaceRecord
from duru.catalog.transit import CityTransit
from duru.core.geo import get_distance_km
from duru.transit.router import TransitRouter

MAX_STATION_DISTANCE_KM = 0.8
CENTRE_RADIUS_KM = 1.2


@click.command()
def print_coverage() -> None:
    catalog = read_catalog()
    place_count = covered_count = pair_count = routed_count = 0
    for transit in catalog.transit.values():
        city = catalog.cities[transit.city_id]
        uncovered_ids = [place.id for place in city.places if not is_covered(place, city, transit)]
        router = TransitRouter(transit)
        legs = [router.find_leg(*pair) for pair in combinations(city.places, 2)]
        city_routed_count = sum(leg.kind != "noData" for leg in legs)
        click.echo(
            f"{city.id}: {1 - len(uncovered_ids) / len(city.places):.0%} of places covered, "
            f"{city_routed_count / len(legs):.0%} of pairs routed; "
            f"uncovered: {', '.join(uncovered_ids) or 'none'}"
        )
        place_count += len(city.places)
        covered_count += len(city.places) - len(uncovered_ids)
        pair_count += len(legs)
        routed_count += city_routed_count
    click.echo(
        f"All: {covered_count} of {place_count} places covered "
        f"({covered_count / place_count:.1%}), {routed_count / pair_count:.1%} of pairs routed"
    )


def is_covered(place: PlaceRecord, city: City, transit: CityTransit) -> bool:
    return get_distance_km(place, city) <= CENTRE_RADIUS_KM or any(
        get_distance_km(place, station) <= MAX_STATION_DISTANCE_KM
        for station in transit.stations.values()
    )


if __name__ == "__main__":
    print_coverage()
