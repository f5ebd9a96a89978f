"""Reads a tool's arguments from a question's masked text and its mentions."""

import re
from collections.abc import Callable
from typing import Any

from duru.assistant.matching.amounts import find_amount
from duru.assistant.matching.mentions import Mentions
from duru.assistant.matching.quantities import find_date, find_day_number, find_night_counts
from duru.assistant.matching.regions import find_airport, find_country
from duru.assistant.tools.context import ToolContext
from duru.catalog.city import City

Arguments = dict[str, Any]

THEME_PATTERNS = {
    "food": r"\b(eat|food|dish|cuisine|hungry|bite)|먹|음식|맛",
    "shop": r"\b(shop|souvenir|buy|gift)|쇼핑|기념품|선물|살 ?(만|것|거)|사야",
}
KIND_PATTERNS = {
    "cafe": r"\b(cafe|coffee|brunch|breakfast)|카페|커피|브런치",
    "dessert bakery": r"\b(dessert|gelato|ice cream|baker|pastr|croissant)|디저트|젤라|빵|베이커리",
    "bar": r"\b(bars?|pubs?|drinks?|wine|beer)\b|술집|와인|맥주|한잔",
    "restaurant foodStreet": r"\b(restaurant|din(ner|e|ing)|lunch|eat\b)|맛집|식당|저녁|점심|밥",
    "market foodMarket": r"\bmarket|시장|마켓",
    "gallery museum": r"\b(museum|galler|art\b)|박물관|미술관",
    "church": r"\b(church|cathedral)|성당|교회",
    "castle palace ruins": r"\b(castle|palace|ruin|histor)|궁전|고성|유적|역사",
    "viewpoint": r"\b(view|sunset|photo)|전망|야경|뷰|노을|일몰|사진",
    "amusement park ride": r"\b(kids?|child)|아이(랑|와|들)|애들",
    "park nature beach": r"\b(park|garden|nature|hik|beach)|공원|자연|산책|하이킹|해변",
}
CUISINE_PATTERNS = {
    "Korean": r"\bkorean|한식|한국 ?(음식|식당)",
    "Chinese": r"\bchinese|중식|중국 ?(음식|식당)",
    "Japanese": r"\b(japanese|sushi|ramen)|일식|초밥|라멘",
    "vegetarian": r"\b(vegetarian|vegan)|채식|비건",
    "halal": r"\bhalal|할랄",
    "seafood": r"\bseafood|해산물",
    "pizza": r"\bpizza|피자",
    "fondue": r"\bfondue|퐁[듀뒤]",
    "steak": r"\bsteak|스테이크",
}
SEGMENT_TYPE_PATTERNS = {
    "flight": r"\b(flight|plane)|항공|비행기",
    "train": r"\btrain|기차|열차",
    "bus": r"\bbus(es)?\b|버스",
    "ferry": r"\bferr(y|ies)|페리",
    "stay": r"\b(hotel|hostel|accommodation|stays\b)|숙소|호텔",
}
# The word in a destination's position, where no name was recognised.
UNKNOWN_DESTINATION_PATTERN = (
    r"(?:\b(?:get|go|travel)|@[a-z]+) to (?!(?:the|our|my|each|get|go|travel)\b)([a-z]+)"
    r"|(?<!\w)(?!도시|곳|어디)([가-힣]+)까지"
)
INTEREST_PATTERNS = {
    "art": r"\b(art|museums?|galler\w+)\b|미술|박물관|예술",
    "history": r"\bhistor|역사|유적",
    "nature": r"\b(nature|park|outdoor)|자연|공원",
    "views": r"\b(view|photo)|전망|야경|사진",
    "food": r"\b(food|cafe|dessert)|맛집|먹|카페",
    "shopping": r"\bshop|쇼핑",
}
PACE_PATTERNS = {
    "relaxed": r"\b(relax|easy|slow|chill|lazy|light)|여유|느긋|천천|가볍",
    "packed": r"\b(packed|busy|as much as)|알차|빡|최대한",
}
FEWER_PATTERN = r"\b(less|fewer|short|reduce|cut|remove|drop|take|trim)|줄[여이일]|덜|빼|단축|짧게"
RELATIVE_PATTERN = (
    r"\b(more|extra|another|additional|longer|less|fewer|by|add|remove|drop|take|move|give)\b"
    r"|더|덜|추가|빼|옮|늘[려리릴]|줄[여이일]|연장|단축"
)
ABSOLUTE_PATTERN = (
    r"\bto (\d|one|two|three|four|five|six)|instead of|[박일틀흘루]으?로|박만 [하해할]"
)
PER_PERSON_PATTERN = r"\b(each|apiece|(per|a) (person|head)|pp)\b|인당|각자|한 ?(명|사람)에"
# An amount beside one of these is not the budget of the whole trip.
PARTIAL_BUDGET_PATTERN = (
    r"\b((per|a|each) (day|night)|daily|food|meals?|hotels?|stays|flights?|shopping|souvenirs?"
    r"|spending money|cash|save|cut)\b"
    r"|하루|1박에|박당|식비|밥값|숙[소박]|호텔|항공|비행기|쇼핑|현금|용돈|절약|아끼|줄이"
)


