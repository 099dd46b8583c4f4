from datetime import timedelta

import pytest

from packages.gateway.tests.zigbee.definitions import (
    BATTERY,
    ENERGY,
    ILLUMINANCE,
    OCCUPANCY,
    PRESENCE,
    TEMPERATURE,
    build_address,
    build_cache_filter,
    build_entry,
    build_expose,
)

PIR = build_address("pir")
PIR_ENTRY = build_entry("pir", OCCUPANCY, BATTERY)
OCCUPANCY_FILTER = build_cache_filter("occupancy")


@pytest.mark.parametrize("cache_state", [True, False])
async def test_occupancy_changes_are_reported(zigbee, cache_state):
    await zigbee.start_bridge(PIR_ENTRY, cache_state=cache_state)
    for occupancy in (True, False, True):
        await zigbee.send_report("pir", occupancy=occupancy)
    assert zigbee.list_readings() == [1, 0, 1]


async def test_repeated_motion_is_reported_without_the_cache(zigbee):
    await zigbee.start_bridge(PIR_ENTRY, cache_state=False)
    await zigbee.send_report("pir", occupancy=True, battery=80)
    await zigbee.send_report("pir", occupancy=True)
    assert zigbee.list_readings() == [1, 1]


async def test_battery_report_does_not_repeat_cached_motion(zigbee):
    await zigbee.start_bridge(PIR_ENTRY)
    await zigbee.send_report("pir", occupancy=True)
    await zigbee.send_report("pir", occupancy=True, battery=80)
    assert zigbee.list_readings() == [1]


@pytest.mark.parametrize("other_values", [{"battery": 80}, {"last_seen": 1}])
async def test_first_message_that_may_be_cached_is_not_motion(zigbee, other_values):
    await zigbee.start_bridge(PIR_ENTRY)
    await zigbee.send_report("pir", occupancy=True, **other_values)
    assert zigbee.list_readings() == []


async def test_retained_state_is_not_motion(zigbee):
    await zigbee.start_bridge(PIR_ENTRY, cache_state=False)
    await zigbee.send_message("pir", {"occupancy": True, "linkquality": 90}, is_retained=True)
    assert zigbee.list_readings() == []
    assert len(zigbee.driver.get_snapshot(PIR)) == 1


async def test_bridge_restart_ends_motion(zigbee):
    await zigbee.start_bridge(PIR_ENTRY)
    await zigbee.send_report("pir", occupancy=True)
    await zigbee.restart_bridge()
    assert zigbee.list_readings() == [1, 0]


async def test_replay_after_a_bridge_restart_is_not_motion(zigbee):
    await zigbee.start_bridge(PIR_ENTRY)
    await zigbee.send_report("pir", occupancy=True)
    await zigbee.restart_bridge()
    await zigbee.send_message("pir", {"occupancy": True})
    await zigbee.send_report("pir", occupancy=True, battery=80)
    assert zigbee.list_readings() == [1, 0]


async def test_replay_of_an_outdated_cache_file_is_not_motion(zigbee):
    await zigbee.start_bridge(PIR_ENTRY)
    await zigbee.send_report("pir", occupancy=False)
    await zigbee.restart_bridge()
    await zigbee.send_message("pir", {"occupancy": True})
    assert zigbee.list_readings() == [0]


async def test_first_message_of_a_filtered_sensor_is_motion(zigbee):
    await zigbee.start_bridge(PIR_ENTRY, devices=OCCUPANCY_FILTER)
    await zigbee.send_report("pir", occupancy=True, battery=80)
    assert zigbee.list_readings() == [1]


async def test_replay_that_predates_the_filter_is_not_motion(zigbee):
    await zigbee.start_bridge(PIR_ENTRY, devices=OCCUPANCY_FILTER)
    await zigbee.send_message("pir", {"occupancy": True, "battery": 80})
    assert zigbee.list_readings() == []


async def test_motion_after_replayed_motion_is_reported(zigbee):
    await zigbee.start_bridge(PIR_ENTRY, devices=OCCUPANCY_FILTER)
    await zigbee.send_message("pir", {"occupancy": True, "battery": 80})
    await zigbee.send_report("pir", occupancy=True, battery=80)
    assert zigbee.list_readings() == [1]


async def test_first_message_after_a_new_filter_can_repeat_cached_motion(zigbee):
    await zigbee.start_bridge(PIR_ENTRY)
    await zigbee.send_message("pir", {"occupancy": True, "battery": 80})
    await zigbee.send_info(devices=OCCUPANCY_FILTER)
    await zigbee.send_report("pir", occupancy=True, battery=79)
    assert zigbee.list_readings() == []


