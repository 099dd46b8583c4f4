"""A gateway's config depends on the motion sensors that other gateways have in its zones."""

from luxward.devices.models import ConfigRefresh
from luxward.devices.services import add_device, add_gateway
from tests.factories import ZoneFactory


def add_remote_sensor(zone):
    gateway = add_gateway(site=zone.site, serial="GW" + "B" * 20)
    return add_device(
        site=zone.site,
        gateway_id=gateway.id,
        zone_id=zone.id,
        serial="PIR1",
        type="pir",
        name="PIR",
    )


def get_refreshed_gateway_ids():
    return set(ConfigRefresh.objects.values_list("gateway_id", flat=True))


def test_added_sensor_refreshes_every_gateway_of_its_zone(zone, light):
    ConfigRefresh.objects.all().delete()

    sensor = add_remote_sensor(zone)

    assert get_refreshed_gateway_ids() == {light.gateway_id, sensor.gateway_id}


def test_moved_sensor_refreshes_every_gateway_of_its_old_zone(owner_api, site, zone, light):
    sensor = add_remote_sensor(zone)
    ConfigRefresh.objects.all().delete()

    owner_api.patch(f"/devices/{sensor.id}", {"zoneId": ZoneFactory(site=site).id})

    assert get_refreshed_gateway_ids() == {light.gateway_id, sensor.gateway_id}


def test_removed_sensor_refreshes_every_gateway_of_its_zone(owner_api, zone, light):
    sensor = add_remote_sensor(zone)
    ConfigRefresh.objects.all().delete()

    owner_api.delete(f"/devices/{sensor.id}")

    assert get_refreshed_gateway_ids() == {light.gateway_id, sensor.gateway_id}
