"""How a confirmed change by a user, a scene, a wall switch or a remote control affects a zone."""

from datetime import datetime
from typing import Any

from luxward.devices.models import Device
from luxward.zones.models import Zone


def start_override(zone: Zone, *, at: datetime, cause: str, actor_name: str = "") -> None:
    zone.memory = zone.memory.start_override(at)
    if zone.memory.override_started_at == at:
        zone.override_cause = cause
        zone.override_actor_name = actor_name


def adopt_aircon_state(zone: Zone, unit: Device, values: dict[str, Any]) -> None:
    """Make the state `values` of `unit` the zone's settings, so that automation keeps them."""
    if "on" in values:
        set_aircon_enabled(zone, unit, is_enabled=values["on"])
    settings = zone.aircon_settings.apply_changes(values)
    zone.setpoint_c = settings.setpoint_c
    zone.aircon_mode, zone.fan_mode = settings.aircon_mode, settings.fan_mode


def adopt_new_aircon(zone: Zone, unit: Device) -> None:
    """Enable a unit that is running. Only a zone's first unit also supplies the settings."""
    power = {"on": unit.last_reading.get("on", False)}
    adopt_aircon_state(zone, unit, unit.last_reading if zone.setpoint_c is None else power)


def transfer_aircon(unit: Device, *, source: Zone, target: Zone) -> None:
    """Keep `unit` enabled or disabled. A `target` without settings takes those of `source`."""
    is_enabled = unit.id in source.enabled_aircon_ids
    set_aircon_enabled(source, unit, is_enabled=False)
    set_aircon_enabled(target, unit, is_enabled=is_enabled)
    if target.setpoint_c is None:
        target.setpoint_c = source.setpoint_c
        target.aircon_mode, target.fan_mode = source.aircon_mode, source.fan_mode


def set_aircon_enabled(zone: Zone, unit: Device, *, is_enabled: bool) -> None:
    other_ids = [unit_id for unit_id in zone.enabled_aircon_ids if unit_id != unit.id]
    zone.enabled_aircon_ids = [*other_ids, unit.id] if is_enabled else other_ids
