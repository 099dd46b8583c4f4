import asyncio
from contextlib import suppress

import aiomqtt
import pytest

from packages.gateway.tests.zigbee.fake_broker import DriverHarness


@pytest.fixture
async def zigbee(monkeypatch):
    harness = DriverHarness()
    monkeypatch.setattr(aiomqtt, "Client", lambda **options: harness.client)
    monkeypatch.setattr(asyncio.get_running_loop(), "time", lambda: harness.loop_time)
    task = await harness.start_task(harness.driver.run(harness))
    yield harness
    task.cancel()
    with suppress(asyncio.CancelledError):
        await task
