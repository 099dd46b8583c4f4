import pytest

from luxward_gateway.driver import DeviceOfflineError
from packages.gateway.tests.fake_driver import DOOR, LIGHT
from packages.gateway.tests.fake_server import wait_until


async def wait_for_relock(gateway, door=DOOR):
    await wait_until(lambda: door not in gateway.storage.get_pending_relocks())


async def test_unlock_at_12_00_00_is_discarded_on_reconnect_at_12_00_20(gateway, server, driver):
    server.set_time("2027-03-01T12:00:00Z")
    await gateway.connect()
    await gateway.begin_outage()
    unlock = server.build_command(DOOR, "open_door")
    server.commands_on_connect = [unlock]

    server.set_time("2027-03-01T12:00:20Z")
    await gateway.end_outage()
    await server.run_command(LIGHT, "on")

    assert driver.list_actions(DOOR) == []
    assert unlock["id"] not in [ack["id"] for ack in server.acks]


async def test_same_unlock_delivered_twice_across_a_restart_unlocks_once(gateway, server, driver):
    unlock = server.build_command(DOOR, "open_door")
    server.commands_on_connect = [unlock]
    await gateway.connect()
    await wait_until(lambda: server.list_results(unlock))

    await gateway.restart()
    await wait_until(lambda: len(server.list_results(unlock)) == 2)

    assert driver.list_actions(DOOR).count("open_door") == 1
    assert server.list_results(unlock)[1] == {"id": unlock["id"], "status": "done"}


async def test_relocks_and_reports_it_as_automation(gateway, server):
    await gateway.connect()

    await server.run_command(DOOR, "open_door", {"unlockSeconds": 0.01})
    await wait_for_relock(gateway)
    await gateway.wait_until_synchronized()

    assert server.list_contents(DOOR, "state")[-2:] == [
        {"online": True, "locked": False, "source": "command"},
        {"online": True, "locked": True, "source": "automation"},
    ]


async def test_relocks_after_a_restart_without_the_server(gateway, server, driver):
    await gateway.connect()
    await server.run_command(DOOR, "open_door", {"unlockSeconds": 300})
    await gateway.begin_outage()
    await gateway.stop()

    gateway.start()
    await wait_for_relock(gateway)

    assert driver.list_actions(DOOR) == ["open_door", "lock"]


async def test_relocks_after_an_unconfirmed_unlock_until_the_door_answers(gateway, server, driver):
    await gateway.connect()
    driver.errors = [DeviceOfflineError(), DeviceOfflineError()]

    await server.run_command(DOOR, "open_door", {"unlockSeconds": 0.01})
    await wait_for_relock(gateway)

    assert driver.list_actions(DOOR) == ["open_door", "lock", "lock"]


async def test_second_unlock_replaces_the_first_relock(gateway, server, driver):
    reference_door = DOOR.model_copy(update={"serial": "DOOR2"})
    driver.addresses.append(reference_door)
    driver.block_responses(DOOR)
    await gateway.connect()
    for seconds in [0.01, 300]:
        unlock = server.build_command(DOOR, "open_door", {"unlockSeconds": seconds})
        await server.send_command(unlock)
    await wait_until(lambda: len(server.acks) == 2)

    driver.unblock_responses(DOOR)
    await server.run_command(reference_door, "open_door", {"unlockSeconds": 0.02})
    await wait_for_relock(gateway, reference_door)

    assert driver.list_actions(DOOR) == ["open_door", "open_door"]


@pytest.mark.parametrize("seconds", [0, -1, 301, "soon"])
async def test_invalid_unlock_duration_leaves_the_door_locked(gateway, server, driver, seconds):
    await gateway.connect()

    result = await server.run_command(DOOR, "open_door", {"unlockSeconds": seconds})

    assert result["status"] == "failed"
    assert driver.calls == []
