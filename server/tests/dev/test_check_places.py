from types import SimpleNamespace

import pytest

from dev.check_places import ReferenceIndex, ReferenceRow, compare_place, split_words

CITY = SimpleNamespace(name="Paris", local_name="Paris", name_ko="파리")
PLACE = SimpleNamespace(
    name="Panthéon Paris", name_ko="팡테옹", local_name=None, lat=48.846, lng=2.346
)
DEGREES_PER_KM = 1 / 111.2


@pytest.mark.parametrize(
    ("row_name", "distance_km", "expected_verdict"),
    [
        ("Le Pantheon", 0.15, "sameName"),
        ("팡테옹", 0.15, "sameName"),
        ("Пантеон", 0, "samePoint"),
        ("Panthéon de Paris", 0.5, "near"),
        ("Panthéon de Paris", 3, "mismatch"),
        ("Panthéon de Paris", 20, "unlisted"),
        ("Café de Paris", 0.05, "unlisted"),
    ],
)
def test_verdict_follows_name_and_distance(row_name, distance_km, expected_verdict):
    lat = PLACE.lat + distance_km * DEGREES_PER_KM
    index = ReferenceIndex([ReferenceRow(row_name, split_words(row_name), lat, PLACE.lng)])

    assert compare_place(PLACE, CITY, index).verdict == expected_verdict
