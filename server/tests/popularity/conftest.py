import pytest

from duru.popularity.service import get_popularity

HEADER = "trip_id,auth_id,stop_order,city,nights"


@pytest.fixture(autouse=True)
def clear_popularity_cache():
    yield
    get_popularity.cache_clear()


@pytest.fixture
def import_lines(app, tmp_path):
    """`import_lines("1,a,1,paris,3")` runs `flask history import` and returns its result."""

    def run_import(*lines, header=HEADER, encoding="utf-8", options=()):
        path = tmp_path / "history.csv"
        path.write_text("\n".join([header, *lines]), encoding)
        return app.test_cli_runner().invoke(args=["history", "import", str(path), *options])

    return run_import


@pytest.fixture
def import_trips(import_lines):
    """`import_trips(20, {"paris": 3, "rome": 2})` imports that route from 20 accounts."""

    def run_import(trip_count, nights_by_city, auth_id=None):
        prefix = "-".join(nights_by_city)
        result = import_lines(
            *(
                f"{prefix}{number},{auth_id or f'{prefix}{number}'},{order},{city_id},{nights}"
                for number in range(trip_count)
                for order, (city_id, nights) in enumerate(nights_by_city.items())
            )
        )
        assert result.exit_code == 0, result.output

    return run_import
