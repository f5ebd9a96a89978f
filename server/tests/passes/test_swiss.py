from dataclasses import replace
from datetime import date
from decimal import Decimal

from duru.currency.money import ExchangeRates
from duru.passes.swiss import compare_swiss_options
from duru.passes.swiss_prices import ReachableExcursion, SwissRide, SwissRoute, price_swiss_route
from duru.passes.tables import get_swiss_table

# A euro and a franc are both KRW 1,000, so that expected values read as francs.
RATES = ExchangeRates(rate_date=date(2027, 3, 1), won_per_unit={"EUR": 1000, "CHF": 1000})
TABLE = get_swiss_table()
FAMILY = (41, 39, 66, 13, 9, 3)


def build_ride(day, fare):
    return SwissRide(date(2027, 4, day), Decimal(fare), straight_km=100)


def build_excursion(excursion_id, month=4):
    excursion = next(item for item in TABLE.excursions if item.id == excursion_id)
    dates = [date(2027, month, 2), date(2027, month, 3)]
    return ReachableExcursion(excursion, "grindelwald", dates, Decimal(0), 0)


ROUTE = SwissRoute(
    ages=(30,),
    dates=[date(2027, 4, day) for day in (1, 2, 3)],
    night_count=2,
    city_ids=["grindelwald"],
    rides=[build_ride(1, 100)],
    excursions=[build_excursion("jungfraujoch"), build_excursion("first")],
)


def compare_options(excursion_ids=(), **route_fields):
    prices = price_swiss_route(replace(ROUTE, **route_fields), TABLE, RATES)
    return compare_swiss_options(prices, excursion_ids)


def get_lines(comparison, kind):
    option = next(option for option in comparison.options if option.kind == kind)
    return {line.kind: line.amount_krw for line in option.lines}


def test_half_fare_card_halves_rides_and_excursions():
    assert get_lines(compare_options(["jungfraujoch"]), "halfFare") == {
        "pass": 150_000,
        "tickets": 150_600,
    }


def test_travel_pass_still_pays_for_jungfraujoch():
    lines = get_lines(compare_options(["jungfraujoch"]), "travelPass")

    assert lines == {"pass": 254_000, "tickets": 148_600}


def test_jungfraujoch_costs_its_peak_fare_in_september():
    comparison = compare_options(excursions=[build_excursion("jungfraujoch", month=9)])

    assert comparison.excursions[0].single_krw == 239_200


def test_family_buys_three_adult_travel_passes():
    assert get_lines(compare_options(ages=FAMILY), "travelPass") == {"pass": 3 * 254_000}


def test_children_pay_half_of_single_tickets():
    assert get_lines(compare_options(ages=FAMILY), "singles") == {"tickets": 400_000}


def test_traveller_under_25_gets_the_youth_pass():
    assert get_lines(compare_options(ages=(22,)), "travelPass") == {"pass": 179_000}


def test_flex_pass_wins_when_rides_are_far_apart():
    rides = [build_ride(day, 250) for day in (1, 10, 20)]

    assert compare_options(rides=rides).options[0].kind == "travelPassFlex"


def test_single_tickets_rank_before_a_pass_of_equal_cost():
    options = compare_options(rides=[build_ride(1, 300)]).options
    tied_kinds = [option.kind for option in options if option.total_krw == 300_000]

    assert tied_kinds == ["singles", "halfFare"]


def test_two_excursions_get_different_days():
    excursions = compare_options(["jungfraujoch", "first"]).excursions

    assert [excursion.planned_date.day for excursion in excursions] == [2, 3]


def test_family_of_six_gets_one_van():
    car = compare_options(ages=FAMILY).car

    assert (car.vehicle, car.vehicle_count) == ("van", 1)


def test_car_costs_rent_fuel_parking_and_the_train_into_zermatt():
    lines = get_lines(compare_options(city_ids=["zermatt"]), "car")

    assert lines == {"rent": 185_250, "fuel": 19_013, "parking": 50_000, "shuttle": 17_200}


def test_no_car_is_offered_without_a_driver():
    assert compare_options(ages=(19,)).car is None
