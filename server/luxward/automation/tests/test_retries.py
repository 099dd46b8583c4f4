import pytest

from tests.helpers import FULL_ON


@pytest.fixture
def first_command(gateway, light, pir):
    gateway.send_reading(pir, 1)
    [command] = gateway.receive_commands()
    return command


def test_pending_command_is_not_duplicated(gateway, pir, first_command):
    gateway.send_reading(pir, 0)

    assert gateway.receive_commands() == []


def test_expired_command_is_retried(clock, gateway, first_command):
    clock.advance_by(seconds=15)
    clock.advance_by(seconds=5)

    assert gateway.execute_commands() == [FULL_ON]


def test_delay_doubles_after_the_second_failure(clock, gateway, first_command):
    gateway.send_acks([first_command], "failed")
    clock.advance_by(seconds=5)
    gateway.send_acks(gateway.receive_commands(), "failed")

    clock.advance_by(seconds=9)
    assert gateway.execute_commands() == []
    clock.advance_by(seconds=1)
    assert gateway.execute_commands() == [FULL_ON]


def test_returning_device_is_retried_at_once(gateway, light, first_command):
    gateway.send_acks([first_command], "failed")
    gateway.send_state(light, online=False)

    gateway.send_state(light, online=True)

    assert gateway.execute_commands() == [FULL_ON]


def test_light_that_cannot_reach_the_exact_level_is_not_retried(gateway, first_command):
    gateway.send_acks([first_command], state={"online": True, "on": True, "level": 99})

    assert gateway.receive_commands() == []
