from datetime import date
from pathlib import Path

import pytest

from duru.passes.swiss import compare_swiss_options
from duru.passes.tables import get_swiss_table
from duru.quotes.content import QuoteContent
from duru.quotes.stays import STAY_TIERS
from duru.quotes.tables import (
    get_flight_table,
    get_lodging_table,
    get_rail_site_table,
    get_stay_table,
)
from duru.routing.graph import get_graph
from duru.routing.legs import list_leg_options

HONEYMOON = [("paris", 3), ("interlaken", 2), ("rome", 3)]
FAMILY_STOPS = [("munich", 2), ("lucerne", 2), ("interlaken", 3), ("paris", 3)]
FAMILY_AGES = (41, 39, 66, 13, 9, 3)


def test_honeymoon_flies_into_paris_and_home_from_rome(price_stops):
    flights = price_stops(*HONEYMOON).flights

    assert {(flight.dest, flight.inbound.airport_id) for flight in flights} == {("CDG", "FCO")}


def test_flights_are_the_best_balance_the_fastest_and_the_cheapest(price_stops):
    balanced, fastest, cheapest = flights = price_stops(*HONEYMOON).flights

    assert [flight.labels for flight in flights] == [["balanced"], ["fastest"], ["cheapest"]]
    assert cheapest.price_krw <= min(balanced.price_krw, fastest.price_krw)
    assert fastest.outbound.minutes <= min(balanced.outbound.minutes, cheapest.outbound.minutes)


def test_every_city_gets_three_flights_and_three_stays(price_stops, catalog):
    contents = {city_id: price_stops((city_id, 2)) for city_id in catalog.cities}

    assert [key for key, c in contents.items() if (len(c.flights), len(c.stays)) != (3, 3)] == []


def test_modelled_price_has_a_range_and_no_site(price_stops):
    content = price_stops(*HONEYMOON)

    assert all(offer.range and not offer.site for offer in content.flights + content.stays)


def test_stay_from_9_to_12_may_prices_three_nights(price_stops):
    stay = price_stops(*HONEYMOON).stays[0]

    assert (stay.check_in.day, stay.check_out.day, stay.total_krw) == (9, 12, 3 * stay.nightly_krw)


def test_stays_rise_from_budget_to_upscale(price_stops):
    budget, mid_range, upscale = price_stops(("paris", 3)).stays

    assert budget.nightly_krw < mid_range.nightly_krw < upscale.nightly_krw


def test_small_town_names_no_lodging(price_stops):
    assert [stay.name for stay in price_stops(("durbuy", 1)).stays] == [None] * 3


def test_solo_traveller_gets_a_dorm_bed_in_the_hostel(price_stops):
    stays = price_stops(("prague", 3), ages=(22,)).stays

    assert [stay.is_dorm_bed for stay in stays] == [True, False, False]


def test_family_of_six_gets_two_rooms(price_stops):
    assert {stay.room_count for stay in price_stops(*FAMILY_STOPS, ages=FAMILY_AGES).stays} == {2}


def test_family_of_six_pays_five_train_fares_less_a_half(price_stops):
    link = price_stops(("munich", 2), ("berlin", 2), ages=FAMILY_AGES).leg_links[0]

    assert link.total_krw == link.adult_krw * 4.5


def test_day_visit_has_no_stay(price_stops):
    stays = price_stops(("munich", 2), ("hallstatt", 0), ("munich", 1)).stays

    assert [stay.city_id for stay in stays] == ["munich"] * 6


def test_night_train_replaces_a_night_in_a_stay(price_stops, catalog):
    options = list_leg_options(get_graph(catalog, 5), "vienna", "rome")
    night_train = next(leg for leg in options if leg.mode == "nightTrain")

    stays = price_stops(("vienna", 2, night_train.connection_id), ("rome", 2)).stays

    assert (stays[0].check_out.day, stays[-1].check_in.day) == (11, 12)


def test_ride_from_the_airport_city_is_priced_with_the_flight(price_stops):
    links = price_stops(("interlaken", 3)).flights[0].outbound.access_links

    assert (links[0].from_city_id, links[-1].to_city_id) == ("zurich", "interlaken")


