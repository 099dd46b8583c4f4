import pytest

from tests.factories import SceneActionFactory
from tests.helpers import get_error, run_sweep


@pytest.mark.parametrize(
    ("mode", "expected_level"), [("auto", 80), ("stealth", 80), ("antitheft", 100)]
)
def test_maximum_level_applies_to_auto_and_stealth(
    owner_api, zone, gateway, light, pir, update_site, mode, expected_level
):
    update_site(maxLightLevel=80)
    owner_api.send_command(zone, "mode", mode=mode)
    gateway.execute_commands()

    gateway.send_reading(pir, 1)

    assert gateway.execute_commands() == [("dim", {"level": expected_level})]


def test_new_cooling_limit_moves_a_running_unit(gateway, update_site):
    gateway.send_state(gateway.add_device("aircon"), on=True, setpointC=20, airconMode="cool")

    update_site(minCoolingSetpointC=23)
    run_sweep()

    assert [value["setpointC"] for _, value in gateway.execute_commands()] == [23]


@pytest.mark.parametrize("value", [{"setpointC": 22}, {"setpointC": 25, "airconMode": "heat"}])
def test_setpoint_beyond_the_policy_is_refused(owner_api, zone, gateway, update_site, value):
    gateway.add_device("aircon")
    update_site(minCoolingSetpointC=23, maxHeatingSetpointC=24)

    response = owner_api.send_command(zone, "setpoint", **value)

    assert get_error(response) == (400, "setpoint_outside_policy", "value.setpointC")


@pytest.mark.parametrize(
    ("changes", "expected_code", "expected_field"),
    [
        ({"baselineKwhPerDay": 0}, "min_value", "baselineKwhPerDay"),
        ({"baselineKwhPerDay": "1,260"}, "ambiguous_number", "baselineKwhPerDay"),
        ({"tariffPerKwh": 0.3}, "required", "currency"),
        ({"currency": "S$"}, "invalid", "currency"),
    ],
)
def test_invalid_policy_is_refused(update_site, changes, expected_code, expected_field):
    assert get_error(update_site(**changes)) == (400, expected_code, expected_field)


def test_occupant_does_not_see_the_policy(occupant_api):
    assert occupant_api.get("/sites").json()[0]["energyPolicy"] is None


def test_older_scene_is_limited_by_the_policy(owner_api, gateway, update_site):
    unit = gateway.add_device("aircon")
    scene = SceneActionFactory(device=unit, action="on", value={"setpoint_c": 18}).scene
    update_site(minCoolingSetpointC=23)

    owner_api.run_scene(scene)

    assert gateway.execute_commands() == [("on", {"setpointC": 23})]
