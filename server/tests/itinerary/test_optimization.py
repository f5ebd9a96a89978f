import pytest


@pytest.fixture
def add_spot(add_item):
    """Adds an own place `position` steps of about 370 m along one parallel."""

    def add_spot(position, **fields):
        place = {"name": "Spot", "lat": 48.86, "lng": 2.33 + position * 0.005}
        return add_item(ownPlace=place, **fields)

    return add_spot


@pytest.fixture
def optimize(user, may_trip):
    return lambda day="2027-05-10": user.client.get(
        f"/trips/{may_trip['id']}/days/{day}/optimization"
    )


def test_zigzag_becomes_a_line(add_spot, optimize):
    first, third, second = add_spot(0), add_spot(2), add_spot(1)

    optimization = optimize().json

    assert optimization["itemIds"] == [first, second, third]
    assert optimization["minutesSaved"] > 0


def test_best_order_is_kept(add_spot, optimize):
    item_ids = [add_spot(2), add_spot(1), add_spot(0)]

    assert optimize().json == {"itemIds": item_ids, "minutesSaved": 0}


def test_note_keeps_its_index(add_spot, add_item, optimize):
    add_spot(0)
    note_id = add_item(note="Buy stamps")
    add_spot(2)
    add_spot(1)

    assert optimize().json["itemIds"][1] == note_id


def test_timed_note_stays_before_a_later_timed_place(add_spot, add_item, optimize):
    add_spot(1)
    add_spot(2)
    note_id = add_item(note="Call home", startTime="08:00")
    timed_id = add_spot(0, startTime="09:00")

    assert optimize().json["itemIds"][:2] == [note_id, timed_id]


def test_empty_day_has_an_empty_order(optimize):
    assert optimize().json == {"itemIds": [], "minutesSaved": 0}


def test_date_outside_the_route_is_not_found(optimize):
    assert optimize("2027-06-01").status_code == 404


def test_place_with_a_timed_ticket_is_reached_on_time(
    user, may_trip, add_item, create_segment, optimize
):
    add_item(placeId="paris.eiffel-tower")
    louvre_id = add_item(placeId="paris.louvre")
    create_segment(
        user, may_trip, placeId="paris.louvre", startDate="2027-05-10", startTime="09:30"
    )

    assert optimize().json["itemIds"][0] == louvre_id
