import pytest

from packages.gateway.tests.zigbee.definitions import (
    LOCK,
    build_address,
    build_entry,
    build_light,
)

LIGHT = build_address("light")
LIGHT_ENTRY = build_entry("light", build_light())


@pytest.fixture
async def pending_light(zigbee):
    await zigbee.configure_devices(LIGHT)
    await zigbee.start_bridge()
    await zigbee.send_response()


async def test_pending_device_opens_joining_for_a_limited_time(zigbee, pending_light):
    await zigbee.advance_time(300)
    await zigbee.configure_devices(LIGHT)
    assert zigbee.client.requests == [("bridge/request/permit_join", {"time": 254})]


async def test_joining_closes_only_after_a_successful_interview(zigbee, pending_light):
    await zigbee.send_message("bridge/devices", [LIGHT_ENTRY | {"interview_state": "IN_PROGRESS"}])
    assert zigbee.list_request_values() == [{"time": 254}]
    await zigbee.send_message("bridge/devices", [LIGHT_ENTRY])
    assert zigbee.list_request_values() == [{"time": 254}, {"time": 0}]


async def test_pair_request_reopens_joining(zigbee, pending_light):
    await zigbee.advance_time(300)
    await zigbee.start_task(zigbee.driver.pair_device(LIGHT))
    assert zigbee.list_request_values() == [{"time": 254}] * 2


async def test_pair_request_opens_joining_for_an_offline_device(zigbee):
    await zigbee.start_bridge(LIGHT_ENTRY)
    await zigbee.send_message("light/availability", {"state": "offline"})
    await zigbee.start_task(zigbee.driver.pair_device(LIGHT))
    await zigbee.send_response()
    assert zigbee.list_request_values() == [{"time": 254}]


async def test_joined_device_does_not_open_joining(zigbee):
    await zigbee.configure_devices(LIGHT)
    await zigbee.start_bridge(LIGHT_ENTRY)
    assert zigbee.client.requests == []


async def test_serial_that_is_no_ieee_address_does_not_open_joining(zigbee):
    await zigbee.start_bridge()
    await zigbee.configure_devices(LIGHT.model_copy(update={"serial": "CAMERA1"}))
    assert zigbee.client.requests == []


async def test_missing_contact_sensor_opens_joining(zigbee):
    await zigbee.start_bridge(build_entry("lock", LOCK))
    await zigbee.configure_devices(build_address("door"), contact_serial="00000000000000A2")
    assert zigbee.list_request_values() == [{"time": 254}]


async def test_failed_join_request_is_retried(zigbee):
    await zigbee.start_bridge()
    await zigbee.configure_devices(LIGHT)
    await zigbee.send_response(error="Adapter is busy")
    await zigbee.advance_time(5)
    assert zigbee.list_request_values() == [{"time": 254}] * 2
