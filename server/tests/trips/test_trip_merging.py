from datetime import date
from uuid import uuid4

from duru.core.party import DEFAULT_PARTIES
from duru.trips.content import Stop, TripContent
from duru.trips.trip_merging import merge_stops, merge_trip

PARIS = Stop(id=uuid4(), city_id="paris", nights=3)
ROME = Stop(id=uuid4(), city_id="rome", nights=3)
TRIP = TripContent(
    title="Europe",
    companions="couple",
    party=DEFAULT_PARTIES["couple"],
    start_date=date(2027, 5, 9),
    days=10,
    stops=(PARIS, ROME),
)


def change_fields(model, **fields):
    return model.model_copy(update=fields)


def test_edits_of_different_fields_both_survive():
    merged = merge_trip(TRIP, change_fields(TRIP, title="Honeymoon"), change_fields(TRIP, days=12))

    assert merged == (change_fields(TRIP, title="Honeymoon", days=12), False)


def test_edits_of_different_stops_both_survive():
    paris, rome = change_fields(PARIS, nights=4), change_fields(ROME, nights=2)

    assert merge_stops([PARIS, ROME], [paris, ROME], [PARIS, rome]) == ((paris, rome), False)


def test_last_write_to_one_stop_wins_with_a_conflict():
    incoming = change_fields(PARIS, nights=4)

    assert merge_stops([PARIS], [incoming], [change_fields(PARIS, nights=2)]) == ((incoming,), True)


def test_earlier_removal_beats_an_edit_with_a_conflict():
    merged = merge_stops([PARIS, ROME], [PARIS, change_fields(ROME, nights=4)], [PARIS])

    assert merged == ((PARIS,), True)


def test_later_removal_beats_an_edit_with_a_conflict():
    merged = merge_stops([PARIS, ROME], [PARIS], [PARIS, change_fields(ROME, nights=4)])

    assert merged == ((PARIS,), True)


def test_unedited_stop_stays_removed_without_a_conflict():
    assert merge_stops([PARIS, ROME], [PARIS, ROME], [PARIS]) == ((PARIS,), False)


def test_concurrent_additions_of_one_city_both_stay_with_a_conflict():
    other_rome = change_fields(ROME, id=uuid4())

    merged = merge_stops([PARIS], [PARIS, ROME], [PARIS, other_rome])

    assert merged == ((PARIS, ROME, other_rome), True)
