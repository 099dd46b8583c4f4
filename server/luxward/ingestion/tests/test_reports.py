from unittest.mock import Mock

import pytest

from luxward.devices.models import Device
from luxward.ingestion.messages import parse_report
from luxward.ingestion.services import ingest_messages
from luxward.readings.models import Reading
from tests.factories import ZoneFactory
from tests.fake_gateway import FakeGateway
from tests.helpers import FULL_ON, count_queries, parse_site_time, run_commit_hooks


@pytest.fixture
def thermometer(gateway):
    return gateway.add_device("temp")


def list_stored_values():
    return list(Reading.objects.order_by("id").values_list("value", flat=True))


def test_replayed_events_are_stored_once(gateway, thermometer):
    first_event = gateway.build_reading(thermometer, 21)
    gateway.send_report(first_event)

    gateway.send_report(first_event, gateway.build_reading(thermometer, 22))

    assert list_stored_values() == [21, 22]


@pytest.mark.parametrize(
    "invalid_fields",
    [
        {"serial": "UNKNOWN1"},
        {"at": "yesterday"},
        {"reading": {"kind": "temp", "value": float("nan")}},
        {"reading": {"kind": "kwh", "value": 5}},
    ],
)
def test_invalid_event_does_not_block_later_events(gateway, thermometer, invalid_fields):
    invalid_event = gateway.build_reading(thermometer, 21) | invalid_fields

    gateway.send_report(invalid_event, gateway.build_reading(thermometer, 22))

    assert list_stored_values() == [22]


def test_invalid_last_event_is_acknowledged(gateway):
    assert gateway.send_report("text", {"sequence": 7}) == 7


def test_gateway_cannot_report_on_another_gateways_device(zone, events, thermometer):
    FakeGateway(zone, events).send_reading(thermometer, 21)

    assert list_stored_values() == []


def test_gateway_cannot_acknowledge_another_gateways_command(owner_api, zone, events, light):
    command = owner_api.send_command(light, "on").json()

    FakeGateway(zone, events).send_acks([command])

    assert owner_api.get_command(command)["status"] == "queued"


def test_endpoint_selects_the_device(owner_api, gateway, light):
    second_gang = gateway.add_device("light", serial=light.serial, endpoint="l2")

    gateway.send_state(second_gang, on=True)

    assert owner_api.get_device(second_gang)["lastReading"]["on"] is True
    assert owner_api.get_device(light)["lastReading"]["on"] is False


def test_future_timestamp_does_not_supersede_later_readings(owner_api, gateway, thermometer):
    gateway.send_reading(thermometer, 21, at=parse_site_time("Sun 12:00"))

    gateway.send_reading(thermometer, 22)

    assert owner_api.get_device(thermometer)["lastReading"] == {"temp": 22}


def test_outdated_state_is_ignored(owner_api, gateway, light):
    gateway.send_state(light, on=True)

    gateway.send_state(light, at=parse_site_time("08:00"), on=False)

    assert owner_api.get_device(light)["lastReading"]["on"] is True


def test_no_command_is_sent_until_the_backlog_ends(site, gateway, light, pir):
    other_sensor = gateway.add_device("temp", zone=ZoneFactory(site=site))

    gateway.send_report(gateway.build_reading(pir, 1), has_more=True)
    assert gateway.execute_commands() == []

    gateway.send_reading(other_sensor, 21)
    assert gateway.execute_commands() == [FULL_ON]


def test_old_motion_in_a_backlog_switches_nothing(gateway, light, pir):
    gateway.send_report(gateway.build_reading(pir, 1, parse_site_time("08:00")), has_more=True)
    gateway.send_reading(pir, 0, parse_site_time("08:01"))

    assert gateway.execute_commands() == []


def test_query_count_is_independent_of_the_group_size(clock, events):
    def build_motion_report():
        gateway = FakeGateway(ZoneFactory(), events)
        light_event = gateway.build_event(gateway.add_device("light"), state={"online": True})
        motion_event = gateway.build_reading(gateway.add_device("pir"), 1)
        return parse_report(gateway.row.id, {"events": [light_event, motion_event]})

    def count_group_queries(report_count):
        reports = [build_motion_report() for _ in range(report_count)]
        return count_queries(run_commit_hooks()(lambda: ingest_messages(reports)))

    assert count_group_queries(20) == count_group_queries(1)
    assert len(events.list_payloads("command")) == 21


@pytest.mark.parametrize("state", ["online", "offline"])
@pytest.mark.parametrize(
    ("sensor_type", "value"),
    [("temp", 21), ("temp", 40), ("lux", 300), ("meter", 5)],
    ids=["temperature", "temperature alert", "lux", "meter"],
)
def test_measurement_loads_no_deferred_column(monkeypatch, gateway, sensor_type, value, state):
    sensor = gateway.add_device(sensor_type, state=state)
    refresh_from_db = Mock()
    monkeypatch.setattr(Device, "refresh_from_db", refresh_from_db)

    gateway.send_reading(sensor, value)

    assert (list_stored_values(), refresh_from_db.call_count) == ([value], 0)
