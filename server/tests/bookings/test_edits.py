import pytest

from duru.bookings import service
from duru.currency.ecb import get_bundled_rates
from tests.fixtures.bookings import list_segments, put_new_segment, put_segment


@pytest.fixture
def ticket(create_segment, user, trip):
    return create_segment(user, trip, title="Louvre")


@pytest.mark.parametrize(
    "url", ["javascript:alert(1)", "ftp://example.com", "https://", "example.com"]
)
def test_link_that_is_not_a_web_address_is_refused(user, trip, url):
    assert "url" in put_new_segment(user, trip, url=url).json["fields"]


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"fromCityId": "atlantis"}, "fromCityId"),
        ({"placeId": "paris.nowhere"}, "placeId"),
        ({"pricePaid": {"amount": "1", "currency": "XXX"}}, "pricePaid.currency"),
    ],
)
def test_unknown_reference_is_refused_by_field(user, trip, fields, expected_field):
    assert list(put_new_segment(user, trip, **fields).json["fields"]) == [expected_field]


def test_ticket_and_tour_for_one_museum_both_show(create_segment, user, trip, catalog):
    place_id = catalog.places_by_city["paris"][0].id
    for segment_type in ("ticket", "tour"):
        create_segment(user, trip, type=segment_type, placeId=place_id)

    assert sum(segment["placeId"] == place_id for segment in list_segments(user, trip)) == 2


def test_booked_segment_no_longer_links_to_a_search(user, trip):
    assert put_segment(user, trip, trip["segments"][0], status="booked").json["url"] is None


def test_foreign_price_is_converted_to_won(user, trip, ticket):
    saved = put_segment(user, trip, ticket, pricePaid={"amount": "100", "currency": "EUR"}).json

    assert saved["paidKrw"] == round(100 * get_bundled_rates().won_per_unit["EUR"])


@pytest.mark.parametrize("currency", ["GBP", "CZK", "HUF", "USD"])
def test_price_in_a_local_currency_is_converted(user, trip, ticket, currency):
    saved = put_segment(user, trip, ticket, pricePaid={"amount": "100", "currency": currency}).json

    assert saved["paidKrw"] == get_bundled_rates().convert_to_won(100, currency)


def test_concurrent_edits_of_different_fields_both_stay(user, editor, trip, ticket):
    put_segment(editor, trip, ticket, reference="ABC123")

    saved = put_segment(user, trip, ticket, alertOn=False).json

    assert (saved["reference"], saved["alertOn"], saved["hasConflict"]) == ("ABC123", False, False)


def test_last_write_of_one_field_wins_with_a_conflict(user, editor, trip, ticket):
    put_segment(editor, trip, ticket, reference="FIRST")

    saved = put_segment(user, trip, ticket, reference="SECOND").json

    assert (saved["reference"], saved["hasConflict"]) == ("SECOND", True)


def test_edit_of_a_deleted_segment_is_a_conflict(user, trip, ticket):
    user.client.delete(f"/trips/{trip['id']}/segments/{ticket['id']}")

    assert put_segment(user, trip, ticket, note="Gate 3").json["code"] == "segment_deleted"


def test_replayed_edit_does_not_undo_a_later_one(user, trip, ticket):
    path = f"/trips/{trip['id']}/segments/{ticket['id']}"
    request = {"json": ticket | {"reference": "OLD"}, "headers": {"Idempotency-Key": "key-1"}}
    put_segment(user, trip, user.client.put(path, **request).json, reference="NEW")

    assert user.client.put(path, **request).json["reference"] == "NEW"


def test_segment_past_the_limit_is_refused(user, trip, ticket, monkeypatch):
    monkeypatch.setattr(service, "MAX_STORED_SEGMENT_COUNT", 1)

    assert put_new_segment(user, trip).json["code"] == "too_many_segments"


def test_export_holds_the_segments(user, ticket):
    [record] = user.client.get("/me/export").json["records"]["segments"]

    assert record["content"]["title"] == "Louvre"
