import pytest

from duru.core.database import db
from duru.core.storage import delete_files, get_file_path, save_file


@pytest.fixture
def key(app):
    with app.app_context():
        yield save_file(b"ticket")


def test_saved_file_is_readable_by_its_key(key):
    assert get_file_path(key).read_bytes() == b"ticket"


def test_deletion_takes_effect_on_commit(key):
    delete_files([key])
    db.session.commit()

    assert not get_file_path(key).exists()


def test_rollback_keeps_the_file(key):
    delete_files([key])
    db.session.rollback()

    assert get_file_path(key).exists()


def test_key_cannot_name_another_path():
    with pytest.raises(ValueError, match="32 hexadecimal digits"):
        get_file_path("../settings")
