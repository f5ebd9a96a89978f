import pytest
import yaml

from duru.catalog.files import read_catalog
from duru.catalog.yaml_files import CatalogError
from tests.fixtures.small_catalog import build_airport, build_city
from tests.fixtures.small_transit import build_line, build_transit

STATIONS = {"A": (0, 0), "B": (2, 0)}
LINE = build_line("1", "AB")


@pytest.fixture
def find_problem(tmp_path):
    """Returns the only problem of a catalog with city `a` and the given transit file."""

    def find_problem(transit):
        contents = {
            "cities/fr/a.yaml": build_city("a"),
            "airports.yaml": [build_airport("AAA", "a")],
            "transit/a.yaml": transit,
        }
        for name, content in contents.items():
            (tmp_path / name).parent.mkdir(parents=True, exist_ok=True)
            (tmp_path / name).write_text(yaml.safe_dump(content, sort_keys=False), "utf-8")
        with pytest.raises(CatalogError) as raised:
            read_catalog(tmp_path)
        (problem,) = raised.value.problems
        return problem

    return find_problem


def test_unknown_stop_names_its_file_and_line(find_problem):
    problem = find_problem(build_transit([build_line("1", "ABX")], STATIONS))

    assert problem == "transit/a.yaml:18: stops.2: unknown station 'X'"


def test_unknown_city_is_refused(find_problem):
    assert "unknown id 'b'" in find_problem(build_transit([LINE], STATIONS, cityId="b"))


def test_unknown_airport_station_is_refused(find_problem):
    transit = build_transit([LINE], STATIONS, airports={"Airport": "X"})

    assert "airports.Airport: unknown station 'X'" in find_problem(transit)


def test_station_without_a_line_is_refused(find_problem):
    assert "no line stops here" in find_problem(build_transit([LINE], STATIONS | {"C": (1, 1)}))


def test_station_far_from_the_city_is_refused(find_problem):
    transit = build_transit([LINE], {"A": (59, 0), "B": (61, 0)})

    assert "stations.B: 61 km from a" in find_problem(transit)


def test_main_station_far_from_the_city_is_refused(find_problem):
    transit = build_transit([LINE], STATIONS, mainStation={"name": "Main", "lat": 49, "lng": 2})

    assert "mainStation: 111 km from a" in find_problem(transit)


def test_implausible_speed_is_refused(find_problem):
    transit = build_transit([build_line("1", "AB", rideMinutes=1)], STATIONS)

    assert "A to B averages 120 km/h" in find_problem(transit)


def test_implausible_distance_between_stops_is_refused(find_problem):
    transit = build_transit([LINE], {"A": (0, 0), "B": (20, 0)})

    assert "A to B is 20.0 km" in find_problem(transit)