@pytest.mark.parametrize(
    ("cheaper", "costlier"),
    [
        ({"start_date": date(2027, 11, 9)}, {"start_date": date(2027, 7, 13)}),
        ({"start_date": date(2027, 5, 11)}, {"start_date": date(2027, 5, 14)}),
        ({"today": date(2027, 1, 10)}, {"today": date(2027, 5, 6)}),
    ],
    ids=["season", "weekday", "lead time"],
)
def test_flight_stay_and_train_prices_vary_with_the_date(price_stops, cheaper, costlier):
    def list_prices(arguments):
        content = price_stops(("paris", 2), ("london", 0), **arguments)
        return [
            offers[0].total_krw for offers in (content.flights, content.stays, content.leg_links)
        ]

    pairs = zip(list_prices(cheaper), list_prices(costlier), strict=True)
    assert all(low < high for low, high in pairs)


def test_route_outside_switzerland_has_no_swiss_comparison(price_stops):
    assert price_stops(("paris", 3), ("rome", 3)).swiss_prices is None


def test_swiss_comparison_counts_the_swiss_part_of_border_trains(price_stops):
    assert [ride.travel_date.day for ride in price_stops(*HONEYMOON).swiss_prices.rides] == [12, 14]


def test_swiss_part_of_the_train_from_paris_is_about_half_of_its_fare(price_stops):
    content = price_stops(("paris", 3), ("interlaken", 2), ("milan", 2))

    share = content.swiss_prices.rides[0].single_krw / content.leg_links[0].total_krw

    assert share == pytest.approx(0.5, abs=0.1)


def test_short_part_of_a_long_distance_train_varies_with_the_lead_time(price_stops):
    early_krw, late_krw = (
        price_stops(("munich", 2), ("salzburg", 2), today=today).leg_links[0].total_krw
        for today in (date(2027, 1, 10), date(2027, 5, 8))
    )

    assert early_krw < late_krw


def test_fixed_fare_has_a_narrower_range_than_a_demand_priced_one(price_stops):
    fixed, demand_priced = price_stops(("lucerne", 2), ("interlaken", 2), ("paris", 2)).leg_links

    assert 1 < fixed.range.high_krw / fixed.total_krw < 1.5
    assert demand_priced.range.high_krw / demand_priced.total_krw > 1.5


def test_only_excursions_near_a_stop_are_offered(price_stops):
    prices = price_stops(("zermatt", 2)).swiss_prices

    assert [item.id for item in compare_swiss_options(prices, []).excursions] == ["gornergrat"]


def test_top_100_cities_have_a_named_lodging_of_each_tier(catalog):
    lodgings = get_lodging_table().cities
    top_ids = list(catalog.cities)[:100]

    assert [key for key in top_ids if tuple(lodgings.get(key, ())) != STAY_TIERS] == []


def test_every_airline_of_the_catalog_has_a_fare_factor(catalog):
    flights = [
        flight for airport in catalog.airports.values() for flight in airport.incheon_flights
    ]

    assert {flight.airline for flight in flights} <= get_flight_table().airlines.keys()


def test_tables_name_only_catalog_cities(catalog):
    swiss_table = get_swiss_table()
    city_ids = {
        *get_stay_table().city_rates,
        *get_lodging_table().cities,
        *swiss_table.car.car_free_villages,
        *(excursion.city_id for excursion in swiss_table.excursions),
        *(city_id for site in get_rail_site_table().sites for city_id in site.stations),
    }

    assert city_ids - catalog.cities.keys() == set()


def test_quote_stored_by_the_first_release_still_parses():
    document = (Path(__file__).parent / "first_release_quote.json").read_text()

    assert QuoteContent.model_validate_json(document).flights[0].dest == "ZRH"


def test_best_balance_is_not_dearer_than_an_equally_fast_flight(price_stops):
    balanced, fastest, _ = price_stops(*HONEYMOON).flights

    assert balanced.price_krw <= fastest.price_krw


def test_fastest_is_the_cheapest_of_equally_fast_flights(price_stops):
    flights = price_stops(("paris", 4), ("rome", 4)).flights

    [fastest] = [flight for flight in flights if "fastest" in flight.labels]
    assert fastest.price_krw == min(
        flight.price_krw
        for flight in flights
        if flight.outbound.minutes + flight.inbound.minutes
        == fastest.outbound.minutes + fastest.inbound.minutes
    )
