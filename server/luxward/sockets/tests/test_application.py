import asyncio
from contextlib import suppress

from luxward.sockets.application import repeat_step
from tests.socket_client import TIMEOUT_SECONDS


async def test_step_that_swallows_its_cancellation_is_not_repeated():
    started = asyncio.Event()

    async def swallow_cancellation():
        started.set()
        with suppress(asyncio.CancelledError):
            await asyncio.Event().wait()

    task = asyncio.create_task(repeat_step(swallow_cancellation, delay_seconds=0))
    await started.wait()

    task.cancel()

    await asyncio.wait([task], timeout=TIMEOUT_SECONDS)
    assert task.done()