def extract_arguments(context: ToolContext, tool_name: str, mentions: Mentions) -> Arguments:
    extract = EXTRACTORS.get(tool_name)
    return extract(context, mentions) if extract else {}


def _list_matches(patterns: dict[str, str], text: str) -> list[str]:
    return [name for name, pattern in patterns.items() if re.search(pattern, text)]


def _list_city_ids(mentions: Mentions) -> list[str]:
    cities = (location for location in mentions.locations if isinstance(location, City))
    return list(dict.fromkeys(city.id for city in cities))


def _list_place_ids(mentions: Mentions) -> list[str]:
    return [location.id for location in mentions.locations if not isinstance(location, City)]


def _extract_place_search(_context: ToolContext, mentions: Mentions) -> Arguments:
    text = mentions.masked_text
    return {
        "location": next(iter(_list_place_ids(mentions) + _list_city_ids(mentions)), None),
        "theme": next(iter(_list_matches(THEME_PATTERNS, text)), "sight"),
        "kinds": next(iter(_list_matches(KIND_PATTERNS, text)), "").split(),
        "cuisine": next(iter(_list_matches(CUISINE_PATTERNS, text)), None),
    }


def _extract_journey(context: ToolContext, mentions: Mentions) -> Arguments:
    text, place_ids = mentions.masked_text, _list_place_ids(mentions)
    ids = place_ids if len(place_ids) > 1 else [location.id for location in mentions.locations]
    if len(ids) < 2:
        known_id = next(iter(ids), None)
        airport = find_airport(context.catalog, context.city_ids, text)
        if airport or re.search("airport|공항", text):
            origin = known_id or (airport and airport.city_id)
            return {"origin": origin, "is_airport_transfer": True}
        if unknown := re.search(UNKNOWN_DESTINATION_PATTERN, text):
            return {"origin": known_id, "destination": unknown[1] or unknown[2]}
        is_origin = re.search(r"from (the )?@|@\w+?(에서|부터)", text)
        return {"origin" if is_origin else "destination": known_id}
    is_reversed = re.search(r"@.*\bfrom (the )?@|@\w+?까지.*@\w+?에서", text)
    origin, destination = ids[1::-1] if is_reversed else ids[:2]
    return {"origin": origin, "destination": destination}


def _extract_booking_search(_context: ToolContext, mentions: Mentions) -> Arguments:
    return {"types": _list_matches(SEGMENT_TYPE_PATTERNS, mentions.masked_text)}


def _extract_budget(context: ToolContext, mentions: Mentions) -> Arguments:
    text = mentions.masked_text
    amount = find_amount(text)
    if amount is None or not amount.value or re.search(PARTIAL_BUDGET_PATTERN, text):
        return {}
    if mentions.locations and set(_list_city_ids(mentions)) != set(context.city_ids):
        return {}
    is_per_person = bool(re.search(PER_PERSON_PATTERN, text))
    return {"budget": amount.value, "currency": amount.currency, "is_per_person": is_per_person}


def _extract_entry_question(context: ToolContext, mentions: Mentions) -> Arguments:
    countries = (context.catalog.cities[city_id].country for city_id in _list_city_ids(mentions))
    return {"country": find_country(context.catalog, mentions.masked_text) or next(countries, None)}


def _extract_pace_question(_context: ToolContext, mentions: Mentions) -> Arguments:
    city_ids, counts = _list_city_ids(mentions), find_night_counts(mentions.masked_text)
    return {"city": city_ids[0], "nights": next(iter(counts), None)} if len(city_ids) == 1 else {}


