import pytest

from packages.gateway.tests.zigbee.definitions import (
    CONTACT,
    IEEE_ADDRESS,
    LOCK,
    OCCUPANCY,
    PRESENCE,
    TEMPERATURE,
    build_address,
    build_cache_filter,
    build_entry,
    build_expose,
    build_ieee_address,
)

PIR = build_address("pir")
PIR_ENTRY = build_entry("pir", OCCUPANCY, TEMPERATURE)
AVAILABILITY_OFF = {"enabled": False}
AVAILABILITY_REQUEST = ("bridge/request/options", {"options": {"availability": {"enabled": True}}})


def build_filter_request(*names, index=1):
    values = {"id": build_ieee_address(index), "options": {"filtered_cache": list(names)}}
    return "bridge/request/device/options", values


@pytest.mark.parametrize("expose", [OCCUPANCY, PRESENCE])
async def test_motion_is_excluded_from_the_cache(zigbee, expose):
    await zigbee.start_bridge(build_entry("pir", expose))
    await zigbee.configure_devices(PIR)
    assert zigbee.client.requests == [build_filter_request(expose["property"])]


async def test_every_endpoint_of_a_sensor_is_excluded_by_one_request(zigbee):
    exposes = [build_expose("occupancy", "binary", endpoint) for endpoint in ("l1", "l2")]
    await zigbee.start_bridge(build_entry("pir", *exposes))
    await zigbee.configure_devices(build_address("pir", "l1"), build_address("pir", "l2"))
    assert zigbee.client.requests == [build_filter_request("occupancy_l1", "occupancy_l2")]


async def test_contact_of_a_door_is_excluded_from_the_cache(zigbee):
    await zigbee.start_bridge(build_entry("lock", LOCK), build_entry("contact", CONTACT, index=2))
    await zigbee.configure_devices(build_address("door"), contact_serial="00000000000000A2")
    assert zigbee.client.requests == [build_filter_request("contact", index=2)]


async def test_cache_filter_is_the_first_request_when_the_bridge_starts(zigbee):
    await zigbee.configure_devices(PIR)
    await zigbee.start_bridge(PIR_ENTRY, availability=AVAILABILITY_OFF)
    assert zigbee.client.requests == [build_filter_request("occupancy")]


async def test_sensor_that_the_site_has_not_added_keeps_its_options(zigbee):
    await zigbee.start_bridge(PIR_ENTRY)
    await zigbee.configure_devices(build_address("temp"))
    assert zigbee.client.requests == []


@pytest.mark.parametrize(
    "config",
    [
        {"devices": build_cache_filter("voltage")},
        {"device_options": {"filtered_cache": ["voltage"]}, "devices": {IEEE_ADDRESS: {}}},
    ],
)
async def test_existing_filter_entries_are_kept(zigbee, config):
    await zigbee.start_bridge(PIR_ENTRY, **config)
    await zigbee.configure_devices(PIR)
    assert zigbee.client.requests == [build_filter_request("voltage", "occupancy")]


@pytest.mark.parametrize(
    "config", [{"cache_state": False}, {"devices": build_cache_filter("occupancy")}]
)
async def test_uncached_motion_needs_no_request(zigbee, config):
    await zigbee.start_bridge(PIR_ENTRY, **config)
    await zigbee.configure_devices(PIR)
    assert zigbee.client.requests == []


async def test_removed_filter_is_restored(zigbee):
    await zigbee.start_bridge(PIR_ENTRY, devices=build_cache_filter("occupancy"))
    await zigbee.configure_devices(PIR)
    await zigbee.send_info()
    assert zigbee.client.requests == [build_filter_request("occupancy")]


async def test_failed_request_is_retried(zigbee):
    await zigbee.start_bridge(PIR_ENTRY)
    await zigbee.configure_devices(PIR)
    await zigbee.send_response(error="EROFS: read-only file system")
    await zigbee.advance_time(60)
    assert zigbee.client.requests == [build_filter_request("occupancy")] * 2


async def test_failed_request_does_not_block_the_next_one(zigbee):
    await zigbee.start_bridge(PIR_ENTRY, availability=AVAILABILITY_OFF)
    await zigbee.configure_devices(PIR)
    await zigbee.send_response(error="Device does not exist")
    assert zigbee.client.requests[-1] == AVAILABILITY_REQUEST


async def test_availability_is_enabled(zigbee):
    await zigbee.start_bridge(PIR_ENTRY, availability=AVAILABILITY_OFF)
    await zigbee.configure_devices(build_address("temp"))
    assert zigbee.client.requests == [AVAILABILITY_REQUEST]


async def test_gateway_without_devices_changes_no_option(zigbee):
    await zigbee.start_bridge(PIR_ENTRY, availability=AVAILABILITY_OFF)
    await zigbee.configure_devices()
    assert zigbee.client.requests == []


async def test_accepted_request_without_effect_is_not_repeated(zigbee):
    await zigbee.start_bridge(PIR_ENTRY, availability=AVAILABILITY_OFF)
    await zigbee.configure_devices(build_address("temp"))
    await zigbee.send_info(availability=AVAILABILITY_OFF)
    await zigbee.send_response()
    await zigbee.advance_time(60)
    assert zigbee.client.requests == [AVAILABILITY_REQUEST]
