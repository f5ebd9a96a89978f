from pathlib import Path

from hypothesis import settings

# Every module under fixtures/ provides its fixtures to all tests.
pytest_plugins = [
    f"tests.fixtures.{path.stem}"
    for path in sorted(Path(__file__).parent.glob("fixtures/[!_]*.py"))
]

settings.register_profile("deterministic", derandomize=True, deadline=None)
settings.load_profile("deterministic")
