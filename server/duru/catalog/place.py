"""A place in a city's guide."""

from typing import Literal, get_args

from duru.catalog.record import Latitude, Longitude, Minutes, Record
from duru.core.schemas import LocalizedText, Slug

Theme = Literal["sight", "food", "shop"]
Weekday = Literal["mon", "tue", "wed", "thu", "fri", "sat", "sun"]
# In the order of `date.weekday()`.
WEEKDAYS: tuple[Weekday, ...] = get_args(Weekday)

SightKind = Literal[
    "landmark", "museum", "gallery", "church", "castle", "palace", "ruins", "square", "district",
    "park", "viewpoint", "nature", "beach", "spa", "theatre", "ride", "amusement",
]  # fmt: skip
FoodKind = Literal["restaurant", "cafe", "bakery", "dessert", "bar", "foodMarket", "foodStreet"]
ShopKind = Literal["market", "shoppingStreet", "departmentStore", "store", "outlet"]
PlaceKind = Literal[SightKind, FoodKind, ShopKind]

THEME_BY_KIND: dict[str, Theme] = {
    **dict.fromkeys(get_args(SightKind), "sight"),
    **dict.fromkeys(get_args(FoodKind), "food"),
    **dict.fromkeys(get_args(ShopKind), "shop"),
}


class PlaceRecord(Record):
    """An entry of a city file's `places`. Its position within its theme is its rank."""

    id: Slug
    name: str
    name_ko: str | None = None
    # The name on local signs, where `name` is a translation.
    local_name: str | None = None
    kind: PlaceKind
    lat: Latitude
    lng: Longitude
    visit_minutes: Minutes
    description: LocalizedText | None = None
    closed_on: tuple[Weekday, ...] = ()
    book_ahead: bool = False
    is_excursion: bool = False

    @property
    def theme(self) -> Theme:
        return THEME_BY_KIND[self.kind]


class Place(Record):
    """A place as the API serves it. `id` is `<city id>.<id in the city's file>`."""

    id: str
    city_id: str
    name: str
    name_ko: str | None
    local_name: str | None = None
    theme: Theme
    kind: PlaceKind
    rank: int
    lat: float
    lng: float
    visit_minutes: int
    description: LocalizedText | None
    closed_on: tuple[Weekday, ...]
    book_ahead: bool
    is_excursion: bool
