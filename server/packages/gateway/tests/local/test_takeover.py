from datetime import UTC, datetime, time, timedelta

import pytest

from luxward_control.modes import ZoneMode
from luxward_control.zone_state import ZoneMemory
from packages.gateway.tests.fake_driver import DOOR, LIGHT, PIR, SENSOR
from packages.gateway.tests.fake_server import wait_until
from packages.gateway.tests.local.zone_configs import build_daily_schedule, build_zone_config

SHORT_OUTAGE = {"outage_timeout": 0.2}


@pytest.fixture(autouse=True)
def auto_zone(server, driver):
    server.devices = driver.addresses = [LIGHT, DOOR, SENSOR, PIR]
    server.zones = [build_zone_config()]


async def begin_local_control(gateway):
    await gateway.connect(**SHORT_OUTAGE)
    await gateway.begin_outage()
    await wait_until(lambda: gateway.agent.is_controlling_zones)


async def end_local_control(gateway, server):
    await gateway.end_outage()
    await wait_until(lambda: not server.reports[-1]["hasMore"])


async def wait_for_light_actions(driver, *expected_actions):
    await wait_until(lambda: len(driver.list_actions(LIGHT)) >= len(expected_actions))
    assert driver.list_actions(LIGHT) == list(expected_actions)


def get_stored_memory(gateway):
    return gateway.storage.list_zones()[0].memory


def build_automatic_command(server, action):
    return server.build_command(LIGHT, action) | {"decidedAt": server.get_time().isoformat()}


async def test_connected_gateway_tracks_motion_and_switches_nothing(gateway, driver):
    await gateway.connect()

    driver.publish_motion(1)
    await wait_until(lambda: get_stored_memory(gateway).occupancy.status == "occupied")
    await gateway.wait_until_synchronized()

    assert driver.calls == []


async def test_motion_and_vacancy_switch_the_light(gateway, server, driver):
    server.zones = [build_zone_config(vacancy_seconds=0.05)]
    await begin_local_control(gateway)

    driver.publish_motion(1)
    await wait_for_light_actions(driver, "dim")
    driver.publish_motion(0)

    await wait_for_light_actions(driver, "dim", "off")


async def test_local_control_sends_no_action_to_a_door(gateway, driver):
    await begin_local_control(gateway)

    driver.publish_motion(1)
    await wait_for_light_actions(driver, "dim")

    assert driver.list_actions(DOOR) == []


async def test_takes_over_on_an_open_connection_that_does_not_answer(gateway, server, driver):
    await gateway.connect(**SHORT_OUTAGE)
    server.reports_allowed.clear()

    driver.publish_motion(1)

    await wait_for_light_actions(driver, "dim")
    assert gateway.agent.is_connected


async def test_takes_over_when_heartbeats_succeed_and_reports_fail(gateway, server, driver):
    await gateway.connect(heartbeat_interval=0.01, **SHORT_OUTAGE)
    server.report_errors = ["server_error"] * 10_000

    driver.publish_motion(1)

    await wait_for_light_actions(driver, "dim")


async def test_runs_the_stored_config_after_a_restart_without_a_server(gateway, server, driver):
    server.zones = [build_zone_config(memory=ZoneMemory(mode=ZoneMode.STEALTH))]
    await gateway.connect()
    await gateway.begin_outage()
    await gateway.stop()

    gateway.start(**SHORT_OUTAGE)

    await wait_for_light_actions(driver, "dim")


async def test_driver_gets_the_stored_devices_without_a_server(gateway, server, driver):
    await gateway.connect()
    await gateway.begin_outage()
    await gateway.stop()
    driver.configured_devices = None

    gateway.start()
    await wait_until(lambda: driver.configured_devices)

    assert [device.to_address() for device in driver.configured_devices] == server.devices


async def test_wall_switch_override_survives_a_restart(gateway, driver):
    await begin_local_control(gateway)
    driver.publish_state(LIGHT, on=True, source="manual")
    await wait_until(lambda: get_stored_memory(gateway).override_started_at)
    await gateway.stop()

    gateway.start(**SHORT_OUTAGE)
    await wait_until(lambda: gateway.agent.is_controlling_zones)
    driver.publish_motion(0)
    await wait_until(lambda: get_stored_memory(gateway).occupancy.status == "empty")

    assert get_stored_memory(gateway).override_started_at is not None


async def test_user_command_starts_an_override_before_the_next_config(gateway, server):
    await gateway.connect()

    await server.run_command(LIGHT, "dim", {"level": 40})

    assert get_stored_memory(gateway).override_started_at is not None


async def test_config_that_precedes_the_backlog_keeps_a_local_override(gateway, server, driver):
    await begin_local_control(gateway)
    driver.publish_motion(1)
    driver.publish_state(LIGHT, on=False, source="manual")

    await end_local_control(gateway, server)

    assert get_stored_memory(gateway).override_started_at is not None
    assert driver.calls == []


async def test_short_backlog_has_more_until_control_returns(gateway, server, driver):
    await begin_local_control(gateway)
    driver.publish_motion(1)
    await wait_for_light_actions(driver, "dim")
    server.reports.clear()

    await end_local_control(gateway, server)

    assert [report["hasMore"] for report in server.reports] == [True, False]
    assert not gateway.agent.is_controlling_zones


async def test_local_action_is_reported_with_source_automation(gateway, server, driver):
    await begin_local_control(gateway)
    driver.publish_motion(1)
    await wait_for_light_actions(driver, "dim")

    await end_local_control(gateway, server)

    sources = [state.get("source") for state in server.list_contents(LIGHT, "state")]
    assert list(filter(None, sources)) == ["automation"]


async def test_executes_only_automatic_commands_decided_after_the_outage(gateway, server, driver):
    await begin_local_control(gateway)
    server.commands_on_connect = [build_automatic_command(server, "off")]
    delayed_command = build_automatic_command(server, "off")
    await end_local_control(gateway, server)

    await server.send_command(delayed_command)
    await server.send_command(build_automatic_command(server, "on"))

    await wait_for_light_actions(driver, "on")


async def test_executes_a_users_command_before_control_returns(gateway, server, driver):
    await begin_local_control(gateway)
    server.commands_on_connect = [server.build_command(LIGHT, "on")]
    server.reports_allowed.clear()

    server.refusal = None

    await wait_for_light_actions(driver, "on")
    assert gateway.agent.is_controlling_zones


async def test_motion_carries_the_mode_that_a_schedule_selected(gateway, server, driver):
    server.set_time("2031-05-05T22:30:00Z")
    schedule = build_daily_schedule(ZoneMode.ANTITHEFT, time(22), time(23))
    server.zones = [build_zone_config(schedules=[schedule])]
    await begin_local_control(gateway)

    driver.publish_motion(1)
    await end_local_control(gateway, server)

    modes = [event["zoneMode"]["mode"] for event in server.events if "zoneMode" in event]
    assert modes == ["antitheft"]


async def test_mode_selected_during_the_outage_applies_before_control_returns(
    gateway, server, driver
):
    await begin_local_control(gateway)
    selected_at = datetime.now(UTC) - timedelta(seconds=1)
    memory = ZoneMemory().select_mode(ZoneMode.STEALTH, selected_at)
    server.zones = [build_zone_config(memory=memory)]
    server.reports_allowed.clear()

    server.refusal = None

    await wait_for_light_actions(driver, "dim")
