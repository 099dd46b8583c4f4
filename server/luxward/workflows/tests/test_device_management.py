import pytest

from tests.factories import ZoneFactory
from tests.helpers import FULL_ON, OFF


@pytest.fixture
def other_zone(site):
    return ZoneFactory(site=site)


@pytest.fixture
def aircon(gateway):
    unit = gateway.add_device("aircon")
    gateway.send_state(unit, on=True, setpointC=21, airconMode="heat", fanMode="auto")
    return unit


def test_device_can_be_renamed(owner_api, light):
    owner_api.patch(f"/devices/{light.id}", {"name": " Desk lamp "})

    assert owner_api.get_device(light)["name"] == "Desk lamp"


def test_temperature_limits_can_be_exactly_two_degrees_apart(owner_api, gateway):
    sensor = gateway.add_device("temp")

    response = owner_api.patch(f"/devices/{sensor.id}", {"minTempC": 2.1, "maxTempC": 4.1})

    assert response.status_code == 200


def test_moved_aircon_follows_its_new_zone(owner_api, gateway, aircon, other_zone):
    owner_api.send_command(other_zone, "mode", mode="off")

    owner_api.patch(f"/devices/{aircon.id}", {"zoneId": other_zone.id})

    assert gateway.execute_commands() == [OFF]


def test_deleted_zones_aircon_follows_its_new_zone(owner_api, zone, gateway, aircon, other_zone):
    owner_api.send_command(other_zone, "mode", mode="off")

    owner_api.delete(f"/zones/{zone.id}?moveDevicesTo={other_zone.id}")

    assert gateway.execute_commands() == [OFF]


def test_zones_first_aircon_keeps_its_settings_after_a_move(owner_api, gateway, aircon, other_zone):
    gateway.send_reading(gateway.add_device("pir", zone=other_zone), 1)

    owner_api.patch(f"/devices/{aircon.id}", {"zoneId": other_zone.id})

    assert gateway.execute_commands() == []


def test_removing_the_only_aircon_ends_eco(owner_api, clock, zone, gateway, pir, aircon):
    gateway.send_motion(pir)
    clock.advance_by(minutes=10)

    owner_api.delete(f"/devices/{aircon.id}")

    zone.refresh_from_db()
    assert not zone.is_eco


def test_unchanged_zone_cancels_no_command(owner_api, zone, light):
    command = owner_api.send_command(light, "on").json()

    owner_api.patch(f"/devices/{light.id}", {"name": "Desk lamp", "zoneId": zone.id})

    assert owner_api.get_command(command)["status"] == "queued"


def test_moved_light_follows_its_new_zone(owner_api, gateway, light, other_zone):
    gateway.send_reading(gateway.add_device("pir", zone=other_zone), 1)

    owner_api.patch(f"/devices/{light.id}", {"zoneId": other_zone.id})

    assert gateway.execute_commands() == [FULL_ON]


def test_moved_sensor_no_longer_occupies_its_old_zone(owner_api, zone, gateway, pir, other_zone):
    gateway.send_reading(pir, 1)

    owner_api.patch(f"/devices/{pir.id}", {"zoneId": other_zone.id})

    assert owner_api.get_zone(zone)["occupancy"] == "no_sensor"


def test_device_cannot_move_to_another_site(owner_api, light):
    assert owner_api.patch(f"/devices/{light.id}", {"zoneId": ZoneFactory().id}).status_code == 404


def test_removed_sensor_keeps_its_readings_and_gets_no_more(owner_api, gateway, pir):
    gateway.send_reading(pir, 1)

    owner_api.delete(f"/devices/{pir.id}")
    gateway.send_reading(pir, 0)

    assert pir.readings.count() == 1


def test_deleted_zones_devices_can_move(owner_api, zone, light, other_zone):
    owner_api.delete(f"/zones/{zone.id}?moveDevicesTo={other_zone.id}")

    assert owner_api.get_device(light)["zoneId"] == str(other_zone.id)


def test_devices_cannot_move_to_the_deleted_zone(owner_api, zone, light):
    assert owner_api.delete(f"/zones/{zone.id}?moveDevicesTo={zone.id}").status_code == 404


def test_gateway_rename_is_published(owner_api, gateway, events):
    owner_api.patch(f"/gateways/{gateway.row.id}", {"name": "Level 3"})

    assert events.list_payloads("gateway:status")[0]["name"] == "Level 3"


@pytest.mark.parametrize("collection", ["gateways", "devices"])
def test_gateway_removal_also_removes_its_devices(owner_api, site, gateway, light, collection):
    owner_api.delete(f"/gateways/{gateway.row.id}")

    assert owner_api.get(f"/sites/{site.id}/{collection}").json() == []
