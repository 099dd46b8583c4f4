from itertools import cycle
from uuid import UUID

from luxward.readings.events import publish_readings
from luxward.sockets.database import run_with_database

SITE_INTERVAL_SECONDS = 1
# Publishing every site at once would delay ingestion, so partitions are published round-robin.
PARTITION_COUNT = 4
PARTITION_INTERVAL_SECONDS = SITE_INTERVAL_SECONDS / PARTITION_COUNT


class ReadingCoalescer:
    """Limits `reading` events to one per site and interval, each with the latest values."""

    def __init__(self) -> None:
        self._partitions: list[set[UUID]] = [set() for _ in range(PARTITION_COUNT)]
        self._indexes = cycle(range(PARTITION_COUNT))

    def add_devices(self, site_ids_by_sensor: dict[UUID, UUID]) -> None:
        for device_id, site_id in site_ids_by_sensor.items():
            self._partitions[site_id.int % PARTITION_COUNT].add(device_id)

    async def publish_next_partition(self) -> None:
        index = next(self._indexes)
        device_ids, self._partitions[index] = self._partitions[index], set()
        if device_ids:
            await run_with_database(publish_readings, device_ids)
