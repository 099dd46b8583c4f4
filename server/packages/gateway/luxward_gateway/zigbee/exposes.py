"""The mapping from a Zigbee device's `exposes` to Luxward device types."""

import re
from collections.abc import Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass

from luxward_control.devices import DeviceType
from luxward_gateway.zigbee.payloads import ACCESS_SETTABLE, Expose

CONTACT_PROPERTY = "contact"
# A distribution board's meter measures these, and a metering plug does not.
MAINS_METER_PATTERN = re.compile(
    r"ac_frequency|power_factor|reactive|produced|total_energy|^voltage_(a|l1)$"
)
SENSOR_TYPES: Mapping[tuple[str, str | None], DeviceType] = {
    ("occupancy", None): DeviceType.PIR,
    ("presence", None): DeviceType.PIR,
    ("illuminance", "lx"): DeviceType.LUX,
    ("temperature", "°C"): DeviceType.TEMP,
    ("energy", "kWh"): DeviceType.METER,
}

Features = Mapping[str, Expose]


@dataclass(frozen=True)
class Capability:
    """One Luxward device within a Zigbee device. `features` are keyed by `name`."""

    type: DeviceType
    endpoint: str
    features: Features
    is_relay: bool = False


def map_exposes(exposes: Sequence[Expose]) -> list[Capability]:
    return [*_map_actuators(exposes), *_map_relays(exposes), *_map_sensors(exposes)]


def is_contact_sensor(exposes: Sequence[Expose]) -> bool:
    return any(expose.property == CONTACT_PROPERTY for expose in exposes)


def _map_actuators(exposes: Sequence[Expose]) -> Iterator[Capability]:
    for expose in exposes:
        features = _index_by_name(expose.features)
        siblings = [item for item in exposes if item.endpoint in ("", expose.endpoint)]
        if expose.type == "light" and "state" in features:
            effects = _index_by_name(
                item for item in siblings if item.name in ("identify", "effect")
            )
            yield Capability(DeviceType.LIGHT, expose.endpoint, effects | features)
        elif expose.type == "lock" and {"state", "lock_state"} <= features.keys():
            yield Capability(DeviceType.DOOR, expose.endpoint, features)
        elif "system_mode" in features and "cool" in features["system_mode"].values:
            features = _find_aircon_controls(siblings) | features
            yield Capability(DeviceType.AIRCON, expose.endpoint, features)


def _find_aircon_controls(exposes: Sequence[Expose]) -> dict[str, Expose]:
    """Return the power switch and the fan mode that some units expose outside `climate`."""
    controls = _index_by_name(_list_power_switches(exposes))
    for expose in exposes:
        if expose.type == "fan" and (mode := _index_by_name(expose.features).get("mode")):
            controls["fan_mode"] = mode
    return controls


def _map_relays(exposes: Sequence[Expose]) -> list[Capability]:
    is_mains_meter = any(MAINS_METER_PATTERN.search(expose.property) for expose in exposes)
    if is_mains_meter or any(expose.type in ("climate", "lock", "cover") for expose in exposes):
        return []
    light_endpoints = {expose.endpoint for expose in exposes if expose.type == "light"}
    return [
        Capability(DeviceType.LIGHT, switch.endpoint, {"state": switch}, is_relay=True)
        for switch in _list_power_switches(exposes)
        if switch.endpoint not in light_endpoints
    ]


def _list_power_switches(exposes: Sequence[Expose]) -> list[Expose]:
    """A `switch` whose property is not `state` is a setting, such as window detection."""
    return [
        feature
        for expose in exposes
        if expose.type == "switch"
        for feature in expose.features
        if feature.property in ("state", f"state_{feature.endpoint}")
        and feature.access & ACCESS_SETTABLE
    ]


def _map_sensors(exposes: Sequence[Expose]) -> list[Capability]:
    is_meter = any(expose.name in ("energy", "power") for expose in exposes)
    sensors: dict[tuple[DeviceType, str], Expose] = {}
    for expose in exposes:
        device_type = SENSOR_TYPES.get((expose.name, expose.unit))
        is_internal = device_type is DeviceType.TEMP and (is_meter or expose.category is not None)
        if device_type and expose.type in ("binary", "numeric") and not is_internal:
            sensors.setdefault((device_type, expose.endpoint), expose)
    has_total_energy = (DeviceType.METER, "") in sensors
    return [
        Capability(device_type, endpoint, {expose.name: expose})
        for (device_type, endpoint), expose in sensors.items()
        if not (device_type is DeviceType.METER and endpoint and has_total_energy)
    ]


def _index_by_name(exposes: Iterable[Expose]) -> dict[str, Expose]:
    return {expose.name: expose for expose in exposes}
