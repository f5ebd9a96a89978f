from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
import time_machine

from dev.prices import FAILING_AGE
from duru.core.clock import get_now
from duru.quotes import service
from duru.quotes.completion import PENDING_TIMEOUT
from duru.quotes.imported_prices import ImportedPrices
from duru.quotes.tasks import expire_pending_quotes
from tests.fixtures.trips import build_stop


def request_quote(user, trip):
    return user.client.post(f"/trips/{trip['id']}/quotes")


def list_quotes(user, trip, **query):
    return user.client.get(f"/trips/{trip['id']}/quotes", query_string=query).json


def list_statuses(user, trip):
    return [quote["status"] for quote in list_quotes(user, trip)["quotes"]]


def read_quote(user, quote):
    return user.client.get(f"/trips/{quote['tripId']}/quotes/{quote['id']}").json


def change_selection(user, quote, **change):
    return user.client.patch(
        f"/trips/{quote['tripId']}/quotes/{quote['id']}/selection", json=change
    )


def is_free_quote_used(user):
    return user.client.get("/me").json["freeQuoteUsed"]


def travel_past_timeout():
    return time_machine.travel(get_now() + PENDING_TIMEOUT + timedelta(seconds=1))


@pytest.fixture
def failing_trip(dev_prices, create_trip, user):
    return create_trip(user, party={"ages": [FAILING_AGE], "roomCount": 1})


def test_first_quote_is_free_and_has_three_flights_from_incheon(quote):
    assert [flight["origin"] for flight in quote["flights"]] == ["ICN"] * 3


def test_second_quote_needs_the_self_pack(quote, user, trip):
    response = request_quote(user, trip)

    assert (response.status_code, response.json["requiredPack"]) == (402, "self")


def test_failed_quote_keeps_free_quote_available(create_quote, user, failing_trip):
    quote = create_quote(user, failing_trip)

    assert (quote["status"], is_free_quote_used(user)) == ("failed", False)


def test_fourth_free_attempt_of_a_day_is_refused(user, failing_trip):
    statuses = [request_quote(user, failing_trip).status_code for _ in range(4)]

    assert statuses == [202, 202, 202, 429]


def test_repeated_request_returns_the_pending_quote(pending_jobs, user, trip):
    assert request_quote(user, trip).json["id"] == request_quote(user, trip).json["id"]


@pytest.mark.parametrize("trip_count", [1, 5])
def test_20_simultaneous_free_requests_make_one_quote(
    app, pending_jobs, create_trip, user, trip_count
):
    trips = [create_trip(user) for _ in range(trip_count)]

    def send_request(index):
        path = f"/trips/{trips[index % trip_count]['id']}/quotes"
        headers = {"Authorization": f"Bearer {user.token}"}
        return app.test_client().post(path, headers=headers).status_code

    with ThreadPoolExecutor(20) as executor:
        statuses = set(executor.map(send_request, range(20)))

    assert statuses <= {202, 409}
    assert [status for trip in trips for status in list_statuses(user, trip)] == ["pending"]


def test_job_redelivered_after_a_killed_worker_makes_the_quote_ready(
    pending_jobs, user, trip, monkeypatch
):
    def kill_worker(*_arguments):
        raise SystemExit

    request_quote(user, trip)
    with monkeypatch.context() as patch, pytest.raises(SystemExit):  # noqa: PT012
        patch.setattr(ImportedPrices, "list_room_rates", kill_worker)
        pending_jobs[-1].apply()

    pending_jobs[-1].apply()

    assert list_statuses(user, trip) == ["ready"]


def test_quote_whose_job_is_lost_fails_on_the_next_read(pending_jobs, user, trip):
    quote = request_quote(user, trip).json

    with travel_past_timeout():
        assert read_quote(user, quote)["status"] == "failed"


def test_expiry_job_frees_the_free_quote_for_another_trip(pending_jobs, create_trip, user, trip):
    request_quote(user, trip)

    with travel_past_timeout():
        expire_pending_quotes.apply().get()

        assert request_quote(user, create_trip(user)).status_code == 202


def test_job_that_arrives_after_the_timeout_does_not_spend_the_free_quote(pending_jobs, user, trip):
    request_quote(user, trip)
    with travel_past_timeout():
        expire_pending_quotes.apply().get()

    pending_jobs[-1].apply().get()

    assert (list_statuses(user, trip), is_free_quote_used(user)) == (["failed"], False)


