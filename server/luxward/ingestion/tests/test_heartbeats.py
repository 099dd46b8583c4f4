import pytest

from luxward.ingestion.connections import synchronize_gateway
from tests.helpers import FULL_ON, run_commit_hooks, run_sweep


@pytest.fixture
def interrupt_gateway(clock, gateway):
    def miss_heartbeats():
        clock.jump_to("09:05")
        run_sweep()

    return miss_heartbeats


@pytest.mark.parametrize(
    ("time", "expected_status"), [("09:04:59", "online"), ("09:05", "offline")]
)
def test_gateway_is_offline_after_five_silent_minutes(clock, gateway, time, expected_status):
    clock.jump_to(time)
    run_sweep()

    gateway.row.refresh_from_db()
    assert gateway.row.status == expected_status


def test_only_status_changes_are_published(gateway, events, interrupt_gateway):
    interrupt_gateway()
    gateway.send_heartbeat()
    gateway.send_heartbeat()

    statuses = [payload["status"] for payload in events.list_payloads("gateway:status")]
    assert statuses == ["offline", "online"]


def test_devices_go_offline_with_their_gateway(owner_api, light, interrupt_gateway):
    interrupt_gateway()

    assert owner_api.get_device(light)["state"] == "offline"


@pytest.mark.parametrize("state", ["online", "offline", "pending"])
def test_device_returns_to_its_previous_state(owner_api, gateway, interrupt_gateway, state):
    device = gateway.add_device("light", state=state)
    interrupt_gateway()

    gateway.send_heartbeat()

    assert owner_api.get_device(device)["state"] == state


def test_automation_waits_for_a_returning_gateway_to_report(
    clock, gateway, light, interrupt_gateway
):
    gateway.add_device("pir", last_reading={"occupancy": 1})
    interrupt_gateway()

    gateway.send_heartbeat()
    assert gateway.execute_commands() == []

    clock.advance_by(seconds=3)
    assert gateway.execute_commands() == [FULL_ON]


@pytest.mark.parametrize(("time", "expected_count"), [("09:00:14", 1), ("09:00:15", 0)])
def test_only_unexpired_commands_are_sent_again_on_connect(
    owner_api, clock, gateway, light, events, time, expected_count
):
    owner_api.send_command(light, "on")
    events.clear()
    clock.jump_to(time)

    with run_commit_hooks():
        synchronize_gateway(gateway.row.id)

    assert len(gateway.receive_commands()) == expected_count
