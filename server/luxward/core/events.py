"""Publication of Socket.IO events from services, in any process."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import cache
from typing import Any

import socketio
from django.conf import settings
from django.db import transaction

APP_NAMESPACE = "/"


@dataclass(frozen=True)
class Event:
    name: str
    payload: Any
    rooms: list[str]
    namespace: str


EventSink = Callable[[Event], None]


def publish_event(
    name: str, build_payload: Callable[[], Any], *, rooms: list[str], namespace: str = APP_NAMESPACE
) -> None:
    """Emit an event to `rooms` once the current transaction commits.

    `build_payload` also runs after the commit, so that serialization holds no lock.
    """

    def emit_event() -> None:
        _sink(Event(name, build_payload(), rooms, namespace))

    transaction.on_commit(emit_event, robust=True)


def send_through_redis(event: Event) -> None:
    """Hand `event` to the server processes. This is the sink of a process without sockets."""
    _get_redis_manager().emit(event.name, event.payload, namespace=event.namespace, to=event.rooms)


def set_event_sink(sink: EventSink) -> None:
    global _sink
    _sink = sink


@cache
def _get_redis_manager() -> socketio.RedisManager:
    return socketio.RedisManager(
        settings.REDIS_URL,
        channel=settings.SOCKET_CHANNEL,
        write_only=True,
        redis_options=settings.REDIS_OPTIONS,
    )


_sink: EventSink = send_through_redis
