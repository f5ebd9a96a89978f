"""Turns pace, interests and party into limits and a value for each place."""

from dataclasses import dataclass
from typing import NamedTuple

from duru.assistant.drafting.hours import MEAL_KINDS, is_show
from duru.assistant.schemas import DraftPreferences, Interest, Pace
from duru.catalog.place import Place
from duru.core.party import Party


class PaceLimits(NamedTuple):
    start_minute: int
    end_minute: int
    # Visits and local travel, without meals.
    sightseeing_minutes: int
    visit_count: int
    museum_count: int
    # After each visit.
    rest_minutes: int


LIMITS_BY_PACE: dict[Pace, PaceLimits] = {
    "relaxed": PaceLimits(10 * 60, 21 * 60, 330, 4, 1, 20),
    "balanced": PaceLimits(9 * 60 + 30, 21 * 60, 440, 6, 2, 10),
    "packed": PaceLimits(9 * 60, 21 * 60, 560, 9, 3, 5),
}
KINDS_BY_INTEREST: dict[Interest, set[str]] = {
    "art": {"gallery", "theatre", "museum"},
    "history": {"castle", "palace", "ruins", "church", "museum"},
    "nature": {"park", "nature", "beach", "spa"},
    "views": {"viewpoint", "ride", "landmark"},
    "food": {"cafe", "bakery", "dessert"},
    "shopping": {"market", "shoppingStreet", "departmentStore", "store", "outlet"},
}
MUSEUM_KINDS = frozenset({"museum", "gallery"})
CHILD_FACTOR_BY_KIND = {"amusement": 2.0, "park": 1.3, "ride": 1.3, "gallery": 0.7, "church": 0.8}
MAX_CHILD_AGE = 12
# A party with someone outside these ages gets shorter days.
FULL_STAMINA_AGES = range(7, 70)
REDUCED_STAMINA_SHARE = 0.85
TOP_APPEAL = 3.5
APPEAL_DECAY = 0.8
MUST_SEE_RANK = 5
MUST_SEE_FACTOR = 4
INTEREST_FACTOR = 1.6
# Shops and cafes rank within their own theme; this many sights come before the first of them.
RANK_OFFSET_WITH_INTEREST = 12
RANK_OFFSET_WITHOUT_INTEREST = 40


@dataclass(frozen=True)
class Profile:
    limits: PaceLimits
    preferred_kinds: frozenset[str]
    has_children: bool

    def is_suitable(self, place: Place) -> bool:
        """Whether `place` may be a visit. Meals are chosen separately."""
        if place.kind in MEAL_KINDS or place.kind == "bar":
            return False
        if place.kind == "amusement" and place.rank > MUST_SEE_RANK:
            return self.has_children
        if place.kind == "outlet":
            return place.kind in self.preferred_kinds
        return not (self.has_children and is_show(place))

    def get_appeal(self, place: Place) -> float:
        """The value of one minute at `place`, in minutes of travel."""
        is_preferred = place.kind in self.preferred_kinds
        rank = place.rank
        if place.theme != "sight":
            offset = RANK_OFFSET_WITH_INTEREST if is_preferred else RANK_OFFSET_WITHOUT_INTEREST
            rank = offset + 3 * rank
        appeal = TOP_APPEAL / rank**APPEAL_DECAY
        if rank <= MUST_SEE_RANK:
            # Doubling makes each must-see outweigh all the lower ones together.
            return appeal * MUST_SEE_FACTOR * 2 ** (MUST_SEE_RANK - rank)
        if is_preferred:
            appeal *= INTEREST_FACTOR
        return appeal * (CHILD_FACTOR_BY_KIND.get(place.kind, 1) if self.has_children else 1)


def build_profile(preferences: DraftPreferences, party: Party) -> Profile:
    limits = LIMITS_BY_PACE[preferences.pace]
    has_children = min(party.ages) <= MAX_CHILD_AGE
    if any(age not in FULL_STAMINA_AGES for age in party.ages):
        minutes = round(limits.sightseeing_minutes * REDUCED_STAMINA_SHARE)
        limits = limits._replace(sightseeing_minutes=minutes, visit_count=limits.visit_count - 1)
    if has_children:
        limits = limits._replace(museum_count=1)
    kinds = frozenset(kind for name in preferences.interests for kind in KINDS_BY_INTEREST[name])
    return Profile(limits, kinds, has_children)
