import pytest

from luxward_gateway.driver import DeviceOfflineError
from packages.gateway.tests.fake_driver import LIGHT, UNPAIRED_LIGHT
from packages.gateway.tests.fake_server import wait_until


@pytest.mark.parametrize(("action", "address"), [("identify", LIGHT), ("pair", UNPAIRED_LIGHT)])
async def test_request_reaches_the_driver(gateway, server, driver, action, address):
    await gateway.connect()

    await server.send_device_request(f"device:{action}", address)
    await wait_until(lambda: driver.calls)

    assert driver.calls == [(address, action)]


async def test_pairing_confirms_a_device_on_the_network_again(gateway, server, driver):
    await gateway.connect()

    await server.send_device_request("device:pair", LIGHT)
    await wait_until(lambda: driver.calls)
    await gateway.wait_until_synchronized()

    assert server.list_contents(LIGHT, "state") == [{"online": True}] * 2


@pytest.mark.parametrize("error", [DeviceOfflineError("no route"), KeyError("effect")])
async def test_driver_error_does_not_end_the_connection(gateway, server, driver, error):
    await gateway.connect()
    driver.errors.append(error)

    for _ in range(2):
        await server.send_device_request("device:identify", LIGHT)
    await wait_until(lambda: len(driver.calls) == 2)

    assert len(server.auths) == 1


async def test_unanswered_request_does_not_block_the_next(gateway, server, driver):
    await gateway.connect(device_timeout=0.01)
    driver.block_responses(UNPAIRED_LIGHT)

    await server.send_device_request("device:identify", UNPAIRED_LIGHT)
    await server.send_device_request("device:identify", LIGHT)
    await wait_until(lambda: len(driver.calls) == 2)

    assert driver.list_actions(LIGHT) == ["identify"]
