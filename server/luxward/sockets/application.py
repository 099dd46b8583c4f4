"""The ASGI application: Socket.IO with its background tasks, in front of Django."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from typing import Any, cast

import socketio

from luxward.core.body_limit import BodyLimitMiddleware
from luxward.core.events import APP_NAMESPACE, Event, send_through_redis, set_event_sink
from luxward.ingestion.uptime import RECORD_INTERVAL, record_uptime
from luxward.sockets.app_namespace import AppNamespace
from luxward.sockets.database import run_with_database
from luxward.sockets.gateway_namespace import GatewayNamespace
from luxward.sockets.group_commit import GroupCommitter
from luxward.sockets.queues import get_queued_items
from luxward.sockets.reading_coalescer import PARTITION_INTERVAL_SECONDS, ReadingCoalescer
from luxward.sockets.redis_manager import QueuedRedisManager
from luxward_control.messages import GATEWAY_NAMESPACE

logger = logging.getLogger(__name__)

# Rechecking covers a sign-out, a removal, and a membership event lost while Redis was down.
RECHECK_INTERVAL_SECONDS = 3

Step = Callable[[], Awaitable[None]]


class SocketRuntime:
    def __init__(self) -> None:
        app_namespace = AppNamespace()
        coalescer = ReadingCoalescer()
        committer = GroupCommitter(on_readings=coalescer.add_devices)
        gateway_namespace = GatewayNamespace(committer)
        manager = QueuedRedisManager(app_namespace.recheck_sockets)
        # Sockets authenticate with a token or a secret, never a cookie, so any origin is safe.
        self.server = socketio.AsyncServer(
            async_mode="asgi",
            client_manager=manager,
            transports=["websocket"],
            cors_allowed_origins="*",
        )
        self.server.register_namespace(app_namespace)
        self.server.register_namespace(gateway_namespace)

        # With a queue of their own, commands never wait behind events for phones.
        self._events: dict[str, asyncio.Queue[Event]] = {
            APP_NAMESPACE: asyncio.Queue(),
            GATEWAY_NAMESPACE: asyncio.Queue(),
        }
        self._tasks: list[asyncio.Task[None]] = []
        # Each step repeats after its delay in seconds. A step without one waits on its own queue.
        self._step_delays: dict[Step, float] = {
            self._emit_next_app_event: 0,
            self._emit_gateway_events: 0,
            committer.commit_next_group: 0,
            manager.publish_queued_messages: 0,
            coalescer.publish_next_partition: PARTITION_INTERVAL_SECONDS,
            app_namespace.recheck_sockets: RECHECK_INTERVAL_SECONDS,
            gateway_namespace.disconnect_removed_gateways: RECHECK_INTERVAL_SECONDS,
            _record_uptime: RECORD_INTERVAL.total_seconds(),
        }

    async def start_tasks(self) -> None:
        loop = asyncio.get_running_loop()

        def enqueue_event(event: Event) -> None:
            loop.call_soon_threadsafe(self._events[event.namespace].put_nowait, event)

        set_event_sink(enqueue_event)
        self._tasks = [
            asyncio.create_task(repeat_step(step, delay))
            for step, delay in self._step_delays.items()
        ]

    async def stop_tasks(self) -> None:
        set_event_sink(send_through_redis)
        for task in self._tasks:
            task.cancel()
        await asyncio.gather(*self._tasks, return_exceptions=True)

    async def _emit_next_app_event(self) -> None:
        """Emit one at a time, since an event can change the rooms that the next one reaches."""
        await self._emit_event(await self._events[APP_NAMESPACE].get())

    async def _emit_gateway_events(self) -> None:
        """Emit a zone's commands together. The tasks start in order, which keeps theirs."""
        events = await get_queued_items(self._events[GATEWAY_NAMESPACE])
        await asyncio.gather(*map(self._emit_event, events))

    async def _emit_event(self, event: Event) -> None:
        await self.server.emit(event.name, event.payload, to=event.rooms, namespace=event.namespace)


def create_application(http_application: Any) -> socketio.ASGIApp:
    runtime = SocketRuntime()
    return socketio.ASGIApp(
        runtime.server,
        BodyLimitMiddleware(http_application),
        on_startup=runtime.start_tasks,
        on_shutdown=runtime.stop_tasks,
    )


async def _record_uptime() -> None:
    await run_with_database(record_uptime)


async def repeat_step(step: Step, delay_seconds: float) -> None:
    # Python 3.11's `asyncio.wait_for`, which the Redis client uses, can swallow a cancellation.
    while not cast(asyncio.Task[None], asyncio.current_task()).cancelling():
        if delay_seconds:
            await asyncio.sleep(delay_seconds)
        try:
            await step()
        except Exception:
            logger.exception("Background step %s failed", step.__name__)
