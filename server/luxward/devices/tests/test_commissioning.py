import pytest

from luxward.ingestion.connections import store_inventory
from luxward_control.messages import Inventory
from tests.factories import DeviceFactory, GatewayFactory
from tests.helpers import count_queries, get_error


@pytest.fixture
def add_lights(owner_api, site, zone, gateway):
    fields = {"type": "light", "name": "Light", "zoneId": zone.id, "gatewayId": gateway.row.id}

    def post_batch(serials):
        body = {"devices": [fields | {"serial": serial} for serial in serials]}
        return owner_api.post(f"/sites/{site.id}/devices/batch", body)

    return post_batch


def test_discovered_list_omits_added_devices(owner_api, site, gateway, light):
    devices = [{"serial": serial, "type": "light"} for serial in (light.serial, "0xa1b2")]
    store_inventory(gateway.row.id, Inventory(devices=devices))

    discovered = owner_api.get(f"/sites/{site.id}/discovered-devices").json()

    assert [device["serial"] for device in discovered] == ["A1B2"]


def test_discovered_list_omits_another_sites_serial(owner_api, site, gateway):
    devices = [{"serial": DeviceFactory().serial, "type": "pir"}]
    store_inventory(gateway.row.id, Inventory(devices=devices))

    assert owner_api.get(f"/sites/{site.id}/discovered-devices").json() == []


def test_device_in_two_inventories_is_listed_for_the_online_gateway(owner_api, site, gateway):
    inventory = Inventory(devices=[{"serial": "A1B2", "type": "light"}])
    for row in (gateway.row, GatewayFactory(site=site, status="offline")):
        store_inventory(row.id, inventory)

    discovered = owner_api.get(f"/sites/{site.id}/discovered-devices").json()

    assert [device["gatewayId"] for device in discovered] == [str(gateway.row.id)]


def test_query_count_is_the_same_for_1_and_120_devices(add_lights):
    expected_count = count_queries(lambda: add_lights(["FIRST"]))

    assert (
        count_queries(lambda: add_lights(f"LIGHT{index}" for index in range(120))) == expected_count
    )


def test_one_foreign_serial_prevents_the_whole_batch(site, add_lights):
    response = add_lights(["A1B2", DeviceFactory().serial])

    assert (get_error(response)[1], site.devices.count()) == ("serial_in_other_site", 0)


def test_blink_reaches_the_gateway(owner_api, light, events):
    owner_api.post(f"/devices/{light.id}/identify")

    assert events.list_payloads("device:identify") == [
        {"serial": light.serial, "type": "light", "endpoint": ""}
    ]


def test_door_cannot_blink(owner_api, door):
    assert owner_api.post(f"/devices/{door.id}/identify").status_code == 400


def test_retry_sends_a_pairing_request(owner_api, gateway, events):
    device = gateway.add_device("light", state="pending")

    owner_api.post(f"/devices/{device.id}/pair")

    assert [payload["serial"] for payload in events.list_payloads("device:pair")] == [device.serial]


def test_retry_restarts_the_pending_time(owner_api, clock, gateway):
    device = gateway.add_device("light", state="pending")
    clock.advance_to("09:06")

    response = owner_api.post(f"/devices/{device.id}/pair")

    assert response.json()["stateChangedAt"] == "2027-01-04T09:06:00+08:00"


def test_offline_light_cannot_blink(owner_api, gateway, light):
    gateway.send_state(light, online=False)

    assert get_error(owner_api.post(f"/devices/{light.id}/identify"))[1] == "device_offline"


def test_retry_needs_an_online_gateway(owner_api, zone):
    device = DeviceFactory(zone=zone, state="pending", gateway__status="offline")

    assert get_error(owner_api.post(f"/devices/{device.id}/pair"))[1] == "gateway_offline"
