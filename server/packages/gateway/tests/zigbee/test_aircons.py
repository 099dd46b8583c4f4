import pytest

from luxward_control.devices import DeviceAction
from luxward_gateway.driver import DeviceError
from packages.gateway.tests.zigbee.definitions import (
    FAN,
    SWITCH,
    build_address,
    build_climate,
    build_entry,
)

AIRCON = build_address("aircon")
AIRCON_ENTRY = build_entry("aircon", build_climate(), FAN)


async def test_on_sets_the_mode_the_rounded_setpoint_and_the_fan(zigbee):
    await zigbee.start_bridge(AIRCON_ENTRY)
    state = await zigbee.complete_action(AIRCON, DeviceAction.ON, setpointC=24.3, fanMode="low")
    expected_values = {"system_mode": "cool", "occupied_cooling_setpoint": 24.5, "fan_mode": "low"}
    assert zigbee.list_request_values() == [expected_values]
    assert (state.on, state.setpoint_c, state.fan_mode) == (True, 24.5, "low")


@pytest.mark.parametrize(
    ("setpoints", "mode", "expected_property"),
    [
        (["occupied_heating", "occupied_cooling"], "cool", "occupied_cooling_setpoint"),
        (["occupied_heating", "occupied_cooling"], "heat", "occupied_heating_setpoint"),
        (["current_heating"], "cool", "current_heating_setpoint"),
        (["occupied_heating"], "cool", "occupied_heating_setpoint"),
    ],
)
async def test_setpoint_property_depends_on_the_unit(zigbee, setpoints, mode, expected_property):
    await zigbee.start_bridge(build_entry("aircon", build_climate(setpoints=setpoints)))
    await zigbee.complete_action(AIRCON, DeviceAction.ON, setpointC=22, airconMode=mode)
    assert zigbee.list_request_values() == [{"system_mode": mode, expected_property: 22}]


async def test_mode_of_a_stopped_unit_is_deferred_until_it_starts(zigbee):
    await zigbee.start_bridge(AIRCON_ENTRY)
    await zigbee.send_report("aircon", system_mode="off")
    await zigbee.complete_action(AIRCON, DeviceAction.SETPOINT, setpointC=22, airconMode="fan")
    await zigbee.complete_action(AIRCON, DeviceAction.ON)
    expected_values = [{"occupied_cooling_setpoint": 22}, {"system_mode": "fan_only"}]
    assert zigbee.list_request_values() == expected_values


@pytest.mark.parametrize("value", [{"setpointC": 29}, {"airconMode": "dry"}, {"fanMode": "high"}])
async def test_value_that_the_unit_lacks_is_not_sent(zigbee, value):
    await zigbee.start_bridge(AIRCON_ENTRY)
    task = await zigbee.start_action(AIRCON, DeviceAction.ON, **value)
    assert isinstance(task.exception(), DeviceError)
    assert zigbee.client.requests == []


async def test_unit_without_mode_off_stops_through_its_power_switch(zigbee):
    await zigbee.start_bridge(build_entry("aircon", build_climate(modes=["cool"]), SWITCH))
    state = await zigbee.complete_action(AIRCON, DeviceAction.OFF)
    assert (zigbee.list_request_values(), state.on) == ([{"state": "OFF"}], False)


async def test_unit_without_mode_off_or_a_power_switch_refuses_off(zigbee):
    await zigbee.start_bridge(build_entry("aircon", build_climate(modes=["cool"])))
    task = await zigbee.start_action(AIRCON, DeviceAction.OFF)
    assert isinstance(task.exception(), DeviceError)


async def test_change_on_the_unit_has_source_manual(zigbee):
    await zigbee.start_bridge(AIRCON_ENTRY)
    await zigbee.configure_devices(AIRCON)
    await zigbee.complete_refresh("aircon", system_mode="cool", occupied_cooling_setpoint=24)
    await zigbee.send_report("aircon", system_mode="cool", occupied_cooling_setpoint=19)
    assert [(state.setpoint_c, state.source) for state in zigbee.list_states()] == [(19, "manual")]
