"""How a confirmed change by a user, a scene, a wall switch or a remote control affects a zone."""

from datetime import datetime
from typing import Any

from luxward.devices.models import Device
from luxward.zones.models import Zone
from luxward_control.aircon import clamp_setpoint


def start_override(zone: Zone, *, at: datetime, cause: str, actor_name: str = "") -> None:
    zone.memory = zone.memory.start_override(at)
    if zone.memory.override_started_at == at:
        zone.override_cause = cause
        zone.override_actor_name = actor_name


def adopt_aircon_state(zone: Zone, unit: Device, values: dict[str, Any]) -> None:
    """Make the state `values` of `unit` the zone's settings, so that automation keeps them."""
    if "on" in values:
        other_ids = [unit_id for unit_id in zone.enabled_aircon_ids if unit_id != unit.id]
        zone.enabled_aircon_ids = [*other_ids, unit.id] if values["on"] else other_ids
    zone.setpoint_c = clamp_setpoint(values.get("setpoint_c", zone.aircon_settings.setpoint_c))
    zone.aircon_mode = values.get("aircon_mode", zone.aircon_mode)
    zone.fan_mode = values.get("fan_mode", zone.fan_mode)


def adopt_new_aircon(zone: Zone, unit: Device) -> None:
    """Enable a unit that is running. Only a zone's first unit also supplies the settings."""
    power = {"on": unit.last_reading.get("on", False)}
    adopt_aircon_state(zone, unit, unit.last_reading if zone.setpoint_c is None else power)
