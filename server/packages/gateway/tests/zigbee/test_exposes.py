import pytest

from luxward_gateway.zigbee.exposes import map_exposes
from luxward_gateway.zigbee.payloads import Expose
from packages.gateway.tests.zigbee.definitions import (
    ENERGY,
    ILLUMINANCE,
    LOCK,
    OCCUPANCY,
    PRESENCE,
    SWITCH,
    TEMPERATURE,
    build_climate,
    build_composite,
    build_expose,
    build_light,
)

SETTING = build_composite("switch", build_expose("state", "binary", property="window_detection"))
PHASES = [build_expose("energy", endpoint=endpoint, unit="kWh") for endpoint in ("l1", "l2")]
CASES = {
    "dimmable light": ([build_light()], ["light"]),
    "two-gang dimmer": ([build_light("l1"), build_light("l2")], ["light l1", "light l2"]),
    "multi-sensor": ([OCCUPANCY, ILLUMINANCE, TEMPERATURE], ["pir", "lux", "temp"]),
    "radar": ([PRESENCE], ["pir"]),
    "radar with both properties": ([PRESENCE, OCCUPANCY], ["pir"]),
    "raw illuminance": ([build_expose("illuminance"), build_expose("illuminance_raw")], []),
    "device temperature": ([build_expose("device_temperature", unit="°C")], []),
    "meter temperature": ([ENERGY, TEMPERATURE], ["meter"]),
    "phases with a total": ([ENERGY, *PHASES, build_expose("energy_a", unit="kWh")], ["meter"]),
    "channels without a total": (PHASES, ["meter l1", "meter l2"]),
    "metering plug": ([SWITCH, ENERGY], ["light", "meter"]),
    "mains relay": ([SWITCH, ENERGY, build_expose("power_factor")], ["meter"]),
    "setting switch": ([SETTING], []),
    "lock": ([LOCK], ["door"]),
    "air-con with a power switch": ([build_climate(), SWITCH], ["aircon"]),
    "heating thermostat": ([build_climate(modes=["off", "heat"]), SWITCH], []),
    "cover": ([build_composite("cover", build_expose("state", "enum"))], []),
}


@pytest.mark.parametrize(("exposes", "expected_devices"), CASES.values(), ids=CASES)
def test_exposes_map_to_device_types(exposes, expected_devices):
    capabilities = map_exposes([Expose.model_validate(expose) for expose in exposes])
    assert [f"{item.type} {item.endpoint}".strip() for item in capabilities] == expected_devices
