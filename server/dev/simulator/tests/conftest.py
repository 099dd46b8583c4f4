import pytest

from dev.simulator.api import serve_api
from dev.simulator.gateways import open_simulator
from packages.gateway.tests.fake_server import run_fake_server


@pytest.fixture
async def server():
    async with run_fake_server() as server:
        server.refusal = "not_claimed"
        yield server


@pytest.fixture
async def simulator(server):
    async with open_simulator(server.url, last_readings={}) as simulator:
        yield simulator


@pytest.fixture
async def simulator_port(simulator):
    async with serve_api(simulator, port=0) as port:
        yield port
