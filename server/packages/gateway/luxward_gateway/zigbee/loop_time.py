"""The event loop's monotonic time, in seconds."""

import asyncio
from datetime import timedelta


def get_loop_time() -> float:
    return asyncio.get_running_loop().time()


def get_age(loop_time: float) -> timedelta:
    return timedelta(seconds=get_loop_time() - loop_time)
