import asyncio
from uuid import uuid4

import pytest
from aiohttp import ClientSession, ClientWebSocketResponse

from luxward_control.messages import GatewayAuth
from luxward_control.serials import derive_gateway_serial
from packages.gateway.tests.fake_driver import DOOR, LIGHT, SENSOR, SNAPSHOT_LUX, UNPAIRED_LIGHT
from packages.gateway.tests.fake_server import wait_until


@pytest.fixture
def http_sessions(monkeypatch):
    """Every HTTP session that has opened a WebSocket."""
    sessions = []
    connect_websocket = ClientSession.ws_connect

    def record_session(session, *args, **kwargs):
        sessions.append(session)
        return connect_websocket(session, *args, **kwargs)

    monkeypatch.setattr(ClientSession, "ws_connect", record_session)
    return sessions


@pytest.fixture
def disconnect_started(monkeypatch):
    """An event that is set when the client closes its WebSocket, which then never completes."""
    event = asyncio.Event()

    async def block_close(websocket):
        event.set()
        await asyncio.Future()

    monkeypatch.setattr(ClientWebSocketResponse, "close", block_close)
    return event


async def test_authenticates_with_the_secret_that_produces_its_serial(gateway, server):
    await gateway.connect()

    auth = GatewayAuth.model_validate(server.auths[0])
    assert auth.serial == derive_gateway_serial(auth.secret)


async def test_authenticates_with_protocol_version_1(gateway, server):
    await gateway.connect()

    assert server.auths[0]["protocolVersion"] == 1


async def test_unclaimed_gateway_retries_without_backoff_until_a_site_adds_it(gateway, server):
    server.refusal = "not_claimed"
    gateway.start(min_retry_delay=3600)
    await wait_until(lambda: len(server.auths) >= 3)

    await gateway.end_outage()

    assert server.list_contents(LIGHT, "state") == [{"online": True}]


async def test_outage_logs_one_warning(gateway, server, caplog):
    server.refusal = "invalid_credentials"

    gateway.start()
    await wait_until(lambda: len(server.auths) >= 10)

    (record,) = [record for record in caplog.records if record.name == "luxward_gateway.agent"]
    assert "invalid_credentials" in record.message


async def test_repeats_heartbeats_on_one_connection(gateway, server):
    await gateway.connect(heartbeat_interval=0.01)

    await wait_until(lambda: server.heartbeat_count >= 3)

    assert len(server.auths) == 1


async def test_inventory_includes_devices_that_are_not_configured(gateway, server):
    server.devices = []

    await gateway.connect()
    await wait_until(lambda: server.inventories)

    assert [device["serial"] for device in server.inventories[0]] == ["LIGHT1", "DOOR1", "SENSOR1"]


async def test_new_config_confirms_only_the_added_device(gateway, server):
    server.devices = [LIGHT]
    await gateway.connect()

    server.devices = [LIGHT, SENSOR]
    await server.send_config()
    await wait_until(lambda: server.list_contents(SENSOR, "state"))

    assert server.list_contents(SENSOR, "reading") == [{"kind": "lux", "value": SNAPSHOT_LUX}]
    assert len(server.list_contents(LIGHT, "state")) == 1


async def test_confirms_a_configured_device_only_when_it_joins(gateway, server, driver):
    server.devices = [LIGHT, UNPAIRED_LIGHT]
    await gateway.connect()
    assert server.list_contents(UNPAIRED_LIGHT, "state") == []

    driver.addresses.append(UNPAIRED_LIGHT)
    driver.listener.handle_inventory_change()
    await gateway.wait_until_synchronized()

    assert server.list_contents(UNPAIRED_LIGHT, "state") == [{"online": True}]
    await wait_until(lambda: server.inventories[-1][-1]["serial"] == UNPAIRED_LIGHT.serial)


async def test_confirms_every_device_again_after_reconnecting(gateway, server):
    await gateway.connect()

    await gateway.begin_outage()
    await gateway.end_outage()

    assert len(server.list_contents(LIGHT, "state")) == 2


async def test_serves_no_site_but_its_first_even_after_a_restart(gateway, server, driver):
    await gateway.connect()
    await gateway.stop()
    server.site_id = str(uuid4())
    server.commands_on_connect = [server.build_command(DOOR, "open_door")]
    server.reports.clear()
    server.inventories.clear()

    gateway.start()
    await wait_until(lambda: len(server.auths) >= 4)

    assert driver.calls == []
    assert server.reports == []
    assert server.inventories == []


async def test_cancellation_during_a_disconnect_closes_the_http_session(
    gateway, server, http_sessions, disconnect_started
):
    server.refusal = "not_claimed"
    gateway.start()
    await wait_until(disconnect_started.is_set)

    await gateway.stop()

    assert [session.closed for session in http_sessions] == [True]


@pytest.mark.parametrize("event", ["command", "config"])
async def test_ignores_an_invalid_message(gateway, server, event):
    await gateway.connect()

    await server.emit(event, {"id": 7}, to=server.sid)
    result = await server.run_command(LIGHT, "on")

    assert result["status"] == "done"
    assert len(server.auths) == 1
