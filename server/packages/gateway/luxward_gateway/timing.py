"""The agent's intervals, timeouts and retry delays."""

import asyncio
import random
from dataclasses import dataclass


@dataclass(frozen=True)
class Timing:
    """Durations in seconds."""

    heartbeat_interval: float = 30
    server_timeout: float = 15
    # The gateway runs its zones once the server has not responded for this long.
    outage_timeout: float = 15
    device_timeout: float = 30
    min_retry_delay: float = 0.5
    max_retry_delay: float = 10
    # Short and constant, because the person who adds a gateway waits for it to come online.
    unclaimed_retry_delay: float = 2


class Backoff:
    """Exponential backoff with jitter, so that gateways do not all retry at the same moment."""

    def __init__(self, timing: Timing) -> None:
        self._timing = timing
        self.reset()

    def reset(self) -> None:
        self.retry_count = 0
        self._delay = self._timing.min_retry_delay

    async def wait(self) -> None:
        await asyncio.sleep(self._delay * random.uniform(0.5, 1))
        self.retry_count += 1
        self._delay = min(self._delay * 2, self._timing.max_retry_delay)
