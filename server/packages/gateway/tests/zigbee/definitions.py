"""Invented devices, in the format of `bridge/devices`."""

from luxward_control.messages import DeviceAddress


def build_expose(name, expose_type="numeric", endpoint="", **fields):
    property_name = f"{name}_{endpoint}" if endpoint else name
    expose = {"type": expose_type, "name": name, "property": property_name, "endpoint": endpoint}
    return {**expose, "access": 7, **fields}


def build_composite(expose_type, *features, endpoint=""):
    return {"type": expose_type, "endpoint": endpoint, "features": features}


def build_light(endpoint=""):
    features = (
        build_expose("state", "binary", endpoint),
        build_expose("brightness", endpoint=endpoint),
    )
    return build_composite("light", *features, endpoint=endpoint)


def build_climate(modes=("off", "cool", "heat", "fan_only"), setpoints=("occupied_cooling",)):
    limits = {"value_min": 18, "value_max": 28, "value_step": 0.5}
    features = [build_expose(f"{name}_setpoint", **limits) for name in setpoints]
    return build_composite("climate", build_expose("system_mode", "enum", values=modes), *features)


def build_ieee_address(index):
    return f"0x{index + 0xA0:016x}"


def build_cache_filter(*names, index=1):
    """Return the `devices` of a `bridge/info` config."""
    return {build_ieee_address(index): {"filtered_cache": names}}


def build_entry(name, *exposes, index=1, **fields):
    return {
        "ieee_address": build_ieee_address(index),
        "friendly_name": name,
        "interview_state": "SUCCESSFUL",
        "definition": {"model": "Example", "exposes": exposes},
        **fields,
    }


def build_address(device_type, endpoint="", index=1):
    return DeviceAddress(serial=f"{index + 0xA0:016X}", type=device_type, endpoint=endpoint)


IEEE_ADDRESS = build_ieee_address(1)
SWITCH = build_composite("switch", build_expose("state", "binary"))
LOCK = build_composite("lock", build_expose("state", "binary"), build_expose("lock_state", "enum"))
FAN = build_composite("fan", build_expose("mode", "enum", property="fan_mode", values=["low"]))
CONTACT = build_expose("contact", "binary")
OCCUPANCY = build_expose("occupancy", "binary")
PRESENCE = build_expose("presence", "binary")
BATTERY = build_expose("battery", unit="%")
ILLUMINANCE = build_expose("illuminance", unit="lx")
TEMPERATURE = build_expose("temperature", unit="°C")
ENERGY = build_expose("energy", unit="kWh")
