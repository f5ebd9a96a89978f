import pytest
from sqlalchemy import Column, ForeignKey, Table, Text

from duru.accounts.models import UserRow
from duru.accounts.repository import list_session_ids
from duru.core.database import db
from duru.core.storage import (
    STORAGE_KEY_INFO,
    delete_dependent_files,
    delete_files,
    get_file_path,
    save_file,
)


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


def test_deleting_a_row_removes_only_the_files_that_cascade_from_it(app, create_user):
    deleted_user, other_user = create_user(), create_user()
    attachments = Table(
        "test_attachments",
        db.metadata,
        Column("session_id", ForeignKey("sessions.id", ondelete="CASCADE")),
        Column("storage_key", Text, info=STORAGE_KEY_INFO),
    )
    with app.app_context():
        attachments.create(db.engine)
        try:
            keys = [save_file(b"deleted"), save_file(b"kept")]
            for user, key in zip([deleted_user, other_user], keys, strict=True):
                values = {"session_id": list_session_ids(user.id)[0], "storage_key": key}
                db.session.execute(attachments.insert().values(values))
            delete_dependent_files(UserRow, UserRow.id == deleted_user.id)
            db.session.commit()

            assert [get_file_path(key).exists() for key in keys] == [False, True]
        finally:
            db.session.rollback()
            attachments.drop(db.engine)
            db.metadata.remove(attachments)
