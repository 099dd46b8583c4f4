import pytest

from luxward.readings.models import Reading
from tests.factories import DeviceFactory, ZoneFactory
from tests.helpers import count_queries, get_error


@pytest.fixture
def zones_path(site):
    return f"/sites/{site.id}/zones"


def test_new_zone_is_in_auto_with_a_ten_minute_timeout(owner_api, zones_path):
    zone = owner_api.post(zones_path, {"name": "Lobby"}).json()

    assert (zone["mode"], zone["vacancyTimeoutMin"]) == ("auto", 10)


def test_artwork_defaults_from_the_site_type(owner_api, site, zones_path):
    site.type = "condo_common"
    site.save()

    assert owner_api.post(zones_path, {"name": "Hall"}).json()["artwork"] == "lobby"


def test_rename_is_published_with_a_higher_revision(owner_api, zone, events):
    owner_api.patch(f"/zones/{zone.id}", {"name": "Phòng họp"})

    [published_zone] = events.list_payloads("zone:update")[-1]["zones"]
    assert (published_zone["name"], published_zone["revision"]) == ("Phòng họp", zone.revision + 1)


@pytest.mark.parametrize(("minutes", "expected_code"), [(0, "min_value"), (121, "max_value")])
def test_vacancy_timeout_out_of_range_is_refused(owner_api, zone, minutes, expected_code):
    response = owner_api.patch(f"/zones/{zone.id}", {"vacancyTimeoutMin": minutes})

    assert get_error(response) == (400, expected_code, "vacancyTimeoutMin")


def test_temperature_is_the_mean_of_the_online_sensors(owner_api, zone, gateway):
    gateway.add_device("temp", last_reading={"temp": 24})
    gateway.add_device("temp", last_reading={"temp": 25})
    gateway.add_device("temp", last_reading={"temp": 40}, state="offline")

    assert owner_api.get_zone(zone)["temperatureC"] == 24.5


def test_light_level_is_the_mean_of_the_lights_that_are_on(owner_api, zone, gateway, light):
    gateway.add_device("light", last_reading={"on": True, "level": 40})
    gateway.add_device("light", last_reading={"on": True})

    assert owner_api.get_zone(zone)["lights"] == {"count": 3, "onCount": 2, "level": 70}


def test_occupant_lists_only_the_assigned_zone(occupant_api, site, zone, zones_path):
    ZoneFactory(site=site)

    assert [item["id"] for item in occupant_api.get(zones_path).json()] == [str(zone.id)]


def test_deletion_removes_the_zones_devices(owner_api, site, zone, light):
    owner_api.delete(f"/zones/{zone.id}")

    assert owner_api.get(f"/sites/{site.id}/devices").json() == []


def test_deletion_keeps_the_devices_readings(owner_api, zone, gateway, pir):
    gateway.send_reading(pir, 1)

    owner_api.delete(f"/zones/{zone.id}")

    assert Reading.objects.filter(device=pir).count() == 1


def test_deletion_cancels_pending_commands(owner_api, zone, light):
    command = owner_api.send_command(zone, "on").json()

    owner_api.delete(f"/zones/{zone.id}")

    assert owner_api.get_command(command)["error"] == "cancelled"


def test_deletion_is_published(owner_api, site, zone, events):
    owner_api.delete(f"/zones/{zone.id}")

    assert events.list_payloads("zone:delete") == [{"siteId": str(site.id), "zoneId": str(zone.id)}]


def test_query_count_is_independent_of_the_zone_count(owner_api, site, light, zones_path):
    expected_count = count_queries(lambda: owner_api.get(zones_path))
    DeviceFactory.create_batch(10, zone__site=site)

    assert count_queries(lambda: owner_api.get(zones_path)) == expected_count
