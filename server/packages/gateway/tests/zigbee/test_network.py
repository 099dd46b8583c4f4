import pytest

from luxward_control.devices import DeviceAction
from luxward_gateway.driver import DeviceError
from packages.gateway.tests.zigbee.definitions import (
    BATTERY,
    CONTACT,
    ENERGY,
    SWITCH,
    TEMPERATURE,
    build_address,
    build_entry,
    build_expose,
    build_light,
)

LIGHT = build_address("light")
LIGHT_ENTRY = build_entry("light", build_light())
SENSOR_ENTRY = build_entry("floor 1/sensor", TEMPERATURE)


async def test_unsupported_device_is_omitted(zigbee):
    await zigbee.start_bridge(build_entry("remote", BATTERY))
    assert zigbee.list_addresses() == []


async def test_unsupported_device_is_logged_once(zigbee, caplog):
    entry = build_entry("remote", BATTERY)
    await zigbee.start_bridge(entry, build_entry("contact", CONTACT, index=2))
    await zigbee.send_message("bridge/devices", [entry])
    assert caplog.text.count("is not supported") == 1


@pytest.mark.parametrize(
    "fields",
    [
        {"definition": None},
        {"disabled": True},
        {"interview_state": "IN_PROGRESS"},
        {"interview_state": "FAILED"},
    ],
)
async def test_disabled_or_uninterviewed_device_is_omitted(zigbee, fields):
    await zigbee.start_bridge(LIGHT_ENTRY | fields)
    assert zigbee.list_addresses() == []


async def test_unknown_model_maps_from_its_generated_definition(zigbee):
    await zigbee.start_bridge(LIGHT_ENTRY | {"supported": False})
    assert zigbee.list_addresses() == [LIGHT]


async def test_republished_device_list_is_not_a_change(zigbee):
    await zigbee.start_bridge(LIGHT_ENTRY)
    await zigbee.send_message("bridge/devices", [LIGHT_ENTRY])
    assert (zigbee.inventory_change_count, zigbee.events) == (1, [])


async def test_removed_device_goes_offline(zigbee):
    await zigbee.start_bridge(LIGHT_ENTRY)
    await zigbee.send_message("bridge/devices", [])
    assert [state.online for state in zigbee.list_states()] == [False]
    assert zigbee.list_addresses() == []


async def test_relay_is_listed_only_after_it_is_added_as_a_light(zigbee):
    await zigbee.start_bridge(build_entry("relay", SWITCH))
    assert zigbee.list_addresses() == []
    await zigbee.configure_devices(LIGHT)
    assert zigbee.list_addresses() == [LIGHT]


async def test_mains_relay_added_as_a_light_is_never_switched(zigbee):
    await zigbee.start_bridge(build_entry("meter", SWITCH, ENERGY, build_expose("ac_frequency")))
    await zigbee.configure_devices(LIGHT)
    task = await zigbee.start_action(LIGHT, DeviceAction.OFF)
    assert isinstance(task.exception(), DeviceError)
    assert zigbee.client.requests == []


async def test_renamed_device_keeps_its_address(zigbee):
    await zigbee.start_bridge(SENSOR_ENTRY)
    await zigbee.send_message("floor 1/sensor", b"")
    await zigbee.send_message("bridge/devices", [build_entry("hall/availability", TEMPERATURE)])
    await zigbee.send_report("hall/availability", temperature=21)
    assert [event.address for event in zigbee.events] == [build_address("temp")]


async def test_empty_payload_of_a_rename_is_not_logged_as_invalid(zigbee, caplog):
    await zigbee.start_bridge(SENSOR_ENTRY)
    await zigbee.send_message("floor 1/sensor", b"")
    assert "invalid" not in caplog.text


async def test_availability_sets_the_online_state(zigbee):
    await zigbee.start_bridge(LIGHT_ENTRY)
    for availability in ("offline", "offline", "online"):
        await zigbee.send_message("light/availability", {"state": availability})
    states = [(state.online, state.source) for state in zigbee.list_states()]
    assert states == [(False, None), (True, "rejoin")]


async def test_availability_before_the_device_list_applies(zigbee):
    await zigbee.send_message("light/availability", {"state": "offline"}, is_retained=True)
    await zigbee.start_bridge(LIGHT_ENTRY)
    assert not zigbee.driver.get_snapshot(LIGHT)[0].content.online


async def test_driver_reconnects_to_the_broker(zigbee):
    await zigbee.start_bridge(LIGHT_ENTRY)
    await zigbee.disconnect_broker()
    await zigbee.advance_time(1)
    await zigbee.start_bridge(LIGHT_ENTRY)
    assert zigbee.client.subscriptions == ["site/zigbee/#"] * 2
    assert [state.online for state in zigbee.list_states()] == [False, True]


@pytest.mark.parametrize(
    "payload",
    [b"\xff", b"{", b"null", b"7", b"{}", b'{"temperature": 900}', b'{"temperature": "21"}'],
)
async def test_malformed_message_is_ignored(zigbee, payload):
    await zigbee.start_bridge(SENSOR_ENTRY, cache_state=False)
    for suffix in ("state", "info", "devices", "event"):
        await zigbee.send_message(f"bridge/{suffix}", payload)
    for suffix in ("", "/availability", "/response/set"):
        await zigbee.send_message(f"floor 1/sensor{suffix}", payload)
    await zigbee.send_report("floor 1/sensor", temperature=21)
    assert zigbee.list_readings() == [21]


async def test_invalid_device_list_item_affects_no_other(zigbee):
    await zigbee.start_bridge({"ieee_address": 5}, LIGHT_ENTRY)
    assert zigbee.list_addresses() == [LIGHT]
