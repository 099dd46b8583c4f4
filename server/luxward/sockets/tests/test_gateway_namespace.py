import pytest

from luxward.devices.models import GatewayInventory
from luxward.sockets.database import run_with_database
from tests.socket_client import GATEWAY_AUTH


@pytest.fixture
def connect_gateway(connect_socket):
    return lambda **auth: connect_socket(GATEWAY_AUTH | auth, "/gateway")


def build_motion_report(pir):
    event = {"sequence": 1, "at": "2020-01-01T00:00:00Z", "serial": pir.serial, "type": "pir"}
    return {"events": [event | {"reading": {"kind": "occupancy", "value": 1}}], "hasMore": False}


@pytest.mark.parametrize(
    ("auth", "expected_code"),
    [
        ({"secret": "cd" * 32}, "invalid_credentials"),
        ({"secret": None}, "invalid_credentials"),
        ({"protocolVersion": 2}, "unsupported_protocol_version"),
    ],
)
async def test_invalid_auth_is_refused(gateway_row, connect_gateway, auth, expected_code):
    client = await connect_gateway(**auth)

    assert await client.receive_payload("connect_error") == {"message": expected_code}


async def test_unclaimed_gateway_is_refused(connect_gateway):
    client = await connect_gateway()

    assert await client.receive_payload("connect_error") == {"message": "not_claimed"}


async def test_config_is_sent_on_connect(site, light, connect_gateway):
    client = await connect_gateway()

    config = await client.receive_payload("config")
    assert (config["siteId"], config["devices"][0]["serial"]) == (str(site.id), light.serial)


async def test_heartbeat_returns_the_server_time(gateway_row, connect_gateway):
    client = await connect_gateway()

    assert list(await client.call_server("heartbeat", {})) == ["serverTime"]


async def test_report_is_acknowledged_after_commit(pir, connect_gateway):
    client = await connect_gateway()

    assert await client.call_server("report", build_motion_report(pir)) == {"lastSequence": 1}
    assert await run_with_database(pir.readings.count) == 1


async def test_motion_report_produces_a_light_command(light, pir, connect_gateway):
    client = await connect_gateway()

    await client.call_server("report", build_motion_report(pir))

    command = await client.receive_payload("command")
    assert (command["serial"], command["value"]) == (light.serial, {"level": 100})


async def test_commands_arrive_in_order(owner_api, light, connect_gateway):
    levels = list(range(1, 21))
    for level in levels:
        await run_with_database(owner_api.send_command, light, "dim", level=level)

    client = await connect_gateway()

    commands = [await client.receive_payload("command") for _ in levels]
    assert [command["value"]["level"] for command in commands] == levels


async def test_acknowledgement_settles_the_command(owner_api, light, connect_gateway):
    await run_with_database(owner_api.send_command, light, "on")
    client = await connect_gateway()
    command = await client.receive_payload("command")

    await client.call_server("command:ack", {"id": command["id"], "status": "done"})

    assert (await run_with_database(owner_api.get_command, command))["status"] == "done"


@pytest.mark.parametrize("payload", ["text", {}, {"events": [{}] * 501}])
async def test_invalid_report_is_answered_with_an_error(gateway_row, connect_gateway, payload):
    client = await connect_gateway()

    assert list(await client.call_server("report", payload)) == ["error"]


async def test_firmware_is_stored_on_connect(gateway_row, connect_gateway):
    client = await connect_gateway()
    await client.call_server("heartbeat", {})

    await run_with_database(gateway_row.refresh_from_db)

    assert gateway_row.firmware == "1.2.3"


async def test_inventory_is_stored(gateway_row, connect_gateway):
    client = await connect_gateway()
    device = {"serial": "A1B2C3", "type": "light", "endpoint": "", "model": "LED1545"}

    await client.call_server("inventory", {"devices": [device]})

    assert (await run_with_database(GatewayInventory.objects.get)).devices == [device]


async def test_removed_gateway_is_disconnected(owner_api, gateway_row, connect_gateway):
    client = await connect_gateway()

    await run_with_database(owner_api.delete, f"/gateways/{gateway_row.id}")

    assert await client.receive_payload("disconnect") == "server disconnect"
