from datetime import timedelta

import pytest

from luxward.devices.models import DeviceSettings
from luxward.ingestion.config import build_config
from luxward_control.messages import GatewayConfig
from tests.factories import DoorGrantFactory
from tests.fake_gateway import FakeGateway
from tests.helpers import START_TIME, run_sweep


def fetch_config(gateway):
    """Return the config as a gateway parses it."""
    return GatewayConfig.model_validate(build_config(gateway.row.id).to_payload())


def list_sent_zones(events):
    run_sweep()
    return [GatewayConfig.model_validate(item).zones[0] for item in events.list_payloads("config")]


@pytest.fixture
def configured_zone(owner_api, zone, light):
    owner_api.patch(f"/zones/{zone.id}", {"vacancyTimeoutMin": 3})
    owner_api.create_schedule(zone, "08:00", "18:00")
    owner_api.create_closed_day(zone, "2027-01-06", "2027-01-06")
    run_sweep()


def test_config_round_trips_through_its_payload(gateway, configured_zone):
    assert fetch_config(gateway) == build_config(gateway.row.id)


def test_zone_has_its_settings(gateway, configured_zone):
    assert fetch_config(gateway).zones[0].settings.vacancy_timeout == timedelta(minutes=3)


def test_zone_has_its_current_mode(gateway, configured_zone):
    assert fetch_config(gateway).zones[0].memory.mode == "stealth"


def test_zone_has_its_calendar(gateway, configured_zone):
    calendar = fetch_config(gateway).zones[0].calendar

    assert (len(calendar.schedules), len(calendar.closed_days)) == (1, 1)


def test_nested_keys_are_in_camel_case(gateway, light):
    [zone] = build_config(gateway.row.id).to_payload()["zones"]

    assert zone["settings"]["vacancyTimeout"] == "PT10M"


def test_door_has_its_contact_serial(gateway):
    gateway.add_device("door", settings=DeviceSettings(contact_serial="CONTACT1"))

    assert fetch_config(gateway).devices[0].contact_serial == "CONTACT1"


def test_motion_sensor_is_remote_only_for_the_other_gateways(zone, events, gateway, light):
    other_gateway = FakeGateway(zone, events)
    other_gateway.add_device("pir")

    assert fetch_config(gateway).zones[0].has_remote_motion_sensors
    assert not fetch_config(other_gateway).zones[0].has_remote_motion_sensors


def test_devices_of_another_gateway_are_omitted(zone, events, gateway, light):
    FakeGateway(zone, events).add_device("pir")

    assert [device.serial for device in fetch_config(gateway).devices] == [light.serial]


def test_override_sends_a_config(events, gateway, light):
    gateway.send_state(light, on=True, source="manual")

    [zone] = list_sent_zones(events)
    assert zone.memory.override_started_at == START_TIME


def test_enabling_an_aircon_unit_sends_a_config(events, gateway):
    unit = gateway.add_device("aircon", last_reading={"on": False})

    gateway.send_state(unit, on=True, setpointC=22, source="manual")

    [zone] = list_sent_zones(events)
    assert [address.serial for address in zone.enabled_aircon_units] == [unit.serial]
    assert zone.settings.aircon.setpoint_c == 22


def test_authorised_entry_sends_a_config(
    owner_api, occupant, occupant_api, zone, events, gateway, door
):
    DoorGrantFactory(device=door, membership=occupant, disarm_zone_ids=[zone.id])
    owner_api.send_command(zone, "mode", mode="antitheft")
    run_sweep()

    gateway.send_acks([occupant_api.open_door(door).json()])

    assert [item.memory.mode for item in list_sent_zones(events)] == ["antitheft", "auto"]


def test_motion_and_its_commands_send_no_config(events, gateway, light, pir):
    gateway.send_motion(pir)
    gateway.execute_commands()

    assert list_sent_zones(events) == []
