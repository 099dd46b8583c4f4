from uuid import UUID, uuid4

import pytest

from luxward.sockets.reading_coalescer import PARTITION_COUNT, ReadingCoalescer


@pytest.fixture
def publications(monkeypatch):
    device_id_sets = []
    monkeypatch.setattr("luxward.sockets.reading_coalescer.publish_readings", device_id_sets.append)
    return device_id_sets


async def run_interval(coalescer):
    for _ in range(PARTITION_COUNT):
        await coalescer.publish_next_partition()


async def test_readings_of_one_site_are_published_together(publications):
    coalescer, site_id, device_ids = ReadingCoalescer(), uuid4(), {uuid4(), uuid4()}
    for device_id in device_ids:
        coalescer.add_devices({device_id: site_id})

    await run_interval(coalescer)

    assert publications == [device_ids]


async def test_every_reading_is_published_once(publications):
    coalescer = ReadingCoalescer()
    site_ids_by_sensor = {uuid4(): UUID(int=index) for index in range(2 * PARTITION_COUNT)}
    coalescer.add_devices(site_ids_by_sensor)

    await run_interval(coalescer)
    await run_interval(coalescer)

    assert sorted(id for ids in publications for id in ids) == sorted(site_ids_by_sensor)
