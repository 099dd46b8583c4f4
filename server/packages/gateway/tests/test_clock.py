from datetime import UTC, datetime, timedelta

import pytest

from luxward_gateway.clock import ServerClock

NOON = datetime(2027, 3, 1, 12, tzinfo=UTC)


@pytest.fixture
def clock(time_machine, monkeypatch):
    time_machine.move_to(NOON, tick=False)
    monkeypatch.setattr("time.monotonic", lambda: 1000.0)
    return ServerClock()


@pytest.mark.parametrize(("server_offset", "expected_offset"), [(60, 60), (-60, -56), (-3, 0)])
def test_corrects_only_what_the_round_trip_cannot_explain(clock, server_offset, expected_offset):
    server_time = NOON + timedelta(seconds=server_offset)

    clock.synchronize(server_time=server_time, round_trip=timedelta(seconds=4))

    assert clock.get_time() == NOON + timedelta(seconds=expected_offset)


def test_ignores_a_jump_of_the_system_clock_after_a_heartbeat(clock, time_machine):
    clock.synchronize(server_time=NOON, round_trip=timedelta())

    time_machine.shift(timedelta(hours=3))

    assert clock.get_time() == NOON
