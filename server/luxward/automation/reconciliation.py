"""The commands that take a zone's devices from their present state to a decision's target."""

from dataclasses import asdict, dataclass
from typing import Any
from uuid import UUID

from luxward.automation.live_zone import LiveZone, get_level
from luxward.commands.models import Command, CommandAction
from luxward.devices.models import Device
from luxward_control.aircon import AirconDemand, AirconTarget
from luxward_control.devices import DeviceType
from luxward_control.zone_state import ZoneDecision

PendingCommands = dict[UUID | None, Command]
"""The newest pending command of each device, by device id."""


@dataclass(frozen=True)
class DeviceTarget:
    device: Device
    action: CommandAction
    value: dict[str, Any]
    is_reached: bool


def plan_corrections(
    live_zone: LiveZone, decision: ZoneDecision, pending_commands: PendingCommands
) -> list[DeviceTarget]:
    targets = []
    if decision.light_level is not None:
        lights = _list_controllable_devices(live_zone, DeviceType.LIGHT, pending_commands)
        targets += [_build_light_target(light, decision.light_level) for light in lights]
    if decision.aircon:
        units = _list_controllable_devices(live_zone, DeviceType.AIRCON, pending_commands)
        targets += [
            _build_aircon_target(unit, decision.aircon)
            for unit in units
            if unit.id in live_zone.zone.enabled_aircon_ids
        ]
    return [target for target in targets if _needs_command(target, pending_commands)]


def _list_controllable_devices(
    live_zone: LiveZone, device_type: DeviceType, pending_commands: PendingCommands
) -> list[Device]:
    """A manual command affects the zone only once it is done. Until then automation waits."""
    devices = live_zone.list_confirmed_devices(device_type)
    commands = filter(None, (pending_commands.get(device.id) for device in devices))
    if live_zone.zone.due_scene_id or any(command.is_manual for command in commands):
        return []
    return devices


def _build_light_target(light: Device, level: int) -> DeviceTarget:
    action, value = (CommandAction.DIM, {"level": level}) if level else (CommandAction.OFF, {})
    return DeviceTarget(light, action, value, is_reached=get_level(light) == level)


def _build_aircon_target(unit: Device, target: AirconTarget) -> DeviceTarget:
    is_on = unit.last_reading.get("on", False)
    value = asdict(target.settings)
    if target.demand is AirconDemand.OFF:
        return DeviceTarget(unit, CommandAction.OFF, {}, is_reached=not is_on)
    if target.demand is AirconDemand.COMFORT and not is_on:
        return DeviceTarget(unit, CommandAction.ON, value, is_reached=False)
    # A unit that does not report a field, such as the fan mode, cannot set it either.
    has_settings = all(unit.last_reading.get(field, item) == item for field, item in value.items())
    return DeviceTarget(unit, CommandAction.SETPOINT, value, is_reached=has_settings or not is_on)


def _needs_command(target: DeviceTarget, pending_commands: PendingCommands) -> bool:
    request = {"action": target.action, "value": target.value}
    if pending_command := pending_commands.get(target.device.id):
        return pending_command.target != request
    # A relay or a coarse dimmer confirms a target that it cannot reach exactly.
    return not target.is_reached and target.device.confirmed_target != request
