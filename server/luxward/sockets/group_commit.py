"""Group commit: messages that arrive during one transaction share the next one."""

import asyncio
import logging
from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID

from django.conf import settings
from django.db import OperationalError

from luxward.ingestion.messages import ReceivedMessage, ReceivedReport
from luxward.ingestion.services import ingest_messages
from luxward.sockets.database import run_with_database

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Submission:
    message: ReceivedMessage
    last_sequence: asyncio.Future[int | None]

    @property
    def event_count(self) -> int:
        return len(self.message.events) if isinstance(self.message, ReceivedReport) else 1

    def set_result(self, last_sequence: int | None) -> None:
        if not self.last_sequence.cancelled():
            self.last_sequence.set_result(last_sequence)


class GroupCommitter:
    def __init__(self, on_readings: Callable[[dict[UUID, UUID]], None]) -> None:
        self._queue: asyncio.Queue[Submission] = asyncio.Queue()
        self._on_readings = on_readings

    async def commit_message(self, message: ReceivedMessage) -> int | None:
        """Return the gateway's last stored sequence, or None if `message` was not committed."""
        submission = Submission(message, asyncio.get_running_loop().create_future())
        self._queue.put_nowait(submission)
        return await submission.last_sequence

    async def commit_next_group(self) -> None:
        group = [await self._queue.get()]
        event_count = group[0].event_count
        while not self._queue.empty() and event_count < settings.MAX_GROUP_EVENTS:
            group.append(self._queue.get_nowait())
            event_count += group[-1].event_count
        await self._commit_group(group)

    async def _commit_group(self, group: list[Submission]) -> None:
        try:
            result = await run_with_database(ingest_messages, [item.message for item in group])
        except Exception as error:
            await self._handle_failure(group, error)
            return
        for submission in group:
            submission.set_result(result.last_sequences.get(submission.message.gateway_id))
        self._on_readings(result.site_ids_by_sensor)

    async def _handle_failure(self, group: list[Submission], error: Exception) -> None:
        """Bisect `group` to isolate a failing message, unless the database itself failed."""
        if len(group) > 1 and not isinstance(error, OperationalError):
            middle_index = len(group) // 2
            await self._commit_group(group[:middle_index])
            await self._commit_group(group[middle_index:])
            return
        logger.error("Could not commit %d gateway messages", len(group), exc_info=error)
        for submission in group:
            submission.set_result(None)
