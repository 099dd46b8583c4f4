"""The buffer that keeps events on disk until the server has stored them."""

import asyncio
import logging
from collections.abc import Awaitable, Callable, Sequence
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
from luxward_gateway.local.outage import OutageMonitor
from luxward_gateway.local.tracker import ZoneTracker
from luxward_gateway.storage import GatewayStorage
from luxward_gateway.timing import Backoff, Timing

logger = logging.getLogger(__name__)


class ReportBuffer:
    def __init__(
        self,
        storage: GatewayStorage,
        tracker: ZoneTracker,
        monitor: OutageMonitor,
        clock: ServerClock,
        timing: Timing,
    ) -> None:
        self._storage = storage
        self._tracker = tracker
        self._monitor = monitor
        self._clock = clock
        self._timing = timing
        self._report_requested = asyncio.Event()
        self._is_backlog_open = False

    def add_events(self, events: Sequence[DeviceEvent], *, is_snapshot: bool = False) -> None:
        if not events:
            return
        now = self._clock.get_time()
        numbered_events = enumerate(events, start=self._storage.get_last_sequence() + 1)
        self._storage.append_events(
            [
                self._tracker.track_event(_build_gateway_event(event, sequence, now, is_snapshot))
                for sequence, event in numbered_events
            ]
        )
        self.request_report()

    def request_report(self) -> None:
        self._report_requested.set()

    async def send_reports(
        self, connection: ServerConnection, fetch_server_time: Callable[[], Awaitable[datetime]]
    ) -> NoReturn:
        """Send events as soon as they are added, oldest first, with one report in flight.

        During an outage every report has `hasMore`, which suspends the server's automation. The
        first report without it, which may be empty, follows the end of local control.
        """
        backoff = Backoff(self._timing)
        while True:
            self._report_requested.clear()
            events = self._storage.list_events(limit=MAX_REPORT_EVENTS + 1)
            is_complete = len(events) <= MAX_REPORT_EVENTS
            has_more = self._monitor.is_outage or not is_complete
            if not (events or has_more or self._is_backlog_open):
                await self._report_requested.wait()
            elif await self._send_report(connection, events[:MAX_REPORT_EVENTS], has_more):
                backoff.reset()
                self._monitor.stop_timer("report")
                self._is_backlog_open = has_more
                if has_more and is_complete:
                    self._monitor.end_outage(await fetch_server_time())
            else:
                await backoff.wait()

    async def _send_report(
        self, connection: ServerConnection, events: list[GatewayEvent], has_more: bool
    ) -> bool:
        """Delete the `events` that the server acknowledges, and return whether all were."""
        self._monitor.start_timer("report")
        report = Report(events=[event.to_payload() for event in events], has_more=has_more)
        ack = ReportAck.model_validate(await connection.send_request("report", report.to_payload()))
        if ack.last_sequence is None:
            logger.warning("The server rejected a report: %s", ack.error)
            return False
        last_sequence = events[-1].sequence if events else 0
        self._storage.delete_events(min(ack.last_sequence, last_sequence))
        return ack.last_sequence >= last_sequence


def _build_gateway_event(
    event: DeviceEvent, sequence: int, now: datetime, is_snapshot: bool
) -> GatewayEvent:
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
        is_snapshot=is_snapshot or None,
    )
