import pytest

from tests.fixtures.bookings import put_segment
from tests.fixtures.trips import build_stop

LOUVRE = "paris.louvre"
EIFFEL_TOWER = "paris.eiffel-tower"
NOTRE_DAME = "paris.notre-dame-de-paris"


@pytest.fixture
def get_day(user, may_trip):
    def get_day(day_of_may):
        days = user.client.get(f"/trips/{may_trip['id']}").json["itineraryDays"]
        return next(day for day in days if day["date"] == f"2027-05-{day_of_may:02}")

    return get_day


def list_leg_ends(stop_day):
    return [(leg["fromItemId"], leg["toItemId"]) for leg in stop_day["localLegs"]]


def list_warning_kinds(day):
    return [warning["kind"] for warning in day["warnings"]]


def test_each_date_with_a_stop_is_one_day(may_trip):
    dates = [day["date"] for day in may_trip["itineraryDays"]]

    assert dates == [f"2027-05-{day:02}" for day in range(9, 18)]


def test_leg_between_distant_places_names_its_lines(add_item, get_day):
    add_item(placeId=NOTRE_DAME)
    add_item(placeId=EIFFEL_TOWER)

    [leg] = get_day(10)["stopDays"][0]["localLegs"]

    assert any(step["line"] and step["colour"] for step in leg["transit"]["steps"])


def test_leg_passes_over_a_note(add_item, get_day):
    first_id = add_item(placeId=LOUVRE)
    add_item(note="Buy stamps")
    last_id = add_item(placeId=EIFFEL_TOWER)

    assert list_leg_ends(get_day(10)["stopDays"][0]) == [(first_id, last_id)]


def test_items_at_one_place_have_no_leg(add_item, get_day):
    add_item(placeId=LOUVRE)
    add_item(placeId=LOUVRE)

    assert get_day(10)["stopDays"][0]["localLegs"] == []


def test_legs_stop_at_the_station_and_resume_in_the_next_city(add_item, get_day):
    paris_id = add_item(placeId=LOUVRE, dayOffset=3)
    first_id = add_item(1, dayOffset=0, ownPlace={"name": "Park", "lat": 46.686, "lng": 7.859})
    last_id = add_item(1, dayOffset=0, ownPlace={"name": "Cafe", "lat": 46.684, "lng": 7.853})

    paris, interlaken = get_day(12)["stopDays"]

    assert paris["destination"]["kind"] == "station"
    assert list_leg_ends(paris) == [(paris_id, None)]
    assert list_leg_ends(interlaken)[-1] == (first_id, last_id)


def test_a_city_with_several_termini_uses_the_one_of_each_train(user, create_trip):
    stops = [build_stop("london", 2), build_stop("paris", 2), build_stop("strasbourg", 2)]
    days = create_trip(user, stops=stops)["itineraryDays"]

    paris_days = [part for day in days for part in day["stopDays"] if part["cityId"] == "paris"]

    assert paris_days[0]["origin"]["name"] == "Gare du Nord"
    assert paris_days[-1]["destination"]["name"] == "Gare de l'Est"


def test_place_closed_on_that_weekday_has_a_warning(add_item, get_day):
    item_id = add_item(placeId=LOUVRE, dayOffset=2)

    assert get_day(11)["warnings"] == [{"kind": "closedWeekday", "itemId": item_id}]


def test_open_place_has_no_warning(add_item, get_day):
    add_item(placeId=LOUVRE)

    assert get_day(10)["warnings"] == []


def test_public_holiday_has_a_warning(clock, user, create_trip):
    trip = create_trip(user, startDate="2027-12-24", days=4, stops=[build_stop("vienna", 2)])

    assert trip["itineraryDays"][1]["warnings"] == [
        {"kind": "publicHoliday", "country": "AT", "name": "Christmas Day", "nameKo": "성탄절"}
    ]


def test_day_over_twelve_hours_is_too_full(add_item, get_day):
    for place_id in [LOUVRE, EIFFEL_TOWER] * 3:
        add_item(placeId=place_id)

    assert list_warning_kinds(get_day(10)) == ["fullDay"]


@pytest.mark.parametrize(("day_offset", "expected_kinds"), [(1, []), (3, ["fullDay"])])
def test_intercity_leg_shortens_the_day(add_item, get_day, day_offset, expected_kinds):
    for place_id in [LOUVRE, EIFFEL_TOWER, LOUVRE]:
        add_item(placeId=place_id, dayOffset=day_offset)

    assert list_warning_kinds(get_day(9 + day_offset)) == expected_kinds


def test_day_trip_counts_its_own_travel_minutes(add_item, get_day):
    add_item(placeId=LOUVRE)
    add_item(ownPlace={"name": "Giverny", "lat": 49.075, "lng": 1.533, "dayTripMinutes": 400})

    [warning] = get_day(10)["warnings"]

    assert warning["plannedMinutes"] == 180 + 400 + 240


@pytest.fixture
def paris_stay(user, may_trip):
    stay = next(segment for segment in may_trip["segments"] if segment["type"] == "stay")
    location = {"name": "Rue de Turenne", "lat": 48.858, "lng": 2.364}
    return put_segment(user, may_trip, stay, title="Hotel in Le Marais", location=location).json


def test_day_starts_and_ends_at_a_stay_with_a_location(paris_stay, add_item, get_day):
    item_id = add_item(placeId=LOUVRE)

    [stop_day] = get_day(10)["stopDays"]

    assert stop_day["origin"]["name"] == stop_day["destination"]["name"] == "Hotel in Le Marais"
    assert list_leg_ends(stop_day) == [(None, item_id), (item_id, None)]


def test_check_out_day_runs_from_the_stay_to_the_station(paris_stay, get_day):
    stop_day = get_day(12)["stopDays"][0]

    assert (stop_day["origin"]["kind"], stop_day["destination"]["kind"]) == ("stay", "station")
