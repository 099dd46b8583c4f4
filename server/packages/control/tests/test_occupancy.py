from datetime import UTC, datetime, timedelta

import pytest

from luxward_control.occupancy import MotionSensor, Occupancy, OccupancyStatus, update_occupancy

START = datetime(2027, 1, 4, 10, 0, tzinfo=UTC)
MINUTE = timedelta(minutes=1)
TIMEOUT = 10 * MINUTE


@pytest.mark.parametrize(("minutes", "expected_minutes"), [(10, 0), (11, 11)])
def test_only_motion_after_the_timeout_starts_a_new_presence(minutes, expected_minutes):
    previous = Occupancy(OccupancyStatus.EMPTY, START, motion_ended_at=START + MINUTE)
    sensors = [MotionSensor(is_online=True, has_motion=True)]

    occupancy = update_occupancy(previous, sensors, TIMEOUT, START + minutes * MINUTE)

    assert occupancy.presence_started_at == START + expected_minutes * MINUTE


def test_late_zero_does_not_move_the_end_before_another_sensors_motion():
    sensors = [
        MotionSensor(is_online=True, has_motion=False, changed_at=START + 30 * MINUTE),
        MotionSensor(is_online=True, has_motion=False, changed_at=START),
    ]

    occupancy = update_occupancy(Occupancy(OccupancyStatus.OCCUPIED), sensors, TIMEOUT, START)

    assert occupancy.motion_ended_at == START + 30 * MINUTE
