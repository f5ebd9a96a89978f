import pytest

FARE_HEADER = "dest,return_from,out,back,airline,site,price_krw,observed_on,url"
RATE_HEADER = "city,name,tier,night,site,price_krw,observed_on,guest_count"
STOPS = [("paris", 3)]


def build_fare(price=1_900_000, site="Site A", observed_on="2026-12-01", airline="KE", url=""):
    return f"CDG,,2027-05-09,2027-05-12,{airline},{site},{price},{observed_on},{url}"


def build_rates(nights=(9, 10, 11), guest_count=3):
    return [
        f"파리,Hôtel Test,Mid-range,2027-05-{night:02},Site A,200000,2026-12-01,{guest_count}"
        for night in nights
    ]


def find_observed_flight(content):
    return next(flight for flight in content.flights if flight.site)


def test_observed_fare_is_offered_with_its_sites_lowest_first(import_prices, price_stops):
    import_prices("import-fares", FARE_HEADER, build_fare(), build_fare(1_800_000, "Site B"))

    flight = find_observed_flight(price_stops(*STOPS))

    assert (flight.price_krw, flight.range) == (1_800_000, None)
    assert [price.site for price in flight.site_prices] == ["Site B", "Site A"]


def test_fare_for_other_dates_is_not_used(import_prices, price_stops):
    import_prices("import-fares", FARE_HEADER, build_fare())

    assert not any(flight.site for flight in price_stops(("paris", 4)).flights)


def test_older_observation_does_not_replace_a_newer_one(import_prices, price_stops):
    import_prices("import-fares", FARE_HEADER, build_fare(1_500_000, observed_on="2026-12-05"))
    import_prices("import-fares", FARE_HEADER, build_fare(1_400_000, observed_on="2026-12-01"))

    assert find_observed_flight(price_stops(*STOPS)).price_krw == 1_500_000


@pytest.mark.parametrize(
    ("row", "expected"),
    [
        (build_fare(airline="XX"), "no flight of 'XX' between ICN and 'CDG'"),
        (build_fare(price=950), "price_krw is '950'"),
        (build_fare(observed_on="2099-01-01"), "in the future"),
        (build_fare(url="javascript:void(0)"), "url is"),
    ],
)
def test_bad_fare_names_its_cause_and_imports_nothing(import_prices, price_stops, row, expected):
    output = import_prices("import-fares", FARE_HEADER, build_fare(), row)

    assert "Line 3" in output
    assert expected in output
    assert not any(flight.site for flight in price_stops(*STOPS).flights)


def test_two_rooms_for_three_nights_at_200000_cost_1200000(import_prices, price_stops):
    import_prices("import-rates", RATE_HEADER, *build_rates())

    stay = price_stops(*STOPS, ages=(30,) * 5).stays[1]

    assert (stay.name, stay.site) == ("Hôtel Test", "Site A")
    assert (stay.room_count, stay.nights, stay.nightly_krw, stay.total_krw) == (
        (2, 3, 200_000, 1_200_000)
    )


@pytest.mark.parametrize(
    "rows", [build_rates(nights=(9, 10)), build_rates(guest_count=1)], ids=["night", "size"]
)
def test_room_that_does_not_fit_the_stay_is_not_used(import_prices, price_stops, rows):
    assert "Imported" in import_prices("import-rates", RATE_HEADER, *rows)

    assert price_stops(*STOPS).stays[1].site is None


def test_unknown_city_is_named(import_prices):
    output = import_prices(
        "import-rates", RATE_HEADER, build_rates()[0].replace("파리", "Atlantis")
    )

    assert "Line 2: no city has the id or name 'Atlantis'" in output


def test_names_that_differ_only_in_spacing_are_one_offer(import_prices):
    rows = [build_fare(site="Site A"), build_fare(site="Site\N{NO-BREAK SPACE} A")]

    assert "Imported 1 fares" in import_prices("import-fares", FARE_HEADER, *rows)
