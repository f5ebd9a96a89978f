"""The edges of the intercity graph: every ride between two calls of a connection."""

from collections.abc import Iterator
from dataclasses import dataclass, replace
from itertools import combinations

from duru.catalog.connection import Connection, TravelMode
from duru.catalog.snapshot import Catalog

# Minutes spent before and after a ride. Between two trains they add up to a 20-minute change.
BOARDING_MINUTES: dict[TravelMode, int] = {
    "train": 10,
    "nightTrain": 20,
    "bus": 10,
    "ferry": 25,
    "flight": 120,
}
ALIGHTING_MINUTES: dict[TravelMode, int] = {
    "train": 10,
    "nightTrain": 10,
    "bus": 10,
    "ferry": 10,
    "flight": 45,
}
DEFAULT_AIRPORT_TRANSFER_MINUTES = 30
# A shorter part of an overnight service starts or ends in the middle of the night.
MIN_OVERNIGHT_MINUTES = 360


@dataclass(frozen=True)
class RideEdge:
    connection: Connection
    from_city_id: str
    to_city_id: str
    minutes: int
    # From the centre of `from_city_id` to the departure.
    lead_minutes: int
    # From the arrival to the centre of `to_city_id`.
    trail_minutes: int

    @property
    def total_minutes(self) -> int:
        return self.lead_minutes + self.minutes + self.trail_minutes

    @property
    def is_at_night(self) -> bool:
        return self.connection.is_overnight or self.connection.mode == "nightTrain"

    @property
    def is_overnight(self) -> bool:
        """Whether the ride replaces a night at a stop."""
        whole_minutes = get_duration_minutes(self.connection)
        return self.is_at_night and self.minutes >= min(MIN_OVERNIGHT_MINUTES, whole_minutes)

    def reverse(self) -> "RideEdge":
        # The airport transfers swap ends; boarding and alighting do not.
        mode = self.connection.mode
        boarding_excess = BOARDING_MINUTES[mode] - ALIGHTING_MINUTES[mode]
        return replace(
            self,
            from_city_id=self.to_city_id,
            to_city_id=self.from_city_id,
            lead_minutes=self.trail_minutes + boarding_excess,
            trail_minutes=self.lead_minutes - boarding_excess,
        )


def is_in_season(months: tuple[int, ...], month: int) -> bool:
    """Empty `months` means all year."""
    return not months or month in months


def get_duration_minutes(connection: Connection) -> int:
    return max(connection.calls.values())


def list_ride_edges(catalog: Catalog) -> list[RideEdge]:
    """Both directions of every ride."""
    # Reversed, so that the first airport listed for a city is the one kept.
    transfer_minutes = {
        airport.city_id: airport.transfer_minutes for airport in reversed(catalog.airports.values())
    }
    edges = [
        edge
        for connection in catalog.connections.values()
        for edge in _split_connection(catalog, connection, transfer_minutes)
    ]
    return edges + [edge.reverse() for edge in edges]


def _split_connection(
    catalog: Catalog, connection: Connection, transfer_minutes: dict[str, int]
) -> Iterator[RideEdge]:
    for (from_id, departure), (to_id, arrival) in combinations(connection.calls.items(), 2):
        lead_minutes = BOARDING_MINUTES[connection.mode]
        trail_minutes = ALIGHTING_MINUTES[connection.mode]
        if connection.mode == "flight":
            lead_minutes += transfer_minutes.get(from_id, DEFAULT_AIRPORT_TRANSFER_MINUTES)
            trail_minutes += transfer_minutes.get(to_id, DEFAULT_AIRPORT_TRANSFER_MINUTES)
        elif connection.mode == "train":
            lead_minutes += catalog.cities[from_id].station_access_minutes
            trail_minutes += catalog.cities[to_id].station_access_minutes
        yield RideEdge(connection, from_id, to_id, arrival - departure, lead_minutes, trail_minutes)
