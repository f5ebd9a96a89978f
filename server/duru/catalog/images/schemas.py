from pydantic import Field, field_validator

from duru.core.schemas import ApiModel

MAX_ROUTE_CITY_COUNT = 60
MIN_MAP_PIXELS = 80
MAX_MAP_PIXELS = 1200


class RouteMapQuery(ApiModel):
    city_ids: str = Field(
        pattern=r"^[a-z0-9-]+(,[a-z0-9-]+)*$",
        description=f"Up to {MAX_ROUTE_CITY_COUNT} city ids in travel order, separated by commas.",
    )
    width: int = Field(default=358, ge=MIN_MAP_PIXELS, le=MAX_MAP_PIXELS)
    height: int = Field(default=200, ge=MIN_MAP_PIXELS, le=MAX_MAP_PIXELS)
    left_inset: float = Field(
        default=0, ge=0, le=0.5, description="The share of the width that the route leaves free."
    )

    @field_validator("city_ids")
    @classmethod
    def check_city_count(cls, city_ids: str) -> str:
        if (city_count := city_ids.count(",") + 1) > MAX_ROUTE_CITY_COUNT:
            raise ValueError(f"expected at most {MAX_ROUTE_CITY_COUNT} ids, got {city_count}")
        return city_ids
