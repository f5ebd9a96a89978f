"""What the guidebook says, checked on its HTML."""

import re
import time

import pytest
import time_machine
from markupsafe import Markup

from duru.core.clock import get_today
from duru.core.database import db
from duru.currency.money import ExchangeRates
from duru.currency.repository import save_rates
from tests.fixtures.bookings import list_segments, put_segment
from tests.fixtures.trips import build_stop

MAY_9 = "2027-05-09"


@pytest.fixture(autouse=True)
def fixed_today():
    with time_machine.travel("2027-01-10T03:00:00+00:00"):
        yield


@pytest.fixture
def trip(create_trip, user):
    return create_trip(user, startDate=MAY_9)


@pytest.fixture(params=["Asia/Seoul", "America/Los_Angeles"])
def process_timezone(request):
    with pytest.MonkeyPatch.context() as patch:
        patch.setenv("TZ", request.param)
        time.tzset()
        yield
    time.tzset()


@pytest.fixture
def get_text(get_html):
    """`get_text(trip, "day-2")` returns the text of the section or table with that id."""

    def get_text(trip, element_id, language="en"):
        pattern = rf'<(section|table)[^>]* id="{element_id}">.*?</\1>'
        return Markup(re.search(pattern, get_html(trip, language), re.DOTALL)[0]).striptags()

    return get_text


def assert_order(text, *parts):
    indexes = [text.index(part) for part in parts]
    assert indexes == sorted(indexes)


@pytest.mark.usefixtures("process_timezone")
@pytest.mark.parametrize(("language", "expected"), [("en", "Sun 9 May"), ("ko", "5월 9일 (일)")])
def test_start_date_is_the_same_in_every_zone(trip, get_text, language, expected):
    assert expected in get_text(trip, "day-1", language)


@pytest.mark.usefixtures("process_timezone")
def test_item_keeps_its_local_time(user, trip, create_day_item, get_text):
    create_day_item(user, trip, dayOffset=1, startTime="18:00", note="Dinner")

    assert "Mon 10 May Paris 18:00 Dinner" in get_text(trip, "day-2")


def test_overnight_flight_is_on_both_days(user, trip, get_text):
    flight = list_segments(user, trip)[-1]
    put_segment(user, trip, flight, startTime="21:25", endDate="2027-05-18", endTime="15:45")

    assert "11h 20m · arrives 15:45 +1" in get_text(trip, "day-9")
    assert "15:45 Rome → Incheon" in get_text(trip, "day-10")


def test_journey_separates_the_items_of_two_cities(user, trip, create_day_item, get_text):
    create_day_item(user, trip, stopId=trip["stops"][1]["id"], note="Fondue")
    create_day_item(user, trip, dayOffset=3, note="Croissant")

    assert_order(get_text(trip, "day-4"), "Croissant", "Train", "Fondue")


def test_tour_takes_its_position_among_timed_items(
    user, trip, create_day_item, create_segment, get_text
):
    create_day_item(user, trip, dayOffset=1, startTime="09:00", note="Breakfast")
    create_day_item(user, trip, dayOffset=1, startTime="19:00", note="Dinner")
    create_segment(
        user, trip, type="tour", title="Cruise", startDate="2027-05-10", startTime="14:00"
    )

    assert_order(get_text(trip, "day-2"), "Breakfast", "Cruise", "Dinner")


def test_ticket_and_tour_of_one_place_both_print(
    user, trip, catalog, create_day_item, create_segment, get_text
):
    place_id = catalog.places_by_city["paris"][0].id
    create_day_item(user, trip, placeId=place_id)
    create_segment(user, trip, type="ticket", placeId=place_id, reference="TICKET-1")
    create_segment(user, trip, type="tour", placeId=place_id, reference="TOUR-2")

    assert {"TICKET-1", "TOUR-2"} <= set(get_text(trip, "day-1").split())


def test_transit_between_places_names_its_lines(user, trip, catalog, create_day_item, get_text):
    for place in catalog.places_by_city["paris"][:2]:
        create_day_item(user, trip, dayOffset=1, placeId=place.id)
    day = user.client.get(f"/trips/{trip['id']}").json["itineraryDays"][1]
    steps = day["stopDays"][0]["localLegs"][0]["transit"]["steps"]
    ride = next(step for step in steps if step["line"])

    assert f"{ride['line']} {ride['fromStation']} → {ride['toStation']}" in get_text(trip, "day-2")


def test_item_without_a_day_is_listed_as_unscheduled(user, trip, create_day_item, get_text):
    create_day_item(user, trip, dayOffset=9, note="If there is time")

    assert "If there is time" in get_text(trip, "unscheduled")


def test_skipped_booking_is_left_out(user, trip, get_text):
    stay = next(segment for segment in list_segments(user, trip) if segment["type"] == "stay")
    put_segment(user, trip, stay, isSkipped=True)

    assert "Stay in Paris" not in get_text(trip, "bookings")


def test_booking_that_the_route_no_longer_matches_is_flagged(user, trip, get_text):
    put_segment(user, trip, list_segments(user, trip)[0], status="booked")
    user.client.put(f"/trips/{trip['id']}", json=trip | {"startDate": "2027-05-16"})

    assert "The route has other dates now" in get_text(trip, "bookings")


def test_payments_in_three_currencies_add_up_in_won(app, user, trip, create_segment, get_text):
    won_per_unit = {"EUR": "1500", "CHF": "1650", "HUF": "3.9"}
    with app.app_context():
        save_rates(ExchangeRates(rate_date=get_today(), won_per_unit=won_per_unit))
        db.session.commit()
    for amount, currency in (("100", "EUR"), ("100", "CHF"), ("10000", "HUF")):
        price = {"amount": amount, "currency": currency}
        create_segment(user, trip, status="booked", pricePaid=price)

    assert "Paid so far₩354,000" in get_text(trip, "costs")


def test_costs_show_the_quote_total_as_an_estimate(trip, quote, get_text):
    assert f"Estimate ₩{quote['totalKrw']:,}" in get_text(trip, "costs")


def test_stay_cost_shows_its_factors(trip, quote, get_text):
    stay = next(stay for stay in quote["stays"] if stay["id"] in quote["selection"]["stayIds"])

    assert f"₩{stay['nightlyKrw']:,} × 1 room × 3 nights" in get_text(trip, "costs")


def test_costs_say_when_the_quote_is_outdated(user, trip, quote, get_text):
    user.client.put(f"/trips/{trip['id']}", json=trip | {"days": 11})

    assert "changed after this quote" in get_text(trip, "costs")


def test_users_markup_stays_text(user, create_trip, create_day_item, create_segment, get_html):
    text = "<i>{x}</i>"
    trip = create_trip(user, title=text)
    place = {"name": text, "lat": 48.85, "lng": 2.35}
    create_day_item(user, trip, note=text, ownPlace=place)
    fields = dict.fromkeys(("title", "carrier", "reference", "note"), text)
    create_segment(user, trip, type="stay", status="booked", location=place, **fields)
    create_segment(user, trip, type="bus", toCityId="rome", **fields)

    html = get_html(trip)

    assert "<i>" not in html
    assert "&amp;lt;" not in html


@pytest.mark.parametrize("language", ["en", "ko"])
def test_one_day_trip_has_a_guidebook(user, create_trip, get_text, language):
    trip = create_trip(user, days=1, stops=[build_stop("hallstatt", 0)])

    assert get_text(trip, "day-1", language)
