import asyncio
import socket

import pytest
import uvicorn
from django.core.asgi import get_asgi_application

from luxward.sockets.application import create_application
from luxward_control.serials import derive_gateway_serial
from tests.factories import DeviceFactory, GatewayFactory, SiteFactory
from tests.socket_client import GATEWAY_SECRET, SocketClient


@pytest.fixture
def site(transactional_db):
    """A committed site, on the real clock."""
    return SiteFactory()


@pytest.fixture
def gateway_row(site):
    return GatewayFactory(site=site, serial=derive_gateway_serial(GATEWAY_SECRET))


@pytest.fixture
def light(zone, gateway_row):
    return DeviceFactory(zone=zone, gateway=gateway_row)


@pytest.fixture
def pir(zone, gateway_row):
    return DeviceFactory(zone=zone, gateway=gateway_row, type="pir")


@pytest.fixture
async def connect_socket(transactional_db):
    """Serve the ASGI application on loopback, and return a function that connects a client."""
    listener = socket.create_server(("127.0.0.1", 0))
    url = f"http://127.0.0.1:{listener.getsockname()[1]}"
    config = uvicorn.Config(create_application(get_asgi_application()), log_config=None)
    server = uvicorn.Server(config)
    server_task = asyncio.create_task(server.serve([listener]))
    clients = []

    async def connect_client(auth, namespace="/"):
        client = SocketClient(namespace)
        clients.append(client)
        await client.open_connection(url, auth)
        return client

    yield connect_client
    for client in clients:
        await client.close_connection()
    server.should_exit = True
    await server_task
