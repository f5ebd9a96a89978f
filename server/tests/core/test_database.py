import pytest

from duru.core.database import db, run_after_commit


@pytest.fixture
def calls(app):
    calls = []
    with app.app_context():
        run_after_commit(lambda: calls.append("called"))
        yield calls


def test_callback_runs_on_commit(calls):
    db.session.commit()

    assert calls == ["called"]


def test_callback_is_discarded_on_rollback(calls):
    db.session.rollback()
    db.session.commit()

    assert calls == []


def test_callback_does_not_run_when_a_savepoint_is_released(calls):
    db.session.begin_nested().commit()

    assert calls == []


def test_callback_survives_a_savepoint_rollback(calls):
    db.session.begin_nested().rollback()
    db.session.commit()

    assert calls == ["called"]
