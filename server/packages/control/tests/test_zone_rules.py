from datetime import UTC, datetime, timedelta

import pytest

from luxward_control.aircon import AirconSettings
from luxward_control.devices import AirconMode, FanMode
from luxward_control.modes import ZoneMode
from luxward_control.occupancy import MotionSensor, Occupancy, OccupancyStatus
from luxward_control.zone_rules import evaluate_zone
from luxward_control.zone_state import StatusCode, ZoneMemory, ZoneSettings, ZoneState

NOW = datetime(2027, 1, 4, 10, 0, tzinfo=UTC)
MINUTE = timedelta(minutes=1)
MOTION = MotionSensor(is_online=True, has_motion=True)
NO_MOTION = MotionSensor(is_online=True, has_motion=False)


def evaluate_state(*sensors, light_level=0, **memory):
    settings = ZoneSettings(aircon=AirconSettings(24, AirconMode.COOL, FanMode.AUTO))
    state = ZoneState(
        settings=settings,
        memory=ZoneMemory(**memory),
        light_level=light_level,
        motion_sensors=sensors,
    )
    return evaluate_zone(state, NOW)


@pytest.mark.parametrize(
    ("mode", "sensors", "expected_level", "expected_demand"),
    [
        (ZoneMode.AUTO, [MOTION], 100, "comfort"),
        (ZoneMode.AUTO, [NO_MOTION], 0, "eco"),
        (ZoneMode.STEALTH, [MOTION], 100, "comfort"),
        (ZoneMode.STEALTH, [NO_MOTION], 30, "eco"),
        (ZoneMode.STEALTH, [], 30, "comfort"),
        (ZoneMode.STEALTH, [MotionSensor(is_online=False)], 100, "comfort"),
        (ZoneMode.MANUAL, [MOTION], None, None),
        (ZoneMode.MANUAL, [NO_MOTION], None, None),
        (ZoneMode.ANTITHEFT, [MOTION], 100, "off"),
        (ZoneMode.ANTITHEFT, [NO_MOTION], 0, "off"),
        (ZoneMode.ANTITHEFT, [MotionSensor(is_online=False)], 0, "off"),
        (ZoneMode.OFF, [MOTION], 0, "off"),
        (ZoneMode.OFF, [NO_MOTION], 0, "off"),
    ],
)
def test_mode_decides_lights_and_aircon(mode, sensors, expected_level, expected_demand):
    decision = evaluate_state(*sensors, mode=mode)

    demand = decision.aircon and decision.aircon.demand
    assert (decision.light_level, demand) == (expected_level, expected_demand)


@pytest.mark.parametrize(
    ("sensors", "expected_level", "expected_code"),
    [
        ([], None, StatusCode.NO_MOTION_SENSOR),
        ([MotionSensor(is_online=True)], None, StatusCode.AWAITING_MOTION_SENSOR),
        ([MotionSensor(is_online=False, has_motion=False)], 100, StatusCode.SENSORS_OFFLINE),
        ([NO_MOTION, MOTION], 100, StatusCode.OCCUPIED),
        ([NO_MOTION, MotionSensor(is_online=False, has_motion=True)], 0, StatusCode.VACANT),
    ],
)
def test_auto_follows_the_online_sensors(sensors, expected_level, expected_code):
    decision = evaluate_state(*sensors)

    assert (decision.light_level, decision.status.code) == (expected_level, expected_code)


def test_zone_without_lights_has_the_no_lights_status():
    assert evaluate_state(MOTION, light_level=None).status.code is StatusCode.NO_LIGHTS


def test_manual_mode_has_no_override():
    decision = evaluate_state(MOTION, mode=ZoneMode.MANUAL, override_started_at=NOW)

    assert decision.memory.override_started_at is None


def test_next_evaluation_is_the_vacancy_deadline():
    occupancy = Occupancy(OccupancyStatus.EMPTY, motion_ended_at=NOW - 6 * MINUTE)

    assert evaluate_state(NO_MOTION, occupancy=occupancy).next_evaluation_at == NOW + 4 * MINUTE


def test_timeout_that_elapsed_before_an_override_does_not_end_it():
    occupancy = Occupancy(OccupancyStatus.EMPTY, motion_ended_at=NOW - 60 * MINUTE)

    decision = evaluate_state(NO_MOTION, occupancy=occupancy, override_started_at=NOW - MINUTE)

    assert decision.status.until == NOW + 119 * MINUTE
