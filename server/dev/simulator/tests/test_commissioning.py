import pytest

from dev.simulator.tests.simulation import Simulation
from luxward_gateway.driver import DeviceOfflineError


@pytest.fixture
def simulation():
    return Simulation()


@pytest.fixture
def light(simulation):
    return simulation.devices["light"]


async def test_light_blinks_without_a_state_change(simulation, light):
    initial_state = light.state

    await simulation.driver.identify_device(light.address)

    assert (light.blink_count, light.state) == (1, initial_state)


async def test_offline_light_cannot_blink(simulation, light):
    light.update_state({"online": False})

    with pytest.raises(DeviceOfflineError):
        await simulation.driver.identify_device(light.address)


async def test_pairing_brings_an_offline_device_online(simulation, light):
    light.update_state({"online": False})

    await simulation.driver.pair_device(light.address)

    assert light.state.online
