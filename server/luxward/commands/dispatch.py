"""Delivery of device commands to gateways."""

from collections.abc import Collection
from functools import partial
from typing import Any

from luxward.commands.models import Command
from luxward.core.camel_case import camelize_keys
from luxward.core.events import publish_event
from luxward.core.rooms import get_gateway_room
from luxward.devices.models import Device
from luxward_control.messages import GATEWAY_NAMESPACE, CommandMessage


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
        value=camelize_keys(command.value),
        expires_at=command.expires_at,
        decided_at=None if command.is_manual else command.created_at,
    ).to_payload()
