from datetime import timedelta

import pytest

from luxward_gateway.driver import DeviceError, DeviceOfflineError
from packages.gateway.tests.fake_driver import DOOR, LIGHT, UNPAIRED_LIGHT
from packages.gateway.tests.fake_server import wait_until

DIMMED_STATE = {"online": True, "on": True, "level": 40, "source": "command"}


async def test_acknowledges_sent_then_done_with_the_confirmed_state(gateway, server):
    await gateway.connect()

    result = await server.run_command(LIGHT, "dim", {"level": 40})

    assert [ack["status"] for ack in server.acks] == ["sent", "done"]
    assert result["state"] == DIMMED_STATE


async def test_reports_the_resulting_state_with_source_command(gateway, server):
    await gateway.connect()

    await server.run_command(LIGHT, "dim", {"level": 40})
    await gateway.wait_until_synchronized()

    assert server.list_contents(LIGHT, "state")[-1] == DIMMED_STATE


@pytest.mark.parametrize(
    ("error", "expected_code"),
    [
        (DeviceError("refused"), "device_error"),
        (DeviceOfflineError("no route"), "device_offline"),
        (KeyError("brightness"), "device_error"),
    ],
)
async def test_driver_error_fails_only_its_command(gateway, server, driver, error, expected_code):
    await gateway.connect()
    driver.errors = [error]

    first_result = await server.run_command(LIGHT, "on")
    second_result = await server.run_command(LIGHT, "on")

    assert (first_result["status"], first_result["error"]) == ("failed", expected_code)
    assert second_result["status"] == "done"


async def test_device_that_never_answers_fails_as_offline(gateway, server, driver):
    await gateway.connect(device_timeout=0.01)
    driver.block_responses(LIGHT)

    result = await server.run_command(LIGHT, "on")

    assert result["error"] == "device_offline"


async def test_device_that_is_not_on_the_network_fails_as_offline(gateway, server, driver):
    await gateway.connect()

    result = await server.run_command(UNPAIRED_LIGHT, "on")

    assert result["error"] == "device_offline"
    assert driver.calls == []


async def test_slow_device_delays_no_other(gateway, server, driver):
    await gateway.connect()
    driver.block_responses(LIGHT)
    await server.send_command(server.build_command(LIGHT, "on"))

    result = await server.run_command(DOOR, "open_door")

    assert result["status"] == "done"


async def test_commands_of_a_slow_device_run_one_at_a_time_in_order(gateway, server, driver):
    await gateway.connect()
    driver.block_responses(LIGHT)
    for action in ["dim", "off", "on"]:
        await server.send_command(server.build_command(LIGHT, action))

    await wait_until(lambda: len(server.acks) == 3)
    assert driver.list_actions(LIGHT) == ["dim"]

    driver.unblock_responses(LIGHT)
    await server.run_command(LIGHT, "off")
    assert driver.list_actions(LIGHT) == ["dim", "off", "on", "off"]


async def test_discards_a_command_that_expires_while_it_is_queued(gateway, server, driver):
    await gateway.connect()
    driver.block_responses(LIGHT)
    await server.send_command(server.build_command(LIGHT, "on"))
    await server.send_command(server.build_command(LIGHT, "dim", {"level": 40}))
    await wait_until(lambda: len(server.acks) == 2)

    await gateway.begin_outage()
    server.clock_offset = timedelta(seconds=20)
    await gateway.end_outage()
    driver.unblock_responses(LIGHT)
    await server.run_command(LIGHT, "off")

    assert driver.list_actions(LIGHT) == ["on", "off"]


@pytest.mark.parametrize("offset_hours", [-5, 5])
async def test_expiry_follows_the_server_clock(gateway, server, driver, offset_hours):
    server.clock_offset = timedelta(hours=offset_hours, minutes=-1)
    expired_command = server.build_command(LIGHT, "off")
    server.clock_offset = timedelta(hours=offset_hours)
    current_command = server.build_command(LIGHT, "on")
    server.commands_on_connect = [expired_command, current_command]

    await gateway.connect()
    await wait_until(lambda: server.list_results(current_command))

    assert driver.list_actions(LIGHT) == ["on"]


async def test_command_interrupted_by_a_restart_fails_without_a_retry(gateway, server, driver):
    driver.block_responses(LIGHT)
    command = server.build_command(LIGHT, "on")
    server.commands_on_connect = [command]
    await gateway.connect()
    await wait_until(lambda: driver.calls)

    await gateway.restart()
    await wait_until(lambda: server.list_results(command))

    assert server.list_results(command)[0]["status"] == "failed"
    assert driver.list_actions(LIGHT) == ["on"]
