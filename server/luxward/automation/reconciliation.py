"""The commands that take a zone's devices from their present state to a decision's target."""

from dataclasses import dataclass
from uuid import UUID

from luxward.automation.live_zone import LiveZone, get_level
from luxward.commands.dispatch import build_device_command
from luxward.commands.models import Command, CommandAction, CommandOrigin
from luxward.devices.models import Device
from luxward_control.devices import DeviceType
from luxward_control.zone_state import ZoneDecision

PendingCommands = dict[UUID | None, Command]
"""The newest pending command of each device, by device id."""


@dataclass(frozen=True)
class Correction:
    device: Device
    command: Command


def plan_corrections(
    live_zone: LiveZone, decision: ZoneDecision, pending_commands: PendingCommands
) -> list[Correction]:
    lights = live_zone.list_confirmed_devices(DeviceType.LIGHT)
    level = decision.light_level
    # A user's command starts its override only when it is done. Until then automation waits.
    if level is None or _has_user_command(lights, pending_commands):
        return []

    action, value = (CommandAction.DIM, {"level": level}) if level else (CommandAction.OFF, {})
    target = {"action": action, "value": value}
    return [
        Correction(light, build_device_command(light, action, value))
        for light in lights
        if _needs_command(light, target, get_level(light) == level, pending_commands)
    ]


def _has_user_command(devices: list[Device], pending_commands: PendingCommands) -> bool:
    commands = (pending_commands.get(device.id) for device in devices)
    return any(command and command.origin == CommandOrigin.USER for command in commands)


def _needs_command(
    device: Device, target: object, is_at_target: bool, pending_commands: PendingCommands
) -> bool:
    if not device.is_online:
        return False
    if pending_command := pending_commands.get(device.id):
        return pending_command.target != target
    # A relay or a coarse dimmer confirms a target that it cannot reach exactly.
    return not is_at_target and device.confirmed_target != target
