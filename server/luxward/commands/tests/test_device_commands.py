from uuid import uuid4

import pytest

from luxward.commands.models import Command
from luxward.core.rooms import get_site_room
from tests.helpers import get_error, run_sweep


def test_command_is_queued_until_the_gateway_acknowledges_it(owner_api, light):
    assert owner_api.send_command(light, "on").json()["status"] == "queued"


@pytest.mark.parametrize("status", ["sent", "done", "failed"])
def test_acknowledgement_sets_the_status(owner_api, gateway, light, status):
    command = owner_api.send_command(light, "on").json()

    gateway.send_acks([command], status)

    assert owner_api.get_command(command)["status"] == status


def test_final_status_does_not_change(owner_api, gateway, light):
    command = owner_api.send_command(light, "on").json()
    gateway.send_acks([command], "done")

    gateway.send_acks([command], "sent")

    assert owner_api.get_command(command)["status"] == "done"


def test_device_state_is_unchanged_before_the_acknowledgement(owner_api, light):
    owner_api.send_command(light, "dim", level=40)

    assert owner_api.get_device(light)["lastReading"] == {"on": False, "level": 100}


def test_acknowledgement_without_state_applies_the_requested_state(owner_api, gateway, light):
    owner_api.send_command(light, "dim", level=40)

    gateway.execute_commands()

    assert owner_api.get_device(light)["lastReading"] == {"on": True, "level": 40}


def test_state_in_the_acknowledgement_replaces_the_requested_state(owner_api, gateway, light):
    command = owner_api.send_command(light, "dim", level=40).json()

    gateway.send_acks([command], state={"online": True, "on": True, "level": 41})

    assert owner_api.get_device(light)["lastReading"]["level"] == 41


def test_new_state_is_published_before_the_settled_command(owner_api, gateway, light, events):
    command = owner_api.send_command(light, "on").json()
    events.clear()

    gateway.send_acks([command])

    names = [event.name for event in events if get_site_room(light.site_id) in event.rooms]
    assert names == ["zone:update", "device:state", "command:update"]


@pytest.mark.parametrize(("seconds", "expected_status"), [(14.9, "queued"), (15, "expired")])
def test_command_expires_after_15_seconds(owner_api, clock, light, seconds, expected_status):
    command = owner_api.send_command(light, "on").json()

    clock.advance_by(seconds=seconds)

    assert owner_api.get_command(command)["status"] == expected_status


def test_acknowledgement_at_17_seconds_updates_only_the_device(owner_api, clock, gateway, light):
    command = owner_api.send_command(light, "on").json()
    clock.jump_to("09:00:17")

    gateway.send_acks([command])
    run_sweep()

    assert owner_api.get_command(command)["status"] == "expired"
    assert owner_api.get_device(light)["lastReading"]["on"] is True


def test_acknowledgements_in_reverse_order_leave_the_newest_state(owner_api, clock, gateway, light):
    dim_command = owner_api.send_command(light, "dim", level=60).json()
    clock.advance_by(seconds=1)
    off_command = owner_api.send_command(light, "off").json()

    gateway.send_acks([off_command, dim_command])

    assert owner_api.get_device(light)["lastReading"]["on"] is False


def test_offline_gateway_fails_the_command_at_once(owner_api, clock, light):
    clock.jump_to("09:05")
    run_sweep()

    command = owner_api.send_command(light, "on").json()

    assert (command["status"], command["error"]) == ("failed", "gateway_offline")


def test_command_for_an_offline_device_is_not_delivered(owner_api, gateway, light):
    gateway.send_state(light, online=False)

    command = owner_api.send_command(light, "on").json()

    assert (command["error"], gateway.receive_commands()) == ("device_offline", [])


def test_repeated_request_creates_one_command(owner_api, light, events):
    body = {"id": uuid4(), "deviceId": light.id, "action": "on"}

    responses = [owner_api.post("/commands", body).json() for _ in range(2)]

    assert responses[0] == responses[1]
    assert Command.objects.count() == len(events.list_payloads("command")) == 1


def test_id_of_a_different_command_is_a_conflict(owner_api, light):
    command = owner_api.send_command(light, "on").json()

    body = {"id": command["id"], "deviceId": light.id, "action": "off"}

    assert get_error(owner_api.post("/commands", body)) == (409, "command_id_conflict", None)


@pytest.mark.parametrize(
    ("value", "expected_code"),
    [({}, "required"), ({"level": 101}, "max_value"), ({"level": -1}, "min_value")],
)
def test_dim_needs_a_level_in_range(owner_api, light, value, expected_code):
    response = owner_api.send_command(light, "dim", **value)

    assert get_error(response) == (400, expected_code, "value.level")


def test_sensor_accepts_no_command(owner_api, pir):
    assert get_error(owner_api.send_command(pir, "on")) == (400, "unsupported_action", "action")


def test_command_without_a_target_is_refused(owner_api):
    assert owner_api.post("/commands", {"id": uuid4(), "action": "on"}).status_code == 400


def test_repeated_acknowledgement_does_not_replace_a_newer_report(owner_api, gateway, light):
    command = owner_api.send_command(light, "on").json()
    gateway.send_acks([command])
    gateway.send_state(light, on=False, source="manual")

    gateway.send_acks([command])

    assert owner_api.get_device(light)["lastReading"]["on"] is False
