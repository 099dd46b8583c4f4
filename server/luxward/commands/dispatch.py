"""Creation of device commands and their delivery to gateways."""

from collections.abc import Collection
from functools import partial
from typing import Any

from djangorestframework_camel_case.util import camelize

from luxward.accounts.models import User
from luxward.commands.models import Command, CommandError, CommandOrigin, CommandStatus
from luxward.core.events import publish_event
from luxward.core.rooms import get_gateway_room
from luxward.devices.models import Device
from luxward_control.messages import GATEWAY_NAMESPACE, CommandMessage


def build_device_command(
    device: Device,
    action: str,
    value: dict[str, Any],
    *,
    issued_by: User | None = None,
    parent: Command | None = None,
) -> Command:
    """Return an unsaved command, already failed if the device or its gateway is offline."""
    command = Command(
        site_id=device.site_id,
        zone_id=device.zone_id,
        device=device,
        parent=parent,
        issued_by=issued_by,
        origin=CommandOrigin.USER if issued_by else CommandOrigin.AUTOMATION,
        action=action,
        value=value,
    )
    if not device.is_online:
        command.status = CommandStatus.FAILED
        command.error = (
            CommandError.GATEWAY_OFFLINE
            if device.is_reported_online
            else CommandError.DEVICE_OFFLINE
        )
    return command


def dispatch_commands(commands: Collection[Command]) -> None:
    Command.objects.bulk_create(commands)
    deliver_commands(commands)


def deliver_commands(commands: Collection[Command]) -> None:
    """Send the pending device commands among `commands` to their gateways, after commit."""
    for command in commands:
        if command.is_pending and command.device:
            publish_event(
                "command",
                partial(_build_message, command, command.device),
                rooms=[get_gateway_room(command.device.gateway_id)],
                namespace=GATEWAY_NAMESPACE,
            )


def _build_message(command: Command, device: Device) -> dict[str, Any]:
    return CommandMessage(
        id=command.id,
        serial=device.serial,
        type=device.type,
        endpoint=device.endpoint,
        action=command.action,
        value=camelize(command.value),
        expires_at=command.expires_at,
    ).to_payload()
