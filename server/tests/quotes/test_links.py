from datetime import date
from urllib.parse import parse_qs, urlsplit

import pytest

from duru.core.party import Party
from duru.quotes.links import build_flight_links, build_stay_links

PARTY = Party(ages=(40, 38, 9, 1), room_count=1)
DATES = (date(2027, 5, 1), date(2027, 5, 12))


def test_open_jaw_flight_links_carry_both_airports_and_the_party():
    assert [link.url for link in build_flight_links("CDG", "FCO", *DATES, PARTY)] == [
        "https://flight.naver.com/flights/international/ICN-CDG-20270501/FCO-ICN-20270512"
        "?adult=2&child=1&infant=1&fareType=Y",
        "https://www.skyscanner.co.kr/transport/d/icn/2027-05-01/cdg/fco/2027-05-12/icn"
        "?adultsv2=2&childrenv2=9%7C1&cabinclass=economy",
        "https://www.kayak.co.kr/flights/ICN-CDG/2027-05-01/FCO-ICN/2027-05-12/2adults/children-9-1",
    ]


def test_stay_link_keeps_an_ampersand_inside_the_name(catalog):
    link = build_stay_links(catalog.cities["krakow"], *DATES, PARTY, "Greg & Tom")[0]

    assert parse_qs(urlsplit(link.url).query) == {
        "ss": [f"Greg & Tom, {catalog.cities['krakow'].name}"],
        "checkin": ["2027-05-01"],
        "checkout": ["2027-05-12"],
        "group_adults": ["2"],
        "group_children": ["2"],
        "age": ["9", "1"],
        "no_rooms": ["1"],
    }


@pytest.mark.parametrize(
    ("origin", "destination", "expected"),
    [
        ("zurich", "bern", "stops=Z%C3%BCrich%20HB_I8503000~Bern_I8507000&day=2027-05-10"),
        ("berlin", "hamburg", "L%3D8002549%40&kl=2&r=13%3A16%3AKLASSENLOS%3A2&hd=2027-05-10"),
        ("london", "paris", "adult=2&origin=7015400&destination=8727100&outbound=2027-05-10"),
        ("rome", "florence", "Novella&departureDate=10-05-2027"),
        ("vienna", "salzburg", "stationDestEva=8100002&outwardDateTime=2027-05-10"),
    ],
)
def test_ride_link_is_prefilled_where_the_format_is_known(
    price_stops, origin, destination, expected
):
    assert expected in price_stops((origin, 1), (destination, 1)).leg_links[0].url


def test_other_ride_links_to_its_operator(price_stops):
    link = price_stops(("paris", 1), ("lyon", 1)).leg_links[0]

    assert (link.is_official, link.is_prefilled, "sncf" in link.url) == (True, False, True)
