"""How a confirmed change by a user, a scene, a wall switch or a remote control affects a zone."""

from datetime import datetime
from typing import Any

from luxward.zones.models import Zone
from luxward_control.aircon import clamp_setpoint


def start_override(zone: Zone, *, at: datetime, cause: str, actor_name: str = "") -> None:
    zone.memory = zone.memory.start_override(at)
    if zone.memory.override_started_at == at:
        zone.override_cause = cause
        zone.override_actor_name = actor_name


def adopt_aircon_state(zone: Zone, values: dict[str, Any]) -> None:
    """Make the state `values` of one unit the zone's settings, so that automation keeps them."""
    zone.is_aircon_enabled = values.get("on", zone.is_aircon_enabled)
    zone.setpoint_c = clamp_setpoint(values.get("setpoint_c", zone.aircon_settings.setpoint_c))
    zone.aircon_mode = values.get("aircon_mode", zone.aircon_mode)
    zone.fan_mode = values.get("fan_mode", zone.fan_mode)
