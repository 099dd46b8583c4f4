"""The ASGI application: Socket.IO with its background tasks, in front of Django."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from typing import Any

import socketio

from luxward.core.events import Event, send_through_redis, set_event_sink
from luxward.ingestion.uptime import RECORD_INTERVAL, record_uptime
from luxward.sockets.app_namespace import AppNamespace
from luxward.sockets.database import run_with_database
from luxward.sockets.gateway_namespace import GatewayNamespace
from luxward.sockets.group_commit import GroupCommitter
from luxward.sockets.reading_coalescer import ReadingCoalescer
from luxward.sockets.redis_manager import QueuedRedisManager

logger = logging.getLogger(__name__)

Step = Callable[[], Awaitable[None]]


class SocketRuntime:
    def __init__(self) -> None:
        app_namespace = AppNamespace()
        coalescer = ReadingCoalescer()
        committer = GroupCommitter(on_readings=coalescer.add_devices)
        manager = QueuedRedisManager(app_namespace.recheck_sockets)
        # Sockets authenticate with a token or a secret, never a cookie, so any origin is safe.
        self.server = socketio.AsyncServer(
            async_mode="asgi",
            client_manager=manager,
            transports=["websocket"],
            cors_allowed_origins="*",
        )
        self.server.register_namespace(app_namespace)
        self.server.register_namespace(GatewayNamespace(committer))

        self._events: asyncio.Queue[Event] = asyncio.Queue()
        self._tasks: list[asyncio.Task[None]] = []
        self._steps: list[Step] = [
            self._emit_next_event,
            committer.commit_next_group,
            manager.publish_next_message,
            coalescer.publish_after_interval,
            app_namespace.recheck_after_interval,
            _record_uptime_after_interval,
        ]

    async def start_tasks(self) -> None:
        loop = asyncio.get_running_loop()

        def enqueue_event(event: Event) -> None:
            loop.call_soon_threadsafe(self._events.put_nowait, event)

        set_event_sink(enqueue_event)
        self._tasks = [asyncio.create_task(_repeat_step(step)) for step in self._steps]

    async def stop_tasks(self) -> None:
        set_event_sink(send_through_redis)
        for task in self._tasks:
            task.cancel()
        await asyncio.gather(*self._tasks, return_exceptions=True)

    async def _emit_next_event(self) -> None:
        event = await self._events.get()
        await self.server.emit(event.name, event.payload, to=event.rooms, namespace=event.namespace)


def create_application(http_application: Any) -> socketio.ASGIApp:
    runtime = SocketRuntime()
    return socketio.ASGIApp(
        runtime.server,
        http_application,
        on_startup=runtime.start_tasks,
        on_shutdown=runtime.stop_tasks,
    )


async def _record_uptime_after_interval() -> None:
    await asyncio.sleep(RECORD_INTERVAL.total_seconds())
    await run_with_database(record_uptime)


async def _repeat_step(step: Step) -> None:
    while True:
        try:
            await step()
        except Exception:
            logger.exception("Background step %s failed", step.__name__)