def _extract_addition(context: ToolContext, mentions: Mentions) -> Arguments:
    text, city_ids = mentions.masked_text, _list_city_ids(mentions)
    stop_ids = [city_id for city_id in city_ids if city_id in context.city_ids]
    is_replacement = re.search(r"\b(instead|replace|swap)\b|대신|빼고|말고", text)
    is_after = re.search(r"\bafter @stop|@stop ?(다음|뒤|이후|갔다가)", text)
    is_before = re.search(r"\bbefore @stop|@stop ?(가기 )?(전에|앞)", text)
    return {
        "previous_city": stop_ids[0] if is_after else None,
        "next_city": stop_ids[0] if is_before else None,
        "city": min(city_ids, key=stop_ids.__contains__, default=None),
        "nights": next(iter(find_night_counts(text)), None),
        "replaced_city": stop_ids[0] if is_replacement and stop_ids else None,
    }


def _extract_removal(_context: ToolContext, mentions: Mentions) -> Arguments:
    return {"city": next(iter(_list_city_ids(mentions)), None)}


def _extract_nights_change(_context: ToolContext, mentions: Mentions) -> Arguments:
    text, city_ids = mentions.masked_text, _list_city_ids(mentions)
    counts = find_night_counts(text)
    count = counts[0] if counts else 1
    is_fewer = re.search(FEWER_PATTERN, text)
    if len(city_ids) > 1:
        # The first city gives the nights if the words up to the second city say so.
        head = text[: [match.start() for match in re.finditer("@(stop|city)", text)][1]]
        is_source_first = re.search(
            rf"{FEWER_PATTERN}|\bfrom @|@stop(에서)?.*[박루밤][을를] $", head
        )
        source, city = city_ids[:2] if is_source_first else city_ids[1::-1]
        return {"city": city, "source_city": source, "added_nights": count}
    city = next(iter(city_ids), None)
    if counts and (re.search(ABSOLUTE_PATTERN, text) or not re.search(RELATIVE_PATTERN, text)):
        return {"city": city, "nights": count if "instead of" in text else counts[-1]}
    return {"city": city, "added_nights": -count if is_fewer else count}


def _extract_order(context: ToolContext, mentions: Mentions) -> Arguments:
    text = mentions.masked_text
    city_ids = [city_id for city_id in _list_city_ids(mentions) if city_id in context.city_ids]
    is_first = re.search(r"\b(first|start|begin|front)|먼저|처음|시작|첫|앞|부터", text)
    is_last = re.search(r"\b(last|end|finish|final)|마지막|끝|나중|뒤|마무리|아웃", text)
    if len(city_ids) == 1:
        return {"last_city" if is_last and not is_first else "first_city": city_ids[0]}
    if len(city_ids) == 2 and is_first and is_last:
        first, last = city_ids if is_first.start() < is_last.start() else city_ids[::-1]
        return {"first_city": first, "last_city": last}
    if len(city_ids) == 2 and re.search(
        r"@stop after @stop|@stop보다 @stop|@stop[을를은는] @", text
    ):
        return {"cities": city_ids if is_first and "보다 @" not in text else city_ids[::-1]}
    if len(city_ids) == 2 and re.search(r"\b(swap|switch|flip)|바[꿔꾸꿀]", text):
        return {"cities": sorted(city_ids, key=context.city_ids.index, reverse=True)}
    reversal = r"\b(revers|backwards|opposite|other way|flip)|역순|거꾸로|반대"
    return {"cities": city_ids, "is_reversed": not city_ids and bool(re.search(reversal, text))}


def _extract_day_choice(context: ToolContext, mentions: Mentions) -> Arguments:
    text = mentions.masked_text
    dates = [day.date for day in context.detail.itinerary_days]
    return {
        "date": find_date(text, dates, context.today),
        "day_number": find_day_number(text),
        "city": next(iter(_list_city_ids(mentions)), None),
        "places": _list_place_ids(mentions)[:10],
        "pace": next(iter(_list_matches(PACE_PATTERNS, text)), "balanced"),
        "interests": _list_matches(INTEREST_PATTERNS, text),
    }


EXTRACTORS: dict[str, Callable[[ToolContext, Mentions], Arguments]] = {
    "find_places": _extract_place_search,
    "find_directions": _extract_journey,
    "list_next_bookings": _extract_booking_search,
    "estimate_cost": _extract_budget,
    "get_entry_rules": _extract_entry_question,
    "check_pace": _extract_pace_question,
    "add_city": _extract_addition,
    "remove_city": _extract_removal,
    "change_nights": _extract_nights_change,
    "reorder_route": _extract_order,
    "draft_day": _extract_day_choice,
}
