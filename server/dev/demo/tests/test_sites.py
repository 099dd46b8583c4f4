import random
from datetime import UTC, datetime

import pytest

from dev.demo.sites import DEMO_SITES, HARBOUR_POINT
from dev.simulator.driver import SimulatedDriver

HOURS = [datetime(2027, 3, 1, hour, tzinfo=UTC) for hour in range(24)]


def list_occupied_rooms(driver):
    return [room.layout.name for room in driver.rooms if room.is_occupied]


@pytest.mark.parametrize("site", DEMO_SITES, ids=lambda site: site.name)
def test_site_starts_with_an_occupied_room_at_any_hour(site):
    for now in HOURS:
        assert list_occupied_rooms(SimulatedDriver(site.gateway, {}, now, random.Random()))


def test_store_room_stays_empty_all_day():
    driver = SimulatedDriver(HARBOUR_POINT.gateway, {}, HOURS[0], random.Random())

    for now in HOURS:
        driver.advance_time(now, elapsed_seconds=3600)

        assert "Store room" not in list_occupied_rooms(driver)