def test_job_of_a_deleted_trip_ends_without_an_error(pending_jobs, user, trip):
    request_quote(user, trip)
    job = pending_jobs[-1]
    user.client.delete(f"/trips/{trip['id']}")

    assert job.apply().successful()


def test_requester_is_told_by_socket(connect_socket, user, trip):
    socket = connect_socket(user.token)

    request_quote(user, trip)

    assert "quoteChanged" in [event["name"] for event in socket.get_received()]


def test_trip_that_has_started_is_not_quoted(user, create_trip):
    trip = create_trip(user, startDate=str(get_now().date() + timedelta(days=1)))

    with time_machine.travel(get_now() + timedelta(days=3)):
        assert request_quote(user, trip).status_code == 422


def test_new_rate_leaves_an_earlier_quote_unchanged(quote, load_rates, user):
    load_rates(won_per_euro=1900)

    assert read_quote(user, quote) == quote


def test_quote_shows_the_real_date_of_old_rates(quote):
    assert quote["rates"]["isStale"]


@pytest.mark.parametrize(
    ("change", "expected"),
    [
        ({"title": "Renamed"}, False),
        ({"stops": [build_stop("paris", 3)]}, True),
        ({"party": {"ages": [30], "roomCount": 1}}, True),
    ],
)
def test_quote_is_outdated_by_what_changes_prices(quote, user, trip, change, expected):
    user.client.put(f"/trips/{trip['id']}", json=trip | change)

    assert read_quote(user, quote)["isOutdated"] is expected


def test_total_is_the_sum_of_the_selected_lines(quote):
    selected_ids = {quote["selection"]["flightId"], *quote["selection"]["stayIds"]}
    offers = [item for item in quote["flights"] + quote["stays"] if item["id"] in selected_ids]

    assert quote["totalKrw"] == sum(line["totalKrw"] for line in offers + quote["transportLinks"])


def test_another_flight_changes_the_total_by_the_difference(quote, user):
    first, second, _ = quote["flights"]

    changed = change_selection(user, quote, flightId=second["id"]).json

    assert changed["totalKrw"] - quote["totalKrw"] == second["totalKrw"] - first["totalKrw"]


def test_two_companions_choices_of_stays_both_survive(quote, user, editor):
    paris, _, rome = (stay["id"] for stay in quote["stays"] if stay["tier"] == "upscale")

    change_selection(user, quote, stayId=paris)
    stay_ids = change_selection(editor, quote, stayId=rome).json["selection"]["stayIds"]

    assert stay_ids == [paris, quote["selection"]["stayIds"][1], rome]


def test_removing_an_excursion_restores_the_swiss_comparison(quote, user):
    added = change_selection(user, quote, addExcursionId="jungfraujoch").json
    removed = change_selection(user, quote, removeExcursionId="jungfraujoch").json

    assert added["swissCompare"] != removed["swissCompare"] == quote["swissCompare"]


def test_unknown_offer_is_refused_by_field(quote, user):
    assert list(change_selection(user, quote, stayId="none").json["fields"]) == ["stayId"]


def test_quote_is_not_readable_through_another_trip(quote, create_user, create_trip):
    stranger = create_user()
    path = f"/trips/{create_trip(stranger)['id']}/quotes/{quote['id']}"

    assert stranger.client.get(path).status_code == 404


def test_history_pages_newest_first(create_quote, grant_pack, user, trip, monkeypatch):
    monkeypatch.setattr(service, "PAGE_SIZE", 2)
    grant_pack(user)
    created_ids = [create_quote(user, trip)["id"] for _ in range(3)]

    first_page = list_quotes(user, trip)
    second_page = list_quotes(user, trip, cursor=first_page["nextCursor"])

    listed_ids = [quote["id"] for quote in first_page["quotes"] + second_page["quotes"]]
    assert (listed_ids, second_page["nextCursor"]) == (created_ids[::-1], None)


def test_quote_stays_readable_after_the_pack_ends(create_quote, grant_pack, user, trip):
    grant_pack(user, ends_at=get_now() + timedelta(days=1))
    quote = create_quote(user, trip)

    with time_machine.travel(get_now() + timedelta(days=2)):
        assert read_quote(user, quote) == quote


def test_quote_outlives_the_companion_who_asked_for_it(create_quote, user, editor, trip):
    create_quote(editor, trip)

    editor.client.delete("/me")

    assert list_statuses(user, trip) == ["ready"]


def test_export_holds_the_quote(quote, user):
    records = user.client.get("/me/export").json["records"]

    assert [record["totalKrw"] for record in records["quotes"]] == [quote["totalKrw"]]
