from datetime import UTC, datetime, timedelta

import aiohttp
import pytest

from luxward_control.messages import DeviceAddress
from packages.gateway.tests.fake_server import wait_until


@pytest.fixture
async def send_request(simulator_port):
    async with aiohttp.ClientSession(f"http://127.0.0.1:{simulator_port}") as session:

        async def send_request(method, path, body=None, expected_status=200):
            async with session.request(method, path, json=body) as response:
                assert response.status == expected_status
                return await response.json()

        yield send_request


@pytest.fixture
async def gateway(send_request, server):
    """A new gateway that the server has accepted and configured."""
    server.refusal = None
    body = {"devices": [{"type": "light"}, {"type": "pir"}, {"type": "door"}]}
    gateway = await send_request("POST", "/gateways", body, expected_status=201)
    await wait_until(lambda: server.inventories)
    server.devices = [DeviceAddress.model_validate(device) for device in gateway["devices"]]
    await server.send_config()
    await wait_until(lambda: server.events)
    return gateway


@pytest.fixture
def devices(gateway, server):
    return {address.type: address for address in server.devices}


@pytest.fixture
def set_behaviour(send_request, gateway):
    path = f"/gateways/{gateway['serial']}/behaviour"
    return lambda behaviour: send_request("PUT", path, {"behaviour": behaviour})


async def test_new_gateway_is_listed_as_connected(send_request, gateway):
    assert await send_request("GET", "/gateways") == [{**gateway, "isConnected": True}]


async def test_new_gateway_confirms_its_devices_without_readings(gateway, server):
    assert [event["state"]["online"] for event in server.events] == [True, True, True]


async def test_command_changes_the_device(send_request, server, devices):
    await server.run_command(devices["light"], "dim", {"level": 40})

    light = await send_request("GET", f"/devices/{devices['light'].serial.lower()}")

    assert light["state"] == {"online": True, "on": True, "level": 40}


async def test_door_unlocks_and_locks_again(server, devices):
    await server.run_command(devices["door"], "open_door", {"unlockSeconds": 0.01})
    await wait_until(lambda: len(server.list_contents(devices["door"], "state")) == 3)

    states = server.list_contents(devices["door"], "state")
    assert [state["locked"] for state in states] == [True, False, True]


@pytest.mark.parametrize(
    ("kind", "expected_access", "expected_open"),
    [
        ("card", {"result": "granted", "method": "card"}, True),
        ("key", {"result": "granted", "method": "manual"}, True),
        ("refused-card", {"result": "denied", "method": "card"}, False),
        ("forced", {"result": "forced", "method": "manual"}, True),
    ],
)
async def test_door_access_reaches_the_server(
    send_request, server, devices, kind, expected_access, expected_open
):
    door = await send_request("POST", f"/devices/{devices['door'].serial}/access", {"kind": kind})
    await wait_until(lambda: server.list_contents(devices["door"], "access"))

    assert server.list_contents(devices["door"], "access") == [expected_access]
    assert door["state"]["open"] is expected_open


async def test_access_at_a_light_is_rejected(send_request, devices):
    path = f"/devices/{devices['light'].serial}/access"

    response = await send_request("POST", path, {"kind": "card"}, expected_status=400)

    assert response == {"error": "a light device has no access events"}


async def test_reading_is_backdated_by_its_age(send_request, server, devices):
    body = {"kind": "occupancy", "value": 0, "ageSeconds": 600}

    await send_request("POST", f"/devices/{devices['pir'].serial}/readings", body)
    await wait_until(lambda: server.list_contents(devices["pir"], "reading"))

    age = server.get_time() - datetime.fromisoformat(server.events[-1]["at"])
    assert round(age / timedelta(minutes=1)) == 10


@pytest.mark.parametrize(
    ("body", "expected_source"),
    [
        ({"level": 20}, "manual"),
        ({"online": True, "on": True}, "rejoin"),
        ({"on": True, "source": "automation"}, "automation"),
    ],
)
async def test_state_change_has_a_source(send_request, server, devices, body, expected_source):
    await send_request("POST", f"/devices/{devices['light'].serial}/state", body)
    await wait_until(lambda: server.events[-1]["state"].get("on"))

    assert server.events[-1]["state"]["source"] == expected_source


async def test_offline_device_fails_a_command(send_request, server, devices):
    await send_request("POST", f"/devices/{devices['light'].serial}/state", {"online": False})

    result = await server.run_command(devices["light"], "on")

    assert result["error"] == "device_offline"


async def test_silent_gateway_reports_but_ignores_commands(set_behaviour, server, devices):
    await set_behaviour("silent")

    await server.send_command(server.build_command(devices["light"], "on"))
    # Configuring the light again yields a report, which shows that the command has arrived.
    for configured_devices in ([], [devices["light"]]):
        server.devices = configured_devices
        await server.send_config()
    await wait_until(lambda: len(server.list_contents(devices["light"], "state")) >= 2)
    await set_behaviour("acknowledge")
    result = await server.run_command(devices["door"], "open_door")

    assert {ack["id"] for ack in server.acks} == {result["id"]}
    assert not any(state["on"] for state in server.list_contents(devices["light"], "state"))


async def test_disconnected_gateway_delivers_motion_when_it_returns(
    send_request, set_behaviour, simulator, gateway, server, devices
):
    await set_behaviour("disconnect")
    await wait_until(lambda: not simulator.gateways[gateway["serial"]].is_connected)
    await send_request("POST", f"/devices/{devices['pir'].serial}/motion")

    await set_behaviour("acknowledge")
    await wait_until(lambda: server.list_contents(devices["pir"], "reading"))

    assert len(server.auths) == 2
    assert server.list_contents(devices["pir"], "reading")[0] == {"kind": "occupancy", "value": 1}


@pytest.mark.parametrize(
    ("device_type", "route", "body", "expected_error"),
    [
        ("light", "motion", None, "a light device has no occupancy reading"),
        ("light", "state", {"level": 140}, "level: Input should be less than or equal to 100"),
        ("light", "state", {"brightness": 40}, "brightness: Extra inputs are not permitted"),
        ("light", "state", None, "Invalid JSON"),
        ("pir", "state", {"on": True}, "a pir device has no on state"),
        ("pir", "readings", {"kind": "occupancy", "value": 0.5}, "must be 0 or 1"),
    ],
)
async def test_rejects_bad_input(send_request, devices, device_type, route, body, expected_error):
    path = f"/devices/{devices[device_type].serial}/{route}"

    response = await send_request("POST", path, body, expected_status=400)

    assert expected_error in response["error"]


async def test_unknown_serial_is_not_found(send_request):
    response = await send_request("GET", "/devices/AB12", expected_status=404)

    assert response == {"error": "no device has the serial AB12"}


async def test_motion_reported_again_after_a_reconnect_keeps_its_time(
    send_request, server, devices, set_behaviour, simulator, gateway
):
    started_at = datetime.now(UTC)
    reading = {"kind": "occupancy", "value": 1, "ageSeconds": 600}
    await send_request("POST", f"/devices/{devices['pir'].serial}/readings", reading)
    await wait_until(lambda: server.list_contents(devices["pir"], "reading"))
    await set_behaviour("disconnect")
    await wait_until(lambda: not simulator.gateways[gateway["serial"]].is_connected)

    await set_behaviour("acknowledge")
    await wait_until(lambda: len(server.list_contents(devices["pir"], "reading")) == 2)

    timestamps = [event["at"] for event in server.events if "reading" in event]
    assert datetime.fromisoformat(timestamps[-1]) < started_at
