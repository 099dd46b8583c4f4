import pytest

from tests.factories import ZoneFactory
from tests.helpers import parse_site_time


@pytest.fixture
def get_monday_shares(owner_api, site):
    def get_hours_8_to_10(**query):
        return owner_api.get(f"/sites/{site.id}/occupancy-heatmap", query).json()["shares"][1][8:11]

    return get_hours_8_to_10


def test_share_is_time_occupied_not_a_message_count(clock, gateway, pir, get_monday_shares):
    for _ in range(5):
        gateway.send_reading(pir, 1)
    clock.jump_to("09:15")
    gateway.send_reading(pir, 0)
    clock.jump_to("11:00")

    assert get_monday_shares() == [None, 0.25, 0]


def test_site_share_is_the_mean_of_the_zones_with_sensors(
    clock, site, gateway, pir, get_monday_shares
):
    ZoneFactory(site=site)
    gateway.send_reading(pir, 1)
    gateway.send_reading(gateway.add_device("pir", zone=ZoneFactory(site=site)), 0)
    clock.jump_to("10:00")

    assert (get_monday_shares()[1], get_monday_shares(zoneId=pir.zone_id)[1]) == (0.5, 1)


def test_backlog_corrects_hours_that_were_rolled_up(clock, gateway, pir, get_monday_shares):
    gateway.send_reading(pir, 1)
    clock.jump_to("11:00")
    get_monday_shares()

    gateway.send_reading(pir, 0, at=parse_site_time("09:30"))

    assert get_monday_shares() == [None, 0.5, 0]
