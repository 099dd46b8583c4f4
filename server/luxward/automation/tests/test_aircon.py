import pytest

from tests.helpers import OFF


@pytest.fixture
def unit(gateway, pir):
    """A unit that cools an occupied zone to 24 °C."""
    unit = gateway.add_device("aircon")
    gateway.send_state(unit, on=True, setpointC=24, airconMode="cool", fanMode="auto")
    gateway.send_reading(pir, 1)
    return unit


@pytest.fixture
def get_unit_state(owner_api, gateway, unit):
    def execute_and_read():
        while gateway.execute_commands():
            pass
        return owner_api.get_device(unit)["lastReading"]

    return execute_and_read


@pytest.fixture
def vacate_zone(clock, gateway, pir, unit):
    def wait_for_timeout():
        gateway.send_reading(pir, 0)
        clock.advance_by(minutes=10)
        gateway.execute_commands()

    return wait_for_timeout


@pytest.mark.parametrize(
    ("aircon_mode", "setpoint", "expected_eco"),
    [("cool", 24, 26), ("heat", 21, 19), ("cool", 29, 30)],
)
def test_eco_does_not_drift_over_three_vacancies(
    owner_api, zone, gateway, pir, get_unit_state, vacate_zone, aircon_mode, setpoint, expected_eco
):
    owner_api.send_command(zone, "setpoint", setpointC=setpoint, airconMode=aircon_mode)
    gateway.execute_commands()

    setpoints = []
    for _ in range(3):
        vacate_zone()
        setpoints.append(get_unit_state()["setpointC"])
        gateway.send_reading(pir, 1)
        setpoints.append(get_unit_state()["setpointC"])

    assert setpoints == [expected_eco, setpoint] * 3


def test_zone_shows_eco_while_it_is_active(owner_api, zone, vacate_zone):
    vacate_zone()

    expected = {"count": 1, "onCount": 1, "isEco": True, "ecoSetpointC": 26}
    assert owner_api.get_zone(zone)["aircon"] == expected


def test_only_occupancy_restarts_a_unit_after_off_mode(
    owner_api, zone, gateway, pir, get_unit_state, vacate_zone
):
    vacate_zone()
    owner_api.send_command(zone, "mode", mode="off")
    assert gateway.execute_commands() == [OFF]

    owner_api.send_command(zone, "mode", mode="auto")
    assert get_unit_state()["on"] is False

    gateway.send_reading(pir, 1)
    assert get_unit_state()["on"] is True


def test_unit_switched_off_by_hand_stays_off(owner_api, zone, get_unit_state):
    owner_api.send_command(zone, "off", deviceType="aircon")

    assert get_unit_state()["on"] is False


def test_unit_switched_on_by_hand_runs_in_off_mode(owner_api, zone, gateway, get_unit_state):
    owner_api.send_command(zone, "mode", mode="off")
    gateway.execute_commands()

    owner_api.send_command(zone, "on", deviceType="aircon")

    assert get_unit_state()["on"] is True


def test_expired_setpoint_command_changes_no_setting(owner_api, clock, zone, unit):
    owner_api.send_command(zone, "setpoint", setpointC=20)

    clock.advance_by(seconds=15)

    assert owner_api.get_zone(zone)["setpointC"] == 24


def test_remote_control_during_eco_changes_only_what_it_set(
    owner_api, zone, gateway, unit, vacate_zone
):
    vacate_zone()

    gateway.send_state(unit, on=True, setpointC=26, fanMode="high", source="manual")

    settings = owner_api.get_zone(zone)
    assert (settings["setpointC"], settings["fanMode"]) == (24, "high")


@pytest.mark.parametrize("setpoint", [15.5, 31])
def test_setpoint_outside_16_to_30_is_refused(owner_api, zone, unit, setpoint):
    assert owner_api.send_command(zone, "setpoint", setpointC=setpoint).status_code == 400


def test_stopping_one_unit_leaves_the_other_automated(
    owner_api, gateway, get_unit_state, vacate_zone
):
    other_unit = gateway.add_device("aircon")
    gateway.send_state(other_unit, on=True, setpointC=24)
    owner_api.send_command(other_unit, "off")
    gateway.execute_commands()

    vacate_zone()

    assert get_unit_state()["setpointC"] == 26
    assert owner_api.get_device(other_unit)["lastReading"]["on"] is False
