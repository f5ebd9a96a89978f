"""What to see, eat or buy."""

from pydantic import BaseModel, Field

from duru.assistant.schemas import AssistantReply
from duru.assistant.tools.context import ToolContext
from duru.catalog.city import City
from duru.catalog.place import THEME_BY_KIND, Place, PlaceKind, Theme
from duru.core.geo import get_distance_km

RESULT_COUNT = 5


class PlaceSearch(BaseModel):
    location: str | None = Field(default=None, description="A city, or a place to search near.")
    theme: Theme = "sight"
    kinds: list[PlaceKind] = Field(default_factory=list, description="Narrows the theme.")
    cuisine: str | None = Field(default=None, description="One English word, such as Korean.")


def find_places(context: ToolContext, search: PlaceSearch) -> AssistantReply:
    """List the guide's best sights, food or shops in a city, or those nearest to a place."""
    location = context.get_location(
        search.location or context.city_ids[context.get_current_stop_index()]
    )
    city_id = location.id if isinstance(location, City) else location.city_id
    guide = [place for place in context.catalog.places_by_city[city_id] if place != location]
    if search.cuisine:
        theme, places = "food", [place for place in guide if _serves_cuisine(place, search.cuisine)]
    else:
        theme = THEME_BY_KIND[search.kinds[0]] if search.kinds else search.theme
        places = [place for place in guide if place.kind in search.kinds]
    is_substitute = bool(search.kinds or search.cuisine) and not places
    places = places or [place for place in guide if place.theme == theme]
    if not places:
        raise context.build_error("noPlaces", place=location)
    if isinstance(location, Place):
        places.sort(key=lambda place: get_distance_km(location, place))
    key = "placesNear" if isinstance(location, Place) else f"{theme}Places"
    text = context.wording.translate("otherPlaces" if is_substitute else key, place=location)
    if search.location is None:
        text = f"{context.wording.translate('assumedCity', city=location)} {text}"
    return AssistantReply(text=text, places=places[:RESULT_COUNT])


def _serves_cuisine(place: Place, cuisine: str) -> bool:
    description = place.description.en if place.description else ""
    return place.theme == "food" and cuisine.casefold() in f"{place.name} {description}".casefold()
