import asyncio
import inspect

# A worker that is killed while it sends mail leaves a task lock and a retry delay of 60 s.
TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.2


async def wait_until(predicate):
    """Poll `predicate`, a function or a coroutine function, until its result is true."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            result = predicate()
            if await result if inspect.isawaitable(result) else result:
                return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
