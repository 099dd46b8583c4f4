import pytest
from pydantic import ValidationError

from luxward_control.messages import DeviceAddress, GatewayAuth, GatewayEvent, Report

HEADER = {
    "serial": "AB12",
    "type": "aircon",
    "endpoint": "",
    "sequence": 1,
    "at": "2027-03-01T12:00:00Z",
}
STATE_EVENT = {**HEADER, "state": {"online": True, "setpointC": 24.5, "airconMode": "cool"}}


def test_payload_round_trips_in_camel_case_without_none_values():
    assert GatewayEvent.model_validate(STATE_EVENT).to_payload() == STATE_EVENT


def test_address_is_a_dictionary_key_with_a_normalized_serial():
    event = GatewayEvent.model_validate({**STATE_EVENT, "serial": "0xab:12"})

    assert event.to_address() in {DeviceAddress(serial="AB12", type="aircon")}


def test_ignores_unknown_fields():
    assert GatewayEvent.model_validate({**STATE_EVENT, "rssi": -60}).to_payload() == STATE_EVENT


@pytest.mark.parametrize(
    "changes",
    [
        {"sequence": 0},
        {"sequence": 2**63},
        {"sequence": True},
        {"at": "2027-03-01T12:00:00"},
        {"at": "9999-12-31T23:59:59Z"},
        {"serial": "AB\x0012"},
        {"serial": "A" * 201},
        {"endpoint": "l" * 33},
        {"state": None},
        {"state": {"online": True, "level": 101}},
        {"reading": {"kind": "temp", "value": 24}},
    ],
)
def test_rejects_an_invalid_event(changes):
    with pytest.raises(ValidationError):
        GatewayEvent.model_validate({**STATE_EVENT, **changes})


@pytest.mark.parametrize(
    ("kind", "value"),
    [("occupancy", 0.5), ("lux", -1), ("temp", 900), ("temp", float("nan")), ("kwh", float("inf"))],
)
def test_rejects_an_implausible_reading(kind, value):
    with pytest.raises(ValidationError):
        GatewayEvent.model_validate({**HEADER, "reading": {"kind": kind, "value": value}})


def test_report_accepts_invalid_items():
    assert Report.model_validate({"events": [None, STATE_EVENT]}).events == [None, STATE_EVENT]


def test_report_rejects_more_than_500_events():
    with pytest.raises(ValidationError):
        Report.model_validate({"events": [STATE_EVENT] * 501})


def test_auth_repr_omits_the_secret():
    auth = GatewayAuth(serial="GW12", secret="ab" * 32, firmware="1.0.0", protocol_version=1)

    assert auth.secret not in repr(auth)