async def test_second_message_after_a_new_filter_is_motion(zigbee):
    await zigbee.start_bridge(PIR_ENTRY)
    await zigbee.send_info(devices=OCCUPANCY_FILTER)
    await zigbee.send_report("pir", occupancy=True, battery=79)
    await zigbee.send_report("pir", occupancy=True, battery=79)
    assert zigbee.list_readings() == [1]


async def test_retained_message_does_not_apply_a_new_filter(zigbee):
    await zigbee.start_bridge(PIR_ENTRY)
    await zigbee.send_info(devices=OCCUPANCY_FILTER)
    await zigbee.send_message("pir", {"occupancy": True, "battery": 80}, is_retained=True)
    await zigbee.send_report("pir", occupancy=True, battery=79)
    assert zigbee.list_readings() == []


async def test_motion_is_cached_again_after_its_filter_is_removed(zigbee):
    await zigbee.start_bridge(PIR_ENTRY, devices=OCCUPANCY_FILTER)
    await zigbee.send_info()
    await zigbee.send_report("pir", occupancy=True, battery=80)
    await zigbee.send_report("pir", occupancy=True, battery=79)
    assert zigbee.list_readings() == [1]


async def test_snapshot_keeps_the_age_of_motion(zigbee):
    await zigbee.start_bridge(PIR_ENTRY)
    await zigbee.send_report("pir", occupancy=True)
    await zigbee.advance_time(60)
    await zigbee.send_report("pir", occupancy=True, battery=80)
    _, event = zigbee.driver.get_snapshot(PIR)
    assert (event.content.value, event.age) == (1, timedelta(seconds=60))


@pytest.mark.parametrize(
    ("exposes", "timeout_seconds"), [([PRESENCE, BATTERY], 30 * 60), ([PRESENCE], 8 * 60 * 60)]
)
async def test_stale_occupancy_expires(zigbee, exposes, timeout_seconds):
    await zigbee.start_bridge(build_entry("radar", *exposes))
    await zigbee.send_report("radar", presence=True)
    await zigbee.advance_time(timeout_seconds - 1)
    assert zigbee.list_readings() == [1]
    await zigbee.advance_time(1)
    assert zigbee.list_readings() == [1, 0]


async def test_sensor_without_a_reading_reports_vacancy_after_the_expiry_time(zigbee):
    await zigbee.start_bridge(PIR_ENTRY)
    await zigbee.advance_time(30 * 60)
    assert zigbee.list_readings() == [0]


async def test_offline_sensor_without_a_reading_reports_no_vacancy(zigbee):
    await zigbee.start_bridge(PIR_ENTRY)
    await zigbee.send_message("pir/availability", {"state": "offline"})
    await zigbee.advance_time(30 * 60)
    assert zigbee.list_readings() == []


async def test_sensor_that_returns_without_a_reading_reports_vacancy(zigbee):
    await zigbee.start_bridge(PIR_ENTRY)
    await zigbee.restart_bridge()
    await zigbee.advance_time(30 * 60)
    assert zigbee.list_readings() == [0]


async def test_continuous_motion_does_not_expire(zigbee):
    await zigbee.start_bridge(PIR_ENTRY)
    for _ in range(3):
        await zigbee.send_report("pir", occupancy=True)
        await zigbee.advance_time(20 * 60)
    assert zigbee.list_readings() == [1]


async def test_meter_reports_each_change_of_its_total_unmodified(zigbee):
    await zigbee.start_bridge(build_entry("meter", ENERGY, build_expose("energy_a", unit="kWh")))
    for index, energy in enumerate([12.5, 12.5, 0, 12.6]):
        await zigbee.send_report("meter", energy=energy, energy_a=index)
    assert zigbee.list_readings() == [12.5, 0, 12.6]


async def test_replayed_energy_is_not_a_reading(zigbee):
    await zigbee.start_bridge(build_entry("meter", ENERGY))
    await zigbee.send_message("meter", {"energy": 12.5})
    assert zigbee.list_readings() == []


async def test_invalid_value_does_not_discard_the_other_readings(zigbee):
    await zigbee.start_bridge(build_entry("sensor", TEMPERATURE, ILLUMINANCE))
    await zigbee.send_report("sensor", temperature=-327.68, illuminance=320)
    assert zigbee.list_readings() == [320]


@pytest.mark.parametrize(
    ("values", "expected_percent"),
    [({"battery": 63.5}, 64), ({"battery_low": True}, 5), ({"battery_state": "medium"}, 50)],
)
async def test_battery_is_reported_as_a_percentage(zigbee, values, expected_percent):
    await zigbee.start_bridge(PIR_ENTRY)
    await zigbee.send_report("pir", **values)
    assert [state.battery_percent for state in zigbee.list_states()] == [expected_percent]
