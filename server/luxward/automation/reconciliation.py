"""The commands that take a zone's devices from their present state to a decision's target."""

from uuid import UUID

from luxward.automation.live_zone import LiveZone
from luxward.commands.models import Command
from luxward.devices.models import Device
from luxward_control.device_targets import DeviceTarget, build_aircon_target, build_light_target
from luxward_control.devices import DeviceType
from luxward_control.zone_state import ZoneDecision

PendingCommands = dict[UUID | None, Command]
"""The newest pending command of each device, by device id."""


def plan_corrections(
    live_zone: LiveZone, decision: ZoneDecision, pending_commands: PendingCommands
) -> list[tuple[Device, DeviceTarget]]:
    targets = []
    if decision.light_level is not None:
        lights = _list_controllable_devices(live_zone, DeviceType.LIGHT, pending_commands)
        targets += [
            (light, build_light_target(light.last_reading, decision.light_level))
            for light in lights
        ]
    if decision.aircon:
        units = _list_controllable_devices(live_zone, DeviceType.AIRCON, pending_commands)
        targets += [
            (unit, build_aircon_target(unit.last_reading, decision.aircon))
            for unit in units
            if unit.id in live_zone.zone.enabled_aircon_ids
        ]
    return [
        (device, target)
        for device, target in targets
        if _needs_command(device, target, pending_commands.get(device.id))
    ]


def _list_controllable_devices(
    live_zone: LiveZone, device_type: DeviceType, pending_commands: PendingCommands
) -> list[Device]:
    """A manual command affects the zone only once it is done. Until then automation waits."""
    devices = live_zone.list_confirmed_devices(device_type)
    commands = filter(None, (pending_commands.get(device.id) for device in devices))
    if live_zone.zone.due_scene_id or any(command.is_manual for command in commands):
        return []
    return devices


def _needs_command(device: Device, target: DeviceTarget, pending_command: Command | None) -> bool:
    pending = pending_command.target if pending_command else None
    return target.needs_command(pending=pending, confirmed=device.confirmed_target)
