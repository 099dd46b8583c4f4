import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from typing import Any

import socketio
from django.conf import settings
from redis.asyncio import Redis
from redis.exceptions import RedisError

from luxward.notifications.socket_push import PUSH
from luxward.sites.events import MEMBERSHIP_UPDATE
from luxward.sockets.database import run_with_database
from luxward.sockets.queues import get_queued_items
from luxward.sockets.subscriptions import filter_push_rooms

logger = logging.getLogger(__name__)

MAX_QUEUED_MESSAGES = 10_000
RESUBSCRIBE_DELAY_SECONDS = 1


class QueuedRedisManager(socketio.AsyncRedisManager):  # type: ignore[misc]
    """Fans events out to other processes, without letting Redis delay this process's sockets."""

    def __init__(self, recheck_sockets: Callable[[list[str]], Awaitable[None]]) -> None:
        super().__init__(settings.REDIS_URL, channel=settings.SOCKET_CHANNEL)
        self._recheck_sockets = recheck_sockets
        self._queue: asyncio.Queue[dict[str, Any]] = asyncio.Queue(MAX_QUEUED_MESSAGES)
        self._publisher = Redis.from_url(self.redis_url)

    async def publish_queued_messages(self) -> None:
        """Wait for a message, then publish every queued one in a single round trip."""
        messages = await get_queued_items(self._queue)
        try:
            async with (
                asyncio.timeout(settings.REDIS_TIMEOUT_SECONDS),
                self._publisher.pipeline(transaction=False) as pipeline,
            ):
                for message in messages:
                    pipeline.publish(self.channel, self.json.dumps(message))
                await pipeline.execute()
        except (RedisError, TimeoutError) as error:
            logger.error("Cannot publish %d messages to Redis: %r", len(messages), error)

    async def _publish(self, data: dict[str, Any]) -> None:
        try:
            self._queue.put_nowait(data)
        except asyncio.QueueFull:
            logger.error("Dropped a message: %d are waiting for Redis", MAX_QUEUED_MESSAGES)

    async def _listen(self) -> AsyncIterator[bytes]:
        """Resubscribe after a constant delay. The base class backs off for up to 60 s."""
        while True:
            try:
                async with Redis.from_url(self.redis_url) as client, client.pubsub() as pubsub:
                    await pubsub.subscribe(self.channel)
                    async for message in pubsub.listen():
                        if message["type"] == "message":
                            yield message["data"]
            except RedisError as error:
                logger.error("Cannot receive from Redis: %r", error)
            await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)

    async def _handle_emit(self, message: dict[str, Any]) -> None:
        """Deliver an event from any process. Rooms change before any later event is delivered."""
        if message["event"] == MEMBERSHIP_UPDATE:
            await self._recheck_sockets(message["room"])
        elif message["event"] == PUSH and (alert_id := message["data"][0]["alertId"]):
            # A user's room outlasts a revocation, and Redis can delay a push until after one.
            rooms = await run_with_database(filter_push_rooms, alert_id, message["room"])
            if not rooms:
                return
            message = message | {"room": rooms}
        await super()._handle_emit(message)
