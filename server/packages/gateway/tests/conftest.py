import asyncio
from contextlib import suppress
from dataclasses import replace

import pytest

from luxward_gateway.agent import GatewayAgent
from luxward_gateway.storage import GatewayStorage
from luxward_gateway.timing import Timing
from packages.gateway.tests.fake_driver import DOOR, LIGHT, SENSOR, FakeDriver
from packages.gateway.tests.fake_server import run_fake_server, wait_until

FAST_RETRIES = Timing(min_retry_delay=0.01, max_retry_delay=0.02, unclaimed_retry_delay=0.01)


class GatewayRunner:
    """Starts and stops agents that share one storage file, as restarts of a gateway do."""

    def __init__(self, path, server, driver):
        self._path = path
        self._server = server
        self._driver = driver

    def start(self, **timing):
        self.storage = GatewayStorage(self._path)
        self.agent = GatewayAgent(
            server_url=self._server.url,
            storage=self.storage,
            driver=self._driver,
            timing=replace(FAST_RETRIES, **timing),
        )
        self._task = asyncio.create_task(self.agent.run())

    async def stop(self):
        self._task.cancel()
        with suppress(asyncio.CancelledError):
            await self._task
        self.storage.close()

    async def connect(self, **timing):
        self.start(**timing)
        await self.wait_until_synchronized()

    async def restart(self):
        await self.stop()
        await self.connect()

    async def wait_until_synchronized(self):
        await wait_until(lambda: self.agent.is_connected and not self.storage.list_events(1))

    async def begin_outage(self):
        self._server.refusal = "unavailable"
        await self._server.disconnect(self._server.sid)
        await wait_until(lambda: not self.agent.is_connected)

    async def end_outage(self):
        self._server.refusal = None
        await self.wait_until_synchronized()


@pytest.fixture
async def server():
    async with run_fake_server() as server:
        server.devices = [LIGHT, DOOR, SENSOR]
        yield server


@pytest.fixture
def driver():
    return FakeDriver()


@pytest.fixture
async def gateway(tmp_path, server, driver):
    runner = GatewayRunner(tmp_path / "gateway.sqlite3", server, driver)
    yield runner
    await runner.stop()
