"""A segment's name in a calendar or a document."""

from duru.bookings.schemas import SegmentContent
from duru.bookings.timing import INCHEON_ID
from duru.catalog.snapshot import Catalog
from duru.core.schemas import Language
from duru.core.translations import translate_text


def get_segment_title(catalog: Catalog, segment: SegmentContent, language: Language) -> str:
    if segment.title:
        return segment.title
    origin = get_city_name(catalog, segment.from_city_id, language)
    if segment.to_city_id:
        return f"{origin} → {get_city_name(catalog, segment.to_city_id, language)}"
    key = "stayIn" if segment.type == "stay" else "activityIn"
    type_name = translate_text("bookings", language, segment.type)
    return translate_text("bookings", language, key, city=origin, type=type_name)


def get_city_name(catalog: Catalog, city_id: str, language: Language) -> str:
    if city_id == INCHEON_ID:
        return translate_text("bookings", language, INCHEON_ID)
    city = catalog.cities[city_id]
    return city.name_ko if language == "ko" else city.name
