import pytest
from sqlalchemy import select

from duru.core.database import db
from duru.popularity.city_names import find_city_ids
from duru.popularity.models import PastTripRow
from tests.fixtures.small_catalog import build_catalog, build_city, build_connection


def list_past_trips(app):
    query = select(PastTripRow.id, PastTripRow.city_ids, PastTripRow.nights).order_by("id")
    with app.app_context():
        return [tuple(row) for row in db.session.execute(query)]


def test_stops_are_ordered_by_stop_order_and_not_by_line(app, import_lines):
    import_lines("1,a,10,rome,2", "2,a,1,nice,1", "1,a,9,paris,3")

    assert list_past_trips(app) == [("1", ["paris", "rome"], [3, 2]), ("2", ["nice"], [1])]


def test_repeated_import_replaces_the_trip(app, import_lines):
    import_lines("1,a,1,paris,3", "1,a,2,rome,2")

    import_lines("1,a,1,paris,4")

    assert list_past_trips(app) == [("1", ["paris"], [4])]


def test_korean_export_in_cp949_is_read(app, import_lines):
    header = "여행번호;회원번호;순서;도시;숙박일수"

    import_lines("1;a;1;파리;3", header=header, encoding="cp949", options=["--encoding", "cp949"])

    assert list_past_trips(app) == [("1", ["paris"], [3])]


@pytest.mark.parametrize(
    ("bad_line", "expected_cause"),
    [
        ("2,a,2,Atlantis,1", "city 'Atlantis' is not in the catalog"),
        ("2,a,2,rome,-1", "nights is '-1'"),
        ("2,a,2,rome,1.5", "nights is '1.5'"),
        ("2,,2,rome,1", "auth_id is empty"),
        ("2,a,1,rome,1", "trip '2' has the same stop_order on line 2"),
        ("2,b,2,rome,1", "trip '2' has a different auth_id on line 2"),
    ],
)
def test_bad_row_names_its_line_and_changes_nothing(app, import_lines, bad_line, expected_cause):
    import_lines("2,a,1,nice,3")

    result = import_lines("2,a,1,paris,3", bad_line)

    assert f"Line 3: {expected_cause}" in result.output
    assert list_past_trips(app) == [("2", ["nice"], [3])]


@pytest.mark.parametrize("name", ["Český Krumlov", "CESKY KRUMLOV", "체스키 크룸로프"])
def test_city_name_matches_whatever_its_case_accents_and_spaces(catalog, name):
    assert find_city_ids(catalog, name) == ["cesky-krumlov"]


def test_shared_name_matches_both_cities():
    cities = [build_city("a", name="Baden"), build_city("b", name="Baden")]
    catalog = build_catalog([build_connection({"a": 0, "b": 60})], cities)

    assert find_city_ids(catalog, "Baden") == ["a", "b"]


def test_account_deletion_removes_its_imported_trips(app, create_user, import_lines):
    import_lines("1,a,1,paris,3", "2,b,1,rome,2")

    create_user(auth_id="a").client.delete("/me")

    assert list_past_trips(app) == [("2", ["rome"], [2])]
