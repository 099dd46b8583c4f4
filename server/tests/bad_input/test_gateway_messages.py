"""A message is either applied or refused by validation, and never blocks the next report."""

from contextlib import contextmanager, suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st
from pydantic import ValidationError

from luxward.devices.registry import DEVICE_PROFILES
from luxward.ingestion.connections import GatewayRefusedError, authenticate_gateway, store_inventory
from luxward.ingestion.heartbeats import record_heartbeat
from luxward.ingestion.messages import ReceivedAck, parse_report
from luxward.ingestion.services import ingest_messages
from luxward_control.devices import DeviceType
from luxward_control.messages import CommandAck, GatewayAuth, Inventory, Report
from tests.bad_input.fuzz_settings import limit_examples
from tests.bad_input.message_strategies import (
    generate_ack,
    generate_event,
    generate_inventory,
    mutate_payload,
)
from tests.helpers import roll_back_changes, run_commit_hooks
from tests.socket_client import GATEWAY_AUTH


@pytest.fixture
def devices(gateway):
    return {type.value: gateway.add_device(type.value) for type in DeviceType}


@pytest.fixture
def check_next_report(gateway):
    """Return a context manager that asserts that a valid report is stored after its block."""
    sensor = gateway.add_device("temp")

    @contextmanager
    def run_example():
        with roll_back_changes():
            with run_commit_hooks():
                yield
            gateway.row.refresh_from_db()
            sequence = gateway.row.last_sequence + 1
            event = gateway.build_reading(sensor, 21.5) | {"sequence": sequence}
            assert gateway.send_report(event) == sequence
            assert sensor.readings.get().value == 21.5

    return run_example


def parse_payload(message_class, payload):
    """Return None for a payload that the namespace answers with a validation error."""
    try:
        return message_class.model_validate(payload)
    except ValidationError:
        return None


@limit_examples(20)
@given(payload=mutate_payload(GATEWAY_AUTH))
def test_auth_does_not_block_the_gateway(gateway, check_next_report, payload):
    with check_next_report(), suppress(GatewayRefusedError):
        gateway.row.serial = GATEWAY_AUTH["serial"]
        gateway.row.save(update_fields=["serial"])
        if auth := parse_payload(GatewayAuth, payload):
            record_heartbeat(authenticate_gateway(auth), auth.firmware)


@limit_examples(40)
@given(data=st.data(), types=st.lists(st.sampled_from(DeviceType), min_size=4, max_size=16))
def test_report_does_not_block_the_gateway(gateway, devices, check_next_report, data, types):
    events = [
        data.draw(generate_event(devices[type], DEVICE_PROFILES[type].reading_kind, sequence))
        for sequence, type in enumerate(types, 1)
    ]
    payload = data.draw(mutate_payload({"events": events, "hasMore": data.draw(st.booleans())}))

    with check_next_report():
        if parse_payload(Report, payload):
            ingest_messages([parse_report(gateway.row.id, payload)])


@pytest.fixture
def command_ids(gateway, devices, owner_api):
    owner_api.send_command(devices["light"], "dim", level=40)
    owner_api.send_command(devices["aircon"], "setpoint", setpointC=24)
    owner_api.open_door(devices["door"])
    return [command["id"] for command in gateway.receive_commands()]


@limit_examples(25)
@given(data=st.data())
def test_ack_does_not_block_the_gateway(gateway, command_ids, check_next_report, data):
    payloads = data.draw(st.lists(generate_ack(command_ids), min_size=1, max_size=4))

    with check_next_report():
        for payload in payloads:
            if ack := parse_payload(CommandAck, payload):
                ingest_messages([ReceivedAck(gateway.row.id, ack)])


@limit_examples(25)
@given(payload=generate_inventory())
def test_inventory_does_not_block_the_gateway(site, gateway, owner_api, check_next_report, payload):
    with check_next_report():
        if inventory := parse_payload(Inventory, payload):
            store_inventory(gateway.row.id, inventory)
        assert owner_api.get(f"/sites/{site.id}/discovered-devices").status_code == 200


def test_event_with_a_23_hour_utc_offset_is_acknowledged(gateway, light):
    event = gateway.build_event(light, state={"online": False})

    assert gateway.send_report(event | {"at": "2027-01-04T09:00:00+23:00"}) == 1
