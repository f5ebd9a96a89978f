import pytest
import yaml

from duru.catalog import repository
from duru.catalog.files import read_catalog
from duru.catalog.service import find_places, get_catalog, load_catalog
from duru.catalog.yaml_files import CatalogError
from duru.core.database import db
from tests.fixtures.small_catalog import build_airport, build_city, build_connection

MUSEUM = {
    "id": "museum",
    "name": "Museum",
    "nameKo": "박물관",
    "kind": "museum",
    "lat": 48,
    "lng": 2,
    "visitMinutes": 60,
}


def write_file(directory, name, content):
    path = directory / name
    path.parent.mkdir(parents=True, exist_ok=True)
    text = content if isinstance(content, str) else yaml.safe_dump(content, sort_keys=False)
    path.write_text(text, "utf-8")


def list_problems(directory):
    with pytest.raises(CatalogError) as raised:
        read_catalog(directory)
    return raised.value.problems


@pytest.fixture
def directory(tmp_path):
    """A valid data directory with cities `a` and `b`."""
    write_file(tmp_path, "cities/fr/a.yaml", build_city("a", places=[MUSEUM]))
    write_file(tmp_path, "cities/fr/b.yaml", build_city("b", lat=49))
    write_file(tmp_path, "connections/fr.yaml", [build_connection({"a": 0, "b": 60})])
    write_file(tmp_path, "operators/fr.yaml", [{"id": "rail", "name": "Rail"}])
    write_file(tmp_path, "airports.yaml", [build_airport("AAA", "a")])
    return tmp_path


@pytest.fixture
def loaded_directory(app, directory):
    """`directory`, loaded in place of the bundled catalog in a transaction that is rolled back."""
    with app.app_context():
        repository.replace_catalog(read_catalog(directory))
        get_catalog.cache_clear()
        yield directory
        db.session.rollback()
    get_catalog.cache_clear()


def test_bad_value_names_its_file_line_and_field(directory):
    write_file(directory, "cities/fr/b.yaml", build_city("b", lat=123))

    assert list_problems(directory) == [
        "cities/fr/b.yaml:7: lat: Input should be less than or equal to 81"
    ]


def test_every_bad_file_is_reported(directory):
    write_file(directory, "cities/fr/a.yaml", build_city("a", timezone="Paris"))
    write_file(directory, "cities/fr/b.yaml", build_city("b", rank=0))

    assert len(list_problems(directory)) == 2


def test_syntax_error_names_its_line(directory):
    write_file(directory, "operators/fr.yaml", "- id: rail\n  name: a: b\n")

    assert list_problems(directory)[0].startswith("operators/fr.yaml:2:")


def test_duplicate_key_is_refused(directory):
    write_file(directory, "operators/fr.yaml", "- id: rail\n  name: A\n  name: B\n")

    assert list_problems(directory) == ["operators/fr.yaml:3: name: duplicate key"]


def test_duplicate_id_names_both_files(directory):
    write_file(directory, "cities/it/a.yaml", build_city("a"))

    assert list_problems(directory) == ["cities/it/a.yaml:1: id: 'a' is also in cities/fr/a.yaml"]


def test_unknown_reference_is_refused(directory):
    write_file(directory, "airports.yaml", [build_airport("AAA", "atlantis")])

    assert list_problems(directory) == ["airports.yaml:4: cityId: unknown id 'atlantis'"]


def test_implausible_speed_is_refused(directory):
    write_file(directory, "connections/fr.yaml", [build_connection({"a": 0, "b": 6})])

    assert "averages 1112 km/h" in list_problems(directory)[0]


def test_unreachable_city_is_refused(directory):
    write_file(directory, "cities/fr/c.yaml", build_city("c"))

    assert list_problems(directory) == [
        "cities/fr/c.yaml:1: id: no connection joins 'c' to the rest of the network"
    ]


def test_catalog_without_an_all_year_flight_is_refused(directory):
    write_file(directory, "airports.yaml", [build_airport("AAA", "a", months=[7])])

    assert "runs all year" in list_problems(directory)[0]


def test_country_code_of_norway_stays_text(directory):
    path = directory / "cities/fr/b.yaml"
    path.write_text(path.read_text().replace("country: FR", "country: NO"))

    assert read_catalog(directory).cities["b"].country == "NO"


def test_command_reports_a_bad_file_and_changes_nothing(app, catalog, directory):
    write_file(directory, "cities/fr/b.yaml", build_city("b", lat=123))

    result = app.test_cli_runner().invoke(args=["catalog", "load", "--directory", str(directory)])

    assert (result.exit_code, "cities/fr/b.yaml:7" in result.output) == (1, True)
    with app.app_context():
        assert repository.find_digest() == catalog.digest


def test_loading_the_same_files_again_changes_nothing(loaded_directory):
    assert load_catalog(loaded_directory) is False


def test_changed_file_is_served_after_loading(loaded_directory):
    write_file(loaded_directory, "cities/fr/b.yaml", build_city("b", lat=49, name="Renamed"))

    load_catalog(loaded_directory)

    assert get_catalog().cities["b"].name == "Renamed"


def test_removed_place_leaves_the_guide_and_stays_readable(loaded_directory):
    write_file(loaded_directory, "cities/fr/a.yaml", build_city("a"))

    load_catalog(loaded_directory)

    assert get_catalog().places == {}
    assert find_places(["a.museum"])["a.museum"].name == "Museum"


def test_removing_a_loaded_city_is_refused(loaded_directory):
    (loaded_directory / "cities/fr/b.yaml").unlink()
    (loaded_directory / "connections/fr.yaml").unlink()

    with pytest.raises(CatalogError, match="'b' is missing"):
        load_catalog(loaded_directory)
