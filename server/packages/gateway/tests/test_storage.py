import stat
from contextlib import closing
from uuid import uuid4

import pytest

from luxward_control.messages import CommandAck, CommandMessage, GatewayEvent
from luxward_gateway.storage import GatewayStorage

EVENT_TIME = "2027-03-01T12:00:00Z"
MOTION = {"type": "pir", "reading": {"kind": "occupancy", "value": 1}}
INTRUSION = MOTION | {"zone_mode": {"mode": "antitheft", "selected_at": EVENT_TIME}}
FORCED_OPENING = {"type": "door", "access": {"result": "forced", "method": "manual"}}
MEASUREMENT = {"type": "lux", "reading": {"kind": "lux", "value": 300}}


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


@pytest.mark.parametrize(
    ("max_event_count", "expected_sequences"), [(4, [1, 2, 3, 5]), (2, [1, 2]), (1, [2])]
)
def test_full_buffer_drops_the_oldest_event_of_the_lowest_priority(
    tmp_path, max_event_count, expected_sequences
):
    path = tmp_path / "gateway.sqlite3"
    contents = [INTRUSION, FORCED_OPENING, MOTION, MEASUREMENT, MEASUREMENT]

    for sequence, content in enumerate(contents, start=1):
        event = GatewayEvent(serial="DEVICE1", sequence=sequence, at=EVENT_TIME, **content)
        with closing(GatewayStorage(path, max_event_count=max_event_count)) as storage:
            storage.append_events([event])
            stored_events = storage.list_events(limit=10)

    assert [event.sequence for event in stored_events] == expected_sequences
