"""Seeded trips, and measures of their drafts, for the tests and the benchmark."""

from collections.abc import Sequence
from datetime import date, timedelta
from itertools import groupby, pairwise
from random import Random
from typing import get_args
from uuid import UUID

from duru.assistant.schemas import DraftDay, DraftPreferences, Interest, Pace
from duru.catalog.place import Place
from duru.catalog.snapshot import Catalog
from duru.core.clock import get_now
from duru.core.party import DEFAULT_PARTIES
from duru.core.schemas import Companions
from duru.itinerary.durations import estimate_leg_minutes
from duru.transit.service import find_leg
from duru.trip_details.schemas import TripDetail
from duru.trip_details.service import build_trip_detail
from duru.trips.content import Stop, Trip, TripMember

USER_ID = UUID(int=1)
# Fixed, so that a seed gives the same weekdays and holidays on every run.
FIRST_START_DATE = date(2027, 1, 10)


def build_trip(
    nights_by_city: Sequence[tuple[str, int]],
    day_offset: int = 120,
    companions: Companions = "couple",
) -> TripDetail:
    """A trip that is not saved. Needs an application context."""
    trip = Trip(
        id=UUID(int=0),
        owner_id=USER_ID,
        title="Sample",
        companions=companions,
        party=DEFAULT_PARTIES[companions],
        start_date=FIRST_START_DATE + timedelta(days=day_offset),
        days=sum(nights for _, nights in nights_by_city) + 2,
        stops=tuple(
            Stop(id=UUID(int=index), city_id=city_id, nights=nights)
            for index, (city_id, nights) in enumerate(nights_by_city)
        ),
        visibility="private",
        kind="self",
        version=1,
        updated_at=get_now(),
        members=(TripMember(user_id=USER_ID, display_name="Mina", role="owner"),),
    )
    return build_trip_detail(trip, USER_ID)


def build_seeded_trip(catalog: Catalog, seed: int) -> tuple[TripDetail, DraftPreferences]:
    """Up to four stops of a classic route, each for its usual nights or one more."""
    random = Random(seed)
    city_ids = list(random.choice(list(catalog.classic_routes.values())).stops)
    start = random.randrange(max(len(city_ids) - 3, 1))
    stops = [
        (city_id, catalog.cities[city_id].nights.usual + random.randint(0, 1))
        for city_id in city_ids[start : start + 4]
    ]
    trip = build_trip(stops, random.randrange(365), random.choice(get_args(Companions)))
    interests = tuple(random.sample(get_args(Interest), random.randint(0, 2)))
    return trip, DraftPreferences(pace=random.choice(get_args(Pace)), interests=interests)


def measure_local_travel(days: Sequence[DraftDay]) -> tuple[int, int]:
    """The minutes between a draft's guide places, and with its sights in rank order instead.

    The baseline keeps each day's number of sights, and its meals at their positions. Day trips
    are left out of both.
    """
    drafted_minutes = baseline_minutes = 0
    for _, stop_days in groupby(days, key=lambda day: day.stop_id):
        paths = [
            [
                (item.place, item.meal)
                for item in day.items
                if item.place and not item.place.is_excursion
            ]
            for day in stop_days
        ]
        sights = [place for path in paths for place, meal in path if not meal]
        ranked = iter(sorted(sights, key=lambda place: (place.theme != "sight", place.rank)))
        for path in paths:
            drafted_minutes += _sum_leg_minutes([place for place, _ in path])
            baseline_minutes += _sum_leg_minutes(
                [place if meal else next(ranked) for place, meal in path]
            )
    return drafted_minutes, baseline_minutes


def _sum_leg_minutes(places: Sequence[Place]) -> int:
    return sum(
        estimate_leg_minutes(find_leg(start.city_id, start, end)) for start, end in pairwise(places)
    )
