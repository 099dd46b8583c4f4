import stat
from contextlib import closing
from uuid import uuid4

import pytest

from luxward_control.messages import CommandAck, CommandMessage
from luxward_gateway.storage import GatewayStorage


@pytest.fixture
def storage(tmp_path):
    with closing(GatewayStorage(tmp_path / "gateway.sqlite3")) as storage:
        yield storage


def save_result(storage, expires_at):
    command = CommandMessage(
        id=uuid4(), serial="LIGHT1", type="light", action="on", expires_at=expires_at
    )
    storage.save_command_result(command, CommandAck(id=command.id, status="done"))
    return command.id


def test_only_the_owner_can_read_the_database_and_its_journal(storage, tmp_path):
    assert {stat.S_IMODE(path.stat().st_mode) for path in tmp_path.iterdir()} == {0o600}


def test_reopened_file_keeps_its_secret(storage, tmp_path):
    with closing(GatewayStorage(tmp_path / "gateway.sqlite3")) as reopened:
        assert reopened.secret == storage.secret


def test_new_file_has_a_new_serial(storage, tmp_path):
    with closing(GatewayStorage(tmp_path / "other.sqlite3")) as other:
        assert other.serial != storage.serial


def test_deletes_a_command_result_a_day_after_its_expiry(storage):
    old_id = save_result(storage, "2027-03-01T11:00:00Z")
    recent_id = save_result(storage, "2027-03-01T13:00:00Z")

    save_result(storage, "2027-03-02T12:00:00Z")

    assert storage.get_command_result(old_id) is None
    assert storage.get_command_result(recent_id).status == "done"
