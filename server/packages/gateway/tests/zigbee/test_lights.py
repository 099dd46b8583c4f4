import pytest

from luxward_control.devices import DeviceAction
from luxward_gateway.driver import DeviceError, DeviceOfflineError
from packages.gateway.tests.zigbee.definitions import (
    IEEE_ADDRESS,
    SWITCH,
    build_address,
    build_entry,
    build_expose,
    build_light,
)

LIGHT = build_address("light")
BLINK = build_expose("effect", "enum", values=["blink"])
LIGHT_ENTRY = build_entry("light", build_light(), BLINK)
ANNOUNCEMENT = {"type": "device_announce", "data": {"ieee_address": IEEE_ADDRESS}}


@pytest.fixture(autouse=True)
async def configured_light(zigbee):
    await zigbee.start_bridge(LIGHT_ENTRY)
    await zigbee.configure_devices(LIGHT)
    await zigbee.complete_refresh("light", state="OFF", brightness=254)


@pytest.mark.parametrize(
    ("level", "expected_values", "expected_state"),
    [
        (40, {"state": "ON", "brightness": 102}, (True, 40)),
        (1, {"state": "ON", "brightness": 3}, (True, 1)),
        (0, {"state": "OFF"}, (False, 100)),
    ],
)
async def test_dim_sends_one_request(zigbee, level, expected_values, expected_state):
    state = await zigbee.complete_action(LIGHT, DeviceAction.DIM, level=level)
    assert zigbee.client.requests == [(f"{IEEE_ADDRESS}/request/set", expected_values)]
    assert (state.on, state.level) == expected_state


async def test_request_is_not_retained(zigbee):
    await zigbee.complete_action(LIGHT, DeviceAction.ON)
    assert set(zigbee.client.retain_flags) == {False}


async def test_dimmer_channel_uses_its_own_properties(zigbee):
    await zigbee.start_bridge(build_entry("light", build_light("l1"), build_light("l2")))
    await zigbee.complete_action(build_address("light", "l2"), DeviceAction.DIM, level=30)
    assert zigbee.list_request_values() == [{"state_l2": "ON", "brightness_l2": 76}]


async def test_dimming_a_relay_switches_it_on(zigbee):
    await zigbee.start_bridge(build_entry("light", SWITCH))
    state = await zigbee.complete_action(LIGHT, DeviceAction.DIM, level=30)
    assert (zigbee.list_request_values(), state.level) == ([{"state": "ON"}], 100)


async def test_command_without_its_own_response_times_out(zigbee):
    task = await zigbee.start_action(LIGHT, DeviceAction.ON)
    await zigbee.send_report("light", state="ON")
    await zigbee.send_message("light/response/set", {"status": "ok", "transaction": "other"})
    await zigbee.advance_time(25)
    assert isinstance(task.exception(), DeviceOfflineError)


@pytest.mark.parametrize(
    ("error", "expected_code"),
    [
        ('on({"timeout":10000}) failed (Timeout after 10000ms)', "device_offline"),
        ('on({"timeout":10000}) failed (Status UNSUPPORTED_CLUSTER)', "device_error"),
    ],
)
async def test_error_response_fails_the_command(zigbee, error, expected_code):
    task = await zigbee.start_action(LIGHT, DeviceAction.ON)
    await zigbee.send_response(error)
    assert task.exception().code == expected_code


async def test_partial_success_fails_and_reports_the_applied_part(zigbee):
    task = await zigbee.start_action(LIGHT, DeviceAction.DIM, level=40)
    await zigbee.send_report("light", state="ON")
    await zigbee.send_response("Failed to set 'brightness'")
    (state,) = zigbee.list_states()
    assert isinstance(task.exception(), DeviceError)
    assert (state.on, state.level, state.source) == (True, 100, "command")


async def test_broker_disconnect_fails_a_running_command(zigbee):
    task = await zigbee.start_action(LIGHT, DeviceAction.ON)
    await zigbee.disconnect_broker()
    assert isinstance(task.exception(), DeviceOfflineError)


async def test_version_without_response_topics_gets_no_command(zigbee):
    await zigbee.start_bridge(LIGHT_ENTRY, version="2.9.1")
    task = await zigbee.start_action(LIGHT, DeviceAction.ON)
    assert "2.9.1" in str(task.exception())
    assert zigbee.client.requests == []


async def test_old_state_before_the_commanded_state_is_not_reported(zigbee):
    task = await zigbee.start_action(LIGHT, DeviceAction.ON)
    await zigbee.send_report("light", state="OFF", last_seen=1)
    await zigbee.send_report("light", state="ON", last_seen=1)
    await zigbee.send_response()
    assert (task.result().on, zigbee.events) == (True, [])


async def test_echo_after_a_command_has_source_command(zigbee):
    await zigbee.complete_action(LIGHT, DeviceAction.DIM, level=40)
    await zigbee.send_report("light", state="ON", brightness=110)
    assert [state.source for state in zigbee.list_states()] == ["command"]


async def test_result_after_the_timeout_has_source_command(zigbee):
    task = await zigbee.start_action(LIGHT, DeviceAction.ON)
    await zigbee.advance_time(40)
    await zigbee.send_report("light", state="ON")
    await zigbee.send_response()
    assert isinstance(task.exception(), DeviceOfflineError)
    assert [state.source for state in zigbee.list_states()] == ["command"]


async def test_wall_switch_just_after_a_command_has_source_manual(zigbee):
    await zigbee.complete_action(LIGHT, DeviceAction.ON)
    await zigbee.send_report("light", state="ON")
    await zigbee.send_report("light", state="OFF")
    assert [(state.on, state.source) for state in zigbee.list_states()] == [(False, "manual")]


async def test_state_is_read_after_a_power_cut(zigbee):
    await zigbee.send_message("bridge/event", ANNOUNCEMENT)
    await zigbee.advance_time(2)
    assert zigbee.list_request_values() == [{"state": "", "brightness": ""}]


async def test_state_after_a_power_cut_has_source_rejoin(zigbee):
    await zigbee.send_message("bridge/event", ANNOUNCEMENT)
    await zigbee.advance_time(2)
    await zigbee.send_report("light", state="ON")
    state = zigbee.list_states()[-1]
    assert (state.on, state.source) == (True, "rejoin")


async def test_group_state_of_an_offline_light_is_not_manual(zigbee):
    await zigbee.send_message("light/availability", {"state": "offline"})
    await zigbee.send_report("light", state="ON")
    state = zigbee.list_states()[-1]
    assert (state.online, state.source) == (False, "rejoin")


async def test_identify_sends_the_blink_effect(zigbee):
    await zigbee.start_task(zigbee.driver.identify_device(LIGHT))
    await zigbee.send_response()
    assert (zigbee.list_request_values(), zigbee.events) == ([{"effect": "blink"}], [])
