import pytest

from luxward.core.rooms import get_site_room, get_zone_room
from luxward.readings.events import publish_readings
from tests.factories import ZoneFactory
from tests.helpers import run_commit_hooks


@pytest.fixture
def report_temperatures(site, gateway):
    """Report 21 °C in the default zone and 5 °C in another."""

    def publish_temperatures():
        sensors = [
            gateway.add_device("temp"),
            gateway.add_device("temp", zone=ZoneFactory(site=site)),
        ]
        gateway.send_reading(sensors[0], 21)
        gateway.send_reading(sensors[1], 5)
        with run_commit_hooks():
            publish_readings({sensor.id for sensor in sensors})

    return publish_temperatures


def test_readings_of_one_site_share_one_event(site, events, report_temperatures):
    report_temperatures()

    [payload] = events.list_payloads("reading", get_site_room(site.id))
    assert sorted(reading["value"] for reading in payload["readings"]) == [5, 21]


def test_occupant_gets_only_the_averages_of_the_assigned_zone(
    site, zone, gateway, occupant, events, report_temperatures
):
    gateway.add_device("lux", last_reading={"lux": 480})

    report_temperatures()

    assert events.list_payloads("reading", get_zone_room(zone.id)) == [
        {
            "siteId": str(site.id),
            "readings": [],
            "zones": [{"zoneId": str(zone.id), "temperatureC": 21, "lux": 480}],
        }
    ]
