"""Links to booking sites, prefilled with the dates and party where the site's format is known."""

from collections.abc import Mapping
from datetime import date
from urllib.parse import quote, urlencode

from duru.catalog.city import City
from duru.catalog.snapshot import Catalog
from duru.core.party import Party
from duru.quotes.content import RideLink, SearchLink
from duru.quotes.tables import RailSite, Station, get_rail_site_table, get_stay_table
from duru.routing.schemas import Ride

MIN_FLIGHT_CHILD_AGE = 2
MIN_FLIGHT_ADULT_AGE = 12
MIN_ADULT_AGE = 18
SEARCH_TIME = "08:00"


def build_flight_links(
    dest: str, return_from: str, out: date, back: date, party: Party
) -> list[SearchLink]:
    """Searches for Incheon to the airport `dest`, and home from the airport `return_from`."""
    naver_path = f"ICN-{dest}-{out:%Y%m%d}/{return_from}-ICN-{back:%Y%m%d}"
    naver_query = {
        "adult": sum(age >= MIN_FLIGHT_ADULT_AGE for age in party.ages),
        "child": sum(MIN_FLIGHT_CHILD_AGE <= age < MIN_FLIGHT_ADULT_AGE for age in party.ages),
        "infant": sum(age < MIN_FLIGHT_CHILD_AGE for age in party.ages),
        "fareType": "Y",
    }
    adult_count, child_ages = _split_party(party)
    skyscanner_query = {
        "adultsv2": adult_count,
        "childrenv2": "|".join(map(str, child_ages)),
        "cabinclass": "economy",
    }
    if dest == return_from:
        skyscanner_path = f"flights/icn/{dest}/{out:%y%m%d}/{back:%y%m%d}/".lower()
        kayak_path = f"ICN-{dest}/{out}/{back}"
    else:
        skyscanner_path = f"d/icn/{out}/{dest}/{return_from}/{back}/icn".lower()
        kayak_path = f"ICN-{dest}/{out}/{return_from}-ICN/{back}"
    kayak_path += f"/{adult_count}adults"
    if child_ages:
        kayak_path += "/children-" + "-".join(map(str, child_ages))
    naver_url = f"https://flight.naver.com/flights/international/{naver_path}"
    skyscanner_url = f"https://www.skyscanner.co.kr/transport/{skyscanner_path}"
    return [
        SearchLink(site="naver", url=_add_query(naver_url, naver_query)),
        SearchLink(site="skyscanner", url=_add_query(skyscanner_url, skyscanner_query)),
        SearchLink(site="kayak", url=f"https://www.kayak.co.kr/flights/{kayak_path}"),
    ]


def build_stay_links(
    city: City, check_in: date, check_out: date, party: Party, name: str | None = None
) -> list[SearchLink]:
    """Searches for the lodging `name`, or for the whole city. Booking.com is first."""
    adult_count, child_ages = _split_party(party)
    dates = {"checkin": check_in, "checkout": check_out}
    booking_query = {
        "ss": f"{name}, {city.name}" if name else city.name,
        **dates,
        "group_adults": adult_count,
        "group_children": len(child_ages),
        "age": child_ages,
        "no_rooms": get_stay_table().count_rooms(party),
    }
    booking_url = _add_query("https://www.booking.com/searchresults.ko.html", booking_query)
    airbnb_url = _add_query(
        f"https://www.airbnb.com/s/{quote(city.name, safe='')}/homes",
        {**dates, "adults": adult_count, "children": len(child_ages)},
    )
    return [SearchLink(site="booking", url=booking_url), SearchLink(site="airbnb", url=airbnb_url)]


def build_ride_link(catalog: Catalog, ride: Ride, travel_date: date, party: Party) -> RideLink:
    for site in get_rail_site_table().sites:
        origin, destination = map(site.stations.get, (ride.from_city_id, ride.to_city_id))
        if ride.operator_id in site.operator_ids and origin and destination:
            url = _build_rail_url(site, origin, destination, travel_date, party)
            return RideLink(url=url, is_prefilled=True, is_official=True)
    if url := catalog.operators[ride.operator_id].url:
        return RideLink(url=url, is_prefilled=False, is_official=True)
    names = (quote(catalog.cities[key].name, "") for key in (ride.from_city_id, ride.to_city_id))
    url = f"https://www.rome2rio.com/s/{'/'.join(names)}"
    return RideLink(url=url, is_prefilled=False, is_official=False)


def _build_rail_url(
    site: RailSite, origin: Station, destination: Station, day: date, party: Party
) -> str:
    adult_count, child_ages = _split_party(party)
    match site.id:
        case "sbb":
            stops = "~".join(f"{station.name}_I{station.id}" for station in (origin, destination))
            query = {"stops": stops, "day": day, "time": SEARCH_TIME.replace(":", "_")}
            return _add_query("https://www.sbb.ch/en", {**query, "moment": "dep"})
        case "db":
            query = {
                "sts": "true",
                "so": origin.name,
                "zo": destination.name,
                "soid": f"A=1@O={origin.name}@L={origin.id}@",
                "zoid": f"A=1@O={destination.name}@L={destination.id}@",
                "kl": 2,
                "r": f"13:16:KLASSENLOS:{adult_count}",
                "hd": f"{day}T{SEARCH_TIME}:00",
            }
            return _add_query("https://int.bahn.de/en/buchung/fahrplan/suche", query, "#")
        case "oebb":
            query = {
                "stationOrigEva": origin.id,
                "stationDestEva": destination.id,
                "outwardDateTime": f"{day}T{SEARCH_TIME}",
            }
            return _add_query("https://shop.oebbtickets.at/en/ticket", query)
        case "eurostar":
            query = {"origin": origin.id, "destination": destination.id, "outbound": day}
            url = "https://www.eurostar.com/search/uk-en"
            return _add_query(url, {"adult": adult_count, **query})
        case "trenitalia":
            query = {
                "action": "searchTickets",
                "lang": "en",
                "departureStation": origin.name,
                "arrivalStation": destination.name,
                "departureDate": f"{day:%d-%m-%Y}",
                "departureTime": SEARCH_TIME,
                "noOfAdults": adult_count,
                "noOfChildren": len(child_ages),
                "tripType": "on",
                "selectedTrainType": "tutti",
            }
            url = "https://www.lefrecce.it/Channels.Website.WEB/website/auth/handoff"
            return _add_query(url, query)


def _split_party(party: Party) -> tuple[int, list[int]]:
    """The adult count and the children's ages. Sites need one adult, so the oldest always is."""
    child_ages = [age for age in sorted(party.ages, reverse=True)[1:] if age < MIN_ADULT_AGE]
    return len(party.ages) - len(child_ages), child_ages


def _add_query(url: str, query: Mapping[str, object], separator: str = "?") -> str:
    return f"{url}{separator}{urlencode(query, doseq=True, quote_via=quote)}"
