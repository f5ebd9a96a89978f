"""Editorial selections of cities: region cards, classic routes and trip templates."""

from pydantic import Field

from duru.catalog.city import Area
from duru.catalog.record import Record
from duru.core.schemas import Companions, LocalizedText, Slug


class Region(Record):
    id: Slug
    name: str
    name_ko: str
    area: Area
    description: LocalizedText
    base_city_ids: tuple[Slug, ...] = Field(min_length=2)
    poster_city_id: Slug


class RouteStop(Record):
    city_id: Slug
    nights: int = Field(ge=0)


class ClassicRoute(Record):
    id: Slug
    # City id to nights, in travel order.
    stops: dict[Slug, int] = Field(min_length=2)


class Template(Record):
    id: Slug
    title: LocalizedText
    description: LocalizedText
    companions: Companions
    stops: tuple[RouteStop, ...] = Field(min_length=1)
    # Without a photo, the card shows the poster of the first stop.
    photo: str | None = None


class Photo(Record):
    """The credit of `data/photos/<id>.jpg`."""

    id: Slug
    subject: str
    author: str
    licence: str
