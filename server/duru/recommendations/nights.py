"""Shares the nights of a trip among its stops."""

from collections.abc import Container, Sequence
from dataclasses import dataclass

from duru.core.trip_limits import get_nights_limit
from duru.recommendations.profile import TravellerProfile

# From this length up, a trip keeps its last night for the flight home.
MIN_DAYS_WITH_FLIGHT_NIGHT = 4
# A leg of this length costs its destination one whole day.
LOST_DAY_MINUTES = 840
# The legs to and from a day visit, together.
MAX_DAY_VISIT_TRAVEL_MINUTES = 360


@dataclass(frozen=True)
class Stay:
    min_nights: int
    usual_nights: float
    max_nights: int
    # The part of a day that the leg to this stop takes.
    lost_days: float = 0


def get_night_budget(days: int) -> int:
    limit = get_nights_limit(days)
    return limit - 1 if days >= MIN_DAYS_WITH_FLIGHT_NIGHT else limit


def list_stays(
    profile: TravellerProfile,
    city_ids: Sequence[str],
    leg_minutes: Sequence[int],
    night_leg_indexes: Container[int],
) -> list[Stay]:
    """`leg_minutes[i]` is the default leg from stop `i`. A night leg loses no part of a day."""
    stays: list[Stay] = []
    for index, city_id in enumerate(city_ids):
        nights = profile.catalog.cities[city_id].nights
        min_nights = profile.get_min_nights(city_id)
        can_be_day_visit = (
            nights.min == 0
            and 0 < index < len(city_ids) - 1
            and stays[-1].min_nights > 0
            and leg_minutes[index - 1] + leg_minutes[index] <= MAX_DAY_VISIT_TRAVEL_MINUTES
        )
        is_reached_by_day = index > 0 and index - 1 not in night_leg_indexes
        if city_id in city_ids[:index]:
            stay = build_return_stay(profile)
        elif can_be_day_visit and nights.usual < min_nights:
            stay = Stay(min_nights=0, usual_nights=0, max_nights=0)
        else:
            stay = Stay(
                min_nights=0 if can_be_day_visit and not profile.is_family else min_nights,
                usual_nights=profile.get_usual_nights(city_id),
                max_nights=profile.get_max_nights(city_id),
                lost_days=leg_minutes[index - 1] / LOST_DAY_MINUTES if is_reached_by_day else 0,
            )
        stays.append(stay)
    return stays


def build_return_stay(profile: TravellerProfile) -> Stay:
    """The second visit of a city, made to catch the flight home."""
    nights = profile.shortest_stay_nights
    return Stay(min_nights=nights, usual_nights=nights, max_nights=nights)


def allocate_nights(stays: Sequence[Stay], night_count: int) -> list[int]:
    """Apportion all of `night_count` by the Sainte-Laguë method, minimum stays first."""
    allocation = [0] * len(stays)

    def get_priority(index: int) -> tuple[int, bool, float]:
        stay, nights = stays[index], allocation[index]
        # Of the stops below their minimum, the shortest goes first.
        urgency = night_count - nights if nights < stay.min_nights else 0
        quotient = (stay.usual_nights + stay.lost_days) / (nights + 0.5)
        return urgency, nights < stay.max_nights, quotient

    for _ in range(night_count):
        allocation[max(range(len(stays)), key=get_priority)] += 1
    return allocation
