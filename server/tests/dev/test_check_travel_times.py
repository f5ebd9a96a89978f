import pytest

from dev.check_travel_times import Comparison, compare_train_times, compute_error_percentiles
from duru.catalog.files import read_catalog


@pytest.fixture(scope="module")
def bundled_catalog():
    return read_catalog()


@pytest.fixture
def compare_row(bundled_catalog, tmp_path):
    def compare_row(row):
        csv_path = tmp_path / "travel_times.csv"
        header = "origin,destination,mode,duration_minutes,source"
        csv_path.write_text(f"{header}\n{row}\n", encoding="utf-8")
        return list(compare_train_times(bundled_catalog, csv_path))

    return compare_row


def test_names_match_without_diacritics(compare_row):
    [comparison] = compare_row("Krakow,Wien,train,335,timetable")

    assert (comparison.from_city_id, comparison.to_city_id) == ("krakow", "vienna")


def test_row_with_unknown_city_is_skipped(compare_row):
    assert compare_row("Paris,Seoul,train,100,timetable") == []


def test_night_train_row_is_skipped(compare_row):
    assert compare_row("Vienna,Rome,night_train,840,timetable") == []


def test_pair_with_a_flight_is_compared_by_ground(compare_row):
    [comparison] = compare_row("Paris,Barcelona,train,408,timetable")

    assert comparison.scheduled_minutes > 360


def test_errors_of_opposite_sign_do_not_cancel():
    comparisons = [Comparison("paris", "lyon", "timetable", 100, minutes) for minutes in (90, 110)]

    assert compute_error_percentiles(comparisons) == pytest.approx((0.1, 0.1))
