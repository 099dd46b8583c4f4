"""Decides whether the server or the gateway controls the zones."""

import asyncio
import logging
from collections.abc import Callable
from datetime import datetime
from typing import Literal

from luxward_control.messages import CommandMessage

logger = logging.getLogger(__name__)

RequestKind = Literal["heartbeat", "report"]


class OutageMonitor:
    """Each request kind has its own timer, since a server can answer one and fail the other."""

    def __init__(self, timeout_seconds: float, on_outage: Callable[[], None]) -> None:
        self.is_outage = False
        self._timeout_seconds = timeout_seconds
        self._on_outage = on_outage
        self._timers: dict[RequestKind, asyncio.TimerHandle] = {}
        self._ended_at: datetime | None = None

    def start_timer(self, kind: RequestKind) -> None:
        """Begin an outage unless `stop_timer` follows in time. A running timer is not restarted."""
        if kind not in self._timers:
            loop = asyncio.get_running_loop()
            self._timers[kind] = loop.call_later(self._timeout_seconds, self._begin_outage)

    def stop_timer(self, kind: RequestKind) -> None:
        if timer := self._timers.pop(kind, None):
            timer.cancel()

    def close(self) -> None:
        for kind in list(self._timers):
            self.stop_timer(kind)

    def end_outage(self, server_time: datetime) -> None:
        """`server_time` must have been read after the server stored the backlog."""
        self.is_outage = False
        self._ended_at = server_time
        logger.info("The backlog is stored, and the server controls the zones again")

    def is_superseded(self, command: CommandMessage) -> bool:
        """Return whether the server's zone rules issued `command` without being in control."""
        if command.decided_at is None:
            return False
        return self.is_outage or command.decided_at < (self._ended_at or command.decided_at)

    def _begin_outage(self) -> None:
        if not self.is_outage:
            self.is_outage = True
            logger.info("No response for %g s: running the zones locally", self._timeout_seconds)
            self._on_outage()
