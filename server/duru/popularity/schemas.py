from duru.core.schemas import ApiModel


class CityShare(ApiModel):
    city_id: str
    # From 0 to 1. Both are None for an entry that comes from the catalog and not from real trips.
    share: float | None = None
    traveller_count: int | None = None


class CityPopularity(ApiModel):
    city_id: str
    # The travellers who continued from this city: the base of each share. None for classic stops.
    traveller_count: int | None
    next_stops: list[CityShare]


class PopularCities(ApiModel):
    # All travellers: the base of each share. None while the order is the catalog's rank.
    traveller_count: int | None
    cities: list[CityShare]
