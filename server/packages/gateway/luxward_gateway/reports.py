"""The buffer that keeps events on disk until the server has stored them."""

import asyncio
import logging
from collections.abc import Sequence
from datetime import datetime
from typing import NoReturn

from luxward_control.messages import (
    MAX_REPORT_EVENTS,
    Access,
    DeviceState,
    GatewayEvent,
    Reading,
    Report,
    ReportAck,
)
from luxward_gateway.clock import ServerClock
from luxward_gateway.connection import ServerConnection
from luxward_gateway.driver import DeviceEvent
from luxward_gateway.storage import GatewayStorage
from luxward_gateway.timing import Backoff, Timing

logger = logging.getLogger(__name__)


class ReportBuffer:
    def __init__(self, storage: GatewayStorage, clock: ServerClock, timing: Timing) -> None:
        self._storage = storage
        self._clock = clock
        self._timing = timing
        self._events_added = asyncio.Event()

    def add_events(self, events: Sequence[DeviceEvent]) -> None:
        if not events:
            return
        now = self._clock.get_time()
        numbered_events = enumerate(events, start=self._storage.get_last_sequence() + 1)
        self._storage.append_events(
            [_build_gateway_event(event, sequence, now) for sequence, event in numbered_events]
        )
        self._events_added.set()

    async def send_reports(self, connection: ServerConnection) -> NoReturn:
        """Send events as soon as they are added, oldest first, with one report in flight."""
        backoff = Backoff(self._timing)
        while True:
            self._events_added.clear()
            events = self._storage.list_events(limit=MAX_REPORT_EVENTS + 1)
            has_more = len(events) > MAX_REPORT_EVENTS
            if not events:
                await self._events_added.wait()
            elif await self._send_report(connection, events[:MAX_REPORT_EVENTS], has_more):
                backoff.reset()
            else:
                await backoff.wait()

    async def _send_report(
        self, connection: ServerConnection, events: list[GatewayEvent], has_more: bool
    ) -> bool:
        """Delete the `events` that the server acknowledges, and return whether all were."""
        report = Report(events=[event.to_payload() for event in events], has_more=has_more)
        ack = ReportAck.model_validate(await connection.send_request("report", report.to_payload()))
        if ack.last_sequence is None:
            logger.warning("The server rejected a report: %s", ack.error)
            return False
        self._storage.delete_events(min(ack.last_sequence, events[-1].sequence))
        return ack.last_sequence >= events[-1].sequence


def _build_gateway_event(event: DeviceEvent, sequence: int, now: datetime) -> GatewayEvent:
    content = event.content
    return GatewayEvent(
        sequence=sequence,
        at=now - event.age,
        serial=event.address.serial,
        type=event.address.type,
        endpoint=event.address.endpoint,
        reading=content if isinstance(content, Reading) else None,
        state=content if isinstance(content, DeviceState) else None,
        access=content if isinstance(content, Access) else None,
    )
