from datetime import UTC, datetime, time, timedelta

import pytest

from luxward_control.aircon import AirconSettings
from luxward_control.constant_lux import LuxSettings
from luxward_control.devices import AirconMode, FanMode
from luxward_control.messages import DeviceAddress, GatewayEvent
from luxward_control.modes import ZoneMode
from luxward_control.zone_state import ZoneMemory
from luxward_gateway.local.zone import LocalZone
from packages.gateway.tests.fake_driver import LIGHT, PIR, SENSOR
from packages.gateway.tests.local.zone_configs import build_daily_schedule, build_zone_config

START = datetime(2027, 1, 4, 10, 0, tzinfo=UTC)
AIRCON = DeviceAddress(serial="AIRCON1", type="aircon")
COOLING = AirconSettings(24, AirconMode.COOL, FanMode.AUTO)
OFF = ("off", {})


def build_dim(level):
    return ("dim", {"level": level})


def get_time(minute):
    return START + timedelta(minutes=minute)


def apply_event(zone, address, minute, **content):
    event = GatewayEvent(**address.to_payload(), sequence=1, at=get_time(minute), **content)
    zone.apply_event(event, event.at)


def apply_state(zone, address, minute=0, **state):
    apply_event(zone, address, minute, state={"online": True} | state)


def apply_motion(zone, value, minute=0):
    apply_event(zone, PIR, minute, reading={"kind": "occupancy", "value": value})


def list_actions(zone, minute=0):
    return [(target.action, target.value) for _, target in zone.evaluate_rules(get_time(minute))]


def create_zone(*, level=0, motions=(0,), **config):
    zone = LocalZone(build_zone_config(**config))
    apply_state(zone, LIGHT, on=level > 0, level=level)
    for value in motions:
        apply_motion(zone, value)
    return zone


def test_takeover_continues_a_countdown_that_the_config_does_not_contain():
    zone = create_zone(level=100, motions=(1, 0))
    zone.replace_config(build_zone_config())

    zone.take_control(get_time(5))

    assert [list_actions(zone, minute) for minute in (5, 9, 10)] == [[], [], [OFF]]


def test_countdown_continues_after_a_restart_without_a_sensor_reading():
    zone = LocalZone(create_zone(level=100, motions=(1, 0)).to_config())

    apply_state(zone, LIGHT, 5, on=True)
    apply_state(zone, PIR, 5)

    assert [list_actions(zone, minute) for minute in (9, 10)] == [[], [OFF]]


@pytest.mark.parametrize(
    ("mode", "motion", "expected_actions"),
    [
        (ZoneMode.STEALTH, 0, [build_dim(30)]),
        (ZoneMode.STEALTH, 1, [build_dim(100)]),
        (ZoneMode.ANTITHEFT, 0, []),
        (ZoneMode.ANTITHEFT, 1, [build_dim(100)]),
        (ZoneMode.OFF, 1, []),
    ],
)
def test_mode_decides_the_lights(mode, motion, expected_actions):
    zone = create_zone(motions=[motion], memory=ZoneMemory(mode=mode))

    assert list_actions(zone) == expected_actions


def test_schedule_changes_the_mode_at_its_start():
    zone = create_zone(schedules=[build_daily_schedule(ZoneMode.STEALTH, time(11), time(12))])
    assert list_actions(zone) == []

    assert zone.next_evaluation_at == get_time(60)
    assert list_actions(zone, 60) == [build_dim(30)]


def test_constant_lux_continues_from_the_level_that_the_server_set():
    zone = create_zone(level=20, motions=[1], lux=LuxSettings(500))
    apply_event(zone, SENSOR, 0, reading={"kind": "lux", "value": 500})
    zone.take_control(get_time(1))
    assert list_actions(zone, 1) == []

    apply_event(zone, SENSOR, 2, reading={"kind": "lux", "value": 400})

    assert list_actions(zone, 2) == [build_dim(30)]


@pytest.mark.parametrize(
    ("source", "expected_actions"), [("manual", []), ("rejoin", [build_dim(100)])]
)
def test_only_a_manual_change_starts_an_override(source, expected_actions):
    zone = create_zone(level=100, motions=[1])

    apply_state(zone, LIGHT, 1, on=False, source=source)

    assert list_actions(zone, 1) == expected_actions


@pytest.mark.parametrize(("units", "expected_setpoints"), [([AIRCON], [26]), ([], [])])
def test_vacancy_sets_eco_on_enabled_units_only(units, expected_setpoints):
    zone = create_zone(aircon=COOLING, enabled_aircon_units=units)

    apply_state(zone, AIRCON, on=True, setpoint_c=24)

    assert [value["setpoint_c"] for _, value in list_actions(zone)] == expected_setpoints


@pytest.mark.parametrize("change", [{"on": False}, {"setpoint_c": 21}])
def test_change_by_a_remote_control_is_kept(change):
    zone = create_zone(level=100, motions=[1], aircon=COOLING, enabled_aircon_units=[AIRCON])
    apply_state(zone, AIRCON, on=True, setpoint_c=24)

    apply_state(zone, AIRCON, 1, source="manual", **change)

    assert list_actions(zone, 1) == []


@pytest.mark.parametrize("motions", [[], [0]])
@pytest.mark.parametrize("mode", [ZoneMode.AUTO, ZoneMode.STEALTH])
def test_zone_with_another_gateways_sensor_is_lit(mode, motions):
    zone = create_zone(
        motions=motions, memory=ZoneMemory(mode=mode), has_remote_motion_sensors=True
    )

    assert list_actions(zone) == [build_dim(100)]


def test_zone_with_another_gateways_sensor_does_not_rearm():
    memory = ZoneMemory(mode=ZoneMode.ANTITHEFT).record_authorised_entry(START)
    zone = create_zone(level=100, memory=memory, has_remote_motion_sensors=True)

    assert list_actions(zone, 60) == []
    assert zone.next_evaluation_at is None


def test_failed_action_is_retried_after_a_delay():
    zone = create_zone(motions=[1])

    zone.devices[LIGHT].record_failure(START)

    assert list_actions(zone) == []
    assert zone.next_evaluation_at == START + timedelta(seconds=5)
    assert list_actions(zone, 1) == [build_dim(100)]
