from duru.catalog.city import Area, NearbyArea, NightsRange, PassInfo, Taste
from duru.catalog.curated import Photo, RouteStop
from duru.catalog.place import Place
from duru.core.party import Party
from duru.core.schemas import ApiModel, Companions, LocalizedText, Slug


class CityPath(ApiModel):
    city_id: Slug


class PhotoPath(ApiModel):
    photo_id: Slug


class CitySummary(ApiModel):
    id: str
    name: str
    name_ko: str
    local_name: str
    aliases: tuple[str, ...]
    country: str
    area: Area
    lat: float
    lng: float
    timezone: str
    rank: int
    nights: NightsRange
    image_path: str
    place_count: int
    has_guide: bool
    has_transit: bool
    pass_info: bool


class RegionSummary(ApiModel):
    id: str
    name: str
    name_ko: str
    area: Area
    description: LocalizedText
    base_city_ids: tuple[str, ...]
    image_path: str


class CityList(ApiModel):
    cities: list[CitySummary]
    regions: list[RegionSummary]
    # Keyed by ISO 3166 code.
    countries: dict[str, LocalizedText]


class CityDetail(ApiModel):
    id: str
    description: LocalizedText
    best_months: tuple[int, ...]
    suits: tuple[Companions, ...]
    tastes: tuple[Taste, ...]
    activities: tuple[LocalizedText, ...]
    nearby: tuple[NearbyArea, ...]
    pass_info: PassInfo | None
    paired_city_ids: list[str]


class PlaceList(ApiModel):
    places: list[Place]


class TemplateSummary(ApiModel):
    id: str
    title: LocalizedText
    description: LocalizedText
    companions: Companions
    stops: tuple[RouteStop, ...]
    image_path: str


class TemplateList(ApiModel):
    templates: list[TemplateSummary]


class PhotoList(ApiModel):
    photos: list[Photo]


class DefaultParties(ApiModel):
    solo: Party
    couple: Party
    family: Party
    friends: Party
