import pytest


@pytest.fixture
def page_path(user, trip):
    token = user.client.post(f"/trips/{trip['id']}/share").json["token"]
    return f"/share/{token}"


def test_guest_reads_the_route_and_the_days(
    client, user, trip, page_path, create_day_item, retired_place
):
    create_day_item(user, trip, placeId=retired_place.id, startTime="09:30", dayOffset=1)

    page = client.get(page_path).text

    for expected in (trip["title"], "Interlaken", "Day 2", "09:30", retired_place.name):
        assert expected in page


def test_page_links_to_the_app(client, page_path):
    assert f'href="duru:/{page_path}"' in client.get(page_path).text


def test_page_follows_the_browser_language(client, page_path):
    page = client.get(page_path, headers={"Accept-Language": "ko-KR,ko;q=0.9,en;q=0.8"}).text

    assert "인터라켄" in page


def test_language_parameter_overrides_the_browser(client, page_path):
    page = client.get(f"{page_path}?lang=en", headers={"Accept-Language": "ko"}).text

    assert '<html lang="en">' in page


def test_users_text_stays_text(client, create_user, create_trip, create_day_item):
    markup = '"><script>{{ 7 * 7 }}{name}</script>'
    owner = create_user(display_name=markup)
    trip = create_trip(owner, title=markup)
    create_day_item(owner, trip, note=markup, ownPlace={"name": markup, "lat": 48, "lng": 2})
    token = owner.client.put(f"/trips/{trip['id']}/share", json={"showsNotes": True}).json["token"]

    page = client.get(f"/share/{token}").text

    assert "<script>" not in page
    assert page.count("&lt;script&gt;{{ 7 * 7 }}{name}") == 6


@pytest.mark.parametrize("own_place", [None, {"name": "Our flat", "lat": 48, "lng": 2}])
def test_notes_are_hidden_by_default(client, user, trip, page_path, create_day_item, own_place):
    create_day_item(user, trip, note="Door code 4821", ownPlace=own_place)

    assert "Door code" not in client.get(page_path).text


def test_owner_can_show_the_notes(client, user, trip, page_path, create_day_item):
    create_day_item(user, trip, note="Dinner with Sumin")

    user.client.put(f"/trips/{trip['id']}/share", json={"showsNotes": True})

    assert "Dinner with Sumin" in client.get(page_path).text


def test_unscheduled_items_are_listed(client, user, trip, page_path, create_day_item):
    create_day_item(user, trip, dayOffset=9, ownPlace={"name": "Versailles", "lat": 48, "lng": 2})

    assert "Versailles" in client.get(page_path).text.partition("Unscheduled")[2]


def test_page_is_not_indexed_and_sends_no_referrer(client, page_path):
    headers = client.get(page_path).headers

    assert (headers["X-Robots-Tag"], headers["Referrer-Policy"]) == ("noindex", "no-referrer")


def test_reset_link_shows_a_page_without_the_trip(client, user, trip, page_path):
    user.client.delete(f"/trips/{trip['id']}/share")

    response = client.get(page_path)

    assert (response.status_code, response.mimetype) == (404, "text/html")
    assert trip["title"] not in response.text
