from uuid import UUID

from luxward.readings.events import publish_readings
from luxward.sockets.database import run_with_database


class ReadingCoalescer:
    """Limits `reading` events to one per site and interval, each with the latest values."""

    def __init__(self) -> None:
        self._device_ids: set[UUID] = set()

    def add_devices(self, device_ids: set[UUID]) -> None:
        self._device_ids |= device_ids

    async def publish_readings(self) -> None:
        device_ids, self._device_ids = self._device_ids, set()
        if device_ids:
            await run_with_database(publish_readings, device_ids)
