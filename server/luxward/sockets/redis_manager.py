import asyncio
import logging
from collections.abc import Awaitable, Callable
from typing import Any

import socketio
from django.conf import settings

from luxward.sites.events import MEMBERSHIP_UPDATE

logger = logging.getLogger(__name__)

MAX_QUEUED_MESSAGES = 10_000


class QueuedRedisManager(socketio.AsyncRedisManager):  # type: ignore[misc]
    """Fans events out to other processes, without letting Redis delay this process's sockets."""

    def __init__(self, recheck_sockets: Callable[[list[str]], Awaitable[None]]) -> None:
        super().__init__(settings.REDIS_URL, channel=settings.SOCKET_CHANNEL)
        self._recheck_sockets = recheck_sockets
        self._queue: asyncio.Queue[dict[str, Any]] = asyncio.Queue(MAX_QUEUED_MESSAGES)

    async def publish_next_message(self) -> None:
        message = await self._queue.get()
        async with asyncio.timeout(settings.REDIS_TIMEOUT_SECONDS):
            await super()._publish(message)

    async def _publish(self, data: dict[str, Any]) -> None:
        try:
            self._queue.put_nowait(data)
        except asyncio.QueueFull:
            logger.error("Dropped a message: %d are waiting for Redis", MAX_QUEUED_MESSAGES)

    async def _handle_emit(self, message: dict[str, Any]) -> None:
        """Deliver an event from any process. Rooms change before any later event is delivered."""
        if message["event"] == MEMBERSHIP_UPDATE:
            await self._recheck_sockets(message["room"])
        await super()._handle_emit(message)
