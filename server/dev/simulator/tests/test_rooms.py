from datetime import timedelta

import pytest

from dev.simulator.layout import OccupancyPattern
from dev.simulator.tests.simulation import Simulation
from luxward_control.messages import Reading
from luxward_gateway.driver import DeviceError


def test_lux_follows_the_lamp_level():
    simulation = Simulation(full_lamp_lux=500)
    dark_lux = simulation.get_value("lux")

    simulation.execute_action("light", "dim", level=40)
    simulation.advance_time(seconds=2)

    assert simulation.get_value("lux") == dark_lux + 200


def test_daylight_follows_the_local_hour():
    midday = Simulation("2027-03-01T05:00:00Z", noon_daylight_lux=400)
    evening = Simulation("2027-03-01T13:00:00Z", noon_daylight_lux=400)

    assert midday.get_value("lux") >= 300
    assert evening.get_value("lux") == 2


@pytest.mark.parametrize(
    ("mode", "setpoint", "expected"),
    [("cool", 22, 22), ("cool", 30, 27), ("heat", 30, 30), ("auto", 20, 20), ("fan", 20, 27)],
)
def test_temperature_follows_the_aircon(mode, setpoint, expected):
    simulation = Simulation(ambient_temperature_c=27)

    simulation.execute_action("aircon", "on", airconMode=mode, setpointC=setpoint)
    simulation.advance_time(hours=2)

    assert simulation.get_value("temp") == expected


def test_meter_counts_the_load():
    simulation = Simulation()

    simulation.execute_action("light", "dim", level=50)
    simulation.advance_time(hours=3)

    assert simulation.get_value("meter") == pytest.approx(3, abs=0.1)


def test_devices_continue_from_the_last_reading_of_an_earlier_run():
    simulation = Simulation(last_reading={"kwh": 480.5, "on": True, "level": 30})

    assert simulation.get_value("meter") == 480.5
    assert simulation.devices["light"].state.level == 30


def test_occupancy_matches_the_pattern_for_the_local_hour():
    pattern = OccupancyPattern(range(12), peak_share=0.8, off_peak_share=0.2, mean_visit_minutes=2)
    simulation = Simulation(occupancy=pattern)
    sample_count = 12 * 360

    samples = []
    for _ in range(2 * sample_count):
        simulation.advance_time(seconds=10)
        samples.append(simulation.get_value("pir"))

    assert sum(samples[:sample_count]) / sample_count == pytest.approx(0.8, abs=0.06)
    assert sum(samples[sample_count:]) / sample_count == pytest.approx(0.2, abs=0.06)


@pytest.mark.parametrize("is_static", [False, True])
def test_triggered_motion_ends_after_20_seconds(is_static):
    simulation = Simulation(is_static=is_static)

    simulation.driver.trigger_motion(simulation.devices["pir"])
    simulation.advance_time(seconds=18)
    assert simulation.get_value("pir") == 1

    simulation.advance_time(seconds=2)
    assert simulation.get_value("pir") == 0


@pytest.mark.parametrize(
    ("is_static", "minutes", "expected"), [(False, 4, 900), (False, 5, 2), (True, 600, 900)]
)
def test_set_reading_holds_for_5_minutes_unless_the_room_is_static(is_static, minutes, expected):
    simulation = Simulation(is_static=is_static)
    reading = Reading(kind="lux", value=900)

    simulation.driver.set_reading(simulation.devices["lux"], reading, timedelta())
    simulation.advance_time(minutes=minutes)

    assert simulation.get_value("lux") == expected


def test_unchanged_room_reports_nothing():
    assert Simulation().advance_time(seconds=30) == []


def test_static_room_sends_no_unrequested_event():
    assert Simulation(is_static=True).advance_time(hours=12) == []


def test_dim_to_0_switches_off_and_on_restores_the_level():
    simulation = Simulation()
    simulation.execute_action("light", "dim", level=40)

    off_state = simulation.execute_action("light", "dim", level=0)
    on_state = simulation.execute_action("light", "on")

    assert (off_state.on, off_state.level) == (False, 40)
    assert (on_state.on, on_state.level) == (True, 40)


def test_setpoint_does_not_start_a_stopped_aircon():
    state = Simulation().execute_action("aircon", "setpoint", setpointC=26)

    assert (state.on, state.setpoint_c) == (False, 26)


def test_device_refuses_an_action_of_another_type():
    with pytest.raises(DeviceError, match="does not support on"):
        Simulation().execute_action("door", "on")
